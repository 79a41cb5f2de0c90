import { randomUUID } from 'node:crypto';
import type { DefaultCategoryKey } from '@daytile/domain/categories';
import type { CurrencyCode } from '@daytile/domain/currencies';
import type { Response, Test } from 'supertest';
import { getFirstRow } from '../../src/db/client';
import {
  categoryListSchema,
  categorySchema,
  type Category,
  type CategoryInput,
} from '../../src/modules/categories/schemas';
import { changesPageSchema, type ChangesPage } from '../../src/modules/changes/schemas';
import {
  batchResultSchema,
  expenseListSchema,
  expenseSchema,
  type Expense,
  type ExpenseInput,
  type MutationOutcome,
} from '../../src/modules/expenses/schemas';
import { ledgerListSchema, ledgerSchema, type Ledger } from '../../src/modules/ledgers/schemas';
import { ruleSchema, type Rule, type RuleInput } from '../../src/modules/recurring/schemas';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';
import { createTestUser, type TestUser } from './test-user';

export interface TestLedger extends Ledger {
  categoryIds: Record<DefaultCategoryKey, string>;
}

export interface GroupFixture {
  owner: TestUser;
  member: TestUser;
  ledger: TestLedger;
}

/** The status and the problem code, such as "403 forbidden", or only the status of a success. */
export function describeResponse({ status, body }: Response): string {
  const { code } = body as { code?: string };
  return code === undefined ? String(status) : `${status} ${code}`;
}

export async function fetchLedgers(user: ApiClient): Promise<Ledger[]> {
  return ledgerListSchema.parse((await user.get('/ledgers').expect(200)).body).ledgers;
}

export async function fetchLedger(user: ApiClient, ledger: { id: string }): Promise<Ledger> {
  return getFirstRow((await fetchLedgers(user)).filter(({ id }) => id === ledger.id));
}

export async function fetchCategories(
  user: ApiClient,
  ledger: { id: string },
): Promise<Category[]> {
  const response = await user.get(`/categories?ledgerId=${ledger.id}`).expect(200);
  return categoryListSchema.parse(response.body).categories;
}

export async function fetchExpenses(user: ApiClient, ledger: { id: string }): Promise<Expense[]> {
  const response = await user.get(`/expenses?ledgerId=${ledger.id}`).expect(200);
  return expenseListSchema.parse(response.body).expenses;
}

export async function fetchChanges(
  user: ApiClient,
  ledger: { id: string },
  query: { cursor?: string; limit?: number } = {},
): Promise<ChangesPage> {
  const response = await user.get(`/ledgers/${ledger.id}/changes`).query(query).expect(200);
  return changesPageSchema.parse(response.body);
}

async function addCategoryIds(user: ApiClient, ledger: Ledger): Promise<TestLedger> {
  const entries = (await fetchCategories(user, ledger)).map(({ defaultKey, id }) => [
    defaultKey,
    id,
  ]);
  return { ...ledger, categoryIds: Object.fromEntries(entries) as TestLedger['categoryIds'] };
}

export async function fetchPersonalLedger(user: ApiClient): Promise<TestLedger> {
  return addCategoryIds(user, getFirstRow(await fetchLedgers(user)));
}

export async function createGroup(
  owner: ApiClient,
  currency: CurrencyCode = 'KRW',
): Promise<TestLedger> {
  const response = await owner.post('/ledgers', { name: 'Home', currency }).expect(201);
  return addCategoryIds(owner, ledgerSchema.parse(response.body));
}

export function postJoin(user: ApiClient, code: string | null): Test {
  return user.post('/groups/join', { code });
}

export async function addTestMember(
  server: TestServer,
  ledger: Ledger,
  displayName = 'Jun',
): Promise<TestUser> {
  const member = await createTestUser(server, { displayName });
  await postJoin(member, ledger.inviteCode).expect(200);
  return member;
}

export async function createPersonalFixture(
  server: TestServer,
): Promise<{ user: TestUser; ledger: TestLedger }> {
  const user = await createTestUser(server);
  return { user, ledger: await fetchPersonalLedger(user) };
}

export async function createGroupFixture(server: TestServer): Promise<GroupFixture> {
  const owner = await createTestUser(server);
  const ledger = await createGroup(owner);
  return { owner, member: await addTestMember(server, ledger), ledger };
}

export function createExpenseInput(
  ledger: TestLedger,
  fields: Partial<ExpenseInput> = {},
): ExpenseInput {
  return {
    id: randomUUID(),
    ledgerId: ledger.id,
    categoryId: ledger.categoryIds.cafe,
    amount: '4500',
    currency: 'KRW',
    date: '2026-05-15',
    isFixed: false,
    ...fields,
  };
}

export async function createExpense(
  user: ApiClient,
  ledger: TestLedger,
  fields?: Partial<ExpenseInput>,
): Promise<Expense> {
  const response = await user.post('/expenses', createExpenseInput(ledger, fields)).expect(201);
  return expenseSchema.parse(response.body);
}

export async function postBatch(user: ApiClient, mutations: unknown[]): Promise<MutationOutcome[]> {
  const response = await user.post('/expenses/batch', { mutations }).expect(200);
  return batchResultSchema.parse(response.body).outcomes;
}

export function createCategoryInput(
  ledger: TestLedger,
  fields: Partial<CategoryInput> = {},
): CategoryInput {
  return {
    id: randomUUID(),
    ledgerId: ledger.id,
    name: 'Pets',
    color: '#0D9488',
    icon: 'paw-print',
    defaultFixed: false,
    ...fields,
  };
}

export async function createCategory(
  user: ApiClient,
  ledger: TestLedger,
  fields?: Partial<CategoryInput>,
): Promise<Category> {
  const response = await user.post('/categories', createCategoryInput(ledger, fields)).expect(201);
  return categorySchema.parse(response.body);
}

export function createRuleInput(ledger: TestLedger, fields: Partial<RuleInput> = {}): RuleInput {
  return {
    id: randomUUID(),
    ledgerId: ledger.id,
    categoryId: ledger.categoryIds.housing,
    name: 'Rent',
    amount: '500000',
    currency: 'KRW',
    interval: 'monthly',
    startDate: '2026-05-01',
    isFixed: true,
    ...fields,
  };
}

export async function createRule(
  user: ApiClient,
  ledger: TestLedger,
  fields?: Partial<RuleInput>,
): Promise<Rule> {
  const response = await user.post('/recurring', createRuleInput(ledger, fields)).expect(201);
  return ruleSchema.parse(response.body);
}

export function createSettlementInput(
  from: { id: string },
  to: { id: string },
): { id: string } & Record<string, string> {
  return {
    id: randomUUID(),
    month: '2026-05',
    fromUserId: from.id,
    toUserId: to.id,
    amount: '12000',
  };
}
