import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createChangeListener, notifyUser } from '../../src/modules/changes/listener';
import { startDatabaseProxy } from '../support/database-proxy';
import { setUpTestServer } from '../support/test-server';

const WAIT_OPTIONS = { timeout: 30_000 };

const { config, db } = (await setUpTestServer()).dependencies;

test('receives notifications again after PostgreSQL has refused connections', async () => {
  const proxy = await startDatabaseProxy(config.databaseUrl);
  const logger = createLogger('silent');
  const logFailedConnection = vi.spyOn(logger, 'debug');
  const listener = createChangeListener(proxy.url, logger);
  onTestFinished(() => listener.close().then(proxy.stop));
  const userId = randomUUID();
  const onChange = vi.fn();
  listener.subscribe([userId], onChange);
  await vi.waitFor(() => expect(onChange).toHaveBeenCalledTimes(1), WAIT_OPTIONS);

  await proxy.stop();
  await vi.waitFor(() => expect(logFailedConnection).toHaveBeenCalled(), WAIT_OPTIONS);
  await proxy.resume();
  await vi.waitFor(() => expect(onChange).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
  await db.transaction((tx) => notifyUser(tx, userId));

  await vi.waitFor(() => expect(onChange).toHaveBeenCalledTimes(3), WAIT_OPTIONS);
});
