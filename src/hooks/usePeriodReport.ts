import { useMemo } from 'react';

import type { Ledger } from '@/api/types';
import { buildBarChartData, type BarChartData } from '@/utils/bar-chart';
import { getChangePercent } from '@/utils/percentages';
import { getComparisonRanges, shiftPeriod, type Period } from '@/utils/periods';
import { getTotalInRange } from '@/utils/spending-summary';

import { useSpending, type Spending } from './useSpending';
import { useToday } from './useToday';

export interface PeriodReport extends Spending {
  chartData: BarChartData;
  /** Against the same span of the previous period; null when either span has nothing to compare. */
  changePercent: number | null;
}

export function usePeriodReport(
  ledger: Ledger,
  period: Period,
  payerId: string | undefined,
): PeriodReport {
  const today = useToday();
  const ranges = getComparisonRanges(period, today);
  const current = useSpending(ledger, period, { payerId });
  const previous = useSpending(ledger, ranges?.previous ?? shiftPeriod(period, -1), { payerId });
  const chartData = useMemo(
    () => buildBarChartData(period, current.summary, today),
    [period, current.summary, today],
  );
  const changePercent =
    ranges && previous.status === 'ready' && current.summary.total > 0n
      ? getChangePercent(getTotalInRange(current.summary, ranges.current), previous.summary.total)
      : null;
  return { ...current, chartData, changePercent };
}
