import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './client';

/** Like `inArray`, with one array parameter instead of one parameter per value. */
export function isAnyOf(column: Column, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...values])})`;
}

/** One JSON parameter is built much faster than a `VALUES` list and has no parameter count limit. */
function createRecordSet(table: PgTable, rows: readonly object[]): SQL {
  const definitions = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  return sql`json_to_recordset(${JSON.stringify(rows)}) as records(${sql.raw(definitions)})`;
}

/** The source for `insert(table).select(…)`. Column defaults do not apply. */
export function selectRecords<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
): SQL {
  return sql`select * from ${createRecordSet(table, rows)}`;
}

/** Overwrites every column of the rows with these ids. */
export async function updateRecords<Table extends PgTable & { id: PgColumn }>(
  executor: Executor,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = Object.keys(getTableColumns(table))
    .filter((key) => key !== 'id')
    .map((key) => [key, sql.raw(`records."${key}"`)] as const);
  await executor
    .update<PgTable>(table)
    .set(Object.fromEntries(assignments))
    .from(createRecordSet(table, rows))
    .where(sql`${table.id} = records.id`);
}
