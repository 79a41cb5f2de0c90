import type { CurrencyCode } from '@daytile/domain/currencies';
import { type ParseOptions, parseFile } from '../../src/modules/imports/parsing/parse-file';
import type { ExpenseRecord } from '../../src/modules/imports/parsing/records';
import type { SkipReason } from '../../src/modules/imports/parsing/skip-reasons';

export function createCsv(...lines: string[]): Buffer {
  return Buffer.from(lines.join('\n'));
}

/** Each data row's record, or the reason why it is skipped. */
export async function parseResults(
  file: Buffer,
  ledgerCurrency: CurrencyCode = 'KRW',
  options: ParseOptions = {},
): Promise<(ExpenseRecord | SkipReason)[]> {
  const { rows } = await parseFile(file, ledgerCurrency, options);
  return rows.map(({ result }) => result);
}
