import { MAX_GROUP_MEMBER_COUNT } from '@daytile/domain/limits';
import { secondsInMinute } from 'date-fns/constants';
import type { Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { RateLimit } from '../../http/rate-limiter';
import { loadMembers, lockLedgers, type MemberLedger } from '../ledgers/lock';
import { getLedger } from '../ledgers/queries';
import type { Ledger } from '../ledgers/schemas';
import { addMember } from '../ledgers/service';
import { findInviteCode, isInviteCodeExpired } from './invite-codes';
import { findLockoutError, getJoinLockout, recordJoinFailure } from './lockout';
import { assertBelowLedgerLimit, lockOnboardedUser } from './members';

/** Higher than the limit of one user, because a household or a carrier shares an address. */
const ADDRESS_FAILURE_LIMIT: RateLimit = {
  name: 'join-address',
  maxAttemptCount: 30,
  windowSec: 15 * secondsInMinute,
  isPerAddress: true,
  errorCode: 'join_locked',
};

async function lockInvitingGroup(
  tx: Transaction,
  code: string,
  now: Date,
): Promise<MemberLedger | ApiError> {
  const unknownCodeError = new ApiError(
    404,
    'invite_code_unknown',
    'no group has this invite code',
  );
  const inviteCode = await findInviteCode(tx, code);
  if (!inviteCode) return unknownCodeError;
  if (isInviteCodeExpired(inviteCode, now))
    return new ApiError(410, 'invite_code_expired', 'invite code has expired');

  const [ledger] = await loadMembers(tx, await lockLedgers(tx, [inviteCode.ledgerId]));
  // The owner can replace the code while this transaction waits for the lock.
  const currentCode = await findInviteCode(tx, code);
  return ledger && currentCode?.ledgerId === ledger.id ? ledger : unknownCodeError;
}

/** Returns the error for a wrong code instead of throwing it, so that the failure is committed. */
async function attemptJoin(
  tx: Transaction,
  userId: string,
  code: string,
  now: Date,
): Promise<Ledger | ApiError> {
  await lockOnboardedUser(tx, userId);
  const lockout = await getJoinLockout(tx, userId);
  const lockoutError = findLockoutError(lockout, now);
  if (lockoutError) throw lockoutError;

  const group = await lockInvitingGroup(tx, code, now);
  if (group instanceof ApiError)
    return findLockoutError(await recordJoinFailure(tx, lockout, now), now) ?? group;

  if (group.memberIds.includes(userId))
    throw new ApiError(
      409,
      'already_member',
      `user ${userId} is already a member of ledger ${group.id}`,
    );
  if (group.memberIds.length >= MAX_GROUP_MEMBER_COUNT)
    throw new ApiError(409, 'group_full', `group already has ${MAX_GROUP_MEMBER_COUNT} members`);
  await assertBelowLedgerLimit(tx, userId);
  await addMember(tx, group.id, userId, now);
  return getLedger(tx, userId, group.id);
}

/** Counts the attempt before its outcome is known, so concurrent attempts cannot exceed the limit. */
export async function joinGroup(
  { db, clock, rateLimiter }: Dependencies,
  userId: string,
  code: string,
  clientAddress: string | undefined,
): Promise<Ledger> {
  await rateLimiter.consumeAttempt(ADDRESS_FAILURE_LIMIT, clientAddress);
  let result: Ledger | ApiError | undefined;
  try {
    result = await db.transaction((tx) => attemptJoin(tx, userId, code, clock.getNow()));
  } finally {
    if (!(result instanceof ApiError))
      await rateLimiter.decrementAttemptCount(ADDRESS_FAILURE_LIMIT, clientAddress);
  }
  if (result instanceof ApiError) throw result;
  return result;
}
