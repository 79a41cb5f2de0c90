import { getMonthOfDate } from '@daytile/domain/dates';
import { Mutex } from 'async-mutex';

import type { Expense } from '@/api/types';

import { type AccountState, type AccountStore, getMonthKey } from './account-state';
import { CorruptValueError, type JsonStorage } from './json-storage';
import { readMonthIndex } from './month-index';
import { listStoredMonths, readMonth, type RowChanges, updateMonth } from './month-shards';
import { waitForAll } from './tasks';

/** The server's expenses on the device, sharded by ledger and month and loaded on demand. */
export interface ExpenseCache {
  listMonths(ledgerId: string): string[];
  /** Puts the months in `AccountState.months`, where later changes keep them current. */
  loadMonths(ledgerId: string, months: string[]): Promise<void>;
  /** Loads the month that holds the expense, in whichever ledger. */
  loadMonthOfExpense(expenseId: string): Promise<void>;
  applyChanges(ledgerId: string, changes: RowChanges): Promise<void>;
  clearLedger(ledgerId: string): Promise<void>;
}

export function createExpenseCache(storage: JsonStorage, store: AccountStore): ExpenseCache {
  const mutex = new Mutex();

  function isLoaded(ledgerId: string, month: string): boolean {
    return store.getState().months[getMonthKey(ledgerId, month)] !== undefined;
  }

  function publishMonths(changedMonths: AccountState['months']): void {
    if (Object.keys(changedMonths).length === 0) return;
    store.setState(({ months }) => ({ months: { ...months, ...changedMonths } }));
  }

  async function loadMonths(ledgerId: string, months: string[]): Promise<void> {
    if (months.every((month) => isLoaded(ledgerId, month))) return;
    await mutex.runExclusive(async () => {
      const loadedMonths: AccountState['months'] = {};
      for (const month of months.filter((candidate) => !isLoaded(ledgerId, candidate))) {
        loadedMonths[getMonthKey(ledgerId, month)] = await readMonth(
          storage,
          ledgerId,
          month,
        ).catch(ignoreCorruption);
      }
      publishMonths(loadedMonths);
    });
  }

  async function loadMonthOfExpense(expenseId: string): Promise<void> {
    for (const { id: ledgerId } of store.getState().ledgers) {
      const index = await readMonthIndex(storage, ledgerId, [expenseId]).catch(ignoreCorruption);
      const months = index ? [index.getMonth(expenseId)] : listStoredMonths(storage, ledgerId);
      await loadMonths(
        ledgerId,
        months.filter((month) => month !== null),
      );
    }
  }

  /** Removals, then the index, then rows: at any point a stored row is in the month indexed for it. */
  async function applyChanges(ledgerId: string, changes: RowChanges): Promise<void> {
    const index = await readMonthIndex(storage, ledgerId, [...changes.keys()]);
    const removalsByMonth = new Map<string, RowChanges>();
    const rowsByMonth = new Map<string, RowChanges>();
    for (const [id, row] of changes) {
      const oldMonth = index.getMonth(id);
      const newMonth = row && getMonthOfDate(row.date);
      if (newMonth !== null) addChange(rowsByMonth, newMonth, id, row);
      if (oldMonth === newMonth) continue;
      if (oldMonth !== null) addChange(removalsByMonth, oldMonth, id, null);
      index.setMonth(id, newMonth);
    }

    const changedMonths: AccountState['months'] = {};
    const updateMonths = (changesByMonth: Map<string, RowChanges>): Promise<void> =>
      waitForAll(
        [...changesByMonth].map(async ([month, monthChanges]) => {
          const rows = await updateMonth(storage, ledgerId, month, monthChanges);
          if (isLoaded(ledgerId, month)) changedMonths[getMonthKey(ledgerId, month)] = rows;
        }),
      );
    try {
      await updateMonths(removalsByMonth);
      await index.save();
      await updateMonths(rowsByMonth);
    } finally {
      publishMonths(changedMonths);
    }
  }

  async function clearLedger(ledgerId: string): Promise<void> {
    await storage.remove(storage.listKeys(`ledger/${ledgerId}/`));
    const monthKeys = Object.keys(store.getState().months).filter((key) =>
      key.startsWith(ledgerId),
    );
    publishMonths(Object.fromEntries(monthKeys.map((key) => [key, []])));
  }

  return {
    listMonths: (ledgerId) => listStoredMonths(storage, ledgerId),
    loadMonths,
    loadMonthOfExpense,
    applyChanges: (ledgerId, changes) => mutex.runExclusive(() => applyChanges(ledgerId, changes)),
    clearLedger: (ledgerId) => mutex.runExclusive(() => clearLedger(ledgerId)),
  };
}

function addChange(
  changesByMonth: Map<string, RowChanges>,
  month: string,
  id: string,
  row: Expense | null,
): void {
  const changes: RowChanges = changesByMonth.get(month) ?? new Map();
  changesByMonth.set(month, changes.set(id, row));
}

function ignoreCorruption(error: unknown): null {
  if (error instanceof CorruptValueError) return null;
  throw error;
}
