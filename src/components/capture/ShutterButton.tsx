import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { MAX_RECORDED_VIDEO_SEC } from '@daytile/domain/limits';
import type { MediaType } from '@daytile/domain/media-keys';

import { Touchable } from '@/components/ui/Touchable';
import { useThemeColors } from '@/hooks/useThemeColors';

const SIZE = 80;
const RING_WIDTH = 4;
const DISC_SIZE = 64;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
const DISC_TRANSITION = { duration: 180 };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function ProgressRing({ color }: { color: string }): ReactElement {
  const remainingLength = useSharedValue(RING_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: remainingLength.get() }));

  useEffect(() => {
    remainingLength.set(
      withTiming(0, {
        duration: MAX_RECORDED_VIDEO_SEC * millisecondsInSecond,
        easing: Easing.linear,
        // The ring shows the time left, so it runs under Reduce Motion too.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [remainingLength]);

  return (
    <AnimatedCircle
      {...RING}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={RING_LENGTH}
      animatedProps={animatedProps}
    />
  );
}

export interface ShutterButtonProps {
  mode: MediaType;
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  mode,
  isRecording,
  disabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation('capture');
  const colors = useThemeColors();
  const videoLabel = isRecording ? t('stopRecording') : t('startRecording');
  const discStyle = useAnimatedStyle(
    () => ({
      borderRadius: withTiming(isRecording ? DISC_SIZE / 4 : DISC_SIZE / 2, DISC_TRANSITION),
      transform: [{ scale: withTiming(isRecording ? 0.5 : 1, DISC_TRANSITION) }],
    }),
    [isRecording],
  );

  return (
    <Touchable
      label={mode === 'photo' ? t('takePhoto') : videoLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={isRecording ? colors.onFillSubtle : colors.onFill} />
        {isRecording && <ProgressRing color={colors.onFill} />}
      </Svg>
      <Animated.View
        style={[
          styles.disc,
          { backgroundColor: mode === 'photo' ? colors.onFill : colors.dangerFill },
          discStyle,
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  disc: { width: DISC_SIZE, height: DISC_SIZE },
});
