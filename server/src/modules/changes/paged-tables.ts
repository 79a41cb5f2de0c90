import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { aggregateRows } from '../../db/combined-query';
import { defineQuery } from '../../db/query';
import { expenses } from '../../db/schema/expenses';
import { tombstones } from '../../db/schema/ledgers';
import { aggregatePackedExpenses } from '../expenses/queries';
import type { Position } from './cursor';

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

/** The expenses and tombstones after the start position, up to and including the end position. */
export const pagedSubqueries = {
  expensesJson: aggregatePackedExpenses(isInPage(expenses)),
  tombstones: aggregateRows(
    { entity: tombstones.entity, id: tombstones.id },
    tombstones,
    and(isInLedger(tombstones), isInPage(tombstones)),
  ),
};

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
