import { bigint, date, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ledgers } from './ledgers';

/** A cover applies only while `expenseId` is an expense of that ledger and date. */
export const dayCovers = pgTable(
  'day_covers',
  {
    ledgerId: uuid()
      .notNull()
      .references(() => ledgers.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    expenseId: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ledgerId, table.date] })],
);
