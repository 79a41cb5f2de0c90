/** Colours that are the same in both themes, such as those drawn over photos. */
const FIXED_COLORS = {
  accentFill: '#1668E3',
  accentDeep: '#0B3F94',
  dangerFill: '#D12B2B',
  onFill: '#FFFFFF',
  onFillMuted: 'rgba(255, 255, 255, 0.76)',
  onFillSubtle: 'rgba(255, 255, 255, 0.16)',
  mediaBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  scrimLight: 'rgba(0, 0, 0, 0.14)',
  scrimStrong: 'rgba(0, 0, 0, 0.72)',
  scrimClear: 'rgba(0, 0, 0, 0)',
  gold: '#FFC94D',
  onGold: '#5C4300',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F3F4F6',
  card: '#FFFFFF',
  /** A key, field or chip on a card. */
  fill: '#F3F4F6',
  /** The selected segment over a `border` track. */
  raised: '#FFFFFF',
  pressed: 'rgba(17, 20, 24, 0.06)',
  text: '#111418',
  textMuted: '#5F6773',
  border: '#E6E8EC',
  borderStrong: '#C5CAD3',
  inverse: '#111418',
  onInverse: '#FFFFFF',
  accentOnInverse: '#7DB0F7',
  accent: '#1668E3',
  accentSubtle: '#E4EEFD',
  onAccentSubtle: '#125BCB',
  success: '#0B7A4B',
  successSubtle: '#E1F4EA',
  warning: '#8F5400',
  warningSubtle: '#FDF1D8',
  danger: '#D12B2B',
  dangerSubtle: '#FEF1F1',
  tint1: '#DCE9FD',
  tint2: '#A9C8F9',
  tint3: '#5E9BF2',
  tint4: '#1668E3',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ThemeColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#0F1114',
  card: '#1C1F24',
  fill: '#292D34',
  raised: '#454B56',
  pressed: 'rgba(245, 246, 248, 0.08)',
  text: '#F5F6F8',
  textMuted: '#9AA3AF',
  border: '#2B2F36',
  borderStrong: '#4A505B',
  inverse: '#F5F6F8',
  onInverse: '#111418',
  accentOnInverse: '#125BCB',
  accent: '#5E9BF2',
  accentSubtle: '#16294A',
  onAccentSubtle: '#7DB0F7',
  success: '#4ADE80',
  successSubtle: '#12301F',
  warning: '#FBBF24',
  warningSubtle: '#352A10',
  danger: '#F87171',
  dangerSubtle: '#3A1A1C',
  tint1: '#16294A',
  tint2: '#1B4384',
  tint3: '#1F62CC',
  tint4: '#7DB0F7',
};

export const THEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ThemeColorName; background: ThemeColorName }> =
  {
    neutral: { foreground: 'textMuted', background: 'border' },
    accent: { foreground: 'onAccentSubtle', background: 'accentSubtle' },
    success: { foreground: 'success', background: 'successSubtle' },
    warning: { foreground: 'warning', background: 'warningSubtle' },
    danger: { foreground: 'danger', background: 'dangerSubtle' },
  };

/** Hues of the icons in menu rows. */
export const ICON_COLORS = {
  blue: '#3B82F6',
  cyan: '#06B6D4',
  green: '#10B981',
  amber: '#D97706',
  orange: '#F97316',
  red: '#EF4444',
  pink: '#EC4899',
  violet: '#8B5CF6',
  gray: '#6B7280',
};

/** One per member of a full group; each has a contrast of at least 4.5:1 with white. */
export const AVATAR_COLORS = [
  '#DB2777',
  '#0E7490',
  '#7C3AED',
  '#B45309',
  '#047857',
  '#4F46E5',
  '#C2410C',
  '#A21CAF',
  '#4D7C0F',
  '#1E3A8A',
] as const;

export const RADII = { cell: 11, thumbnail: 12, button: 16, card: 20, sheet: 28, full: 999 };

export const SHADOWS = {
  raised: '0 1px 3px rgba(17, 20, 24, 0.14)',
  floating: '0 6px 24px rgba(17, 20, 24, 0.16)',
  marker: '0 2px 8px rgba(17, 20, 24, 0.28)',
  accent: '0 6px 16px rgba(22, 104, 227, 0.36)',
};

export const PAGE_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 56;

/** How far the raised add button overlaps the bottom of a tab screen. */
export const ADD_BUTTON_OVERLAP = 16;
