import type { Clock } from '@daytile/domain/clock';
import type { CurrencyCode } from '@daytile/domain/currencies';
import { formatPair, type RateQuote, resolveRate } from '@daytile/domain/fx';

import { type ApiClient, readData } from '@/api/client';
import type { FxRate, Ledger } from '@/api/types';

import type { AccountState, AccountStore } from './account-state';
import { type JsonStorage, readOptional } from './json-storage';
import { coalesceRuns } from './tasks';

const RATES_KEY = 'rates';
const TYPED_RATES_KEY = 'typed-rates';

export interface LedgerRate extends RateQuote {
  isTyped: boolean;
}

export interface RateCache {
  refresh(): Promise<void>;
  rememberTypedRate(ledger: Ledger, currency: CurrencyCode, rate: string): Promise<void>;
}

function getTypedRateKey(ledger: Ledger, currency: CurrencyCode): string {
  return `${ledger.id}/${formatPair(currency, ledger.currency)}`;
}

/** The rate from `currency` to the ledger's. A typed rate applies until the server has a newer one. */
export function findLedgerRate(
  { rates, typedRates }: Pick<AccountState, 'rates' | 'typedRates'>,
  ledger: Ledger,
  currency: CurrencyCode,
): LedgerRate | null {
  if (currency === ledger.currency)
    return { rate: '1', fetchedAt: ledger.createdAt, isTyped: false };
  const serverRate = resolveRate(rates, currency, ledger.currency);
  const typedRate = typedRates[getTypedRateKey(ledger, currency)];
  if (typedRate && (!serverRate || serverRate.fetchedAt <= typedRate.fetchedAt)) {
    return { ...typedRate, isTyped: true };
  }
  return serverRate && { ...serverRate, isTyped: false };
}

export async function openRateCache(
  storage: JsonStorage,
  store: AccountStore,
  client: ApiClient,
  clock: Clock,
): Promise<RateCache> {
  store.setState({
    rates: (await readOptional<FxRate[]>(storage, RATES_KEY)) ?? [],
    typedRates: (await readOptional<AccountState['typedRates']>(storage, TYPED_RATES_KEY)) ?? {},
  });

  return {
    refresh: coalesceRuns(async () => {
      const { rates } = await readData(client.GET('/fx'));
      if (JSON.stringify(rates) === JSON.stringify(store.getState().rates)) return;
      await storage.write(RATES_KEY, rates);
      store.setState({ rates });
    }),

    async rememberTypedRate(ledger, currency, rate) {
      const typedRates = {
        ...store.getState().typedRates,
        [getTypedRateKey(ledger, currency)]: { rate, fetchedAt: clock.getNow().toISOString() },
      };
      await storage.write(TYPED_RATES_KEY, typedRates);
      store.setState({ typedRates });
    },
  };
}
