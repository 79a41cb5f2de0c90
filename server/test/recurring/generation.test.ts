import { getOccurrenceId } from '@daytile/domain/recurrence';
import { describe, expect, test } from 'vitest';
import {
  createGroup,
  createGroupFixture,
  createPersonalFixture,
  createRule,
  describeResponse,
  fetchChanges,
  fetchExpenses,
  fetchPersonalLedger,
  postBatch,
} from '../support/ledger-fixtures';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';
import { fetchDates, generateOccurrencesThrough, runJobAt } from './occurrences';

const server = await setUpTestServer();

describe('generation', () => {
  test("copies the rule's values into an occurrence", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const rule = await createRule(member, ledger, { payerId: owner.id });

    await generateOccurrencesThrough(member, rule, '2026-05-15');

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

    for (const date of monthEnds) await generateOccurrencesThrough(user, rule, date);

    expect(await fetchDates(user, ledger)).toEqual(monthEnds);
  });

  test('stores one expense when two phones and the job generate at once', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger);

    await Promise.all([
      generateOccurrencesThrough(user, rule, '2026-05-15'),
      generateOccurrencesThrough(user, rule, '2026-05-15'),
      runJobAt(server, TEST_START_TIME),
    ]);

    expect(await fetchDates(user, ledger)).toEqual(['2026-05-01']);
  });

  test('does not restore a deleted occurrence for a stale phone', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger);
    await generateOccurrencesThrough(user, rule, '2026-05-15');
    await user.delete(`/expenses/${getOccurrenceId(rule.id, '2026-05-01')}`).expect(204);

    await generateOccurrencesThrough(user, rule, '2026-05-15');

    expect(await fetchDates(user, ledger)).toEqual([]);
  });

  test("stores nothing beyond the server's tomorrow", async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { interval: 'weekly', startDate: '2026-05-09' });

    await generateOccurrencesThrough(user, rule, '2099-01-01');

    expect(await fetchDates(user, ledger)).toEqual(['2026-05-09', '2026-05-16']);
  });

  test('stops at the end date', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-02-01', endDate: '2026-03-01' });

    await generateOccurrencesThrough(user, rule, '2026-05-15');

    expect(await fetchDates(user, ledger)).toEqual(['2026-02-01', '2026-03-01']);
  });

  test('reports the new lastGeneratedDate in the feed', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger);
    const { cursor } = await fetchChanges(user, ledger);

    await generateOccurrencesThrough(user, rule, '2026-05-15');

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

    await runJobAt(server, '2026-05-31T16:00:00Z');

    expect(await fetchDates(user, ledger)).toEqual(expectedDates);
  });

  test('keeps generating after access has expired', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await createRule(user, ledger, { startDate: '2026-08-01' });

    await runJobAt(server, '2026-09-02T00:00:00Z');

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
    await runJobAt(server, TEST_START_TIME);

    expect(await fetchExpenses(user, ledger)).toMatchObject([
      { amount: '500000' },
      { amount: '510000' },
    ]);
  });

  test('can be deleted and stays deleted', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const rule = await createRule(user, ledger, { startDate: '2026-04-01' });

    await user.delete(`/expenses/${getOccurrenceId(rule.id, '2026-04-01')}`).expect(204);
    await runJobAt(server, TEST_START_TIME);

    expect(await fetchDates(user, ledger)).toEqual(['2026-05-01']);
  });

  test('can be moved and does not reappear in its ledger', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const group = await createGroup(user);
    const rule = await createRule(user, ledger);

    await user
      .patch(`/expenses/${getOccurrenceId(rule.id, '2026-05-01')}`, { ledgerId: group.id })
      .expect(200);
    await runJobAt(server, TEST_START_TIME);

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
