import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { importRates } from '../../server/src/modules/fx/service';
import { startTestServer, type TestServer } from '../../server/test/support/test-server';
import { historyArbitrary } from './simulation/history';
import { runHistory } from './simulation/run-history';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 25);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

/** Each group has its own seed and database, so the generation job stays cheap in a long run. */
const GROUP_RUN_COUNT = 25;

/** Long enough to shrink a failing history. */
const GROUP_TIMEOUT_MS = 600_000;

const groups = Array.from({ length: Math.ceil(RUN_COUNT / GROUP_RUN_COUNT) }, (_, index) => ({
  seed: FIRST_SEED + index,
  numRuns: Math.min(GROUP_RUN_COUNT, RUN_COUNT - index * GROUP_RUN_COUNT),
}));

/** JPY has no rate, so those expenses stay pending. */
async function startServer(): Promise<TestServer> {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await importRates(
    server.dependencies.db,
    [{ pair: 'USD/KRW', rate: '1350' }],
    server.clock.getNow(),
  );
  return server;
}

test.each(groups)(
  'no save is lost or duplicated and three devices converge in $numRuns histories of seed $seed',
  async (parameters) => {
    const server = await startServer();

    await fc.assert(
      fc.asyncProperty(historyArbitrary, (history) => runHistory(server, history)),
      { ...parameters, unbiased: true },
    );
  },
  GROUP_TIMEOUT_MS,
);

test(
  'the simulation fails when every delivery gets a new idempotency key',
  async () => {
    const server = await startServer();
    const property = fc.asyncProperty(historyArbitrary, (history) =>
      runHistory(server, history, { hasIdempotency: false }),
    );

    const { errorInstance } = await fc.check(property, {
      seed: 1,
      numRuns: 200,
      unbiased: true,
      endOnFailure: true,
    });

    expect(errorInstance).toMatchObject({ name: 'AssertionError' });
  },
  GROUP_TIMEOUT_MS,
);
