import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { users } from '../../src/db/schema/users';
import { createLogger } from '../../src/logger';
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

test('shutdown keeps the pool open for a handler whose client has disconnected', async () => {
  const errorLines: string[] = [];
  const verifyReceipt = vi.fn(async () => {
    void request.abort();
    await sleep(300);
    return { product: 'lifetime', transactionId: 'slow-store' } as const;
  });
  const server = await startTestServer({
    logger: createLogger('error', { write: (line) => errorLines.push(line) }),
    overrides: { purchaseVerifier: { verifyReceipt } },
  });
  const request = (await createTestUser(server)).post('/billing/purchases', { receipt: 'receipt' });
  await expect(request).rejects.toThrow('Aborted');

  await server.stop();
  await vi.waitUntil(() => verifyReceipt.mock.settledResults[0]?.type === 'fulfilled');

  expect(errorLines).toEqual([]);
});
