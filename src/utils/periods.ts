import {
  addDaysToDate,
  addMonthsToDate,
  formatLocalDate,
  getMonthOfDate,
  getMonthRange,
  listMonthsInRange,
  parseLocalDate,
  type DateRange,
} from '@daytile/domain/dates';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DateRange {
  unit: PeriodUnit;
}

export interface ComparisonRanges {
  current: DateRange;
  previous: DateRange;
}

function addUnitsToDate(date: string, unit: PeriodUnit, unitCount: number): string {
  if (unit === 'week') return addDaysToDate(date, unitCount * 7);
  return addMonthsToDate(date, unit === 'year' ? unitCount * 12 : unitCount);
}

/** The week (from Monday), month or year that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: string): Period {
  switch (unit) {
    case 'week': {
      const from = formatLocalDate(startOfISOWeek(parseLocalDate(date)));
      return { unit, from, to: addDaysToDate(from, 6) };
    }
    case 'month':
      return { unit, ...getMonthRange(getMonthOfDate(date)) };
    case 'year':
      return { unit, from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
  }
}

export function shiftPeriod({ unit, from }: Period, offset: number): Period {
  return getPeriod(unit, addUnitsToDate(from, unit, offset));
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.from === right.from && left.to === right.to;
}

export function countDaysInRange({ from, to }: DateRange): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from)) + 1;
}

/** The period of another unit that contains today if `period` does, else the start of `period`. */
export function changePeriodUnit(period: Period, unit: PeriodUnit, today: string): Period {
  return getPeriod(unit, isDateInRange(today, period) ? today : period.from);
}

/** A period in progress is compared up to the same day; a future period is not compared. */
export function getComparisonRanges(period: Period, today: string): ComparisonRanges | null {
  if (today < period.from) return null;
  const previous = shiftPeriod(period, -1);
  if (today > period.to) return { current: period, previous };
  return {
    current: { from: period.from, to: today },
    previous: { from: previous.from, to: addUnitsToDate(today, period.unit, -1) },
  };
}

/** The months of a year, or the days of a week or month. */
export function listSubranges(period: Period): DateRange[] {
  if (period.unit === 'year') return listMonthsInRange(period).map(getMonthRange);
  return eachDayOfInterval({ start: parseLocalDate(period.from), end: parseLocalDate(period.to) })
    .map(formatLocalDate)
    .map((date) => ({ from: date, to: date }));
}
