import { randomUUID } from 'node:crypto';
import type { CurrencyCode } from '@daytile/domain/currencies';
import { getDateInTimeZone } from '@daytile/domain/dates';
import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '@/api/schema';
import type { Expense, Ledger, Profile } from '@/api/types';

export const TEST_TIME_ZONE = 'Asia/Seoul';

export interface Credentials {
  email: string;
  password: string;
}

export interface TestUser extends Credentials {
  profile: Profile;
  personalLedger: Ledger;
  api: Client<paths>;
}

export interface TestUserOptions {
  displayName?: string;
  defaultCurrency?: CurrencyCode;
  referralCode?: string;
}

type ExpenseInput = paths['/expenses']['post']['requestBody']['content']['application/json'];

export function getToday(): string {
  return getDateInTimeZone(new Date(), TEST_TIME_ZONE);
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
}

/** The body of a successful response; any other response fails the test. */
export async function readBody<Body>(
  request: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await request;
  if (!response.ok) throw new Error(`${response.url} returned ${JSON.stringify(error)}`);
  return data as Body;
}

/** Signs up and finishes onboarding through the API. */
export async function createTestUser(
  baseUrl: string,
  { displayName = 'Mina', defaultCurrency = 'KRW', referralCode }: TestUserOptions = {},
): Promise<TestUser> {
  const credentials = createCredentials();
  const { accessToken } = await readBody(
    createClient<paths>({ baseUrl }).POST('/auth/email', {
      body: { intent: 'sign-up', ...credentials },
    }),
  );
  const api = createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${accessToken}` } });
  await readBody(
    api.POST('/profile/onboarding', {
      body: { displayName, defaultCurrency, timeZone: TEST_TIME_ZONE, referralCode },
    }),
  );
  const profile = await readBody(api.GET('/profile'));
  const [personalLedger] = (await readBody(api.GET('/ledgers'))).ledgers;
  if (!personalLedger) throw new Error(`user ${profile.id} has no personal ledger`);
  return { ...credentials, profile, personalLedger, api };
}

export async function createGroup(
  owner: TestUser,
  members: TestUser[] = [],
  name = 'Our home',
): Promise<Ledger> {
  const ledger = await readBody(owner.api.POST('/ledgers', { body: { name, currency: 'KRW' } }));
  for (const member of members) {
    await readBody(member.api.POST('/groups/join', { body: { code: ledger.inviteCode ?? '' } }));
  }
  return ledger;
}

/** A 4,500 KRW Café expense of today in the personal ledger, unless `fields` say otherwise. */
export async function createExpense(
  user: TestUser,
  {
    categoryName = 'Café',
    ledgerId = user.personalLedger.id,
    ...fields
  }: Partial<ExpenseInput> & { categoryName?: string } = {},
): Promise<Expense> {
  const { categories } = await readBody(
    user.api.GET('/categories', { params: { query: { ledgerId } } }),
  );
  const category = categories.find(({ name }) => name === categoryName);
  if (!category) throw new Error(`ledger ${ledgerId} has no category named ${categoryName}`);
  const defaults = {
    id: randomUUID(),
    amount: '4500',
    currency: 'KRW',
    date: getToday(),
    isFixed: false,
  } as const;
  return readBody(
    user.api.POST('/expenses', {
      body: { ...defaults, ledgerId, categoryId: category.id, ...fields },
    }),
  );
}

export async function listExpenses(
  user: TestUser,
  ledgerId = user.personalLedger.id,
): Promise<Expense[]> {
  const query = { ledgerId, from: '1990-01-01', to: '2100-12-31' };
  return (await readBody(user.api.GET('/expenses', { params: { query } }))).expenses;
}
