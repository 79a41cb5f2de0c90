import type { DateRange } from '@daytile/domain/dates';
import { useMemo } from 'react';

import type { Expense, Ledger } from '@/api/types';
import { filterExpenses, type ExpenseFilter } from '@/utils/expense-filter';
import { summarizeSpending, type SpendingSummary } from '@/utils/spending-summary';

import { useExpenses } from './useExpenses';

export interface Spending extends Pick<ReturnType<typeof useExpenses>, 'status' | 'retry'> {
  expenses: Expense[];
  summary: SpendingSummary;
}

export function useSpending(
  { id, currency }: Ledger,
  range: DateRange,
  { payerId, categoryId, isFixed }: ExpenseFilter = {},
): Spending {
  const { status, retry, expenses: unfilteredExpenses } = useExpenses(id, range);
  const expenses = useMemo(
    () => filterExpenses(unfilteredExpenses, { payerId, categoryId, isFixed }),
    [unfilteredExpenses, payerId, categoryId, isFixed],
  );
  const summary = useMemo(() => summarizeSpending(expenses, currency), [expenses, currency]);
  return { status, retry, expenses, summary };
}
