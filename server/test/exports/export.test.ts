import { rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import yauzl from 'yauzl';
import type { Expense } from '../../src/modules/expenses/schemas';
import { getMediaPath } from '../../src/modules/media/storage';
import type { ApiClient } from '../support/api-client';
import { createCsv, importFile } from '../support/import-files';
import {
  createCategory,
  createExpense,
  createGroup,
  createGroupFixture,
  createPersonalFixture,
  describeResponse,
  fetchCategories,
  fetchExpenses,
  postJoin,
} from '../support/ledger-fixtures';
import { createPhotoInput, downloadBytes, uploadPhoto } from '../support/media-files';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function exportLedger(user: ApiClient, ledger: { id: string }, query = ''): Promise<Buffer> {
  return downloadBytes(user, `/exports?ledgerId=${ledger.id}&${query}`);
}

function parseCsv(bytes: Buffer | undefined): Record<string, string>[] {
  return parse(bytes ?? '', { bom: true, columns: true });
}

async function readArchive(bytes: Buffer): Promise<Record<string, Buffer>> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const files: Record<string, Buffer> = {};
  for await (const entry of archive.eachEntry()) {
    files[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return files;
}

describe('CSV', () => {
  test('has the byte order mark and line endings that Excel needs for Korean', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createExpense(user, ledger, { note: '아이스 라떼' });

    const text = (await exportLedger(user, ledger, 'language=ko')).toString();

    expect(text).toMatch(/^\uFEFFDate,.*\r\n2026-05-15,카페,4500,KRW,아이스 라떼,.*\r\n$/);
  });

  test.each(['=1+1', '+1', '-1', '@me'])('keeps the note %s as text', async (note) => {
    const { user, ledger } = await createPersonalFixture(server);
    await createExpense(user, ledger, { note });

    expect(parseCsv(await exportLedger(user, ledger))).toMatchObject([{ Note: `'${note}` }]);
  });

  test('includes both ends of the date range', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    for (const date of ['2026-03-01', '2026-02-28', '2026-02-01', '2026-01-31']) {
      await createExpense(user, ledger, { date });
    }

    const rows = parseCsv(await exportLedger(user, ledger, 'from=2026-02-01&to=2026-02-28'));

    expect(rows.map((row) => row.Date)).toEqual(['2026-02-01', '2026-02-28']);
  });

  test('writes each row once and in order across pages', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const amounts = Array.from({ length: 4100 }, (_, index) => String(index + 1));
    await importFile(
      user,
      ledger,
      createCsv('Date,Amount', ...amounts.map((amount) => `2025-07-21,${amount}`)),
    );

    expect(parseCsv(await exportLedger(user, ledger)).map((row) => row.Amount)).toEqual(amounts);
  });

  test('works after access has expired', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createExpense(user, ledger);
    server.clock.advanceBy({ days: 60 });

    expect(parseCsv(await exportLedger(user, ledger))).toHaveLength(1);
  });

  test('refuses a range that ends before it starts', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    const response = await user.get(`/exports?ledgerId=${ledger.id}&from=2026-02-02&to=2026-02-01`);

    expect(describeResponse(response)).toBe('400 invalid_request');
  });
});

describe('ZIP', () => {
  test("holds the CSV and another member's photo under the path that the CSV names", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const media = await uploadPhoto(owner);
    await createExpense(owner, ledger, { media });

    const files = await readArchive(await exportLedger(member, ledger, 'format=zip'));

    const path = `media/2026-05-15_${media.key}`;
    expect(parseCsv(files['expenses.csv'])).toMatchObject([{ Media: path }]);
    expect(files[path]).toEqual(await downloadBytes(owner, `/media/${media.key}`));
  });

  test('states its size, from which the app shows progress', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createExpense(user, ledger, { media: await uploadPhoto(user) });

    const response = await user
      .get(`/exports?ledgerId=${ledger.id}&format=zip`)
      .responseType('blob');

    expect(response.body).toHaveLength(Number(response.get('Content-Length')));
  });

  test('leaves out media that is not uploaded yet or lost from the disk', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const lostMedia = await uploadPhoto(user);
    await createExpense(user, ledger, { media: lostMedia });
    await createExpense(user, ledger, { media: createPhotoInput() });
    await rm(getMediaPath(server.dependencies.config.mediaDirectory, user.id, lostMedia.key));

    const files = await readArchive(await exportLedger(user, ledger, 'format=zip'));

    expect(Object.keys(files)).toEqual(['expenses.csv']);
  });
});

describe('round trip', () => {
  /** The fields that do not depend on the ledger or on the time of writing. */
  async function fetchPortableExpenses(
    user: ApiClient,
    ledger: { id: string },
  ): Promise<Partial<Expense>[]> {
    const categories = await fetchCategories(user, ledger);
    const localFields = { id: '', ledgerId: '', authorId: '', createdAt: '', updatedAt: '' };
    return (await fetchExpenses(user, ledger)).map((expense) => ({
      ...expense,
      ...localFields,
      categoryId: categories.find(({ id }) => id === expense.categoryId)?.name,
    }));
  }

  async function createVariedLedger() {
    const { owner, member, ledger } = await createGroupFixture(server);
    const category = await createCategory(owner, ledger, { name: '=Pets; "big"' });
    const variations = [
      { note: '=SUM(A1), "quoted"\nsecond line', categoryId: category.id },
      { note: "'=already escaped", isFixed: true, payerId: member.id },
      { amount: '1.15', currency: 'USD', fxRate: '1350.123456' },
      { amount: '20.00', currency: 'THB' },
      { amount: '999999999999', categoryId: ledger.categoryIds.housing },
      { note: '아이스 라떼 ☕', placeLabel: '@corner', lat: -34.918892, lng: -122.4194 },
    ] as const;
    for (const [index, fields] of variations.entries()) {
      await createExpense(owner, ledger, { ...fields, date: `2026-05-0${index + 1}` });
    }
    return { owner, member, ledger };
  }

  test.each(['en', 'ko'])(
    'importing an export in %s restores the same expenses',
    async (language) => {
      const { owner, member, ledger } = await createVariedLedger();
      const emptyLedger = await createGroup(owner);
      await postJoin(member, emptyLedger.inviteCode).expect(200);

      await importFile(
        owner,
        emptyLedger,
        await exportLedger(owner, ledger, `language=${language}`),
      );

      expect(await fetchPortableExpenses(owner, emptyLedger)).toEqual(
        await fetchPortableExpenses(owner, ledger),
      );
    },
  );

  test('importing an export into its own ledger adds nothing', async () => {
    const { owner, ledger } = await createVariedLedger();

    const result = await importFile(owner, ledger, await exportLedger(owner, ledger));

    expect(result.expenseCount).toBe(0);
  });
});
