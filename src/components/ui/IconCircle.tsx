import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { applyOpacity } from '@/utils/color';

export interface IconCircleProps {
  icon: LucideIcon;
  /** `#RRGGBB`, such as a category's colour or one of `ICON_COLORS`; the accent by default. */
  color?: string;
  size?: number;
  radius?: number;
  isFilled?: boolean;
}

const TINT_OPACITY = 0.14;

export const IconCircle = memo(function IconCircle({
  icon: Glyph,
  color,
  size = 32,
  radius = RADII.full,
  isFilled = false,
}: IconCircleProps): ReactElement {
  const colors = useThemeColors();
  const hue = color ?? colors.accent;

  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isFilled ? hue : applyOpacity(hue, TINT_OPACITY),
      }}
    >
      <Glyph size={Math.round(size * 0.3 + 7)} color={isFilled ? colors.onFill : hue} />
    </View>
  );
});
