import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client';
import { defineCombinedQuery } from '../../db/combined-query';
import { expenses } from '../../db/schema/expenses';
import { parsePackedExpenses } from '../expenses/queries';
import { getMemberLedgerRow, listLedgers } from '../ledgers/queries';
import { createStartCursor, formatCursor, getEndPosition, parseCursor } from './cursor';
import { findPageEnd, pagedSubqueries } from './paged-tables';
import type { ChangesPage, ChangesQuery, LedgerUpdate, MonthCount, WaitInput } from './schemas';
import { unpagedSubqueries } from './unpaged-tables';

const SNAPSHOT_CONFIG = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** Small, because a device discards the pages of a long poll that its own push has ended. */
const UPDATE_PAGE_ROW_COUNT = 100;

const selectPageRows = defineCombinedQuery({ ...pagedSubqueries, ...unpagedSubqueries });

/** Counts by date first, which the index alone answers. */
async function countExpensesByMonth(tx: Transaction, ledgerId: string): Promise<MonthCount[]> {
  const { rows } = await tx.execute<MonthCount>(sql`
    select to_char(date, 'YYYY-MM') as month, sum(count)::int as "expenseCount"
    from (select date, count(*) from ${expenses} where ledger_id = ${ledgerId} group by date) days
    group by month order by month desc`);
  return rows;
}

async function readPage(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  query: ChangesQuery,
): Promise<ChangesPage> {
  const ledger = await getMemberLedgerRow(tx, userId, ledgerId);
  const cursor = query.cursor ? parseCursor(query.cursor, ledger) : undefined;
  const skipsHistory = cursor === undefined && query.skipHistory === 'true';
  const start = cursor ?? createStartCursor(ledger.epoch, skipsHistory ? ledger.version : 0);
  const pageEnd = await findPageEnd(tx, ledgerId, start, query.limit);
  const end = pageEnd ?? getEndPosition(ledger.version);
  const { expensesJson, ...otherRows } = await selectPageRows(tx, {
    ledgerId,
    snapshotVersion: start.snapshotVersion,
    startVersion: start.version,
    startId: start.id,
    endVersion: end.version,
    endId: end.id,
  });

  return {
    cursor: formatCursor({ epoch: ledger.epoch, snapshotVersion: ledger.version, ...end }),
    version: ledger.version,
    hasMore: pageEnd !== undefined,
    isReset: Boolean(query.cursor) && cursor === undefined,
    expenses: parsePackedExpenses(ledgerId, expensesJson),
    ...otherRows,
    skippedMonths: skipsHistory ? await countExpensesByMonth(tx, ledgerId) : undefined,
  };
}

export function readChanges(
  db: Database,
  userId: string,
  ledgerId: string,
  query: ChangesQuery,
): Promise<ChangesPage> {
  return db.transaction((tx) => readPage(tx, userId, ledgerId, query), SNAPSHOT_CONFIG);
}

/** The user's ledgers, with the next page of each one that has a cursor and another version. */
export function readLedgerUpdate(
  db: Database,
  userId: string,
  { versions, cursors = {} }: WaitInput,
): Promise<LedgerUpdate> {
  return db.transaction(async (tx) => {
    const list = await listLedgers(tx, userId);
    const pages: LedgerUpdate['pages'] = {};
    for (const { id, version } of list.ledgers) {
      const cursor = cursors[id];
      if (cursor === undefined || version === versions[id]) continue;
      pages[id] = await readPage(tx, userId, id, { cursor, limit: UPDATE_PAGE_ROW_COUNT });
    }
    return { ...list, pages };
  }, SNAPSHOT_CONFIG);
}
