import { useThemeName } from '@tamagui/core';
import { THEMES, type ThemeColors } from '@/constants/theme';

/** Resolved colours, for icons, SVG and other props that cannot take a `$token`. */
export function useThemeColors(): ThemeColors {
  return useThemeName() === 'dark' ? THEMES.dark : THEMES.light;
}
