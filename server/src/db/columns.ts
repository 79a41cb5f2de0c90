import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/** Every column except `version`, which only the changes feed uses. */
export function getApiColumns<Table extends PgTable>(
  table: Table,
): Omit<Table['_']['columns'], 'version'> {
  const columns = { ...getTableColumns(table) };
  Reflect.deleteProperty(columns, 'version');
  return columns;
}

/** The text of `Date.toISOString`, without creating a `Date` for each row. */
export function formatTimestamp(column: Column): SQL<string> {
  return sql<string>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
