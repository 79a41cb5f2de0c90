import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface PeriodPagerProps {
  /** Sorts chronologically, such as the period's first date; a change slides the content in. */
  periodKey: string;
  /** `step` is -1 for the previous period and 1 for the next. */
  onStep: (step: -1 | 1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 16;
const STEP_DISTANCE = 64;
const VELOCITY_PROJECTION_SEC = 0.1;
const DRAG_RESISTANCE = 0.5;
const ENTRY_OFFSET = 56;
const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
const FADE = { duration: 200, reduceMotion: ReduceMotion.Never };

export function PeriodPager({
  periodKey,
  onStep,
  style,
  children,
}: PeriodPagerProps): ReactElement {
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);
  const previousKey = useRef(periodKey);

  useLayoutEffect(() => {
    if (periodKey === previousKey.current) return;
    offset.set(periodKey > previousKey.current ? ENTRY_OFFSET : -ENTRY_OFFSET);
    offset.set(withTiming(0, SLIDE));
    opacity.set(0.2);
    opacity.set(withTiming(1, FADE));
    previousKey.current = periodKey;
  }, [periodKey, offset, opacity]);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SEC;
      offset.set(withTiming(0, SLIDE));
      if (isCompleted && Math.abs(distance) > STEP_DISTANCE) {
        scheduleOnRN(onStep, distance < 0 ? 1 : -1);
      }
    });

  const slideStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[style, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
