import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ledgers } from '../../src/db/schema/ledgers';
import {
  addTestMember,
  createExpense,
  createGroupFixture,
  createRule,
  fetchChanges,
  fetchExpenses,
  fetchLedger,
} from '../support/ledger-fixtures';
import { uploadPhoto } from '../support/media-files';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('transfers an owned group to its oldest member', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  await addTestMember(server, ledger);

  await owner.delete('/profile').expect(204);

  expect((await fetchLedger(member, ledger)).ownerId).toBe(member.id);
});

test('deletes an owned group whose other members have left', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  await createExpense(member, ledger);
  await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

  await owner.delete('/profile').expect(204);

  expect(await server.dependencies.db.$count(ledgers, eq(ledgers.id, ledger.id))).toBe(0);
});

test('shows the user as a departed member without a name', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);

  await member.delete('/profile').expect(204);

  expect((await fetchLedger(owner, ledger)).members[1]).toMatchObject({
    userId: member.id,
    displayName: null,
    leftAt: TEST_START_TIME,
  });
});

test('sends the group expenses again without media or coordinates', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const expense = await createExpense(member, ledger, {
    media: await uploadPhoto(member),
    lat: 1,
    lng: 2,
  });
  const { cursor } = await fetchChanges(owner, ledger);

  await member.delete('/profile').expect(204);

  expect(await fetchChanges(owner, ledger, { cursor })).toMatchObject({
    expenses: [{ ...expense, media: null, lat: null, lng: null }],
  });
});

test("pauses the user's rules", async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  await createRule(member, ledger);
  const { cursor } = await fetchChanges(owner, ledger);

  await member.delete('/profile').expect(204);

  expect((await fetchChanges(owner, ledger, { cursor })).recurring).toMatchObject([
    { paused: true },
  ]);
});

test('erases coordinates in a group that the user left earlier', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  await createExpense(member, ledger, { lat: 1, lng: 2 });
  await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

  await member.delete('/profile').expect(204);

  expect(await fetchExpenses(owner, ledger)).toMatchObject([{ lat: null, lng: null }]);
});

test("detaches the user's photo from another author's expense", async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const { id } = await createExpense(member, ledger);
  await owner.patch(`/expenses/${id}`, { media: await uploadPhoto(owner) }).expect(200);
  const { cursor } = await fetchChanges(member, ledger);

  await owner.delete('/profile').expect(204);

  expect((await fetchChanges(member, ledger, { cursor })).expenses).toMatchObject([
    { id, media: null },
  ]);
});
