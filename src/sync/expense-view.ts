import { getMonthOfDate } from '@daytile/domain/dates';

import type { Category, Expense } from '@/api/types';

import { type AccountStore, getMonthKey } from './account-state';
import { createListMemo } from './list-memo';
import type { QueueEntry } from './mutations';
import { collectQueuedExpenses, reassignDeletedCategories } from './overlay';

export interface ExpenseView {
  /** By date, then `createdAt`. Has the server's rows only once the month is loaded. */
  getMonthExpenses(ledgerId: string, month: string): Expense[];
  /** The months of queued expenses and due occurrences, which can have no stored shard. */
  listLocalMonths(ledgerId: string): string[];
  /** Searches the queue, the due occurrences and the loaded months. */
  findExpense(id: string): Expense | null;
}

interface ExpenseSources {
  getCategories(ledgerId: string): Category[];
  getOccurrences(ledgerId: string): Expense[];
}

function compareExpenses(left: Expense, right: Expense): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

export function createExpenseView(store: AccountStore, sources: ExpenseSources): ExpenseView {
  const memoizeBaseRows = createListMemo<Expense>();
  const memoizeMonth = createListMemo<Expense>();
  const queuedExpensesByQueue = new WeakMap<QueueEntry[], Map<string, Expense | null>>();

  function getQueuedExpenses(): Map<string, Expense | null> {
    const { queue } = store.getState();
    const queuedExpenses =
      queuedExpensesByQueue.get(queue) ??
      collectQueuedExpenses(
        queue.filter(({ status }) => status !== 'failed').map(({ mutation }) => mutation),
      );
    queuedExpensesByQueue.set(queue, queuedExpenses);
    return queuedExpenses;
  }

  function listQueuedRows(ledgerId: string): Expense[] {
    return [...getQueuedExpenses().values()]
      .filter((row) => row !== null)
      .filter((row) => row.ledgerId === ledgerId);
  }

  /** The server's rows and the due occurrences that it has not stored, in order. */
  function getBaseRows(ledgerId: string, month: string): Expense[] {
    const monthKey = getMonthKey(ledgerId, month);
    const storedRows = store.getState().months[monthKey];
    const occurrences = sources.getOccurrences(ledgerId);
    const categories = sources.getCategories(ledgerId);

    return memoizeBaseRows(monthKey, [storedRows, occurrences, categories], () => {
      const serverRows = storedRows ?? [];
      const unstoredOccurrences = occurrences
        .filter(({ date }) => date.startsWith(month))
        .filter((occurrence) => !serverRows.some(({ id }) => id === occurrence.id));
      return reassignDeletedCategories(serverRows.concat(unstoredOccurrences), categories).sort(
        compareExpenses,
      );
    });
  }

  function getMonthExpenses(ledgerId: string, month: string): Expense[] {
    const baseRows = getBaseRows(ledgerId, month);
    const queuedExpenses = getQueuedExpenses();
    const categories = sources.getCategories(ledgerId);

    return memoizeMonth(
      getMonthKey(ledgerId, month),
      [baseRows, queuedExpenses, categories],
      () => {
        const queuedRows = listQueuedRows(ledgerId).filter(({ date }) => date.startsWith(month));
        const isQueued = ({ id }: Expense): boolean => queuedExpenses.has(id);
        const hasQueuedBaseRow = queuedExpenses.size > 0 && baseRows.some(isQueued);
        if (queuedRows.length === 0 && !hasQueuedBaseRow) return baseRows;
        const unchangedRows = baseRows.filter((row) => !isQueued(row));
        return [...unchangedRows, ...reassignDeletedCategories(queuedRows, categories)].sort(
          compareExpenses,
        );
      },
    );
  }

  function findUnderlyingRow(id: string): Expense | null {
    const queuedRow = getQueuedExpenses().get(id);
    if (queuedRow !== undefined) return queuedRow;
    const { months, ledgers } = store.getState();
    // Recent expenses are opened most often, and Search can have loaded the whole history.
    const newestMonthKeys = Object.keys(months).sort().reverse();
    const rowLists = [
      ...newestMonthKeys.map((monthKey) => months[monthKey]),
      ...ledgers.map((ledger) => sources.getOccurrences(ledger.id)),
    ];
    for (const rows of rowLists) {
      const row = rows?.find((candidate) => candidate.id === id);
      if (row) return row;
    }
    return null;
  }

  return {
    getMonthExpenses,

    listLocalMonths: (ledgerId) =>
      [...listQueuedRows(ledgerId), ...sources.getOccurrences(ledgerId)].map(({ date }) =>
        getMonthOfDate(date),
      ),

    findExpense(id) {
      const row = findUnderlyingRow(id);
      if (!row) return null;
      return (
        getMonthExpenses(row.ledgerId, getMonthOfDate(row.date)).find((shown) => shown.id === id) ??
        null
      );
    },
  };
}
