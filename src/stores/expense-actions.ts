import { getMediaId } from '@daytile/domain/media-keys';

import { AppError } from '@/api/errors';
import type { Expense, Media } from '@/api/types';
import type { AccountContext } from '@/sync/context';
import { listPeriodMonths, selectRange } from '@/sync/expense-queries';
import { UNDO_WINDOW_MS } from '@/sync/mutation-queue';
import type { ExpenseChanges } from '@/sync/mutations';
import { scheduleCallback } from '@/sync/tasks';

import type { ExpenseActions, ExpenseFields, PendingDeletion } from './account';
import {
  adaptToLedger,
  createSnapshot,
  diffExpense,
  findCategory,
  normalizeAmount,
  requireLedger,
} from './expense-drafts';

/** The toast fades out after the undo window, and a tap during the fade still counts. */
const UNDO_GRACE_MS = 1000;

/** Stores new files for `save`, and deletes them again when it fails. */
async function saveWithMedia(
  { uploadStore }: AccountContext,
  media: ExpenseFields['media'],
  save: (media: Media | null) => Promise<Expense>,
): Promise<Expense> {
  if (media === null || 'key' in media) return save(media);
  const storedMedia = await uploadStore.add(media);
  try {
    return await save(storedMedia);
  } catch (error) {
    await Promise.allSettled([uploadStore.remove(getMediaId(storedMedia.key))]);
    throw error;
  }
}

async function rememberTypedRate(
  context: AccountContext,
  row: Expense,
  typedRate: string | null,
): Promise<void> {
  const ledger = requireLedger(context, row.ledgerId);
  if (typedRate === null || row.currency === ledger.currency) return;
  await context.rateCache.rememberTypedRate(ledger, row.currency, typedRate);
}

async function createExpense(
  context: AccountContext,
  id: string,
  { typedRate, ...fields }: ExpenseFields,
): Promise<Expense> {
  const amount = normalizeAmount(fields.amount, fields.currency);
  const createdAt = context.services.clock.getNow().toISOString();
  return saveWithMedia(context, fields.media, async (media) => {
    const snapshot = createSnapshot(context, {
      ...fields,
      id,
      amount,
      media,
      authorId: context.userId,
      fxRate: typedRate,
      amountInLedgerCurrency: null,
      recurringId: null,
      createdAt,
      updatedAt: createdAt,
    });
    await rememberTypedRate(context, snapshot.row, typedRate);
    await context.queue.enqueue({ type: 'expense.create', ...snapshot });
    return snapshot.row;
  });
}

/** The row as it is now; another device can have changed it since the form opened. */
async function requireCurrentRow(
  { view, expenseCache }: AccountContext,
  { id }: Expense,
): Promise<Expense> {
  if (!view.findExpense(id)) await expenseCache.loadMonthOfExpense(id);
  const row = view.findExpense(id);
  if (!row) throw new AppError('expense_not_found', `expense ${id} was deleted`);
  return row;
}

async function saveChanges(
  context: AccountContext,
  current: Expense,
  editedChanges: ExpenseChanges,
  typedRate: string | null,
): Promise<Expense> {
  const changes = { ...editedChanges };
  const edited = { ...current, ...changes };
  const isMoved = edited.ledgerId !== current.ledgerId;
  if (isMoved)
    Object.assign(changes, adaptToLedger(context, edited, findCategory(context, current)));

  const keepsRate = !isMoved && edited.currency === current.currency;
  const snapshot = createSnapshot(context, {
    ...current,
    ...changes,
    fxRate: typedRate ?? (keepsRate ? current.fxRate : null),
    updatedAt: context.services.clock.getNow().toISOString(),
  });
  const { fxRate, amount, currency } = snapshot.row;
  const hasNewRate = fxRate !== null && (!keepsRate || fxRate !== current.fxRate);
  if (hasNewRate && currency !== snapshot.ledgerCurrency) {
    Object.assign(changes, { fxRate, amount, currency });
    await rememberTypedRate(context, snapshot.row, typedRate);
  }

  if (Object.keys(changes).length === 0) return current;
  await context.queue.enqueue({ type: 'expense.update', changes, ...snapshot });
  return snapshot.row;
}

async function updateExpense(
  context: AccountContext,
  original: Expense,
  { typedRate = null, media = original.media, ...fields }: Partial<ExpenseFields>,
): Promise<Expense> {
  const edited = { ...original, ...fields };
  const amount = normalizeAmount(edited.amount, edited.currency);
  const current = await requireCurrentRow(context, original);
  return saveWithMedia(context, media, (storedMedia) =>
    saveChanges(
      context,
      current,
      diffExpense(original, { ...edited, amount, media: storedMedia }),
      typedRate,
    ),
  );
}

async function deleteExpense(
  { queue, signal }: AccountContext,
  row: Expense,
): Promise<PendingDeletion> {
  const sequence = await queue.enqueue({ type: 'expense.delete', row }, 'held');
  const confirm = (): void => queue.release(sequence);
  scheduleCallback(confirm, UNDO_WINDOW_MS + UNDO_GRACE_MS, signal);
  return { confirm, undo: () => queue.cancel(sequence) };
}

async function setDayCover(
  { queue, view, store }: AccountContext,
  expense: Expense,
): Promise<void> {
  const { id, ledgerId, date, recurringId } = expense;
  const rule = view.getRules(ledgerId).find((candidate) => candidate.id === recurringId);
  // An occurrence that is only derived on the device must exist on the server first.
  if (rule && date > (rule.lastGeneratedDate ?? '')) {
    await queue.enqueue({
      type: 'rule.generate',
      row: rule,
      effectiveDate: store.getState().today,
    });
  }
  await queue.enqueue({ type: 'day-cover.set', row: { ledgerId, date, expenseId: id } });
}

export function createExpenseActions(context: AccountContext): ExpenseActions {
  const creationsById = new Map<string, Promise<Expense>>();

  return {
    createExpense(id, fields) {
      const creation = creationsById.get(id) ?? createExpense(context, id, fields);
      creationsById.set(id, creation);
      creation.catch(() => creationsById.delete(id));
      return creation;
    },
    updateExpense: (original, fields) => updateExpense(context, original, fields),
    deleteExpense: (expense) => deleteExpense(context, expense),
    setDayCover: (expense) => setDayCover(context, expense),

    async loadExpenses(ledgerId, range) {
      const months = listPeriodMonths(context, ledgerId, range);
      await context.expenseCache.loadMonths(ledgerId, months);
      return selectRange(
        months.map((month) => context.view.getMonthExpenses(ledgerId, month)),
        range,
      );
    },
  };
}
