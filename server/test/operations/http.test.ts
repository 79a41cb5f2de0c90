import { expect, onTestFinished, test } from 'vitest';
import { describeResponse } from '../support/ledger-fixtures';
import { setUpTestServer, startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const server = await setUpTestServer();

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

test('refuses an expense batch over 4 MiB', async () => {
  const user = await createTestUser(server);

  const response = await user.post('/expenses/batch', { mutations: ['a'.repeat(4 * 1024 ** 2)] });

  expect(describeResponse(response)).toBe('413 payload_too_large');
});

test('refuses only the user who exceeds the request rate, with a retry time', async () => {
  const limitedServer = await startTestServer({ environment: { USER_REQUESTS_PER_MINUTE: '2' } });
  onTestFinished(limitedServer.stop);
  const [user, otherUser] = [
    await createTestUser(limitedServer),
    await createTestUser(limitedServer),
  ];
  await user.get('/profile').expect(200);
  await user.get('/ledgers').expect(200);

  const [refusal, otherResponse] = [await user.get('/fx'), await otherUser.get('/fx')];

  expect([refusal, otherResponse].map(describeResponse)).toEqual(['429 rate_limited', '200']);
  expect(Number(refusal.get('Retry-After'))).toBeGreaterThan(0);
});
