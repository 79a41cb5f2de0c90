import { addMonths } from 'date-fns/addMonths';

import { getDiscountPercent } from '@daytile/domain/stamps';

import type { Billing, PaidPlan, Purchase } from '@/services/billing';
import type { Services } from '@/services/services';

/** `expiry` completes the purchase as a monthly subscription that has already ended. */
export const BILLING_OUTCOMES = ['success', 'cancel', 'failure', 'expiry'] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const STORAGE_KEY = 'dev.fake-purchase';

interface FakePurchase extends Purchase {
  expiresAt: string | null;
}

/** Issues the receipts that the dev server's fake `PurchaseVerifier` accepts. */
export function createFakeBilling(
  { storage, clock, cryptography }: Pick<Services, 'storage' | 'clock' | 'cryptography'>,
  selectOutcome: () => Promise<BillingOutcome>,
): Billing {
  function createPurchase(plan: PaidPlan, isExpired: boolean): FakePurchase {
    const id = cryptography.createUuid();
    if (plan === 'lifetime' && !isExpired) {
      return { plan, receipt: `fake-receipt/lifetime/${id}`, expiresAt: null };
    }
    const expiresAt = addMonths(clock.getNow(), isExpired ? -1 : 1).toISOString();
    return { plan: 'monthly', receipt: `fake-receipt/monthly/${id}/${expiresAt}`, expiresAt };
  }

  async function findActivePurchase(): Promise<Purchase | null> {
    const purchase: FakePurchase | null = JSON.parse(
      (await storage.getItem(STORAGE_KEY)) ?? 'null',
    );
    const isExpired = purchase?.expiresAt && new Date(purchase.expiresAt) <= clock.getNow();
    return isExpired ? null : purchase;
  }

  return {
    getPrices: async () => ({
      monthly: { amount: '2900', currency: 'KRW' },
      lifetime: { amount: '39000', currency: 'KRW' },
    }),
    getPlan: async () => (await findActivePurchase())?.plan ?? null,
    async purchase(plan) {
      const outcome = await selectOutcome();
      if (outcome === 'cancel') return { status: 'cancelled' };
      if (outcome === 'failure') return { status: 'failed' };
      const purchase = createPurchase(plan, outcome === 'expiry');
      await storage.setItem(STORAGE_KEY, JSON.stringify(purchase));
      return { status: 'purchased', purchase };
    },
    restore: findActivePurchase,
    discountFor: getDiscountPercent,
  };
}
