import { and, eq } from 'drizzle-orm';
import { selectRecords } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { expenses } from '../../db/schema/expenses';
import type { LockedLedger } from '../ledgers/lock';
import { createTombstone, saveTombstones } from '../ledgers/tombstones';

export type ExpenseRow = typeof expenses.$inferSelect;

/** Bounds the size of the JSON parameter. */
const INSERT_CHUNK_ROW_COUNT = 5000;

/** The rows carry the version of their locked ledger. Skips existing ids; returns the row count. */
export async function insertExpenses(
  tx: Transaction,
  rows: readonly ExpenseRow[],
): Promise<number> {
  let insertedCount = 0;
  for (let start = 0; start < rows.length; start += INSERT_CHUNK_ROW_COUNT) {
    const chunk = rows.slice(start, start + INSERT_CHUNK_ROW_COUNT);
    const { rowCount } = await tx
      .insert(expenses)
      .select(selectRecords(expenses, chunk))
      .onConflictDoNothing();
    insertedCount += rowCount ?? 0;
  }
  return insertedCount;
}

/** Returns the count of deleted rows. */
export async function deleteImportedExpenses(
  tx: Transaction,
  ledger: LockedLedger,
  importId: string,
): Promise<number> {
  const deletedRows = await tx
    .delete(expenses)
    .where(and(eq(expenses.ledgerId, ledger.id), eq(expenses.importId, importId)))
    .returning({ id: expenses.id });
  await saveTombstones(
    tx,
    deletedRows.map(({ id }) => createTombstone(ledger, 'expense', id)),
  );
  return deletedRows.length;
}
