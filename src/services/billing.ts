import type { CurrencyCode } from '@daytile/domain/currencies';

export type PaidPlan = 'monthly' | 'lifetime';

export interface Price {
  amount: string;
  currency: CurrencyCode;
}

/** The store's proof of purchase. Only the server's verification of `receipt` grants the plan. */
export interface Purchase {
  plan: PaidPlan;
  receipt: string;
}

type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' | 'failed' | 'unavailable' };

export interface Billing {
  /** Null when no store is bound, so nothing can be purchased. */
  getPrices(): Promise<Record<PaidPlan, Price> | null>;
  /** The plan that the store account holds, which the server may not have verified yet. */
  getPlan(): Promise<PaidPlan | null>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  /** Null when the store account holds no purchase. Rejects when the store is unreachable. */
  restore(): Promise<Purchase | null>;
  /** The percentage off the lifetime price. */
  discountFor(stampCount: number): number;
}
