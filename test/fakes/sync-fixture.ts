import type { Expense } from '@/api/types';
import type { Services } from '@/services/services';

import { type FakeApiServer, startFakeApiServer } from './api/fake-api-server';
import type { FakeLedger } from './api/fake-ledger';
import { createExpenseRow } from './api/rows';
import { TestDevice } from './test-device';

export const EMAIL = 'mina@example.com';

export interface SyncFixture {
  server: FakeApiServer;
  /** Signed in as `EMAIL` and synced. */
  device: TestDevice;
  /** The server's copy of the personal ledger. */
  ledger: FakeLedger;
  /** A device that is not signed in. */
  createDevice(overrides?: Partial<Services>): TestDevice;
  /** Stores an expense on the server, as another device would. */
  putServerExpense(fields?: Partial<Expense>): Expense;
  /** Adds a group of the user on the server and syncs `device`. */
  addGroup(fields?: Partial<FakeLedger['details']>): Promise<FakeLedger>;
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

export async function createSyncFixture(): Promise<SyncFixture> {
  const server = await startFakeApiServer();
  cleanups.push(server.stop);

  function createDevice(overrides?: Partial<Services>): TestDevice {
    const newDevice = new TestDevice(server.url, overrides);
    cleanups.push(() => newDevice.session.close());
    return newDevice;
  }

  const device = createDevice();
  await device.signIn(EMAIL);
  await device.sync();
  const ledger = server.database.getLedger(device.personalLedger.id);
  const authorId = ledger.details.ownerId;
  const categoryId = device.getCategoryId('food');

  return {
    server,
    device,
    ledger,
    createDevice,
    putServerExpense: (fields) =>
      ledger.putExpense(createExpenseRow({ ledgerId: ledger.id, authorId, categoryId, ...fields })),
    async addGroup(fields) {
      const group = server.database.addLedger(authorId, { kind: 'group', name: 'Home', ...fields });
      await device.sync();
      return group;
    },
  };
}

/** Lets a test skip delays while real sockets keep working. */
export function enableSkippableTimers(): void {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date', 'performance'],
  });
}

/** Polls `isDone`; Jest's timeout ends the wait. */
export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isDone())) await new Promise((resolve) => setTimeout(resolve, 5));
}
