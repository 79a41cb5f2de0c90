import { expect, test } from 'vitest';
import {
  createExpense,
  createGroupFixture,
  createPersonalFixture,
  describeResponse,
  fetchChanges,
} from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test("replaces a day's cover for every member", async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const path = `/ledgers/${ledger.id}/day-covers/2026-05-15`;
  await owner.put(path, { expenseId: (await createExpense(owner, ledger)).id }).expect(200);
  const { id: expenseId } = await createExpense(owner, ledger);
  const { cursor } = await fetchChanges(owner, ledger);

  await member.put(path, { expenseId }).expect(200);

  expect((await fetchChanges(owner, ledger, { cursor })).dayCovers).toEqual([
    { ledgerId: ledger.id, date: '2026-05-15', expenseId },
  ]);
});

test('refuses an expense of another day', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { id: expenseId } = await createExpense(user, ledger);

  const response = await user.put(`/ledgers/${ledger.id}/day-covers/2026-05-14`, { expenseId });

  expect(describeResponse(response)).toBe('404 expense_not_found');
});
