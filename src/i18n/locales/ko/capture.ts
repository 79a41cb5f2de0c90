import type { Translation } from '../../translation';
import type { capture as english } from '../en/capture';

export const capture: Translation<typeof english> = {
  modes: { label: '카메라 모드', photo: '사진', video: '동영상' },
  takePhoto: '사진 찍기',
  startRecording: '녹화 시작',
  stopRecording: '녹화 끝내기',
  turnFlashOn: '플래시 켜기',
  turnFlashOff: '플래시 끄기',
  flip: '카메라 전환',
  gallery: '갤러리에서 고르기',
  noPhoto: '사진 없이',
  videoLimit: '최대 {{seconds}}초',
  mutedVideoLimit: '최대 {{seconds}}초, 소리 없음',
  preparing: '준비하고 있어요',
  camera: {
    undeterminedTitle: '사진으로 시작해요',
    undeterminedMessage: '영수증이나 메뉴판, 산 물건을 찍으려면 카메라를 허용해 주세요.',
    allow: '카메라 허용',
    openGallery: '갤러리 열기',
    deniedTitle: '카메라가 꺼져 있어요',
    deniedMessage: '설정에서 카메라를 허용하거나 찍어 둔 사진을 골라 주세요.',
    failedTitle: '카메라를 켜지 못했어요',
    failedMessage: '다른 앱이 쓰고 있을 수 있어요. 다시 시도하거나 찍어 둔 사진을 골라 주세요.',
  },
  location: {
    title: '지도에 표시할까요?',
    message:
      '카메라로 찍을 때만 위치를 확인해요. 장소는 같은 가계부를 쓰는 사람에게 보이고, 언제든 지울 수 있어요.',
    allow: '위치 허용',
  },
  microphone: {
    title: '소리도 담을까요?',
    message: '녹화하는 동안에만 마이크를 써요. 허용하지 않으면 소리 없이 녹화해요.',
    allow: '마이크 허용',
  },
  notNow: '나중에',
  errors: {
    unreadable: '파일을 열 수 없어요. 다른 사진이나 동영상을 골라 주세요.',
    videoTooLong:
      '동영상은 {{seconds}}초까지 올릴 수 있어요. 길이를 줄이거나 다른 동영상을 골라 주세요.',
    captureFailed: '저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  },
  skipped: {
    unreadable_one: '열 수 없는 파일 {{count}}개는 뺐어요.',
    unreadable_other: '열 수 없는 파일 {{count}}개는 뺐어요.',
    videoTooLong_one: '{{seconds}}초가 넘는 동영상 {{count}}개는 뺐어요.',
    videoTooLong_other: '{{seconds}}초가 넘는 동영상 {{count}}개는 뺐어요.',
    overLimit: '처음 {{maxCount}}개만 추가했어요.',
  },
};
