import type { Test } from 'supertest';
import { expect, test } from 'vitest';
import type { ReceivedMail } from '../../dev/smtp-inbox';
import { createLogger } from '../../src/logger';
import { signInWithEmail } from '../../src/modules/auth/email';
import { createSession } from '../../src/modules/auth/sessions';
import { retryFailedJobs, runDueJobs } from '../support/jobs';
import {
  createUniqueEmail,
  refreshTokens,
  signIn,
  signUp,
  TEST_PASSWORD,
} from '../support/sessions';
import { setUpTestServer } from '../support/test-server';

const NEW_PASSWORD = 'a brand new password';

const server = await setUpTestServer({ logger: createLogger('silent') });

function listMails(email: string): ReceivedMail[] {
  return server.inbox.mails.filter(({ to }) => to === email);
}

async function requestResetLink(email: string, language?: string): Promise<URL> {
  await server.anonymous.post('/auth/reset', { email, language }).expect(204);
  await runDueJobs(server.dependencies);
  const link = listMails(email)
    .at(-1)
    ?.text.match(/https:\S+/)?.[0];
  return new URL(link ?? '');
}

function submitForm(link: URL, password = NEW_PASSWORD, confirmation = password): Test {
  const form = { ...Object.fromEntries(link.searchParams), password, confirmation };
  return server.anonymous.post(link.pathname).type('form').send(form);
}

test('the mailed link replaces the password', async () => {
  const { email } = await signUp(server);

  const response = await submitForm(await requestResetLink(email));

  expect(response.text).toContain('Password changed');
  await signIn(server, email, NEW_PASSWORD).expect(200);
  await signIn(server, email).expect(401);
});

test('a reset ends all sessions', async () => {
  const account = await signUp(server);

  await submitForm(await requestResetLink(account.email));

  expect((await account.get('/profile')).status).toBe(401);
  expect((await refreshTokens(server, account.refreshToken)).status).toBe(401);
});

test('a sign-in that verified the old password before the reset gets no session', async () => {
  const { email } = await signUp(server);
  const user = await signInWithEmail(server.dependencies, { email, password: TEST_PASSWORD });

  await submitForm(await requestResetLink(email));

  await expect(createSession(server.dependencies, user)).rejects.toMatchObject({ status: 401 });
});

test('opening the link does not use it up', async () => {
  const link = await requestResetLink((await signUp(server)).email);

  await server.anonymous.get(link.pathname + link.search).expect(/<form/);
  const response = await submitForm(link);

  expect(response.text).toContain('Password changed');
});

test('a link works once', async () => {
  const link = await requestResetLink((await signUp(server)).email);
  await submitForm(link);

  const response = await submitForm(link, 'another new password');

  expect(response.text).toContain('This link has expired');
});

test('a reset invalidates the other links of the account', async () => {
  const { email } = await signUp(server);
  const firstLink = await requestResetLink(email);
  await submitForm(await requestResetLink(email));

  const response = await submitForm(firstLink);

  expect(response.text).toContain('This link has expired');
});

test('a link expires after 1 hour', async () => {
  const link = await requestResetLink((await signUp(server)).email);

  server.clock.advanceBy({ hours: 1 });
  const response = await server.anonymous.get(link.pathname + link.search);

  expect(response.text).toContain('This link has expired');
});

test.each([
  ['short', 'short', 'Use 8 to 128 characters.'],
  [NEW_PASSWORD, 'something else', 'don’t match'],
])('shows an error for %s and %s and keeps the link', async (password, confirmation, expected) => {
  const link = await requestResetLink((await signUp(server)).email);

  const response = await submitForm(link, password, confirmation);

  expect(response.text).toContain(expected);
  expect((await submitForm(link)).text).toContain('Password changed');
});

test('the mail and the page use the requested language', async () => {
  const { email } = await signUp(server);
  const link = await requestResetLink(email, 'ko');

  const response = await server.anonymous.get(link.pathname + link.search);

  expect(listMails(email)[0]?.subject).toBe('Daytile 비밀번호 재설정');
  expect(response.text).toContain('새 비밀번호 정하기');
});

test('an unknown address gets the same response and no mail', async () => {
  const email = createUniqueEmail();

  const response = await server.anonymous.post('/auth/reset', { email });
  await runDueJobs(server.dependencies);

  expect(response.status).toBe(204);
  expect(listMails(email)).toEqual([]);
});

test('the mail is sent once SMTP is available again', async () => {
  const { email } = await signUp(server);
  server.inbox.isAvailable = false;
  await server.anonymous.post('/auth/reset', { email }).expect(204);
  await runDueJobs(server.dependencies);
  expect(listMails(email)).toHaveLength(0);

  server.inbox.isAvailable = true;
  await retryFailedJobs(server);

  expect(listMails(email)).toHaveLength(1);
});

test('refuses the sixth request for one address within an hour', async () => {
  const email = createUniqueEmail();
  for (let index = 0; index < 5; index++)
    await server.anonymous.post('/auth/reset', { email }).expect(204);

  const response = await server.anonymous.post('/auth/reset', { email });

  expect(response.status).toBe(429);
});
