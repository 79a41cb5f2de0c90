import { findCounterpartCategory } from '@daytile/domain/categories';
import { or, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import type { Executor } from '../../db/client';
import { aggregateRows, defineCombinedQuery } from '../../db/combined-query';
import { categories } from '../../db/schema/categories';
import { ApiError } from '../../http/api-error';

export interface CategoryLookup {
  /** A category that does not exist, such as a deleted one, gives Other; a foreign one throws 422. */
  resolveCategoryId(ledgerId: string, categoryId: string): string;
  /** The category of the same name in `ledgerId`, else Other. */
  getCounterpartId(ledgerId: string, sourceCategoryId: string): string;
}

type CategoryRow = Pick<
  typeof categories.$inferSelect,
  'id' | 'ledgerId' | 'name' | 'defaultKey' | 'isOther'
>;

/** Every category of the `ledgerIds` placeholder, and `categoryIds` in any ledger. */
export const categoriesSubquery = aggregateRows(
  {
    id: categories.id,
    ledgerId: categories.ledgerId,
    name: categories.name,
    defaultKey: categories.defaultKey,
    isOther: categories.isOther,
  },
  categories,
  or(
    isAnyOf(categories.ledgerId, sql.placeholder('ledgerIds')),
    isAnyOf(categories.id, sql.placeholder('categoryIds')),
  ),
);

const selectCategories = defineCombinedQuery({ rows: categoriesSubquery });

export function createCategoryLookup(rows: readonly CategoryRow[]): CategoryLookup {
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  function getCounterpartId(targetLedgerId: string, sourceCategoryId: string): string {
    const candidates = rows.filter((row) => row.ledgerId === targetLedgerId);
    const counterpart = findCounterpartCategory(candidates, rowsById.get(sourceCategoryId));
    if (!counterpart) throw new Error(`ledger ${targetLedgerId} has no Other category`);
    return counterpart.id;
  }

  return {
    getCounterpartId,
    resolveCategoryId(targetLedgerId, categoryId) {
      const category = rowsById.get(categoryId);
      if (!category) return getCounterpartId(targetLedgerId, categoryId);
      if (category.ledgerId !== targetLedgerId)
        throw new ApiError(
          422,
          'category_foreign',
          `category ${categoryId} is not in ledger ${targetLedgerId}`,
        );
      return categoryId;
    },
  };
}

export async function loadCategoryLookup(
  executor: Executor,
  ledgerIds: readonly string[],
  categoryIds: readonly string[],
): Promise<CategoryLookup> {
  const { rows } = await selectCategories(executor, { ledgerIds, categoryIds });
  return createCategoryLookup(rows);
}
