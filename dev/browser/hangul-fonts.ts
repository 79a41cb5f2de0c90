import { FONT_FAMILIES } from '@/constants/typography';

const HANGUL_RANGE = 'U+1100-11FF, U+3130-318F, U+AC00-D7AF';
const BOLD_HANGUL_FONTS = [
  'Apple SD Gothic Neo Bold',
  'Noto Sans CJK KR Bold',
  'Malgun Gothic Bold',
];

/**
 * A phone gives fallback glyphs the weight of the Inter file and iOS wraps Hangul between words;
 * a browser does neither by itself.
 */
export function registerBoldHangulFonts(): void {
  document.documentElement.style.wordBreak = 'keep-all';
  const sources = BOLD_HANGUL_FONTS.map((name) => `local('${name}')`).join(', ');
  for (const family of [FONT_FAMILIES.semibold, FONT_FAMILIES.bold]) {
    document.fonts.add(new FontFace(family, sources, { unicodeRange: HANGUL_RANGE }));
  }
}
