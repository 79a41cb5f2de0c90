import { expect, test } from '../support/fixtures';
import { SEED_USERS } from '../support/navigation';
import { takeScreenshot } from '../support/screenshots';

test('group of its owner', async ({ page, t, signIn }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await signIn(page, SEED_USERS.owner);
  await page.getByRole('tab', { name: t('tabs.profile') }).click();
  await pressButton(t('groups:title'));
  await takeScreenshot(page, 'groups');

  await pressButton('Our home');
  await takeScreenshot(page, 'group');
  await pressButton(t('groups:settleUp.pays', { from: 'Joon', to: 'Mina' }));
  await takeScreenshot(page, 'group-settle-up');
  await pressButton(t('actions.cancel'));
  await pressButton(t('groups:delete.action'));
  await takeScreenshot(page, 'group-delete');
  await pressButton(t('actions.cancel'));
  await takeScreenshot(page, 'group-end');

  await pressButton(t('profile:categories'));
  await takeScreenshot(page, 'categories');
  await pressButton(t('categories:reorder'));
  await takeScreenshot(page, 'categories-reorder');
  await pressButton(t('categories:add'));
  await page.getByRole('textbox', { name: t('categories:name') }).fill('Birthdays & holidays');
  await takeScreenshot(page, 'category-new');
});

test('creating and joining a group', async ({ page, t, createUser, signIn }) => {
  const pressButton = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  await signIn(page, await createUser());
  await page.getByRole('tab', { name: t('tabs.profile') }).click();
  await pressButton('groups:title');
  await takeScreenshot(page, 'groups-empty');

  await pressButton('ledger.joinGroup');
  await page.getByRole('textbox', { name: t('groups:invite.code') }).fill('000000');
  await pressButton('groups:join.submit');
  await expect(page.getByText(t('errors:invite_code_unknown'))).toBeVisible();
  await takeScreenshot(page, 'group-join-error');
  await pressButton('actions.back');

  await pressButton('ledger.createGroup');
  await page.getByRole('textbox', { name: t('groups:name') }).fill('The Hannam-dong flat upstairs');
  await takeScreenshot(page, 'group-new');
  await pressButton('groups:create.submit');
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await takeScreenshot(page, 'group-created');
});
