import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from '@daytile/domain/currencies';
import { getHeaderUnit } from './columns';
import type { Cell } from './table';

/** Spellings besides each currency's code and symbol. The first code listed is the default. */
const CURRENCY_ALIASES: [string, CurrencyCode[]][] = [
  ['$', ['USD', 'AUD', 'CAD', 'HKD', 'SGD', 'TWD']],
  ['¥', ['JPY', 'CNY']],
  ['元', ['CNY', 'TWD']],
  ['円', ['JPY']],
  ['US$', ['USD']],
  ['AU$', ['AUD']],
  ['CA$', ['CAD']],
  ['RMB', ['CNY']],
  ['FR', ['CHF']],
  ['EURO', ['EUR']],
  ['Đ', ['VND']],
  ['WON', ['KRW']],
  ['원', ['KRW']],
  ['달러', ['USD']],
  ['엔', ['JPY']],
  ['유로', ['EUR']],
  // Korean Excel saves the won sign as byte 0x5C, which decodes to a backslash.
  ['\\', ['KRW', 'JPY']],
];

const CURRENCIES_BY_SPELLING = new Map<string, CurrencyCode[]>([
  ...CURRENCY_CODES.flatMap((code): [string, CurrencyCode[]][] => [
    [code, [code]],
    [CURRENCIES[code].symbol.toUpperCase(), [code]],
  ]),
  ...CURRENCY_ALIASES,
]);

const ISO_CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

/** Korean sheets can count in units of 1,000 or 10,000 won. */
const SCALED_UNIT = /[천만]\s*원/;

/** A shared sign such as `$` means `likelyCurrency` when that currency uses it. */
export function parseCurrency(text: string, likelyCurrency: CurrencyCode): CurrencyCode | null {
  const spelling = text.normalize('NFKC').replace(/[\s.]/g, '').toUpperCase();
  const codes = CURRENCIES_BY_SPELLING.get(spelling) ?? [];
  return codes.includes(likelyCurrency) ? likelyCurrency : (codes[0] ?? null);
}

/** The currency in a header such as `Amount ($)` or `Amount in USD`; null for an unsupported one. */
export function parseHeaderCurrency(
  header: Cell,
  ledgerCurrency: CurrencyCode,
): CurrencyCode | null {
  if (SCALED_UNIT.test(String(header))) return null;
  const code = String(header)
    .split(/[^A-Za-z]/)
    .find((word) => ISO_CURRENCY_CODES.has(word));
  if (code !== undefined) return parseCurrency(code, ledgerCurrency);
  return parseCurrency(getHeaderUnit(header), ledgerCurrency) ?? ledgerCurrency;
}
