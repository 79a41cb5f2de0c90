import type { Translation } from '../../translation';
import type { groups as english } from '../en/groups';

export const groups: Translation<typeof english> = {
  title: '그룹',
  footnote: '그룹의 지출과 사진은 멤버 모두가 볼 수 있어요. 개인 가계부는 나만 봐요.',
  empty: {
    title: '가계부를 함께 써요',
    message: '연인, 가족, 룸메이트와 그룹을 만들거나 6자리 코드로 참여해 보세요.',
  },
  name: '그룹 이름',
  rename: '그룹 이름 바꾸기',
  tools: '그룹 가계부',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  offline: '오프라인이에요. 그룹과 멤버를 바꾸려면 인터넷 연결이 필요해요.',
  loadFailed: '이달의 지출을 불러오지 못했어요.',
  create: {
    message: '최대 9명을 초대할 수 있는 코드를 드려요.',
    namePlaceholder: '우리 집',
    currency: '통화',
    currencyHint: '그룹 합계는 이 통화로 계산해요. 나중에 바꿀 수 없어요.',
    submit: '그룹 만들기',
    offline: '그룹을 만들려면 인터넷 연결이 필요해요.',
  },
  join: {
    message: '그룹장에게 받은 코드를 입력해 주세요.',
    submit: '참여하기',
    locked_one: '코드를 여러 번 틀렸어요. {{count}}분 뒤에 다시 시도해 주세요.',
    locked_other: '코드를 여러 번 틀렸어요. {{count}}분 뒤에 다시 시도해 주세요.',
    offline: '그룹에 참여하려면 인터넷 연결이 필요해요.',
  },
  invite: {
    code: '초대 코드',
    copied: '코드를 복사했어요',
    expiresIn_one: '{{count}}일 뒤 만료',
    expiresIn_other: '{{count}}일 뒤 만료',
    expired: '초대 코드가 만료됐어요. 초대하려면 새 코드를 받아 주세요.',
    renew: '새 코드 받기',
    renewTitle: '코드를 바꿀까요?',
    renewMessage: '지금 코드({{code}})는 더 이상 쓸 수 없어요. 이미 참여한 멤버는 그대로예요.',
    shareText: 'Daytile ‘{{name}}’ 그룹에 초대해요. 초대 코드: {{code}}\n{{link}}',
  },
  members: {
    title: '멤버 {{memberCount}}/{{maxCount}}명',
    paidIn: '{{month}}에 낸 금액',
    you: '{{name}} (나)',
    owner: '그룹장',
    joined: '{{date}} 참여',
    left: '{{date}} 나감',
  },
  settleUp: {
    title: '{{month}} 정산',
    footnote: '그달의 멤버 {{count}}명이 똑같이 나눠요.',
    even: '정산할 금액이 없어요',
    pays: '{{from}} → {{to}}',
    paid: '{{from}} → {{to}} 완료',
    tapToRecord: '보냈다면 눌러 주세요',
    recordTitle: '정산 완료로 표시할까요?',
    recordMessage:
      '{{from}} 님이 {{to}} 님에게 보낸 금액({{amount}})을 기록해요. 나중에 지출이 바뀌면 차액만 보여요.',
    record: '완료로 표시',
    deleteTitle: '정산 기록을 지울까요?',
    deleteMessage: '{{from}} 님이 {{to}} 님에게 보낸 금액({{amount}})이 다시 미정산으로 바뀌어요.',
    delete: '기록 지우기',
  },
  transfer: {
    action: '그룹장 넘기기',
    footnote: '그룹에서 나가려면 먼저 그룹장을 넘겨 주세요.',
    choose: '새 그룹장 고르기',
    title: '{{name}} 님에게 그룹장을 넘길까요?',
    message:
      '앞으로 {{name}} 님이 초대 코드, 멤버, 예산을 관리해요. 나는 멤버로 남아 내 지출만 고칠 수 있어요.',
    confirm: '넘기기',
  },
  remove: {
    action: '그룹에서 내보내기',
    title: '{{name}} 님을 내보낼까요?',
    message:
      '{{name}} 님은 바로 그룹을 볼 수 없게 돼요. 지난 지출은 남고, 반복 지출은 멈추고, 초대 코드는 바뀌어요.',
    confirm: '내보내기',
  },
  leave: {
    action: '그룹 나가기',
    title: '‘{{name}}’ 그룹에서 나갈까요?',
    message:
      '그룹의 지출과 사진을 더 이상 볼 수 없어요. 내가 남긴 기록은 그룹에 남고, 내 반복 지출은 멈춰요.',
    confirm: '나가기',
  },
  delete: {
    action: '그룹 삭제',
    title: '‘{{name}}’ 그룹을 삭제할까요?',
    message: '멤버({{names}})가 함께 기록한 {{expenses}}과 사진이 모두 지워져요. 되돌릴 수 없어요.',
    allExpenses: '모든 지출',
    transferInstead: '대신 그룹장 넘기기',
    confirm: '그룹 영구 삭제',
  },
};
