import type { ThemeColorName } from '@/constants/theme';

/** `card` sits on the page, `fill` on a card or sheet, and `overlay` on a photo. */
export const CONTROL_COLORS = {
  card: { background: 'card', foreground: 'text' },
  fill: { background: 'fill', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'text' },
  accent: { background: 'accentFill', foreground: 'onFill' },
  subtle: { background: 'accentSubtle', foreground: 'onAccentSubtle' },
  overlay: { background: 'scrim', foreground: 'onFill' },
} satisfies Record<string, { background: ThemeColorName; foreground: ThemeColorName }>;

export type ControlVariant = keyof typeof CONTROL_COLORS;
