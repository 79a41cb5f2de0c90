import { type ColumnField, type ColumnMapping, normalizeHeader, normalizeLabel } from './columns';
import type { SkipReason } from './skip-reasons';
import type { Cell } from './table';

export const FORMAT_NAMES = [
  'daytile',
  'money-manager',
  'monefy',
  'splitwise',
  'cashew',
  'spreadsheet',
] as const;

export const EXPENSE_SIGNS = ['positive', 'negative'] as const;

export type ExpenseSign = (typeof EXPENSE_SIGNS)[number];

type FieldReader = (field: ColumnField) => string;

export interface Format {
  name: (typeof FORMAT_NAMES)[number];
  /** Absent when it differs from file to file. */
  expenseSign?: ExpenseSign;
  /** The columns to use when the header's language is unknown. */
  fixedMapping?: ColumnMapping;
  matchesHeader(names: readonly string[]): boolean;
  findSkipReason(getText: FieldReader): SkipReason | null;
}

const EXPENSE_TYPE = /^(exp|지출|ausgabe|gasto|depense|despesa|支出)/;
const INCOME_TYPE = /^(income|credit$|deposit|refund|수입|입금|환불|einnahme|ingreso|収入|收入)/;
const TRANSFER_TYPE = /^(transfer|이체)/;
const MONEFY_TRANSFER_CATEGORY = /^(to|from) ['‘].*['’]$/i;

function findTypeSkipReason(getText: FieldReader): SkipReason | null {
  const type = normalizeLabel(getText('type'));
  if (INCOME_TYPE.test(type)) return 'income';
  return TRANSFER_TYPE.test(type) ? 'transfer' : null;
}

function includesAll(names: readonly string[], requiredNames: readonly string[]): boolean {
  return requiredNames.every((name) => names.includes(name));
}

const APP_FORMATS: Format[] = [
  {
    name: 'daytile',
    expenseSign: 'positive',
    matchesHeader: (names) => includesAll(names, ['convertedcurrency', 'fixed']),
    findSkipReason: () => null,
  },
  {
    name: 'monefy',
    expenseSign: 'negative',
    matchesHeader: (names) => includesAll(names, ['account', 'convertedamount', 'description']),
    findSkipReason: (getText) =>
      MONEFY_TRANSFER_CATEGORY.test(getText('category')) ? 'transfer' : null,
  },
  {
    name: 'splitwise',
    expenseSign: 'positive',
    matchesHeader: (names) => includesAll(names, ['description', 'category', 'cost', 'currency']),
    findSkipReason: (getText) => {
      if (normalizeLabel(getText('note')) === 'totalbalance') return 'total';
      return normalizeLabel(getText('category')) === 'payment' ? 'transfer' : null;
    },
  },
  {
    name: 'cashew',
    expenseSign: 'negative',
    matchesHeader: (names) => includesAll(names, ['income', 'categoryname', 'subcategoryname']),
    findSkipReason: (getText) => {
      if (normalizeLabel(getText('type')) === 'true') return 'income';
      if (normalizeLabel(getText('category')) === 'balancecorrection') return 'transfer';
      return getText('amount') === '' ? 'unpaid' : null;
    },
  },
  {
    name: 'money-manager',
    expenseSign: 'positive',
    fixedMapping: {
      date: 0,
      category: 2,
      subcategory: 3,
      note: 4,
      convertedAmount: 5,
      type: 6,
      detail: 7,
      amount: 8,
      currency: 9,
    },
    // In every language, column 6 is named after the main currency and column 11 repeats column 2.
    matchesHeader: (names) =>
      /^[a-z]{3}$/.test(names[5] ?? '') && names[1] !== '' && names[10] === names[1],
    findSkipReason: (getText) =>
      findTypeSkipReason(getText) ??
      (EXPENSE_TYPE.test(normalizeLabel(getText('type'))) ? null : 'type_unknown'),
  },
];

const SPREADSHEET_FORMAT: Format = {
  name: 'spreadsheet',
  matchesHeader: () => true,
  findSkipReason: findTypeSkipReason,
};

export function detectFormat(headerCells: readonly Cell[]): Format {
  const names = normalizeHeader(headerCells);
  return APP_FORMATS.find((format) => format.matchesHeader(names)) ?? SPREADSHEET_FORMAT;
}
