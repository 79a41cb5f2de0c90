import { CURRENCIES, type CurrencyCode } from '@daytile/domain/currencies';
import {
  DECIMAL_SEPARATORS,
  type DecimalSeparator,
  findDecimalSeparator,
  isAmbiguousAmount,
} from './amounts';
import { type DateOrder, isAmbiguousDate, listPlausibleDateOrders } from './dates';
import type { ExpenseSign, Format } from './formats';
import type { SourceRow } from './source-rows';

/** How a file writes its dates and amounts. */
export interface Conventions {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator | undefined;
  expenseSign: ExpenseSign;
}

interface AmbiguousCell<Kind, Value> {
  kind: Kind;
  rowNumber: number;
  text: string;
  /** Each answer, with what `text` means under it. */
  choices: { value: Value; reading: string }[];
}

export type Ambiguity =
  AmbiguousCell<'dateOrder', DateOrder> | AmbiguousCell<'decimalSeparator', DecimalSeparator>;

/** A bank statement has negative expenses, a household sheet positive ones; the rest is income. */
function findMajoritySign(rows: readonly SourceRow[]): ExpenseSign {
  const candidates = rows.filter(({ skipReason, amount }) => skipReason === null && amount);
  const negativeCount = candidates.filter(({ amount }) => amount?.isNegative).length;
  return negativeCount * 2 > candidates.length ? 'negative' : 'positive';
}

function findDateAmbiguity(rows: readonly SourceRow[], orders: DateOrder[]): Ambiguity | null {
  const ambiguousRows = rows.filter(({ date }) => isAmbiguousDate(date, orders));
  const row =
    ambiguousRows.find(({ date }) => orders.every((order) => date[order])) ?? ambiguousRows[0];
  if (!row) return null;
  return {
    kind: 'dateOrder',
    rowNumber: row.rowNumber,
    text: row.getText('date'),
    choices: orders.map((value) => ({ value, reading: row.date[value] ?? '' })),
  };
}

/** In a currency without decimals, `4,000` and `4.000` can only be thousands. */
function findAmountAmbiguity(
  rows: readonly SourceRow[],
  field: 'amount' | 'convertedAmount',
  getCurrency: (row: SourceRow) => CurrencyCode | null,
): Ambiguity | null {
  const row = rows.find((candidate) => {
    const currency = getCurrency(candidate);
    const hasDecimals = currency !== null && CURRENCIES[currency].decimalCount > 0;
    return !candidate.skipReason && hasDecimals && isAmbiguousAmount(candidate[field]);
  });
  if (!row) return null;
  return {
    kind: 'decimalSeparator',
    rowNumber: row.rowNumber,
    text: row.getText(field),
    choices: DECIMAL_SEPARATORS.map((value) => ({
      value,
      reading: row[field]?.values[value] ?? '',
    })),
  };
}

/** A convention that `options` omits comes from the file's unambiguous cells, else is an `ambiguity`. */
export function inferConventions(
  rows: readonly SourceRow[],
  format: Format,
  ledgerCurrency: CurrencyCode,
  options: Partial<Conventions>,
): { conventions: Conventions; ambiguity: Ambiguity | null } {
  const dateOrders = options.dateOrder
    ? [options.dateOrder]
    : listPlausibleDateOrders(rows.map(({ date }) => date));
  const decimalSeparator =
    options.decimalSeparator ??
    findDecimalSeparator(rows.flatMap(({ amount, convertedAmount }) => [amount, convertedAmount]));
  const amountAmbiguity = decimalSeparator
    ? null
    : (findAmountAmbiguity(rows, 'amount', ({ currency }) => currency) ??
      findAmountAmbiguity(rows, 'convertedAmount', () => ledgerCurrency));
  return {
    conventions: {
      dateOrder: dateOrders[0] ?? 'ymd',
      decimalSeparator,
      expenseSign: options.expenseSign ?? format.expenseSign ?? findMajoritySign(rows),
    },
    ambiguity: findDateAmbiguity(rows, dateOrders) ?? amountAmbiguity,
  };
}
