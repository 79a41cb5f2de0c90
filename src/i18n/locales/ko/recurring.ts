import type { Translation } from '../../translation';
import type { recurring as english } from '../en/recurring';

export const recurring: Translation<typeof english> = {
  title: '반복 지출',
  add: '반복 지출 추가',
  monthlyTotal: '한 달 기준',
  activeCount_one: '{{count}}건 진행 중',
  activeCount_other: '{{count}}건 진행 중',
  sections: { active: '예정', paused: '일시 정지', ended: '종료' },
  intervals: { weekly: '매주', monthly: '매월', yearly: '매년' },
  nextDue: '다음 {{date}}',
  empty: {
    title: '월세는 알아서 기록돼요',
    message: '월세, 구독료, 정기권을 한 번만 등록하면 결제일마다 자동으로 기록돼요.',
  },
  expired:
    '이용 기간이 끝났어요. 등록한 지출은 계속 기록되지만, 새로 추가하려면 이용권이 필요해요.',
  form: {
    newTitle: '새 반복 지출',
    editTitle: '반복 지출',
    name: '이름',
    namePlaceholder: '월세, 음악 구독, 정기권…',
    amount: '금액',
    currency: '통화: {{currency}}',
    category: '카테고리',
    interval: '반복 주기',
    startDate: '시작일',
    endDate: '종료일',
    noEndDate: '없음',
    clearEndDate: '종료일 지우기',
    isFixed: '고정 지출',
    payer: '결제한 사람',
    monthEnd: '해당 날짜가 없는 달에는 말일에 기록돼요.',
    dueNow_one: '저장하면 {{firstDate}} 지출 {{count}}건이 바로 기록돼요.',
    dueNow_other: '저장하면 {{firstDate}}부터 {{lastDate}}까지 {{count}}건이 바로 기록돼요.',
    nextDue: '다음 지출은 {{date}}에 기록돼요.',
    futureOnly: '바꾼 내용은 앞으로의 지출에만 적용돼요.',
    paused: '일시 정지 중이에요. 다시 시작해도 정지한 기간의 지출은 기록되지 않아요.',
    readOnly: '{{name}} 님이나 그룹장만 바꿀 수 있어요.',
    errors: {
      amountRequired: '금액을 입력해 주세요',
      categoryRequired: '카테고리를 골라 주세요',
      endBeforeStart: '종료일은 시작일보다 빠를 수 없어요',
    },
  },
  pause: '일시 정지',
  resume: '다시 시작',
  pausedToast: '{{name}} 기록을 멈췄어요',
  resumedToast: '{{name}} 기록을 다시 시작했어요',
  deletion: {
    title: '‘{{name}}’ 반복 지출을 삭제할까요?',
    message: '더 이상 반복되지 않아요. 이미 기록된 지출은 그대로 남아요.',
  },
  notFound: {
    title: '없는 반복 지출이에요',
    message: '다른 휴대폰에서 삭제됐을 수 있어요.',
  },
};
