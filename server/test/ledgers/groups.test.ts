import { describe, expect, test } from 'vitest';
import { deleteOldSyncRecordsJob } from '../../src/modules/changes/jobs';
import {
  addTestMember,
  createExpense,
  createGroup,
  createGroupFixture,
  createPersonalFixture,
  createRule,
  describeResponse,
  fetchChanges,
  fetchExpenses,
  fetchLedger,
  fetchLedgers,
  postJoin,
} from '../support/ledger-fixtures';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const server = await setUpTestServer();

test('lists the personal ledger before the groups', async () => {
  const user = await createTestUser(server, { defaultCurrency: 'EUR' });
  await createGroup(user, 'JPY');

  expect(await fetchLedgers(user)).toMatchObject([
    { kind: 'personal', currency: 'EUR', inviteCode: null },
    { kind: 'group', currency: 'JPY', name: 'Home', ownerId: user.id },
  ]);
});

test('shows a new name to the other members with a new version', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const { version } = await fetchLedger(member, ledger);

  await owner.patch(`/ledgers/${ledger.id}`, { name: '우리 집' }).expect(200);

  expect(await fetchLedger(member, ledger)).toMatchObject({
    name: '우리 집',
    version: version + 1,
  });
});

describe('a personal ledger', () => {
  test('cannot be deleted', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    expect(describeResponse(await user.delete(`/ledgers/${ledger.id}`))).toBe('409 not_a_group');
  });

  test('cannot get an invite code', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    expect(describeResponse(await user.post(`/ledgers/${ledger.id}/invite-code`))).toBe(
      '409 not_a_group',
    );
  });

  test('loses its budget when its currency changes', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    await user
      .put(`/ledgers/${ledger.id}/budgets/2026-05`, { amount: '900000', categoryAmounts: [] })
      .expect(200);

    await user.patch('/profile', { defaultCurrency: 'USD' }).expect(200);

    expect((await fetchChanges(user, ledger)).budgets).toMatchObject([{ amount: null }]);
  });
});

describe('ownership', () => {
  test('moves the role and the invite code to the new owner', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);

    const response = await owner.put(`/ledgers/${ledger.id}/owner`, { userId: member.id });

    expect(response.body).toMatchObject({
      ownerId: member.id,
      inviteCode: null,
      members: [{ role: 'member' }, { role: 'owner' }],
    });
    expect((await fetchLedger(member, ledger)).inviteCode).toBe(ledger.inviteCode);
  });

  test('cannot move to a departed member', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    const response = await owner.put(`/ledgers/${ledger.id}/owner`, { userId: member.id });

    expect(describeResponse(response)).toBe('404 member_not_found');
  });

  test('keeps the owner from leaving', async () => {
    const { owner, ledger } = await createGroupFixture(server);

    expect(describeResponse(await owner.delete(`/ledgers/${ledger.id}/members/${owner.id}`))).toBe(
      '409 owner_cannot_leave',
    );
  });
});

describe('a departed member', () => {
  test('no longer has the ledger', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);

    await owner.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect(await fetchLedgers(member)).toMatchObject([{ kind: 'personal' }]);
  });

  test('keeps their expenses and their name in the group', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const expense = await createExpense(member, ledger);

    await owner.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect(await fetchExpenses(owner, ledger)).toEqual([expense]);
    expect((await fetchLedger(owner, ledger)).members[1]).toMatchObject({
      displayName: 'Jun',
      leftAt: TEST_START_TIME,
    });
  });

  test('cannot return with the old code after a removal', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);

    await owner.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect(describeResponse(await postJoin(member, ledger.inviteCode))).toBe(
      '404 invite_code_unknown',
    );
  });

  test('gets a second membership period by joining again', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    await postJoin(member, ledger.inviteCode).expect(200);

    expect((await fetchLedger(owner, ledger)).members.slice(1)).toMatchObject([
      { userId: member.id, leftAt: TEST_START_TIME },
      { userId: member.id, leftAt: null },
    ]);
  });

  test('has their rules paused', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const rule = await createRule(member, ledger);
    const { cursor } = await fetchChanges(owner, ledger);

    await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect((await fetchChanges(owner, ledger, { cursor })).recurring).toEqual([
      { ...rule, paused: true },
    ]);
  });

  test("stops being the payer of another author's rule", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await createRule(owner, ledger, { payerId: member.id });

    await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect((await fetchChanges(owner, ledger)).recurring).toMatchObject([
      { payerId: owner.id, paused: false },
    ]);
  });
});

describe('deleting a group', () => {
  test('tells the other members, and removes a ledger that has rows', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await createExpense(member, ledger);
    await createRule(member, ledger);

    await owner.delete(`/ledgers/${ledger.id}`).expect(204);

    expect((await member.get('/ledgers')).body).toMatchObject({
      ledgers: [{ kind: 'personal' }],
      deletedGroups: [{ id: ledger.id, name: 'Home' }],
    });
  });

  test('tells neither the owner nor a departed member', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await addTestMember(server, ledger);
    await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    await owner.delete(`/ledgers/${ledger.id}`).expect(204);

    expect((await owner.get('/ledgers')).body).toMatchObject({ deletedGroups: [] });
    expect((await member.get('/ledgers')).body).toMatchObject({ deletedGroups: [] });
  });

  test.each([
    [89, 1],
    [91, 0],
  ])('after %i days leaves %i notices', async (days, noticeCount) => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await owner.delete(`/ledgers/${ledger.id}`).expect(204);
    server.clock.advanceBy({ days });

    await deleteOldSyncRecordsJob.run(server.dependencies);

    expect((await member.get('/ledgers')).body).toHaveProperty('deletedGroups.length', noticeCount);
  });
});
