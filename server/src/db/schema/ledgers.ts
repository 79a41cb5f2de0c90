import type { CurrencyCode } from '@daytile/domain/currencies';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users';

export const ledgers = pgTable(
  'ledgers',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: ['personal', 'group'] }).notNull(),
    name: text().notNull(),
    currency: text().$type<CurrencyCode>().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Replaced after a restore, which invalidates every cursor of the ledger. */
    epoch: uuid().notNull().defaultRandom(),
    version: bigint({ mode: 'number' }).notNull().default(1),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    uniqueIndex('ledgers_personal_owner_index')
      .on(table.ownerId)
      .where(sql`kind = 'personal'`),
  ],
);

/** One row per membership period. `userId` has no foreign key: the row outlives a deleted account. */
export const memberships = pgTable(
  'memberships',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ledgerId: uuid()
      .notNull()
      .references(() => ledgers.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    joinedAt: timestamp({ withTimezone: true }).notNull(),
    leftAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index().on(table.ledgerId),
    index().on(table.userId),
    uniqueIndex('memberships_current_index')
      .on(table.userId, table.ledgerId)
      .where(sql`left_at is null`),
  ],
);

export const TOMBSTONE_ENTITIES = ['expense', 'category', 'recurring', 'settlement'] as const;

export const tombstones = pgTable(
  'tombstones',
  {
    ledgerId: uuid()
      .notNull()
      .references(() => ledgers.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    entity: text({ enum: TOMBSTONE_ENTITIES }).notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ledgerId, table.id, table.entity] }),
    index().on(table.ledgerId, table.version, table.id),
  ],
);
