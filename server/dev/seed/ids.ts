import type { DefaultCategoryKey } from '@daytile/domain/categories';
import { v5 as createNameBasedUuid } from 'uuid';
import { getFirstRow, type Executor } from '../../src/db/client';
import { listCategories } from '../../src/modules/categories/service';

/** The same name gives the same id in every seeded database. */
export function createSeedId(name: string): string {
  return createNameBasedUuid(`https://example.com/seed/${name}`, createNameBasedUuid.URL);
}

export async function loadCategoryIdLookup(
  executor: Executor,
  ledgerId: string,
): Promise<(key: DefaultCategoryKey) => string> {
  const categories = await listCategories(executor, ledgerId);
  return (key) => getFirstRow(categories.filter(({ defaultKey }) => defaultKey === key)).id;
}
