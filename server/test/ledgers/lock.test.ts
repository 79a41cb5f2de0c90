import type { Response, Test } from 'supertest';
import { expect, test, vi } from 'vitest';
import type { Transaction } from '../../src/db/client';
import {
  regenerateInviteCode,
  removeMember,
  transferOwnership,
} from '../../src/modules/groups/service';
import {
  createExpense,
  createExpenseInput,
  createGroupFixture,
  describeResponse,
  postJoin,
} from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const server = await setUpTestServer();
const { db, pool, clock } = server.dependencies;

async function isAnyQueryBlocked(): Promise<boolean> {
  const { rows } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

/** Commits `write` only after `request` has started to wait for its lock. */
async function sendDuringWrite(
  request: Test,
  write: (tx: Transaction) => Promise<unknown>,
): Promise<Response> {
  const { response } = await db.transaction(async (tx) => {
    await write(tx);
    const pendingResponse = Promise.resolve(request);
    await vi.waitUntil(isAnyQueryBlocked, { timeout: 30_000 });
    return { response: pendingResponse };
  });
  return response;
}

test("refuses an expense that waited for its author's removal", async () => {
  const { owner, member, ledger } = await createGroupFixture(server);

  const response = await sendDuringWrite(
    member.post('/expenses', createExpenseInput(ledger)),
    (tx) => removeMember(tx, owner.id, ledger.id, member.id, clock.getNow()),
  );

  expect(describeResponse(response)).toBe('404 ledger_not_found');
});

test("refuses an owner's edit that waited for the transfer of ownership", async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const { id } = await createExpense(member, ledger);

  const response = await sendDuringWrite(owner.patch(`/expenses/${id}`, { note: 'Late' }), (tx) =>
    transferOwnership(tx, owner.id, ledger.id, member.id),
  );

  expect(describeResponse(response)).toBe('403 forbidden');
});

test('refuses a join that waited for the replacement of its code', async () => {
  const { owner, ledger } = await createGroupFixture(server);

  const response = await sendDuringWrite(
    postJoin(await createTestUser(server), ledger.inviteCode),
    (tx) => regenerateInviteCode(tx, owner.id, ledger.id, clock.getNow()),
  );

  expect(describeResponse(response)).toBe('404 invite_code_unknown');
});
