import { useMemo, useState } from 'react';

import {
  changePeriodUnit,
  getPeriod,
  isDateInRange,
  type Period,
  type PeriodUnit,
} from '@/utils/periods';

import { useToday } from './useToday';

export interface PeriodSelection {
  period: Period;
  setPeriod: (period: Period) => void;
  setUnit: (unit: PeriodUnit) => void;
}

/** Starts on this month. While the current period is selected, the selection follows today. */
export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const [{ unit, date }, setSelection] = useState<{ unit: PeriodUnit; date: string | null }>({
    unit: 'month',
    date: null,
  });
  const period = useMemo(() => getPeriod(unit, date ?? today), [unit, date, today]);

  function setPeriod(nextPeriod: Period): void {
    setSelection({
      unit: nextPeriod.unit,
      date: isDateInRange(today, nextPeriod) ? null : nextPeriod.from,
    });
  }

  return {
    period,
    setPeriod,
    setUnit: (nextUnit) => setPeriod(changePeriodUnit(period, nextUnit, today)),
  };
}
