import type { Ledger, Recurring } from '@/api/types';
import { findLedgerRate } from '@/sync/rate-cache';
import { getMonthlyRuleTotal, type MonthlyRuleTotal } from '@/utils/recurring-rules';

import { useAccountState } from './useAccountState';
import { useRate } from './useRate';

export function useMonthlyRuleTotal(ledger: Ledger, rules: readonly Recurring[]): MonthlyRuleTotal {
  const rates = useAccountState((state) => state.rates);
  const typedRates = useAccountState((state) => state.typedRates);
  // Asking for any foreign rate refreshes the whole table.
  useRate(
    ledger.id,
    rules.find(({ currency }) => currency !== ledger.currency)?.currency ?? ledger.currency,
  );

  return getMonthlyRuleTotal(
    rules,
    ledger.currency,
    (currency) => findLedgerRate({ rates, typedRates }, ledger, currency)?.rate ?? null,
  );
}
