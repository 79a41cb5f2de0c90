import { numeric, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const fxRates = pgTable('fx_rates', {
  pair: text().primaryKey(),
  rate: numeric().notNull(),
  fetchedAt: timestamp({ withTimezone: true }).notNull(),
});
