import type { Translation } from '../../translation';
import type { map as english } from '../en/map';

export const map: Translation<typeof english> = {
  period: {
    button: '기간: {{period}}',
    title: '기간',
    all: '전체',
    allTime: '전체 기간',
  },
  pin: '{{category}}, {{amount}}, {{date}}',
  cluster: '이 근처 지출 {{count, number}}건',
  sameLocation: '이곳의 지출 {{count, number}}건',
  fitAll: '모든 핀 보기',
  unavailable: '이 휴대폰에서는 지도를 쓸 수 없어 목록으로 보여 드려요.',
  empty: {
    title: '아직 위치가 없어요',
    message: '위치 정보가 있는 사진을 기록하면 자동으로 여기에 표시돼요.',
    periodMessage: '{{period}}에는 위치가 있는 지출이 없어요.',
    showAllTime: '전체 기간 보기',
    addExpense: '지출 기록하기',
  },
};
