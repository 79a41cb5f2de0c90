import { getDiscountPercent } from '@daytile/domain/stamps';

import type { Billing } from '../billing';

/** The binding of a build that is connected to no store. */
export const unavailableBilling: Billing = {
  getPrices: async () => null,
  getPlan: async () => null,
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => null,
  discountFor: getDiscountPercent,
};
