import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { holdLock } from '../support/locks';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

test('shutdown lets a request in progress finish', async () => {
  const server = await startTestServer();
  const user = await createTestUser(server);
  const lock = await holdLock(
    server.dependencies.config.databaseUrl,
    'SELECT FROM users FOR UPDATE',
  );
  const pendingResponse = Promise.resolve(user.patch('/profile', { displayName: 'Jun' }));
  await lock.waitUntilContended();

  const stopped = server.stop();
  await lock.release();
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
