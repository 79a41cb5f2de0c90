import { getMonthOfDate } from '@daytile/domain/dates';
import { Mutex } from 'async-mutex';

import type { Expense } from '@/api/types';

import { type AccountState, type AccountStore, getMonthKey } from './account-state';
import { CorruptValueError, type JsonStorage } from './json-storage';
import { readMonthIndex } from './month-index';
import {
  listStoredMonths,
  type MonthShard,
  readShard,
  replaceShards,
  type RowChanges,
} from './month-shards';
import { waitForAll } from './tasks';

/** The server's expenses on the device, sharded by ledger and month and loaded on demand. */
export interface ExpenseCache {
  listMonths(ledgerId: string): string[];
  /** Puts the months in `AccountState.months`, where later changes keep them current. */
  loadMonths(ledgerId: string, months: string[]): Promise<void>;
  /** Loads the month that holds the expense, in whichever ledger. */
  loadMonthOfExpense(expenseId: string): Promise<void>;
  applyChanges(ledgerId: string, changes: RowChanges): Promise<void>;
  /** The caller updates the index. */
  replaceMonths(ledgerId: string, rowsByMonth: Map<string, Expense[]>): Promise<void>;
  clearLedger(ledgerId: string): Promise<void>;
}

export function createExpenseCache(storage: JsonStorage, store: AccountStore): ExpenseCache {
  const mutex = new Mutex();
  /** Those of the loaded months, by `getMonthKey`, so that a change reads no month again. */
  const loadedShards = new Map<string, MonthShard>();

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
      await Promise.all(
        months
          .filter((month) => !isLoaded(ledgerId, month))
          .map(async (month) => {
            const monthKey = getMonthKey(ledgerId, month);
            const shard = await readShard(storage, ledgerId, month).catch(ignoreCorruption);
            if (shard) loadedShards.set(monthKey, shard);
            loadedMonths[monthKey] = shard?.listRows() ?? null;
          }),
      );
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
    const shards = new Map<string, MonthShard>();
    async function getShard(month: string): Promise<MonthShard> {
      const shard =
        shards.get(month) ??
        loadedShards.get(getMonthKey(ledgerId, month)) ??
        (await readShard(storage, ledgerId, month));
      shards.set(month, shard);
      return shard;
    }

    const rowsByMonth = new Map<string, RowChanges>();
    for (const [id, row] of changes) {
      if (row) addChange(rowsByMonth, getMonthOfDate(row.date), id, row);
    }
    // An edit within a month needs no index, which is larger than a month.
    const relocations = new Map(changes);
    for (const [month, rows] of rowsByMonth) {
      for (const { id } of (await getShard(month)).listRows()) {
        if (rows.has(id)) relocations.delete(id);
      }
    }
    const index = await readMonthIndex(storage, ledgerId, [...relocations.keys()]);
    const removalsByMonth = new Map<string, RowChanges>();
    for (const [id, row] of relocations) {
      const oldMonth = index.getMonth(id);
      const newMonth = row && getMonthOfDate(row.date);
      if (oldMonth === newMonth) continue;
      if (oldMonth !== null) addChange(removalsByMonth, oldMonth, id, null);
      index.setMonth(id, newMonth);
    }

    const changedMonths: AccountState['months'] = {};
    async function updateMonth([month, monthChanges]: [string, RowChanges]): Promise<void> {
      const monthKey = getMonthKey(ledgerId, month);
      const shard = await getShard(month);
      // After a failed write, only storage knows the chunks.
      loadedShards.delete(monthKey);
      await shard.applyChanges(monthChanges);
      if (!isLoaded(ledgerId, month)) return;
      loadedShards.set(monthKey, shard);
      changedMonths[monthKey] = shard.listRows();
    }
    try {
      await waitForAll([...removalsByMonth].map(updateMonth));
      await index.save();
      await waitForAll([...rowsByMonth].map(updateMonth));
    } finally {
      publishMonths(changedMonths);
    }
  }

  async function replaceMonths(
    ledgerId: string,
    rowsByMonth: Map<string, Expense[]>,
  ): Promise<void> {
    const changedMonths: AccountState['months'] = {};
    for (const [month, rows] of rowsByMonth) {
      const monthKey = getMonthKey(ledgerId, month);
      loadedShards.delete(monthKey);
      if (isLoaded(ledgerId, month)) changedMonths[monthKey] = rows;
    }
    await replaceShards(storage, ledgerId, rowsByMonth);
    publishMonths(changedMonths);
  }

  async function clearLedger(ledgerId: string): Promise<void> {
    loadedShards.clear();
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
    replaceMonths: (ledgerId, rowsByMonth) =>
      mutex.runExclusive(() => replaceMonths(ledgerId, rowsByMonth)),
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
