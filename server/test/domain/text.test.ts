import { foldText } from '@daytile/domain/text';
import { expect, test } from 'vitest';

test.each([
  ['ASCII', ' Iced LATTE ', 'iced latte'],
  ['precomposed Hangul', '카페 Latte', '카페 latte'],
  ['decomposed Hangul', '카페'.normalize('NFD'), '카페'],
  ['accented letters', 'Café', 'cafe'],
  ['full-width letters', 'ＣＵ', 'cu'],
])('folds %s', (_description, text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
