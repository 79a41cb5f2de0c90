import { expect, test } from '../support/fixtures';
import { dragRowTo } from '../support/gestures';
import { openProfileRow, pressDialogButton } from '../support/profile';
import { createExpense, readBody, type TestUser } from '../support/test-user';

async function listCategories(user: TestUser) {
  const query = { ledgerId: user.personalLedger.id };
  return (await readBody(user.api.GET('/categories', { params: { query } }))).categories;
}

test('adds a category with its colour, icon and fixed flag', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await openProfileRow(page, 'Categories');

  await page.getByRole('button', { name: 'Add a category' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pets');
  await page.getByRole('switch', { name: 'Fixed cost' }).click();
  await page.getByRole('radio', { name: 'Indigo' }).click();
  await page.getByRole('radio', { name: 'Paw' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listCategories(user))
    .toContainEqual(
      expect.objectContaining({
        name: 'Pets',
        color: '#6366F1',
        icon: 'paw-print',
        defaultFixed: true,
      }),
    );
});

test('dragging a category by its handle reorders the list', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await openProfileRow(page, 'Categories');

  await dragRowTo(page.getByTestId('drag-handle-Groceries'), page.getByTestId('drag-handle-Food'));

  await expect
    .poll(async () => (await listCategories(user)).slice(0, 3).map(({ name }) => name))
    .toEqual(['Groceries', 'Food', 'Café']);
});

test('a category held at the bottom edge scrolls the list', async ({
  page,
  createUser,
  signIn,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, await createUser());
  await openProfileRow(page, 'Categories');
  const lastRow = page.getByRole('button', { name: 'Other', exact: true });
  await expect(lastRow).not.toBeInViewport();

  await page.getByTestId('drag-handle-Food').hover();
  await page.mouse.down();
  await page.mouse.move(280, 450, { steps: 50 });

  await expect(lastRow).toBeInViewport();
});

test('moves the expenses of a deleted category to Other', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await createExpense(user);
  await signIn(page, user);
  await openProfileRow(page, 'Categories');

  await page.getByRole('button', { name: 'Café', exact: true }).click();
  await page.getByRole('button', { name: 'Delete category' }).click();
  await pressDialogButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Add a category' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await expect(page.getByRole('button', { name: /^Other, ₩4,500/ })).toBeVisible();
});
