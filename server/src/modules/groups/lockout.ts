import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { joinLockouts } from '../../db/schema/groups';
import { ApiError } from '../../http/api-error';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MINUTES = 10;
const LOCK_DURATION_MINUTES = 15;

type JoinLockout = typeof joinLockouts.$inferSelect;

/** The caller holds the lock on the user's row, so concurrent attempts are counted one by one. */
export async function getJoinLockout(tx: Transaction, userId: string): Promise<JoinLockout> {
  const [lockout] = await tx.select().from(joinLockouts).where(eq(joinLockouts.userId, userId));
  return lockout ?? { userId, failureTimes: [], lockedUntil: null };
}

export function findLockoutError({ lockedUntil }: JoinLockout, now: Date): ApiError | undefined {
  if (lockedUntil === null || now >= lockedUntil) return undefined;
  const retryAfterSec = differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' });
  return new ApiError(
    429,
    'join_locked',
    `joining is locked for ${retryAfterSec} s`,
    retryAfterSec,
  );
}

export async function recordJoinFailure(
  tx: Transaction,
  lockout: JoinLockout,
  now: Date,
): Promise<JoinLockout> {
  const windowStart = subMinutes(now, FAILURE_WINDOW_MINUTES);
  const failureTimes = [...lockout.failureTimes.filter((time) => time > windowStart), now];
  const lockedUntil =
    failureTimes.length >= MAX_FAILURE_COUNT ? addMinutes(now, LOCK_DURATION_MINUTES) : null;
  const updatedLockout = { ...lockout, failureTimes, lockedUntil };
  await tx
    .insert(joinLockouts)
    .values(updatedLockout)
    .onConflictDoUpdate({ target: joinLockouts.userId, set: { failureTimes, lockedUntil } });
  return updatedLockout;
}
