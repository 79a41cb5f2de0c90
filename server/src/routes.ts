import type { Route } from './http/route';
import { authRoutes } from './modules/auth/routes';
import { billingRoutes } from './modules/billing/routes';
import { healthRoutes } from './modules/health/routes';
import { profileRoutes } from './modules/profile/routes';
import { referralRoutes } from './modules/referrals/routes';

export const ROUTES: readonly Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...billingRoutes,
  ...referralRoutes,
];
