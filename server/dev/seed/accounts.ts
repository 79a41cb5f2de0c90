import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../src/db/client';
import { type User, users } from '../../src/db/schema/users';
import type { Dependencies } from '../../src/dependencies';
import { signUpWithEmail } from '../../src/modules/auth/email';
import { completeOnboarding } from '../../src/modules/profile/service';
import { SEED_PASSWORD } from './logins';

const INVITEE_NAMES = ['Sora', 'Dami', 'Theo'];

interface Account {
  email: string;
  displayName: string;
  referralCode?: string;
}

export async function createAccount(
  dependencies: Dependencies,
  { email, displayName, referralCode }: Account,
  createdAt: Date,
): Promise<User> {
  const pastDependencies = { ...dependencies, clock: { getNow: () => createdAt } };
  const user = await signUpWithEmail(pastDependencies, { email, password: SEED_PASSWORD });
  await completeOnboarding(pastDependencies, user.id, {
    displayName,
    referralCode,
    defaultCurrency: 'KRW',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  return user;
}

/** No service moves a trial, and the sample accounts are older than one. */
export async function setTrialEnd(
  { db }: Dependencies,
  user: User,
  trialEndsAt: Date,
): Promise<User> {
  return getFirstRow(
    await db.update(users).set({ trialEndsAt }).where(eq(users.id, user.id)).returning(),
  );
}

/** Dated before the end of the stamp offer, so that each one counts. */
export async function createInvitees(
  dependencies: Dependencies,
  { referralCode }: User,
): Promise<void> {
  const createdAt = subDays(
    min([dependencies.clock.getNow(), dependencies.config.stampOfferEndsAt]),
    1,
  );
  await Promise.all(
    INVITEE_NAMES.map((displayName) => {
      const email = `${displayName.toLowerCase()}@example.com`;
      return createAccount(dependencies, { email, displayName, referralCode }, createdAt);
    }),
  );
}
