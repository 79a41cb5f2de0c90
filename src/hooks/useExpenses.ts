import type { DateRange } from '@daytile/domain/dates';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Expense } from '@/api/types';
import {
  getLoadStatus,
  listPeriodMonths,
  type LoadStatus,
  selectRange,
} from '@/sync/expense-queries';

import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';

export interface MonthsResult {
  status: LoadStatus;
  /** The whole months that overlap the period; each keeps its identity until it changes. */
  months: Expense[][];
  retry(): void;
}

export interface ExpensesResult extends MonthsResult {
  /** By date, then `createdAt`. Holds what is known so far unless `status` is `ready`. */
  expenses: Expense[];
}

/** Loads `monthNames` and follows their rows. `monthNames` must keep its identity between renders. */
export function useMonths(
  ledgerId: string,
  monthNames: string[],
  isWholeHistory: boolean,
): MonthsResult {
  const { context, engine } = useAccount();
  const { store, view, expenseCache } = context;
  const isOnline = useIsOnline();

  useEffect(() => {
    expenseCache.loadMonths(ledgerId, monthNames).catch(engine.handleBackgroundError);
  }, [expenseCache, engine, ledgerId, monthNames]);

  const months = useStore(
    store,
    useShallow(() => monthNames.map((month) => view.getMonthExpenses(ledgerId, month))),
  );
  const status = useStore(store, (state) =>
    getLoadStatus(state, { ledgerId, months: monthNames, isWholeHistory, isOnline }),
  );
  const retry = useCallback(() => void engine.sync().catch(engine.handleBackgroundError), [engine]);
  return { status, months, retry };
}

/** The expenses of `range`, or all history for null. */
export function useExpenses(ledgerId: string, range: DateRange | null): ExpensesResult {
  const { context } = useAccount();
  const from = range?.from;
  const to = range?.to;
  const stableRange = useMemo(() => (from && to ? { from, to } : null), [from, to]);
  const monthNames = useStore(
    context.store,
    useShallow(() => listPeriodMonths(context, ledgerId, stableRange)),
  );
  const result = useMonths(ledgerId, monthNames, stableRange === null);
  const expenses = useMemo(
    () => selectRange(result.months, stableRange),
    [result.months, stableRange],
  );
  return { ...result, expenses };
}
