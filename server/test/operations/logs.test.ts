import { eq } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { users } from '../../src/db/schema/users';
import { createLogger } from '../../src/logger';
import { runDueJobs } from '../support/jobs';
import { createExpenseInput, createPersonalFixture } from '../support/ledger-fixtures';
import {
  createUniqueEmail,
  refreshTokens,
  signIn,
  signUp,
  TEST_PASSWORD,
} from '../support/sessions';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

/** The line break imitates a stack frame. */
const PRIVATE_FIELDS = { note: 'private\n    at private-note', lat: 37.566535, lng: 126.977969 };

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await setUpTestServer({ logger });

beforeEach(() => void logLines.splice(0));

/** A request is logged after its response, so a final request marks the end of the log. */
async function readLog(): Promise<string> {
  await server.anonymous.get('/health/ping');
  await vi.waitUntil(() => logLines.some((line) => line.includes('/health/ping')), 20_000);
  return logLines.join('');
}

/** PostgreSQL quotes the whole row in the error, and Drizzle every parameter. */
async function rejectWrites(tableName: string): Promise<void> {
  const { pool } = server.dependencies;
  await pool.query(`ALTER TABLE ${tableName} ADD CONSTRAINT rejection CHECK (false) NOT VALID`);
  onTestFinished(async () => {
    await pool.query(`ALTER TABLE ${tableName} DROP CONSTRAINT rejection`);
  });
}

test('request logs hold no token, password, address or query string', async () => {
  const account = await signUp(server);
  await signIn(server, account.email);
  await refreshTokens(server, account.refreshToken);
  await account.get('/profile?token=query-secret');

  const log = await readLog();

  expect(log).toContain('"/profile"');
  for (const secret of [
    account.accessToken,
    account.refreshToken,
    account.email,
    TEST_PASSWORD,
    'query-secret',
  ])
    expect(log).not.toContain(secret);
});

test('the log of malformed JSON holds no part of the body', async () => {
  await server.anonymous.post('/auth/email').type('json').send('{"password":private}');

  const log = await readLog();

  expect(log).toContain('"status":400');
  expect(log).not.toContain('private');
});

test('the log of a failed expense write holds no note or coordinate', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await rejectWrites('expenses');

  await user.post('/expenses', createExpenseInput(ledger, PRIVATE_FIELDS)).expect(500);

  const log = await readLog();
  expect(log).toContain('23514');
  expect(log).not.toMatch(/private|37\.566|126\.977/);
});

test('the log of a failed sign-up holds no address or password hash', async () => {
  const email = createUniqueEmail();
  await rejectWrites('users');

  await server.anonymous
    .post('/auth/email', { intent: 'sign-up', email, password: TEST_PASSWORD })
    .expect(500);

  const log = await readLog();
  expect(log).toContain('23514');
  for (const secret of [email, TEST_PASSWORD, '$argon2']) expect(log).not.toContain(secret);
});

test('the log of a failed job holds no payload or SQL parameter', async () => {
  const { email, profile } = await signUp(server);
  await server.anonymous.post('/auth/reset', { email }).expect(204);
  await rejectWrites('password_reset_tokens');

  await runDueJobs(server.dependencies);

  const log = await readLog();
  expect(log).toContain('job failed');
  for (const secret of [email, profile.id]) expect(log).not.toContain(secret);
});

test('the log of a data exception holds its SQLSTATE and not the rejected value', async () => {
  const { id } = await createTestUser(server);

  await server.dependencies.db
    .update(users)
    .set({ referredBy: 'private value' })
    .where(eq(users.id, id))
    .catch((error: unknown) => logger.error({ err: error }, 'update failed'));

  const log = await readLog();
  expect(log).toContain('22P02');
  expect(log).not.toContain('private value');
});
