import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { wrapClient } from './client';

/** The advisory lock lets several instances start at the same time. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('daytile.migrate'))`);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    await migrate(wrapClient(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
