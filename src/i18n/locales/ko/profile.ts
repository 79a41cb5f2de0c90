import type { Translation } from '../../translation';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  account: '계정',
  recurring: '반복 지출',
  categories: '카테고리',
  budget: '예산',
  importExport: '가져오기·내보내기',
};
