import type { DateRange } from '@daytile/domain/dates';

import { compareDescending, divideRounded, getFillRatio, sumMinorUnits } from './minor-units';
import { listSubranges, type Period } from './periods';
import { getTotalInRange, type SpendingSummary } from './spending-summary';

/** The axis ends at this multiple of the upper quartile; a larger total is drawn truncated. */
const MAX_UPPER_QUARTILE_MULTIPLE = 3n;

export interface ChartBar extends DateRange {
  total: bigint;
  heightRatio: number;
  isTruncated: boolean;
}

export interface BarChartData {
  bars: ChartBar[];
  average: bigint;
  averageHeightRatio: number;
}

function getAxisMaximum(totals: readonly bigint[]): bigint {
  const descendingTotals = totals.filter((total) => total > 0n).sort(compareDescending);
  const maximum = descendingTotals[0] ?? 0n;
  const upperQuartile = descendingTotals[Math.ceil((descendingTotals.length - 1) / 4)] ?? 0n;
  const limit = upperQuartile * MAX_UPPER_QUARTILE_MULTIPLE;
  return maximum > limit ? limit : maximum;
}

/** A period in progress is averaged over the days or months that have begun. */
function getAverage(bars: readonly { from: string; total: bigint }[], today: string): bigint {
  const elapsedBars = bars.filter(({ from }) => from <= today);
  const totals = (elapsedBars.length > 0 ? elapsedBars : bars).map(({ total }) => total);
  return divideRounded(sumMinorUnits(totals), BigInt(totals.length));
}

export function buildBarChartData(
  period: Period,
  summary: SpendingSummary,
  today: string,
): BarChartData {
  const subtotals = listSubranges(period).map((range) => ({
    ...range,
    total: getTotalInRange(summary, range),
  }));
  const axisMaximum = getAxisMaximum(subtotals.map(({ total }) => total));
  const average = getAverage(subtotals, today);
  return {
    bars: subtotals.map((subtotal) => ({
      ...subtotal,
      heightRatio: getFillRatio(subtotal.total, axisMaximum),
      isTruncated: subtotal.total > axisMaximum,
    })),
    average,
    averageHeightRatio: getFillRatio(average, axisMaximum),
  };
}
