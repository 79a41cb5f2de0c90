import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { describeError } from '../logger';
import type { Job } from './job';
import { JOBS } from './registry';
import { createWorkerLogger } from './worker-logger';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 5000;

function createTask(job: Job, dependencies: Dependencies): Task {
  return async (payload) => {
    try {
      await job.run(dependencies, job.payloadSchema?.parse(payload));
    } catch (error) {
      dependencies.logger.error({ err: error, job: job.name }, 'job failed');
      // graphile-worker logs and stores the message, so it receives the redacted one.
      throw new Error(describeError(error).message, { cause: error });
    }
  };
}

export function getRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, createTask(job, dependencies)])),
  };
}

/** Returns at shutdown, or when a worker has died, which a long database outage can cause. */
async function runWorkers(dependencies: Dependencies): Promise<void> {
  const { shutdownSignal } = dependencies;
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule }],
  );
  const runner = await run({
    ...getRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  if (!shutdownSignal.aborted) {
    const workerFailure = once(runner.events, 'worker:fatalError');
    await Promise.race([once(shutdownSignal, 'abort'), workerFailure, runner.promise]);
  }
  await runner.stop();
}

/** Resolves after `shutdownSignal` has aborted and the jobs in progress have finished. */
export async function runJobsUntilShutdown(dependencies: Dependencies): Promise<void> {
  const { shutdownSignal, logger } = dependencies;
  while (!shutdownSignal.aborted) {
    await runWorkers(dependencies).catch((error: unknown) =>
      logger.error({ err: error }, 'job runner failed'),
    );
    await sleep(RESTART_DELAY_MS, undefined, { signal: shutdownSignal }).catch(() => undefined);
  }
}
