import { expect, test } from '../support/fixtures';
import { takeScreenshot } from '../support/screenshots';
import { createGroup } from '../support/test-user';

test('a screen that throws while rendering', async ({ page, t, createUser, signIn }) => {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  const group = await createGroup(owner, [member]);
  // The member list throws on a joinedAt that is not a date.
  await page.route('**/ledgers', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/"joinedAt":"[^"]+"/g, '"joinedAt":"invalid"');
    await route.fulfill({ response, body });
  });
  await signIn(page, owner);
  await page.goto(`/groups/${group.id}`);
  await expect(page.getByText(t('settings:crash.message'))).toBeVisible();
  await takeScreenshot(page, 'crash');

  await page.getByRole('button', { name: t('settings:crash.action') }).click();
  await expect(page.getByTestId('month-total')).toBeVisible();
});
