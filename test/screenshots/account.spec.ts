import { expect, test } from '../support/fixtures';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { takeScreenshot } from '../support/screenshots';
import { createCredentials } from '../support/test-user';

test('sign-in and onboarding', async ({ page, t }) => {
  const pressButton = (key: string) =>
    page.getByRole('button', { name: t(key), exact: true }).click();
  const { email, password } = createCredentials();
  await page.goto('/');
  await expect(page.getByText(t('auth:continueWith.kakao'))).toBeVisible();
  await takeScreenshot(page, 'sign-in');

  await pressButton('auth:continueWith.email');
  await page.getByRole('textbox', { name: t('auth:email') }).fill(email.slice(28));
  await page.getByLabel(t('auth:password'), { exact: true }).fill(password);
  await pressButton('auth:sign-in.submit');
  await expect(page.getByText(t('errors:invalid_credentials'))).toBeVisible();
  await takeScreenshot(page, 'sign-in-email-error');

  await pressButton('auth:forgotPassword');
  await takeScreenshot(page, 'reset-password');
  await pressButton('auth:reset.submit');
  await expect(page.getByText(t('auth:reset.sentTitle'))).toBeVisible();
  await takeScreenshot(page, 'reset-password-sent');
  await pressButton('auth:reset.backToSignIn');

  await page.getByRole('radio', { name: t('auth:sign-up.tab') }).click();
  await takeScreenshot(page, 'sign-up');
  await pressButton('auth:sign-up.submit');
  await page.getByRole('textbox', { name: t('auth:onboarding.name') }).fill('Mina');
  await takeScreenshot(page, 'onboarding-profile');
  await pressButton('actions.continue');
  await takeScreenshot(page, 'onboarding-permissions');
});

test('profile and settings', async ({ page, context, t, signIn }) => {
  const pressButton = (key: string) => page.getByRole('button', { name: t(key) }).click();
  await signIn(page, SEED_USERS.owner);
  await switchLedger(page, 'Our home');
  await page.getByRole('tab', { name: t('tabs.profile') }).click();
  await takeScreenshot(page, 'profile');

  await pressButton('settings:title');
  await takeScreenshot(page, 'settings');
  await pressButton('settings:appearance.theme');
  await takeScreenshot(page, 'settings-theme');
  await pressButton('actions.close');
  await page.getByRole('switch', { name: t('settings:reminders.daily') }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: t('settings:delete.action') }).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'settings-offline');
  await pressButton('settings:delete.action');
  await takeScreenshot(page, 'settings-delete-account');
});

test('plan during the stamp offer', async ({ page, server, t, createUser, signIn }) => {
  await server.setNow('2026-07-01T00:00:00Z');
  await page.clock.setSystemTime('2026-07-01T00:00:00Z');
  const inviter = await createUser();
  const { referralCode } = inviter.profile;
  await Promise.all([1, 2, 3].map(() => createUser({ referralCode })));
  await signIn(page, inviter);
  await page.getByRole('tab', { name: t('tabs.profile') }).click();
  await page.getByRole('button', { name: t('plan:title') }).click();
  await expect(page.getByText(referralCode)).toBeVisible();
  await takeScreenshot(page, 'plan');

  await page.evaluate(() => (globalThis.DAYTILE_BILLING_OUTCOME = 'success'));
  await page.getByRole('button', { name: t('plan:buy.lifetime') }).click();
  await expect(page.getByText(t('plan:outcomes.granted'))).toBeVisible();
  await takeScreenshot(page, 'plan-lifetime');
});

test('plan after expiry', async ({ page, t, signIn }) => {
  await signIn(page, SEED_USERS.expired);
  await page.getByRole('button', { name: t('tabs.addExpense') }).click();
  await takeScreenshot(page, 'plan-prompt');

  await page.getByRole('button', { name: t('plan:prompt.seePlans') }).click();
  await expect(page.getByText(t('plan:stamps.yourCode'))).toBeVisible();
  await takeScreenshot(page, 'plan-expired');
});
