import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** True on a card or sheet, where the track is lighter. */
  isOnCard?: boolean;
  disabled?: boolean;
}

const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 180;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnCard = false,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useThemeColors();
  const segmentPercent = 100 / options.length;
  const offsetPercent = options.findIndex((option) => option.value === value) * segmentPercent;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%` as const, { duration: SLIDE_DURATION_MS }),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: isOnCard ? colors.fill : colors.border }]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${segmentPercent}%` }, slideStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors.raised }]} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          feedback="fade"
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="label"
            color={option.value === value ? 'text' : 'textMuted'}
            numberOfLines={1}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.thumbnail + TRACK_PADDING },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: TRACK_PADDING },
  thumb: { flex: 1, borderRadius: RADII.thumbnail, boxShadow: SHADOWS.raised },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
});
