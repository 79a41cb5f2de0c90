import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCsv, importFile, postImportFile } from '../support/import-files';
import {
  createExpense,
  createGroupFixture,
  createPersonalFixture,
  describeResponse,
  fetchCategories,
  fetchChanges,
  fetchExpenses,
} from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

const HEADER = 'Date,Category,Amount,Note';
const LATTE_LINE = '2025-07-21,Café,4500,Latte';
const FILE = createCsv(HEADER, LATTE_LINE, '2025-07-22,Pets,8000,Cat food');

describe('confirmation', () => {
  test("delivers the expenses and the new category to another member's pull", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const { cursor } = await fetchChanges(member, ledger);

    await importFile(owner, ledger, FILE);

    const { expenses, categories } = await fetchChanges(member, ledger, { cursor });
    expect(expenses.map(({ note }) => note).sort()).toEqual(['Cat food', 'Latte']);
    expect(categories).toMatchObject([{ name: 'Pets' }]);
  });

  test('lists the import under its file name', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    await importFile(user, ledger, FILE);

    const response = await user.get(`/imports?ledgerId=${ledger.id}`);
    expect(response.body).toMatchObject({ imports: [{ fileName: '가계부.csv', expenseCount: 2 }] });
  });

  test('answers a retry with the first result', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const id = randomUUID();
    await postImportFile(user, '/imports', ledger, FILE).field('id', id);

    const response = await postImportFile(user, '/imports', ledger, FILE).field('id', id);

    expect(response.body).toMatchObject({ id, expenseCount: 2 });
  });

  test('writes nothing when its last statement fails', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await server.dependencies.pool.query(
      `alter table imports add check (ledger_id <> '${ledger.id}')`,
    );

    await postImportFile(user, '/imports', ledger, FILE).expect(500);

    expect(await fetchExpenses(user, ledger)).toEqual([]);
    expect(await fetchCategories(user, ledger)).toHaveLength(10);
  });

  test('refuses a file with an open question', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    const response = await postImportFile(
      user,
      '/imports',
      ledger,
      createCsv(HEADER, '01/02/2025,Food,1,'),
    );

    expect(describeResponse(response)).toBe('422 import_ambiguous');
  });

  test('refuses a user whose access has expired', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    server.clock.advanceBy({ days: 8 });

    expect(describeResponse(await postImportFile(user, '/imports', ledger, FILE))).toBe(
      '402 access_expired',
    );
  });
});

describe('duplicates', () => {
  test('two simultaneous imports of one file add its rows once', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    await Promise.all([importFile(user, ledger, FILE), importFile(user, ledger, FILE)]);

    expect(await fetchExpenses(user, ledger)).toHaveLength(2);
  });

  test('two equal rows in one file stay two', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    expect(await importFile(user, ledger, createCsv(HEADER, LATTE_LINE, LATTE_LINE))).toMatchObject(
      { expenseCount: 2 },
    );
  });

  test('a later export of the same history adds only its new rows', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await importFile(user, ledger, createCsv(HEADER, LATTE_LINE));

    expect(await importFile(user, ledger, createCsv(HEADER, LATTE_LINE, LATTE_LINE))).toMatchObject(
      { expenseCount: 1 },
    );
  });

  test('a second import adds nothing after the expenses were edited', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await importFile(user, ledger, FILE);
    for (const { id } of await fetchExpenses(user, ledger)) {
      await user.patch(`/expenses/${id}`, { note: 'Edited' }).expect(200);
    }

    expect(await importFile(user, ledger, FILE)).toMatchObject({ expenseCount: 0 });
  });

  test('skips a row that equals an expense entered by hand', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createExpense(user, ledger, { date: '2025-07-21', note: 'Latte' });

    expect(await importFile(user, ledger, FILE)).toMatchObject({ expenseCount: 1 });
  });
});

describe('undo', () => {
  test("sends tombstones for a member's imported expenses and their unused category", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await createExpense(owner, ledger);
    const { id } = await importFile(member, ledger, FILE);
    const { cursor } = await fetchChanges(owner, ledger);

    await member.delete(`/imports/${id}`).expect(204);

    const { tombstones } = await fetchChanges(owner, ledger, { cursor });
    expect(tombstones.map(({ entity }) => entity).sort()).toEqual([
      'category',
      'expense',
      'expense',
    ]);
  });

  test('keeps a created category that another expense uses', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const { id } = await importFile(user, ledger, FILE);
    const categoryId = (await fetchCategories(user, ledger)).at(-1)?.id;
    await createExpense(user, ledger, { categoryId });

    await user.delete(`/imports/${id}`).expect(204);

    expect(await fetchExpenses(user, ledger)).toMatchObject([{ categoryId }]);
  });

  test('lets the file import again', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const { id } = await importFile(user, ledger, FILE);
    await user.delete(`/imports/${id}`).expect(204);

    expect(await importFile(user, ledger, FILE)).toMatchObject({ expenseCount: 2 });
  });

  test("refuses a member who undoes another author's import", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const { id } = await importFile(owner, ledger, FILE);

    expect(describeResponse(await member.delete(`/imports/${id}`))).toBe('403 forbidden');
  });
});
