import { z } from 'zod';
import type { PurchaseVerifier } from '../src/modules/billing/purchase-verifier';

const transactionId = z.string().regex(/^[\w-]{1,100}$/);

const receiptSchema = z.discriminatedUnion('product', [
  z.object({ product: z.literal('lifetime'), transactionId }),
  z.object({ product: z.literal('monthly'), transactionId, expiresAt: z.coerce.date() }),
]);

/** Accepts `fake-receipt/lifetime/<id>` and `fake-receipt/monthly/<id>/<ISO expiry>`. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt(receipt) {
    const [prefix, product, transactionId, expiresAt] = receipt.split('/');
    const { data } = receiptSchema.safeParse({ product, transactionId, expiresAt });
    return Promise.resolve(prefix === 'fake-receipt' && data ? data : null);
  },
};
