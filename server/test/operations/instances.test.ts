import type { Test } from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database';
import type { Environment } from '../../src/config';
import { AUTH_ADDRESS_LIMIT } from '../../src/modules/auth/rate-limits';
import { createApiClient } from '../support/api-client';
import { runDueJobs } from '../support/jobs';
import { describeResponse, postJoin } from '../support/ledger-fixtures';
import { createUniqueEmail, refreshTokens, signIn, signUp } from '../support/sessions';
import { setUpTestServer, startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const first = await setUpTestServer();

async function startInstance(environment: Environment = {}): Promise<TestServer> {
  const DATABASE_URL = first.dependencies.config.databaseUrl;
  const instance = await startTestServer({ environment: { DATABASE_URL, ...environment } });
  onTestFinished(instance.stop);
  return instance;
}

async function exhaustAddressLimit({ dependencies }: TestServer, address: string): Promise<void> {
  const { rateLimiter } = dependencies;
  await rateLimiter.resetKey(AUTH_ADDRESS_LIMIT, address);
  for (let index = 0; index < AUTH_ADDRESS_LIMIT.maxAttemptCount; index += 1)
    await rateLimiter.consumeAttempt(AUTH_ADDRESS_LIMIT, address);
  onTestFinished(() => rateLimiter.resetKey(AUTH_ADDRESS_LIMIT, address));
}

function signInFrom(server: TestServer, forwardedFor: string): Test {
  return signIn(server, createUniqueEmail()).set('X-Forwarded-For', forwardedFor);
}

test('three instances can migrate an empty database at the same time', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  const instances = await Promise.all(
    [1, 2, 3].map(() => startInstance({ DATABASE_URL: database.url })),
  );
  const responses = await Promise.all(instances.map(({ anonymous }) => anonymous.get('/health')));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('instances share sessions', async () => {
  const { refreshToken } = await signUp(first);

  const response = await refreshTokens(await startInstance(), refreshToken);

  expect(response.status).toBe(200);
});

test('instances share sign-in lockouts', async () => {
  const second = await startInstance();
  const email = createUniqueEmail();
  for (let index = 0; index < 10; index++) await signIn(index % 2 ? first : second, email);

  const response = await signIn(second, email);

  expect(response.status).toBe(429);
});

test('instances share join lockouts', async () => {
  const user = await createTestUser(first);
  const userOnSecond = createApiClient((await startInstance()).url, user.accessToken);
  for (const client of [user, userOnSecond, user, userOnSecond]) await postJoin(client, '000000');

  const response = await postJoin(user, '000000');

  expect(describeResponse(response)).toBe('429 join_locked');
});

test('a job runs on one instance only', async () => {
  const second = await startInstance();
  const { email } = await signUp(first);
  await first.anonymous.post('/auth/reset', { email });

  await Promise.all([runDueJobs(second.dependencies), runDueJobs(first.dependencies)]);

  expect([...first.inbox.mails, ...second.inbox.mails]).toMatchObject([{ to: email }]);
});

test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
  const instance = await startInstance({ ADDRESS_RATE_LIMIT_FACTOR: '1' });
  await exhaustAddressLimit(instance, '127.0.0.1');

  const response = await signInFrom(instance, '203.0.113.7');

  expect(response.status).toBe(429);
});

test.each([
  ['203.0.113.7', '203.0.113.7', 429],
  ['203.0.113.7', '198.51.100.1, 203.0.113.7', 429],
  ['203.0.113.7', '203.0.113.7, 198.51.100.1', 401],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 401],
])('behind one proxy with %s blocked, "%s" gets %i', async (address, forwardedFor, expected) => {
  const instance = await startInstance({
    TRUSTED_PROXY_COUNT: '1',
    ADDRESS_RATE_LIMIT_FACTOR: '1',
  });
  await exhaustAddressLimit(instance, address);

  const response = await signInFrom(instance, forwardedFor);

  expect(response.status).toBe(expected);
});
