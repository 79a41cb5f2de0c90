import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { expect, test } from '../support/fixtures';
import { openProfileRow } from '../support/profile';
import { createExpense, readBody } from '../support/test-user';

const BEFORE_OFFER_END = '2026-07-31T12:00:00+09:00';

async function buyPlan(
  page: Page,
  buttonName: string,
  outcome: typeof DAYTILE_BILLING_OUTCOME,
): Promise<void> {
  await page.evaluate((value) => (globalThis.DAYTILE_BILLING_OUTCOME = value), outcome);
  await page.getByRole('button', { name: buttonName }).click();
}

test('acceptance check 10: after the trial, + shows the Plan prompt and data stays visible', async ({
  page,
  server,
  createUser,
  signIn,
}) => {
  await server.setNow(subDays(new Date(), 8));
  const user = await createUser();
  await createExpense(user);
  await server.setNow(new Date());
  await signIn(page, user);

  await page.getByRole('button', { name: 'Add expense' }).click();

  await expect(page.getByRole('heading', { name: 'Your free trial has ended' })).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
});

test('acceptance check 11: three referred users earn 3 stamps and 30% off', async ({
  page,
  server,
  createUser,
  signIn,
}) => {
  await server.setNow(BEFORE_OFFER_END);
  const inviter = await createUser();
  const { referralCode } = inviter.profile;
  await Promise.all(
    ['A', 'B', 'C'].map((displayName) => createUser({ displayName, referralCode })),
  );
  await signIn(page, inviter);

  await openProfileRow(page, 'Plan & stamps');

  await expect(page.getByRole('img', { name: '3 of 5 stamps' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Lifetime, ₩27,300, once, 30% off' })).toBeVisible();
});

test('shows the ended card and the full price after the cut-off', async ({
  page,
  server,
  createUser,
  signIn,
}) => {
  await server.setNow(BEFORE_OFFER_END);
  const inviter = await createUser();
  await createUser({ referralCode: inviter.profile.referralCode });
  await server.setNow('2026-08-01T00:00:00+09:00');
  await signIn(page, inviter);

  await openProfileRow(page, 'Plan & stamps');

  await expect(page.getByText('Offer ended', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'Lifetime, ₩39,000, once', exact: true }),
  ).toBeVisible();
});

test('grants the monthly plan after a purchase', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await signIn(page, user);
  await openProfileRow(page, 'Plan & stamps');

  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await buyPlan(page, 'Subscribe monthly', 'success');

  await expect(page.getByRole('heading', { name: 'Monthly' })).toBeVisible();
  expect((await readBody(user.api.GET('/profile'))).plan).toBe('monthly');
});

for (const [outcome, expectedMessage] of [
  ['cancel', 'Purchase cancelled.'],
  ['failure', 'The purchase didn’t go through.'],
  ['expiry', 'That subscription has already ended.'],
] as const) {
  test(`keeps the trial when a purchase ends in ${outcome}`, async ({
    page,
    createUser,
    signIn,
  }) => {
    await signIn(page, await createUser());
    await openProfileRow(page, 'Plan & stamps');

    await buyPlan(page, 'Buy Lifetime', outcome);

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page.getByRole('heading', { name: '7 days left' })).toBeVisible();
  });
}

test('restores a purchase that did not reach the server', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openProfileRow(page, 'Plan & stamps');
  await page.route('**/billing/purchases', (route) => route.abort(), { times: 1 });
  await buyPlan(page, 'Buy Lifetime', 'success');
  await expect(page.getByText('Can’t connect.')).toBeVisible();

  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByRole('heading', { name: 'Lifetime' })).toBeVisible();
});
