import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { layOutDonutArcs } from '@/utils/donut-chart';

const SIZE = 136;
const STROKE_WIDTH = 20;
const GAP_LENGTH = 3;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export interface DonutChartProps {
  segments: readonly { total: bigint; color: string }[];
  label: string;
  centerValue: string;
  centerCaption: string;
}

export function DonutChart({
  segments,
  label,
  centerValue,
  centerCaption,
}: DonutChartProps): ReactElement {
  const arcs = layOutDonutArcs(
    segments.map(({ total }) => total),
    CIRCUMFERENCE,
    GAP_LENGTH,
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.donut}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {arcs.map(({ offset, length }, index) => (
          <Circle
            key={index}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={segments[index]?.color}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${(offset / CIRCUMFERENCE) * 360 - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <AppText variant="subtitle" maxFontSizeMultiplier={1.2}>
        {centerValue}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {centerCaption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: {
    width: SIZE,
    height: SIZE,
    padding: STROKE_WIDTH + 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
