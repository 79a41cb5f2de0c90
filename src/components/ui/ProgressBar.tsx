import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** Leave it out when adjacent text already says the same. */
  label?: string;
  /** A resolved colour; the accent by default. */
  color?: string;
  height?: number;
}

const FILL_DURATION_MS = 450;

export function ProgressBar({
  progress,
  label,
  color,
  height = 6,
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: FILL_DURATION_MS }),
  }));

  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{
        height,
        borderRadius: RADII.full,
        overflow: 'hidden',
        backgroundColor: colors.border,
      }}
    >
      <Animated.View
        style={[
          { height, borderRadius: RADII.full, backgroundColor: color ?? colors.accent },
          fillStyle,
        ]}
      />
    </View>
  );
}
