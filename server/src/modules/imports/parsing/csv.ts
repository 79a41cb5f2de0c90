import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@daytile/domain/limits';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ApiError } from '../../../http/api-error';
import {
  createRowLimitError,
  HEADER_SEARCH_ROW_COUNT,
  isEmptyRow,
  type Table,
  type TableRow,
} from './table';

/** What apps and Korean or Western Excel write; more candidates would misread short files. */
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp949', 'cp1252'];
const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 64 * 1024;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function decodeText(bytes: Buffer): string {
  const encoding =
    chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: MAX_IMPORT_BYTES }).encoding ??
    'unknown';
  if (!iconv.encodingExists(encoding)) {
    throw new ApiError(415, 'import_encoding', `text encoding ${encoding} is not supported`);
  }
  return iconv.decode(bytes, encoding);
}

/** The cells in the leading rows that share one width; a decimal comma gives uneven widths. */
function scoreDelimiter(text: string, delimiter: string): number {
  const records = parseSync(text.slice(0, CHUNK_BYTES), {
    ...PARSER_OPTIONS,
    delimiter,
    to: HEADER_SEARCH_ROW_COUNT,
    skip_empty_lines: true,
    skip_records_with_error: true,
  });
  const widths = records.map((record) => record.length);
  const scores = widths.map((width) => (width - 1) * widths.filter((w) => w === width).length ** 2);
  return Math.max(0, ...scores);
}

/** csv-parse's `delimiter_auto` throws on non-ASCII text. */
function chooseDelimiter(text: string): string {
  return DELIMITERS.reduce((best, delimiter) =>
    scoreDelimiter(text, delimiter) > scoreDelimiter(text, best) ? delimiter : best,
  );
}

/** Yields to the event loop between chunks, so that a large file does not stall other requests. */
async function* iterateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

export async function readCsv(bytes: Buffer): Promise<Table> {
  const text = decodeText(bytes);
  const records: AsyncIterable<string[]> = Readable.from(iterateChunks(Buffer.from(text))).pipe(
    parse({ ...PARSER_OPTIONS, delimiter: chooseDelimiter(text) }),
  );
  const rows: TableRow[] = [];
  let rowNumber = 0;
  try {
    for await (const record of records) {
      rowNumber += 1;
      const row = { rowNumber, cells: record.map((cell) => cell.trim()) };
      if (!isEmptyRow(row)) rows.push(row);
      if (rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError(422, 'import_csv_syntax', `${error.code} after row ${rowNumber}`);
  }
  return { name: '', rows };
}
