import type { CurrencyCode } from '@daytile/domain/currencies';
import { rateSchema } from '@daytile/domain/fields';
import { getImpliedRate } from '@daytile/domain/fx';
import { MAX_EXPENSE_DATE, MIN_EXPENSE_DATE } from '@daytile/domain/limits';
import { convertAmount, findAmountError, roundAmount } from '@daytile/domain/money';
import { resolveAmount } from './amounts';
import { getHeaderUnit, normalizeLabel } from './columns';
import type { Conventions } from './conventions';
import { parseCurrency } from './currencies';
import type { Layout } from './layout';
import type { SkipReason } from './skip-reasons';
import type { SourceRow } from './source-rows';

/** An expense as the file states it, before it is matched with a ledger's categories and members. */
export interface ExpenseRecord {
  date: string;
  amount: string;
  currency: CurrencyCode;
  /** Into the ledger's currency; null when the file gives none. */
  fxRate: string | null;
  categoryName: string;
  subcategoryName: string;
  note: string;
  isFixed: boolean | null;
  placeLabel: string;
  coordinates: { lat: number; lng: number } | null;
  payerName: string;
}

export interface RecordContext {
  layout: Layout;
  conventions: Conventions;
  ledgerCurrency: CurrencyCode;
}

const FLAG_VALUES = new Map([
  ['yes', true],
  ['true', true],
  ['no', false],
  ['false', false],
]);

function readDecimalText(text: string): string {
  return text.replace(',', '.');
}

function readRate(
  row: SourceRow,
  amount: string,
  { layout, conventions, ledgerCurrency }: RecordContext,
): string | null {
  const currencyText =
    row.getText('convertedCurrency') ||
    getHeaderUnit(layout.headerCells[layout.mapping.convertedAmount ?? -1]);
  if (!row.convertedAmount || parseCurrency(currencyText, ledgerCurrency) !== ledgerCurrency) {
    return null;
  }
  const convertedAmount = resolveAmount(row.convertedAmount, conventions.decimalSeparator);
  if (convertedAmount === null) return null;
  // A stated rate has more digits than the rounded amount implies, so it wins when the two agree.
  const statedRate = rateSchema.safeParse(readDecimalText(row.getText('rate'))).data;
  const roundedAmount = roundAmount(convertedAmount, ledgerCurrency);
  if (statedRate && convertAmount(amount, statedRate, ledgerCurrency) === roundedAmount) {
    return statedRate;
  }
  return rateSchema.safeParse(getImpliedRate(amount, convertedAmount)).data ?? null;
}

function readCoordinates({ getText }: SourceRow): ExpenseRecord['coordinates'] {
  const lat = Number.parseFloat(readDecimalText(getText('latitude')));
  const lng = Number.parseFloat(readDecimalText(getText('longitude')));
  const isLocation = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isLocation ? { lat, lng } : null;
}

export function readRecord(row: SourceRow, context: RecordContext): ExpenseRecord | SkipReason {
  const { getText, currency } = row;
  const { dateOrder, decimalSeparator, expenseSign } = context.conventions;
  if (row.skipReason) return row.skipReason;

  const date = row.date[dateOrder];
  if (date === null) return 'date_invalid';
  if (date < MIN_EXPENSE_DATE || date > MAX_EXPENSE_DATE) return 'date_range';

  const value = row.amount && resolveAmount(row.amount, decimalSeparator);
  if (value === null) return 'amount_invalid';
  if (value !== '0' && row.amount?.isNegative !== (expenseSign === 'negative')) return 'income';
  if (currency === null) return 'currency_unsupported';
  const amountError = findAmountError(value, currency);
  if (amountError) return amountError;

  const amount = roundAmount(value, currency);
  return {
    date,
    amount,
    currency,
    fxRate: currency === context.ledgerCurrency ? '1' : readRate(row, amount, context),
    categoryName: getText('category'),
    subcategoryName: getText('subcategory'),
    note: [getText('note'), getText('detail')].filter((text) => text !== '').join(' · '),
    isFixed: FLAG_VALUES.get(normalizeLabel(getText('isFixed'))) ?? null,
    placeLabel: getText('place'),
    coordinates: readCoordinates(row),
    payerName: getText('payer'),
  };
}
