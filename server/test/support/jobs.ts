import { runDueJobs } from '../../src/jobs/runner';
import type { TestServer } from './test-server';

/** Skips the backoff of failed jobs and runs them again. */
export async function retryFailedJobs({ dependencies }: TestServer): Promise<void> {
  await dependencies.pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await runDueJobs(dependencies);
}
