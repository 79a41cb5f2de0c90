import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/client';
import { users, type User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { lockUser } from '../auth/accounts';
import { recordReferral } from '../referrals/service';
import { formatProfile, type Onboarding, type Profile, type ProfileChanges } from './schemas';

async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: Partial<User>,
): Promise<User> {
  return getFirstRow(
    await transaction.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
}

export function completeOnboarding(
  dependencies: Pick<Dependencies, 'db' | 'clock' | 'keys'>,
  userId: string,
  onboarding: Onboarding,
): Promise<Profile> {
  const { displayName, defaultCurrency, timeZone } = onboarding;
  const now = dependencies.clock.getNow();
  return dependencies.db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.onboardedAt) return formatProfile(user, now);

    const referredBy = await recordReferral(transaction, dependencies, user, onboarding);
    const changes = { displayName, defaultCurrency, timeZone, referredBy, onboardedAt: now };
    const onboardedUser = await updateUser(transaction, userId, changes);
    return formatProfile(onboardedUser, now);
  });
}

export function updateProfile(
  { db, clock }: Dependencies,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const isEmpty = Object.keys(changes).length === 0;
    const updatedUser = isEmpty ? user : await updateUser(transaction, userId, changes);
    return formatProfile(updatedUser, clock.getNow());
  });
}
