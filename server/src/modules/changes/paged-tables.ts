import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { defineQuery } from '../../db/query';
import { expenses } from '../../db/schema/expenses';
import { tombstones } from '../../db/schema/ledgers';
import { definePackedExpensesQuery, parsePackedExpenses } from '../expenses/queries';
import type { Position } from './cursor';
import type { ChangesPage } from './schemas';

type PagedTable = typeof expenses | typeof tombstones;

function isInLedger(table: PagedTable): SQL {
  return eq(table.ledgerId, sql.placeholder('ledgerId'));
}

function isAfterStart({ version, id }: PagedTable): SQL {
  return sql`(${version}, ${id}) > (${sql.placeholder('startVersion')}, ${sql.placeholder('startId')})`;
}

function isInPage(table: PagedTable): SQL {
  return sql`${isAfterStart(table)} and (${table.version}, ${table.id})
    <= (${sql.placeholder('endVersion')}, ${sql.placeholder('endId')})`;
}

function selectPositions(table: PagedTable): SQL {
  return sql`(select version, id from ${table} where ${isInLedger(table)} and ${isAfterStart(table)}
    order by version, id limit ${sql.placeholder('limit')} + 1)`;
}

/** The page's last position and the next one. */
const selectBoundary = defineQuery((executor) =>
  executor
    .select({ version: sql`version`.mapWith(Number), id: sql<string>`id` })
    .from(sql`(${selectPositions(expenses)} union all ${selectPositions(tombstones)}) positions`)
    .orderBy(sql`version, id`)
    .offset(sql.placeholder('offset'))
    .limit(2),
);

const selectPageExpenses = definePackedExpensesQuery(isInPage(expenses));

const selectPageTombstones = defineQuery((executor) =>
  executor
    .select({ entity: tombstones.entity, id: tombstones.id })
    .from(tombstones)
    .where(and(isInLedger(tombstones), isInPage(tombstones))),
);

/** The position of the page's last row, or undefined when the page holds all remaining rows. */
export async function findPageEnd(
  tx: Transaction,
  ledgerId: string,
  start: Position,
  limit: number,
): Promise<Position | undefined> {
  const values = { ledgerId, startVersion: start.version, startId: start.id };
  const [lastRow, nextRow] = await selectBoundary(tx, { ...values, limit, offset: limit - 1 });
  return nextRow && lastRow;
}

/** The expenses and tombstones after `start`, up to and including `end`. */
export async function readPagedChanges(
  tx: Transaction,
  ledgerId: string,
  start: Position,
  end: Position,
): Promise<Pick<ChangesPage, 'expenses' | 'tombstones'>> {
  const values = {
    ledgerId,
    startVersion: start.version,
    startId: start.id,
    endVersion: end.version,
    endId: end.id,
  };
  const [expensesJson, tombstoneRows] = await Promise.all([
    selectPageExpenses(tx, values),
    selectPageTombstones(tx, values),
  ]);
  return {
    expenses: parsePackedExpenses(ledgerId, expensesJson),
    tombstones: tombstoneRows,
  };
}
