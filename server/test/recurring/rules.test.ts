import { describe, expect, test } from 'vitest';
import {
  createGroupFixture,
  createPersonalFixture,
  createRule,
  createRuleInput,
  describeResponse,
  fetchChanges,
  fetchExpenses,
} from '../support/ledger-fixtures';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';
import { fetchDates, generateOccurrencesThrough, runJobAt } from './occurrences';

const server = await setUpTestServer();

describe('changing a rule', () => {
  test('affects only occurrences after the change', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger);

    await user.patch(`/recurring/${rule.id}`, { amount: '600000' }).expect(200);
    await runJobAt(server, '2026-06-02T00:00:00Z');

    expect(await fetchExpenses(user, ledger)).toMatchObject([
      { amount: '500000' },
      { amount: '600000' },
    ]);
  });

  test('adds no past occurrence when the interval becomes shorter', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-04-20' });

    await user.patch(`/recurring/${rule.id}`, { interval: 'weekly' }).expect(200);
    await runJobAt(server, '2026-05-19T00:00:00Z');

    expect(await fetchDates(user, ledger)).toEqual(['2026-04-20', '2026-05-18']);
  });

  test('generates the missed occurrences when an unstarted rule is backdated', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-06-01' });

    await user.patch(`/recurring/${rule.id}`, { startDate: '2026-04-01' }).expect(200);
    await generateOccurrencesThrough(user, rule, '2026-05-15');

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
    await generateOccurrencesThrough(user, rule, '2026-05-15');

    expect(await fetchDates(user, ledger)).toEqual(['2026-01-01', '2026-04-01', '2026-05-01']);
  });

  test('does not skip future occurrences when a wrong device clock resumes it', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { paused: true });

    await user
      .patch(`/recurring/${rule.id}`, { paused: false, effectiveDate: '2099-01-01' })
      .expect(200);
    await runJobAt(server, '2026-06-02T00:00:00Z');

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
  await runJobAt(server, '2026-07-02T00:00:00Z');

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
