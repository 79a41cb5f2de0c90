import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { OIDC_PROVIDERS, users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Incremented each time the refresh token rotates. */
    generation: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const passwordResetTokens = pgTable('password_reset_tokens', {
  tokenHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const signInAttempts = pgTable('sign_in_attempts', {
  state: text().primaryKey(),
  provider: text({ enum: OIDC_PROVIDERS }).notNull(),
  codeChallenge: text().notNull(),
  nonce: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
