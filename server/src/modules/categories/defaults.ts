import { randomUUID } from 'node:crypto';
import { DEFAULT_CATEGORIES, DEFAULT_CATEGORY_KEYS } from '@daytile/domain/categories';
import type { Transaction } from '../../db/client';
import { categories } from '../../db/schema/categories';

export async function insertDefaultCategories(
  tx: Transaction,
  ledger: { id: string; version: number },
): Promise<void> {
  const rows = DEFAULT_CATEGORY_KEYS.map((defaultKey, sortOrder) => {
    const { names, ...appearance } = DEFAULT_CATEGORIES[defaultKey];
    return {
      ...appearance,
      id: randomUUID(),
      ledgerId: ledger.id,
      name: names.en,
      defaultKey,
      sortOrder,
      isOther: defaultKey === 'other',
      version: ledger.version,
    };
  });
  await tx.insert(categories).values(rows);
}
