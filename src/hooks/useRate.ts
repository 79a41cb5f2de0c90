import type { CurrencyCode } from '@daytile/domain/currencies';
import { useEffect, useMemo } from 'react';

import { findLedgerRate, type LedgerRate } from '@/sync/rate-cache';

import { useAccount } from './useAccount';
import { useAccountState } from './useAccountState';
import { useLedger } from './useLedger';

/** The cached rate into the ledger's currency, refreshed in the background. Null means "rate pending". */
export function useRate(ledgerId: string, currency: CurrencyCode): LedgerRate | null {
  const { context, engine } = useAccount();
  const ledger = useLedger(ledgerId);
  const rates = useAccountState((state) => state.rates);
  const typedRates = useAccountState((state) => state.typedRates);
  const isForeign = ledger !== null && ledger.currency !== currency;

  useEffect(() => {
    if (isForeign) context.rateCache.refresh().catch(engine.handleBackgroundError);
  }, [context, engine, isForeign]);

  return useMemo(
    () => ledger && findLedgerRate({ rates, typedRates }, ledger, currency),
    [rates, typedRates, ledger, currency],
  );
}
