import Big from 'big.js';
import { CURRENCIES, type CurrencyCode } from './currencies';
import { MAX_AMOUNT } from './limits';

export type AmountErrorCode = 'amount_range' | 'amount_precision';

/** Rounds half-up and prints exactly the currency's decimals, the canonical form of an amount. */
export function roundAmount(amount: string | Big, currency: CurrencyCode): string {
  return new Big(amount).toFixed(CURRENCIES[currency].decimalCount, Big.roundHalfUp);
}

export function findAmountError(amount: string, currency: CurrencyCode): AmountErrorCode | null {
  const value = new Big(amount);
  if (value.lte(0) || value.gt(MAX_AMOUNT)) return 'amount_range';
  if (!value.eq(roundAmount(value, currency))) return 'amount_precision';
  return null;
}

export function convertAmount(amount: string, rate: string, targetCurrency: CurrencyCode): string {
  return roundAmount(new Big(amount).times(rate), targetCurrency);
}

/**
 * `amount` has at most the currency's decimals. Totals are summed in minor units because BigInt
 * addition is much faster than big.js on Hermes.
 */
export function toMinorUnits(amount: string, currency: CurrencyCode): bigint {
  const { decimalCount } = CURRENCIES[currency];
  const pointIndex = amount.indexOf('.');
  if (pointIndex === -1) return BigInt(amount + '0'.repeat(decimalCount));
  const fractionDigits = amount.slice(pointIndex + 1).padEnd(decimalCount, '0');
  return BigInt(amount.slice(0, pointIndex) + fractionDigits.slice(0, decimalCount));
}

export function fromMinorUnits(minorUnits: bigint, currency: CurrencyCode): string {
  const { decimalCount } = CURRENCIES[currency];
  return new Big(`${minorUnits}e-${decimalCount}`).toFixed(decimalCount);
}

export function sumAmounts(amounts: readonly string[], currency: CurrencyCode): string {
  const total = amounts.reduce((sum, amount) => sum + toMinorUnits(amount, currency), 0n);
  return fromMinorUnits(total, currency);
}
