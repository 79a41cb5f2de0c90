import type { ThemeColorName } from '@/constants/theme';
import type { TintStep } from '@/utils/calendar';

export const TINT_COLORS: Record<
  TintStep,
  { background: ThemeColorName; foreground: ThemeColorName }
> = {
  1: { background: 'tint1', foreground: 'text' },
  2: { background: 'tint2', foreground: 'text' },
  3: { background: 'tint3', foreground: 'text' },
  4: { background: 'tint4', foreground: 'onInverse' },
};
