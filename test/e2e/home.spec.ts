import { addMonthsToMonth, getMonthOfDate } from '@daytile/domain/dates';
import { formatDate } from '@/utils/format-date';
import { openCapture, saveEntry } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { createPhotoFile, pickFromGallery } from '../support/gallery';
import { swipeLeft } from '../support/gestures';
import { switchLedger } from '../support/navigation';
import { createPhotoExpense } from '../support/photo-expense';
import { createExpense, createGroup, getToday } from '../support/test-user';

function getMonth(offset: number): string {
  return addMonthsToMonth(getMonthOfDate(getToday()), offset);
}

function getMonthTitle(offset: number): string {
  return formatDate(getMonth(offset), 'monthYear', 'en');
}

test('a day with a photo shows it and a day without one shows only its total', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await createPhotoExpense(user, { date: `${getMonth(0)}-01` });
  await createExpense(user, { date: `${getMonth(0)}-02`, amount: '12000' });

  await signIn(page, user);

  await expect(page.getByTestId(`day-${getMonth(0)}-01`).locator('img')).toBeVisible();
  await expect(page.getByTestId(`day-${getMonth(0)}-02`)).toContainText('12k');
  await expect(page.getByTestId(`day-${getMonth(0)}-02`).locator('img')).toHaveCount(0);
});

test('an expense counts towards the month of its date', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await createExpense(user);
  await createExpense(user, { date: `${getMonth(-1)}-28`, amount: '30000' });
  await signIn(page, user);
  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');

  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(page.getByTestId('month-total')).toHaveText('₩30,000');
});

test('a swipe to the left shows the next month', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());

  await swipeLeft(page.getByRole('button', { name: /^(Today, )?Thursday/ }).nth(1));

  await expect(page.getByRole('heading', { name: getMonthTitle(1) })).toBeVisible();
});

test('Today returns to the current month', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await page.getByRole('button', { name: 'Previous month' }).click();

  await page.getByRole('button', { name: 'Go to today' }).click();

  await expect(page.getByRole('heading', { name: getMonthTitle(0) })).toBeVisible();
});

test('a preloaded month stays hidden until the user moves to it', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await createExpense(user, { date: `${getMonth(-1)}-15` });
  await signIn(page, user);
  const tile = page.getByTestId(`day-${getMonth(-1)}-15`);
  await expect(tile).toHaveAttribute('aria-label', /1 expense, ₩4,500$/);
  await expect(tile).toBeHidden();

  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(tile).toBeVisible();
  await expect(page.getByTestId(`day-${getMonth(0)}-15`)).toBeHidden();
});

test('after Save the calendar shows the month of the expense', async ({
  page,
  createUser,
  signIn,
}) => {
  await signIn(page, await createUser());
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await openCapture(page);
  await pickFromGallery(page, [await createPhotoFile({ dateTimeOriginal: '2025:12:31 23:04:21' })]);

  await saveEntry(page, 'Café', '5');

  await expect(page.getByTestId('day-2025-12-31').locator('img')).toBeVisible();
});

test('the ledger switcher changes the calendar to the group', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  const group = await createGroup(user);
  await createExpense(user, { ledgerId: group.id, amount: '20000' });
  await signIn(page, user);

  await switchLedger(page, group.name);

  await expect(page.getByTestId('month-total')).toHaveText('₩20,000');
});

test('the total leaves out an expense without a rate and says so', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await createExpense(user);
  await createExpense(user, { amount: '10.00', currency: 'USD' });

  await signIn(page, user);

  await expect(page.getByText('1 rate pending')).toBeVisible();
  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
});

test('the calendar says when the phone is offline', async ({
  page,
  context,
  createUser,
  signIn,
}) => {
  await signIn(page, await createUser());

  await context.setOffline(true);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test('Try again loads a month whose first download failed', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  const group = await createGroup(user);
  await createExpense(user, { ledgerId: group.id });
  await page.route(new RegExp(group.id), (route) => route.abort());
  await signIn(page, user);
  await switchLedger(page, group.name);
  await expect(page.getByText('This month couldn’t be loaded.')).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the first of September is shown and counted on that day', async ({
    page,
    createUser,
    signIn,
  }) => {
    const user = await createUser();
    const expense = await createExpense(user, { date: '2026-09-01' });
    await signIn(page, user);

    await page.goto(`/?savedId=${expense.id}&savedDate=2026-09-01`);

    await expect(
      page.getByRole('button', { name: 'Tuesday, 1 September, 1 expense, ₩4,500' }),
    ).toBeVisible();
    await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a six-week month ends above the add button', async ({ page, createUser, signIn }) => {
    const user = await createUser();
    const expense = await createExpense(user, { date: '2026-08-31' });
    await signIn(page, user);

    await page.goto(`/?savedId=${expense.id}&savedDate=2026-08-31`);

    const lastCell = await page.getByTestId('day-2026-08-31').boundingBox();
    const addButton = await page.getByRole('button', { name: 'Add expense' }).boundingBox();
    expect(Number(lastCell?.y) + Number(lastCell?.height)).toBeLessThanOrEqual(
      Number(addButton?.y),
    );
  });

  test('the total of two maximum amounts is not cut off', async ({ page, createUser, signIn }) => {
    const user = await createUser({ defaultCurrency: 'IDR' });
    await createExpense(user, { amount: '999999999999', currency: 'IDR' });
    await createExpense(user, { amount: '999999999999', currency: 'IDR' });

    await signIn(page, user);

    const total = page.getByTestId('month-total');
    await expect(total).toHaveText('Rp 1,999,999,999,998');
    expect(await total.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });
});
