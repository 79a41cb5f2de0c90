import { bigint, jsonb, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ledgers } from './ledgers';

/** A budget applies from `month` until the ledger's next row. */
export const budgets = pgTable(
  'budgets',
  {
    ledgerId: uuid()
      .notNull()
      .references(() => ledgers.id, { onDelete: 'cascade' }),
    month: text().notNull(),
    amount: numeric(),
    categoryAmounts: jsonb().$type<{ categoryId: string; amount: string }[]>().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ledgerId, table.month] })],
);
