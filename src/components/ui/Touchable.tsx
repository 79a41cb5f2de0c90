import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  label: string;
  /** `shrink` suits buttons and tiles, `highlight` full-width rows, and `fade` bare text. */
  feedback?: 'shrink' | 'highlight' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const DISABLED_STYLE: ViewStyle = { opacity: 0.4 };
const FADED_STYLE: ViewStyle = { opacity: 0.6 };
const SHRUNK_STYLE: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.96 }] };

export function Touchable({
  label,
  feedback = 'shrink',
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const pressedStyle = {
    shrink: isMotionReduced ? FADED_STYLE : SHRUNK_STYLE,
    highlight: { backgroundColor: colors.pressed },
    fade: FADED_STYLE,
  }[feedback];
  const isDimmed = disabled && !pressableProps['aria-busy'];

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && pressedStyle, isDimmed && DISABLED_STYLE]}
    />
  );
}
