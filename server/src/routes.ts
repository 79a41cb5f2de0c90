import type { Route } from './http/route';
import { healthRoutes } from './modules/health/routes';

export const ROUTES: readonly Route[] = [...healthRoutes];
