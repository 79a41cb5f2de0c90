import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

export const PRODUCTS = ['monthly', 'lifetime'] as const;

export type Product = (typeof PRODUCTS)[number];

/** Binds a store transaction to one account, so that a receipt cannot be shared. */
export const purchases = pgTable('purchases', {
  transactionId: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  product: text({ enum: PRODUCTS }).notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
