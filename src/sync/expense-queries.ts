import { type DateRange, listMonthsInRange } from '@daytile/domain/dates';

import type { Expense } from '@/api/types';

import { type AccountState, getMonthKey } from './account-state';
import type { AccountContext } from './context';

/** `error`: rows are missing from the device and the last attempt to fetch them failed. */
export type LoadStatus = 'loading' | 'ready' | 'error';

/** The months of `range`, or for null every month that can hold an expense; ascending. */
export function listPeriodMonths(
  { expenseCache, view }: AccountContext,
  ledgerId: string,
  range: DateRange | null,
): string[] {
  if (range) return listMonthsInRange(range);
  return [
    ...new Set([...expenseCache.listMonths(ledgerId), ...view.listLocalMonths(ledgerId)]),
  ].sort();
}

export function selectRange(monthRows: Expense[][], range: DateRange | null): Expense[] {
  const rows = ([] as Expense[]).concat(...monthRows);
  return range ? rows.filter(({ date }) => date >= range.from && date <= range.to) : rows;
}

interface LoadQuery {
  ledgerId: string;
  months: string[];
  isWholeHistory: boolean;
  isOnline: boolean;
}

export function getLoadStatus(state: AccountState, query: LoadQuery): LoadStatus {
  const { ledgerId, months, isWholeHistory, isOnline } = query;
  const record = state.records[ledgerId];
  const monthRows = months.map((month) => state.months[getMonthKey(ledgerId, month)]);
  const isDownloaded = record?.missingMonths.every(
    ({ month }) => !isWholeHistory && !months.includes(month),
  );
  if (!isDownloaded || monthRows.includes(null)) {
    return !isOnline || (state.hasSyncError && !state.isSyncing) ? 'error' : 'loading';
  }
  return monthRows.includes(undefined) ? 'loading' : 'ready';
}
