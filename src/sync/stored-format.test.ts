import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '../../test/fakes/memory-storage';
import { TestDevice } from '../../test/fakes/test-device';
import version1 from '../../test/fixtures/format-v1/device-storage.json';
import version2 from '../../test/fixtures/format-v2/device-storage.json';
import { listFailedCreations } from './mutations';
import { findLedgerRate } from './rate-cache';

// The app wrote these snapshots. Every later release must open them unchanged.
const SNAPSHOTS = [
  { version: 1, snapshot: version1 },
  { version: 2, snapshot: version2 },
];

describe.each(SNAPSHOTS)('format version $version', ({ snapshot }) => {
  async function openSnapshot(
    fetch: typeof globalThis.fetch = () => Promise.reject(new TypeError('offline')),
  ) {
    const device = new TestDevice('http://api.test', {
      fetch,
      storage: createMemoryStorage(new Map(Object.entries(snapshot.storage))),
      secureStorage: createMemoryStorage(new Map(Object.entries(snapshot.secureStorage))),
    });
    for (const name of snapshot.mediaFileNames)
      await device.services.mediaFiles.saveFile('file:///source', name);
    await device.stores.restoreSession();
    return device;
  }

  test('opens the session and the preferences', async () => {
    const device = await openSnapshot();

    expect(device.session).toMatchObject({ status: 'signed-in', profile: { displayName: 'Mina' } });
    expect(device.stores.preferences.getState().theme).toBe('dark');
  });

  test('opens the expenses with the queued changes applied', async () => {
    const device = await openSnapshot();

    expect(await device.listExpenses()).toMatchObject([
      { note: 'April coffee', amount: '5000' },
      { note: 'Rent', amount: '500000' },
      { note: 'Gym', amount: '30000' },
      { note: 'Offline photo', amountInLedgerCurrency: '9100' },
    ]);
  });

  test('keeps the stored expenses of a month that receives another', async () => {
    const device = await openSnapshot();
    const expenses = await device.listExpenses();
    const rent = expenses.find(({ note }) => note === 'Rent');
    if (!rent) throw new Error('the snapshot has no expense with the note Rent');
    const addedExpense = { ...rent, id: randomUUID(), note: 'Added' };
    const changes = new Map([[addedExpense.id, addedExpense]]);

    await device.account.context.expenseCache.applyChanges(rent.ledgerId, changes);
    await device.restart();

    expect(await device.listExpenses()).toEqual(
      expect.arrayContaining([...expenses, addedExpense]),
    );
  });

  test('opens the categories, rules, budgets and day covers', async () => {
    const { view, personalLedger } = await openSnapshot();

    expect(view.getCategories(personalLedger.id)[0]?.name).toBe('Games');
    expect(view.getRules(personalLedger.id)).toMatchObject([{ name: 'Gym', amount: '35000' }]);
    expect(view.getBudgets(personalLedger.id)).toMatchObject([{ amount: '2000000' }]);
    expect(view.getDayCovers(personalLedger.id)).toMatchObject([{ date: '2026-05-15' }]);
  });

  test('opens the active group', async () => {
    const device = await openSnapshot();
    const groupId = device.state.activeLedgerId ?? '';

    expect(await device.listExpenses(groupId)).toMatchObject([{ note: 'Group coffee' }]);
    expect(device.view.getSettlements(groupId)).toMatchObject([{ amount: '2250' }]);
  });

  test('opens the failed list', async () => {
    const { state } = await openSnapshot();

    expect(listFailedCreations(state.queue)).toMatchObject([
      { mutation: { row: { note: 'Refused' } } },
    ]);
  });

  test('opens the cached and the typed rates', async () => {
    const { state, personalLedger } = await openSnapshot();

    expect(findLedgerRate(state, personalLedger, 'USD')?.rate).toBe('1350');
    expect(findLedgerRate(state, personalLedger, 'JPY')?.rate).toBe('9.1');
  });

  test('finds the file of the pending upload', async () => {
    const device = await openSnapshot();
    const mediaKey = (await device.listExpenses()).at(-1)?.media?.key ?? '';

    expect(Object.values(device.state.uploads)).toMatchObject([{ state: 'local' }]);
    expect(device.account.context.uploadStore.getFileUri(mediaKey)).toMatch(/\.jpg$/);
  });

  test('sends every pending mutation with its stored idempotency key', async () => {
    const sentRequests: string[] = [];
    const outcomes = Array(3).fill({ status: 200, code: null });
    const device = await openSnapshot(async (_url, init) => {
      if (init?.method === 'GET') throw new TypeError('the pull is not part of this test');
      sentRequests.push(JSON.stringify(init));
      return new Response(JSON.stringify({ outcomes }));
    });
    const pendingKeys = device.state.queue
      .filter(({ status }) => status === 'pending')
      .map((entry) => entry.idempotencyKey);

    await Promise.allSettled([device.sync()]);

    expect(pendingKeys.filter((key) => sentRequests.join().includes(key))).toHaveLength(15);
  });
});
