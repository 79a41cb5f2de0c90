import { expect, test } from 'vitest';
import { createPersonalFixture, describeResponse, fetchChanges } from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test("keeps an earlier month's budget when a later one is set", async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await user
    .put(`/ledgers/${ledger.id}/budgets/2026-04`, { amount: '800000', categoryAmounts: [] })
    .expect(200);

  await user
    .put(`/ledgers/${ledger.id}/budgets/2026-05`, { amount: null, categoryAmounts: [] })
    .expect(200);

  const { budgets } = await fetchChanges(user, ledger);
  expect(Object.fromEntries(budgets.map(({ month, amount }) => [month, amount]))).toEqual({
    '2026-04': '800000',
    '2026-05': null,
  });
});

test('replaces the budget of the same month', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const path = `/ledgers/${ledger.id}/budgets/2026-05`;
  const budget = {
    amount: '900000',
    categoryAmounts: [{ categoryId: ledger.categoryIds.cafe, amount: '50000' }],
  };
  await user.put(path, { amount: '800000', categoryAmounts: [] }).expect(200);
  const { cursor } = await fetchChanges(user, ledger);

  await user.put(path, budget).expect(200);

  expect((await fetchChanges(user, ledger, { cursor })).budgets).toEqual([
    { ledgerId: ledger.id, month: '2026-05', ...budget },
  ]);
});

test("refuses an amount with more decimals than the ledger's currency", async () => {
  const { user, ledger } = await createPersonalFixture(server);

  const response = await user.put(`/ledgers/${ledger.id}/budgets/2026-05`, {
    amount: '10.50',
    categoryAmounts: [],
  });

  expect(describeResponse(response)).toBe('422 amount_precision');
});

test('refuses two amounts for one category', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const entry = { categoryId: ledger.categoryIds.cafe, amount: '50000' };

  const response = await user.put(`/ledgers/${ledger.id}/budgets/2026-05`, {
    amount: null,
    categoryAmounts: [entry, entry],
  });

  expect(describeResponse(response)).toBe('400 invalid_request');
});

test("drops a category's amount when the category is deleted", async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { cafe, food } = ledger.categoryIds;
  const categoryAmounts = [cafe, food].map((categoryId) => ({ categoryId, amount: '50000' }));
  await user
    .put(`/ledgers/${ledger.id}/budgets/2026-05`, { amount: null, categoryAmounts })
    .expect(200);
  const { cursor } = await fetchChanges(user, ledger);

  await user.delete(`/categories/${cafe}`).expect(204);

  expect((await fetchChanges(user, ledger, { cursor })).budgets).toMatchObject([
    { categoryAmounts: [{ categoryId: food }] },
  ]);
});

test('drops the amount of a category that was deleted before the budget arrived', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const categoryAmounts = [{ categoryId: ledger.categoryIds.cafe, amount: '50000' }];
  await user.delete(`/categories/${ledger.categoryIds.cafe}`).expect(204);

  const response = await user.put(`/ledgers/${ledger.id}/budgets/2026-05`, {
    amount: '900000',
    categoryAmounts,
  });

  expect(response.body).toMatchObject({ amount: '900000', categoryAmounts: [] });
});
