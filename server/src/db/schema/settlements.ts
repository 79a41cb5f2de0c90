import { bigint, index, numeric, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ledgers } from './ledgers';

export const settlements = pgTable(
  'settlements',
  {
    id: uuid().primaryKey(),
    ledgerId: uuid()
      .notNull()
      .references(() => ledgers.id, { onDelete: 'cascade' }),
    month: text().notNull(),
    fromUserId: uuid().notNull(),
    toUserId: uuid().notNull(),
    amount: numeric().notNull(),
    authorId: uuid().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.ledgerId, table.version)],
);
