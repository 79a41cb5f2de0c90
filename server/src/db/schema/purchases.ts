import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** Binds a store transaction to one account, so that a receipt cannot be shared. */
export const purchases = pgTable(
  'purchases',
  {
    transactionId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null for a lifetime purchase. */
    expiresAt: timestamp({ withTimezone: true }),
  },
  (table) => [index('purchases_user_index').on(table.userId)],
);
