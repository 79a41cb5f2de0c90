import { createSyncFixture, type SyncFixture } from '../../test/fakes/sync-fixture';
import { PREPARED_PHOTO } from '../../test/fakes/test-device';

const TEN_DOLLARS = { amount: '10.00', currency: 'USD' } as const;

async function cacheDollarRate(
  { device, server }: SyncFixture,
  rate: string,
  fetchedAt = '2026-05-14T00:00:00.000Z',
) {
  server.database.rates = [{ pair: 'USD/KRW', rate, fetchedAt }];
  await device.account.context.rateCache.refresh();
}

test.each([
  ['10.00', '13500'],
  ['1.15', '1553'],
])(
  '%s USD at a rate of 1350 that was cached before a restart is %s KRW',
  async (amount, expectedAmount) => {
    const fixture = await createSyncFixture();
    await cacheDollarRate(fixture, '1350');
    fixture.device.network.setOnline(false);
    await fixture.device.restart();

    const expense = await fixture.device.saveExpense({ amount, currency: 'USD' });

    expect(expense).toMatchObject({ fxRate: '1350', amountInLedgerCurrency: expectedAmount });
  },
);

test('an expense without a cached rate is pending until the server has converted it', async () => {
  const { device, ledger } = await createSyncFixture();
  const expense = await device.saveExpense(TEN_DOLLARS);
  await device.sync();
  expect(await device.listExpenses()).toMatchObject([
    { fxRate: null, amountInLedgerCurrency: null },
  ]);

  ledger.putExpense({ ...expense, fxRate: '1350', amountInLedgerCurrency: '13500' });
  await device.sync();

  expect(await device.listExpenses()).toMatchObject([{ amountInLedgerCurrency: '13500' }]);
});

test('a typed rate is remembered for the next expense', async () => {
  const fixture = await createSyncFixture();
  await cacheDollarRate(fixture, '1350');
  await fixture.device.saveExpense({ ...TEN_DOLLARS, typedRate: '1400' });
  await fixture.device.restart();

  expect(await fixture.device.saveExpense(TEN_DOLLARS)).toMatchObject({ fxRate: '1400' });
});

test('a newer server rate replaces a typed rate', async () => {
  const fixture = await createSyncFixture();
  await fixture.device.saveExpense({ ...TEN_DOLLARS, typedRate: '1400' });

  await cacheDollarRate(fixture, '1360', '2026-05-16T00:00:00.000Z');

  expect(await fixture.device.saveExpense(TEN_DOLLARS)).toMatchObject({ fxRate: '1360' });
});

test('an edit of the amount keeps the saved rate', async () => {
  const fixture = await createSyncFixture();
  await cacheDollarRate(fixture, '1350');
  const expense = await fixture.device.saveExpense(TEN_DOLLARS);
  await cacheDollarRate(fixture, '1500');

  const edited = await fixture.device.account.expenses.updateExpense(expense, { amount: '20' });

  expect(edited).toMatchObject({ amount: '20.00', amountInLedgerCurrency: '27000' });
});

test.each([
  ['10.50', 'amount_precision'],
  ['0', 'amount_range'],
  ['1000000000000', 'amount_range'],
])('%s KRW is rejected with %s', async (amount, code) => {
  const { device } = await createSyncFixture();

  await expect(device.saveExpense({ amount })).rejects.toMatchObject({ code });
});

test('an edit keeps a field that another device changed while the form was open', async () => {
  const { device, ledger, putServerExpense } = await createSyncFixture();
  const original = putServerExpense();
  putServerExpense({ ...original, note: 'from the other device' });
  await device.sync();

  await device.account.expenses.updateExpense(original, { note: original.note, amount: '9000' });
  await device.sync();

  expect(ledger.listRows('expenses')).toMatchObject([
    { note: 'from the other device', amount: '9000' },
  ]);
});

test('an edit that changes nothing queues nothing', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  const expense = putServerExpense();
  await device.sync();

  await device.account.expenses.updateExpense(expense, { amount: expense.amount, media: null });

  expect(device.state.queue).toEqual([]);
});

test('an edit of an expense that was deleted meanwhile rejects', async () => {
  const { device, ledger, putServerExpense } = await createSyncFixture();
  const expense = putServerExpense();
  ledger.deleteRow('expense', expense.id);
  await device.sync();

  const edit = device.account.expenses.updateExpense(expense, { amount: '9000' });

  await expect(edit).rejects.toMatchObject({ code: 'expense_not_found' });
});

test('a moved expense takes the category of the same name and is converted again', async () => {
  const fixture = await createSyncFixture();
  const { device } = fixture;
  await cacheDollarRate(fixture, '1350');
  const group = await fixture.addGroup({ currency: 'USD' });
  const expense = await device.saveExpense({ amount: '13500' });

  await device.account.expenses.updateExpense(expense, { ledgerId: group.id });

  expect(await device.listExpenses()).toEqual([]);
  expect(await device.listExpenses(group.id)).toMatchObject([
    { categoryId: device.getCategoryId('cafe', group.id), amountInLedgerCurrency: '10.00' },
  ]);
});

test('replacing the photo gives the expense a new media key', async () => {
  const { device, ledger } = await createSyncFixture();
  const expense = await device.saveExpense({ media: PREPARED_PHOTO });

  const edited = await device.account.expenses.updateExpense(expense, { media: PREPARED_PHOTO });
  await device.sync();

  expect(edited.media?.key).not.toBe(expense.media?.key);
  expect(ledger.listRows('expenses')).toMatchObject([{ media: { key: edited.media?.key } }]);
});

test('the last day cover that was set offline applies', async () => {
  const { device, ledger } = await createSyncFixture();
  const [first, second] = [await device.saveExpense(), await device.saveExpense()];

  await device.account.expenses.setDayCover(first);
  await device.account.expenses.setDayCover(second);

  expect(device.view.getDayCovers(ledger.id)).toMatchObject([{ expenseId: second.id }]);
});
