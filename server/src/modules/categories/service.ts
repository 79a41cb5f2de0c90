import { applyCategoryOrder, renameCategory } from '@daytile/domain/categories';
import { MAX_CATEGORY_COUNT } from '@daytile/domain/limits';
import { and, eq } from 'drizzle-orm';
import { defineBulkUpdate } from '../../db/bulk';
import { getFirstRow, type Executor, type Transaction } from '../../db/client';
import { getApiColumns } from '../../db/columns';
import { categories } from '../../db/schema/categories';
import { expenses } from '../../db/schema/expenses';
import { recurringRules } from '../../db/schema/recurring-rules';
import { ApiError } from '../../http/api-error';
import { removeCategoryFromBudgets } from '../budgets/service';
import { createIdConflictError, createNotFoundError } from '../ledgers/errors';
import { lockLedgerOfRow, lockMemberLedger, type LockedLedger } from '../ledgers/lock';
import { assertNotDeleted, createTombstone, saveTombstones } from '../ledgers/tombstones';
import { assertOwner } from '../ledgers/validation';
import type { Category, CategoryChanges, CategoryInput } from './schemas';

const categoryColumns = getApiColumns(categories);
const updateCategories = defineBulkUpdate(categories);

export function listCategories(executor: Executor, ledgerId: string): Promise<Category[]> {
  return executor
    .select(categoryColumns)
    .from(categories)
    .where(eq(categories.ledgerId, ledgerId))
    .orderBy(categories.sortOrder, categories.id);
}

async function lockCategory(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<{ ledger: LockedLedger; row: Category }> {
  const locked = await lockLedgerOfRow(tx, userId, () =>
    tx.select(categoryColumns).from(categories).where(eq(categories.id, id)),
  );
  if (!locked) throw createNotFoundError('category', id);
  return locked;
}

/** Appends to the ledger's order and returns the new rows; an id that exists is skipped. */
export async function insertCategories(
  tx: Transaction,
  ledger: LockedLedger,
  inputs: readonly Omit<CategoryInput, 'ledgerId'>[],
): Promise<Category[]> {
  if (inputs.length === 0) return [];
  const existing = await listCategories(tx, ledger.id);
  if (existing.length + inputs.length > MAX_CATEGORY_COUNT)
    throw new ApiError(
      409,
      'category_limit',
      `ledger ${ledger.id} can have at most ${MAX_CATEGORY_COUNT} categories`,
    );
  const firstSortOrder = (existing.at(-1)?.sortOrder ?? -1) + 1;
  const rows = inputs.map((input, index) => ({
    ...input,
    ledgerId: ledger.id,
    sortOrder: firstSortOrder + index,
    isOther: false,
    version: ledger.version,
  }));
  return tx.insert(categories).values(rows).onConflictDoNothing().returning(categoryColumns);
}

export async function createCategory(
  tx: Transaction,
  userId: string,
  input: CategoryInput,
): Promise<Category> {
  const ledger = await lockMemberLedger(tx, userId, input.ledgerId);
  const existing = (await listCategories(tx, ledger.id)).find(({ id }) => id === input.id);
  if (existing) return existing;
  await assertNotDeleted(tx, ledger.id, input.id);
  const [category] = await insertCategories(tx, ledger, [input]);
  if (!category) throw createIdConflictError(input.id);
  return category;
}

export async function updateCategory(
  tx: Transaction,
  userId: string,
  id: string,
  { name, ...changes }: CategoryChanges,
): Promise<Category> {
  const { ledger, row } = await lockCategory(tx, userId, id);
  return getFirstRow(
    await tx
      .update(categories)
      .set({ ...changes, ...renameCategory(row, name), version: ledger.version })
      .where(eq(categories.id, id))
      .returning(categoryColumns),
  );
}

export async function reorderCategories(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  categoryIds: readonly string[],
): Promise<Category[]> {
  const { version } = await lockMemberLedger(tx, userId, ledgerId);
  const ordered = applyCategoryOrder(await listCategories(tx, ledgerId), categoryIds);
  await updateCategories(
    tx,
    ordered.map((category) => ({ ...category, version })),
  );
  return ordered;
}

export async function deleteCategory(
  tx: Transaction,
  userId: string,
  id: string,
  now: Date,
): Promise<void> {
  const { ledger, row } = await lockCategory(tx, userId, id);
  assertOwner(userId, ledger);
  if (row.isOther)
    throw new ApiError(409, 'category_protected', `category ${id} is Other and cannot be deleted`);

  const other = getFirstRow((await listCategories(tx, ledger.id)).filter(({ isOther }) => isOther));
  const replacement = { categoryId: other.id, version: ledger.version };
  await tx
    .update(expenses)
    .set({ ...replacement, updatedAt: now })
    .where(and(eq(expenses.ledgerId, ledger.id), eq(expenses.categoryId, id)));
  await tx
    .update(recurringRules)
    .set(replacement)
    .where(and(eq(recurringRules.ledgerId, ledger.id), eq(recurringRules.categoryId, id)));
  await removeCategoryFromBudgets(tx, ledger, id);
  await tx.delete(categories).where(eq(categories.id, id));
  await saveTombstones(tx, [createTombstone(ledger, 'category', id)]);
}
