import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client';
import { getApiColumns } from '../../db/columns';
import { defineQuery } from '../../db/query';
import { budgets } from '../../db/schema/budgets';
import { categories } from '../../db/schema/categories';
import { dayCovers } from '../../db/schema/day-covers';
import { recurringRules } from '../../db/schema/recurring-rules';
import { settlements } from '../../db/schema/settlements';
import { settlementColumns } from '../settlements/service';
import type { ChangesPage } from './schemas';

type UnpagedChanges = Pick<
  ChangesPage,
  'categories' | 'recurring' | 'dayCovers' | 'budgets' | 'settlements'
>;

function isChanged(table: { ledgerId: PgColumn; version: PgColumn }): SQL | undefined {
  return and(
    eq(table.ledgerId, sql.placeholder('ledgerId')),
    gt(table.version, sql.placeholder('version')),
  );
}

const selectChangedCategories = defineQuery((executor) =>
  executor.select(getApiColumns(categories)).from(categories).where(isChanged(categories)),
);
const selectChangedRules = defineQuery((executor) =>
  executor
    .select(getApiColumns(recurringRules))
    .from(recurringRules)
    .where(isChanged(recurringRules)),
);
const selectChangedDayCovers = defineQuery((executor) =>
  executor.select(getApiColumns(dayCovers)).from(dayCovers).where(isChanged(dayCovers)),
);
const selectChangedBudgets = defineQuery((executor) =>
  executor.select(getApiColumns(budgets)).from(budgets).where(isChanged(budgets)),
);
const selectChangedSettlements = defineQuery((executor) =>
  executor.select(settlementColumns).from(settlements).where(isChanged(settlements)),
);

/** These tables are small and are sent whole, so a new device has them with its first page. */
export async function readUnpagedChanges(
  tx: Transaction,
  ledgerId: string,
  version: number,
): Promise<UnpagedChanges> {
  const values = { ledgerId, version };
  const [categories, recurring, dayCovers, budgets, settlements] = await Promise.all([
    selectChangedCategories(tx, values),
    selectChangedRules(tx, values),
    selectChangedDayCovers(tx, values),
    selectChangedBudgets(tx, values),
    selectChangedSettlements(tx, values),
  ]);
  return { categories, recurring, dayCovers, budgets, settlements };
}
