import { randomUUID } from 'node:crypto';

import { createSyncFixture, enableSkippableTimers, waitUntil } from '../../test/fakes/sync-fixture';
import { UNDO_WINDOW_MS } from './mutation-queue';
import { getSyncStatus } from './sync-status';

test('an expense is present and still queued when the app is killed right after Save', async () => {
  const { device } = await createSyncFixture();
  const expense = await device.saveExpense();

  await device.restart();

  expect(await device.listExpenses()).toEqual([expense]);
  expect(getSyncStatus(device.state).unsyncedCount).toBe(1);
});

test('two taps on Save queue one expense', async () => {
  const { device } = await createSyncFixture();
  const id = randomUUID();

  await Promise.all([device.saveExpense({}, id), device.saveExpense({}, id)]);

  expect(device.state.queue).toHaveLength(1);
});

test('two equal expenses that are entered separately are two rows', async () => {
  const { device, ledger } = await createSyncFixture();

  await device.saveExpense();
  await device.saveExpense();
  await device.sync();

  expect(ledger.listRows('expenses')).toHaveLength(2);
});

test('a save writes one value of the same size however long the queue is', async () => {
  const { device } = await createSyncFixture();
  const setItem = jest.spyOn(device.services.storage, 'setItem');

  for (let count = 0; count < 50; count += 1) await device.saveExpense();

  expect(setItem).toHaveBeenCalledTimes(50);
  expect(new Set(setItem.mock.calls.map(([, value]) => value.length)).size).toBe(1);
});

test('a save on a full disk rejects and shows no expense', async () => {
  const { device } = await createSyncFixture();
  jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(device.saveExpense()).rejects.toMatchObject({ code: 'storage_write_failed' });

  expect(await device.listExpenses()).toEqual([]);
});

test('a save that failed can be repeated with the same id', async () => {
  const { device } = await createSyncFixture();
  const id = randomUUID();
  jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await Promise.allSettled([device.saveExpense({}, id)]);

  await device.saveExpense({}, id);

  expect(await device.listExpenses()).toMatchObject([{ id }]);
});

test('the queue keeps its order across a restart', async () => {
  const { device, ledger } = await createSyncFixture();
  let expense = await device.saveExpense();
  for (let count = 1; count <= 12; count += 1) {
    expense = await device.account.expenses.updateExpense(expense, { note: `edit ${count}` });
  }

  await device.restart();
  await device.sync();

  expect(ledger.listRows('expenses')).toMatchObject([{ note: 'edit 12' }]);
});

test('an unreadable entry stays in storage and does not block the others', async () => {
  const { device, ledger } = await createSyncFixture();
  const corruptKey = `v1/account/${device.account.context.userId}/queue/1`;
  device.storedValues.set(corruptKey, '{"idempotencyKey":');
  await device.restart();

  await device.saveExpense();
  await device.sync();

  expect(ledger.listRows('expenses')).toHaveLength(1);
  expect(device.storedValues.get(corruptKey)).toBe('{"idempotencyKey":');
});

describe('deletion', () => {
  async function createDeletionFixture() {
    const fixture = await createSyncFixture();
    const expense = fixture.putServerExpense();
    await fixture.device.sync();
    return {
      ...fixture,
      expense,
      deletion: await fixture.device.account.expenses.deleteExpense(expense),
    };
  }

  test('hides the expense but is not sent during the undo window', async () => {
    const { device, ledger } = await createDeletionFixture();

    await device.sync();

    expect(await device.listExpenses()).toEqual([]);
    expect(ledger.listRows('expenses')).toHaveLength(1);
  });

  test('does not hold back later saves during the undo window', async () => {
    const { device, ledger } = await createDeletionFixture();

    await device.saveExpense();
    await device.sync();

    expect(ledger.listRows('expenses')).toHaveLength(2);
  });

  test('undo restores the expense for good', async () => {
    const { device, expense, deletion } = await createDeletionFixture();

    await deletion.undo();
    await device.restart();
    await device.sync();

    expect(await device.listExpenses()).toEqual([expense]);
  });

  test('undo resolves to false once the deletion is confirmed', async () => {
    const { deletion } = await createDeletionFixture();

    deletion.confirm();

    expect(await deletion.undo()).toBe(false);
  });

  test('is sent after the undo window', async () => {
    enableSkippableTimers();
    const { device, ledger } = await createDeletionFixture();

    jest.advanceTimersByTime(2 * UNDO_WINDOW_MS);
    await waitUntil(() => device.state.queue[0]?.status === 'pending');
    await device.sync();

    expect(ledger.listRows('expenses')).toEqual([]);
  });

  test('is sent after a restart during the undo window', async () => {
    const { device, ledger } = await createDeletionFixture();

    await device.restart();
    await device.sync();

    expect(ledger.listRows('expenses')).toEqual([]);
  });
});
