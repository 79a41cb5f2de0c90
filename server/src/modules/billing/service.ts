import { max } from 'date-fns/max';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/client';
import { purchases } from '../../db/schema/purchases';
import { users, type User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { lockUser } from '../auth/accounts';
import type { VerifiedPurchase } from './purchase-verifier';

/** `expiries` has one entry per purchase, null for a lifetime purchase. */
function derivePlan(expiries: (Date | null)[]): Pick<User, 'plan' | 'planExpiresAt'> {
  return expiries.every((expiry) => expiry !== null)
    ? { plan: 'monthly', planExpiresAt: max(expiries) }
    : { plan: 'lifetime', planExpiresAt: null };
}

/** Stores the current state of one purchase and derives the plan from all of the user's. */
export function recordPurchase(
  db: Database,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<User> {
  const { transactionId } = purchase;
  const expiresAt = purchase.product === 'monthly' ? purchase.expiresAt : null;
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const ownRows = await tx
      .insert(purchases)
      .values({ transactionId, userId, expiresAt })
      .onConflictDoUpdate({
        target: purchases.transactionId,
        set: { expiresAt },
        setWhere: eq(purchases.userId, userId),
      })
      .returning();
    if (ownRows.length === 0)
      throw new ApiError(409, 'purchase_already_claimed', 'receipt belongs to another account');

    const allRows = await tx.select().from(purchases).where(eq(purchases.userId, userId));
    const userRows = await tx
      .update(users)
      .set(derivePlan(allRows.map((row) => row.expiresAt)))
      .where(eq(users.id, userId))
      .returning();
    return getFirstRow(userRows);
  });
}

export async function claimReceipt(
  { db, purchaseVerifier }: Dependencies,
  userId: string,
  receipt: string,
): Promise<User> {
  if (!purchaseVerifier)
    throw new ApiError(501, 'purchases_unavailable', 'server has no PurchaseVerifier');
  const purchase = await purchaseVerifier.verifyReceipt(receipt);
  if (!purchase) throw new ApiError(422, 'invalid_receipt', 'store did not confirm receipt');
  return recordPurchase(db, userId, purchase);
}
