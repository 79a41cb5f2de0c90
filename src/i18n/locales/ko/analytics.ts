import type { Translation } from '../../translation';
import type { analytics as english } from '../en/analytics';

export const analytics: Translation<typeof english> = {
  title: '분석',
  periodUnit: '기간',
  units: { week: '주간', month: '월간', year: '연간' },
  previous: { week: '이전 주', month: '이전 달', year: '이전 해' },
  next: { week: '다음 주', month: '다음 달', year: '다음 해' },
  change: {
    less: '{{baseline}}보다 {{percent}}% 덜 썼어요',
    more: '{{baseline}}보다 {{percent}}% 더 썼어요',
    same: '{{baseline}}만큼 썼어요',
    inProgress: { week: '지난주 이맘때', month: '지난달 이맘때', year: '작년 이맘때' },
    finished: { week: '이전 주', month: '이전 달', year: '이전 해' },
  },
  chart: {
    label: '지출 그래프, {{average}}',
    dailyAverage: '하루 평균 {{amount}}',
    monthlyAverage: '월평균 {{amount}}',
  },
  seeAll: '{{count, number}}건 모두 보기',
  split: { fixed: '고정 {{percent}}%', variable: '변동 {{percent}}%' },
  categories: {
    chartLabel: '카테고리 그래프. 가장 큰 지출: {{name}}, {{percent}}%',
    showAll: '카테고리 {{count}}개 모두 보기',
    showFewer: '접기',
  },
  payer: {
    filter: '결제한 사람으로 보기',
    everyone: '모두',
    paidBy: '{{name}} 결제',
    clear: '{{name}} 결제. 필터 지우기',
  },
  expenses: '지출 내역',
  loadErrorTitle: '아직 내려받지 못했어요',
  loadError: '연결을 확인하고 다시 시도해 주세요.',
  empty: {
    title: '이 기간에는 지출이 없어요',
    message: '+를 눌러 지출을 기록하거나 다른 기간을 살펴보세요.',
  },
};
