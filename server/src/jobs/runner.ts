import {
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { describeError } from '../logger';
import type { Job } from './job';
import { JOBS } from './registry';
import { createWorkerLogger } from './worker-logger';

const JOB_CONCURRENCY = 2;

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

function getRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, createTask(job, dependencies)])),
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule }],
  );
  return run({
    ...getRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs every queued job that is due, then returns. */
export function runDueJobs(dependencies: Dependencies): Promise<void> {
  return runOnce(getRunnerOptions(dependencies));
}
