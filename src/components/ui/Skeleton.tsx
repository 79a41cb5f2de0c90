import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

const PULSE_DURATION_MS = 800;
const DIMMED_OPACITY = 0.5;

export function Skeleton({
  width = '100%',
  height,
  radius = RADII.thumbnail,
}: SkeletonProps): ReactElement {
  const colors = useThemeColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
