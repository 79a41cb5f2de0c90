import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { BarChartData, ChartBar } from '@/utils/bar-chart';

export const CHART_HEIGHT = 96;

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_RADIUS = 8;
const MIN_BAR_HEIGHT = 5;
/** Distance from the top to the break that marks a truncated bar. */
const BREAK_OFFSET = 12;
const RISE = { duration: 480, easing: Easing.out(Easing.cubic) };

export interface BarChartCanvasProps {
  data: BarChartData;
  width: number;
  selectedBar: ChartBar | null;
}

export function BarChartCanvas({ data, width, selectedBar }: BarChartCanvasProps): ReactElement {
  const colors = useThemeColors();
  const riseProgress = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: riseProgress.get() }] }));
  useEffect(() => riseProgress.set(withTiming(1, RISE)), [riseProgress]);

  const columnWidth = width / data.bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const shape = { width: barWidth, rx: Math.min(barWidth / 2, MAX_BAR_RADIUS) };
  const columns = data.bars.map((bar, index) => ({
    bar,
    x: (index + 0.5) * columnWidth - barWidth / 2,
    height: bar.total > 0n ? Math.max(bar.heightRatio * CHART_HEIGHT, MIN_BAR_HEIGHT) : 0,
  }));
  const averageY = Math.max(CHART_HEIGHT * (1 - data.averageHeightRatio), 1);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={CHART_HEIGHT}>
        {columns.map(({ bar, x }) => (
          <Rect
            key={bar.from}
            {...shape}
            x={x}
            height={CHART_HEIGHT}
            fill={bar === selectedBar ? colors.accentSubtle : colors.fill}
          />
        ))}
        {data.average > 0n && (
          <Line
            x1={0}
            x2={width}
            y1={averageY}
            y2={averageY}
            stroke={colors.textMuted}
            strokeDasharray="3 3"
          />
        )}
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: 'bottom' }, riseStyle]}>
        <Svg width={width} height={CHART_HEIGHT}>
          {columns.map(({ bar, x, height }) => (
            <G key={bar.from}>
              <Rect
                {...shape}
                x={x}
                y={CHART_HEIGHT - height}
                height={height}
                fill={selectedBar === null || bar === selectedBar ? colors.accent : colors.tint2}
              />
              {bar.isTruncated && (
                <Line
                  x1={x - 1}
                  x2={x + barWidth + 1}
                  y1={BREAK_OFFSET + 3}
                  y2={BREAK_OFFSET - 3}
                  stroke={colors.card}
                  strokeWidth={3}
                />
              )}
            </G>
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}
