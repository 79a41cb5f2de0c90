import { expect, test } from 'vitest';
import {
  createExpense,
  createGroupFixture,
  createPersonalFixture,
  fetchLedger,
  fetchLedgers,
} from '../support/ledger-fixtures';
import { signUp } from '../support/sessions';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const ONBOARDING = { displayName: 'Sora', defaultCurrency: 'EUR', timeZone: 'Europe/Berlin' };

const server = await setUpTestServer();

test('onboarding completes the profile and creates the personal ledger', async () => {
  const account = await signUp(server);

  const response = await account.post('/profile/onboarding', ONBOARDING);

  expect(response.body).toMatchObject({ ...ONBOARDING, onboardedAt: TEST_START_TIME });
  expect(await fetchLedgers(account)).toMatchObject([{ kind: 'personal', currency: 'EUR' }]);
});

test('concurrent onboarding requests create one personal ledger', async () => {
  const account = await signUp(server);

  await Promise.all(
    [1, 2, 3].map(() => account.post('/profile/onboarding', ONBOARDING).expect(200)),
  );

  expect(await fetchLedgers(account)).toHaveLength(1);
});

test.each([
  ['displayName', '  '],
  ['displayName', 'a\u0000b'],
  ['defaultCurrency', 'BTC'],
  ['timeZone', 'Mars/Olympus'],
])('refuses the %s %j and names the field', async (field, value) => {
  const user = await createTestUser(server);

  const response = await user.patch('/profile', { [field]: value });

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining(field) });
});

test('a patch cannot change the plan', async () => {
  const user = await createTestUser(server);

  const response = await user.patch('/profile', { plan: 'lifetime', trialEndsAt: '2099-01-01' });

  expect(response.body).toEqual(user.profile);
});

test('a new display name raises the version of a shared ledger', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const before = await fetchLedger(owner, ledger);

  await member.patch('/profile', { displayName: 'Haru' });
  const after = await fetchLedger(owner, ledger);

  expect(after.version).toBeGreaterThan(before.version);
  expect(after.members).toContainEqual(expect.objectContaining({ displayName: 'Haru' }));
});

test('a new default currency applies to an empty personal ledger', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  await user.patch('/profile', { defaultCurrency: 'USD' });

  expect((await fetchLedger(user, ledger)).currency).toBe('USD');
});

test('a new default currency leaves a personal ledger with expenses unchanged', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger);

  const response = await user.patch('/profile', { defaultCurrency: 'USD' });

  expect(response.body.defaultCurrency).toBe('USD');
  expect((await fetchLedger(user, ledger)).currency).toBe('KRW');
});
