import { sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client';
import { expenses } from '../../db/schema/expenses';
import { tombstones } from '../../db/schema/ledgers';
import { selectExpenses } from '../expenses/queries';
import { getMemberLedgerRow } from '../ledgers/queries';
import {
  createStartCursor,
  formatCursor,
  getEndPosition,
  parseCursor,
  type Position,
} from './cursor';
import type { ChangesPage, ChangesQuery, MonthCount } from './schemas';
import { readUnpagedChanges } from './unpaged-tables';

type PagedTable = typeof expenses | typeof tombstones;

function isAfter(table: PagedTable, ledgerId: string, { version, id }: Position): SQL {
  return sql`${table.ledgerId} = ${ledgerId} and (${table.version}, ${table.id}) > (${version}, ${id})`;
}

function isInRange(table: PagedTable, ledgerId: string, start: Position, end: Position): SQL {
  return sql`${isAfter(table, ledgerId, start)} and (${table.version}, ${table.id}) <= (${end.version}, ${end.id})`;
}

/** The position of the page's last row, or undefined when the page holds all remaining rows. */
async function findPageEnd(
  tx: Transaction,
  ledgerId: string,
  start: Position,
  limit: number,
): Promise<Position | undefined> {
  function selectPositions(table: PagedTable): SQL {
    return sql`(select version, id from ${table} where ${isAfter(table, ledgerId, start)}
      order by version, id limit ${limit + 1})`;
  }
  const { rows } = await tx.execute<{ version: string; id: string }>(
    sql`${selectPositions(expenses)} union all ${selectPositions(tombstones)}
      order by version, id offset ${limit - 1} limit 2`,
  );
  const [lastRow, nextRow] = rows;
  return lastRow && nextRow && { version: Number(lastRow.version), id: lastRow.id };
}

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
  const [expenseRows, tombstoneRows] = await Promise.all([
    selectExpenses(tx, isInRange(expenses, ledgerId, start, end)),
    tx
      .select({ entity: tombstones.entity, id: tombstones.id })
      .from(tombstones)
      .where(isInRange(tombstones, ledgerId, start, end)),
  ]);

  return {
    cursor: formatCursor({ epoch: ledger.epoch, snapshotVersion: ledger.version, ...end }),
    version: ledger.version,
    hasMore: pageEnd !== undefined,
    isReset: Boolean(query.cursor) && cursor === undefined,
    expenses: expenseRows,
    tombstones: tombstoneRows,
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
