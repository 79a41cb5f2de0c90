import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ledgers } from './ledgers';

export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    ledgerId: uuid()
      .notNull()
      .references(() => ledgers.id, { onDelete: 'cascade' }),
    authorId: uuid().notNull(),
    fileName: text().notNull(),
    expenseCount: integer().notNull(),
    /** One hash per added row, so that a row is recognised after its expense was edited. */
    rowHashes: text().array().notNull(),
    createdCategoryIds: uuid().array().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.ledgerId)],
);
