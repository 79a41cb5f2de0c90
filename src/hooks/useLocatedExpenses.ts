import { useMemo, useState } from 'react';

import type { Expense } from '@/api/types';
import { hasCoordinates, type Located } from '@/utils/map-pins';
import { changePeriodUnit, getPeriod, type Period, type PeriodUnit } from '@/utils/periods';

import { useExpenses, type ExpensesResult } from './useExpenses';
import { useToday } from './useToday';

export type LocatedExpense = Located<Expense>;

export interface LocatedExpenses extends Pick<ExpensesResult, 'status' | 'retry'> {
  /** Oldest first. */
  expenses: LocatedExpense[];
  /** Null for all time. */
  period: Period | null;
  setPeriod: (period: Period | null) => void;
  setUnit: (unit: PeriodUnit) => void;
}

/** Until the user chooses a period it is this month, or all time when this month has no location. */
export function useLocatedExpenses(ledgerId: string): LocatedExpenses {
  const today = useToday();
  const [selection, setSelection] = useState<{ period: Period | null } | null>(null);
  const currentMonth = getPeriod('month', today);
  const month = useExpenses(ledgerId, currentMonth);
  const isMonthEmpty = month.status === 'ready' && !month.expenses.some(hasCoordinates);
  const { period } = selection ?? { period: isMonthEmpty ? null : currentMonth };
  const { status, retry, expenses } = useExpenses(ledgerId, period);

  return {
    status,
    retry,
    period,
    expenses: useMemo(() => expenses.filter(hasCoordinates), [expenses]),
    setPeriod: (nextPeriod) => setSelection({ period: nextPeriod }),
    setUnit: (unit) =>
      setSelection({ period: changePeriodUnit(period ?? currentMonth, unit, today) }),
  };
}
