import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { groupDeletionNotices } from '../../db/schema/groups';
import { ledgers } from '../../db/schema/ledgers';
import type { User } from '../../db/schema/users';
import { ApiError } from '../../http/api-error';
import { assertCanCreate } from '../billing/access';
import { createNotFoundError } from '../ledgers/errors';
import { lockMemberLedger, type MemberLedger } from '../ledgers/lock';
import { getLedger } from '../ledgers/queries';
import type { GroupInput, Ledger } from '../ledgers/schemas';
import { deleteLedgerRows, insertLedger } from '../ledgers/service';
import { assertOwner } from '../ledgers/validation';
import { replaceInviteCode } from './invite-codes';
import { assertBelowLedgerLimit, endMembership, lockOnboardedUser } from './members';

async function lockOwnedGroup(
  tx: Transaction,
  userId: string,
  ledgerId: string,
): Promise<MemberLedger> {
  const ledger = await lockMemberLedger(tx, userId, ledgerId);
  assertOwner(userId, ledger);
  if (ledger.kind !== 'group')
    throw new ApiError(409, 'not_a_group', `ledger ${ledgerId} is personal`);
  return ledger;
}

export async function createGroup(
  tx: Transaction,
  user: User,
  input: GroupInput,
  now: Date,
): Promise<Ledger> {
  assertCanCreate(user, now);
  await lockOnboardedUser(tx, user.id);
  await assertBelowLedgerLimit(tx, user.id);
  const ledgerId = await insertLedger(tx, { ...input, kind: 'group', ownerId: user.id }, now);
  await replaceInviteCode(tx, ledgerId, now);
  return getLedger(tx, user.id, ledgerId);
}

export async function renameGroup(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  name: string,
): Promise<Ledger> {
  await lockOwnedGroup(tx, userId, ledgerId);
  await tx.update(ledgers).set({ name }).where(eq(ledgers.id, ledgerId));
  return getLedger(tx, userId, ledgerId);
}

export async function regenerateInviteCode(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  now: Date,
): Promise<Ledger> {
  await lockOwnedGroup(tx, userId, ledgerId);
  await replaceInviteCode(tx, ledgerId, now);
  return getLedger(tx, userId, ledgerId);
}

export async function transferOwnership(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  newOwnerId: string,
): Promise<Ledger> {
  const group = await lockOwnedGroup(tx, userId, ledgerId);
  if (!group.memberIds.includes(newOwnerId)) throw createNotFoundError('member', newOwnerId);
  await tx.update(ledgers).set({ ownerId: newOwnerId }).where(eq(ledgers.id, ledgerId));
  return getLedger(tx, userId, ledgerId);
}

export async function leaveGroup(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  now: Date,
): Promise<void> {
  const ledger = await lockMemberLedger(tx, userId, ledgerId);
  if (ledger.ownerId === userId)
    throw new ApiError(
      409,
      'owner_cannot_leave',
      `the owner must transfer or delete ledger ${ledgerId}`,
    );
  await endMembership(tx, ledger, userId, now);
}

/** Replaces the invite code, with which the removed member could join again. */
export async function removeMember(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  memberId: string,
  now: Date,
): Promise<void> {
  const group = await lockOwnedGroup(tx, userId, ledgerId);
  if (!group.memberIds.includes(memberId)) throw createNotFoundError('member', memberId);
  await endMembership(tx, group, memberId, now);
  await replaceInviteCode(tx, ledgerId, now);
}

export async function deleteGroup(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  now: Date,
): Promise<void> {
  const { memberIds, name } = await lockOwnedGroup(tx, userId, ledgerId);
  const notices = memberIds
    .filter((memberId) => memberId !== userId)
    .map((memberId) => ({ userId: memberId, ledgerId, name, createdAt: now }));
  if (notices.length > 0) await tx.insert(groupDeletionNotices).values(notices);
  await deleteLedgerRows(tx, ledgerId);
}
