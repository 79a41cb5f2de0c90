import type { CurrencyCode } from '@daytile/domain/currencies';
import { formatPair, resolveRate } from '@daytile/domain/fx';
import { convertAmount } from '@daytile/domain/money';
import type { Executor } from '../../db/client';
import { formatTimestamp } from '../../db/columns';
import { fxRates } from '../../db/schema/fx-rates';
import type { FxRate } from './schemas';

/** Returns "1" for equal currencies, and null when no rate can be derived. */
export type RateLookup = (from: CurrencyCode, to: CurrencyCode) => string | null;

export interface Conversion {
  fxRate: string | null;
  amountInLedgerCurrency: string | null;
}

export function listRates(executor: Executor): Promise<FxRate[]> {
  return executor
    .select({
      pair: fxRates.pair,
      rate: fxRates.rate,
      fetchedAt: formatTimestamp(fxRates.fetchedAt),
    })
    .from(fxRates)
    .orderBy(fxRates.pair);
}

/** Derives each pair once, since a batch asks for the same pair many times. */
export function createRateLookup(rates: readonly FxRate[]): RateLookup {
  const ratesByPair = new Map<string, string | null>();
  return (from, to) => {
    if (from === to) return '1';
    const pair = formatPair(from, to);
    if (!ratesByPair.has(pair)) ratesByPair.set(pair, resolveRate(rates, from, to)?.rate ?? null);
    return ratesByPair.get(pair) ?? null;
  };
}

export async function loadRateLookup(executor: Executor): Promise<RateLookup> {
  return createRateLookup(await listRates(executor));
}

export function createConversion(
  amount: string,
  fxRate: string | null,
  ledgerCurrency: CurrencyCode,
): Conversion {
  return {
    fxRate,
    amountInLedgerCurrency: fxRate === null ? null : convertAmount(amount, fxRate, ledgerCurrency),
  };
}
