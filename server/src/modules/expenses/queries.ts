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

type MediaFields = Parameters<typeof serializeMedia>[0];

const SELECT_EXPENSES = sql`
  select expenses.id, ledger_id as "ledgerId", author_id as "authorId", payer_id as "payerId",
    category_id as "categoryId", amount, currency, fx_rate as "fxRate",
    amount_in_ledger_currency as "amountInLedgerCurrency", date, note, is_fixed as "isFixed",
    lat, lng, place_label as "placeLabel", recurring_id as "recurringId",
    ${formatTimestamp(expenses.createdAt)} as "createdAt",
    ${formatTimestamp(expenses.updatedAt)} as "updatedAt",
    (select to_json(fields) from (
      select id, type, width, height, duration_sec as "durationSec", fingerprint,
        uploaded_at as "uploadedAt"
      from ${media} where media.id = media_id
    ) fields where media_id is not null) as media
  from expenses`;

/** Plain SQL, because Drizzle's row mapping takes longer than the query for a page of 5,000 rows. */
export async function selectExpenses(
  executor: Executor,
  condition: SQL | undefined,
): Promise<Expense[]> {
  const { rows } = await executor.execute<Omit<Expense, 'media'> & { media: MediaFields | null }>(
    sql`${SELECT_EXPENSES} where ${condition} order by date, created_at, id`,
  );
  return rows.map((row) => Object.assign(row, { media: row.media && serializeMedia(row.media) }));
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
