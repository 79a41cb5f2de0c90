import { getEffectivePlan, PLANS } from '@daytile/domain/access';
import { currencySchema, displayNameSchema, referralCodeSchema } from '@daytile/domain/fields';
import { z } from 'zod';
import { AUTH_PROVIDERS, type User } from '../../db/schema/users';
import { getEntitlement } from '../billing/access';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');

export const profileSchema = z
  .object({
    id: z.uuid(),
    authProvider: z.enum(AUTH_PROVIDERS),
    email: z.string().nullable(),
    displayName: z.string().nullable(),
    defaultCurrency: currencySchema,
    timeZone: z.string(),
    referralCode: z.string(),
    referredBy: z.uuid().nullable(),
    trialEndsAt: z.iso.datetime(),
    plan: z.enum(PLANS),
    planExpiresAt: z.iso.datetime().nullable(),
    onboardedAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Profile' });

export type Profile = z.output<typeof profileSchema>;

const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  defaultCurrency: currencySchema,
  timeZone: timeZoneSchema,
});

export const profileChangesSchema = profileFieldsSchema.partial();

export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const onboardingSchema = profileFieldsSchema.extend({
  referralCode: referralCodeSchema.optional(),
  installationId: z.string().min(1).max(128).optional(),
});

export type Onboarding = z.output<typeof onboardingSchema>;

export function serializeProfile(user: User, now: Date): Profile {
  const entitlement = getEntitlement(user);
  return {
    id: user.id,
    authProvider: user.authProvider,
    email: user.email,
    displayName: user.displayName,
    defaultCurrency: user.defaultCurrency,
    timeZone: user.timeZone,
    referralCode: user.referralCode,
    referredBy: user.referredBy,
    ...entitlement,
    plan: getEffectivePlan(entitlement, now),
    onboardedAt: user.onboardedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
