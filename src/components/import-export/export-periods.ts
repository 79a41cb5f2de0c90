import { addMonthsToDate, type DateRange } from '@daytile/domain/dates';
import { getPeriod } from '@/utils/periods';

export const EXPORT_PERIODS = ['all', 'thisMonth', 'lastMonth', 'thisYear', 'custom'] as const;

export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** Null stands for all history. */
export function getExportRange(
  period: ExportPeriod,
  today: string,
  customRange: DateRange,
): DateRange | null {
  if (period === 'all') return null;
  if (period === 'custom') return customRange;
  const date = period === 'lastMonth' ? addMonthsToDate(today, -1) : today;
  const { from, to } = getPeriod(period === 'thisYear' ? 'year' : 'month', date);
  return { from, to };
}

/** Moving one end past the other takes the other along. */
export function changeRangeEnd(
  { from, to }: DateRange,
  end: keyof DateRange,
  date: string,
): DateRange {
  return end === 'from'
    ? { from: date, to: date > to ? date : to }
    : { from: date < from ? date : from, to: date };
}
