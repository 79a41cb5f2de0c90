import { existsSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import { Events } from 'oauth2-mock-server';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { ledgers } from '../../src/db/schema/ledgers';
import { users, type OidcProviderName } from '../../src/db/schema/users';
import { getUserDirectory } from '../../src/modules/media/storage';
import { createApiClient } from '../support/api-client';
import { retryFailedJobs, runDueJobs } from '../support/jobs';
import { createExpense, createPersonalFixture, fetchExpenses } from '../support/ledger-fixtures';
import { uploadPhoto } from '../support/media-files';
import { setUpOidcTestServer, signInWithProvider } from '../support/oidc';
import { refreshTokens, signUp } from '../support/sessions';
import { createTestUser } from '../support/test-user';

const server = await setUpOidcTestServer();
const { db, pool, config } = server.dependencies;

let revocations: Record<string, unknown>[] = [];
server.provider.service.on(Events.BeforeRevoke, (_response, { body, headers }: Request) => {
  revocations.push({ ...body, authorization: headers.authorization });
});
beforeEach(() => {
  revocations = [];
});

async function deleteProviderAccount(name: OidcProviderName, login: string): Promise<void> {
  const { body } = await signInWithProvider(server, name, login);
  await createApiClient(server.url, body.accessToken).delete('/profile').expect(204);
}

test('deletion invalidates both tokens', async () => {
  const account = await signUp(server);

  await account.delete('/profile').expect(204);

  expect((await account.get('/profile')).status).toBe(401);
  expect((await refreshTokens(server, account.refreshToken)).status).toBe(401);
});

test('deletion erases the name and the address', async () => {
  const user = await createTestUser(server, { displayName: 'Sora', email: 'sora@example.com' });

  await user.delete('/profile');
  const rows = await db.select().from(users).where(eq(users.id, user.id));

  expect(JSON.stringify(rows)).not.toMatch(/sora|seoul/i);
});

test('the address of a deleted account can sign up again', async () => {
  const account = await signUp(server);
  await account.delete('/profile');

  const { profile } = await signUp(server, account.email);

  expect(profile.id).not.toBe(account.profile.id);
});

test('deletion removes the personal ledger', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger, { media: await uploadPhoto(user) });

  await user.delete('/profile').expect(204);

  expect(await db.$count(ledgers, eq(ledgers.id, ledger.id))).toBe(0);
});

test("deletion removes the user's media directory", async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger, { media: await uploadPhoto(user) });
  const userDirectory = getUserDirectory(config.mediaDirectory, user.id);
  expect(existsSync(userDirectory)).toBe(true);

  await user.delete('/profile').expect(204);

  expect(existsSync(userDirectory)).toBe(false);
});

test('a deletion that fails at its last write removes nothing', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const media = await uploadPhoto(user);
  const expense = await createExpense(user, ledger, { media });
  await pool.query(
    'ALTER TABLE users ADD CONSTRAINT undeletable CHECK (deleted_at IS NULL) NOT VALID',
  );
  onTestFinished(async () => {
    await pool.query('ALTER TABLE users DROP CONSTRAINT undeletable');
  });

  await user.delete('/profile').expect(500);

  expect(await fetchExpenses(user, ledger)).toEqual([expense]);
  await user.get(`/media/${media.key}`).expect(200);
});

test('deletion unlinks a Kakao user with the admin key', async () => {
  await deleteProviderAccount('kakao', '1001');

  await runDueJobs(server.dependencies);

  expect(revocations).toEqual([
    { target_id_type: 'user_id', target_id: '1001', authorization: 'KakaoAK kakao-admin-key' },
  ]);
});

test('a Kakao user who has signed up again stays linked', async () => {
  await deleteProviderAccount('kakao', '1002');
  await signInWithProvider(server, 'kakao', '1002');

  await runDueJobs(server.dependencies);

  expect(revocations).toEqual([]);
});

test('deletion revokes the refresh token that Apple issued', async () => {
  server.provider.service.once(Events.BeforeResponse, ({ body }: { body: object }) => {
    Object.assign(body, { refresh_token: 'apple-refresh-token' });
  });
  await deleteProviderAccount('apple', 'first');

  await runDueJobs(server.dependencies);

  expect(revocations).toMatchObject([{ client_id: 'apple-client', token: 'apple-refresh-token' }]);
});

test.each(['kakao', 'apple'] as const)('a failed %s revocation is retried', async (name) => {
  await deleteProviderAccount(name, 'retried');
  server.failingPaths.add('/revoke');
  await runDueJobs(server.dependencies);
  expect(revocations).toHaveLength(0);

  server.failingPaths.clear();
  await retryFailedJobs(server);

  expect(revocations).toHaveLength(1);
});
