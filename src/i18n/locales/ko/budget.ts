import type { Translation } from '../../translation';
import type { budget as english } from '../en/budget';

export const budget: Translation<typeof english> = {
  title: '예산',
  monthlyBudget: '월 예산',
  monthBudget: '{{month}} 예산',
  leftOf: '{{limit}} 중 {{remaining}} 남음',
  limit: '예산 {{limit}}',
  left: '{{amount}} 남음',
  over: '{{amount}} 초과',
  spentOf: '{{spent}} / {{limit}}',
  spent: '{{amount}} 지출',
  perDay: '하루 {{amount}}',
  allowance: '이번 달 남은 기간에는 하루 {{amount}}씩 쓸 수 있어요.',
  set: '월 예산 정하기',
  change: '월 예산 바꾸기',
  remove: '예산 없애기',
  categories: '카테고리별 예산',
  optional: '선택 사항',
  notSet: '설정 안 함',
  categoryBudget: '{{name}} 예산',
  overallocated: '카테고리 예산의 합계가 월 예산보다 {{amount}} 많아요.',
  appliesFrom: '바꾼 예산은 {{month}}부터 적용돼요. 지난달까지의 예산은 그대로예요.',
  ownerOnly: '예산은 그룹장인 {{name}} 님만 바꿀 수 있어요.',
  empty: {
    title: '아직 월 예산이 없어요',
    message: '예산을 정하면 남은 금액과 하루에 쓸 수 있는 금액을 달력에서 볼 수 있어요.',
    memberMessage: '예산이 정해지면 남은 금액을 달력에서 볼 수 있어요.',
  },
};
