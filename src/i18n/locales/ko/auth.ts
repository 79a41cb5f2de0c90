import type { Translation } from '../../translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  tagline: '쓸 때마다 찰칵,\n한 달이 한눈에 보여요.',
  trialOffer: '{{count}}일 동안 모든 기능이 무료예요',
  continueWith: {
    kakao: '카카오로 계속하기',
    google: 'Google로 계속하기',
    apple: 'Apple로 계속하기',
    email: '이메일로 계속하기',
  },
  cancelled: '로그인을 취소했어요. 다시 시도하거나 다른 방법을 골라 주세요.',
  intent: '로그인 또는 회원가입',
  'sign-in': {
    tab: '계정이 있어요',
    title: '다시 만나 반가워요',
    message: '기록해 둔 달력이 그대로 기다리고 있어요.',
    submit: '로그인',
  },
  'sign-up': {
    tab: '처음이에요',
    title: '계정 만들기',
    message: '카드 등록 없이 바로 무료 체험을 시작해요.',
    submit: '가입하기',
  },
  email: '이메일',
  password: '비밀번호',
  passwordHint: '{{count}}자 이상 입력해 주세요',
  showPassword: '비밀번호 보기',
  hidePassword: '비밀번호 숨기기',
  forgotPassword: '비밀번호를 잊으셨나요?',
  reset: {
    title: '비밀번호 재설정',
    message: '새 비밀번호를 정할 수 있는 링크를 보내 드려요.',
    submit: '재설정 링크 받기',
    sentTitle: '메일함을 확인해 주세요',
    sentMessage:
      '{{email}} 주소로 가입한 계정이 있다면 곧 링크가 도착해요. 보이지 않으면 스팸함도 살펴봐 주세요.',
    backToSignIn: '로그인으로 돌아가기',
  },
  onboarding: {
    step: '{{stepCount}}단계 중 {{stepNumber}}단계',
    profileTitle: '반가워요!',
    profileMessage: '두 가지만 정하면 달력이 준비돼요.',
    name: '이름',
    nameHint: '그룹 멤버에게 이 이름으로 보여요.',
    currency: '통화',
    currencyHint: '합계는 이 통화로 계산해요. 다른 통화로 쓴 돈도 기록할 수 있어요.',
    referralCode: '추천 코드 (선택)',
    finish: '내 달력 열기',
  },
  permissions: {
    title: '찍을 준비를 해 볼까요?',
    message: '꼭 필요한 권한만 요청해요.',
    footnote: '모두 선택 사항이고, 나중에 휴대폰 설정에서 바꿀 수 있어요.',
    allow: '허용',
    allowed: '허용됨',
    settings: '설정',
    camera: { title: '카메라', reason: '산 물건을 바로 찍어 기록해요.' },
    photos: { title: '사진', reason: '찍어 둔 사진을 날짜, 장소와 함께 불러와요.' },
    notifications: { title: '알림', reason: '기록이 없는 날에만 알려 드려요.' },
  },
};
