import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { ledgers } from '../../src/db/schema/ledgers';
import { resetSyncEpoch } from '../../src/modules/changes/epoch';
import type { ChangesPage } from '../../src/modules/changes/schemas';
import {
  createCategory,
  createExpense,
  createExpenseInput,
  createGroupFixture,
  createPersonalFixture,
  fetchChanges,
  fetchLedger,
  postBatch,
  type TestLedger,
} from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';
import type { TestUser } from '../support/test-user';

const server = await setUpTestServer();

/** The rows of one batch share a version. */
async function createExpensesInOneBatch(
  user: TestUser,
  ledger: TestLedger,
  count: number,
): Promise<string[]> {
  const inputs = Array.from({ length: count }, () => createExpenseInput(ledger));
  await postBatch(
    user,
    inputs.map((expense) => ({ type: 'create', expense })),
  );
  return inputs.map(({ id }) => id).sort();
}

async function fetchPages(
  user: TestUser,
  ledger: TestLedger,
  limit: number,
  cursor?: string,
): Promise<ChangesPage[]> {
  const page = await fetchChanges(user, ledger, { limit, cursor });
  return page.hasMore ? [page, ...(await fetchPages(user, ledger, limit, page.cursor))] : [page];
}

function listExpenseIds(pages: ChangesPage[]): string[] {
  return pages.flatMap(({ expenses }) => expenses.map(({ id }) => id)).sort();
}

test('returns no rows after the latest cursor', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger);
  const { cursor } = await fetchChanges(user, ledger);

  const page = await fetchChanges(user, ledger, { cursor });

  expect(page).toMatchObject({
    cursor,
    hasMore: false,
    isReset: false,
    expenses: [],
    categories: [],
  });
});

test("returns only another member's new expense after a cursor", async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  await createExpense(owner, ledger);
  const { cursor } = await fetchChanges(owner, ledger);

  const expense = await createExpense(member, ledger);

  expect((await fetchChanges(owner, ledger, { cursor })).expenses).toEqual([expense]);
});

test('returns a tombstone without content for a deleted expense', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { id } = await createExpense(user, ledger);
  const { cursor } = await fetchChanges(user, ledger);

  await user.delete(`/expenses/${id}`).expect(204);

  const response = await user.get(`/ledgers/${ledger.id}/changes`).query({ cursor });
  expect(response.body).toHaveProperty('tombstones', [{ entity: 'expense', id }]);
});

describe('paging', () => {
  test('returns each row once when many share a version', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const ids = await createExpensesInOneBatch(user, ledger, 9);

    const pages = await fetchPages(user, ledger, 3);

    expect(pages).toHaveLength(3);
    expect(listExpenseIds(pages)).toEqual(ids);
  });

  test('counts expenses and tombstones together', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const ids = await createExpensesInOneBatch(user, ledger, 7);
    await postBatch(
      user,
      ids.slice(3).map((id) => ({ type: 'delete', id })),
    );

    const pages = await fetchPages(user, ledger, 2);

    expect(pages.map(({ expenses, tombstones }) => [expenses.length, tombstones.length])).toEqual([
      [2, 0],
      [1, 1],
      [0, 2],
      [0, 1],
    ]);
  });

  test('returns every category on the first page only', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createExpensesInOneBatch(user, ledger, 3);
    await createCategory(user, ledger);

    const pages = await fetchPages(user, ledger, 1);

    expect(pages.map(({ categories }) => categories.length)).toEqual([11, 0, 0]);
  });

  test('returns a row again when it changes after its page', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const [firstId] = await createExpensesInOneBatch(user, ledger, 3);
    const { cursor } = await fetchChanges(user, ledger, { limit: 2 });

    await user.patch(`/expenses/${firstId}`, { note: 'Edited' }).expect(200);

    const pages = await fetchPages(user, ledger, 1, cursor);
    expect(pages.at(-1)?.expenses).toMatchObject([{ id: firstId, note: 'Edited' }]);
  });

  test('skips no row that is written while a device pulls', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const writes = Promise.all(
      Array.from({ length: 40 }, (_, index) => createExpense(index % 2 ? owner : member, ledger)),
    );
    const pages: ChangesPage[] = [];

    for (let count = 0; count < 10; count += 1)
      pages.push(await fetchChanges(owner, ledger, { cursor: pages.at(-1)?.cursor }));
    const expenses = await writes;
    pages.push(await fetchChanges(owner, ledger, { cursor: pages.at(-1)?.cursor }));

    expect(listExpenseIds(pages)).toEqual(expenses.map(({ id }) => id).sort());
  });
});

describe('after a restore', () => {
  const { db, clock } = server.dependencies;

  test('starts again for a cursor of an earlier epoch', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const expense = await createExpense(user, ledger);
    const { cursor } = await fetchChanges(user, ledger);

    await resetSyncEpoch(db, clock.getNow());

    expect(await fetchChanges(user, ledger, { cursor })).toMatchObject({
      isReset: true,
      expenses: [expense],
    });
  });

  test('continues normally from the cursor of the new epoch', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await resetSyncEpoch(db, clock.getNow());
    const { cursor } = await fetchChanges(user, ledger);

    const expense = await createExpense(user, ledger);

    expect(await fetchChanges(user, ledger, { cursor })).toMatchObject({
      isReset: false,
      expenses: [expense],
    });
  });

  test('gives the ledger a version that no device has seen', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createExpense(user, ledger);
    const { version } = await fetchLedger(user, ledger);
    await db
      .update(ledgers)
      .set({ version: version - 1 })
      .where(eq(ledgers.id, ledger.id));

    await resetSyncEpoch(db, clock.getNow());

    expect((await fetchLedger(user, ledger)).version).toBeGreaterThan(version);
  });

  test('starts again for a cursor that is ahead of the ledger, without an epoch reset', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createExpense(user, ledger);
    const { cursor } = await fetchChanges(user, ledger);

    await db.update(ledgers).set({ version: ledger.version }).where(eq(ledgers.id, ledger.id));

    expect((await fetchChanges(user, ledger, { cursor })).isReset).toBe(true);
  });
});

test('starts again for an unreadable cursor', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  const page = await fetchChanges(user, ledger, { cursor: 'not.a.cursor' });

  expect(page.isReset).toBe(true);
  expect(page.categories).toHaveLength(10);
});

describe('skipHistory', () => {
  test('counts the existing expenses by month instead of returning them', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    for (const date of ['2026-03-01', '2026-03-31', '2026-05-15'])
      await createExpense(user, ledger, { date });

    const response = await user.get(`/ledgers/${ledger.id}/changes?skipHistory=true`).expect(200);

    expect(response.body).toMatchObject({
      expenses: [],
      categories: { length: 10 },
      skippedMonths: [
        { month: '2026-05', expenseCount: 1 },
        { month: '2026-03', expenseCount: 2 },
      ],
    });
  });

  test('skips nothing after a usable cursor', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const path = `/ledgers/${ledger.id}/changes?skipHistory=true`;
    await createExpense(user, ledger);
    const { cursor } = (await user.get(path).expect(200)).body as ChangesPage;
    const expense = await createExpense(user, ledger);

    const response = await user.get(path).query({ cursor }).expect(200);

    expect(response.body).toHaveProperty('expenses', [expense]);
  });
});
