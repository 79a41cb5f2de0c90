import { createSyncFixture, EMAIL } from '../../test/fakes/sync-fixture';
import type { TestDevice } from '../../test/fakes/test-device';
import { getLoadStatus, type LoadStatus } from './expense-queries';

async function loadMonthStatus(device: TestDevice, month: string): Promise<LoadStatus> {
  const ledgerId = device.personalLedger.id;
  await device.account.context.expenseCache.loadMonths(ledgerId, [month]);
  const isOnline = device.network.isOnline();
  return getLoadStatus(device.state, {
    ledgerId,
    months: [month],
    isWholeHistory: false,
    isOnline,
  });
}

function listStoredKeys(device: TestDevice, part: string): string[] {
  return [...device.storedValues.keys()].filter((key) => key.includes(part));
}

test('a second device of the same user shows the same expenses', async () => {
  const { device, createDevice } = await createSyncFixture();
  await device.saveExpense({ date: '2025-12-31' });
  await device.saveExpense();
  await device.sync();
  const secondDevice = createDevice();

  await secondDevice.signIn(EMAIL);
  await secondDevice.sync();

  expect(await secondDevice.listExpenses()).toEqual(await device.listExpenses());
  expect(await secondDevice.listExpenses()).toHaveLength(2);
});

test('a new device has the current month before the rest of the history', async () => {
  const { createDevice, putServerExpense } = await createSyncFixture();
  putServerExpense({ date: '2024-01-10' });
  putServerExpense({ date: '2024-02-10' });
  const currentExpense = putServerExpense();
  const newDevice = createDevice({
    fetch: (url, init) =>
      String(url).includes('from=2024') ? Promise.reject(new TypeError('lost')) : fetch(url, init),
  });
  await newDevice.signIn(EMAIL);

  await Promise.allSettled([newDevice.sync()]);

  expect(await loadMonthStatus(newDevice, '2026-05')).toBe('ready');
  expect(await loadMonthStatus(newDevice, '2024-02')).toBe('error');
  expect(await newDevice.listExpenses()).toContainEqual(currentExpense);
});

test('a pull of many pages writes a month once', async () => {
  const { server, device, putServerExpense } = await createSyncFixture();
  for (let count = 0; count < 30; count += 1) putServerExpense({ date: '2024-01-10' });
  server.database.pageRowCount = 4;
  const setItem = jest.spyOn(device.services.storage, 'setItem');

  await device.sync();

  expect(setItem.mock.calls.filter(([key]) => key.includes('/month/2024-01/'))).toHaveLength(1);
  expect(await device.listExpenses()).toHaveLength(30);
});

test('an edit within a month reads no index', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  const { id } = putServerExpense();
  await device.sync();
  putServerExpense({ id, note: 'edited' });
  const getItem = jest.spyOn(device.services.storage, 'getItem');

  await device.sync();

  expect(getItem.mock.calls.filter(([key]) => key.includes('/index/'))).toEqual([]);
  expect(await device.listExpenses()).toMatchObject([{ id, note: 'edited' }]);
});

test('a cold start reads only the month that is shown', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  ['2026-03-01', '2026-04-01', '2026-05-01'].forEach((date) => putServerExpense({ date }));
  await device.sync();
  const getItem = jest.spyOn(device.services.storage, 'getItem');

  await device.restart();
  await loadMonthStatus(device, '2026-05');

  const readKeys = getItem.mock.calls
    .map(([key]) => key)
    .filter((key) => /\/(month|index)\//.test(key));
  expect(readKeys).toEqual(listStoredKeys(device, '/month/2026-05/'));
});

test('no stored value exceeds 1 MB in a month of the largest rows', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  for (let count = 0; count < 1000; count += 1) {
    putServerExpense({ note: '\u0001'.repeat(200), placeLabel: '\u0001'.repeat(60) });
  }

  await device.sync();

  const byteCounts = [...device.storedValues.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(await device.listExpenses()).toHaveLength(1000);
});

test('a re-dated expense leaves its old month although that month is not loaded', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  const { id } = putServerExpense({ date: '2026-01-30' });
  await device.sync();
  putServerExpense({ id, date: '2026-02-04' });

  await device.sync();

  expect(await device.listExpenses()).toMatchObject([{ id, date: '2026-02-04' }]);
});

test.each([0, 1, 2, 3])(
  'a re-dated expense is stored once after a failure of write %i of its pull',
  async (writeIndex) => {
    const { device, putServerExpense } = await createSyncFixture();
    const { id } = putServerExpense({ date: '2026-01-30' });
    await device.sync();
    putServerExpense({ id, date: '2026-02-04' });
    const { setItem } = { ...device.services.storage };
    const setItemSpy = jest.spyOn(device.services.storage, 'setItem');
    for (let count = 0; count < writeIndex; count += 1) setItemSpy.mockImplementationOnce(setItem);
    setItemSpy.mockRejectedValueOnce(new Error('disk full'));
    await expect(device.sync()).rejects.toMatchObject({ code: 'storage_write_failed' });
    putServerExpense({ id, date: '2026-03-01' });

    await device.restart();
    await device.sync();

    expect(await device.listExpenses()).toMatchObject([{ id, date: '2026-03-01' }]);
  },
);

test.each(['/month/', '/index/', '/record', '/ledgers', '/profile'])(
  'a corrupt value under %s is fetched again and the queue is kept',
  async (keyPart) => {
    const { device, putServerExpense } = await createSyncFixture();
    const { id } = putServerExpense();
    await device.sync();
    await device.saveExpense();
    putServerExpense({ id, date: '2026-04-30', note: 'edited' });
    listStoredKeys(device, keyPart).forEach((key) => device.storedValues.set(key, '[{"id":'));

    await device.restart();
    await device.sync();

    expect((await device.listExpenses()).map(({ note }) => note).sort()).toEqual(['edited', null]);
  },
);

test('a corrupt month is fetched again although the ledger has not changed', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  const expense = putServerExpense({ date: '2026-01-30' });
  await device.sync();
  listStoredKeys(device, '/month/').forEach((key) => device.storedValues.set(key, '{}'));
  await device.listExpenses();

  await device.sync();

  expect(await device.listExpenses()).toEqual([expense]);
});

test('a corrupt month reports an error offline and leaves the other months readable', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  ['2026-04-01', '2026-05-01'].forEach((date) => putServerExpense({ date }));
  await device.sync();
  listStoredKeys(device, '/month/2026-04/').forEach((key) => device.storedValues.set(key, ''));

  device.network.setOnline(false);
  await Promise.allSettled([device.listExpenses(), device.sync()]);

  expect(await loadMonthStatus(device, '2026-04')).toBe('error');
  expect(await loadMonthStatus(device, '2026-05')).toBe('ready');
});

test('a new epoch replaces the cached rows', async () => {
  const { device, ledger, putServerExpense } = await createSyncFixture();
  const keptExpense = putServerExpense();
  const lostExpense = putServerExpense({ date: '2026-01-30' });
  await device.sync();
  ledger.forgetRow(lostExpense.id);
  ledger.resetEpoch();

  await device.sync();

  expect(await device.listExpenses()).toEqual([keptExpense]);
});

test('a group that the server no longer lists is erased with a notice', async () => {
  const { device, server, addGroup } = await createSyncFixture();
  const group = await addGroup();
  await device.saveExpense({ ledgerId: group.id });
  await device.sync();
  server.database.removeLedger(group.id);

  await device.sync();

  expect([...device.storedValues].flat().join()).not.toContain(group.id);
  expect(device.notices).toEqual([{ type: 'removed-from-group', ledgerName: 'Home' }]);
});

test('a deleted group has its own notice', async () => {
  const { device, server, addGroup } = await createSyncFixture();
  const group = await addGroup();
  server.database.removeLedger(group.id);
  server.database.deletedGroups = [{ id: group.id, name: 'Home' }];

  await device.sync();

  expect(device.notices).toEqual([{ type: 'group-deleted', ledgerName: 'Home' }]);
});
