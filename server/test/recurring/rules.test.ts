import { getOccurrenceId } from '@daytile/domain/recurrence';
import { describe, expect, test } from 'vitest';
import { generateOccurrencesJob } from '../../src/modules/recurring/jobs';
import type { Rule } from '../../src/modules/recurring/schemas';
import {
  createGroup,
  createGroupFixture,
  createPersonalFixture,
  createRule,
  createRuleInput,
  describeResponse,
  fetchChanges,
  fetchExpenses,
  fetchPersonalLedger,
  postBatch,
  type TestLedger,
} from '../support/ledger-fixtures';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';
import { createTestUser, type TestUser } from '../support/test-user';

const server = await setUpTestServer();

async function generateThrough(user: TestUser, rule: Rule, throughDate: string): Promise<void> {
  await user.post(`/recurring/${rule.id}/generate`, { throughDate }).expect(200);
}

function runJobAt(instant: string): Promise<void> {
  server.clock.setNow(instant);
  return generateOccurrencesJob.run(server.dependencies);
}

async function fetchDates(user: TestUser, ledger: TestLedger): Promise<string[]> {
  return (await fetchExpenses(user, ledger)).map(({ date }) => date);
}

describe('generation', () => {
  test("copies the rule's values into an occurrence", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const rule = await createRule(member, ledger, { payerId: owner.id });

    await generateThrough(member, rule, '2026-05-15');

    expect(await fetchExpenses(owner, ledger)).toMatchObject([
      {
        id: getOccurrenceId(rule.id, '2026-05-01'),
        recurringId: rule.id,
        authorId: member.id,
        payerId: owner.id,
        categoryId: ledger.categoryIds.housing,
        amountInLedgerCurrency: '500000',
        note: 'Rent',
        isFixed: true,
        media: null,
      },
    ]);
  });

  test('returns to the 31st when generated one month at a time', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-01-31' });
    const monthEnds = ['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30'];

    for (const date of monthEnds) await generateThrough(user, rule, date);

    expect(await fetchDates(user, ledger)).toEqual(monthEnds);
  });

  test('stores one expense when two phones and the job generate at once', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger);

    await Promise.all([
      generateThrough(user, rule, '2026-05-15'),
      generateThrough(user, rule, '2026-05-15'),
      runJobAt(TEST_START_TIME),
    ]);

    expect(await fetchDates(user, ledger)).toEqual(['2026-05-01']);
  });

  test('does not restore a deleted occurrence for a stale phone', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger);
    await generateThrough(user, rule, '2026-05-15');
    await user.delete(`/expenses/${getOccurrenceId(rule.id, '2026-05-01')}`).expect(204);

    await generateThrough(user, rule, '2026-05-15');

    expect(await fetchDates(user, ledger)).toEqual([]);
  });

  test("stores nothing beyond the server's tomorrow", async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { interval: 'weekly', startDate: '2026-05-09' });

    await generateThrough(user, rule, '2099-01-01');

    expect(await fetchDates(user, ledger)).toEqual(['2026-05-09', '2026-05-16']);
  });

  test('stops at the end date', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-02-01', endDate: '2026-03-01' });

    await generateThrough(user, rule, '2026-05-15');

    expect(await fetchDates(user, ledger)).toEqual(['2026-02-01', '2026-03-01']);
  });

  test('reports the new lastGeneratedDate in the feed', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger);
    const { cursor } = await fetchChanges(user, ledger);

    await generateThrough(user, rule, '2026-05-15');

    expect((await fetchChanges(user, ledger, { cursor })).recurring).toEqual([
      { ...rule, lastGeneratedDate: '2026-05-01' },
    ]);
  });
});

describe('the job', () => {
  test.each([
    ['Asia/Seoul', ['2026-06-01']],
    ['America/Los_Angeles', []],
  ])('at 16:00 UTC on 31 May gives an author in %s %j', async (timeZone, expectedDates) => {
    const user = await createTestUser(server, { timeZone });
    const ledger = await fetchPersonalLedger(user);
    await createRule(user, ledger, { startDate: '2026-06-01' });

    await runJobAt('2026-05-31T16:00:00Z');

    expect(await fetchDates(user, ledger)).toEqual(expectedDates);
  });

  test('keeps generating after access has expired', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createRule(user, ledger, { startDate: '2026-08-01' });

    await runJobAt('2026-09-02T00:00:00Z');

    expect(await fetchDates(user, ledger)).toEqual(['2026-08-01', '2026-09-01']);
  });
});

describe('an occurrence that only the device has derived', () => {
  test('can be edited', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-04-01' });

    await postBatch(user, [
      { type: 'update', id: getOccurrenceId(rule.id, '2026-05-01'), changes: { amount: '510000' } },
    ]);
    await runJobAt(TEST_START_TIME);

    expect(await fetchExpenses(user, ledger)).toMatchObject([
      { amount: '500000' },
      { amount: '510000' },
    ]);
  });

  test('can be deleted and stays deleted', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-04-01' });

    await user.delete(`/expenses/${getOccurrenceId(rule.id, '2026-04-01')}`).expect(204);
    await runJobAt(TEST_START_TIME);

    expect(await fetchDates(user, ledger)).toEqual(['2026-05-01']);
  });

  test('can be moved and does not reappear in its ledger', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const group = await createGroup(user);
    const rule = await createRule(user, ledger);

    await user
      .patch(`/expenses/${getOccurrenceId(rule.id, '2026-05-01')}`, { ledgerId: group.id })
      .expect(200);
    await runJobAt(TEST_START_TIME);

    expect([await fetchDates(user, ledger), await fetchDates(user, group)]).toEqual([
      [],
      ['2026-05-01'],
    ]);
  });

  test("is not stored when it is beyond the server's tomorrow", async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-06-01' });

    const response = await user.patch(`/expenses/${getOccurrenceId(rule.id, '2026-06-01')}`, {
      note: 'Early',
    });

    expect(describeResponse(response)).toBe('404 expense_not_found');
  });
});

describe('changing a rule', () => {
  test('affects only occurrences after the change', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger);

    await user.patch(`/recurring/${rule.id}`, { amount: '600000' }).expect(200);
    await runJobAt('2026-06-02T00:00:00Z');

    expect(await fetchExpenses(user, ledger)).toMatchObject([
      { amount: '500000' },
      { amount: '600000' },
    ]);
  });

  test('adds no past occurrence when the interval becomes shorter', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-04-20' });

    await user.patch(`/recurring/${rule.id}`, { interval: 'weekly' }).expect(200);
    await runJobAt('2026-05-19T00:00:00Z');

    expect(await fetchDates(user, ledger)).toEqual(['2026-04-20', '2026-05-18']);
  });

  test('generates the missed occurrences when an unstarted rule is backdated', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-06-01' });

    await user.patch(`/recurring/${rule.id}`, { startDate: '2026-04-01' }).expect(200);
    await generateThrough(user, rule, '2026-05-15');

    expect(await fetchDates(user, ledger)).toEqual(['2026-04-01', '2026-05-01']);
  });

  test('skips the period between an offline pause and an offline resume', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-01-01' });

    await user
      .patch(`/recurring/${rule.id}`, { paused: true, effectiveDate: '2026-01-20' })
      .expect(200);
    await user
      .patch(`/recurring/${rule.id}`, { paused: false, effectiveDate: '2026-04-01' })
      .expect(200);
    await generateThrough(user, rule, '2026-05-15');

    expect(await fetchDates(user, ledger)).toEqual(['2026-01-01', '2026-04-01', '2026-05-01']);
  });

  test('does not skip future occurrences when a wrong device clock resumes it', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { paused: true });

    await user
      .patch(`/recurring/${rule.id}`, { paused: false, effectiveDate: '2099-01-01' })
      .expect(200);
    await runJobAt('2026-06-02T00:00:00Z');

    expect(await fetchDates(user, ledger)).toEqual(['2026-06-01']);
  });

  test("refuses to resume a departed member's rule", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const rule = await createRule(member, ledger);
    await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect(describeResponse(await owner.patch(`/recurring/${rule.id}`, { paused: false }))).toBe(
      '409 author_departed',
    );
  });
});

test('keeps the past occurrences of a deleted rule', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const rule = await createRule(user, ledger);

  await user.delete(`/recurring/${rule.id}`).expect(204);
  await runJobAt('2026-07-02T00:00:00Z');

  expect(await fetchChanges(user, ledger)).toMatchObject({
    expenses: [{ date: '2026-05-01' }],
    recurring: [],
    tombstones: [{ entity: 'recurring', id: rule.id }],
  });
});

test.each([
  [{ endDate: '2026-04-30' }, '422 end_before_start'],
  [{ amount: '10.50' }, '422 amount_precision'],
  [{ name: ' ' }, '400 invalid_request'],
])('refuses a rule with %j: %s', async (fields, expected) => {
  const { user, ledger } = await createPersonalFixture(server);

  expect(describeResponse(await user.post('/recurring', createRuleInput(ledger, fields)))).toBe(
    expected,
  );
});

test('accepts a rule that was saved offline before access expired', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  server.clock.advanceBy({ days: 20 });

  const response = await user.post(
    '/recurring',
    createRuleInput(ledger, { createdAt: TEST_START_TIME }),
  );

  expect(response.status).toBe(201);
});
