import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { aggregateRows, defineCombinedQuery } from '../../db/combined-query';
import { expenses } from '../../db/schema/expenses';
import { tombstones } from '../../db/schema/ledgers';
import { mutationOutcomes } from '../../db/schema/mutation-outcomes';
import { categoriesSubquery } from '../categories/lookup';
import { periodsSubquery, type LockedLedger } from '../ledgers/lock';
import { getExpenseId, getFields } from './mutations';
import type { ExpenseMutation } from './schemas';

const { idempotencyKey, target, outcome } = mutationOutcomes;

const selectBatchRows = defineCombinedQuery({
  periods: periodsSubquery,
  categories: categoriesSubquery,
  expenses: aggregateRows(
    getTableColumns(expenses),
    expenses,
    isAnyOf(expenses.id, sql.placeholder('expenseIds')),
  ),
  tombstones: aggregateRows(
    getTableColumns(tombstones),
    tombstones,
    and(
      isAnyOf(tombstones.ledgerId, sql.placeholder('ledgerIds')),
      isAnyOf(tombstones.id, sql.placeholder('createdIds')),
      eq(tombstones.entity, 'expense'),
    ),
  ),
  outcomes: aggregateRows(
    { idempotencyKey, target, outcome },
    mutationOutcomes,
    and(
      eq(mutationOutcomes.userId, sql.placeholder('userId')),
      isAnyOf(idempotencyKey, sql.placeholder('idempotencyKeys')),
    ),
  ),
});

export type BatchRows = Awaited<ReturnType<typeof selectBatchRows>>;

/**
 * The stored rows on which the mutations depend. It follows the ledger locks, which make a
 * concurrent duplicate wait for the outcome of the first request.
 */
export function readBatchRows(
  tx: Transaction,
  userId: string,
  ledgers: readonly LockedLedger[],
  mutations: readonly ExpenseMutation[],
): Promise<BatchRows> {
  return selectBatchRows(tx, {
    userId,
    ledgerIds: ledgers.map(({ id }) => id),
    categoryIds: [
      ...new Set(mutations.flatMap((mutation) => getFields(mutation).categoryId ?? [])),
    ],
    expenseIds: mutations.map(getExpenseId),
    createdIds: mutations.filter(({ type }) => type === 'create').map(getExpenseId),
    idempotencyKeys: mutations.flatMap((mutation) => mutation.idempotencyKey ?? []),
  });
}
