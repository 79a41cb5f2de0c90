import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { formatTimestamp } from '../../db/columns';
import { expenses } from '../../db/schema/expenses';
import { ledgers } from '../../db/schema/ledgers';
import { media } from '../../db/schema/media';
import { createNotFoundError } from '../ledgers/errors';
import { isLedgerOfUser } from '../ledgers/lock';
import { getMemberLedgerRow } from '../ledgers/queries';
import { serializeMedia } from '../media/schemas';
import type { Expense, ExpenseQuery } from './schemas';

const expenseColumns = {
  id: expenses.id,
  ledgerId: expenses.ledgerId,
  authorId: expenses.authorId,
  payerId: expenses.payerId,
  categoryId: expenses.categoryId,
  amount: expenses.amount,
  currency: expenses.currency,
  fxRate: expenses.fxRate,
  amountInLedgerCurrency: expenses.amountInLedgerCurrency,
  date: expenses.date,
  note: expenses.note,
  isFixed: expenses.isFixed,
  media,
  lat: expenses.lat,
  lng: expenses.lng,
  placeLabel: expenses.placeLabel,
  recurringId: expenses.recurringId,
  createdAt: formatTimestamp(expenses.createdAt),
  updatedAt: formatTimestamp(expenses.updatedAt),
};

export async function selectExpenses(
  executor: Executor,
  condition: SQL | undefined,
): Promise<Expense[]> {
  const rows = await executor
    .select(expenseColumns)
    .from(expenses)
    .leftJoin(media, eq(media.id, expenses.mediaId))
    .where(condition)
    .orderBy(expenses.date, expenses.createdAt, expenses.id);
  return rows.map((row) => ({ ...row, media: row.media && serializeMedia(row.media) }));
}

export async function getExpense(executor: Executor, userId: string, id: string): Promise<Expense> {
  const isVisible = sql`${expenses.ledgerId} in (select id from ${ledgers} where ${isLedgerOfUser(userId)})`;
  const [expense] = await selectExpenses(executor, and(eq(expenses.id, id), isVisible));
  if (!expense) throw createNotFoundError('expense', id);
  return expense;
}

export async function listExpenses(
  executor: Executor,
  userId: string,
  { ledgerId, from, to }: ExpenseQuery,
): Promise<Expense[]> {
  await getMemberLedgerRow(executor, userId, ledgerId);
  return selectExpenses(
    executor,
    and(
      eq(expenses.ledgerId, ledgerId),
      from === undefined ? undefined : gte(expenses.date, from),
      to === undefined ? undefined : lte(expenses.date, to),
    ),
  );
}
