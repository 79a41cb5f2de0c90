import type { CurrencyCode } from '@daytile/domain/currencies';
import { and, between, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client';
import { categories } from '../../db/schema/categories';
import { expenses } from '../../db/schema/expenses';
import { ledgers } from '../../db/schema/ledgers';
import { media, type MediaRow } from '../../db/schema/media';
import { users } from '../../db/schema/users';
import type { ExportQuery } from './schemas';

const PAGE_ROW_COUNT = 2000;

const payers = alias(users, 'payers');

export interface ExportRow {
  expense: typeof expenses.$inferSelect;
  category: Pick<typeof categories.$inferSelect, 'name' | 'defaultKey'>;
  media: Pick<MediaRow, 'id' | 'type' | 'uploaderId' | 'uploadedAt'> | null;
  ledgerCurrency: CurrencyCode;
  authorName: string | null;
  payerName: string | null;
}

function selectPage(
  transaction: Transaction,
  { ledgerId, from, to }: ExportQuery,
  previous: ExportRow['expense'] | undefined,
): Promise<ExportRow[]> {
  return transaction
    .select({
      expense: expenses,
      category: { name: categories.name, defaultKey: categories.defaultKey },
      media: {
        id: media.id,
        type: media.type,
        uploaderId: media.uploaderId,
        uploadedAt: media.uploadedAt,
      },
      ledgerCurrency: ledgers.currency,
      authorName: users.displayName,
      payerName: payers.displayName,
    })
    .from(expenses)
    .innerJoin(ledgers, eq(ledgers.id, expenses.ledgerId))
    .innerJoin(categories, eq(categories.id, expenses.categoryId))
    .leftJoin(media, eq(media.id, expenses.mediaId))
    .leftJoin(users, eq(users.id, expenses.authorId))
    .leftJoin(payers, eq(payers.id, expenses.payerId))
    .where(
      and(
        eq(expenses.ledgerId, ledgerId),
        between(expenses.date, previous?.date ?? from, to),
        previous &&
          sql`(${expenses.date}, ${expenses.createdAt}, ${expenses.id}) > (${previous.date}, ${previous.createdAt}, ${previous.id})`,
      ),
    )
    .orderBy(expenses.date, expenses.createdAt, expenses.id)
    .limit(PAGE_ROW_COUNT);
}

/** Oldest first, a page at a time, so memory does not grow with the ledger. */
export async function* iterateExportPages(
  transaction: Transaction,
  query: ExportQuery,
): AsyncGenerator<ExportRow[]> {
  let page: ExportRow[] = [];
  do {
    page = await selectPage(transaction, query, page.at(-1)?.expense);
    yield page;
  } while (page.length === PAGE_ROW_COUNT);
}
