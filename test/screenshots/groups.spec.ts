import { openEntryWithoutMedia, pressSave, typeAmount } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { takeScreenshot } from '../support/screenshots';
import { createGroup, readBody } from '../support/test-user';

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

test('group of a member, offline', async ({ page, context, t, signIn }) => {
  await signIn(page, SEED_USERS.member);
  await page.getByRole('tab', { name: t('tabs.profile') }).click();
  await page.getByRole('button', { name: t('groups:title') }).click();
  await page.getByRole('button', { name: /^Our home/ }).click();
  await expect(page.getByText(t('groups:settleUp.tapToRecord'))).toBeVisible();
  await context.setOffline(true);
  await takeScreenshot(page, 'group-member-offline');

  await page.getByRole('button', { name: t('groups:leave.action') }).click();
  await takeScreenshot(page, 'group-leave');
});

test('locked joining', async ({ page, t, createUser, signIn }) => {
  const user = await createUser();
  for (const code of ['000001', '000002', '000003', '000004'])
    await user.api.POST('/groups/join', { body: { code } });
  await signIn(page, user);
  await page.goto('/groups/join?code=000005');
  await page.getByRole('button', { name: t('groups:join.submit') }).click();
  await takeScreenshot(page, 'group-join-locked');
});

test('entry of a removed member', async ({ page, context, t, createUser, signIn }) => {
  const [owner, member] = [await createUser(), await createUser({ displayName: 'Joon' })];
  const group = await createGroup(owner, [member]);
  await signIn(page, member);
  await switchLedger(page, group.name);
  await expect(page.getByText(t('home:firstExpenseHint'))).toBeVisible();
  await context.setOffline(true);
  await openEntryWithoutMedia(page);
  await page.getByRole('radio', { name: /^(Café|카페)$/ }).click();
  await typeAmount(page, '4500');
  await pressSave(page);
  const path = { id: group.id, userId: member.profile.id };
  await readBody(owner.api.DELETE('/ledgers/{id}/members/{userId}', { params: { path } }));
  await context.setOffline(false);
  await expect(
    page.getByRole('button', { name: t('ledger.switch', { name: t('ledger.personal') }) }),
  ).toBeVisible();
  await takeScreenshot(page, 'home-removed-from-group');
  await expect(page.getByText(t('notices.creation-failed'))).toBeHidden();
  await takeScreenshot(page, 'home-failed-changes');

  await page.getByRole('tab', { name: t('tabs.profile') }).click();
  await page.getByRole('button', { name: `${t('sync:failed.title')}, 1` }).click();
  await takeScreenshot(page, 'failed-changes');
  await page.getByRole('button', { name: t('sync:failed.saveToPersonal') }).click();
  await takeScreenshot(page, 'failed-changes-empty');
});
