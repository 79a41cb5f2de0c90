import type { CurrencyCode } from '@daytile/domain/currencies';
import { ApiError } from '../../../http/api-error';
import { mapInChunks } from '../chunks';
import { type Ambiguity, type Conventions, inferConventions } from './conventions';
import type { EncodingChoices, SelectableEncoding } from './encoding';
import { readContent } from './file';
import type { ExpenseSign } from './formats';
import {
  type ColumnSelection,
  findDefaultTableIndex,
  findLayout,
  hasRequiredColumns,
  type Layout,
} from './layout';
import { type ExpenseRecord, readRecord } from './records';
import type { SkipReason } from './skip-reasons';
import { readSourceRows } from './source-rows';
import type { TableRow } from './table';

export interface ParseOptions extends Partial<Conventions> {
  encoding?: SelectableEncoding;
  sheetIndex?: number;
  columns?: ColumnSelection;
}

export type Question = Ambiguity | { kind: 'columns' };

export interface ParsedRow extends TableRow {
  result: ExpenseRecord | SkipReason;
}

interface ParsedRows {
  /** While a question is open, `rows` is empty. */
  question: Question | null;
  /** Unknown until the amount column is. */
  expenseSign?: ExpenseSign;
  rows: ParsedRow[];
}

export interface ParsedFile extends ParsedRows {
  encoding: EncodingChoices | null;
  sheetNames: string[];
  sheetIndex: number;
  layout: Layout;
}

async function parseRows(
  layout: Layout,
  ledgerCurrency: CurrencyCode,
  options: ParseOptions,
): Promise<ParsedRows> {
  if (!hasRequiredColumns(layout.mapping)) {
    return { question: { kind: 'columns' }, rows: [] };
  }
  const sourceRows = await readSourceRows(layout, ledgerCurrency);
  const { conventions, ambiguity } = inferConventions(
    sourceRows,
    layout.format,
    ledgerCurrency,
    options,
  );
  const { expenseSign } = conventions;
  if (ambiguity) return { question: ambiguity, expenseSign, rows: [] };
  const rows = await mapInChunks(sourceRows, (row) => ({
    rowNumber: row.rowNumber,
    cells: row.cells,
    result: readRecord(row, { layout, conventions, ledgerCurrency }),
  }));
  return { question: null, expenseSign, rows };
}

export async function parseFile(
  bytes: Buffer,
  ledgerCurrency: CurrencyCode,
  options: ParseOptions,
): Promise<ParsedFile> {
  const { tables, encoding } = await readContent(bytes, options.encoding);
  const sheetIndex = options.sheetIndex ?? findDefaultTableIndex(tables);
  const table = tables[sheetIndex];
  if (!table) throw new ApiError(422, 'import_empty', `file has no sheet at index ${sheetIndex}`);
  const layout = findLayout(table, options.columns);
  return {
    encoding,
    sheetNames: tables.map(({ name }) => name),
    sheetIndex,
    layout,
    ...(await parseRows(layout, ledgerCurrency, options)),
  };
}
