export const LANGUAGES = ['en', 'ko'] as const;

export type Language = (typeof LANGUAGES)[number];

const ENGLISH_MESSAGES = {
  mailSubject: 'Reset your Daytile password',
  mailIntro: 'Use the link below to choose a new password. It works once and expires in 1 hour.',
  mailAction: 'Choose a new password',
  mailOutro: 'If you didn’t ask for this, ignore this email. Your password stays the same.',
  formTitle: 'Choose a new password',
  formIntro: 'Saving it signs you out of Daytile on all your devices.',
  passwordLabel: 'New password',
  passwordHint: 'At least 8 characters',
  confirmationLabel: 'Type it again',
  submit: 'Save password',
  lengthError: 'Use 8 to 128 characters.',
  mismatchError: 'The two passwords don’t match.',
  doneTitle: 'Password changed',
  doneText: 'Go back to the app and sign in with your new password.',
  expiredTitle: 'This link has expired',
  expiredText:
    'A reset link works once, for 1 hour. Ask for a new one on the app’s sign-in screen.',
  openApp: 'Open Daytile',
};

export type ResetMessages = typeof ENGLISH_MESSAGES;

export const RESET_MESSAGES: Record<Language, ResetMessages> = {
  en: ENGLISH_MESSAGES,
  ko: {
    mailSubject: 'Daytile 비밀번호 재설정',
    mailIntro: '아래 링크에서 새 비밀번호를 정해 주세요. 링크는 1시간 동안 한 번만 쓸 수 있어요.',
    mailAction: '새 비밀번호 정하기',
    mailOutro: '요청한 적이 없다면 이 메일은 무시해 주세요. 비밀번호는 그대로 유지돼요.',
    formTitle: '새 비밀번호 정하기',
    formIntro: '저장하면 모든 기기에서 로그아웃돼요.',
    passwordLabel: '새 비밀번호',
    passwordHint: '8자 이상',
    confirmationLabel: '비밀번호 확인',
    submit: '비밀번호 저장',
    lengthError: '8자 이상 128자 이하로 입력해 주세요.',
    mismatchError: '두 비밀번호가 서로 달라요.',
    doneTitle: '비밀번호를 바꿨어요',
    doneText: '앱으로 돌아가 새 비밀번호로 로그인해 주세요.',
    expiredTitle: '만료된 링크예요',
    expiredText:
      '재설정 링크는 1시간 동안 한 번만 쓸 수 있어요. 앱의 로그인 화면에서 다시 요청해 주세요.',
    openApp: 'Daytile 열기',
  },
};
