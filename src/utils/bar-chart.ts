import type { DateRange } from '@daytile/domain/dates';

import { compareDescending, divideRounded, getFillRatio, sumMinorUnits } from './minor-units';
import { listSubranges, type Period } from './periods';
import { getTotalInRange, type SpendingSummary } from './spending-summary';

/** A total above this multiple of the upper quartile is an outlier and is drawn truncated. */
const MAX_UPPER_QUARTILE_MULTIPLE = 3n;
/** Beside an outlier, the other bars reach this share of the chart's height. */
const REGULAR_HEIGHT_PERCENT = 80n;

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

  const upperQuartile = descendingTotals[Math.ceil((descendingTotals.length - 1) / 4)] ?? 0n;
  const limit = upperQuartile * MAX_UPPER_QUARTILE_MULTIPLE;
  const [maximum = 0n] = descendingTotals;
  if (maximum <= limit) return maximum;
  const regularMaximum = descendingTotals.find((total) => total <= limit) ?? limit;
  const paddedMaximum = (regularMaximum * 100n) / REGULAR_HEIGHT_PERCENT;
  return paddedMaximum < maximum ? paddedMaximum : maximum;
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
