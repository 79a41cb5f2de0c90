import { AppError } from '@/api/errors';

import { generateDueOccurrences } from '../../../server/src/modules/recurring/generation';
import type { TestServer } from '../../../server/test/support/test-server';
import {
  expectConverged,
  expectSavesStoredOnce,
  expectWritesAppliedOnce,
  expectWritesDelivered,
  fetchSnapshot,
} from './checks';
import { ENVIRONMENT_ACTIONS } from './environment-actions';
import { EXPENSE_ACTIONS } from './expense-actions';
import type { Action, Step } from './history';
import { LEDGER_ROW_ACTIONS } from './ledger-row-actions';
import { restartDevice } from './simulated-device';
import { type ActionHandler, choose, NoCandidateError } from './step-context';
import { createWorld, type World } from './world';

const ACTION_HANDLERS: Record<Action, ActionHandler> = {
  ...EXPENSE_ACTIONS,
  ...LEDGER_ROW_ACTIONS,
  ...ENVIRONMENT_ACTIONS,
};

/** An `AppError` is what the user would see as a failed save or sync; anything else is a defect. */
async function runTolerantly(task: () => Promise<void> | void): Promise<void> {
  try {
    await task();
  } catch (error) {
    if (!(error instanceof AppError || error instanceof NoCandidateError)) throw error;
  }
}

async function runStep(world: World, step: Step): Promise<void> {
  const [ledgerChoice, rowChoice, variant] = step.choices;
  const device = choose(world.devices, step.deviceIndex);
  const { app, conditions } = device;
  // The group is listed twice, because most conflicts happen there.
  const ledger = choose([...app.state.ledgers, ...app.state.ledgers.slice(1)], ledgerChoice);
  app.account.engine.refreshToday();
  world.network.faults = [...step.networkFaults];
  conditions.remainingWriteCount = step.fatalWriteIndex;

  await runTolerantly(() =>
    ACTION_HANDLERS[step.action]({ world, device, app, ledger, rowChoice, variant }),
  );
  if (step.isFollowedBySync) await runTolerantly(() => app.account.sync.syncNow());

  world.network.faults = [];
  conditions.remainingWriteCount = null;
  if (conditions.isKilled) await restartDevice(device);
}

/** Ends the faults and lets every device send, and then receive, what is left. */
async function settleWorld({ server, devices }: World): Promise<void> {
  for (const { app, conditions, pendingDeletions } of devices) {
    conditions.clockOffsetMs = 0;
    pendingDeletions.forEach((deletion) => deletion.confirm());
    await app.account.sync.syncNow();
  }
  await generateDueOccurrences(server.dependencies.db, server.clock.getNow());
  await Promise.all(devices.map(({ app }) => app.account.sync.syncNow()));
}

async function checkWorld(world: World): Promise<void> {
  const [ownerSnapshot, memberSnapshot] = await Promise.all([
    fetchSnapshot(world.owner),
    fetchSnapshot(world.member),
  ]);
  const snapshot = new Map([...ownerSnapshot, ...memberSnapshot]);
  expectSavesStoredOnce(world, snapshot);
  expectWritesDelivered(world);
  expectWritesAppliedOnce(world, snapshot);

  for (const device of world.devices) {
    const userSnapshot = device.user === world.owner ? ownerSnapshot : memberSnapshot;
    await expectConverged(device, userSnapshot);
    await restartDevice(device);
    await expectConverged(device, userSnapshot);
  }
}

/** Rejects when the history breaks one of the guarantees in `checks.ts`. */
export async function runHistory(
  server: TestServer,
  history: Step[],
  { hasIdempotency = true } = {},
): Promise<void> {
  const world = await createWorld(server, hasIdempotency);
  try {
    for (const step of history) await runStep(world, step);
    await settleWorld(world);
    await checkWorld(world);
  } finally {
    await Promise.all(world.devices.map(({ app }) => app.session.close()));
  }
}
