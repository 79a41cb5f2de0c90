import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getTrialDaysLeft } from '@daytile/domain/access';
import { expect, onTestFinished, test } from 'vitest';
import { SEED_LOGINS, SEED_PASSWORD } from '../../dev/seed/logins';
import { listPhotoPurchases } from '../../dev/seed/photo-purchases';
import { seedDatabase } from '../../dev/seed/seed-database';
import { expenses } from '../../src/db/schema/expenses';
import type { Profile } from '../../src/modules/profile/schemas';
import { type ApiClient, createApiClient } from '../support/api-client';
import { createJpeg } from '../support/media-files';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
await seedDatabase(server.dependencies);

async function signIn(
  role: keyof typeof SEED_LOGINS,
): Promise<{ client: ApiClient; profile: Profile }> {
  const credentials = {
    intent: 'sign-in',
    email: SEED_LOGINS[role].email,
    password: SEED_PASSWORD,
  };
  const response = await server.anonymous.post('/auth/email', credentials).expect(200);
  const { accessToken, profile } = response.body as { accessToken: string; profile: Profile };
  return { client: createApiClient(server.url, accessToken), profile };
}

test('the owner has five trial days left', async () => {
  expect(getTrialDaysLeft((await signIn('owner')).profile, server.clock.getNow())).toBe(5);
});

test('the owner has three stamps', async () => {
  const { client } = await signIn('owner');

  expect((await client.get('/referrals')).body).toMatchObject({ stampCount: 3 });
});

test('the expired login has no access', async () => {
  expect((await signIn('expired')).profile.plan).toBe('expired');
});

test('seeding again adds nothing', async () => {
  const expenseCount = await server.dependencies.db.$count(expenses);

  await seedDatabase(server.dependencies);

  expect(await server.dependencies.db.$count(expenses)).toBe(expenseCount);
});

test("a photo's file name gives its category and note", async () => {
  const directory = await mkdtemp(join(tmpdir(), 'daytile-photos-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'cafe-lemon-tart.jpg'), await createJpeg());
  await writeFile(join(directory, 'holiday-beach.jpg'), await createJpeg());

  expect(await listPhotoPurchases(directory)).toMatchObject([
    { categoryKey: 'cafe', note: 'Lemon tart' },
  ]);
});
