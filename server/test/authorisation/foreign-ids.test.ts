import { expect, test } from 'vitest';
import type { Test } from 'supertest';
import type { Expense } from '../../src/modules/expenses/schemas';
import type { Rule } from '../../src/modules/recurring/schemas';
import {
  createCategoryInput,
  createExpense,
  createExpenseInput,
  createGroupFixture,
  createRule,
  createRuleInput,
  createSettlementInput,
  describeResponse,
  fetchChanges,
  fetchPersonalLedger,
  postBatch,
  type GroupFixture,
} from '../support/ledger-fixtures';
import { createPhotoInput } from '../support/media-files';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

interface Household extends GroupFixture {
  expense: Expense;
  rule: Rule;
  settlementId: string;
}

/** `own.owner` sends each request, with one id of the unrelated household `foreign`. */
type ForeignIdCase = [
  title: string,
  expected: string,
  send: (own: Household, foreign: Household) => Test,
];

async function createHousehold(): Promise<Household> {
  const { owner, member, ledger } = await createGroupFixture(server);
  const settlement = createSettlementInput(member, owner);
  await owner.post(`/ledgers/${ledger.id}/settlements`, settlement).expect(201);
  return {
    owner,
    member,
    ledger,
    expense: await createExpense(owner, ledger, { media: createPhotoInput() }),
    rule: await createRule(owner, ledger),
    settlementId: settlement.id,
  };
}

function postExpense({ owner, ledger }: Household, fields: object): Test {
  return owner.post('/expenses', createExpenseInput(ledger, fields));
}

function patchExpense({ owner, expense }: Household, changes: object): Test {
  return owner.patch(`/expenses/${expense.id}`, changes);
}

function postRule({ owner, ledger }: Household, fields: object): Test {
  return owner.post('/recurring', createRuleInput(ledger, fields));
}

function patchRule({ owner, rule }: Household, changes: object): Test {
  return owner.patch(`/recurring/${rule.id}`, changes);
}

function postSettlement({ owner, member, ledger }: Household, fields: object): Test {
  return owner.post(`/ledgers/${ledger.id}/settlements`, {
    ...createSettlementInput(member, owner),
    ...fields,
  });
}

function putLedgerResource({ owner, ledger }: Household, path: string, body: object): Test {
  return owner.put(`/ledgers/${ledger.id}/${path}`, body);
}

const CASES: ForeignIdCase[] = [
  [
    'id of a new expense',
    '409 id_conflict',
    (own, { expense }) => postExpense(own, { id: expense.id }),
  ],
  [
    'category of a new expense',
    '422 category_foreign',
    (own, { expense }) => postExpense(own, { categoryId: expense.categoryId }),
  ],
  [
    'payer of a new expense',
    '422 user_not_member',
    (own, { owner }) => postExpense(own, { payerId: owner.id }),
  ],
  [
    'media of a new expense',
    '403 media_forbidden',
    (own, { expense }) => postExpense(own, { media: expense.media }),
  ],
  [
    'category in an edit',
    '422 category_foreign',
    (own, { expense }) => patchExpense(own, { categoryId: expense.categoryId }),
  ],
  [
    'payer in an edit',
    '422 user_not_member',
    (own, { owner }) => patchExpense(own, { payerId: owner.id }),
  ],
  [
    'media in an edit',
    '403 media_forbidden',
    (own, { expense }) => patchExpense(own, { media: expense.media }),
  ],
  [
    'ledger in a move',
    '404 ledger_not_found',
    (own, { ledger }) => patchExpense(own, { ledgerId: ledger.id }),
  ],
  [
    'expense in a move',
    '404 expense_not_found',
    ({ owner, ledger }, { expense }) =>
      owner.patch(`/expenses/${expense.id}`, { ledgerId: ledger.id }),
  ],
  ['id of a new rule', '409 id_conflict', (own, { rule }) => postRule(own, { id: rule.id })],
  [
    'category of a new rule',
    '422 category_foreign',
    (own, { rule }) => postRule(own, { categoryId: rule.categoryId }),
  ],
  [
    'payer of a new rule',
    '422 user_not_member',
    (own, { owner }) => postRule(own, { payerId: owner.id }),
  ],
  [
    'category in a rule edit',
    '422 category_foreign',
    (own, { rule }) => patchRule(own, { categoryId: rule.categoryId }),
  ],
  ['ledger in a rule edit', '200', (own, { ledger }) => patchRule(own, { ledgerId: ledger.id })],
  [
    'id of a new category',
    '409 id_conflict',
    ({ owner, ledger }, { rule }) =>
      owner.post('/categories', createCategoryInput(ledger, { id: rule.categoryId })),
  ],
  [
    'category in an order',
    '200',
    (own, { rule }) => putLedgerResource(own, 'category-order', { categoryIds: [rule.categoryId] }),
  ],
  [
    'category in a budget',
    '422 category_foreign',
    (own, { rule }) =>
      putLedgerResource(own, 'budgets/2026-05', {
        amount: null,
        categoryAmounts: [{ categoryId: rule.categoryId, amount: '1000' }],
      }),
  ],
  [
    'expense as a day cover',
    '404 expense_not_found',
    (own, { expense }) =>
      putLedgerResource(own, `day-covers/${expense.date}`, { expenseId: expense.id }),
  ],
  [
    'user as the new owner',
    '404 member_not_found',
    (own, { owner }) => putLedgerResource(own, 'owner', { userId: owner.id }),
  ],
  [
    'member in a removal',
    '404 member_not_found',
    ({ owner, ledger }, { member }) => owner.delete(`/ledgers/${ledger.id}/members/${member.id}`),
  ],
  [
    'id of a new settlement',
    '409 id_conflict',
    (own, { settlementId }) => postSettlement(own, { id: settlementId }),
  ],
  [
    'sender of a settlement',
    '422 user_not_member',
    (own, { owner }) => postSettlement(own, { fromUserId: owner.id }),
  ],
  [
    'recipient of a settlement',
    '422 user_not_member',
    (own, { owner }) => postSettlement(own, { toUserId: owner.id }),
  ],
  [
    'settlement in a deletion',
    '404 settlement_not_found',
    ({ owner, ledger }, { settlementId }) =>
      owner.delete(`/ledgers/${ledger.id}/settlements/${settlementId}`),
  ],
];

test.each(CASES)(
  'a foreign %s gets %s and leaves the foreign ledger unchanged',
  async (_title, expected, send) => {
    const [own, foreign] = [await createHousehold(), await createHousehold()];
    const foreignContent = await fetchChanges(foreign.owner, foreign.ledger);

    const response = await send(own, foreign);

    expect(describeResponse(response)).toBe(expected);
    expect(await fetchChanges(foreign.owner, foreign.ledger)).toEqual(foreignContent);
  },
);

test('a body cannot set the author or the converted amount', async () => {
  const household = await createHousehold();

  const response = await postExpense(household, {
    authorId: household.member.id,
    amountInLedgerCurrency: '1',
  });

  expect(response.body).toMatchObject({
    authorId: household.owner.id,
    amountInLedgerCurrency: '4500',
  });
});

test("a member cannot attach another member's media to their own expense", async () => {
  const { member, ledger, expense } = await createHousehold();

  const response = await member.post('/expenses', {
    ...createExpenseInput(ledger),
    media: expense.media,
  });

  expect(describeResponse(response)).toBe('403 media_forbidden');
});

test("a batch cannot copy a member's media by naming it on its own expense first", async () => {
  const { owner, member, ledger } = await createHousehold();
  const { id, media } = await createExpense(member, ledger, { media: createPhotoInput() });

  const outcomes = await postBatch(owner, [
    { type: 'update', id, changes: { media } },
    { type: 'create', expense: { ...createExpenseInput(ledger), media } },
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual([200, 403]);
});

test("an owner cannot take a member's media by deleting and recreating the expense", async () => {
  const { owner, member, ledger } = await createHousehold();
  const { id, media } = await createExpense(member, ledger, { media: createPhotoInput() });
  const personalInput = createExpenseInput(await fetchPersonalLedger(owner), { id });

  const outcomes = await postBatch(owner, [
    { type: 'delete', id },
    { type: 'create', expense: { ...personalInput, media } },
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual([204, 403]);
});

test("a long poll that names a foreign ledger returns only the caller's ledgers", async () => {
  const [own, foreign] = [await createHousehold(), await createHousehold()];

  const response = await own.owner.post('/ledgers/wait', {
    versions: { [foreign.ledger.id]: 0 },
    cursors: { [foreign.ledger.id]: '' },
  });

  expect(response.text).toContain(own.ledger.id);
  expect(response.text).not.toContain(foreign.ledger.id);
});
