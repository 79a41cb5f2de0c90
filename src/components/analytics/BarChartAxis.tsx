import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { ChartBar } from '@/utils/bar-chart';
import type { PeriodUnit } from '@/utils/periods';

const AXIS_HEIGHT = 18;
const LABEL_WIDTH = 44;
/** Every nth bar has a label. */
const LABEL_INTERVALS: Record<PeriodUnit, number> = { week: 1, month: 7, year: 2 };

export interface BarChartAxisProps {
  unit: PeriodUnit;
  bars: readonly ChartBar[];
}

export function BarChartAxis({ unit, bars }: BarChartAxisProps): ReactElement {
  const { formatDate } = useDateFormatter();

  function formatLabel({ from }: ChartBar, index: number): string {
    if (unit === 'month') return String(index + 1);
    return formatDate(from, unit === 'week' ? 'weekdayShort' : 'monthShort');
  }

  return (
    <View aria-hidden style={{ height: AXIS_HEIGHT }}>
      {bars.map(
        (bar, index) =>
          index % LABEL_INTERVALS[unit] === 0 && (
            <AppText
              key={bar.from}
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={{
                position: 'absolute',
                left: `${((index + 0.5) / bars.length) * 100}%`,
                width: LABEL_WIDTH,
                marginLeft: -LABEL_WIDTH / 2,
              }}
            >
              {formatLabel(bar, index)}
            </AppText>
          ),
      )}
    </View>
  );
}
