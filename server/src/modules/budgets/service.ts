import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { budgets } from '../../db/schema/budgets';
import { loadCategoryLookup } from '../categories/lookup';
import { lockMemberLedger, type LockedLedger } from '../ledgers/lock';
import { assertOwner, parseAmount } from '../ledgers/validation';
import type { Budget } from './schemas';

/** The amount of a deleted category is dropped; it does not become a budget for Other. */
export async function saveBudget(tx: Transaction, userId: string, input: Budget): Promise<Budget> {
  const ledger = await lockMemberLedger(tx, userId, input.ledgerId);
  assertOwner(userId, ledger);
  const lookup = await loadCategoryLookup(
    tx,
    [ledger.id],
    input.categoryAmounts.map(({ categoryId }) => categoryId),
  );
  const budget = {
    ...input,
    amount: input.amount === null ? null : parseAmount(input.amount, ledger.currency),
    categoryAmounts: input.categoryAmounts
      .filter(({ categoryId }) => lookup.resolveCategoryId(ledger.id, categoryId) === categoryId)
      .map(({ categoryId, amount }) => ({
        categoryId,
        amount: parseAmount(amount, ledger.currency),
      })),
  };
  const row = { ...budget, version: ledger.version };
  await tx
    .insert(budgets)
    .values(row)
    .onConflictDoUpdate({ target: [budgets.ledgerId, budgets.month], set: row });
  return budget;
}

export async function removeCategoryFromBudgets(
  tx: Transaction,
  ledger: LockedLedger,
  categoryId: string,
): Promise<void> {
  for (const budget of await tx.select().from(budgets).where(eq(budgets.ledgerId, ledger.id))) {
    const categoryAmounts = budget.categoryAmounts.filter(
      (entry) => entry.categoryId !== categoryId,
    );
    if (categoryAmounts.length === budget.categoryAmounts.length) continue;
    await tx
      .update(budgets)
      .set({ categoryAmounts, version: ledger.version })
      .where(and(eq(budgets.ledgerId, ledger.id), eq(budgets.month, budget.month)));
  }
}
