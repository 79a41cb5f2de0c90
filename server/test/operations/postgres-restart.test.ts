import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startSmtpInbox } from '../../dev/smtp-inbox';
import {
  createExpense,
  createExpenseInput,
  describeResponse,
  fetchExpenses,
  fetchPersonalLedger,
  postBatch,
} from '../support/ledger-fixtures';
import { blockOutcomeWrites } from '../support/locks';
import { hasPostgresPrograms, startPostgresCluster } from '../support/postgres-cluster';
import { startProductionServer } from '../support/production-server';
import { setUpRelease } from '../support/release';
import { signUp, signUpAndOnboard } from '../support/sessions';

describe('the production server across a restart of PostgreSQL', async () => {
  if (!hasPostgresPrograms()) return void test.skip('needs initdb and pg_ctl');

  const cluster = await startPostgresCluster();
  afterAll(cluster.remove);
  const inbox = await startSmtpInbox();
  afterAll(() => inbox.stop());
  const { mainPath, environment } = await setUpRelease(cluster.url);
  const server = await startProductionServer(mainPath, { ...environment, SMTP_URL: inbox.url });
  afterAll(() => server.stop());

  test.each(['fast', 'immediate'] as const)(
    'answers 503 to a write that a %s stop interrupts, and stores its replay once',
    async (mode) => {
      const user = await signUpAndOnboard(server);
      const ledger = await fetchPersonalLedger(user);
      const confirmed = await createExpense(user, ledger);
      const expense = createExpenseInput(ledger);
      const mutations = [{ type: 'create', idempotencyKey: randomUUID(), expense }];
      const lock = await blockOutcomeWrites(cluster.url);
      const write = Promise.resolve(user.post('/expenses/batch', { mutations }));
      await lock.waitUntilContended();

      await cluster.stop(mode);
      const responses = [await write, await user.get('/profile')];
      await cluster.start();
      await postBatch(user, mutations);

      expect(responses.map(describeResponse)).toEqual(['503 unavailable', '503 unavailable']);
      expect(await fetchExpenses(user, ledger)).toMatchObject([confirmed, expense]);
    },
  );

  test('runs jobs again', async () => {
    const { email } = await signUp(server);

    await cluster.stop('immediate');
    await cluster.start();
    await server.anonymous.post('/auth/reset', { email }).expect(204);
    await vi.waitUntil(() => inbox.mails.length > 0, { timeout: 45_000 });

    expect(inbox.mails).toMatchObject([{ to: email }]);
  });

  test('exits with status 0 on SIGTERM while PostgreSQL is down', async () => {
    await cluster.stop('fast');

    const exitCode = await server.stop();
    await cluster.start();

    expect(exitCode).toBe(0);
  });
});
