import { expect, onTestFinished, test, vi } from 'vitest';
import { findUserByIdentity } from '../../src/modules/auth/accounts';
import { createUniqueEmail, signIn, signUp, TEST_PASSWORD } from '../support/sessions';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function failSignIn(email: string, attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index++)
    await signIn(server, email, 'wrong password').expect(401);
}

test('sign-up creates a profile with a 7-day trial', async () => {
  const { profile, email } = await signUp(server);

  expect(profile).toMatchObject({
    authProvider: 'email',
    email,
    plan: 'trial',
    trialEndsAt: '2026-05-22T03:00:00.000Z',
    displayName: null,
    onboardedAt: null,
    referralCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
  });
});

test('stores the password as an argon2id hash', async () => {
  const { email } = await signUp(server);

  const identity = { authProvider: 'email', subject: email } as const;
  const user = await findUserByIdentity(server.dependencies.db, identity);

  expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
});

test('sign-in ignores the case and surrounding spaces of the address', async () => {
  const { email, profile } = await signUp(server);

  const response = await signIn(server, ` ${email.toUpperCase()} `);

  expect(response.body.profile.id).toBe(profile.id);
});

test('sign-in accepts the decomposed form of a Hangul password', async () => {
  const body = { intent: 'sign-up', email: createUniqueEmail(), password: '가나다라마바사아' };
  await server.anonymous.post('/auth/email', body);

  const response = await signIn(server, body.email, body.password.normalize('NFD'));

  expect(response.status).toBe(200);
});

test('concurrent sign-ups with one address create one account', async () => {
  const body = { intent: 'sign-up', email: createUniqueEmail(), password: TEST_PASSWORD };

  const responses = await Promise.all(
    [1, 2, 3].map(() => server.anonymous.post('/auth/email', body)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('refuses a password of 7 characters', async () => {
  const body = { intent: 'sign-up', email: createUniqueEmail(), password: '1234567' };

  const response = await server.anonymous.post('/auth/email', body);

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('password') });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await signUp(server);

  const wrongPassword = await signIn(server, email, 'wrong password');
  const unknownAddress = await signIn(server, createUniqueEmail());

  expect(wrongPassword.body.code).toBe('invalid_credentials');
  expect(unknownAddress.body).toEqual(wrongPassword.body);
});

test('refuses the correct password after 10 failures, with a retry time', async () => {
  const { email } = await signUp(server);
  await failSignIn(email, 10);

  const response = await signIn(server, email);

  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(response.get('Retry-After')).toBe(String(response.body.retryAfterSec));
});

test('the lockout ends after 15 minutes', async () => {
  const { email } = await signUp(server);
  await failSignIn(email, 10);

  vi.setSystemTime(Date.now() + 15 * 60_000);
  onTestFinished(() => void vi.useRealTimers());
  const response = await signIn(server, email);

  expect(response.status).toBe(200);
});

test('a correct password resets the failure count', async () => {
  const { email } = await signUp(server);
  await failSignIn(email, 9);
  await signIn(server, email);
  await failSignIn(email, 1);

  const response = await signIn(server, email);

  expect(response.status).toBe(200);
});
