import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

export interface HeldLock {
  /** Resolves when a statement of another connection waits for this lock. */
  waitUntilContended: () => Promise<void>;
  release: () => Promise<void>;
}

/** Runs `statement` in a transaction that stays open, which pauses a request at a chosen write. */
export async function holdLock(databaseUrl: string, statement: string): Promise<HeldLock> {
  const client = new pg.Client(databaseUrl);
  // A test can stop PostgreSQL while the lock is held.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; ${statement}`);

  async function isContended(): Promise<boolean> {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount !== 0;
  }

  return {
    async waitUntilContended() {
      await vi.waitUntil(isContended, { timeout: 30_000 });
    },
    release: () => client.end(),
  };
}

/** Pauses an expense batch after it has written its expenses, at its last statement. */
export function blockOutcomeWrites(databaseUrl: string): Promise<HeldLock> {
  return holdLock(databaseUrl, 'LOCK TABLE mutation_outcomes IN SHARE MODE');
}
