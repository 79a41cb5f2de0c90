import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client';
import { expenses } from '../../db/schema/expenses';
import { getMemberLedgerRow } from '../ledgers/queries';
import { createStartCursor, formatCursor, getEndPosition, parseCursor } from './cursor';
import { findPageEnd, readPagedChanges } from './paged-tables';
import type { ChangesPage, ChangesQuery, MonthCount } from './schemas';
import { readUnpagedChanges } from './unpaged-tables';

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
  const [pageEnd, unpagedChanges] = await Promise.all([
    findPageEnd(tx, ledgerId, start, query.limit),
    readUnpagedChanges(tx, ledgerId, start.snapshotVersion),
  ]);
  const end = pageEnd ?? getEndPosition(ledger.version);

  return {
    cursor: formatCursor({ epoch: ledger.epoch, snapshotVersion: ledger.version, ...end }),
    version: ledger.version,
    hasMore: pageEnd !== undefined,
    isReset: Boolean(query.cursor) && cursor === undefined,
    ...(await readPagedChanges(tx, ledgerId, start, end)),
    ...unpagedChanges,
    skippedMonths: skipsHistory ? await countExpensesByMonth(tx, ledgerId) : undefined,
  };
}

export function readChanges(
  db: Database,
  userId: string,
  ledgerId: string,
  query: ChangesQuery,
): Promise<ChangesPage> {
  return db.transaction((tx) => readPage(tx, userId, ledgerId, query), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
