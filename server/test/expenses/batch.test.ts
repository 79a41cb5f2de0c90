import { randomUUID } from 'node:crypto';
import { MAX_BATCH_ITEM_COUNT } from '@daytile/domain/limits';
import { describe, expect, test } from 'vitest';
import type {
  ExpenseChanges,
  ExpenseInput,
  ExpenseMutation,
} from '../../src/modules/expenses/schemas';
import {
  createExpense,
  createExpenseInput,
  createGroup,
  createGroupFixture,
  createPersonalFixture,
  describeResponse,
  fetchChanges,
  fetchExpenses,
  postBatch,
} from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function buildCreation(expense: ExpenseInput): ExpenseMutation {
  return { type: 'create', idempotencyKey: randomUUID(), expense };
}

function buildUpdate(id: string, changes: ExpenseChanges): ExpenseMutation {
  return { type: 'update', idempotencyKey: randomUUID(), id, changes };
}

function buildDeletion(id: string): ExpenseMutation {
  return { type: 'delete', idempotencyKey: randomUUID(), id };
}

test('applies mutations of one expense in order', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const input = createExpenseInput(ledger);

  await postBatch(user, [
    buildCreation(input),
    buildUpdate(input.id, { note: 'First', amount: '5000' }),
    buildUpdate(input.id, { note: 'Second' }),
  ]);

  expect(await fetchExpenses(user, ledger)).toMatchObject([{ amount: '5000', note: 'Second' }]);
});

test('leaves only a tombstone of an expense that one batch creates and deletes', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const input = createExpenseInput(ledger);

  await postBatch(user, [buildCreation(input), buildDeletion(input.id)]);

  expect(await fetchChanges(user, ledger)).toMatchObject({
    expenses: [],
    tombstones: [{ id: input.id }],
  });
});

test('leaves no tombstone in the ledger to which one batch moves an expense back', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const group = await createGroup(user);
  const { id } = await createExpense(user, ledger);

  await postBatch(user, [
    buildUpdate(id, { ledgerId: group.id }),
    buildUpdate(id, { ledgerId: ledger.id }),
  ]);

  expect(await fetchChanges(user, ledger)).toMatchObject({ expenses: [{ id }], tombstones: [] });
});

test('gives each item its own outcome and applies the valid ones', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const ownerExpense = await createExpense(owner, ledger);

  const outcomes = await postBatch(member, [
    buildCreation(createExpenseInput(ledger, { date: 'yesterday' })),
    buildCreation(createExpenseInput(ledger)),
    buildCreation(createExpenseInput(ledger, { amount: '10.50' })),
    null,
    buildDeletion(ownerExpense.id),
    buildUpdate(randomUUID(), { note: 'Gone' }),
    buildCreation(createExpenseInput(ledger, { ledgerId: randomUUID() })),
    buildCreation(createExpenseInput(ledger)),
  ]);

  expect(outcomes.map(({ status, code }) => [status, code])).toEqual([
    [400, 'invalid_request'],
    [201, null],
    [422, 'amount_precision'],
    [400, 'invalid_request'],
    [403, 'forbidden'],
    [404, 'expense_not_found'],
    [404, 'ledger_not_found'],
    [201, null],
  ]);
  expect(await fetchExpenses(owner, ledger)).toHaveLength(3);
});

test('accepts the largest batch with the longest texts', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const fields = { note: '가'.repeat(200), placeLabel: '나'.repeat(60) };
  const mutations = Array.from({ length: MAX_BATCH_ITEM_COUNT }, () =>
    buildCreation(createExpenseInput(ledger, fields)),
  );

  await postBatch(user, mutations);

  expect(await fetchExpenses(user, ledger)).toHaveLength(MAX_BATCH_ITEM_COUNT);
});

test('refuses a batch above the item limit', async () => {
  const { user } = await createPersonalFixture(server);
  const mutations = Array.from({ length: MAX_BATCH_ITEM_COUNT + 1 }, () =>
    buildDeletion(randomUUID()),
  );

  expect(describeResponse(await user.post('/expenses/batch', { mutations }))).toBe(
    '400 invalid_request',
  );
});

describe('idempotency', () => {
  test('returns the first outcomes when a batch is sent again', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const input = createExpenseInput(ledger);
    const mutations = [
      buildCreation(input),
      buildUpdate(input.id, { amount: '0' }),
      buildDeletion(input.id),
    ];

    const firstOutcomes = await postBatch(user, mutations);

    expect(await postBatch(user, mutations)).toEqual(firstOutcomes);
  });

  test('does not overwrite a later edit with a retried one', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const { id } = await createExpense(user, ledger);
    const firstUpdate = buildUpdate(id, { note: 'First' });
    await postBatch(user, [firstUpdate]);
    await postBatch(user, [buildUpdate(id, { note: 'Second' })]);

    await postBatch(user, [firstUpdate]);

    expect(await fetchExpenses(user, ledger)).toMatchObject([{ note: 'Second' }]);
  });

  test('reports success to both of two concurrent copies of a deletion', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const deletion = buildDeletion((await createExpense(user, ledger)).id);

    const outcomes = await Promise.all([postBatch(user, [deletion]), postBatch(user, [deletion])]);

    expect(outcomes.flat().map(({ status }) => status)).toEqual([204, 204]);
  });

  test('reports success to a retry from a member who was removed after the first request', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const creation = buildCreation(createExpenseInput(ledger));
    await postBatch(member, [creation]);
    await owner.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect(await postBatch(member, [creation])).toMatchObject([{ status: 201 }]);
  });

  test('shares keys between a single request and a batch', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const { id } = await createExpense(user, ledger);
    await user.delete(`/expenses/${id}`).set('Idempotency-Key', 'key-1').expect(204);

    const outcomes = await postBatch(user, [{ type: 'delete', idempotencyKey: 'key-1', id }]);

    expect(outcomes).toMatchObject([{ status: 204 }]);
  });

  test('refuses a key that another mutation has used', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await user
      .post('/expenses', createExpenseInput(ledger))
      .set('Idempotency-Key', 'key-1')
      .expect(201);

    const response = await user
      .post('/expenses', createExpenseInput(ledger))
      .set('Idempotency-Key', 'key-1');

    expect(describeResponse(response)).toBe('422 idempotency_key_reused');
  });

  test('keeps the keys of two users apart', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await owner
      .post('/expenses', createExpenseInput(ledger))
      .set('Idempotency-Key', 'key-1')
      .expect(201);

    await member
      .post('/expenses', createExpenseInput(ledger))
      .set('Idempotency-Key', 'key-1')
      .expect(201);

    expect(await fetchExpenses(owner, ledger)).toHaveLength(2);
  });
});
