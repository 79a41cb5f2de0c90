import type { CategoryIconName, DefaultCategoryKey } from '@daytile/domain/categories';
import { bigint, boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ledgers } from './ledgers';

export const categories = pgTable(
  'categories',
  {
    id: uuid().primaryKey(),
    ledgerId: uuid()
      .notNull()
      .references(() => ledgers.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    defaultKey: text().$type<DefaultCategoryKey>(),
    color: text().notNull(),
    icon: text().$type<CategoryIconName>().notNull(),
    defaultFixed: boolean().notNull(),
    sortOrder: integer().notNull(),
    isOther: boolean().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [unique('categories_ledger_id_id_unique').on(table.ledgerId, table.id)],
);
