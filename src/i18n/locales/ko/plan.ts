import type { Translation } from '../../translation';
import type { plan as english } from '../en/plan';

export const plan: Translation<typeof english> = {
  title: '이용권·스탬프',
  currentPlan: '내 이용권',
  daysLeft_one: '{{count}}일 남음',
  daysLeft_other: '{{count}}일 남음',
  names: {
    trial: '무료 체험',
    monthly: '월간',
    lifetime: '평생',
    expired: '만료',
  },
  details: {
    monthly: '{{date}}까지 이용할 수 있어요.',
    lifetime: '모든 기능을 평생 쓸 수 있어요. 고맙습니다!',
    expired: '{{date}}에 끝났어요. 기록은 계속 보고, 고치고, 내보낼 수 있어요.',
  },
  choosePlan: '이용권 고르기',
  periods: {
    monthly: '매월',
    lifetime: '1회 결제',
  },
  discount: '{{percent}}% 할인',
  buy: {
    monthly: '월간 구독하기',
    lifetime: '평생 이용권 구매',
  },
  restore: '구매 복원',
  restoreHint: '스토어 계정에 이용권이 있어요. 복원하면 바로 쓸 수 있어요.',
  offline: '구매하려면 인터넷 연결이 필요해요.',
  outcomes: {
    granted: '이용권이 적용됐어요. 모든 기능을 쓸 수 있어요.',
    expired: '이미 끝난 구독이에요.',
    cancelled: '구매를 취소했어요. 결제되지 않았어요.',
    failed: '결제하지 못했어요. 다시 시도해 주세요.',
    unavailable: '지금은 이용권을 구매할 수 없어요.',
    nothingToRestore: '이 스토어 계정에는 복원할 구매 내역이 없어요.',
  },
  stamps: {
    title: '친구 초대하고 할인받기',
    message: '{{date}}까지 친구 한 명이 가입할 때마다 평생 이용권이 {{percent}}% 할인돼요.',
    ended: '종료',
    endedMessage: '{{date}}에 끝난 이벤트예요.',
    count: '스탬프 {{maxCount}}개 중 {{stampCount}}개',
    earned: '평생 이용권 {{percent}}% 할인을 받았어요',
    yourCode: '내 추천 코드',
    copy: '추천 코드 복사',
    share: '추천 코드 공유',
    shareText: '사진으로 채우는 가계부 Daytile, 같이 써요. 추천 코드: {{code}}\n{{link}}',
    loadFailed: '스탬프를 불러오지 못했어요',
  },
  prompt: {
    trialTitle: '무료 체험이 끝났어요',
    planTitle: '이용권이 만료됐어요',
    message:
      '지출, 반복 지출, 그룹을 계속 추가하려면 이용권을 골라 주세요. 지금까지의 기록은 언제든 보고 내보낼 수 있어요.',
    seePlans: '이용권 보기',
    notNow: '나중에',
  },
};
