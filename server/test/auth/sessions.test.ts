import { expect, test } from 'vitest';
import { sessions } from '../../src/db/schema/auth';
import { deleteExpiredTokensJob } from '../../src/modules/auth/clean-up';
import { createApiClient } from '../support/api-client';
import { refreshTokens, signIn, signUp } from '../support/sessions';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('an access token expires after 15 minutes', async () => {
  const account = await signUp(server);

  server.clock.advanceBy({ minutes: 15 });
  const response = await account.get('/profile');

  expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
});

test('a refresh returns a working access token and a new refresh token', async () => {
  const account = await signUp(server);
  server.clock.advanceBy({ days: 1 });

  const { body } = await refreshTokens(server, account.refreshToken);

  expect(body.refreshToken).not.toBe(account.refreshToken);
  await createApiClient(server.url, body.accessToken).get('/profile').expect(200);
});

test('a refresh whose response was lost can be repeated days later', async () => {
  const account = await signUp(server);
  const lostResponse = await refreshTokens(server, account.refreshToken);
  server.clock.advanceBy({ days: 3 });

  const response = await refreshTokens(server, account.refreshToken).expect(200);

  expect(response.body.refreshToken).toBe(lostResponse.body.refreshToken);
});

test('concurrent refreshes all succeed', async () => {
  const { refreshToken } = await signUp(server);

  const responses = await Promise.all([1, 2, 3].map(() => refreshTokens(server, refreshToken)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('reusing a refresh token after its successor was used ends the session', async () => {
  const first = await signUp(server);
  const second = await refreshTokens(server, first.refreshToken);
  const third = await refreshTokens(server, second.body.refreshToken);

  await refreshTokens(server, first.refreshToken).expect(401);
  const response = await refreshTokens(server, third.body.refreshToken);

  expect(response.body.code).toBe('invalid_refresh_token');
});

test('a session expires after 180 days without a refresh', async () => {
  const { refreshToken } = await signUp(server);

  server.clock.advanceBy({ days: 181 });
  const response = await refreshTokens(server, refreshToken);

  expect(response.status).toBe(401);
});

test('the two kinds of token are not interchangeable', async () => {
  const { accessToken, refreshToken } = await signUp(server);

  const asAccessToken = await createApiClient(server.url, refreshToken).get('/profile');
  const asRefreshToken = await refreshTokens(server, accessToken);

  expect([asAccessToken.status, asRefreshToken.status]).toEqual([401, 401]);
});

test('refuses an access token with the signature of another token', async () => {
  const [first, second] = [await signUp(server), await signUp(server)];
  const token = [...first.accessToken.split('.').slice(0, 2), second.accessToken.split('.')[2]];

  const response = await createApiClient(server.url, token.join('.')).get('/profile');

  expect(response.status).toBe(401);
});

test('sign-out invalidates both tokens at once', async () => {
  const account = await signUp(server);

  await server.anonymous.post('/auth/sign-out', { refreshToken: account.refreshToken }).expect(204);

  expect((await account.get('/profile')).status).toBe(401);
  expect((await refreshTokens(server, account.refreshToken)).status).toBe(401);
});

test('sign-out keeps the session of another device', async () => {
  const account = await signUp(server);
  const { body } = await signIn(server, account.email);

  await server.anonymous.post('/auth/sign-out', { refreshToken: body.refreshToken });

  expect((await account.get('/profile')).status).toBe(200);
});

test('the clean-up job deletes expired sessions only', async () => {
  await signUp(server);
  server.clock.advanceBy({ days: 400 });
  const { profile } = await signUp(server);

  await deleteExpiredTokensJob.run(server.dependencies);

  expect(await server.dependencies.db.select().from(sessions)).toMatchObject([
    { userId: profile.id },
  ]);
});
