import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import type { ThemeColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ThemeColorName;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
});
