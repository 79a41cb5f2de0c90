import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getApiColumns } from '../../db/columns';
import { aggregateRows } from '../../db/combined-query';
import { budgets } from '../../db/schema/budgets';
import { categories } from '../../db/schema/categories';
import { dayCovers } from '../../db/schema/day-covers';
import { recurringRules } from '../../db/schema/recurring-rules';
import { settlements } from '../../db/schema/settlements';
import { settlementColumns } from '../settlements/service';

function isChanged(table: { ledgerId: PgColumn; version: PgColumn }): SQL | undefined {
  return and(
    eq(table.ledgerId, sql.placeholder('ledgerId')),
    gt(table.version, sql.placeholder('snapshotVersion')),
  );
}

/** These tables are small and are sent whole, so a new device has them with its first page. */
export const unpagedSubqueries = {
  categories: aggregateRows(getApiColumns(categories), categories, isChanged(categories)),
  recurring: aggregateRows(
    getApiColumns(recurringRules),
    recurringRules,
    isChanged(recurringRules),
  ),
  dayCovers: aggregateRows(getApiColumns(dayCovers), dayCovers, isChanged(dayCovers)),
  budgets: aggregateRows(getApiColumns(budgets), budgets, isChanged(budgets)),
  settlements: aggregateRows(settlementColumns, settlements, isChanged(settlements)),
};
