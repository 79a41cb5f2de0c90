export const CURRENCY_CODES = [
  'KRW',
  'USD',
  'EUR',
  'JPY',
  'CNY',
  'GBP',
  'AUD',
  'CAD',
  'CHF',
  'HKD',
  'SGD',
  'TWD',
  'THB',
  'VND',
  'PHP',
  'IDR',
] as const;

export type CurrencyCode = (typeof CURRENCY_CODES)[number];

interface CurrencyDefinition {
  symbol: string;
  decimalCount: 0 | 2;
}

/** `Intl` is not used: its decimal counts and symbols differ between Hermes on iOS and Android. */
export const CURRENCIES: Record<CurrencyCode, CurrencyDefinition> = {
  KRW: { symbol: '₩', decimalCount: 0 },
  USD: { symbol: '$', decimalCount: 2 },
  EUR: { symbol: '€', decimalCount: 2 },
  JPY: { symbol: '¥', decimalCount: 0 },
  CNY: { symbol: 'CN¥', decimalCount: 2 },
  GBP: { symbol: '£', decimalCount: 2 },
  AUD: { symbol: 'A$', decimalCount: 2 },
  CAD: { symbol: 'C$', decimalCount: 2 },
  CHF: { symbol: 'CHF', decimalCount: 2 },
  HKD: { symbol: 'HK$', decimalCount: 2 },
  SGD: { symbol: 'S$', decimalCount: 2 },
  TWD: { symbol: 'NT$', decimalCount: 2 },
  THB: { symbol: '฿', decimalCount: 2 },
  VND: { symbol: '₫', decimalCount: 0 },
  PHP: { symbol: '₱', decimalCount: 2 },
  IDR: { symbol: 'Rp', decimalCount: 0 },
};

export function isCurrencyCode(value: string): value is CurrencyCode {
  return CURRENCY_CODES.some((code) => code === value);
}
