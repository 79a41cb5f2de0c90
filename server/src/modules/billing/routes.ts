import { z } from 'zod';
import { defineRoute } from '../../http/route';
import { serializeProfile, profileSchema } from '../profile/schemas';
import { claimReceipt } from './service';

const billingStatusSchema = profileSchema
  .pick({ plan: true, trialEndsAt: true, planExpiresAt: true })
  .extend({ canPurchase: z.boolean() })
  .meta({ id: 'BillingStatus' });

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/billing',
    operationId: 'getBillingStatus',
    summary: 'Get the plan and whether the server can verify purchases',
    response: billingStatusSchema,
    handle({ user, dependencies: { clock, purchaseVerifier } }) {
      const { plan, trialEndsAt, planExpiresAt } = serializeProfile(user, clock.getNow());
      return { plan, trialEndsAt, planExpiresAt, canPurchase: purchaseVerifier !== null };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/billing/purchases',
    operationId: 'claimPurchase',
    summary: 'Verify the receipt of a new, renewed or restored purchase and grant its plan',
    body: z.object({ receipt: z.string().min(1) }),
    response: profileSchema,
    errors: {
      409: ['purchase_already_claimed'],
      422: ['invalid_receipt'],
      501: ['purchases_unavailable'],
    },
    async handle({ user, body, dependencies }) {
      const updatedUser = await claimReceipt(dependencies, user.id, body.receipt);
      return serializeProfile(updatedUser, dependencies.clock.getNow());
    },
  }),
];
