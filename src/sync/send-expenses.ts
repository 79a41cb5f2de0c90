import { type ApiClient, readData } from '@/api/client';
import { ApiError, isRefusal } from '@/api/errors';
import type { ExpenseBatchItem, ProblemCode } from '@/api/types';

import type { ExpenseMutation, QueueEntry } from './mutations';

function toBatchItem({ idempotencyKey, mutation }: QueueEntry<ExpenseMutation>): ExpenseBatchItem {
  const { id } = mutation.row;
  switch (mutation.type) {
    case 'expense.create': {
      const { authorId, amountInLedgerCurrency, recurringId, updatedAt, ...fields } = mutation.row;
      const expense = { ...fields, ledgerCurrency: mutation.ledgerCurrency };
      return { type: 'create', idempotencyKey, expense };
    }
    case 'expense.update': {
      const changes = { ...mutation.changes, ledgerCurrency: mutation.ledgerCurrency };
      return { type: 'update', idempotencyKey, id, changes };
    }
    case 'expense.delete':
      return { type: 'delete', idempotencyKey, id };
  }
}

/**
 * Resolves to the results of the leading entries that were sent, null for a success. A batch that
 * is refused as a whole, such as for its size, is halved until it passes or has one entry.
 */
export async function sendExpenses(
  client: ApiClient,
  entries: QueueEntry<ExpenseMutation>[],
): Promise<(ApiError | null)[]> {
  try {
    const body = { mutations: entries.map(toBatchItem) };
    const { outcomes } = await readData(client.POST('/expenses/batch', { body }));
    return outcomes.map(({ status, code, detail }) =>
      code === null ? null : new ApiError(status, code as ProblemCode, detail ?? code),
    );
  } catch (error) {
    const isTooLarge = error instanceof ApiError && error.status === 413;
    if (!isRefusal(error) && !isTooLarge) throw error;
    if (entries.length === 1) return [error];
    const middleIndex = Math.ceil(entries.length / 2);
    return sendExpenses(client, entries.slice(0, middleIndex));
  }
}
