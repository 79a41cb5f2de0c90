import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { pickDate, pressSave, selectCurrency } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { swipeLeft } from '../support/gestures';
import { switchLedger } from '../support/navigation';
import { pressDialogButton } from '../support/profile';
import { fillRuleForm, submitAmountSheet } from '../support/recurring';
import { createGroup, listExpenses, readBody, type TestUser } from '../support/test-user';

const HEADER_BOTTOM = 110;
const JANUARY_31 = '2026-01-31T12:00:00+09:00';
const APRIL_30 = '2026-04-30T12:00:00+09:00';

async function openRecurring(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Recurring/ }).click();
}

async function openNewRule(page: Page): Promise<void> {
  await openRecurring(page);
  await page.getByRole('button', { name: 'Add recurring expense' }).click();
}

/** Monthly from 31 March. */
async function createRentRule(user: TestUser, ledgerId = user.personalLedger.id): Promise<void> {
  const { categories } = await readBody(
    user.api.GET('/categories', { params: { query: { ledgerId } } }),
  );
  const categoryId = categories.find(({ name }) => name === 'Housing')?.id ?? '';
  const body = {
    name: 'Rent',
    amount: '850000',
    currency: 'KRW',
    interval: 'monthly',
    startDate: '2026-03-31',
    isFixed: true,
  } as const;
  await readBody(
    user.api.POST('/recurring', { body: { ...body, id: randomUUID(), ledgerId, categoryId } }),
  );
}

async function listRules(user: TestUser, ledgerId = user.personalLedger.id) {
  return (await readBody(user.api.GET('/recurring', { params: { query: { ledgerId } } })))
    .recurring;
}

async function listExpenseDates(user: TestUser): Promise<string[]> {
  return (await listExpenses(user)).map(({ date }) => date).sort();
}

test.beforeEach(async ({ page, server }) => {
  await server.setNow(APRIL_30);
  await page.clock.setSystemTime(APRIL_30);
});

test('acceptance check 6: rent from the 31st is generated on 30 April', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await page.clock.setSystemTime(JANUARY_31);
  await signIn(page, user);
  await openNewRule(page);
  await fillRuleForm(page, 'Rent', 'Housing', '850000');
  await pressSave(page);
  await expect(
    page.getByRole('button', { name: 'Rent, ₩850,000, Monthly, Next 28 Feb' }),
  ).toBeVisible();

  await page.clock.setSystemTime(APRIL_30);
  await page.goto('/');
  await page.getByTestId('day-2026-04-30').click();

  await expect(page.getByRole('button', { name: /^Housing, ₩850,000.*Recurring$/ })).toBeVisible();
  await expect
    .poll(() => listExpenseDates(user))
    .toEqual(['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']);
});

test('says how many missed occurrences Save records', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await signIn(page, user);
  await openNewRule(page);
  await fillRuleForm(page, 'Rent', 'Housing', '850000');

  await pickDate(page, 'Starts', '2026-02-15');
  await expect(page.getByText('3 expenses are added when you save')).toBeVisible();
  await pressSave(page);

  await expect
    .poll(() => listExpenseDates(user))
    .toEqual(['2026-02-15', '2026-03-15', '2026-04-15']);
});

test('stores every field of the form', async ({ page, createUser, signIn }) => {
  const [owner, member] = await Promise.all([createUser(), createUser({ displayName: 'Joon' })]);
  const group = await createGroup(owner, [member]);
  await signIn(page, owner);
  await switchLedger(page, 'Our home');
  await openNewRule(page);

  await selectCurrency(page, 'USD');
  await fillRuleForm(page, ' Yoga ', 'Health', '12.5');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await pickDate(page, 'Starts', '2026-05-04');
  await pickDate(page, 'Ends', '2026-08-31');
  await page.getByRole('switch', { name: 'Fixed cost' }).click();
  await page.getByRole('button', { name: /^Paid by/ }).click();
  await page.getByRole('radio', { name: 'Joon' }).click();
  await pressSave(page);

  await expect
    .poll(() => listRules(owner, group.id))
    .toMatchObject([
      {
        name: 'Yoga',
        amount: '12.50',
        currency: 'USD',
        interval: 'weekly',
        startDate: '2026-05-04',
        endDate: '2026-08-31',
        isFixed: false,
        payerId: member.profile.id,
      },
    ]);
});

test('shows an error beside each invalid field', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openNewRule(page);
  await pickDate(page, 'Ends', '2026-05-10');
  await pickDate(page, 'Starts', '2026-06-01');

  await pressSave(page);

  await expect(page.getByRole('alert')).toHaveText([
    'Fill in this field',
    'Enter an amount',
    'Choose a category',
    'The end date can’t be before the start date',
    'Check the marked fields',
  ]);
});

test('asks before discarding a typed name', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openNewRule(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Rent');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Rent');
});

test('records a rule offline and sends it after reconnecting', async ({
  page,
  context,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await openNewRule(page);
  await context.setOffline(true);

  await fillRuleForm(page, 'Rent', 'Housing', '850000');
  await pressSave(page);
  await page.getByRole('heading', { name: 'Coming up' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByTestId('month-total')).toHaveText('₩850,000');

  await context.setOffline(false);
  await expect.poll(() => listExpenseDates(user)).toEqual(['2026-04-30']);
});

test('pauses a rule with a swipe on its row', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await createRentRule(user);
  await signIn(page, user);
  await openRecurring(page);

  await swipeLeft(page.getByRole('button', { name: /^Rent/ }));
  await page.getByRole('button', { name: 'Pause' }).click();

  await expect.poll(() => listRules(user)).toMatchObject([{ paused: true }]);
});

test('shows the rule of another member read-only', async ({ page, createUser, signIn }) => {
  const [owner, member] = await Promise.all([createUser(), createUser({ displayName: 'Joon' })]);
  await createRentRule(owner, (await createGroup(owner, [member])).id);
  await signIn(page, member);
  await switchLedger(page, 'Our home');
  await openRecurring(page);

  await page.getByRole('button', { name: /^Rent/ }).click();

  await expect(page.getByText('Only Mina, the group’s owner, can change this.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Save|Pause|Delete)$/ })).toHaveCount(0);
});

test('shows the Plan prompt instead of the form after access has expired', async ({
  page,
  server,
  createUser,
  signIn,
}) => {
  await server.setNow(JANUARY_31);
  const user = await createUser();
  await createRentRule(user);
  await server.setNow(APRIL_30);
  await signIn(page, user);
  await openRecurring(page);
  await expect(page.getByRole('button', { name: /^Rent/ })).toBeVisible();

  await page.getByRole('button', { name: 'Add recurring expense' }).click();

  await expect(page).toHaveURL('/plan-prompt');
});

test.describe('with a rule that has two occurrences', () => {
  let user: TestUser;

  test.beforeEach(async ({ page, createUser, signIn }) => {
    user = await createUser();
    await createRentRule(user);
    await signIn(page, user);
    await openRecurring(page);
    await page.getByRole('button', { name: /^Rent/ }).click();
  });

  test('leaves a paused rule out of the monthly total', async ({ page }) => {
    await page.getByRole('button', { name: 'Pause' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
    await expect(page.getByTestId('monthly-rule-total')).toHaveText('₩0');
  });

  test('moves a toast above a sheet that opens', async ({ page }) => {
    await page.getByRole('button', { name: 'Pause' }).click();
    const toast = page.getByText('Rent is paused');
    await toast.waitFor();

    await page.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect.poll(async () => (await toast.boundingBox())?.y).toBeLessThan(HEADER_BOTTOM);
  });

  test('skips the paused period on resuming', async ({ page, server }) => {
    const july10 = '2026-07-10T12:00:00+09:00';
    await page.getByRole('button', { name: 'Pause' }).click();
    await expect.poll(() => listRules(user)).toMatchObject([{ paused: true }]);
    await server.setNow(july10);
    await page.clock.setSystemTime(july10);
    await page.reload();

    await page.getByRole('button', { name: 'Resume' }).click();
    await expect(page.getByText('The next expense is recorded on 31 Jul 2026.')).toBeVisible();
    await page.goto('/analytics');
    await page.getByRole('radio', { name: 'Year' }).click();

    await expect(page.getByTestId('period-total')).toHaveText('₩1,700,000');
  });

  test('applies a new amount to future occurrences only', async ({ page }) => {
    await page.getByRole('button', { name: /^Amount/ }).click();
    await submitAmountSheet(page, '+50000');
    await pressSave(page);

    await expect.poll(() => listRules(user)).toMatchObject([{ amount: '900000' }]);
    expect((await listExpenses(user)).map(({ amount }) => amount)).toEqual(['850000', '850000']);
  });

  test('keeps past occurrences when the rule is deleted', async ({ page }) => {
    await page.getByRole('button', { name: 'Delete' }).click();
    await pressDialogButton(page, 'Delete');

    await expect(page.getByText('Let rent record itself')).toBeVisible();
    await expect.poll(() => listRules(user)).toEqual([]);
    expect(await listExpenseDates(user)).toEqual(['2026-03-31', '2026-04-30']);
  });
});
