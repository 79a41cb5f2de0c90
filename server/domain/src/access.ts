import { millisecondsInDay } from 'date-fns/constants';

export const PLANS = ['trial', 'monthly', 'lifetime', 'expired'] as const;

export type Plan = (typeof PLANS)[number];

export const TRIAL_DAY_COUNT = 7;

/** How long after expiry the server accepts a row that was saved offline before it. */
const OFFLINE_GRACE_DAY_COUNT = 30;

export interface Entitlement {
  plan: Plan;
  trialEndsAt: string;
  planExpiresAt: string | null;
}

export function getAccessEndMs({ plan, trialEndsAt, planExpiresAt }: Entitlement): number {
  if (plan === 'lifetime') return Infinity;
  return Math.max(Date.parse(trialEndsAt), Date.parse(planExpiresAt ?? trialEndsAt));
}

/** The plan in force at `now`; the stored `plan` can be older than its end date. */
export function getEffectivePlan(entitlement: Entitlement, now: Date): Plan {
  if (entitlement.plan === 'lifetime') return 'lifetime';
  if (entitlement.planExpiresAt !== null && now < new Date(entitlement.planExpiresAt))
    return 'monthly';
  return now < new Date(entitlement.trialEndsAt) ? 'trial' : 'expired';
}

export function hasAccess(entitlement: Entitlement, now: Date): boolean {
  return getEffectivePlan(entitlement, now) !== 'expired';
}

/** Whether the server accepts, at `now`, a row that a device saved at `createdAt`. */
export function canAcceptCreation(entitlement: Entitlement, createdAt: Date, now: Date): boolean {
  const graceEndMs = getAccessEndMs(entitlement) + OFFLINE_GRACE_DAY_COUNT * millisecondsInDay;
  return (
    hasAccess(entitlement, now) || (hasAccess(entitlement, createdAt) && now.getTime() < graceEndMs)
  );
}

/** A started day counts; a device clock behind the server's cannot show more than the whole trial. */
export function getTrialDaysLeft({ trialEndsAt }: Entitlement, now: Date): number {
  const dayCount = Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / millisecondsInDay);
  return Math.min(Math.max(dayCount, 0), TRIAL_DAY_COUNT);
}
