import { text } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES } from '@daytile/domain/limits';
import readExcelFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { ApiError } from '../../../http/api-error';
import { type Cell, createRowLimitError, isEmptyRow, type Table } from './table';

/** The reader allocates rows × columns cells, however few of them hold a value. */
const MAX_CELL_COUNT = 5_000_000;
const ROW_OR_CELL_REFERENCE = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br\s*=\s*["']([A-Z]*)(\d+)["']/g;
const LETTER_COUNT = 26;

function getColumnNumber(letters: string): number {
  return Buffer.from(letters).reduce((number, code) => number * LETTER_COUNT + code - 64, 0);
}

function countSpannedCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', digits] of xml.matchAll(ROW_OR_CELL_REFERENCE)) {
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * columnCount;
}

/** yauzl fails an entry that inflates past its declared size, so the declared sizes can be trusted. */
async function checkUnpackedSize(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let byteCount = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_IMPORT_BYTES) {
      throw new ApiError(
        413,
        'import_size_limit',
        `workbook unpacks to more than ${MAX_IMPORT_BYTES} bytes`,
      );
    }
    cellCount += countSpannedCells(await text(await archive.openReadStreamPromise(entry)));
    if (cellCount > MAX_CELL_COUNT) throw createRowLimitError();
  }
}

/** The reader returns a date cell as the UTC instant of its wall-clock time. */
function convertCell(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value === 'boolean') return String(value);
  return typeof value === 'number' || typeof value === 'string' ? value : '';
}

export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  try {
    await checkUnpackedSize(bytes);
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }))
        .filter((row) => !isEmptyRow(row)),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(422, 'import_unreadable', `workbook cannot be read: ${String(error)}`);
  }
}
