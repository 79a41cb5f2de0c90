import { MAX_CATEGORY_COUNT, MAX_IMPORT_BYTES, MAX_NOTE_LENGTH } from '@daytile/domain/limits';
import { expect, test } from 'vitest';
import { importRates } from '../../src/modules/fx/service';
import { createCsv, fetchPreview, postImportFile } from '../support/import-files';
import { createPersonalFixture, describeResponse, fetchLedger } from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const { user, ledger } = await createPersonalFixture(server);
await importRates(
  server.dependencies.db,
  [{ pair: 'USD/KRW', rate: '1350' }],
  server.clock.getNow(),
);

const HEADER = 'Date,Category,Amount,Currency,Note';
const FILE = createCsv(
  HEADER,
  '2025-07-22,Pets,8000,KRW,',
  '2025-07-21,카페,4500,KRW,',
  'soon,Food,100,KRW,Rice',
);

test('reports the count, total, date range, new categories and skipped rows', async () => {
  expect(await fetchPreview(user, ledger, FILE)).toMatchObject({
    expenseCount: 2,
    total: '12500',
    dateRange: { from: '2025-07-21', to: '2025-07-22' },
    newCategories: [{ name: 'Pets' }],
    skippedRowCount: 1,
    skippedRows: [{ rowNumber: 4, reason: 'date_invalid', text: 'soon · Food · 100 · KRW · Rice' }],
  });
});

test('writes nothing', async () => {
  await fetchPreview(user, ledger, FILE);

  expect(await fetchLedger(user, ledger)).toMatchObject({
    version: ledger.version,
    hasExpenses: false,
  });
});

test.each([
  ['CAFE', 'cafe'],
  ['🍜 Food', 'food'],
  ['교통', 'transport'],
  ['', 'other'],
] as const)('matches the category "%s" to %s', async (name, key) => {
  const { expenses } = await fetchPreview(
    user,
    ledger,
    createCsv(HEADER, `2025-07-21,${name},1,KRW,`),
  );

  expect(expenses).toMatchObject([{ categoryId: ledger.categoryIds[key] }]);
});

test('converts a foreign amount at the current rate and says so', async () => {
  const preview = await fetchPreview(user, ledger, createCsv(HEADER, '2025-07-21,Food,1.15,USD,'));

  expect(preview).toMatchObject({
    total: '1553',
    notices: [{ code: 'current_rate', rowCount: 1 }],
  });
});

test('leaves a foreign amount without any rate out of the total and says so', async () => {
  const preview = await fetchPreview(user, ledger, createCsv(HEADER, '2025-07-21,Food,50,THB,'));

  expect(preview).toMatchObject({ total: '0', notices: [{ code: 'rate_pending', rowCount: 1 }] });
});

test('shortens an overlong note without splitting a character and says so', async () => {
  const file = createCsv(HEADER, `2025-07-21,Food,1,KRW,${'🍜'.repeat(MAX_NOTE_LENGTH)}`);

  expect(await fetchPreview(user, ledger, file)).toMatchObject({
    expenses: [{ note: `${'🍜'.repeat(99)}…` }],
    notices: [{ code: 'text_truncated', rowCount: 1 }],
  });
});

test('puts the rows past the category limit in Other and says so', async () => {
  const lines = Array.from(
    { length: MAX_CATEGORY_COUNT },
    (_, index) => `2025-07-21,C${index},1,KRW,`,
  );

  const { expenses, notices } = await fetchPreview(user, ledger, createCsv(HEADER, ...lines));

  expect(expenses.at(-1)?.categoryId).toBe(ledger.categoryIds.other);
  expect(notices).toEqual([{ code: 'category_limit', rowCount: 10 }]);
});

test('refuses a file over the size limit', async () => {
  const response = await postImportFile(
    user,
    '/imports/preview',
    ledger,
    Buffer.alloc(MAX_IMPORT_BYTES + 1),
  );

  expect(describeResponse(response)).toBe('413 import_size_limit');
});

test('refuses options that are not JSON', async () => {
  const response = await postImportFile(user, '/imports/preview', ledger, FILE).field(
    'options',
    '{',
  );

  expect(describeResponse(response)).toBe('400 invalid_request');
});
