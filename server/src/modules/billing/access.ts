import { canAcceptCreation, type Entitlement } from '@daytile/domain/access';
import type { User } from '../../db/schema/users';
import { ApiError } from '../../http/api-error';

export function getEntitlement({ plan, trialEndsAt, planExpiresAt }: User): Entitlement {
  return {
    plan,
    trialEndsAt: trialEndsAt.toISOString(),
    planExpiresAt: planExpiresAt?.toISOString() ?? null,
  };
}

/** Throws 402 `access_expired`. `createdAt` is when the device saved a row that it queued offline. */
export function assertCanCreate(user: User, now: Date, createdAt: Date = now): void {
  if (!canAcceptCreation(getEntitlement(user), createdAt, now))
    throw new ApiError(402, 'access_expired', `user ${user.id} has no active trial or plan`);
}
