import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { grantPlan } from '../../src/modules/billing/operator-grant';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const server = await setUpTestServer();

function createLifetimeReceipt(): { receipt: string } {
  return { receipt: `fake-receipt/lifetime/${randomUUID()}` };
}

function createMonthlyReceipt(expiresAt: string, id: string = randomUUID()): { receipt: string } {
  return { receipt: `fake-receipt/monthly/${id}/${expiresAt}` };
}

test('the plan is expired 7 days after sign-up', async () => {
  const user = await createTestUser(server);

  server.clock.advanceBy({ days: 7 });
  const response = await user.get('/billing');

  expect(response.body).toMatchObject({ plan: 'expired', canPurchase: true });
});

test('a verified monthly receipt grants access until its expiry', async () => {
  const user = await createTestUser(server);

  const response = await user.post('/billing/purchases', createMonthlyReceipt('2026-06-15'));
  server.clock.setNow('2026-06-15');

  expect(response.body).toMatchObject({
    plan: 'monthly',
    planExpiresAt: '2026-06-15T00:00:00.000Z',
  });
  expect((await user.get('/billing')).body.plan).toBe('expired');
});

test('a renewal moves the expiry', async () => {
  const user = await createTestUser(server);
  await user.post('/billing/purchases', createMonthlyReceipt('2026-06-15', user.id));

  const response = await user.post(
    '/billing/purchases',
    createMonthlyReceipt('2026-07-15', user.id),
  );

  expect(response.body.planExpiresAt).toBe('2026-07-15T00:00:00.000Z');
});

test('restoring an old subscription does not shorten a newer one', async () => {
  const user = await createTestUser(server);
  await user.post('/billing/purchases', createMonthlyReceipt('2026-06-15'));

  const response = await user.post('/billing/purchases', createMonthlyReceipt('2026-01-15'));

  expect(response.body.planExpiresAt).toBe('2026-06-15T00:00:00.000Z');
});

test('a monthly receipt does not replace a lifetime plan', async () => {
  const user = await createTestUser(server);
  await user.post('/billing/purchases', createLifetimeReceipt());

  const response = await user.post('/billing/purchases', createMonthlyReceipt('2026-06-15'));

  expect(response.body).toMatchObject({ plan: 'lifetime', planExpiresAt: null });
});

test('refuses a receipt that the verifier does not confirm', async () => {
  const user = await createTestUser(server);

  const response = await user.post('/billing/purchases', { receipt: 'lifetime' });

  expect(response.body).toMatchObject({ status: 422, code: 'invalid_receipt' });
});

test('refuses the receipt of another account', async () => {
  const [buyer, other] = [await createTestUser(server), await createTestUser(server)];
  const receipt = createLifetimeReceipt();
  await buyer.post('/billing/purchases', receipt);

  const response = await other.post('/billing/purchases', receipt);

  expect(response.body).toMatchObject({ status: 409, code: 'purchase_already_claimed' });
});

test('a new account can restore the receipt of a deleted account', async () => {
  const [buyer, successor] = [await createTestUser(server), await createTestUser(server)];
  const receipt = createLifetimeReceipt();
  await buyer.post('/billing/purchases', receipt);
  await buyer.delete('/profile');

  const response = await successor.post('/billing/purchases', receipt);

  expect(response.body.plan).toBe('lifetime');
});

test('an operator grant finds the account by referral code', async () => {
  const user = await createTestUser(server);

  await grantPlan(server.dependencies.db, user.profile.referralCode, { product: 'lifetime' });

  expect((await user.get('/billing')).body.plan).toBe('lifetime');
});

test('an operator grant names an account that does not exist', async () => {
  const grant = grantPlan(server.dependencies.db, 'nobody@example.com', { product: 'lifetime' });

  await expect(grant).rejects.toThrow('no account matches nobody@example.com');
});
