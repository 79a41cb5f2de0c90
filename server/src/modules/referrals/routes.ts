import { defineRoute } from '../../http/route';
import { stampCardSchema } from './schemas';
import { getStampCard } from './service';

export const referralRoutes = [
  defineRoute({
    method: 'get',
    path: '/referrals',
    operationId: 'getStampCard',
    summary: 'Get the referral code, the stamps and the lifetime discount',
    response: stampCardSchema,
    handle: ({ user, dependencies }) => getStampCard(dependencies, user),
  }),
];
