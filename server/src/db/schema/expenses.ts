import type { CurrencyCode } from '@daytile/domain/currencies';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  numeric,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { categories } from './categories';
import { media } from './media';

/** A `numeric` without a scale returns the digits that were stored, so "4500" stays "4500". */
export const expenses = pgTable(
  'expenses',
  {
    id: uuid().primaryKey(),
    ledgerId: uuid().notNull(),
    authorId: uuid().notNull(),
    payerId: uuid().notNull(),
    categoryId: uuid().notNull(),
    amount: numeric().notNull(),
    currency: text().$type<CurrencyCode>().notNull(),
    fxRate: numeric(),
    amountInLedgerCurrency: numeric(),
    date: date().notNull(),
    note: text(),
    isFixed: boolean().notNull(),
    mediaId: uuid().references(() => media.id, { onDelete: 'set null' }),
    lat: doublePrecision(),
    lng: doublePrecision(),
    placeLabel: text(),
    recurringId: uuid(),
    importId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    foreignKey({
      name: 'expenses_category_fk',
      columns: [table.ledgerId, table.categoryId],
      foreignColumns: [categories.ledgerId, categories.id],
    }),
    index().on(table.ledgerId, table.version, table.id),
    index().on(table.ledgerId, table.date),
    index()
      .on(table.mediaId)
      .where(sql`media_id is not null`),
    index()
      .on(table.importId)
      .where(sql`import_id is not null`),
    index('expenses_pending_rate_index')
      .on(table.currency)
      .where(sql`fx_rate is null`),
  ],
);
