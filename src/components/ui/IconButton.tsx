import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { MIN_TARGET_SIZE, RADII, type ThemeColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { CONTROL_COLORS, type ControlVariant } from './control-colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  color?: ThemeColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  color,
  size = MIN_TARGET_SIZE,
  disabled,
}: IconButtonProps): ReactElement {
  const colors = useThemeColors();
  const { background, foreground } = CONTROL_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.full,
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={color ?? foreground} />
    </Touchable>
  );
}
