import { sumAmounts } from '@daytile/domain/money';
import { expect, onTestFinished, test, vi } from 'vitest';

import type { Expense } from '@/api/types';

import { resetSyncEpoch } from '../../server/src/modules/changes/epoch';
import { importRates } from '../../server/src/modules/fx/service';
import { generateDueOccurrences } from '../../server/src/modules/recurring/generation';
import {
  createRule,
  fetchExpenses,
  fetchPersonalLedger,
} from '../../server/test/support/ledger-fixtures';
import { setUpTestServer } from '../../server/test/support/test-server';
import { createTestUser, type TestUser } from '../../server/test/support/test-user';
import type { TestDevice } from '../fakes/test-device';
import { createSignedInDevice } from './device-fixtures';

const server = await setUpTestServer();
const { db } = server.dependencies;

async function openDevice(user: TestUser): Promise<TestDevice> {
  const device = await createSignedInDevice(server, user);
  onTestFinished(() => device.session.close());
  return device;
}

async function createFixture() {
  const user = await createTestUser(server);
  return { user, ledger: await fetchPersonalLedger(user), device: await openDevice(user) };
}

function sumConverted(expenses: Expense[]): string {
  return sumAmounts(
    expenses.map(({ amountInLedgerCurrency }) => amountInLedgerCurrency ?? '0'),
    'KRW',
  );
}

test('4,500 KRW and 10.00 USD saved with no rate total 4,500 offline and 18,000 after reconnecting', async () => {
  const { device } = await createFixture();
  await device.saveExpense();
  await device.saveExpense({ amount: '10.00', currency: 'USD' });
  expect(sumConverted(await device.listExpenses())).toBe('4500');
  await importRates(db, [{ pair: 'USD/KRW', rate: '1350' }], server.clock.getNow());

  await device.sync();

  expect(sumConverted(await device.listExpenses())).toBe('18000');
});

test('two expenses of the largest amount keep their exact total', async () => {
  const { device } = await createFixture();

  await device.saveExpense({ amount: '999999999999' });
  await device.saveExpense({ amount: '999999999999' });
  await device.sync();

  expect(sumConverted(await device.listExpenses())).toBe('1999999999998');
});

test('a date picked in America/Los_Angeles is stored and counted as that date', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  onTestFinished(() => void vi.unstubAllEnvs());
  const { device, ledger } = await createFixture();

  await device.saveExpense({ date: '2026-09-01' });
  await device.sync();

  const september = await device.account.expenses.loadExpenses(ledger.id, {
    from: '2026-09-01',
    to: '2026-09-30',
  });
  expect(september).toMatchObject([{ date: '2026-09-01' }]);
});

test('two devices and the server job generate one expense for one due date', async () => {
  const { user, ledger, device } = await createFixture();
  await createRule(user, ledger, { startDate: '2026-05-01' });
  const secondDevice = await openDevice(user);
  await device.sync();

  await Promise.all([
    device.sync(),
    secondDevice.sync(),
    generateDueOccurrences(db, server.clock.getNow()),
  ]);

  expect(await fetchExpenses(user, ledger)).toHaveLength(1);
});

test('a deleted occurrence stays deleted when a stale device generates it', async () => {
  const { user, ledger, device } = await createFixture();
  await createRule(user, ledger, { startDate: '2026-05-01' });
  const staleDevice = await openDevice(user);
  await device.sync();
  for (const occurrence of await device.listExpenses())
    await device.account.expenses.deleteExpense(occurrence);
  await device.restart();
  await device.sync();
  expect(await staleDevice.listExpenses()).toHaveLength(1);

  await staleDevice.sync();

  expect(await staleDevice.listExpenses()).toEqual([]);
  expect(await fetchExpenses(user, ledger)).toEqual([]);
});

test('a queued Café expense is stored in Other when another device deleted Café', async () => {
  const { user, ledger, device } = await createFixture();
  await device.saveExpense({ categoryId: ledger.categoryIds.cafe });
  await user.delete(`/categories/${ledger.categoryIds.cafe}`).expect(204);

  await device.sync();

  expect(await fetchExpenses(user, ledger)).toMatchObject([
    { categoryId: ledger.categoryIds.other },
  ]);
});

test('offline edits of different fields on two devices both survive', async () => {
  const { user, ledger, device } = await createFixture();
  const expense = await device.saveExpense();
  await device.sync();
  const secondDevice = await openDevice(user);
  await device.account.expenses.updateExpense(expense, { amount: '9000' });
  await secondDevice.account.expenses.updateExpense(expense, { note: 'latte' });

  await Promise.all([device.sync(), secondDevice.sync()]);

  expect(await fetchExpenses(user, ledger)).toMatchObject([{ amount: '9000', note: 'latte' }]);
});

test("a queued expense is converted again when another device changed the ledger's currency", async () => {
  const { user, ledger, device } = await createFixture();
  await device.saveExpense({ amount: '4500', currency: 'KRW' });
  await user.patch('/profile', { defaultCurrency: 'CHF' }).expect(200);

  await device.sync();

  expect(await fetchExpenses(user, ledger)).toMatchObject([{ amount: '4500', fxRate: null }]);
});

test('a device keeps its rows and its queue across an epoch reset', async () => {
  const { device } = await createFixture();
  await device.saveExpense({ date: '2025-01-10' });
  await device.sync();
  await device.saveExpense();
  await resetSyncEpoch(db, server.clock.getNow());

  await device.sync();

  expect(await device.listExpenses()).toHaveLength(2);
});

test('a live device receives the save of another through the long poll', async () => {
  const { user, device } = await createFixture();
  const secondDevice = await openDevice(user);
  device.stores.startLiveSync();
  secondDevice.stores.startLiveSync();

  const { id } = await device.saveExpense();

  await expect.poll(() => secondDevice.listExpenses(), { timeout: 20_000 }).toMatchObject([{ id }]);
});
