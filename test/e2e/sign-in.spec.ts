import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { createCredentials, type Credentials } from '../support/test-user';

async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

async function signUp(page: Page, credentials = createCredentials()): Promise<void> {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('radio', { name: 'I’m new' }).click();
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Create account' }).click();
}

async function completeOnboarding(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mina');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByRole('button', { name: 'Open my calendar' }).click();
}

async function openProvider(page: Page, providerName: string): Promise<Page> {
  await page.goto('/');
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Continue with ${providerName}` }).click();
  return popupPromise;
}

test('acceptance check 1: a first launch leads to an empty calendar and 7 trial days', async ({
  page,
}) => {
  await page.goto('/');

  await signUp(page);
  await completeOnboarding(page);

  await expect(page.getByText('Tap + to record your first expense')).toBeVisible();
  await expect(page.getByTestId('month-total')).toHaveText('₩0');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Plan & stamps' }).click();
  await expect(page.getByRole('heading', { name: '7 days left' })).toBeVisible();
});

test('creates the personal ledger in the currency chosen in onboarding', async ({ page }) => {
  await page.goto('/');
  await signUp(page);

  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('radio', { name: 'JPY' }).click();
  await completeOnboarding(page);

  await expect(page.getByTestId('month-total')).toHaveText('¥0');
});

test('shows the minimum length beside a short password', async ({ page }) => {
  await page.goto('/');

  await signUp(page, { ...createCredentials(), password: 'short' });

  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
});

test('shows an inline error for a wrong password and keeps the address', async ({
  page,
  createUser,
}) => {
  const { email } = await createUser();
  await page.goto('/sign-in-email');

  await fillCredentials(page, { email, password: 'wrong password' });
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('The email or password is incorrect.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('stays signed in after a restart', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());

  await page.reload();

  await expect(page.getByTestId('month-total')).toBeVisible();
});

test('returns to the referral field when its code is unknown', async ({ page }) => {
  await page.goto('/invite?code=ZZZZ9999');
  await signUp(page);

  await completeOnboarding(page);

  await expect(page.getByText('We couldn’t find that referral code')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Referral code' })).toHaveValue('ZZZZ9999');
});

for (const providerName of ['Kakao', 'Google', 'Apple']) {
  test(`signs in with ${providerName}`, async ({ page }) => {
    const popup = await openProvider(page, providerName);

    await popup.getByLabel('Account name').fill(createCredentials().email.slice(0, 8));
    await popup.getByRole('button', { name: 'Continue' }).click();
    await completeOnboarding(page);

    await expect(page.getByTestId('month-total')).toBeVisible();
  });
}

test('says so when the provider sign-in is cancelled', async ({ page }) => {
  const popup = await openProvider(page, 'Google');

  await popup.getByRole('link', { name: 'Cancel' }).click();

  await expect(page.getByText('Sign-in was cancelled.')).toBeVisible();
});

test('shows an inline error when the server is unreachable', async ({ page, context }) => {
  await page.goto('/');
  const kakaoButton = page.getByRole('button', { name: 'Continue with Kakao' });
  await kakaoButton.waitFor();

  await context.setOffline(true);
  await kakaoButton.click();

  await expect(page.getByText('Can’t connect.')).toBeVisible();
});

test('signs in with the password chosen through a reset link', async ({
  page,
  server,
  createUser,
  signIn,
}) => {
  const { email } = await createUser();
  const findMail = async () => (await server.listMails()).find(({ to }) => to === email);
  await page.goto('/sign-in-email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect.poll(findMail).toBeDefined();

  await page.goto((await findMail())?.text.match(/http\S+/)?.[0] ?? '');
  await page.getByLabel('New password').fill('another password');
  await page.getByLabel('Type it again').fill('another password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByLabel('New password')).toBeHidden();

  await signIn(page, { email, password: 'another password' });

  await expect(page.getByTestId('month-total')).toBeVisible();
});
