import { randomUUID } from 'node:crypto';
import { createCsv, importFile } from '../support/import-files';
import {
  createCategory,
  createExpense,
  createGroup,
  createGroupFixture,
  createRule,
  createSettlementInput,
  fetchPersonalLedger,
  type GroupFixture,
} from '../support/ledger-fixtures';
import { createJpeg, createPhotoInput, createVideo, uploadPhoto } from '../support/media-files';
import { authorizeLogin } from '../support/oidc';
import { signUp, TEST_PASSWORD } from '../support/sessions';
import type { TestServer } from '../support/test-server';
import type { KnownValues } from './generate-inputs';
import type { Operation } from './operations';

const IMPORT_FILES = [
  createCsv('date,amount,note', '2026-05-01,4500,Latte'),
  createCsv('date,amount,currency,category,note', '2026-05-02,1.15,USD,Pe\0ts,a\0b'),
  createCsv('date,amount,category', `0000-01-01,1e400,${'x'.repeat(300)}`, '9999-12-31,-0,'),
  createCsv('date,amount,category', `2026-05-03,${'9'.repeat(400)},__proto__`),
  createCsv('date,amount,currency,category', '2026-05-04,7,constructor,constructor'),
];

const IMPORT_OPTIONS = [
  {},
  { dateOrder: 'ymd', sheetIndex: 2 ** 40 },
  { columns: { date: 0, amount: 1, currency: 2 ** 40, category: 0, note: 0 } },
];

const FIELD_VALUES: KnownValues = {
  amount: ['1', '4500', '999999999999'],
  lat: [37.5665, -90, Number.MIN_VALUE],
  lng: [126.978, 180, -Number.MIN_VALUE],
  name: ['Name'],
  displayName: ['Name'],
  note: ['Latte', '라떼 ☕'],
  placeLabel: ['Café'],
  maxExpenseCount: [0, 10],
  month: ['1990-01', '2026-05', '2100-12'],
  timeZone: ['Asia/Seoul', 'Pacific/Kiritimati', 'utc'],
  options: IMPORT_OPTIONS.map((options) => JSON.stringify(options)),
  password: [TEST_PASSWORD],
  confirmation: [TEST_PASSWORD],
};

export interface Scenario extends GroupFixture {
  knownValues: KnownValues;
}

async function createAuthValues(server: TestServer): Promise<KnownValues> {
  const { email, refreshToken } = await signUp(server);
  const { code, state, codeVerifier } = await authorizeLogin(server, 'google', randomUUID());
  return {
    email: [email],
    refreshToken: [refreshToken],
    provider: ['google'],
    code: [code],
    state: [state],
    codeVerifier: [codeVerifier],
  };
}

/** Creates the row that the `id` of an operation under `/<resource>` names. */
async function createResourceValues(
  server: TestServer,
  { owner, member, ledger }: GroupFixture,
  resource: string | undefined,
): Promise<KnownValues> {
  switch (resource) {
    case 'auth':
      return createAuthValues(server);
    case 'groups':
      return { code: [(await createGroup(member)).inviteCode] };
    case 'categories':
      return { id: [(await createCategory(owner, ledger)).id] };
    case 'recurring':
      return { id: [(await createRule(owner, ledger)).id] };
    case 'expenses':
      return { id: [(await createExpense(owner, ledger)).id] };
    case 'media':
      return {
        key: [(await uploadPhoto(owner)).key],
        file: [await createJpeg(), await createVideo()],
        poster: [await createJpeg()],
      };
    case 'imports': {
      const { id } = await importFile(owner, ledger, createCsv('date,amount', '2026-04-01,900'));
      return { id: [id], file: IMPORT_FILES };
    }
    case 'ledgers': {
      const expense = await createExpense(owner, ledger);
      const settlement = createSettlementInput(member, owner);
      await owner.post(`/ledgers/${ledger.id}/settlements`, settlement).expect(201);
      return {
        id: [ledger.id],
        date: [expense.date],
        expenseId: [expense.id],
        settlementId: [settlement.id],
      };
    }
    default:
      return {};
  }
}

/** A group whose owner sends the requests, and the values that name its rows. */
export async function createScenario(server: TestServer, { path }: Operation): Promise<Scenario> {
  const fixture = await createGroupFixture(server);
  const { owner, member, ledger } = fixture;
  const personalLedger = await fetchPersonalLedger(owner);
  const { id, ...resourceValues } = await createResourceValues(server, fixture, path.split('/')[1]);
  const knownValues = {
    ...FIELD_VALUES,
    ledgerId: [ledger.id],
    categoryId: [ledger.categoryIds.cafe, randomUUID()],
    categoryIds: [[ledger.categoryIds.fun, personalLedger.categoryIds.fun]],
    payerId: [owner.id, owner.id, member.id],
    userId: [member.id],
    fromUserId: [member.id],
    toUserId: [owner.id],
    referralCode: [member.profile.referralCode],
    receipt: [`fake-receipt/lifetime/${randomUUID()}`],
    media: [{ ...createPhotoInput(), durationSec: 0, fingerprint: 'hash' }, null],
    ...resourceValues,
    // A creation needs a new id.
    id: /\{id\}|batch/.test(path) ? id : undefined,
  };
  return { ...fixture, knownValues };
}
