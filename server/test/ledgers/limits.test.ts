import { MAX_RULE_COUNT } from '@daytile/domain/limits';
import { expect, test } from 'vitest';
import { defineBulkInsert } from '../../src/db/bulk';
import { recurringRules } from '../../src/db/schema/recurring-rules';
import { MAX_LEDGER_COUNT } from '../../src/modules/groups/members';
import { insertLedger } from '../../src/modules/ledgers/service';
import { generateOccurrencesJob } from '../../src/modules/recurring/jobs';
import {
  createGroup,
  createPersonalFixture,
  createRuleInput,
  describeResponse,
  fetchExpenses,
  postJoin,
  type TestLedger,
} from '../support/ledger-fixtures';
import { signUp } from '../support/sessions';
import { setUpTestServer } from '../support/test-server';
import { createTestUser, type TestUser } from '../support/test-user';

const server = await setUpTestServer();
const { db, clock } = server.dependencies;

async function createLedgerAtRuleLimit(): Promise<{ user: TestUser; ledger: TestLedger }> {
  const { user, ledger } = await createPersonalFixture(server);
  const rows = Array.from({ length: MAX_RULE_COUNT }, () => ({
    ...createRuleInput(ledger),
    authorId: user.id,
    payerId: user.id,
    endDate: null,
    paused: false,
    lastGeneratedDate: null,
    version: ledger.version,
  }));
  await defineBulkInsert(recurringRules)(db, rows);
  return { user, ledger };
}

test('refuses a rule above the limit', async () => {
  const { user, ledger } = await createLedgerAtRuleLimit();

  expect(describeResponse(await user.post('/recurring', createRuleInput(ledger)))).toBe(
    '409 rule_limit',
  );
});

test('the job generates more rules than it reads at once', async () => {
  const fixtures = [await createLedgerAtRuleLimit(), await createLedgerAtRuleLimit()];

  await generateOccurrencesJob.run(server.dependencies);

  for (const { user, ledger } of fixtures)
    expect(await fetchExpenses(user, ledger)).toHaveLength(MAX_RULE_COUNT);
});

test('refuses to create or join a group above the ledger limit', async () => {
  const { inviteCode } = await createGroup(await createTestUser(server));
  const user = await createTestUser(server);
  const fields = { kind: 'group', name: 'Trip', currency: 'KRW', ownerId: user.id } as const;
  await db.transaction(async (tx) => {
    for (let count = 1; count < MAX_LEDGER_COUNT; count += 1)
      await insertLedger(tx, fields, clock.getNow());
  });

  const responses = [await user.post('/ledgers', fields), await postJoin(user, inviteCode)];

  expect(responses.map(describeResponse)).toEqual(['409 ledger_limit', '409 ledger_limit']);
});

test('refuses to join before onboarding', async () => {
  const { inviteCode } = await createGroup(await createTestUser(server));

  expect(describeResponse(await postJoin(await signUp(server), inviteCode))).toBe(
    '409 onboarding_required',
  );
});
