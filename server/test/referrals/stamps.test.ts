import { expect, test } from 'vitest';
import { signUp } from '../support/sessions';
import { setUpTestServer } from '../support/test-server';
import { createTestUser, type TestUser } from '../support/test-user';

const ONBOARDING = { displayName: 'Jun', defaultCurrency: 'KRW', timeZone: 'Asia/Seoul' };

const server = await setUpTestServer();

async function createInviter(inviteeCount = 0): Promise<TestUser & { referralCode: string }> {
  const inviter = await createTestUser(server);
  const { referralCode } = inviter.profile;
  for (let index = 0; index < inviteeCount; index++) await createTestUser(server, { referralCode });
  return { ...inviter, referralCode };
}

async function getStampCount(user: Pick<TestUser, 'get'>): Promise<unknown> {
  return (await user.get('/referrals')).body.stampCount;
}

test.each([
  [3, 3, 30],
  [6, 5, 50],
])(
  '%i invitees earn %i stamps and %i percent',
  async (inviteeCount, stampCount, discountPercent) => {
    const inviter = await createInviter(inviteeCount);

    const response = await inviter.get('/referrals');

    expect(response.body).toMatchObject({ stampCount, discountPercent, isOfferEnded: false });
  },
);

test('onboarding accepts a lower-case code and records the inviter', async () => {
  const inviter = await createInviter();
  const invitee = await signUp(server);

  const referralCode = inviter.referralCode.toLowerCase();
  const response = await invitee.post('/profile/onboarding', { ...ONBOARDING, referralCode });

  expect(response.body.referredBy).toBe(inviter.id);
});

test('an unknown code is refused, and the corrected code still earns a stamp', async () => {
  const inviter = await createInviter();
  const invitee = await signUp(server);

  const refusal = await invitee.post('/profile/onboarding', {
    ...ONBOARDING,
    referralCode: '00000000',
  });
  await invitee.post('/profile/onboarding', { ...ONBOARDING, referralCode: inviter.referralCode });

  expect(refusal.body).toMatchObject({ status: 422, code: 'unknown_referral_code' });
  expect(await getStampCount(inviter)).toBe(1);
});

test('a self-referral earns nothing', async () => {
  const account = await signUp(server);
  const { referralCode } = account.profile;

  await account.post('/profile/onboarding', { ...ONBOARDING, referralCode }).expect(200);

  expect(await getStampCount(account)).toBe(0);
});

test('a second account on one installation earns nothing', async () => {
  const inviter = await createTestUser(server, { installationId: 'phone-1' });
  const { referralCode } = inviter.profile;

  await createTestUser(server, { referralCode, installationId: 'phone-1' });

  expect(await getStampCount(inviter)).toBe(0);
});

test.each([
  ['sora@example.com', 'sora+2@example.com'],
  ['hana.kim@gmail.com', 'hanakim@googlemail.com'],
])('%s and its alias %s earn one stamp', async (email, alias) => {
  const inviter = await createInviter();

  await createTestUser(server, { referralCode: inviter.referralCode, email });
  await createTestUser(server, { referralCode: inviter.referralCode, email: alias });

  expect(await getStampCount(inviter)).toBe(1);
});

test('an invitee who deletes the account and signs up again earns one stamp', async () => {
  const inviter = await createInviter();
  const fields = { referralCode: inviter.referralCode, email: 'again@example.com' };

  await (await createTestUser(server, fields)).delete('/profile').expect(204);
  await createTestUser(server, fields);

  expect(await getStampCount(inviter)).toBe(1);
});

test('a stamp counts at 2026-07-31 23:59:59 KST', async () => {
  server.clock.setNow('2026-07-31T23:59:59+09:00');

  const response = await (await createInviter(1)).get('/referrals');

  expect(response.body).toMatchObject({ stampCount: 1, discountPercent: 10, isOfferEnded: false });
});

test('after the cut-off no stamp is added and no discount applies', async () => {
  const inviter = await createInviter(2);

  server.clock.setNow('2026-08-01T00:00:00+09:00');
  await createTestUser(server, { referralCode: inviter.referralCode });
  const response = await inviter.get('/referrals');

  expect(response.body).toMatchObject({ stampCount: 2, discountPercent: 0, isOfferEnded: true });
});
