import { jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const mutationOutcomes = pgTable(
  'mutation_outcomes',
  {
    userId: uuid().notNull(),
    idempotencyKey: text().notNull(),
    /** The action and row of the first request, to detect a key that is reused for another. */
    target: text().notNull(),
    outcome: jsonb(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.idempotencyKey] })],
);
