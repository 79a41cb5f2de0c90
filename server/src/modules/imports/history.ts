import { and, desc, eq, notExists } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import type { Executor, Transaction } from '../../db/client';
import { formatTimestamp } from '../../db/columns';
import { categories } from '../../db/schema/categories';
import { expenses } from '../../db/schema/expenses';
import { imports } from '../../db/schema/imports';
import { recurringRules } from '../../db/schema/recurring-rules';
import { ApiError } from '../../http/api-error';
import { deleteCategory } from '../categories/service';
import { deleteImportedExpenses } from '../expenses/rows';
import { type LockedLedger, lockLedgerOfRow } from '../ledgers/lock';
import { assertCanModifyRow } from '../ledgers/validation';
import type { Import } from './schemas';

const importColumns = {
  id: imports.id,
  ledgerId: imports.ledgerId,
  authorId: imports.authorId,
  fileName: imports.fileName,
  expenseCount: imports.expenseCount,
  createdAt: formatTimestamp(imports.createdAt),
};

export async function findImport(executor: Executor, id: string): Promise<Import | undefined> {
  const [row] = await executor.select(importColumns).from(imports).where(eq(imports.id, id));
  return row;
}

export function listImports(executor: Executor, ledgerId: string): Promise<Import[]> {
  return executor
    .select(importColumns)
    .from(imports)
    .where(eq(imports.ledgerId, ledgerId))
    .orderBy(desc(imports.createdAt));
}

async function deleteUnusedCategories(
  tx: Transaction,
  ledger: LockedLedger,
  categoryIds: readonly string[],
  now: Date,
): Promise<void> {
  const isUnused = [expenses, recurringRules].map((table) =>
    notExists(
      tx
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.ledgerId, ledger.id), eq(table.categoryId, categories.id))),
    ),
  );
  const unusedCategories = await tx
    .select({ id: categories.id })
    .from(categories)
    .where(and(isAnyOf(categories.id, categoryIds), ...isUnused));
  // Only the owner may delete a category, but a member's undo removes what their import created.
  for (const { id } of unusedCategories) await deleteCategory(tx, ledger.ownerId, id, now);
}

/** Removes the import's expenses, edited or not, and those of its categories that nothing uses. */
export async function undoImport(
  tx: Transaction,
  userId: string,
  id: string,
  now: Date,
): Promise<void> {
  const locked = await lockLedgerOfRow(tx, userId, () =>
    tx
      .select({ ...importColumns, createdCategoryIds: imports.createdCategoryIds })
      .from(imports)
      .where(eq(imports.id, id)),
  );
  if (!locked) throw new ApiError(404, 'import_not_found', `import ${id} does not exist`);
  const { ledger, row } = locked;
  assertCanModifyRow(userId, row, ledger);
  await deleteImportedExpenses(tx, ledger, id);
  await deleteUnusedCategories(tx, ledger, row.createdCategoryIds, now);
  await tx.delete(imports).where(eq(imports.id, id));
}
