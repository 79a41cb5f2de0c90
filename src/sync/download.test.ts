import { createSyncFixture, EMAIL, type SyncFixture } from '../../test/fakes/sync-fixture';
import type { TestDevice } from '../../test/fakes/test-device';

/** Above the row count of one request, so that the month has a request of its own. */
const LARGE_MONTH_ROW_COUNT = 2001;

/** `beforeRequest` runs before each request whose URL has `urlPart`; a throw loses the request. */
async function signInNewDevice(
  { createDevice }: SyncFixture,
  urlPart: string,
  beforeRequest: () => unknown,
): Promise<TestDevice> {
  const device = createDevice({
    async fetch(url, init) {
      if (String(url).includes(urlPart)) beforeRequest();
      return fetch(url, init);
    },
  });
  await device.signIn(EMAIL);
  return device;
}

test('an interrupted download fetches only the missing months again', async () => {
  const fixture = await createSyncFixture();
  fixture.putServerExpense({ date: '2024-01-10' });
  for (let count = 0; count < LARGE_MONTH_ROW_COUNT; count += 1)
    fixture.putServerExpense({ date: '2025-01-10' });
  const loseFirstRequest = jest.fn().mockImplementationOnce(() => {
    throw new TypeError('lost');
  });
  const device = await signInNewDevice(fixture, 'from=2024', loseFirstRequest);
  await Promise.allSettled([device.sync()]);

  await device.restart();
  await device.sync();

  const fromDates = fixture.server
    .listRequests('GET /expenses/packed')
    .map(({ query }) => query.from);
  expect(fromDates).toEqual(['2025-01-01', '2024-01-01']);
  expect(await device.listExpenses()).toHaveLength(LARGE_MONTH_ROW_COUNT + 1);
});

test.each([
  ['out of a stored month', '2026-05-10', '2024-01-20'],
  ['into a stored month', '2024-01-20', '2026-05-10'],
  ['into a month that had no expense', '2024-01-20', '2024-02-10'],
])('an expense re-dated %s during the download is stored once', async (_title, oldDate, date) => {
  const fixture = await createSyncFixture();
  const dates = ['2024-01-10', '2024-03-10', '2026-05-01'];
  dates.forEach((otherDate) => fixture.putServerExpense({ date: otherDate }));
  const { id } = fixture.putServerExpense({ date: oldDate });
  const device = await signInNewDevice(fixture, 'from=2024', () =>
    fixture.putServerExpense({ id, date }),
  );

  await device.sync();

  expect((await device.listExpenses()).map((row) => row.date)).toEqual([...dates, date].sort());
});

test('a month that was stored but not indexed loses an expense that was deleted since', async () => {
  const { ledger, createDevice, putServerExpense } = await createSyncFixture();
  const keptExpense = putServerExpense({ date: '2024-01-10' });
  const { id } = putServerExpense({ date: '2024-01-20' });
  const device = createDevice();
  await device.signIn(EMAIL);
  const { setItem } = { ...device.services.storage };
  const setItemSpy = jest
    .spyOn(device.services.storage, 'setItem')
    .mockImplementation((key, value) =>
      key.includes('/index/') ? Promise.reject(new Error('disk full')) : setItem(key, value),
    );
  await Promise.allSettled([device.sync()]);
  setItemSpy.mockRestore();
  ledger.deleteRow('expense', id);

  await device.restart();
  await device.sync();

  expect(await device.listExpenses()).toEqual([keptExpense]);
});
