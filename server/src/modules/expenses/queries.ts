import { unpackExpense, type PackedExpense } from '@daytile/domain/packed-expenses';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { formatTimestamp } from '../../db/columns';
import { defineCombinedQuery } from '../../db/combined-query';
import { defineQuery } from '../../db/query';
import { expenses } from '../../db/schema/expenses';
import { ledgers } from '../../db/schema/ledgers';
import { createNotFoundError } from '../ledgers/errors';
import { isLedgerOfUser } from '../ledgers/lock';
import { getMemberLedgerRow } from '../ledgers/queries';
import type { Expense, ExpenseQuery } from './schemas';

/** PostgreSQL writes the JSON, because the driver takes longer to convert the separate columns. */
const packedExpense = sql<PackedExpense>`json_build_array(
  id, author_id, nullif(payer_id, author_id), category_id, amount::text, currency, fx_rate::text,
  amount_in_ledger_currency::text, date, note, is_fixed,
  (select json_build_array(
    id, type, width, height, duration_sec, fingerprint, uploaded_at is not null
  ) from media where media_id is not null and media.id = media_id),
  lat, lng, place_label, recurring_id,
  ${formatTimestamp(expenses.createdAt)}, ${formatTimestamp(expenses.updatedAt)})`;

/**
 * A subquery for the JSON text of a `PackedExpense` list, oldest first. `condition` filters the
 * ledger of the `ledgerId` placeholder.
 */
export function aggregatePackedExpenses(condition: SQL): SQL<string> {
  return sql`(select coalesce(json_agg(${packedExpense} order by date, created_at, id), '[]')::text
    from ${expenses} where ${and(eq(expenses.ledgerId, sql.placeholder('ledgerId')), condition)})`;
}

export function parsePackedExpenses(ledgerId: string, json: string): Expense[] {
  return (JSON.parse(json) as PackedExpense[]).map((row) => unpackExpense(ledgerId, row));
}

const selectByDate = defineCombinedQuery({
  json: aggregatePackedExpenses(
    between(expenses.date, sql.placeholder('from'), sql.placeholder('to')),
  ),
});

const selectVisibleExpense = defineQuery((executor) => {
  const userLedgerIds = executor
    .select({ id: ledgers.id })
    .from(ledgers)
    .where(isLedgerOfUser(sql.placeholder('userId')));
  return executor
    .select({ ledgerId: expenses.ledgerId, packedExpense })
    .from(expenses)
    .where(and(eq(expenses.id, sql.placeholder('id')), inArray(expenses.ledgerId, userLedgerIds)));
});

export async function getExpense(executor: Executor, userId: string, id: string): Promise<Expense> {
  const [row] = await selectVisibleExpense(executor, { userId, id });
  if (!row) throw createNotFoundError('expense', id);
  return unpackExpense(row.ledgerId, row.packedExpense);
}

export async function readPackedExpensesJson(
  executor: Executor,
  userId: string,
  { ledgerId, from = '-infinity', to = 'infinity' }: ExpenseQuery,
): Promise<string> {
  await getMemberLedgerRow(executor, userId, ledgerId);
  return (await selectByDate(executor, { ledgerId, from, to })).json;
}

export async function listExpenses(
  executor: Executor,
  userId: string,
  query: ExpenseQuery,
): Promise<Expense[]> {
  return parsePackedExpenses(query.ledgerId, await readPackedExpensesJson(executor, userId, query));
}
