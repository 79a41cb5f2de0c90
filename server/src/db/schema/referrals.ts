import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

export const referrals = pgTable(
  'referrals',
  {
    id: uuid().primaryKey().defaultRandom(),
    inviterId: uuid()
      .notNull()
      .references(() => users.id),
    inviteeId: uuid()
      .notNull()
      .unique('referrals_invitee_unique')
      .references(() => users.id),
    qualified: boolean().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('referrals_inviter_index').on(table.inviterId)],
);

/** Keyed hashes of onboarded identities. They outlive the account and do not reference it. */
export const identityHashes = pgTable('identity_hashes', { hash: text().primaryKey() });
