import type { CurrencyCode } from '@daytile/domain/currencies';
import { RECURRENCE_INTERVALS } from '@daytile/domain/recurrence';
import {
  bigint,
  boolean,
  date,
  foreignKey,
  index,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { categories } from './categories';

export const recurringRules = pgTable(
  'recurring_rules',
  {
    id: uuid().primaryKey(),
    ledgerId: uuid().notNull(),
    authorId: uuid().notNull(),
    payerId: uuid().notNull(),
    categoryId: uuid().notNull(),
    name: text().notNull(),
    amount: numeric().notNull(),
    currency: text().$type<CurrencyCode>().notNull(),
    interval: text({ enum: RECURRENCE_INTERVALS }).notNull(),
    startDate: date().notNull(),
    endDate: date(),
    isFixed: boolean().notNull(),
    paused: boolean().notNull(),
    lastGeneratedDate: date(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    foreignKey({
      name: 'recurring_rules_category_fk',
      columns: [table.ledgerId, table.categoryId],
      foreignColumns: [categories.ledgerId, categories.id],
    }),
    index().on(table.ledgerId),
    index().on(table.authorId),
  ],
);
