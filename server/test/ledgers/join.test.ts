import { MAX_GROUP_MEMBER_COUNT } from '@daytile/domain/limits';
import { describe, expect, onTestFinished, test } from 'vitest';
import { replaceInviteCode } from '../../src/modules/groups/invite-codes';
import {
  addTestMember,
  createGroup,
  createGroupFixture,
  describeResponse,
  fetchLedger,
  postJoin,
} from '../support/ledger-fixtures';
import { setUpTestServer, startTestServer } from '../support/test-server';
import { createTestUser, type TestUser } from '../support/test-user';

const server = await setUpTestServer({ environment: { ADDRESS_RATE_LIMIT_FACTOR: '100' } });

/** A group's former code is the one code that is known to be unused. */
async function createUnknownCode(owner: TestUser): Promise<string | null> {
  const { id, inviteCode } = await createGroup(owner);
  await owner.delete(`/ledgers/${id}`).expect(204);
  return inviteCode;
}

async function failToJoin(user: TestUser, attemptCount: number): Promise<string[]> {
  const code = await createUnknownCode(user);
  const results = [];
  for (let index = 0; index < attemptCount; index += 1)
    results.push(describeResponse(await postJoin(user, code)));
  return results;
}

describe('joining', () => {
  test('shows both members to the owner and to the new member', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const expectedMembers = [
      { userId: owner.id, displayName: 'Mina', role: 'owner', leftAt: null },
      { userId: member.id, displayName: 'Jun', role: 'member', leftAt: null },
    ];

    expect((await fetchLedger(owner, ledger)).members).toMatchObject(expectedMembers);
    expect((await fetchLedger(member, ledger)).members).toMatchObject(expectedMembers);
  });

  test("gives a membership's months in the owner's time zone", async () => {
    const startTime = server.clock.getNow();
    onTestFinished(() => server.clock.setNow(startTime));
    server.clock.setNow('2026-01-31T20:00:00Z');
    const owner = await createTestUser(server, { timeZone: 'Asia/Seoul' });
    const member = await createTestUser(server, { timeZone: 'America/New_York' });
    const ledger = await createGroup(owner);

    await postJoin(member, ledger.inviteCode).expect(200);

    const { members } = await fetchLedger(member, ledger);
    expect(members.at(-1)).toMatchObject({ firstMonth: '2026-02', lastMonth: null });
  });

  test('refuses a second join by a member', async () => {
    const { member, ledger } = await createGroupFixture(server);

    expect(describeResponse(await postJoin(member, ledger.inviteCode))).toBe('409 already_member');
  });

  test.each([
    [{ days: 6, hours: 23 }, '200'],
    [{ days: 7 }, '410 invite_code_expired'],
  ])('answers a code of age %j with %s', async (age, expected) => {
    const ledger = await createGroup(await createTestUser(server));
    const user = await createTestUser(server);
    server.clock.advanceBy(age);

    expect(describeResponse(await postJoin(user, ledger.inviteCode))).toBe(expected);
  });

  test('admits only up to the member limit under concurrent joins', async () => {
    const owner = await createTestUser(server);
    const ledger = await createGroup(owner);
    const users = await Promise.all(Array.from({ length: 14 }, () => createTestUser(server)));

    const responses = await Promise.all(users.map((user) => postJoin(user, ledger.inviteCode)));

    expect(
      responses.map(describeResponse).filter((result) => result === '409 group_full'),
    ).toHaveLength(5);
    expect((await fetchLedger(owner, ledger)).members).toHaveLength(MAX_GROUP_MEMBER_COUNT);
  });

  test('does not count a departed member towards the limit', async () => {
    const { member, ledger } = await createGroupFixture(server);
    for (let count = 2; count < MAX_GROUP_MEMBER_COUNT; count += 1)
      await addTestMember(server, ledger);
    await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect((await postJoin(await createTestUser(server), ledger.inviteCode)).status).toBe(200);
  });
});

describe('invite codes', () => {
  async function replaceCodeWithCandidates(
    ledgerId: string,
    codes: (string | null)[],
  ): Promise<void> {
    const { db, clock } = server.dependencies;
    await db.transaction((tx) =>
      replaceInviteCode(tx, ledgerId, clock.getNow(), () => codes.shift() ?? ''),
    );
  }

  test('are shown only to the owner', async () => {
    const { member, ledger } = await createGroupFixture(server);

    expect(ledger.inviteCode).toMatch(/^\d{6}$/);
    expect(await fetchLedger(member, ledger)).toMatchObject({
      inviteCode: null,
      inviteCodeCreatedAt: null,
    });
  });

  test('stop working when the owner regenerates them', async () => {
    const { owner, ledger } = await createGroupFixture(server);

    await owner.post(`/ledgers/${ledger.id}/invite-code`).expect(200);

    const response = await postJoin(await createTestUser(server), ledger.inviteCode);
    expect(describeResponse(response)).toBe('404 invite_code_unknown');
  });

  test("never equal another group's active code", async () => {
    const owner = await createTestUser(server);
    const [firstGroup, secondGroup] = [await createGroup(owner), await createGroup(owner)];
    const unusedCode = await createUnknownCode(owner);

    await replaceCodeWithCandidates(secondGroup.id, [firstGroup.inviteCode, unusedCode]);

    expect((await fetchLedger(owner, secondGroup)).inviteCode).toBe(unusedCode);
  });

  test("can reuse another group's expired code", async () => {
    const owner = await createTestUser(server);
    const [firstGroup, secondGroup] = [await createGroup(owner), await createGroup(owner)];
    server.clock.advanceBy({ days: 7 });

    await replaceCodeWithCandidates(secondGroup.id, [firstGroup.inviteCode]);

    expect((await fetchLedger(owner, secondGroup)).inviteCode).toBe(firstGroup.inviteCode);
  });
});

describe('lockout', () => {
  test('starts with the fifth failure', async () => {
    const results = await failToJoin(await createTestUser(server), 5);

    expect(results).toEqual([
      ...Array<string>(4).fill('404 invite_code_unknown'),
      '429 join_locked',
    ]);
  });

  test('refuses a correct code and states the remaining time', async () => {
    const ledger = await createGroup(await createTestUser(server));
    const user = await createTestUser(server);
    await failToJoin(user, 5);
    server.clock.advanceBy({ minutes: 14 });

    const response = await postJoin(user, ledger.inviteCode);

    expect(response.body).toMatchObject({ status: 429, code: 'join_locked', retryAfterSec: 60 });
    expect(response.get('Retry-After')).toBe('60');
  });

  test('ends after 15 minutes', async () => {
    const ledger = await createGroup(await createTestUser(server));
    const user = await createTestUser(server);
    await failToJoin(user, 5);
    server.clock.advanceBy({ minutes: 15 });

    expect((await postJoin(user, ledger.inviteCode)).status).toBe(200);
  });

  test('counts the failures of the last 10 minutes', async () => {
    const user = await createTestUser(server);
    await failToJoin(user, 1);
    server.clock.advanceBy({ minutes: 9 });
    await failToJoin(user, 3);
    server.clock.advanceBy({ minutes: 2 });

    expect(await failToJoin(user, 2)).toEqual(['404 invite_code_unknown', '429 join_locked']);
  });

  test('is not reset by a successful join', async () => {
    const ledger = await createGroup(await createTestUser(server));
    const user = await createTestUser(server);
    await failToJoin(user, 4);

    await postJoin(user, ledger.inviteCode).expect(200);

    expect(await failToJoin(user, 1)).toEqual(['429 join_locked']);
  });

  test('counts concurrent attempts one by one', async () => {
    const user = await createTestUser(server);
    const code = await createUnknownCode(user);

    const responses = await Promise.all(Array.from({ length: 12 }, () => postJoin(user, code)));

    expect(responses.filter(({ status }) => status === 404)).toHaveLength(4);
  });

  test('applies to a client address after 30 failures by several users', async () => {
    const isolatedServer = await startTestServer({
      environment: { ADDRESS_RATE_LIMIT_FACTOR: '1' },
    });
    onTestFinished(isolatedServer.stop);
    const { ledger } = await createGroupFixture(isolatedServer);
    const results = [];
    for (let index = 0; index < 10; index += 1)
      results.push(...(await failToJoin(await createTestUser(isolatedServer), 3)));

    const response = await postJoin(await createTestUser(isolatedServer), ledger.inviteCode);

    expect(results).toEqual(Array(30).fill('404 invite_code_unknown'));
    expect(describeResponse(response)).toBe('429 join_locked');
  });
});
