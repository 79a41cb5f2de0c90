import { addDaysToDate } from '@daytile/domain/dates';
import type { Page } from '@playwright/test';
import { addExpense } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { openProfileRow, pressDialogButton } from '../support/profile';
import { getToday, readBody } from '../support/test-user';

function readNotificationDates(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const notifications: { date: string }[] = Object.values(
      JSON.parse(localStorage.getItem('dev.notifications') ?? '{}'),
    );
    return notifications.map(({ date }) => new Date(date).toLocaleDateString('sv'));
  });
}

test('changes the display name', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await signIn(page, user);
  await openProfileRow(page, 'Settings');

  await page.getByRole('button', { name: 'Name, Mina' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Minji ');
  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Name, Minji' })).toBeVisible();
  expect((await readBody(user.api.GET('/profile'))).displayName).toBe('Minji');
});

test('keeps the chosen language after a restart', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openProfileRow(page, 'Settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
});

test('drops the reminder of today once an expense is recorded', async ({
  page,
  context,
  createUser,
  signIn,
}) => {
  await context.grantPermissions(['notifications']);
  await page.clock.setSystemTime(`${getToday()}T09:00:00+09:00`);
  await signIn(page, await createUser());
  await openProfileRow(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect.poll(() => readNotificationDates(page)).toContain(getToday());

  await page.getByRole('button', { name: 'Back' }).click();
  await addExpense(page, 'Café', '4500');

  await expect
    .poll(async () => (await readNotificationDates(page)).sort()[0])
    .toBe(addDaysToDate(getToday(), 1));
});

test('warns about an unsynced entry before signing out', async ({
  page,
  context,
  createUser,
  signIn,
}) => {
  await signIn(page, await createUser());
  await context.setOffline(true);
  await addExpense(page, 'Café', '4500');
  await openProfileRow(page, 'Settings');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('1 change exists only on this phone')).toBeVisible();
  await pressDialogButton(page, 'Sign out and lose them');
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('deletes the account and returns to sign-in', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await signIn(page, user);
  await openProfileRow(page, 'Settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await pressDialogButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  expect((await user.api.GET('/profile')).response.status).toBe(401);
});
