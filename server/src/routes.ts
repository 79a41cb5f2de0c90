import type { Route } from './http/route';
import { authRoutes } from './modules/auth/routes';
import { billingRoutes } from './modules/billing/routes';
import { budgetRoutes } from './modules/budgets/routes';
import { categoryRoutes } from './modules/categories/routes';
import { changeRoutes } from './modules/changes/routes';
import { dayCoverRoutes } from './modules/day-covers/routes';
import { expenseRoutes } from './modules/expenses/routes';
import { exportRoutes } from './modules/exports/routes';
import { fxRoutes } from './modules/fx/routes';
import { groupRoutes } from './modules/groups/routes';
import { healthRoutes } from './modules/health/routes';
import { importRoutes } from './modules/imports/routes';
import { ledgerRoutes } from './modules/ledgers/routes';
import { mediaRoutes } from './modules/media/routes';
import { profileRoutes } from './modules/profile/routes';
import { recurringRoutes } from './modules/recurring/routes';
import { referralRoutes } from './modules/referrals/routes';
import { settlementRoutes } from './modules/settlements/routes';

export const ROUTES: readonly Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...billingRoutes,
  ...referralRoutes,
  ...ledgerRoutes,
  ...groupRoutes,
  ...changeRoutes,
  ...expenseRoutes,
  ...categoryRoutes,
  ...recurringRoutes,
  ...dayCoverRoutes,
  ...budgetRoutes,
  ...settlementRoutes,
  ...fxRoutes,
  ...mediaRoutes,
  ...importRoutes,
  ...exportRoutes,
];
