import { packExpense } from '@daytile/domain/packed-expenses';
import { expect, test } from 'vitest';
import { packedExpenseListSchema } from '../../src/modules/expenses/schemas';
import {
  createExpense,
  createGroupFixture,
  createPersonalFixture,
} from '../support/ledger-fixtures';
import { createPhotoInput } from '../support/media-files';
import { setUpTestServer } from '../support/test-server';
import type { TestUser } from '../support/test-user';

const server = await setUpTestServer();

async function fetchPackedExpenses(user: TestUser, query: Record<string, string>) {
  const { body } = await user.get('/expenses/packed').query(query).expect(200);
  return packedExpenseListSchema.parse(body).expenses;
}

test('returns the sent fields in the positions that the device stores', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const fields = {
    payerId: member.id,
    amount: '10.00',
    currency: 'USD',
    fxRate: '1350',
    note: '"라떼", \\ [1]',
    lat: 37.566535,
    lng: 126.977969,
    placeLabel: 'Seoul',
  } as const;
  const expense = await createExpense(owner, ledger, { ...fields, media: createPhotoInput() });

  const rows = await fetchPackedExpenses(member, { ledgerId: ledger.id });

  expect(rows).toEqual([packExpense({ ...expense, ...fields })]);
});

test('includes both ends of the date range', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger, { date: '2026-03-31' });
  const last = await createExpense(user, ledger, { date: '2026-04-30' });
  const first = await createExpense(user, ledger, { date: '2026-04-01' });
  await createExpense(user, ledger, { date: '2026-05-01' });
  const query = { ledgerId: ledger.id, from: '2026-04-01', to: '2026-04-30' };

  expect(await fetchPackedExpenses(user, query)).toEqual([first, last].map(packExpense));
});

test('returns an empty list for a ledger without expenses', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  expect(await fetchPackedExpenses(user, { ledgerId: ledger.id })).toEqual([]);
});
