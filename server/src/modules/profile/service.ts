import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/client';
import { users, type User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { lockUser } from '../auth/accounts';
import { lockLedgersOfParticipant } from '../ledgers/lock';
import { changeEmptyPersonalLedgerCurrency, createPersonalLedger } from '../ledgers/service';
import { recordReferral } from '../referrals/service';
import { serializeProfile, type Onboarding, type Profile, type ProfileChanges } from './schemas';

async function updateUser(tx: Transaction, userId: string, changes: Partial<User>): Promise<User> {
  return getFirstRow(await tx.update(users).set(changes).where(eq(users.id, userId)).returning());
}

export function completeOnboarding(
  dependencies: Pick<Dependencies, 'db' | 'clock' | 'keys'>,
  userId: string,
  onboarding: Onboarding,
): Promise<Profile> {
  const { displayName, defaultCurrency, timeZone } = onboarding;
  const now = dependencies.clock.getNow();
  return dependencies.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    if (user.onboardedAt) return serializeProfile(user, now);

    const referredBy = await recordReferral(tx, dependencies, user, onboarding);
    const changes = { displayName, defaultCurrency, timeZone, referredBy, onboardedAt: now };
    const onboardedUser = await updateUser(tx, userId, changes);
    await createPersonalLedger(tx, userId, defaultCurrency, now);
    return serializeProfile(onboardedUser, now);
  });
}

export function updateProfile(
  { db, clock }: Dependencies,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  return db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const {
      displayName = user.displayName,
      defaultCurrency = user.defaultCurrency,
      timeZone = user.timeZone,
    } = changes;
    // Raises each ledger's version, so that the other members fetch the new name.
    if (displayName !== user.displayName) await lockLedgersOfParticipant(tx, userId);
    if (defaultCurrency !== user.defaultCurrency)
      await changeEmptyPersonalLedgerCurrency(tx, userId, defaultCurrency);
    const fields = { displayName, defaultCurrency, timeZone };
    return serializeProfile(await updateUser(tx, userId, fields), clock.getNow());
  });
}
