import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { Touchable } from './Touchable';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const SLIDE_DURATION_MS = 160;

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const colors = useThemeColors();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      feedback="fade"
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[styles.track, { backgroundColor: value ? colors.accentFill : colors.borderStrong }]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, slideStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a row with a switch as high as its neighbours.
  target: { height: MIN_TARGET_SIZE, marginVertical: -6, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.raised,
  },
});
