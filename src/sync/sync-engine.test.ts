import { createSyncFixture, type SyncFixture } from '../../test/fakes/sync-fixture';
import type { TestDevice } from '../../test/fakes/test-device';
import * as pull from './pull';

function runLongPoll(device: TestDevice): Promise<void> {
  return device.account.engine.waitAndSync(new AbortController().signal);
}

/** Runs `task` after the server has answered the long poll and before the device reads the answer. */
async function runDelayedLongPoll(device: TestDevice, task: () => Promise<unknown>): Promise<void> {
  const waitForUpdate = pull.waitForUpdate;
  jest.spyOn(pull, 'waitForUpdate').mockImplementationOnce(async (context, signal) => {
    const update = await waitForUpdate(context, signal);
    await task();
    return update;
  });
  await runLongPoll(device);
}

function countPageRequests({ server, ledger }: SyncFixture): number {
  return server.listRequests(`GET /ledgers/${ledger.id}/changes`).length;
}

test('the answer of a long poll delivers a change without a further request', async () => {
  const fixture = await createSyncFixture();
  const initialRequestCount = countPageRequests(fixture);
  const expense = fixture.putServerExpense();

  await runLongPoll(fixture.device);

  expect(await fixture.device.listExpenses()).toEqual([expense]);
  expect(initialRequestCount).toBeGreaterThan(0);
  expect(countPageRequests(fixture)).toBe(initialRequestCount);
});

test('the pull continues after a long poll whose page is not the last', async () => {
  const { server, device, putServerExpense } = await createSyncFixture();
  server.database.pageRowCount = 2;
  ['a', 'b', 'c'].forEach((note) => putServerExpense({ note }));

  await runLongPoll(device);

  expect(await device.listExpenses()).toHaveLength(3);
});

test('a late answer of a long poll does not replace newer rows', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  const { id } = putServerExpense({ note: 'old' });

  await runDelayedLongPoll(device, () => {
    putServerExpense({ id, note: 'new' });
    return device.sync();
  });

  expect(await device.listExpenses()).toMatchObject([{ note: 'new' }]);
});

test('a late answer of a long poll does not restore the previous name of a ledger', async () => {
  const { device, ledger } = await createSyncFixture();
  ledger.updateDetails({ name: 'Old' });

  await runDelayedLongPoll(device, () => {
    ledger.updateDetails({ name: 'New' });
    return device.sync();
  });

  expect(device.personalLedger.name).toBe('New');
});

test('a late answer of a long poll with a new ledger name starts a cycle', async () => {
  const { device, ledger } = await createSyncFixture();
  ledger.updateDetails({ name: 'New' });

  await runDelayedLongPoll(device, () => device.account.engine.runExclusive(async () => {}));

  expect(device.personalLedger.name).toBe('New');
});

test('a late answer of a long poll with nothing new starts no cycle', async () => {
  const { server, device, putServerExpense } = await createSyncFixture();
  putServerExpense();
  const initialRequestCount = server.listRequests('GET /ledgers').length;

  await runDelayedLongPoll(device, () => device.sync());

  expect(server.listRequests('GET /ledgers')).toHaveLength(initialRequestCount + 1);
});

test('a download after corruption does not apply the older page of a long poll', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  putServerExpense({ date: '2026-01-30', note: 'corrupted' });
  await device.sync();
  const monthKeys = [...device.storedValues.keys()].filter((key) => key.includes('/month/'));
  monthKeys.forEach((key) => device.storedValues.set(key, '{}'));
  const { id } = putServerExpense({ note: 'old' });

  await runDelayedLongPoll(device, () => {
    putServerExpense({ id, note: 'new' });
    return device.listExpenses();
  });

  expect(await device.listExpenses()).toMatchObject([{ note: 'corrupted' }, { note: 'new' }]);
});
