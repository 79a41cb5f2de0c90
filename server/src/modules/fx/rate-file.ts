import { isCurrencyCode } from '@daytile/domain/currencies';
import { rateSchema } from '@daytile/domain/fields';
import { CsvError, parse } from 'csv-parse/sync';
import type { FxRate } from './schemas';

const HEADER = 'pair,rate';

export type RateEntry = Pick<FxRate, 'pair' | 'rate'>;

export class RateFileError extends Error {}

function findEntryError(
  fields: readonly string[],
  previousEntries: readonly RateEntry[],
): string | undefined {
  const [pair = '', rate = ''] = fields;
  const currencies = pair.split('/');
  if (fields.length !== 2) return `expected 2 fields (${HEADER}), received ${fields.length}`;
  if (
    currencies.length !== 2 ||
    !currencies.every(isCurrencyCode) ||
    currencies[0] === currencies[1]
  )
    return `pair "${pair}" must be two different supported currencies, such as USD/KRW`;
  if (!rateSchema.safeParse(rate).success)
    return `rate "${rate}" must be a decimal number greater than 0`;
  if (previousEntries.some((entry) => entry.pair === pair)) return `pair ${pair} is repeated`;
  return undefined;
}

/** Reads CSV with an optional header. Throws a `RateFileError` that names the first invalid line. */
export function parseRateFile(text: string): RateEntry[] {
  const entries: RateEntry[] = [];
  function addEntry(fields: string[], { lines }: { lines: number }): null {
    if (entries.length === 0 && fields.join(',').toLowerCase() === HEADER) return null;
    const error = findEntryError(fields, entries);
    if (error !== undefined) throw new RateFileError(`line ${lines}: ${error}`);
    const [pair = '', rate = ''] = fields;
    entries.push({ pair, rate });
    return null;
  }

  try {
    parse(text, {
      bom: true,
      trim: true,
      record_delimiter: ['\r\n', '\n'],
      relax_column_count: true,
      skip_empty_lines: true,
      on_record: addEntry,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new RateFileError(`line ${String(error.lines)}: ${error.message}`);
  }
  if (entries.length === 0) throw new RateFileError('the file has no rates');
  return entries;
}
