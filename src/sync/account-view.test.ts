import { getOccurrenceId } from '@daytile/domain/recurrence';

import { createSyncFixture } from '../../test/fakes/sync-fixture';
import type { TestDevice } from '../../test/fakes/test-device';
import type { RuleFields } from './mutations';

function createRent(device: TestDevice, fields: Partial<RuleFields> = {}): Promise<string> {
  return device.account.rules.createRule(device.personalLedger.id, {
    name: 'Rent',
    amount: '500000',
    currency: 'KRW',
    categoryId: device.getCategoryId('housing'),
    payerId: device.account.context.userId,
    interval: 'monthly',
    startDate: '2026-03-31',
    endDate: null,
    isFixed: true,
    ...fields,
  });
}

function setToday(device: TestDevice, date: string): void {
  device.now = new Date(`${date}T12:00:00`);
  device.account.engine.refreshToday();
}

async function listDates(device: TestDevice): Promise<string[]> {
  return (await device.listExpenses()).map(({ date }) => date);
}

test('a month keeps its identity when another month changes', async () => {
  const { device, ledger, putServerExpense } = await createSyncFixture();
  putServerExpense({ date: '2026-01-30' });
  await device.sync();
  await device.listExpenses();
  const january = device.view.getMonthExpenses(ledger.id, '2026-01');

  await device.saveExpense();
  await device.sync();

  expect(device.view.getMonthExpenses(ledger.id, '2026-01')).toBe(january);
});

test('an expense belongs to the month of its date, not of the day it was entered', async () => {
  const { device, ledger } = await createSyncFixture();
  setToday(device, '2026-02-04');

  const expense = await device.saveExpense({ date: '2026-01-30' });

  expect(device.view.getMonthExpenses(ledger.id, '2026-01')).toEqual([expense]);
  expect(device.view.getMonthExpenses(ledger.id, '2026-02')).toEqual([]);
});

test('a queued Café expense and a Café rule land in Other when Café is deleted elsewhere', async () => {
  const { device, server, ledger } = await createSyncFixture();
  const categoryId = device.getCategoryId('cafe');
  await createRent(device, { categoryId, startDate: '2026-06-01' });
  await device.saveExpense({ categoryId });
  ledger.deleteRow('category', categoryId);
  server.injectFailure('POST /recurring', 'lost-request');

  await Promise.allSettled([device.sync()]);

  const inOther = [{ categoryId: device.getCategoryId('other') }];
  expect(await device.listExpenses()).toMatchObject(inOther);
  expect(device.view.getRules(ledger.id)).toMatchObject(inOther);
});

test('a deleted category returns with its expenses when the server refuses the deletion', async () => {
  const { device, server, ledger, putServerExpense } = await createSyncFixture();
  const expense = putServerExpense();
  await device.sync();
  await device.account.categories.deleteCategory(ledger.id, expense.categoryId);
  expect(await device.listExpenses()).toMatchObject([
    { categoryId: device.getCategoryId('other') },
  ]);
  server.injectFailure(`DELETE /categories/${expense.categoryId}`, {
    status: 403,
    code: 'forbidden',
  });

  await device.sync();

  expect(await device.listExpenses()).toEqual([expense]);
});

test('a queued rename ends the translation of a default category', async () => {
  const { device, ledger } = await createSyncFixture();
  const id = device.getCategoryId('cafe');

  await device.account.categories.updateCategory(ledger.id, id, { name: 'Coffee' });

  expect(device.view.getCategories(ledger.id)[1]).toMatchObject({
    id,
    name: 'Coffee',
    defaultKey: null,
  });
});

test('a queued reorder shows at once', async () => {
  const { device, ledger } = await createSyncFixture();
  const reversedIds = device.view
    .getCategories(ledger.id)
    .map(({ id }) => id)
    .reverse();

  await device.account.categories.reorderCategories(ledger.id, reversedIds);

  expect(device.view.getCategories(ledger.id).map(({ id }) => id)).toEqual(reversedIds);
});

describe('occurrences', () => {
  test('a monthly rule from the 31st falls on the last day of shorter months, offline too', async () => {
    const { device } = await createSyncFixture();
    setToday(device, '2026-01-31');
    await createRent(device, { startDate: '2026-01-31' });

    setToday(device, '2026-04-30');

    expect(await listDates(device)).toEqual([
      '2026-01-31',
      '2026-02-28',
      '2026-03-31',
      '2026-04-30',
    ]);
  });

  test('an occurrence that the server has stored is shown once', async () => {
    const { device, putServerExpense } = await createSyncFixture();
    const ruleId = await createRent(device, { startDate: '2026-05-01' });
    putServerExpense({ id: getOccurrenceId(ruleId, '2026-05-01'), date: '2026-05-01' });

    await device.sync();

    expect(await listDates(device)).toEqual(['2026-05-01']);
  });

  test('the server is asked once a day to generate the due occurrences', async () => {
    const { device, server } = await createSyncFixture();
    const ruleId = await createRent(device);

    await device.sync();
    await device.sync();

    expect(server.listRequests(`POST /recurring/${ruleId}/generate`)).toMatchObject([
      { body: { throughDate: device.state.today } },
    ]);
  });

  test('editing a rule changes only later occurrences', async () => {
    const { device, ledger } = await createSyncFixture();
    const ruleId = await createRent(device);

    await device.account.rules.updateRule(ledger.id, ruleId, { amount: '550000' });
    setToday(device, '2026-05-31');

    expect((await device.listExpenses()).map(({ amount }) => amount)).toEqual([
      '500000',
      '500000',
      '550000',
    ]);
  });

  test('resuming a rule skips the paused period', async () => {
    const { device, ledger } = await createSyncFixture();
    const ruleId = await createRent(device);
    await device.account.rules.setRulePaused(ledger.id, ruleId, true);
    setToday(device, '2026-07-10');

    await device.account.rules.setRulePaused(ledger.id, ruleId, false);
    setToday(device, '2026-07-31');

    expect(await listDates(device)).toEqual(['2026-03-31', '2026-04-30', '2026-07-31']);
  });

  test('deleting a rule keeps its past occurrences', async () => {
    const { device, ledger } = await createSyncFixture();
    const ruleId = await createRent(device);

    await device.account.rules.deleteRule(ledger.id, ruleId);
    setToday(device, '2026-07-31');

    expect(await listDates(device)).toEqual(['2026-03-31', '2026-04-30']);
  });

  test('a deleted occurrence is not derived again after a restart', async () => {
    const { device } = await createSyncFixture();
    await createRent(device);
    const occurrences = await device.listExpenses();

    await Promise.all(occurrences.slice(0, 1).map(device.account.expenses.deleteExpense));
    await device.restart();

    expect(await listDates(device)).toEqual(['2026-04-30']);
  });
});
