import type { Translation } from '../../translation';
import type { sync as english } from '../en/sync';

export const sync: Translation<typeof english> = {
  title: '동기화',
  syncNow: '지금 동기화',
  lastSynced: '{{date}} {{time}}에 동기화',
  status: {
    synced: '모두 저장됐어요',
    offline: '오프라인',
    unreachable: '서버에 연결할 수 없어요',
    waiting_one: '{{count}}건 동기화 대기 중',
    waiting_other: '{{count}}건 동기화 대기 중',
    failed_one: '{{count}}건 확인 필요',
    failed_other: '{{count}}건 확인 필요',
  },
  failed: {
    title: '동기화하지 못한 기록',
    message:
      '이 휴대폰에는 안전하게 남아 있지만 서버에 저장되지 않았어요. 어떻게 할지 골라 주세요.',
    emptyTitle: '확인할 기록이 없어요',
    emptyMessage: '서버에 저장되지 않은 기록이 생기면 잃어버리지 않도록 여기에 보관해요.',
    category: '새 카테고리',
    rule: '새 반복 지출',
    settlement: '정산 기록',
    saveToPersonal: '개인 가계부에 저장',
    discardTitle: '이 기록을 버릴까요?',
    discardMessage: '이 휴대폰에만 있는 기록이라 되돌릴 수 없어요.',
  },
};
