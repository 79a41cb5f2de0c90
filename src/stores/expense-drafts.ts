import { findCounterpartCategory } from '@daytile/domain/categories';
import type { CurrencyCode } from '@daytile/domain/currencies';
import { convertAmount, findAmountError, roundAmount } from '@daytile/domain/money';

import { AppError } from '@/api/errors';
import type { Category, Expense, Ledger } from '@/api/types';
import type { AccountContext } from '@/sync/context';
import type { ExpenseChanges, ExpenseSnapshot } from '@/sync/mutations';
import { findLedgerRate } from '@/sync/rate-cache';

const EDITABLE_FIELDS = [
  'ledgerId',
  'categoryId',
  'payerId',
  'amount',
  'currency',
  'date',
  'note',
  'isFixed',
  'lat',
  'lng',
  'placeLabel',
] as const;

export function requireLedger({ view }: AccountContext, ledgerId: string): Ledger {
  const ledger = view.getLedger(ledgerId);
  if (!ledger) throw new AppError('ledger_not_found', `ledgerId ${ledgerId} is not on this device`);
  return ledger;
}

export function normalizeAmount(amount: string, currency: CurrencyCode): string {
  const errorCode = findAmountError(amount, currency);
  if (errorCode)
    throw new AppError(errorCode, `amount ${amount} is invalid for currency ${currency}`);
  return roundAmount(amount, currency);
}

/** The fields of `edited` that differ from `original`. Amount and currency travel together. */
export function diffExpense(original: Expense, edited: Expense): ExpenseChanges {
  const changedFields = EDITABLE_FIELDS.filter((field) => edited[field] !== original[field]);
  const changes: ExpenseChanges = Object.fromEntries(
    changedFields.map((field) => [field, edited[field]]),
  );
  if (edited.media?.key !== original.media?.key) changes.media = edited.media;
  if (changes.amount === undefined && changes.currency === undefined) return changes;
  return { ...changes, amount: edited.amount, currency: edited.currency };
}

/** Converts `draft` into its ledger's currency, at the cached rate when `draft.fxRate` is null. */
export function createSnapshot(context: AccountContext, draft: Expense): ExpenseSnapshot {
  const ledger = requireLedger(context, draft.ledgerId);
  const savedRate = draft.currency === ledger.currency ? null : draft.fxRate;
  const fxRate =
    savedRate ?? findLedgerRate(context.store.getState(), ledger, draft.currency)?.rate ?? null;
  const amountInLedgerCurrency = fxRate && convertAmount(draft.amount, fxRate, ledger.currency);
  return {
    row: { ...draft, fxRate, amountInLedgerCurrency },
    ledgerCurrency: ledger.currency,
    category: findCategory(context, draft),
  };
}

export function findCategory(
  { view }: AccountContext,
  expense: Pick<Expense, 'ledgerId' | 'categoryId'>,
): Category | null {
  return view.getCategories(expense.ledgerId).find(({ id }) => id === expense.categoryId) ?? null;
}

/** The category and payer that `expense`, which comes from another ledger, takes in its new one. */
export function adaptToLedger(
  context: AccountContext,
  expense: Expense,
  sourceCategory: Category | null,
): Pick<Expense, 'categoryId' | 'payerId'> {
  const { id, members } = requireLedger(context, expense.ledgerId);
  const category =
    findCategory(context, expense) ??
    findCounterpartCategory(context.view.getCategories(id), sourceCategory ?? undefined);
  if (!category)
    throw new AppError('network_unreachable', `ledgerId ${id} has not been downloaded`);
  const isPayerMember = members.some(
    ({ userId, leftAt }) => userId === expense.payerId && leftAt === null,
  );
  return { categoryId: category.id, payerId: isPayerMember ? expense.payerId : context.userId };
}
