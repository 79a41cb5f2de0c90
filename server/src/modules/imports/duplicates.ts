import { hash } from 'node:crypto';
import { foldText } from '@daytile/domain/text';
import type { Expense } from '../expenses/schemas';
import type { ExpenseRecord } from './parsing/records';

const ROW_HASH_LENGTH = 22;

export type ExpenseContent = Pick<Expense, 'date' | 'amount' | 'currency' | 'categoryId' | 'note'>;

/** Independent of the file's separators, encoding and letter case, and of the ledger's categories. */
export function hashRecord({ date, amount, currency, categoryName, note }: ExpenseRecord): string {
  const text = JSON.stringify([date, amount, currency, foldText(categoryName), foldText(note)]);
  return hash('sha256', text, 'base64url').slice(0, ROW_HASH_LENGTH);
}

function getContentKey({ date, amount, currency, categoryId, note }: ExpenseContent): string {
  return [date, amount, currency, categoryId, foldText(note ?? '')].join('|');
}

/** The returned function removes one occurrence of `key`, and says whether one was left. */
function createMultiset(keys: readonly string[]): (key: string) => boolean {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key) => {
    const count = counts.get(key) ?? 0;
    if (count > 0) counts.set(key, count - 1);
    return count > 0;
  };
}

/**
 * A row is a duplicate when an earlier import added it or the ledger has an equal expense. Each of
 * those accounts for one row only, so two equal rows in a file stay two.
 */
export function createDuplicateCheck(
  importedRowHashes: readonly string[],
  existingExpenses: readonly ExpenseContent[],
): (rowHash: string, expense: ExpenseContent) => boolean {
  const consumeImportedRow = createMultiset(importedRowHashes);
  const consumeExistingExpense = createMultiset(existingExpenses.map(getContentKey));
  return (rowHash, expense) => {
    const wasImported = consumeImportedRow(rowHash);
    const isInLedger = consumeExistingExpense(getContentKey(expense));
    return wasImported || isInLedger;
  };
}
