import { MEDIA_TYPES } from '@daytile/domain/media-keys';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users';

/** Created by whichever comes first: the upload, or an expense that names the key. */
export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: MEDIA_TYPES }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: doublePrecision(),
    fingerprint: text(),
    /** The file and its thumbnail together. */
    byteCount: integer().notNull().default(0),
    uploadedAt: timestamp({ withTimezone: true }),
    /** When the clean-up job first found no expense that uses the row. */
    unreferencedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.uploaderId)],
);

export type MediaRow = typeof media.$inferSelect;
