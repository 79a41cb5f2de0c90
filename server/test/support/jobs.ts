import { runOnce } from 'graphile-worker';
import { vi } from 'vitest';
import type { Dependencies } from '../../src/dependencies';
import { getRunnerOptions } from '../../src/jobs/runner';
import type { TestServer } from './test-server';

export function runDueJobs(dependencies: Dependencies): Promise<void> {
  return runOnce(getRunnerOptions(dependencies));
}

/** Skips the backoff of failed jobs and runs them again. */
export async function retryFailedJobs({ dependencies }: TestServer): Promise<void> {
  // graphile-worker records a failure without awaiting it, and a locked job cannot be rescheduled.
  await vi.waitUntil(
    async () => {
      const { rowCount } = await dependencies.pool.query(
        'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
      );
      return rowCount === 0;
    },
    { timeout: 20_000 },
  );
  await dependencies.pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await runDueJobs(dependencies);
}
