export type PlanGrant = { product: 'lifetime' } | { product: 'monthly'; expiresAt: Date };

/** `transactionId` stays the same across the renewals of one subscription. */
export type VerifiedPurchase = PlanGrant & { transactionId: string };

export interface PurchaseVerifier {
  /** Resolves to null when the store does not confirm `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
