import { getTableColumns, Placeholder, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './client';
import { defineQuery, type QueryBuilder } from './query';

type BulkWrite<Table extends PgTable> = (
  executor: Executor,
  rows: readonly Table['$inferSelect'][],
) => Promise<number>;

/** Bounds the size of the JSON parameter. */
const CHUNK_ROW_COUNT = 5000;

/** Like `inArray`, with one array parameter instead of one parameter per value. */
export function isAnyOf(column: Column, values: Iterable<string> | Placeholder): SQL {
  return sql`${column} = any(${values instanceof Placeholder ? values : sql.param([...values])})`;
}

/** One JSON parameter is built much faster than a `VALUES` list and has no parameter count limit. */
function createRecordSet(table: PgTable): SQL {
  const definitions = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  return sql`json_to_recordset(${sql.placeholder('json')}) as records(${sql.raw(definitions)})`;
}

/** The source for `insert(table).select(…)` in `defineBulkWrite`. Column defaults do not apply. */
export function selectRecords(table: PgTable): SQL {
  return sql`select * from ${createRecordSet(table)}`;
}

/** The returned function writes any number of rows and resolves to the affected row count. */
export function defineBulkWrite<Table extends PgTable>(
  build: QueryBuilder<{ rowCount: number | null }>,
): BulkWrite<Table> {
  const runQuery = defineQuery(build);
  return async (executor, rows) => {
    let affectedRowCount = 0;
    for (let start = 0; start < rows.length; start += CHUNK_ROW_COUNT) {
      const json = JSON.stringify(rows.slice(start, start + CHUNK_ROW_COUNT));
      affectedRowCount += (await runQuery(executor, { json })).rowCount ?? 0;
    }
    return affectedRowCount;
  };
}

/** Skips a row whose key exists. */
export function defineBulkInsert<Table extends PgTable>(table: Table): BulkWrite<Table> {
  return defineBulkWrite((executor) =>
    executor.insert<PgTable>(table).select(selectRecords(table)).onConflictDoNothing(),
  );
}

/** Overwrites every column of the rows with the same ids. */
export function defineBulkUpdate<Table extends PgTable & { id: PgColumn }>(
  table: Table,
): BulkWrite<Table> {
  const assignments = Object.keys(getTableColumns(table))
    .filter((key) => key !== 'id')
    .map((key) => [key, sql.raw(`records."${key}"`)] as const);
  return defineBulkWrite((executor) =>
    executor
      .update<PgTable>(table)
      .set(Object.fromEntries(assignments))
      .from(createRecordSet(table))
      .where(sql`${table.id} = records.id`),
  );
}
