import { createGroup, postJoin } from '../../../server/test/support/ledger-fixtures';
import { TEST_START_TIME } from '../../../server/test/support/test-clock';
import type { TestServer } from '../../../server/test/support/test-server';
import { createTestUser, type TestUser } from '../../../server/test/support/test-user';
import { SimulatedNetwork } from './network';
import { createSimulatedDevice, type SimulatedDevice } from './simulated-device';

/** A write that the app confirmed to its user. `marker` is a value that only this write sends. */
interface ConfirmedWrite {
  rowId: string;
  marker: string;
}

/** Two users who share a group, the first with two devices, and what they did. */
export interface World {
  server: TestServer;
  network: SimulatedNetwork;
  devices: SimulatedDevice[];
  groupId: string;
  owner: TestUser;
  member: TestUser;
  isMemberInGroup: boolean;
  /** The source of unique markers. */
  markerCount: number;
  confirmedWrites: ConfirmedWrite[];
  confirmedExpenseIds: string[];
  /** The rows that a user began to delete or discard and did not restore. */
  removedIds: Set<string>;
}

export async function createWorld(server: TestServer, hasIdempotency: boolean): Promise<World> {
  server.clock.setNow(TEST_START_TIME);
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const [owner, member] = await Promise.all([
    createTestUser(server, { timeZone }),
    createTestUser(server, { timeZone, defaultCurrency: 'USD' }),
  ]);
  const group = await createGroup(owner);
  await postJoin(member, group.inviteCode).expect(200);
  const network = new SimulatedNetwork(hasIdempotency);
  return {
    server,
    network,
    devices: await Promise.all(
      [owner, owner, member].map((user) => createSimulatedDevice(server, network, user)),
    ),
    groupId: group.id,
    owner,
    member,
    isMemberInGroup: true,
    markerCount: 0,
    confirmedWrites: [],
    confirmedExpenseIds: [],
    removedIds: new Set(),
  };
}
