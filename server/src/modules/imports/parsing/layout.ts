import { MAX_IMPORT_ROW_COUNT } from '@daytile/domain/limits';
import { ApiError } from '../../../http/api-error';
import { type ColumnMapping, mapColumns } from './columns';
import { parseDateReadings } from './dates';
import { detectFormat, type Format } from './formats';
import {
  type Cell,
  createRowLimitError,
  HEADER_SEARCH_ROW_COUNT,
  type Table,
  type TableRow,
} from './table';

/** The columns that a user maps; null leaves a field out. */
export type ColumnSelection = Record<
  'date' | 'amount' | 'currency' | 'category' | 'note',
  number | null
>;

export interface Layout {
  format: Format;
  /** Empty when the table has no header. */
  headerCells: Cell[];
  mapping: ColumnMapping;
  dataRows: TableRow[];
}

function mapHeader(cells: readonly Cell[]): ColumnMapping {
  return detectFormat(cells).fixedMapping ?? mapColumns(cells);
}

export function hasRequiredColumns({ date, amount }: ColumnMapping): boolean {
  return date !== undefined && amount !== undefined;
}

function findKnownHeaderIndex({ rows }: Table): number {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(({ cells }) => hasRequiredColumns(mapHeader(cells)));
}

function isDataRow({ cells }: TableRow): boolean {
  return (
    cells.filter((cell) => cell !== '').length >= 2 &&
    cells.some((cell) => Object.values(parseDateReadings(cell)).some((date) => date !== null))
  );
}

/** Without known names, the header is the row above the first one that holds a date; -1 if none. */
function findHeaderIndex(table: Table): number {
  const knownIndex = findKnownHeaderIndex(table);
  if (knownIndex >= 0) return knownIndex;
  const firstDataIndex = table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex(isDataRow);
  return firstDataIndex >= 0 ? firstDataIndex - 1 : 0;
}

export function findDefaultTableIndex(tables: readonly Table[]): number {
  const indexes = [
    tables.findIndex((table) => findKnownHeaderIndex(table) >= 0),
    tables.findIndex(({ rows }) => rows.length > 0),
  ];
  return indexes.find((index) => index >= 0) ?? 0;
}

/** A detected column that depends on a remapped one, such as the converted amount, is dropped. */
function applySelection(detected: ColumnMapping, selection: ColumnSelection): ColumnMapping {
  const isKept = (field: keyof ColumnSelection): boolean => selection[field] === detected[field];
  return {
    ...detected,
    date: selection.date ?? undefined,
    amount: selection.amount ?? undefined,
    currency: selection.currency ?? undefined,
    category: selection.category ?? undefined,
    note: selection.note ?? undefined,
    convertedAmount: isKept('amount') ? detected.convertedAmount : undefined,
    subcategory: isKept('category') ? detected.subcategory : undefined,
    detail: isKept('note') ? detected.detail : undefined,
  };
}

export function findLayout(table: Table, selection: ColumnSelection | undefined): Layout {
  const headerIndex = findHeaderIndex(table);
  const headerCells = table.rows[headerIndex]?.cells ?? [];
  const dataRows = table.rows.slice(headerIndex + 1);
  if (dataRows.length === 0) throw new ApiError(422, 'import_empty', 'file has no data rows');
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  const detected = mapHeader(headerCells);
  return {
    format: detectFormat(headerCells),
    headerCells,
    mapping: selection ? applySelection(detected, selection) : detected,
    dataRows,
  };
}
