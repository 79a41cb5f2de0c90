import { randomInt } from 'node:crypto';
import { TRIAL_DAY_COUNT } from '@daytile/domain/access';
import { REFERRAL_CODE_LENGTH } from '@daytile/domain/stamps';
import { addHours } from 'date-fns/addHours';
import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { users, type User } from '../../db/schema/users';
import { ApiError } from '../../http/api-error';

/** Omits 0, 1, I and O, which are easy to misread. */
const REFERRAL_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export interface Identity {
  authProvider: User['authProvider'];
  subject: string;
}

interface NewAccount extends Identity {
  email: string | null;
  passwordHash?: string;
}

function createReferralCode(): string {
  return Array.from({ length: REFERRAL_CODE_LENGTH }, () =>
    REFERRAL_CODE_ALPHABET.charAt(randomInt(REFERRAL_CODE_ALPHABET.length)),
  ).join('');
}

export async function findUserByIdentity(
  executor: Executor,
  { authProvider, subject }: Identity,
): Promise<User | undefined> {
  const [user] = await executor
    .select()
    .from(users)
    .where(and(eq(users.authProvider, authProvider), eq(users.subject, subject)));
  return user;
}

/** Creates the profile and starts the trial, unless the identity already has an account. */
export async function findOrCreateUser(
  executor: Executor,
  account: NewAccount,
  now: Date,
): Promise<{ user: User; isCreated: boolean }> {
  const existingUser = await findUserByIdentity(executor, account);
  if (existingUser) return { user: existingUser, isCreated: false };
  const [user] = await executor
    .insert(users)
    .values({
      ...account,
      referralCode: createReferralCode(),
      // Hours, because a calendar day in the server's time zone can have 23 or 25.
      trialEndsAt: addHours(now, TRIAL_DAY_COUNT * 24),
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  // No row means a concurrent sign-up of this identity, or a referral code that is taken.
  return user ? { user, isCreated: true } : findOrCreateUser(executor, account, now);
}

/** Serialises changes to one account. The lock mode does not block rows that reference the user. */
export async function lockUser(tx: Transaction, userId: string): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user || user.deletedAt)
    throw new ApiError(401, 'unauthenticated', `user ${userId} has been deleted`);
  return user;
}
