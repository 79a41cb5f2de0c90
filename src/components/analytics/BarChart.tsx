import type { CurrencyCode } from '@daytile/domain/currencies';
import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { useRangeFormatter } from '@/hooks/useRangeFormatter';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { BarChartData, ChartBar } from '@/utils/bar-chart';
import type { Period } from '@/utils/periods';

import { BarChartAxis } from './BarChartAxis';
import { BarChartCanvas, CHART_HEIGHT } from './BarChartCanvas';
import { BarTooltip } from './BarTooltip';

/** A drag that starts sooner changes the period or scrolls the page instead. */
const SCRUB_DELAY_MS = 220;
const TOOLTIP_GAP = 4;

export interface BarChartProps {
  period: Period;
  data: BarChartData;
  currency: CurrencyCode;
  selectedBar: ChartBar | null;
  onSelectBar: (bar: ChartBar | null) => void;
}

/** A tap selects a bar; touching and holding lets the finger slide across the narrow ones. */
export function BarChart({
  period,
  data,
  currency,
  selectedBar,
  onSelectBar,
}: BarChartProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { haptics } = useServices();
  const colors = useThemeColors();
  const formatMinorUnits = useMinorUnitsFormatter(currency);
  const formatRange = useRangeFormatter();
  const [width, setWidth] = useState(0);
  const { bars } = data;
  const averageText = t(period.unit === 'year' ? 'chart.monthlyAverage' : 'chart.dailyAverage', {
    amount: formatMinorUnits(data.average),
  });

  function selectBar(bar: ChartBar | undefined): void {
    if (!bar || bar === selectedBar) return;
    haptics.play('selection');
    onSelectBar(bar);
  }

  function selectBarAtPoint({ x }: { x: number }): void {
    selectBar(bars[Math.floor((x / width) * bars.length)]);
  }

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(SCRUB_DELAY_MS)
    .onStart(selectBarAtPoint)
    .onUpdate(selectBarAtPoint);

  return (
    <YStack role="group" aria-label={t('chart.label', { average: averageText })} gap="$1.5">
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View
          collapsable={false}
          style={{ height: CHART_HEIGHT, flexDirection: 'row' }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <BarChartCanvas
              key={period.from + period.to}
              data={data}
              width={width}
              selectedBar={selectedBar}
            />
          )}
          {bars.map((bar) => (
            <Touchable
              key={bar.from}
              label={`${formatRange(bar)}, ${formatMinorUnits(bar.total)}`}
              aria-expanded={bar === selectedBar}
              feedback="highlight"
              delayLongPress={SCRUB_DELAY_MS}
              onLongPress={() => selectBar(bar)}
              onPress={() => (bar === selectedBar ? onSelectBar(null) : selectBar(bar))}
              style={{ flex: 1 }}
            />
          ))}
          {selectedBar && (
            <BarTooltip
              text={formatMinorUnits(selectedBar.total)}
              positionRatio={bars.indexOf(selectedBar) / (bars.length - 1)}
              bottom={selectedBar.heightRatio * CHART_HEIGHT + TOOLTIP_GAP}
            />
          )}
        </View>
      </GestureDetector>
      <BarChartAxis unit={period.unit} bars={bars} />
      <XStack alignItems="center" gap="$2">
        <Svg aria-hidden width={15} height={2}>
          <Line x1={0} x2={15} y1={1} y2={1} stroke={colors.textMuted} strokeDasharray="3 3" />
        </Svg>
        <AppText variant="caption" color="textMuted">
          {averageText}
        </AppText>
      </XStack>
    </YStack>
  );
}
