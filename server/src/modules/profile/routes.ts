import { defineRoute } from '../../http/route';
import { deleteAccount } from './account-deletion';
import { serializeProfile, onboardingSchema, profileChangesSchema, profileSchema } from './schemas';
import { completeOnboarding, updateProfile } from './service';

export const profileRoutes = [
  defineRoute({
    method: 'get',
    path: '/profile',
    operationId: 'getProfile',
    summary: 'Get the profile of the signed-in user',
    response: profileSchema,
    handle: ({ user, dependencies }) => serializeProfile(user, dependencies.clock.getNow()),
  }),
  defineRoute({
    method: 'patch',
    path: '/profile',
    operationId: 'updateProfile',
    summary: 'Change the display name, default currency or time zone',
    body: profileChangesSchema,
    response: profileSchema,
    handle: ({ user, body, dependencies }) => updateProfile(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/profile',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its personal ledger, media and memberships',
    handle: ({ user, dependencies }) => deleteAccount(dependencies, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/profile/onboarding',
    operationId: 'completeOnboarding',
    summary: 'Complete the profile and create the personal ledger; a repeat changes nothing',
    body: onboardingSchema,
    response: profileSchema,
    errors: { 422: ['unknown_referral_code'] },
    handle: ({ user, body, dependencies }) => completeOnboarding(dependencies, user.id, body),
  }),
];
