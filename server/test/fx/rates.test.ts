import { sumAmounts } from '@daytile/domain/money';
import { beforeEach, expect, test } from 'vitest';
import { fxRates } from '../../src/db/schema/fx-rates';
import { convertPendingExpensesJob } from '../../src/modules/fx/jobs';
import { importRates } from '../../src/modules/fx/service';
import {
  createExpense,
  createPersonalFixture,
  createRule,
  fetchChanges,
  fetchExpenses,
  fetchLedger,
} from '../support/ledger-fixtures';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const { db, clock } = server.dependencies;

const TEN_DOLLARS = { amount: '10.00', currency: 'USD' } as const;

async function importRate(pair: string, rate: string): Promise<void> {
  await importRates(db, [{ pair, rate }], clock.getNow());
}

beforeEach(async () => {
  await db.delete(fxRates);
});

test('serves the latest imported rate of a pair', async () => {
  const { user } = await createPersonalFixture(server);
  await importRate('USD/KRW', '1300');

  await importRate('USD/KRW', '1350');

  expect((await user.get('/fx')).body).toEqual({
    rates: [{ pair: 'USD/KRW', rate: '1350', fetchedAt: TEST_START_TIME }],
  });
});

test('converts an expense without a rate at the stored rate', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await importRate('USD/KRW', '1350');

  expect((await createExpense(user, ledger, TEN_DOLLARS)).amountInLedgerCurrency).toBe('13500');
});

test("prefers the device's rate to the stored rate", async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await importRate('USD/KRW', '1350');

  expect(
    (await createExpense(user, ledger, { ...TEN_DOLLARS, fxRate: '1300' })).amountInLedgerCurrency,
  ).toBe('13000');
});

test('derives a cross rate when an edit changes the currency', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await importRate('USD/KRW', '1350');
  await importRate('USD/JPY', '150');
  const { id } = await createExpense(user, ledger);

  const response = await user.patch(`/expenses/${id}`, { currency: 'JPY' });

  expect(response.body).toMatchObject({ fxRate: '9', amountInLedgerCurrency: '40500' });
});

test('totals 18,000 KRW once an import converts the pending 10.00 USD', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger);
  const pendingExpense = await createExpense(user, ledger, TEN_DOLLARS);

  await importRate('USD/KRW', '1350');

  const amounts = (await fetchExpenses(user, ledger)).flatMap(
    ({ amountInLedgerCurrency }) => amountInLedgerCurrency ?? [],
  );
  expect(pendingExpense.amountInLedgerCurrency).toBeNull();
  expect(sumAmounts(amounts, 'KRW')).toBe('18000');
});

test('reports only the converted expenses in the feed', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { id } = await createExpense(user, ledger, TEN_DOLLARS);
  await createExpense(user, ledger, { ...TEN_DOLLARS, fxRate: '1300' });
  await createExpense(user, ledger, { currency: 'EUR' });
  const { cursor } = await fetchChanges(user, ledger);

  await importRate('USD/KRW', '1350');

  expect((await fetchChanges(user, ledger, { cursor })).expenses).toMatchObject([
    { id, fxRate: '1350' },
  ]);
});

test('does not change the version of a ledger whose pending rate is still missing', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger, { currency: 'EUR' });
  const { version } = await fetchLedger(user, ledger);

  await importRate('USD/KRW', '1350');

  expect((await fetchLedger(user, ledger)).version).toBe(version);
});

test('converts in the job what an interrupted import left pending', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger, TEN_DOLLARS);
  await db.insert(fxRates).values({ pair: 'USD/KRW', rate: '1350', fetchedAt: clock.getNow() });

  await convertPendingExpensesJob.run(server.dependencies);

  expect(await fetchExpenses(user, ledger)).toMatchObject([{ amountInLedgerCurrency: '13500' }]);
});

test('converts an occurrence at the rate of its generation', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const rule = await createRule(user, ledger, TEN_DOLLARS);
  await importRate('USD/KRW', '1350');

  await user.post(`/recurring/${rule.id}/generate`, { throughDate: '2026-05-15' }).expect(200);

  expect(await fetchExpenses(user, ledger)).toMatchObject([{ amountInLedgerCurrency: '13500' }]);
});
