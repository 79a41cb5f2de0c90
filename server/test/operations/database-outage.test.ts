import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { afterAll, expect, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database';
import { createDatabase, createPool } from '../../src/db/client';
import { runJobsUntilShutdown } from '../../src/jobs/runner';
import { createLogger } from '../../src/logger';
import { startDatabaseProxy } from '../support/database-proxy';
import { signUp } from '../support/sessions';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const logger = createLogger('silent');
const database = await createTemporaryDatabase();
afterAll(database.drop);
const proxy = await startDatabaseProxy(database.url);
afterAll(proxy.stop);
const server = await setUpTestServer({ environment: { DATABASE_URL: proxy.url }, logger });

test('answers 503, not 401, during an outage and recovers after it', async () => {
  const user = await createTestUser(server);

  await proxy.stop();
  const duringOutage = await Promise.all([user.get('/profile'), user.get('/health')]);
  await proxy.resume();
  const afterOutage = await user.patch('/profile', { displayName: 'Jun' });

  expect(duringOutage.map(({ body }) => body as unknown)).toMatchObject([
    { status: 503, code: 'unavailable', retryAfterSec: 2 },
    { status: 503 },
  ]);
  expect(afterOutage.status).toBe(200);
});

test('a connection that is lost before BEGIN returns its slot to the pool', async () => {
  const pool = createPool(database.url, 1, logger);
  pool.once('acquire', (client: pg.Client) => void client.end());

  const transaction = createDatabase(pool).transaction((executor) =>
    executor.execute(sql`SELECT 1`),
  );

  await expect(transaction).rejects.toThrow('begin');
  expect(pool.totalCount).toBe(0);
});

test('PostgreSQL ends a transaction that an unreachable instance leaves open', async () => {
  const { rows } = await server.dependencies.pool.query('SHOW idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '2min' }]);
});

test('the job runner continues after an outage', async () => {
  const { email } = await signUp(server);
  const controller = new AbortController();
  const jobsFinished = runJobsUntilShutdown({
    ...server.dependencies,
    shutdownSignal: controller.signal,
  });
  const requestResetMail = async (expectedMailCount: number): Promise<void> => {
    await server.anonymous.post('/auth/reset', { email }).expect(204);
    await vi.waitUntil(() => server.inbox.mails.length === expectedMailCount, { timeout: 30_000 });
  };
  await requestResetMail(1);

  await proxy.stop();
  await proxy.resume();
  await requestResetMail(2);
  controller.abort();
  await jobsFinished;

  expect(server.inbox.mails.map(({ to }) => to)).toEqual([email, email]);
});
