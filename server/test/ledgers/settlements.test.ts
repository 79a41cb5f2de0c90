import { expect, test } from 'vitest';
import {
  createGroupFixture,
  createSettlementInput,
  describeResponse,
  fetchChanges,
} from '../support/ledger-fixtures';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('stores one settlement when it is sent twice', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const input = createSettlementInput(member, owner);

  await member.post(`/ledgers/${ledger.id}/settlements`, input).expect(201);
  await member.post(`/ledgers/${ledger.id}/settlements`, input).expect(201);

  expect((await fetchChanges(owner, ledger)).settlements).toEqual([
    { ...input, ledgerId: ledger.id, authorId: member.id, createdAt: TEST_START_TIME },
  ]);
});

test('accepts a transfer from a departed member', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

  const response = await owner.post(
    `/ledgers/${ledger.id}/settlements`,
    createSettlementInput(member, owner),
  );

  expect(response.status).toBe(201);
});

test('refuses a transfer from a member to the same member', async () => {
  const { owner, ledger } = await createGroupFixture(server);

  const response = await owner.post(
    `/ledgers/${ledger.id}/settlements`,
    createSettlementInput(owner, owner),
  );

  expect(describeResponse(response)).toBe('400 invalid_request');
});

test('leaves a tombstone of a deleted settlement', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const input = createSettlementInput(member, owner);
  await member.post(`/ledgers/${ledger.id}/settlements`, input).expect(201);

  await member.delete(`/ledgers/${ledger.id}/settlements/${input.id}`).expect(204);

  expect(await fetchChanges(owner, ledger)).toMatchObject({
    settlements: [],
    tombstones: [{ entity: 'settlement', id: input.id }],
  });
});
