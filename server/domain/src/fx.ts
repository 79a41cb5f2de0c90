import Big from 'big.js';
import { CURRENCY_CODES, type CurrencyCode } from './currencies';

export interface RateQuote {
  rate: string;
  fetchedAt: string;
}

/** `pair` is "USD/KRW" when one USD costs `rate` KRW. */
interface StoredRate extends RateQuote {
  pair: string;
}

/** A rate as a fraction, so that a cross rate is rounded only once. */
interface RateFraction {
  numerator: Big;
  denominator: Big;
  fetchedAt: string;
}

const DERIVED_RATE_DIGIT_COUNT = 12;

/** Enough digits for `convertAmount` to reproduce the largest amount to its minor unit. */
const IMPLIED_RATE_DIGIT_COUNT = 16;

/** Division keeps `DP` decimals; the default 20 is too few for a rate as small as 1e-14. */
const PreciseBig = Big();
PreciseBig.DP = 40;

export function formatPair(from: CurrencyCode, to: CurrencyCode): string {
  return `${from}/${to}`;
}

/** The rate that turns `amount` into `convertedAmount`, such as the sum that a card charged. */
export function getImpliedRate(amount: string, convertedAmount: string): string {
  return new PreciseBig(convertedAmount).div(amount).prec(IMPLIED_RATE_DIGIT_COUNT).toFixed();
}

/** Finds the direct or inverse rate, else a cross rate through a third currency. */
export function resolveRate(
  rates: readonly StoredRate[],
  from: CurrencyCode,
  to: CurrencyCode,
): RateQuote | null {
  const fraction = findPairRate(rates, from, to) ?? findCrossRate(rates, from, to);
  if (!fraction) return null;
  const rate = fraction.numerator.div(fraction.denominator).prec(DERIVED_RATE_DIGIT_COUNT);
  return { rate: rate.toFixed(), fetchedAt: fraction.fetchedAt };
}

function findPairRate(
  rates: readonly StoredRate[],
  from: CurrencyCode,
  to: CurrencyCode,
): RateFraction | undefined {
  const one = new PreciseBig(1);
  const direct = rates.find(({ pair }) => pair === formatPair(from, to));
  const inverse = rates.find(({ pair }) => pair === formatPair(to, from));
  return pickNewest([
    direct && {
      numerator: new PreciseBig(direct.rate),
      denominator: one,
      fetchedAt: direct.fetchedAt,
    },
    inverse && {
      numerator: one,
      denominator: new PreciseBig(inverse.rate),
      fetchedAt: inverse.fetchedAt,
    },
  ]);
}

function findCrossRate(
  rates: readonly StoredRate[],
  from: CurrencyCode,
  to: CurrencyCode,
): RateFraction | undefined {
  return pickNewest(
    CURRENCY_CODES.map((pivot) => {
      const first = findPairRate(rates, from, pivot);
      const second = findPairRate(rates, pivot, to);
      if (!first || !second) return undefined;
      return {
        numerator: first.numerator.times(second.numerator),
        denominator: first.denominator.times(second.denominator),
        fetchedAt: first.fetchedAt < second.fetchedAt ? first.fetchedAt : second.fetchedAt,
      };
    }),
  );
}

function pickNewest(fractions: (RateFraction | undefined)[]): RateFraction | undefined {
  return fractions
    .filter((fraction) => fraction !== undefined)
    .sort((left, right) => right.fetchedAt.localeCompare(left.fetchedAt))[0];
}
