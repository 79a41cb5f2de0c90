import { is, sql, type SQL } from 'drizzle-orm';
import { PgColumn, PgNumeric, type PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { getFirstRow } from './client';
import { defineQuery, type Query } from './query';

type Field = PgColumn | SQL;

/** A JSON number would lose the trailing zeros and the last digits of a `numeric`. */
function selectJsonValue(field: Field): SQL {
  return is(field, PgNumeric) ? sql`${field}::text` : sql`${field}`;
}

function createValueMapper(field: Field): (value: unknown) => unknown {
  const column = is(field, PgColumn) ? field : undefined;
  return (value) => (column && value !== null ? column.mapFromDriverValue(value) : value);
}

/** A subquery whose one value maps to the rows that `select(fields).from(source)` would return. */
export function aggregateRows<Fields extends Record<string, Field>>(
  fields: Fields,
  source: PgTable | SQL,
  condition: SQL | undefined,
  orderColumn?: PgColumn,
): SQL<SelectResultFields<Fields>[]> {
  const values = sql.join(Object.values(fields).map(selectJsonValue), sql`, `);
  const order = orderColumn && sql`order by ${orderColumn}`;
  const mappers = Object.entries(fields).map(([key, field]) => ({
    key,
    mapValue: createValueMapper(field),
  }));

  function mapRow(jsonRow: unknown[]): SelectResultFields<Fields> {
    const row: Record<string, unknown> = {};
    mappers.forEach(({ key, mapValue }, index) => (row[key] = mapValue(jsonRow[index])));
    return row as SelectResultFields<Fields>;
  }

  const subquery = sql`select coalesce(json_agg(json_build_array(${values}) ${order}), '[]')
    from ${source} where ${condition}`;
  return sql`(${subquery})`.mapWith((jsonRows: unknown[][]) => jsonRows.map(mapRow));
}

/** Reads several subqueries in one statement; the driver's cost is mostly per statement. */
export function defineCombinedQuery<Subqueries extends Record<string, SQL>>(
  subqueries: Subqueries,
): Query<SelectResultFields<Subqueries>> {
  const selectRow = defineQuery((executor) =>
    executor.select<Record<string, SQL>>(subqueries).from(sql`(select) as one_row`),
  );
  return async (executor, values) =>
    getFirstRow(await selectRow(executor, values)) as SelectResultFields<Subqueries>;
}
