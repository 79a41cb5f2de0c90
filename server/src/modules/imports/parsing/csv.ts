import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { MAX_IMPORT_ROW_COUNT } from '@daytile/domain/limits';
import { CsvError, type Info, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { ApiError } from '../../../http/api-error';
import {
  createRowLimitError,
  HEADER_SEARCH_ROW_COUNT,
  isEmptyRow,
  type Table,
  type TableRow,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 64 * 1024;
const EXCEL_ROW_COUNT = 1_048_576;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

interface Dialect {
  delimiter: string;
  width: number;
  score: number;
}

/** One candidate per leading row. Many rows of one width score high; decimal commas are uneven. */
function listDialects(text: string, delimiter: string): Dialect[] {
  const widths = parseSync(text.slice(0, CHUNK_BYTES), {
    ...PARSER_OPTIONS,
    delimiter,
    to: HEADER_SEARCH_ROW_COUNT,
    skip_records_with_error: true,
  }).map((record) => record.length);
  return widths.map((width) => {
    const rowCount = widths.filter((otherWidth) => otherWidth === width).length;
    return { delimiter, width, score: (width - 1) * rowCount ** 2 };
  });
}

/** csv-parse's `delimiter_auto` throws on non-ASCII text. */
function chooseDialect(text: string): Dialect {
  return DELIMITERS.flatMap((delimiter) => listDialects(text, delimiter)).reduce(
    (best, dialect) => (dialect.score > best.score ? dialect : best),
    { delimiter: ',', width: 2, score: 0 },
  );
}

/** Yields to the event loop between chunks, so that a large file does not stall other requests. */
async function* iterateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Rows of empty cells add no expense, but they take time too. */
function isPastRowLimit(rowCount: number, { records, invalid_field_length }: Info): boolean {
  return (
    Math.max(rowCount, invalid_field_length) > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT ||
    records > EXCEL_ROW_COUNT
  );
}

export async function readCsv(text: string): Promise<Table> {
  const { delimiter, width } = chooseDialect(text);
  // csv-parse is slow on each row whose width differs from the first row's, which a title would be.
  const paddedText = `${delimiter.repeat(width - 1)}\n${text}`;
  const rows: TableRow[] = [];

  function collectRow(record: string[], info: Info): null {
    const rowNumber = info.records + info.empty_lines - 1;
    const row = { rowNumber, cells: record.map((cell) => cell.trim()) };
    if (!isEmptyRow(row)) rows.push(row);
    if (isPastRowLimit(rows.length, info)) throw createRowLimitError();
    return null;
  }

  try {
    const parser = parse({ ...PARSER_OPTIONS, delimiter, on_record: collectRow });
    await pipeline(iterateChunks(Buffer.from(paddedText)), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = rows.at(-1)?.rowNumber ?? 0;
    throw new ApiError(422, 'import_csv_syntax', `${error.code} after row ${rowNumber}`);
  }
  return { name: '', rows };
}
