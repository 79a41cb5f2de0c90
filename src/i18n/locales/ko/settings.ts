import type { Translation } from '../../translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: '설정',
  profile: {
    title: '프로필',
    name: '이름',
    rename: '이름 바꾸기',
    currency: '기본 통화',
    currencyFootnote: '기본 통화는 새로 만드는 그룹과, 아직 지출이 없는 개인 가계부에 적용돼요.',
    signedInWith: {
      email: '이메일 계정',
      kakao: '카카오 계정',
      google: 'Google 계정',
      apple: 'Apple 계정',
    },
  },
  appearance: {
    title: '화면',
    language: '언어',
    theme: '테마',
    languages: {
      system: '자동',
      en: 'English',
      ko: '한국어',
    },
    themes: {
      system: '자동',
      light: '라이트',
      dark: '다크',
    },
  },
  reminders: {
    title: '알림',
    daily: '매일 알림',
    dailyHint: '기록한 날은 건너뛰어요',
    time: '알림 시간',
    trial: '체험 종료 알림',
    trialHint: '하루 전에 알려 드려요',
    permissionMissing: 'Daytile 알림이 꺼져 있어요.',
    allow: '허용',
  },
  notifications: {
    channel: '알림',
    daily: {
      title: '오늘 칸이 아직 비어 있어요',
      body: '오늘 쓴 돈이 있나요? 사진 한 장이면 충분해요.',
    },
    trial: {
      title: '무료 체험이 내일 끝나요',
      body: '계속 기록하려면 이용권을 골라 주세요. 지금까지의 기록은 그대로 남아요.',
    },
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '모든 기록이 계정에 저장돼 있어요. 다시 로그인하면 그대로 볼 수 있어요.',
    unsynced_one:
      '이 휴대폰에만 있는 변경 {{count}}건이 사라져요. 남기려면 먼저 인터넷에 연결해 동기화해 주세요.',
    unsynced_other:
      '이 휴대폰에만 있는 변경 {{count}}건이 사라져요. 남기려면 먼저 인터넷에 연결해 동기화해 주세요.',
    confirmLoss: '버리고 로그아웃',
  },
  delete: {
    action: '계정 삭제',
    title: '계정을 삭제할까요?',
    message:
      '개인 가계부와 내 사진, 동영상이 모두 영구히 지워져요. 그룹의 지출은 ‘이전 멤버’ 이름으로 남고, 내가 그룹장인 그룹은 가장 오래된 멤버에게 넘어가요. 구독은 스토어에서 따로 해지해 주세요.',
    exportFirst: '먼저 기록 내보내기',
    confirm: '영구 삭제',
  },
  crash: {
    message: '화면을 표시하지 못했어요.\n저장한 기록은 안전해요.',
    action: '처음으로 돌아가기',
  },
};
