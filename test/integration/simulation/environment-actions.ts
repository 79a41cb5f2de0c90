import { millisecondsInDay } from 'date-fns/constants';

import { waitForAll } from '@/sync/tasks';

import { lockLedgers } from '../../../server/src/modules/ledgers/lock';
import { generateDueOccurrences } from '../../../server/src/modules/recurring/generation';
import { fetchLedger, postJoin } from '../../../server/test/support/ledger-fixtures';
import { createExpense } from './expense-actions';
import { restartDevice } from './simulated-device';
import { type ActionHandler, choose, type StepContext } from './step-context';

/** A new version of the personal ledger makes the server answer without waiting. */
async function runLongPoll({ world, app }: StepContext): Promise<void> {
  await world.server.dependencies.db.transaction((tx) => lockLedgers(tx, [app.personalLedger.id]));
  await app.account.engine.waitAndSync(new AbortController().signal);
}

export const ENVIRONMENT_ACTIONS = {
  sync: ({ app }) => app.account.sync.syncNow(),

  longPoll: runLongPoll,

  syncDuringLongPoll: (context) =>
    waitForAll([runLongPoll(context), context.app.account.sync.syncNow()]),

  saveDuringSync: (context) =>
    waitForAll([context.app.account.sync.syncNow(), createExpense(context)]),

  syncAllDevices: ({ world }) =>
    waitForAll(world.devices.map(({ app }) => app.account.sync.syncNow())),

  restart: ({ device }) => restartDevice(device),

  skewClock({ device, variant }) {
    device.conditions.clockOffsetMs = choose([0, -40, -1, 1, 20], variant) * millisecondsInDay;
  },

  /** A duplicate that the network delivers after later requests. */
  async replayOldRequest({ world: { network }, rowChoice }) {
    await network.deliverWrite(choose(network.log.requests, rowChoice));
  },

  async toggleMembership({ world }) {
    const { owner, member, groupId } = world;
    if (world.isMemberInGroup) {
      await owner.delete(`/ledgers/${groupId}/members/${member.id}`).expect(204);
    } else {
      await owner.post(`/ledgers/${groupId}/invite-code`).expect(200);
      await postJoin(member, (await fetchLedger(owner, { id: groupId })).inviteCode).expect(200);
    }
    world.isMemberInGroup = !world.isMemberInGroup;
  },

  async transferOwnership({ world }) {
    const { owner, member, groupId, isMemberInGroup } = world;
    if (!isMemberInGroup) return;
    await owner.put(`/ledgers/${groupId}/owner`, { userId: member.id }).expect(200);
    Object.assign(world, { owner: member, member: owner });
  },

  /** Each duration expires the access tokens; the longer ones make occurrences due and end the trial. */
  advanceTime({ world, variant }) {
    world.server.clock.advanceBy(choose([{ hours: 2 }, { days: 1 }, { days: 5 }], variant));
  },

  runGenerationJob: ({ world: { server } }) =>
    generateDueOccurrences(server.dependencies.db, server.clock.getNow()),
} satisfies Record<string, ActionHandler>;
