import { randomUUID } from 'node:crypto';

import {
  addExpense,
  openCapture,
  openEntryWithoutMedia,
  pressSave,
  saveEntry,
  typeAmount,
} from '../support/entry';
import { expect, test } from '../support/fixtures';
import { createPhotoFile, pickFromGallery } from '../support/gallery';
import { swipeLeft } from '../support/gestures';
import { switchLedger } from '../support/navigation';
import { setPermission } from '../support/permissions';
import { createGroup, getToday, listExpenses, readBody, type TestUser } from '../support/test-user';

let user: TestUser;

test.beforeEach(async ({ page, createUser, signIn }) => {
  user = await createUser();
  await signIn(page, user);
  await setPermission(page, 'geolocation', 'denied');
});

test('acceptance check 2: a photo expense fills today’s cell and the total', async ({ page }) => {
  await openCapture(page);
  await page.getByRole('button', { name: 'Take photo' }).click();

  await saveEntry(page, 'Café', '4500');

  await expect(page.getByTestId(`day-${getToday()}`).locator('img')).toBeVisible();
  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
});

test('acceptance check 9: an offline photo expense shows a badge and uploads on reconnect', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await openCapture(page);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await saveEntry(page, 'Café', '4500');
  await expect(page.getByRole('button', { name: /^Café, ₩4,500.*Uploading/ })).toBeVisible();
  expect(await listExpenses(user)).toEqual([]);

  await context.setOffline(false);

  await expect
    .poll(() => listExpenses(user))
    .toMatchObject([{ media: { uploadState: 'uploaded' } }]);
  await expect(page.getByText(/^Uploading/)).toBeHidden();
});

test('an expense survives a restart right after Save and is sent afterwards', async ({
  page,
  server,
}) => {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await openCapture(page);
  await pickFromGallery(page, [await createPhotoFile()]);
  await saveEntry(page, 'Café', '4500');
  await expect(page.getByTestId('typed-amount')).toBeHidden();

  await page.goto('/');

  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(() => listExpenses(user))
    .toMatchObject([{ media: { uploadState: 'uploaded' } }]);
});

test('a second device of the same user shows the expense and its photo', async ({
  page,
  openDevice,
  signIn,
}) => {
  const secondPage = await openDevice();
  await signIn(secondPage, user);
  await openCapture(page);
  await pickFromGallery(page, [await createPhotoFile()]);

  await saveEntry(page, 'Café', '4500');

  await expect(secondPage.getByTestId('month-total')).toHaveText('₩4,500');
  await expect(secondPage.getByTestId(`day-${getToday()}`).locator('img')).toBeVisible();
});

test('a double tap on Save stores one expense', async ({ page }) => {
  await openEntryWithoutMedia(page);
  await page.getByRole('radio', { name: 'Café' }).click();
  await typeAmount(page, '4500');

  await page.getByRole('button', { name: 'Save' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
  await expect.poll(() => listExpenses(user)).toHaveLength(1);
});

test('two separately entered equal expenses are two rows', async ({ page }) => {
  await addExpense(page, 'Café', '4500');
  await addExpense(page, 'Café', '4500');

  await expect.poll(() => listExpenses(user)).toHaveLength(2);
});

test('Save stores the result of a calculation', async ({ page }) => {
  await addExpense(page, 'Food', '9000+2500-500');

  await expect.poll(() => listExpenses(user)).toMatchObject([{ amount: '11000' }]);
});

test('the category sets the fixed flag', async ({ page }) => {
  await addExpense(page, 'Housing', '7');

  await expect.poll(() => listExpenses(user)).toMatchObject([{ isFixed: true }]);
});

test('Save stores the note, the place and an overridden fixed flag', async ({ page }) => {
  await openEntryWithoutMedia(page);
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(' Flat white ');
  await page.getByRole('textbox', { name: 'Place' }).fill('Corner Café');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Fixed' }).click();

  await saveEntry(page, 'Café', '5');

  await expect
    .poll(() => listExpenses(user))
    .toMatchObject([{ note: 'Flat white', placeLabel: 'Corner Café', isFixed: true }]);
});

test('a removed location is not stored', async ({ page }) => {
  await openCapture(page);
  await pickFromGallery(page, [await createPhotoFile({ coordinates: { lat: 37.5, lng: 127 } })]);
  await page.getByRole('button', { name: 'Photo options, Has a location' }).click();
  await page.getByRole('button', { name: /^Remove location/ }).click();

  await saveEntry(page, 'Café', '5');

  await expect
    .poll(() => listExpenses(user))
    .toMatchObject([{ lat: null, media: { type: 'photo' } }]);
});

test('Save stores the chosen ledger and payer', async ({ page, createUser }) => {
  const member = await createUser({ displayName: 'Joon' });
  const group = await createGroup(user, [member]);
  await page.reload();
  await openEntryWithoutMedia(page);
  await switchLedger(page, group.name);
  await page.getByRole('button', { name: 'Paid by Mina' }).click();
  await page.getByRole('radio', { name: 'Joon' }).click();

  await saveEntry(page, 'Café', '5');

  await expect
    .poll(() => listExpenses(user, group.id))
    .toMatchObject([{ authorId: user.profile.id, payerId: member.profile.id }]);
});

test('a swipe reveals the categories beyond the first ten', async ({ page }) => {
  const body = {
    id: randomUUID(),
    ledgerId: user.personalLedger.id,
    name: 'Pets',
    color: '#0D9488',
    icon: 'paw-print',
    defaultFixed: false,
  } as const;
  await readBody(user.api.POST('/categories', { body }));
  await openEntryWithoutMedia(page);
  const lastCategory = page
    .getByRole('radiogroup', { name: 'Category' })
    .getByRole('radio')
    .nth(10);
  await expect(lastCategory).toBeAttached();
  await expect(lastCategory).not.toBeInViewport();

  await swipeLeft(page.getByRole('radiogroup', { name: 'Category' }));

  await expect(lastCategory).toBeInViewport();
});

test('closing a form with input asks first and can keep it', async ({ page }) => {
  await openEntryWithoutMedia(page);
  await typeAmount(page, '45');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByTestId('typed-amount')).toHaveText('₩45');
});

test('discarding a form returns to the calendar without an expense', async ({ page }) => {
  await openEntryWithoutMedia(page);
  await typeAmount(page, '45');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('Tap + to record your first expense')).toBeVisible();
});

test.describe('in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a picked date is stored as picked and Home shows its month', async ({ page }) => {
    await openEntryWithoutMedia(page);
    await page.getByRole('button', { name: /^Date: / }).click();
    await page.getByRole('dialog').getByLabel('Date').fill('2026-09-01');
    await page.getByRole('button', { name: 'Done' }).click();

    await saveEntry(page, 'Café', '4500');

    await expect(page.getByText('September 2026')).toBeVisible();
    await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
    await expect.poll(() => listExpenses(user)).toMatchObject([{ date: '2026-09-01' }]);
  });
});

test.describe('invalid input', () => {
  test.beforeEach(({ page }) => openEntryWithoutMedia(page));

  test('Save without an amount asks for one', async ({ page }) => {
    await saveEntry(page, 'Café', '');

    await expect(page.getByRole('alert')).toHaveText('Enter an amount above zero');
  });

  test('Save without a category asks for one and keeps the amount', async ({ page }) => {
    await typeAmount(page, '45');

    await pressSave(page);

    await expect(page.getByRole('alert')).toHaveText('Choose a category');
    await expect(page.getByTestId('typed-amount')).toHaveText('₩45');
  });

  test('a thirteenth digit names the limit and keeps the amount', async ({ page }) => {
    await typeAmount(page, '9'.repeat(13));

    await expect(page.getByRole('alert')).toHaveText('The largest amount is 999,999,999,999');
    await expect(page.getByTestId('typed-amount')).toHaveText('₩999,999,999,999');
  });

  test('a note of 201 characters blocks Save and is kept', async ({ page }) => {
    const note = 'a'.repeat(201);
    await page.getByRole('button', { name: 'Add a note' }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill(note);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await saveEntry(page, 'Café', '5');

    await expect(page.getByRole('alert')).toHaveText('Note: Use 200 characters or fewer');
    await expect(page.getByRole('button', { name: note })).toBeVisible();
  });

  test('a full disk is reported, and the same input saves once there is space', async ({
    page,
  }) => {
    const originalPut = await page.evaluateHandle(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('quota exceeded', 'QuotaExceededError');
      };
      return put;
    });
    await saveEntry(page, 'Café', '4500');
    await expect(page.getByRole('alert').filter({ hasText: 'Free up some space' })).toBeVisible();

    await originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
    await pressSave(page);

    await expect.poll(() => listExpenses(user)).toMatchObject([{ amount: '4500' }]);
  });
});
