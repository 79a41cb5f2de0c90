import type { Failure } from '../../test/fakes/api/fake-api-server';
import { createSyncFixture } from '../../test/fakes/sync-fixture';
import { listFailedCreations } from './mutations';

const BATCH_ROUTE = 'POST /expenses/batch';

test('consecutive expense mutations travel in one batch', async () => {
  const { device, server } = await createSyncFixture();
  const expense = await device.saveExpense();
  await device.account.expenses.updateExpense(expense, { note: 'latte' });
  await device.saveExpense();

  await device.sync();

  expect(server.listRequests(BATCH_ROUTE)).toMatchObject([
    { body: { mutations: [{ type: 'create' }, { type: 'update' }, { type: 'create' }] } },
  ]);
});

test('a new category is sent before the expense that uses it', async () => {
  const { device, server, ledger } = await createSyncFixture();
  const fields = {
    name: 'Pets',
    color: '#0D9488',
    icon: 'paw-print',
    defaultFixed: false,
  } as const;
  const categoryId = await device.account.categories.createCategory(ledger.id, fields);
  await device.saveExpense({ categoryId });
  server.requests.length = 0;

  await device.sync();

  expect(server.requests.slice(0, 2).map(({ route }) => route)).toEqual([
    'POST /categories',
    BATCH_ROUTE,
  ]);
});

test('a batch whose response was lost is repeated with the same idempotency keys after a restart', async () => {
  const { device, server } = await createSyncFixture();
  await device.saveExpense();
  server.injectFailure(BATCH_ROUTE, 'lost-response');
  await Promise.allSettled([device.sync()]);

  await device.restart();
  await device.sync();

  const [first, second] = server.listRequests(BATCH_ROUTE);
  expect(second).toEqual(first);
  expect(await device.listExpenses()).toHaveLength(1);
});

test.each<[string, Failure]>([
  ['a lost request', 'lost-request'],
  ['a 403 page of a proxy', 'proxy-page'],
  ['status 408', { status: 408, code: 'unavailable' }],
  ['status 429', { status: 429, code: 'rate_limited' }],
  ['status 500', { status: 500, code: 'internal_error' }],
])('%s leaves the expense pending', async (_name, failure) => {
  const { device, server } = await createSyncFixture();
  await device.saveExpense();
  server.injectFailure(BATCH_ROUTE, failure);

  await expect(device.sync()).rejects.toThrow();

  expect(device.state.queue).toMatchObject([{ status: 'pending' }]);
});

test('an accepted mutation stays queued until a pull has stored its result', async () => {
  const { device, server } = await createSyncFixture();
  const expense = await device.saveExpense();
  server.injectFailure('GET /ledgers', 'lost-request');
  await Promise.allSettled([device.sync()]);

  await device.restart();

  expect(await device.listExpenses()).toEqual([expense]);
});

test('changes of other devices arrive while the push keeps failing', async () => {
  const { device, server, putServerExpense } = await createSyncFixture();
  await device.saveExpense();
  putServerExpense();
  server.injectFailure(BATCH_ROUTE, { status: 500, code: 'internal_error' });

  await Promise.allSettled([device.sync()]);

  expect(await device.listExpenses()).toHaveLength(2);
});

test('a batch that is too large is sent in smaller ones', async () => {
  const { device, server, ledger } = await createSyncFixture();
  for (let count = 0; count < 5; count += 1) await device.saveExpense();
  server.injectFailure(BATCH_ROUTE, { status: 413, code: 'payload_too_large' }, 2);

  await device.sync();

  expect(ledger.listRows('expenses')).toHaveLength(5);
});

test('an edit that is refused with 403 is reverted with a notice', async () => {
  const { device, server, putServerExpense } = await createSyncFixture();
  const expense = putServerExpense();
  await device.sync();
  await device.account.expenses.updateExpense(expense, { amount: '9000' });
  server.database.expenseRefusals.set(expense.id, { status: 403, code: 'forbidden' });

  await device.sync();

  expect(await device.listExpenses()).toEqual([expense]);
  expect(device.notices).toEqual([{ type: 'change-reverted', code: 'forbidden' }]);
});

test('a deletion on another device beats a queued edit, with a notice', async () => {
  const { device, server, ledger, putServerExpense } = await createSyncFixture();
  const expense = putServerExpense();
  await device.sync();
  await device.account.expenses.updateExpense(expense, { amount: '9000' });
  ledger.deleteRow('expense', expense.id);
  server.database.expenseRefusals.set(expense.id, { status: 404, code: 'expense_not_found' });

  await device.sync();

  expect(await device.listExpenses()).toEqual([]);
  expect(device.notices).toEqual([{ type: 'change-reverted', code: 'expense_not_found' }]);
});

test('deleting an expense that is already deleted gives no notice', async () => {
  const { device, server, putServerExpense } = await createSyncFixture();
  const expense = putServerExpense();
  await device.sync();
  await device.account.expenses.deleteExpense(expense);
  server.database.expenseRefusals.set(expense.id, { status: 404, code: 'expense_not_found' });

  await device.restart();
  await device.sync();

  expect(device.state.queue).toEqual([]);
  expect(device.notices).toEqual([]);
});

describe('a refused creation', () => {
  async function createRefusalFixture() {
    const fixture = await createSyncFixture();
    const expense = await fixture.device.saveExpense();
    fixture.server.database.expenseRefusals.set(expense.id, {
      status: 402,
      code: 'access_expired',
    });
    return { ...fixture, expense };
  }

  test('moves to the failed list, which survives a restart', async () => {
    const { device, expense } = await createRefusalFixture();

    await device.sync();
    await device.restart();

    expect(listFailedCreations(device.state.queue)).toMatchObject([
      { mutation: { row: expense }, failureCode: 'access_expired' },
    ]);
    expect(await device.listExpenses()).toEqual([]);
  });

  test('does not block the mutations behind it', async () => {
    const { device, ledger } = await createRefusalFixture();
    const { id } = await device.saveExpense();

    await device.sync();

    expect(ledger.listRows('expenses')).toMatchObject([{ id }]);
  });

  test('takes the edits that were queued behind it', async () => {
    const { device, expense } = await createRefusalFixture();
    await device.account.expenses.updateExpense(expense, { note: 'latte' });

    await device.sync();

    expect(device.state.queue).toMatchObject([
      { status: 'failed', mutation: { row: { note: 'latte' } } },
    ]);
    expect(device.notices).toEqual([{ type: 'creation-failed' }]);
  });

  test('is dropped when the user had deleted the expense', async () => {
    const { device, expense } = await createRefusalFixture();
    (await device.account.expenses.deleteExpense(expense)).confirm();
    await device.restart();

    await device.sync();

    expect(device.state.queue).toEqual([]);
  });

  test('is retried with a new idempotency key', async () => {
    const { device, server, ledger } = await createRefusalFixture();
    await device.sync();
    server.database.expenseRefusals.clear();

    await device.account.failedCreations.retry(1);
    await device.sync();

    const [first, second] = server.listRequests(BATCH_ROUTE);
    expect(second).not.toEqual(first);
    expect(ledger.listRows('expenses')).toHaveLength(1);
  });

  test('leaves the device when it is discarded', async () => {
    const { device } = await createRefusalFixture();
    await device.sync();

    await device.account.failedCreations.discard(1);
    await device.restart();

    expect(device.state.queue).toEqual([]);
  });
});

test('an unsynced entry of a removed member is saved to Personal, converted and in the same category', async () => {
  const { device, server, ledger, addGroup } = await createSyncFixture();
  server.database.rates = [
    { pair: 'USD/KRW', rate: '1350', fetchedAt: '2026-05-14T00:00:00.000Z' },
  ];
  await device.account.context.rateCache.refresh();
  const group = await addGroup({ currency: 'USD' });
  const { id } = await device.saveExpense({ ledgerId: group.id, amount: '10.00', currency: 'USD' });
  server.database.removeLedger(group.id);
  server.database.expenseRefusals.set(id, { status: 404, code: 'ledger_not_found' });
  await device.sync();
  server.database.expenseRefusals.clear();

  await device.account.failedCreations.saveToPersonal(1);
  await device.sync();

  expect(ledger.listRows('expenses')).toMatchObject([
    { id, categoryId: device.getCategoryId('cafe'), amountInLedgerCurrency: '13500' },
  ]);
});
