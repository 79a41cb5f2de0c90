import { and, eq } from 'drizzle-orm';
import { defineBulkInsert, defineBulkUpdate, isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { expenses } from '../../db/schema/expenses';
import type { LockedLedger } from '../ledgers/lock';
import { createTombstone, saveTombstones } from '../ledgers/tombstones';

export type ExpenseRow = typeof expenses.$inferSelect;

/** The rows carry the version of their locked ledger. Skips existing ids; returns the row count. */
export const insertExpenses = defineBulkInsert(expenses);

export const updateExpenses = defineBulkUpdate(expenses);

export async function deleteExpenses(tx: Transaction, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await tx.delete(expenses).where(isAnyOf(expenses.id, ids));
}

export async function deleteImportedExpenses(
  tx: Transaction,
  ledger: LockedLedger,
  importId: string,
): Promise<void> {
  const deletedRows = await tx
    .delete(expenses)
    .where(and(eq(expenses.ledgerId, ledger.id), eq(expenses.importId, importId)))
    .returning({ id: expenses.id });
  await saveTombstones(
    tx,
    deletedRows.map(({ id }) => createTombstone(ledger, 'expense', id)),
  );
}
