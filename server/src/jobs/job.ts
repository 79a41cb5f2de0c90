import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Executor } from '../db/client';
import type { Dependencies } from '../dependencies';

/** graphile-worker's default; with its backoff the attempts span about four days. */
const DEFAULT_MAX_ATTEMPT_COUNT = 25;

/** A job that throws is retried, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** Crontab schedule in UTC; one instance runs each tick. */
  schedule?: string;
  maxAttemptCount?: number;
  payloadSchema?: z.ZodType<Payload>;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

export function defineJob<Payload = void>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Given a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  { name, maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT }: Job<Payload>,
  payload: Payload,
): Promise<void> {
  const payloadJson = JSON.stringify(payload ?? {});
  await executor.execute(
    sql`SELECT graphile_worker.add_job(${name}, ${payloadJson}::json, max_attempts => ${maxAttemptCount})`,
  );
}
