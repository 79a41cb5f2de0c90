import { MAX_BATCH_ITEM_COUNT } from '@daytile/domain/limits';

import type { ApiClient } from '@/api/client';
import { type ApiError, type ErrorCode, isRefusal, isRefusalStatus } from '@/api/errors';

import type { AccountContext } from './context';
import {
  type ExpenseMutation,
  isCreation,
  isDeletion,
  isExpenseMutation,
  type QueueEntry,
} from './mutations';
import type { Notice } from './notices';
import { sendExpenses } from './send-expenses';
import { sendMutation } from './send-mutation';

const MISSING_ROW_CODES: ErrorCode[] = [
  'expense_not_found',
  'category_not_found',
  'recurring_not_found',
  'settlement_not_found',
];

function takeLeadingExpenses(entries: QueueEntry[]): QueueEntry<ExpenseMutation>[] {
  const batch: QueueEntry<ExpenseMutation>[] = [];
  for (const { mutation, ...entry } of entries.slice(0, MAX_BATCH_ITEM_COUNT)) {
    if (!isExpenseMutation(mutation)) break;
    batch.push({ ...entry, mutation });
  }
  return batch;
}

/** Sends one request; resolves to the results of the leading entries that it carried. */
async function sendLeadingEntries(
  client: ApiClient,
  entries: QueueEntry[],
): Promise<(ApiError | null)[]> {
  const [first] = entries;
  if (!first) return [];
  if (isExpenseMutation(first.mutation)) return sendExpenses(client, takeLeadingExpenses(entries));
  try {
    await sendMutation(client, first.mutation, first.idempotencyKey);
    return [null];
  } catch (error) {
    if (isRefusal(error)) return [error];
    throw error;
  }
}

async function settleRefusal(
  { queue, store }: AccountContext,
  entry: QueueEntry,
  { code }: ApiError,
): Promise<Notice | null> {
  const { sequence, mutation } = entry;
  const isMergedIntoFailedCreation = !store
    .getState()
    .queue.some((queued) => queued.sequence === sequence);
  if (isMergedIntoFailedCreation) return null;

  if (isCreation(mutation) && code !== 'row_deleted') {
    const isListed = await queue.markFailed({ ...entry, mutation }, code);
    return isListed ? { type: 'creation-failed' } : null;
  }
  await queue.remove([sequence]);
  const isAlreadyDeleted = isDeletion(mutation) && MISSING_ROW_CODES.includes(code);
  return isAlreadyDeleted || mutation.type === 'rule.generate'
    ? null
    : { type: 'change-reverted', code };
}

async function settleResults(
  context: AccountContext,
  entries: QueueEntry[],
  results: (ApiError | null)[],
): Promise<void> {
  const transientError = results.find((error) => error !== null && !isRefusalStatus(error.status));
  const settledEntries = entries.slice(
    0,
    transientError ? results.indexOf(transientError) : results.length,
  );
  context.queue.markAccepted(
    settledEntries.filter((_, index) => results[index] === null).map(({ sequence }) => sequence),
  );

  const noticesByType = new Map<Notice['type'], Notice>();
  for (const [index, entry] of settledEntries.entries()) {
    const error = results[index];
    const notice = error && (await settleRefusal(context, entry, error));
    if (notice) noticesByType.set(notice.type, notice);
  }
  noticesByType.forEach((notice) => context.notify(notice));
  if (transientError) throw transientError;
}

/** Sends the pending entries in order. Rejects at the first failure that a retry can overcome. */
export async function pushMutations(context: AccountContext): Promise<void> {
  for (;;) {
    const entries = context.store.getState().queue.filter(({ status }) => status === 'pending');
    if (entries.length === 0) return;
    await settleResults(context, entries, await sendLeadingEntries(context.api.client, entries));
  }
}
