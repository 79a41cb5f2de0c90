import type { CurrencyCode } from '@daytile/domain/currencies';
import type { Test } from 'supertest';
import { type ParseOptions, parseFile } from '../../src/modules/imports/parsing/parse-file';
import type { ExpenseRecord } from '../../src/modules/imports/parsing/records';
import type { SkipReason } from '../../src/modules/imports/parsing/skip-reasons';
import {
  type Import,
  type ImportPreview,
  importSchema,
  previewSchema,
} from '../../src/modules/imports/schemas';
import type { ApiClient } from './api-client';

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

export function postImportFile(
  client: ApiClient,
  path: string,
  ledger: { id: string },
  file: Buffer,
): Test {
  return client.post(path).field('ledgerId', ledger.id).attach('file', file, '가계부.csv');
}

export async function fetchPreview(
  client: ApiClient,
  ledger: { id: string },
  file: Buffer,
): Promise<ImportPreview> {
  return previewSchema.parse(
    (await postImportFile(client, '/imports/preview', ledger, file).expect(200)).body,
  );
}

export async function importFile(
  client: ApiClient,
  ledger: { id: string },
  file: Buffer,
): Promise<Import> {
  return importSchema.parse(
    (await postImportFile(client, '/imports', ledger, file).expect(201)).body,
  );
}
