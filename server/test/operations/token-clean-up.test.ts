import { expect, test } from 'vitest';
import { passwordResetTokens, signInAttempts } from '../../src/db/schema/auth';
import { rateLimits } from '../../src/db/schema/rate-limits';
import { deleteExpiredTokensJob } from '../../src/modules/auth/clean-up';
import { runDueJobs } from '../support/jobs';
import { authorizeLogin, setUpOidcTestServer } from '../support/oidc';
import { signUp } from '../support/sessions';

const server = await setUpOidcTestServer();
const { dependencies, clock } = server;

async function requestResetLink(): Promise<void> {
  const { email } = await signUp(server);
  await server.anonymous.post('/auth/reset', { email }).expect(204);
  await runDueJobs(dependencies);
}

test('deletes expired reset links only', async () => {
  await requestResetLink();
  clock.advanceBy({ minutes: 61 });
  await requestResetLink();

  await deleteExpiredTokensJob.run(dependencies);

  expect(await dependencies.db.$count(passwordResetTokens)).toBe(1);
});

test('deletes expired provider sign-in attempts only', async () => {
  await authorizeLogin(server, 'google', 'first');
  clock.advanceBy({ minutes: 11 });
  await authorizeLogin(server, 'google', 'second');

  await deleteExpiredTokensJob.run(dependencies);

  expect(await dependencies.db.$count(signInAttempts)).toBe(1);
});

test('deletes expired rate-limit counters only', async () => {
  const nowMs = clock.getNow().getTime();
  await dependencies.db.insert(rateLimits).values([
    { key: 'expired', expire: nowMs - 1 },
    { key: 'current', expire: nowMs + 1 },
  ]);

  await deleteExpiredTokensJob.run(dependencies);

  const keys = (await dependencies.db.select().from(rateLimits)).map(({ key }) => key);
  expect(keys).toContain('current');
  expect(keys).not.toContain('expired');
});
