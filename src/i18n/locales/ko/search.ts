import type { Translation } from '../../translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {
  label: '{{ledger}}에서 검색',
  placeholder: '메모, 장소, 금액 검색',
  clearQuery: '검색어 지우기',
  clearFilters: '필터 지우기',
  showGrid: '사진으로 보기',
  showList: '목록으로 보기',
  stillLoading: '불러오는 중',
  incomplete: '아직 내려받지 못한 기록이 있어요. 인터넷에 연결하면 모두 검색할 수 있어요.',
  filters: {
    any: '전체',
    period: '기간',
    category: '카테고리',
    member: '기록한 사람',
    costType: '유형',
    media: '첨부',
  },
  periods: {
    all: '전체 기간',
    thisWeek: '이번 주',
    thisMonth: '이번 달',
    lastMonth: '지난달',
    thisYear: '올해',
    lastYear: '작년',
    from: '시작일',
    to: '종료일',
  },
  mediaTypes: { photo: '사진 있음', video: '동영상 있음', none: '첨부 없음' },
  empty: {
    title: '아직 검색할 지출이 없어요',
    message: '지출을 기록하면 메모, 장소, 카테고리, 금액으로 찾을 수 있어요.',
  },
  noResults: {
    title: '찾는 지출이 없어요',
    message: '더 짧은 단어나 정확한 금액으로 찾거나 필터를 줄여 보세요.',
  },
};
