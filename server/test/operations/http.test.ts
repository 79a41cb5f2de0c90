import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { users } from '../../src/db/schema/users';
import { createLogger } from '../../src/logger';
import { signIn, signUp, TEST_PASSWORD } from '../support/sessions';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await setUpTestServer({ logger });

test('an unknown route answers with problem JSON', async () => {
  const response = await server.anonymous.get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toEqual({
    type: 'about:blank',
    title: 'Not Found',
    status: 404,
    detail: 'no route matches GET /unknown',
    code: 'route_not_found',
  });
});

test.each([
  ['malformed JSON', '{"email":', 'invalid_request'],
  ['no body', '', 'invalid_request'],
  ['a body over 64 KiB', JSON.stringify({ email: 'a'.repeat(65_536) }), 'payload_too_large'],
])('refuses %s', async (_title, text, expectedCode) => {
  const response = await server.anonymous.post('/auth/email').type('json').send(text);

  expect(response.body.code).toBe(expectedCode);
});

test('refuses a malformed path parameter', async () => {
  const response = await server.anonymous.post('/auth/%E0%A4%A/start');

  expect(response.body.code).toBe('invalid_request');
});

test('the reachability check answers HEAD with 204', async () => {
  const response = await fetch(`${server.url}/health/ping`, { method: 'HEAD' });

  expect(response.status).toBe(204);
});

test('a provider without credentials answers 501', async () => {
  const response = await server.anonymous.post('/auth/kakao/start', {
    codeChallenge: 'a'.repeat(43),
  });

  expect(response.body).toMatchObject({ status: 501, code: 'provider_not_configured' });
});

test('request logs hold no token, password, address or query string', async () => {
  const account = await signUp(server);
  await signIn(server, account.email);
  await account.get('/profile?token=query-secret');

  await vi.waitUntil(() => logLines.some((line) => line.includes('"/profile"')));

  for (const secret of [account.accessToken, account.email, TEST_PASSWORD, 'query-secret'])
    expect(logLines.join('')).not.toContain(secret);
});

test.each([
  ['a data exception', '22P02', { referredBy: 'private value' }],
  ['a constraint violation', '23505', { referralCode: 'private value' }],
])('the log of %s holds its SQLSTATE and no SQL parameter', async (_title, sqlState, changes) => {
  const { db } = server.dependencies;
  const accounts = [await createTestUser(server), await createTestUser(server)];

  for (const { id } of accounts) {
    const update = db.update(users).set(changes).where(eq(users.id, id));
    await update.catch((error: unknown) => logger.error({ err: error }, 'update failed'));
  }

  expect(logLines.at(-1)).toContain(sqlState);
  expect(logLines.join('')).not.toContain('private value');
});
