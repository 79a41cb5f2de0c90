import { getCategoryName } from '@daytile/domain/categories';
import { getMediaKeys } from '@daytile/domain/media-keys';
import { stringify } from 'csv-stringify/sync';
import { escapeFormula } from './formula-escape';
import type { ExportRow } from './rows';
import type { ExportQuery } from './schemas';

interface Column {
  header: string;
  getValue(row: ExportRow, query: ExportQuery): string | number | null;
}

/** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS: Column[] = [
  { header: 'Date', getValue: (row) => row.date },
  {
    header: 'Category',
    getValue: (row, { language }) =>
      getCategoryName({ name: row.categoryName, defaultKey: row.categoryKey }, language),
  },
  { header: 'Amount', getValue: (row) => row.amount },
  { header: 'Currency', getValue: (row) => row.currency },
  { header: 'Note', getValue: (row) => row.note },
  { header: 'Converted amount', getValue: (row) => row.amountInLedgerCurrency },
  { header: 'Converted currency', getValue: (row) => row.ledgerCurrency },
  { header: 'Rate', getValue: (row) => row.fxRate },
  { header: 'Fixed', getValue: (row) => (row.isFixed ? 'yes' : 'no') },
  { header: 'Place', getValue: (row) => row.placeLabel },
  { header: 'Latitude', getValue: (row) => row.lat },
  { header: 'Longitude', getValue: (row) => row.lng },
  { header: 'Paid by', getValue: (row) => row.payerName },
  { header: 'Added by', getValue: (row) => row.authorName },
  {
    header: 'Media',
    getValue: (row, query) => (query.format === 'zip' ? getArchivePath(row) : null),
  },
];

/** The date prefix sorts the files; null while the expense has no uploaded media. */
export function getArchivePath({ date, media }: ExportRow): string | null {
  if (!media) return null;
  return `media/${date}_${getMediaKeys(media.id, media.type).key}`;
}

function formatRecords(records: unknown[][]): string {
  return stringify(records, {
    record_delimiter: 'windows',
    // Excel splits on `;` in many locales, where an unquoted `a;=b` would start a formula cell.
    quoted_match: /[;\t\r\n]/,
    cast: { string: escapeFormula },
  });
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatRecords([COLUMNS.map(({ header }) => header)]);
}

export function formatCsvRows(rows: readonly ExportRow[], query: ExportQuery): string {
  return formatRecords(rows.map((row) => COLUMNS.map((column) => column.getValue(row, query))));
}
