import type { Page } from '@playwright/test';

import { addExpense } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { switchLedger } from '../support/navigation';
import { createExpense, createGroup } from '../support/test-user';

const WEDNESDAY_FEBRUARY_4 = '2026-02-04T12:00:00+09:00';

async function openAnalytics(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(page.getByTestId('period-total')).toBeVisible();
}

test.beforeEach(async ({ page, server }) => {
  await server.setNow(WEDNESDAY_FEBRUARY_4);
  await page.clock.setSystemTime(WEDNESDAY_FEBRUARY_4);
});

test('acceptance check 7: a fixed 500,000 and a variable 100,000 split 83% to 17%', async ({
  page,
  createUser,
  signIn,
}) => {
  await signIn(page, await createUser());
  await addExpense(page, 'Housing', '500000');
  await addExpense(page, 'Food', '100000');

  await openAnalytics(page);

  await expect(page.getByRole('radio', { name: 'Month' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Fixed 83%, ₩500,000' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Variable 17%, ₩100,000' })).toBeVisible();
});

test('shows zeros and a message for an empty period', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());

  await openAnalytics(page);

  await expect(page.getByTestId('period-total')).toHaveText('₩0');
  await expect(page.getByText('Fixed 0%')).toBeVisible();
  await expect(page.getByText('No spending in this period')).toBeVisible();
});

test('counts an expense with a pending rate beside the total', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await createExpense(user, { date: '2026-02-02' });
  await createExpense(user, { date: '2026-02-02', amount: '10.00', currency: 'USD' });
  await signIn(page, user);

  await openAnalytics(page);

  await expect(page.getByTestId('period-total')).toHaveText('₩4,500');
  await expect(page.getByText('1 rate pending').last()).toBeVisible();
});

test('filters a group by payer', async ({ page, createUser, signIn }) => {
  const [owner, member] = await Promise.all([createUser(), createUser({ displayName: 'Joon' })]);
  const { id: ledgerId } = await createGroup(owner, [member]);
  const fields = { ledgerId, date: '2026-02-02' };
  await createExpense(owner, { ...fields, amount: '70000' });
  await createExpense(owner, { ...fields, amount: '20000', payerId: member.profile.id });
  await createExpense(member, { ...fields, amount: '1000' });
  await signIn(page, owner);
  await switchLedger(page, 'Our home');
  await openAnalytics(page);

  await page.getByRole('button', { name: 'Filter by payer' }).click();
  await page.getByRole('radio', { name: 'Joon' }).click();
  await expect(page.getByTestId('period-total')).toHaveText('₩21,000');

  await page.getByRole('button', { name: 'Paid by Joon. Clear filter' }).click();
  await expect(page.getByTestId('period-total')).toHaveText('₩91,000');
});

test.describe('in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('counts the first day of a month in that month', async ({ page, createUser, signIn }) => {
    const user = await createUser();
    await createExpense(user, { date: '2026-02-01' });
    await signIn(page, user);

    await openAnalytics(page);

    await expect(page.getByTestId('period-total')).toHaveText('₩4,500');
    await expect(page.getByRole('button', { name: 'Sunday, 1 February, ₩4,500' })).toBeVisible();
  });
});

test.describe('with expenses in January and February', () => {
  test.beforeEach(async ({ page, createUser, signIn }) => {
    const user = await createUser();
    await createExpense(user, { date: '2026-01-03', amount: '40000' });
    await createExpense(user, { date: '2026-01-30', amount: '9000' });
    await createExpense(user, {
      date: '2026-02-01',
      amount: '10000',
      categoryName: 'Food',
      note: 'Brunch',
    });
    await createExpense(user, { date: '2026-02-02', amount: '10000', note: 'Beans' });
    await createExpense(user, {
      date: '2026-02-03',
      amount: '10000',
      categoryName: 'Fun',
      note: 'Cinema',
    });
    await signIn(page, user);
    await openAnalytics(page);
  });

  test('compares the month with the same days of the previous month', async ({ page }) => {
    await expect(page.getByText('25% less than this time last month')).toBeVisible();
  });

  test('gives three equal categories 34%, 33% and 33%', async ({ page }) => {
    const legendRows = page.getByRole('button', { name: /^(Food|Café|Fun), \d+%/ });

    await expect(legendRows).toHaveText([/34%/, /33%/, /33%/]);
  });

  test('includes January 30 in the total and chart of January', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous month' }).click();

    await expect(page.getByTestId('period-total')).toHaveText('₩49,000');
    await expect(page.getByRole('button', { name: 'Friday, 30 January, ₩9,000' })).toBeVisible();
  });

  test('moves to the previous month on a swipe to the right', async ({ page }) => {
    await page.getByRole('heading', { name: 'February 2026' }).hover();

    await page.mouse.down();
    await page.mouse.move(360, 200, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('heading', { name: 'January 2026' })).toBeVisible();
  });

  test('starts the week on Monday', async ({ page }) => {
    await page.getByRole('radio', { name: 'Week' }).click();

    await expect(page.getByRole('heading', { name: '2 Feb – 8 Feb' })).toBeVisible();
    await expect(page.getByTestId('period-total')).toHaveText('₩20,000');
  });

  test('shows a bar for each month of the year', async ({ page }) => {
    await page.getByRole('radio', { name: 'Year' }).click();

    await expect(page.getByRole('button', { name: 'January 2026, ₩49,000' })).toBeVisible();
    await expect(page.getByText('₩39,500 a month on average')).toBeVisible();
  });

  test('lists the expenses of a tapped bar', async ({ page }) => {
    await page.getByRole('button', { name: 'Monday, 2 February, ₩10,000' }).click();

    await expect(page.getByRole('button', { name: /Beans/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Brunch/ })).toBeHidden();
  });

  test('moves the selection along the bars after a long press', async ({ page }) => {
    const firstBar = page.getByRole('button', { name: 'Sunday, 1 February' });
    const thirdBar = page.getByRole('button', { name: 'Tuesday, 3 February' });
    await firstBar.hover();

    await page.mouse.down();
    await expect(firstBar).toHaveAttribute('aria-expanded', 'true');
    await page.getByRole('button', { name: 'Monday, 2 February' }).hover();
    await thirdBar.hover();
    await page.mouse.up();

    await expect(thirdBar).toHaveAttribute('aria-expanded', 'true');
  });

  test('lists the expenses of a tapped category', async ({ page }) => {
    await page.getByRole('button', { name: /^Café, \d+%/ }).click();

    await expect(page.getByText('February 2026 · 1 expense')).toBeVisible();
    await expect(page.getByRole('button', { name: /Beans/ })).toBeVisible();
  });

  test('includes an expense that was saved offline', async ({ page, context }) => {
    await context.setOffline(true);

    await addExpense(page, 'Food', '5000');
    await openAnalytics(page);

    await expect(page.getByTestId('period-total')).toHaveText('₩35,000');
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the largest fixed amount is not cut off', async ({ page, createUser, signIn }) => {
    const user = await createUser();
    await createExpense(user, { date: '2026-02-02', amount: '999999999999', isFixed: true });
    await signIn(page, user);

    await openAnalytics(page);

    const amount = page.getByRole('button', { name: /^Fixed 100%/ }).getByText('₩999,999,999,999');
    expect(await amount.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });
});
