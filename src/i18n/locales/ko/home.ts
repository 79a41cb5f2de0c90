import type { Translation } from '../../translation';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  search: '검색',
  shareMonth: '이달 공유하기',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  goToToday: '오늘로 이동',
  offline: '오프라인',
  syncFailed: '동기화 실패',
  firstExpenseHint: '+를 눌러 첫 지출을 기록해 보세요',
  emptyMonth: '{{month}}에는 기록이 없어요',
  noExpenses: '지출 없음',
  loadFailed: '이달의 기록을 불러오지 못했어요.',
  accessExpired: '이용 기간이 끝났어요. 기록은 계속 볼 수 있어요.',
  seePlans: '이용권 보기',
  failedChanges_one: '변경 {{count}}건을 동기화하지 못했어요.',
  failedChanges_other: '변경 {{count}}건을 동기화하지 못했어요.',
  review: '확인하기',
  monthImage: {
    title: '한 달 공유하기',
    preview: '{{month}} 이미지',
    showAmounts: '금액 표시',
    amountsHidden: '사진과 색상만 공유해요',
    amountsShown: '하루와 한 달 합계도 공유해요',
    share: '이미지 공유',
    shareFailed: '이미지를 공유하지 못했어요. 다시 시도해 주세요.',
    dayCount_one: '{{count}}일 동안의 기록',
    dayCount_other: '{{count}}일 동안의 기록',
    emptyMessage: '지출을 기록하면 사진이 하루를 채워요.',
    backToCalendar: '달력으로 돌아가기',
  },
};
