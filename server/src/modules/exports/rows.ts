import type { DefaultCategoryKey } from '@daytile/domain/categories';
import type { MediaType } from '@daytile/domain/media-keys';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import type { Expense } from '../expenses/schemas';
import type { ExportQuery } from './schemas';

const PAGE_ROW_COUNT = 2000;

export type ExportRow = Pick<
  Expense,
  | 'date'
  | 'amount'
  | 'currency'
  | 'note'
  | 'fxRate'
  | 'amountInLedgerCurrency'
  | 'isFixed'
  | 'placeLabel'
  | 'lat'
  | 'lng'
> & {
  categoryName: string;
  categoryKey: DefaultCategoryKey | null;
  ledgerCurrency: string;
  authorName: string | null;
  payerName: string | null;
  /** Null until the upload is complete. */
  media: { id: string; type: MediaType; uploaderId: string } | null;
};

/** Oldest first. A cursor sorts once, and memory does not grow with the ledger. */
export async function* iterateExportPages(
  tx: Transaction,
  { ledgerId, from, to }: ExportQuery,
): AsyncGenerator<ExportRow[]> {
  await tx.execute(sql`
    declare export_rows no scroll cursor for
    select
      expenses.date, amount, expenses.currency, note, lat, lng,
      fx_rate as "fxRate",
      amount_in_ledger_currency as "amountInLedgerCurrency",
      is_fixed as "isFixed",
      place_label as "placeLabel",
      categories.name as "categoryName",
      categories.default_key as "categoryKey",
      ledgers.currency as "ledgerCurrency",
      authors.display_name as "authorName",
      payers.display_name as "payerName",
      case when media.uploaded_at is not null then
        json_build_object('id', media.id, 'type', media.type, 'uploaderId', media.uploader_id)
      end as media
    from expenses
    join ledgers on ledgers.id = expenses.ledger_id
    join categories on categories.id = expenses.category_id
    left join media on media.id = expenses.media_id
    left join users authors on authors.id = expenses.author_id
    left join users payers on payers.id = expenses.payer_id
    where expenses.ledger_id = ${ledgerId} and expenses.date between ${from} and ${to}
    order by expenses.date, expenses.created_at, expenses.id
  `);
  for (;;) {
    const { rows } = await tx.execute<ExportRow>(
      sql.raw(`fetch ${PAGE_ROW_COUNT} from export_rows`),
    );
    if (rows.length === 0) return;
    yield rows;
  }
}
