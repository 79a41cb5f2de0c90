import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { MIN_TARGET_SIZE, PAGE_MARGIN, RADII, THEMES } from './theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from './typography';

/** A 4-point grid: `$3` is 12 points. */
const GRID = {
  0: 0,
  0.5: 2,
  1: 4,
  1.5: 6,
  2: 8,
  2.5: 10,
  3: 12,
  3.5: 14,
  4: 16,
  5: 20,
  6: 24,
  7: 28,
  8: 32,
  10: 40,
  12: 48,
  true: 16,
};

export const tamaguiConfig = createTamagui({
  themes: THEMES,
  tokens: createTokens({
    space: { ...GRID, page: PAGE_MARGIN },
    size: { ...GRID, target: MIN_TARGET_SIZE },
    // A theme colour shadows a token of the same name, so the card's radius is `$panel`.
    radius: {
      cell: RADII.cell,
      thumbnail: RADII.thumbnail,
      button: RADII.button,
      panel: RADII.card,
      full: RADII.full,
      true: RADII.button,
    },
    zIndex: { 0: 0, 1: 1, true: 0 },
  }),
  fonts: {
    body: createFont({
      family: FONT_FAMILIES.regular,
      size: { true: TEXT_VARIANTS.body.fontSize },
    }),
  },
  settings: { defaultFont: 'body', styleCompat: 'react-native', defaultPosition: 'relative' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
