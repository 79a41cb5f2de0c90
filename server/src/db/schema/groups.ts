import { pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ledgers } from './ledgers';
import { users } from './users';

export const inviteCodes = pgTable('invite_codes', {
  code: text().primaryKey(),
  ledgerId: uuid()
    .notNull()
    .unique()
    .references(() => ledgers.id, { onDelete: 'cascade' }),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const joinLockouts = pgTable('join_lockouts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  failureTimes: timestamp({ withTimezone: true }).array().notNull().default([]),
  lockedUntil: timestamp({ withTimezone: true }),
});

export const groupDeletionNotices = pgTable(
  'group_deletion_notices',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ledgerId: uuid().notNull(),
    name: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.ledgerId] })],
);
