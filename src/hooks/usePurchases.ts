import { useState } from 'react';
import { readData } from '@/api/client';
import type { PaidPlan, Purchase } from '@/services/billing';
import { useApi } from './useApi';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useSession } from './useSession';

export type PurchaseOutcome =
  'granted' | 'expired' | 'cancelled' | 'failed' | 'unavailable' | 'nothingToRestore';

interface Purchases {
  outcome: PurchaseOutcome | null;
  purchase: AsyncAction<[PaidPlan]>;
  restoration: AsyncAction<[]>;
}

export function usePurchases(): Purchases {
  const { billing } = useServices();
  const { client } = useApi();
  const refreshProfile = useSession((session) => session.refreshProfile);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  async function claimPurchase({ receipt }: Purchase): Promise<PurchaseOutcome> {
    const { plan } = await readData(client.POST('/billing/purchases', { body: { receipt } }));
    await refreshProfile();
    return plan === 'monthly' || plan === 'lifetime' ? 'granted' : 'expired';
  }

  const purchase = useAsyncAction(async (plan: PaidPlan) => {
    setOutcome(null);
    const result = await billing.purchase(plan);
    setOutcome(
      result.status === 'purchased' ? await claimPurchase(result.purchase) : result.status,
    );
  });

  const restoration = useAsyncAction(async () => {
    setOutcome(null);
    purchase.clearError();
    const restoredPurchase = await billing.restore();
    setOutcome(restoredPurchase ? await claimPurchase(restoredPurchase) : 'nothingToRestore');
  });

  return { outcome, purchase, restoration };
}
