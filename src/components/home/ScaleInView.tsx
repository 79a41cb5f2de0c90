import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

/** Lets the screen transition uncover the calendar first. */
const START_DELAY_MS = 160;
const START_SCALE = 0.3;
const SPRING = { duration: 520, dampingRatio: 0.6, reduceMotion: ReduceMotion.Never };

/** Scales its content up once the screen has focus; under Reduce Motion it only fades in. */
export function ScaleInView({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const startScale = useReducedMotion() ? 1 : START_SCALE;
  const progress = useSharedValue(0);
  const growStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{ scale: startScale + (1 - startScale) * progress.get() }],
  }));

  useEffect(() => {
    if (isFocused) progress.set(withDelay(START_DELAY_MS, withSpring(1, SPRING)));
  }, [isFocused, progress]);

  return <Animated.View style={[{ flex: 1 }, growStyle]}>{children}</Animated.View>;
}
