import type { DateRange } from '@daytile/domain/dates';
import { MIN_EXPENSE_DATE } from '@daytile/domain/limits';

import { getPeriod, shiftPeriod, type PeriodUnit } from './periods';

export const PERIOD_PRESETS = [
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;

export const RANGE_BOUNDS = ['from', 'to'] as const;

type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const PRESET_PERIODS: Record<PeriodPreset, { unit: PeriodUnit; offset: number }> = {
  thisWeek: { unit: 'week', offset: 0 },
  thisMonth: { unit: 'month', offset: 0 },
  lastMonth: { unit: 'month', offset: -1 },
  thisYear: { unit: 'year', offset: 0 },
  lastYear: { unit: 'year', offset: -1 },
};

export function getPresetRange(preset: PeriodPreset, today: string): DateRange {
  const { unit, offset } = PRESET_PERIODS[preset];
  const { from, to } = shiftPeriod(getPeriod(unit, today), offset);
  return { from, to };
}

/** Moves the other bound too when the two would cross. */
export function setRangeBound(
  range: DateRange | null,
  bound: keyof DateRange,
  date: string,
  today: string,
): DateRange {
  const nextRange = { ...(range ?? { from: MIN_EXPENSE_DATE, to: today }), [bound]: date };
  return nextRange.from <= nextRange.to ? nextRange : { from: date, to: date };
}
