import type { Page } from '@playwright/test';

import {
  openCapture,
  openEntryWithoutMedia,
  pressSave,
  selectCurrency,
  typeAmount,
} from '../support/entry';
import { expect, test } from '../support/fixtures';
import { createPhotoFile, pickFromGallery } from '../support/gallery';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { takeScreenshot } from '../support/screenshots';
import { createExpense } from '../support/test-user';

const CAFE_COORDINATES = { lat: 37.5665, lng: 126.978 };
const CAFE_NAME = /^(Café|카페)$/;

async function closeSheet(page: Page): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Close|닫기)$/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the newest photo expense that `authorName` added to the seeded group. */
async function openSeededExpense(page: Page, authorName: string): Promise<void> {
  await switchLedger(page, 'Our home');
  await page.getByRole('button', { name: /^(Search|검색)$/ }).click();
  await page
    .getByRole('button', { name: authorName })
    .filter({ has: page.locator('img') })
    .first()
    .click();
}

test('new entry', async ({ page, t, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openEntryWithoutMedia(page);
  await takeScreenshot(page, 'entry-empty');

  await typeAmount(page, '9000+2500');
  await pressSave(page);
  await takeScreenshot(page, 'entry-calculation-without-category');

  await page.getByRole('button', { name: t('entry:details.add') }).click();
  const noteField = page.getByRole('textbox', { name: t('entry:details.note') });
  await expect(noteField).toBeFocused();
  await noteField.fill('Flat white '.repeat(20));
  await takeScreenshot(page, 'entry-note-too-long');

  await closeSheet(page);
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await takeScreenshot(page, 'entry-discard');
});

test('entry in another currency', async ({ page, t, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openEntryWithoutMedia(page);
  await page.getByRole('radio', { name: CAFE_NAME }).click();
  await selectCurrency(page, 'USD');
  await typeAmount(page, '10.50');
  await takeScreenshot(page, 'entry-conversion');

  await page.getByText('1 USD').click();
  await takeScreenshot(page, 'entry-rate');

  await page.getByRole('radio', { name: t('entry:rate.modes.charged') }).click();
  await takeScreenshot(page, 'entry-charged-amount');

  await closeSheet(page);
  await page.getByRole('button', { name: t('entry:currency.label', { currency: 'USD' }) }).click();
  await takeScreenshot(page, 'entry-currencies');

  await closeSheet(page);
  await selectCurrency(page, 'IDR');
  await typeAmount(page, '999999999999');
  await takeScreenshot(page, 'entry-largest-amount-rate-pending');
});

test('batch entry with suggestions', async ({ page, t, createUser, signIn }) => {
  const user = await createUser();
  for (const amount of ['4500', '5800', '12000']) {
    await createExpense(user, { ...CAFE_COORDINATES, amount, placeLabel: 'Corner Café' });
  }
  const photo = await createPhotoFile({ coordinates: CAFE_COORDINATES });
  await signIn(page, user);
  await openCapture(page);
  await pickFromGallery(page, [photo, photo, photo]);
  await page
    .getByRole('button', { name: t('entry:suggestion.amount', { amount: '₩4,500' }) })
    .click();
  await takeScreenshot(page, 'entry-batch-suggestions');

  await pressSave(page);
  await expect(page.getByText(/^(Already saved|이미 기록했어요)/)).toBeVisible();
  await takeScreenshot(page, 'entry-batch-already-recorded');
});

test('edit', async ({ page, t, signIn }) => {
  await signIn(page, SEED_USERS.owner);
  await openSeededExpense(page, 'Mina');
  await expect(page.getByTestId('typed-amount')).toBeVisible();
  await takeScreenshot(page, 'entry-edit');

  await page.getByRole('button', { name: t('entry:media.options.photo') }).click();
  await takeScreenshot(page, 'entry-media-options');

  await closeSheet(page);
  await page.getByRole('button', { name: t('entry:payer.label', { name: '' }) }).click();
  await takeScreenshot(page, 'entry-payer');
});

test('read-only expense', async ({ page, t, signIn }) => {
  await signIn(page, SEED_USERS.member);
  await openSeededExpense(page, 'Mina');
  await expect(page.getByText(t('entry:readOnly.reasonOwner', { owner: 'Mina' }))).toBeVisible();
  await takeScreenshot(page, 'entry-read-only');

  await page.goto('/expenses/unknown');
  await expect(page.getByText(t('entry:missing.title'))).toBeVisible();
  await takeScreenshot(page, 'entry-missing');
});

test('entry after access has expired', async ({ page, t, signIn }) => {
  await signIn(page, SEED_USERS.expired);
  await page.goto('/entry');
  await expect(page.getByText(t('entry:accessExpired'))).toBeVisible();
  await takeScreenshot(page, 'entry-access-expired');
});
