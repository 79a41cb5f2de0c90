import { MAX_IMPORT_ROW_COUNT } from '@daytile/domain/limits';
import { ApiError } from '../../../http/api-error';

/** A number comes from a workbook's numeric cell, so it has no separator to interpret. */
export type Cell = string | number;

export interface TableRow {
  /** As a spreadsheet shows it: from 1, empty rows included. */
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  /** The worksheet's name; empty for a CSV file. */
  name: string;
  rows: TableRow[];
}

/** The header is searched among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export function isEmptyRow({ cells }: TableRow): boolean {
  return cells.every((cell) => cell === '');
}

export function createRowLimitError(): ApiError {
  return new ApiError(413, 'import_row_limit', `file has more than ${MAX_IMPORT_ROW_COUNT} rows`);
}
