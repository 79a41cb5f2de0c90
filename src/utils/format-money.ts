import { CURRENCIES, type CurrencyCode } from '@daytile/domain/currencies';
import { roundAmount } from '@daytile/domain/money';
import type { Language } from '@/i18n/language';

export interface NumberSeparators {
  decimal: string;
  group: string;
}

export const DEFAULT_SEPARATORS: NumberSeparators = { decimal: '.', group: ',' };

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';

/** Ascending; `exponent` is the power of ten that the suffix stands for. */
const COMPACT_UNITS: Record<Language, { exponent: number; suffix: string }[]> = {
  en: [
    { exponent: 3, suffix: 'k' },
    { exponent: 6, suffix: 'M' },
    { exponent: 9, suffix: 'B' },
    { exponent: 12, suffix: 'T' },
  ],
  ko: [
    { exponent: 3, suffix: '천' },
    { exponent: 4, suffix: '만' },
    { exponent: 8, suffix: '억' },
    { exponent: 12, suffix: '조' },
  ],
};

/** Groups the digits of `decimal` and keeps its fraction as given, a trailing separator included. */
export function formatDecimal(decimal: string, separators: NumberSeparators): string {
  const [integerDigits = '', fractionDigits] = decimal.split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, separators.group);
  return fractionDigits === undefined
    ? groupedDigits
    : groupedDigits + separators.decimal + fractionDigits;
}

/** `prefix` is the minus sign, if any, and the currency sign. */
export function formatMoneyParts(
  amount: string,
  currency: CurrencyCode,
  separators: NumberSeparators,
): { prefix: string; digits: string } {
  const { symbol } = CURRENCIES[currency];
  const isNegative = amount.startsWith('-');
  const spacing = /[a-z]$/i.test(symbol) ? NO_BREAK_SPACE : '';
  return {
    prefix: (isNegative ? MINUS_SIGN : '') + symbol + spacing,
    digits: formatDecimal(roundAmount(amount.replace('-', ''), currency), separators),
  };
}

export function formatMoney(
  amount: string,
  currency: CurrencyCode,
  separators: NumberSeparators,
): string {
  const { prefix, digits } = formatMoneyParts(amount, currency, separators);
  return prefix + digits;
}

/** One decimal below 10 and none from there on: 4.5, 12, 862. */
function roundCompactValue(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** An approximation of a non-negative `amount` without a currency sign, such as 12k or 1.2만. */
export function formatCompactAmount(
  amount: string,
  language: Language,
  separators: NumberSeparators,
): string {
  const value = Number(amount);
  let unit = { exponent: 0, suffix: '' };
  for (const nextUnit of COMPACT_UNITS[language]) {
    const roundedValue = roundCompactValue(value / 10 ** unit.exponent);
    if (roundedValue < 10 ** (nextUnit.exponent - unit.exponent)) break;
    unit = nextUnit;
  }
  const compactValue = value < 1 ? value : roundCompactValue(value / 10 ** unit.exponent);
  return String(compactValue).replace('.', separators.decimal) + unit.suffix;
}
