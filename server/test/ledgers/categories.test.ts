import { randomUUID } from 'node:crypto';
import { MAX_CATEGORY_COUNT } from '@daytile/domain/limits';
import { describe, expect, test } from 'vitest';
import { insertCategories } from '../../src/modules/categories/service';
import {
  createCategory,
  createCategoryInput,
  createExpense,
  createGroupFixture,
  createPersonalFixture,
  createRule,
  describeResponse,
  fetchCategories,
  fetchChanges,
  postBatch,
  createExpenseInput,
  fetchExpenses,
} from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('gives a new ledger the default categories, of which Housing and Bills are fixed', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  const categories = await fetchCategories(user, ledger);

  expect(categories.map(({ name }) => name).join()).toBe(
    'Food,Café,Groceries,Transport,Shopping,Housing,Bills,Health,Fun,Other',
  );
  expect(categories.filter(({ defaultFixed }) => defaultFixed)).toMatchObject([
    { name: 'Housing' },
    { name: 'Bills' },
  ]);
});

test('appends a new category to the order', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const input = createCategoryInput(ledger);

  const response = await user.post('/categories', input);

  expect(response.body).toEqual({ ...input, defaultKey: null, sortOrder: 10, isOther: false });
});

test('refuses a category above the limit', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const inputs = Array.from({ length: MAX_CATEGORY_COUNT - 10 }, () => createCategoryInput(ledger));
  await server.dependencies.db.transaction((tx) => insertCategories(tx, ledger, inputs));

  expect(describeResponse(await user.post('/categories', createCategoryInput(ledger)))).toBe(
    '409 category_limit',
  );
});

test('stops translating a renamed default category', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  const response = await user.patch(`/categories/${ledger.categoryIds.cafe}`, { name: 'Coffee' });

  expect(response.body).toMatchObject({ name: 'Coffee', defaultKey: null });
});

test('keeps translating a default category that is saved with its Korean name', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  const response = await user.patch(`/categories/${ledger.categoryIds.cafe}`, {
    name: '카페',
    color: '#000000',
  });

  expect(response.body).toMatchObject({ name: 'Café', defaultKey: 'cafe', color: '#000000' });
});

test('orders the listed categories first and ignores an unknown id', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const categoryIds = [ledger.categoryIds.fun, randomUUID(), ledger.categoryIds.cafe];

  await user.put(`/ledgers/${ledger.id}/category-order`, { categoryIds }).expect(200);

  const names = (await fetchCategories(user, ledger)).map(({ name }) => name);
  expect(names.slice(0, 4)).toEqual(['Fun', 'Café', 'Food', 'Groceries']);
});

describe('deleting', () => {
  test('moves expenses and rules to Other and reports all of it in the feed', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const { cafe, food, other } = ledger.categoryIds;
    await createExpense(member, ledger, { categoryId: cafe });
    await createExpense(member, ledger, { categoryId: food });
    await createRule(member, ledger, { categoryId: cafe });
    const { cursor } = await fetchChanges(member, ledger);

    await owner.delete(`/categories/${cafe}`).expect(204);

    expect(await fetchChanges(member, ledger, { cursor })).toMatchObject({
      expenses: [{ categoryId: other }],
      recurring: [{ categoryId: other }],
      tombstones: [{ entity: 'category', id: cafe }],
    });
  });

  test('puts an entry that was queued with the category in Other', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await owner.delete(`/categories/${ledger.categoryIds.cafe}`).expect(204);

    await postBatch(member, [{ type: 'create', expense: createExpenseInput(ledger) }]);

    expect(await fetchExpenses(member, ledger)).toMatchObject([
      { categoryId: ledger.categoryIds.other },
    ]);
  });

  test('puts a rule that was queued with the category in Other', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await user.delete(`/categories/${ledger.categoryIds.housing}`).expect(204);

    expect((await createRule(user, ledger)).categoryId).toBe(ledger.categoryIds.other);
  });

  test('is refused for Other', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    expect(describeResponse(await user.delete(`/categories/${ledger.categoryIds.other}`))).toBe(
      '409 category_protected',
    );
  });

  test('beats a late creation of the same id', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const { id } = await createCategory(user, ledger);
    await user.delete(`/categories/${id}`).expect(204);

    expect(
      describeResponse(await user.post('/categories', createCategoryInput(ledger, { id }))),
    ).toBe('410 row_deleted');
  });
});

describe('with an idempotency key', () => {
  test('a retry returns the first result and does not overwrite a later edit', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const path = `/categories/${ledger.categoryIds.food}`;
    await user.patch(path, { name: 'First' }).set('Idempotency-Key', 'key-1').expect(200);
    await user.patch(path, { name: 'Second' }).expect(200);

    const response = await user.patch(path, { name: 'First' }).set('Idempotency-Key', 'key-1');

    expect(response.body).toMatchObject({ name: 'First' });
    expect((await fetchCategories(user, ledger))[0]).toMatchObject({ name: 'Second' });
  });

  test('concurrent copies of a deletion both succeed', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const path = `/categories/${ledger.categoryIds.food}`;

    const responses = await Promise.all(
      [1, 2].map(() => user.delete(path).set('Idempotency-Key', 'key-1')),
    );

    expect(responses.map(describeResponse)).toEqual(['204', '204']);
  });

  test('the key is refused for another category', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await user
      .post('/categories', createCategoryInput(ledger))
      .set('Idempotency-Key', 'key-1')
      .expect(201);

    const response = await user
      .post('/categories', createCategoryInput(ledger))
      .set('Idempotency-Key', 'key-1');

    expect(describeResponse(response)).toBe('422 idempotency_key_reused');
  });
});
