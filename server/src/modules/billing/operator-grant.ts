import { eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { users, type User } from '../../db/schema/users';
import type { PlanGrant } from './purchase-verifier';
import { recordPurchase } from './service';

/** `account` is an email address, a referral code or a user id. A new grant replaces the last. */
export async function grantPlan(db: Database, account: string, grant: PlanGrant): Promise<User> {
  const matches = await db
    .select()
    .from(users)
    .where(
      or(
        eq(users.email, account.toLowerCase()),
        eq(users.referralCode, account.toUpperCase()),
        eq(sql`${users.id}::text`, account),
      ),
    );
  const [user] = matches;
  if (!user) throw new Error(`no account matches ${account}`);
  if (matches.length > 1) {
    const choices = matches.map(({ id, authProvider }) => `${id} (${authProvider})`);
    throw new Error(`${account} matches several accounts; pass one id: ${choices.join(', ')}`);
  }
  return recordPurchase(db, user.id, { ...grant, transactionId: `operator:${user.id}` });
}
