import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { users } from '../../src/db/schema/users';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

test('shutdown lets a request in progress finish', async () => {
  const server = await startTestServer();
  const { db, pool } = server.dependencies;
  const user = await createTestUser(server);

  const [pendingResponse, stopped] = await db.transaction(async (transaction) => {
    await transaction.select().from(users).where(eq(users.id, user.id)).for('update');
    const blockedRequest = Promise.resolve(user.patch('/profile', { displayName: 'Jun' }));
    await vi.waitUntil(
      async () => {
        const { rowCount } = await pool.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return rowCount === 1;
      },
      { timeout: 20_000 },
    );
    return [blockedRequest, server.stop()] as const;
  });
  await stopped;

  expect((await pendingResponse).body.displayName).toBe('Jun');
});
