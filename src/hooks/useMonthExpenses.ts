import { useMemo } from 'react';

import { type ExpensesResult, useMonths } from './useExpenses';

/** `expenses` keeps its identity until the month changes, also across mounts. */
export function useMonthExpenses(ledgerId: string, month: string): ExpensesResult {
  const monthNames = useMemo(() => [month], [month]);
  const result = useMonths(ledgerId, monthNames, false);
  const [expenses = []] = result.months;
  return { ...result, expenses };
}
