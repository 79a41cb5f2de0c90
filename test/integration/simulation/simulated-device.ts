import type { KeyValueStorage } from '@/services/storage';
import type { PendingDeletion } from '@/stores/account';

import type { TestServer } from '../../../server/test/support/test-server';
import type { TestUser } from '../../../server/test/support/test-user';
import { createMemoryStorage } from '../../fakes/memory-storage';
import type { TestDevice } from '../../fakes/test-device';
import { createSignedInDevice } from '../device-fixtures';
import type { SimulatedNetwork } from './network';

/** What the simulation controls about a device from outside the app. */
interface DeviceConditions {
  /** The writes that succeed before the app is killed; null for no limit. */
  remainingWriteCount: number | null;
  isKilled: boolean;
  clockOffsetMs: number;
}

export interface SimulatedDevice {
  app: TestDevice;
  user: TestUser;
  conditions: DeviceConditions;
  pendingDeletions: PendingDeletion[];
}

/** `multiRemove` counts one write per key, because it is not atomic on iOS. */
function createKillableStorage(conditions: DeviceConditions): KeyValueStorage {
  const storage = createMemoryStorage();

  function countWrite(): void {
    if (conditions.remainingWriteCount === 0) conditions.isKilled = true;
    if (conditions.isKilled) throw new Error('the app was killed');
    if (conditions.remainingWriteCount !== null) conditions.remainingWriteCount -= 1;
  }

  return {
    ...storage,
    async setItem(key, value) {
      countWrite();
      await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        countWrite();
        await storage.removeItem(key);
      }
    },
  };
}

export async function createSimulatedDevice(
  server: TestServer,
  network: SimulatedNetwork,
  user: TestUser,
): Promise<SimulatedDevice> {
  const conditions: DeviceConditions = {
    remainingWriteCount: null,
    isKilled: false,
    clockOffsetMs: 0,
  };
  const app = await createSignedInDevice(server, user, {
    storage: createKillableStorage(conditions),
    secureStorage: createKillableStorage(conditions),
    clock: { getNow: () => new Date(server.clock.getNow().getTime() + conditions.clockOffsetMs) },
    fetch: (input, init) =>
      conditions.isKilled
        ? Promise.reject(new TypeError('the app was killed'))
        : network.fetch(input, init),
  });
  await app.account.context.rateCache.refresh();
  return { app, user, conditions, pendingDeletions: [] };
}

export async function restartDevice(device: SimulatedDevice): Promise<void> {
  await device.app.session.close();
  Object.assign(device.conditions, { remainingWriteCount: null, isKilled: false });
  device.pendingDeletions = [];
  await device.app.restart();
}
