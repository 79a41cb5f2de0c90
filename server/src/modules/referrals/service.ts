import { getDiscountPercent, MAX_STAMP_COUNT } from '@daytile/domain/stamps';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { referrals } from '../../db/schema/referrals';
import { users, type User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { Onboarding } from '../profile/schemas';
import { recordIdentity } from './identity-hashes';
import type { StampCard } from './schemas';

/** Returns the inviter's id, or null without a code and for a self-referral or a duplicate. */
export async function recordReferral(
  tx: Transaction,
  { keys, clock }: Pick<Dependencies, 'keys' | 'clock'>,
  invitee: User,
  { referralCode, installationId }: Onboarding,
): Promise<string | null> {
  const { isDuplicate } = await recordIdentity(tx, keys, invitee, installationId);
  if (referralCode === undefined) return null;

  const [inviter] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.referralCode, referralCode), isNull(users.deletedAt)));
  if (!inviter)
    throw new ApiError(422, 'unknown_referral_code', `referralCode ${referralCode} does not exist`);
  if (isDuplicate || inviter.id === invitee.id) return null;

  await tx.insert(referrals).values({
    inviterId: inviter.id,
    inviteeId: invitee.id,
    qualified: true,
    createdAt: clock.getNow(),
  });
  return inviter.id;
}

export async function getStampCard(
  { db, clock, config: { stampOfferEndsAt } }: Dependencies,
  { id, referralCode }: User,
): Promise<StampCard> {
  const referralCount = await db.$count(
    referrals,
    and(
      eq(referrals.inviterId, id),
      eq(referrals.qualified, true),
      lte(referrals.createdAt, stampOfferEndsAt),
    ),
  );
  const isOfferEnded = clock.getNow() > stampOfferEndsAt;
  return {
    referralCode,
    stampCount: Math.min(referralCount, MAX_STAMP_COUNT),
    discountPercent: isOfferEnded ? 0 : getDiscountPercent(referralCount),
    offerEndsAt: stampOfferEndsAt.toISOString(),
    isOfferEnded,
  };
}
