import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {
  addExpense: '이날 지출 추가',
  cover: '대표 사진',
  coverAction: '대표',
  setAsCover: '대표 사진으로 설정',
  viewCover: '대표 사진 보기',
  viewPhoto: '사진 보기',
  playVideo: '동영상 재생',
  open: '자세히 보기',
  moreActions: '{{name}} 메뉴 더 보기',
  emptyTitle: '아직 기록이 없어요',
  emptyMessage: '커피나 영수증 사진 한 장이면 돼요.',
  emptyAction: '지출 기록하기',
  loadFailedTitle: '이날의 지출을 불러오지 못했어요',
  loadFailed: '서버가 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
  loadOffline: '아직 이 휴대폰에 없는 기록이에요. 인터넷에 연결해 주세요.',
  viewer: {
    photo: '{{name}} 사진',
    video: '{{name}} 동영상',
    missingTitle: '사진을 찾을 수 없어요',
    missingMessage: '사진이나 지출이 삭제됐어요.',
    notUploadedTitle: '아직 올라오는 중이에요',
    notUploadedMessage: '업로드가 끝나면 여기에서 볼 수 있어요.',
    failedTitle: '불러오지 못했어요',
    failedMessage: '연결을 확인하고 다시 시도해 주세요.',
  },
};
