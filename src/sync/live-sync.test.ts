import { createSyncFixture, enableSkippableTimers, waitUntil } from '../../test/fakes/sync-fixture';
import { PREPARED_PHOTO } from '../../test/fakes/test-device';

async function createLiveFixture() {
  const fixture = await createSyncFixture();
  fixture.device.stores.startLiveSync();
  await waitUntil(() => fixture.server.listRequests('POST /ledgers/wait').length > 0);
  return fixture;
}

test('a save reaches the server by itself', async () => {
  const { device, ledger } = await createLiveFixture();

  await device.saveExpense();
  await waitUntil(() => device.state.queue.length === 0);

  expect(ledger.listRows('expenses')).toHaveLength(1);
});

test('an expense of another device arrives through the long poll', async () => {
  const { device, putServerExpense } = await createLiveFixture();

  const expense = putServerExpense();
  await waitUntil(async () => (await device.listExpenses()).length > 0);

  expect(await device.listExpenses()).toEqual([expense]);
});

test('a photo expense saved offline syncs and uploads on reconnect', async () => {
  const { device, server, ledger } = await createLiveFixture();
  device.network.setOnline(false);
  await device.saveExpense({ media: PREPARED_PHOTO });

  device.network.setOnline(true);
  await waitUntil(() => server.database.uploadedMediaIds.length > 0);

  expect(ledger.listRows('expenses')).toHaveLength(1);
});

test('a failed push is retried after a backoff', async () => {
  enableSkippableTimers();
  const { device, server, ledger } = await createLiveFixture();
  server.injectFailure('POST /expenses/batch', { status: 503, code: 'unavailable' });
  await device.saveExpense();
  await waitUntil(() => device.state.hasSyncError);

  jest.advanceTimersByTime(1000);
  await waitUntil(() => device.state.queue.length === 0);

  expect(ledger.listRows('expenses')).toHaveLength(1);
});

test('a storage failure during a pull is shown', async () => {
  const { device, putServerExpense } = await createLiveFixture();
  jest.spyOn(device.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  putServerExpense();
  await waitUntil(() => device.notices.length > 0);

  expect(device.notices).toEqual([{ type: 'storage-failed' }]);
});

test('today follows the clock past midnight', async () => {
  enableSkippableTimers();
  const { device } = await createLiveFixture();

  device.now = new Date(2026, 4, 17, 0, 0, 1);
  jest.advanceTimersByTime(30_000);

  expect(device.state.today).toBe('2026-05-17');
});
