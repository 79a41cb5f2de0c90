import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { addExpense } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { switchLedger } from '../support/navigation';
import { openProfileRow, pressDialogButton } from '../support/profile';
import { createExpense, createGroup, listExpenses, readBody } from '../support/test-user';

async function openGroup(page: Page): Promise<void> {
  await openProfileRow(page, 'Groups');
  await page.getByRole('button', { name: /^Our home/ }).click();
}

async function openJoinScreen(page: Page): Promise<void> {
  await openProfileRow(page, 'Groups');
  await page.getByRole('button', { name: 'Join with a code' }).click();
}

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  const responsePromise = page.waitForResponse(
    (response) => response.url().endsWith('/groups/join') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: 'Join group' }).click();
  await responsePromise;
}

async function returnToCalendar(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
}

test('acceptance check 4: a second user joins by code and their expense reaches the owner', async ({
  page,
  openDevice,
  createUser,
  signIn,
}) => {
  const memberPage = await openDevice();
  await signIn(page, await createUser());
  await signIn(memberPage, await createUser({ displayName: 'Joon' }));
  await openProfileRow(page, 'Groups');
  await page.getByRole('button', { name: 'Create a group' }).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Our home');
  await page.getByRole('button', { name: 'Create group' }).click();
  const code = (await page.getByTestId('invite-code').textContent()) ?? '';

  await openJoinScreen(memberPage);
  await submitCode(memberPage, code);

  await expect(memberPage.getByText('Members · 2 of 10')).toBeVisible();
  await expect(page.getByText('Members · 2 of 10')).toBeVisible();
  await returnToCalendar(page);
  await returnToCalendar(memberPage);
  await addExpense(memberPage, 'Café', '4500');
  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
});

test('acceptance check 5: the fifth unknown code locks joining for 15 minutes', async ({
  page,
  createUser,
  signIn,
}) => {
  await signIn(page, await createUser());
  await openJoinScreen(page);

  for (const code of ['000001', '000002', '000003', '000004', '000005'])
    await submitCode(page, code);

  await expect(page.getByText('Joining is locked for 15 minutes.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join group' })).toBeDisabled();
});

test('asks for a new code when the code has expired', async ({
  page,
  server,
  createUser,
  signIn,
}) => {
  await server.setNow(subDays(new Date(), 8));
  const group = await createGroup(await createUser());
  await server.setNow(new Date());
  await signIn(page, await createUser());
  await openJoinScreen(page);

  await submitCode(page, group.inviteCode ?? '');

  await expect(page.getByText('Code expired — ask for a new one')).toBeVisible();
});

test('fills the code from a shared invitation link that was opened before sign-in', async ({
  page,
  createUser,
}) => {
  const { inviteCode } = await createGroup(await createUser());
  const { email, password } = await createUser();

  await page.goto(`/groups/join?code=${inviteCode}`);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(inviteCode ?? '');
});

test('offers a removed member their unsynced entry for Personal', async ({
  page,
  context,
  createUser,
  signIn,
}) => {
  const [owner, member] = [await createUser(), await createUser({ displayName: 'Joon' })];
  const group = await createGroup(owner, [member]);
  await signIn(page, member);
  await switchLedger(page, 'Our home');
  await context.setOffline(true);
  await addExpense(page, 'Café', '4500');
  await readBody(
    owner.api.DELETE('/ledgers/{id}/members/{userId}', {
      params: { path: { id: group.id, userId: member.profile.id } },
    }),
  );

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Ledger: Personal' })).toBeVisible();
  await openProfileRow(page, 'Not synced, 1');
  await page.getByRole('button', { name: 'Save to Personal' }).click();

  await expect.poll(() => listExpenses(member)).toMatchObject([{ amount: '4500' }]);
});

test('keeps the expenses of a member whom the owner removes', async ({
  page,
  createUser,
  signIn,
}) => {
  const [owner, member] = [await createUser(), await createUser({ displayName: 'Joon' })];
  const group = await createGroup(owner, [member]);
  await createExpense(member, { ledgerId: group.id });
  await signIn(page, owner);
  await openGroup(page);

  await page.getByRole('button', { name: /^Joon, Joined/ }).click();
  await pressDialogButton(page, 'Remove from group');
  await pressDialogButton(page, 'Remove');

  await expect(page.getByText('Members · 1 of 10')).toBeVisible();
  expect(await listExpenses(owner, group.id)).toHaveLength(1);
});

test('lets the owner leave after transferring ownership', async ({ page, createUser, signIn }) => {
  const [owner, member] = [await createUser(), await createUser({ displayName: 'Joon' })];
  await createGroup(owner, [member]);
  await signIn(page, owner);
  await openGroup(page);

  await page.getByRole('button', { name: 'Transfer ownership' }).click();
  await pressDialogButton(page, 'Joon');
  await pressDialogButton(page, 'Transfer');
  await page.getByRole('button', { name: 'Leave group' }).click();
  await pressDialogButton(page, 'Leave');

  await expect(page.getByText('Keep one ledger together')).toBeVisible();
});

test('names the members and the expense count before deleting a group', async ({
  page,
  createUser,
  signIn,
}) => {
  const [owner, member] = [await createUser(), await createUser({ displayName: 'Joon' })];
  const group = await createGroup(owner, [member]);
  await createExpense(member, { ledgerId: group.id, date: '2024-03-01' });
  await signIn(page, owner);
  await openGroup(page);

  await page.getByRole('button', { name: 'Delete group' }).click();

  await expect(
    page.getByText('This erases 1 expense, photos included, for everyone (Mina, Joon).'),
  ).toBeVisible();
});

test('deletes a group after the confirmation', async ({ page, createUser, signIn }) => {
  const owner = await createUser();
  await createGroup(owner, [await createUser({ displayName: 'Joon' })]);
  await signIn(page, owner);
  await openGroup(page);

  await page.getByRole('button', { name: 'Delete group' }).click();
  await pressDialogButton(page, 'Delete for everyone');

  await expect(page.getByText('Keep one ledger together')).toBeVisible();
});

test('shows only the remaining difference after a transfer is marked as paid', async ({
  page,
  createUser,
  signIn,
}) => {
  const [owner, member] = [await createUser(), await createUser({ displayName: 'Joon' })];
  const { id: ledgerId } = await createGroup(owner, [member]);
  await createExpense(owner, { ledgerId, amount: '30000' });
  await createExpense(owner, { ledgerId, amount: '10000', payerId: member.profile.id });
  await signIn(page, owner);
  await openGroup(page);

  await page.getByRole('button', { name: 'Joon pays Mina, ₩10,000' }).click();
  await pressDialogButton(page, 'Mark as paid');
  await expect(page.getByText('Everyone is even')).toBeVisible();
  await createExpense(owner, { ledgerId, amount: '3000' });

  await expect(page.getByRole('button', { name: 'Joon pays Mina, ₩1,500' })).toBeVisible();
});
