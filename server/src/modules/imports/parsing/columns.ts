import { isCurrencyCode } from '@daytile/domain/currencies';
import { foldText } from '@daytile/domain/text';
import type { Cell } from './table';

/** Header names in order of preference, compared without case, accents, spaces or punctuation. */
const HEADER_NAMES = {
  date: 'date, period, transaction date, date time, day, 날짜, 기간, 일자, 일시, 거래일, 거래일자, 거래일시, 이용일, 이용일자, 사용일, datum, fecha, data, 日付, 日期',
  amount:
    'amount, cost, price, spent, debit, expense, total, sum, 금액, 지출금액, 지출, 이용금액, 사용금액, 결제금액, 거래금액, 출금액, betrag, importe, montant, 金額, 金额',
  currency: 'currency, 화폐, 통화, währung, moneda, devise, 通貨, 货币',
  category:
    'category, category name, 분류, 대분류, 카테고리, kategorie, categoría, catégorie, 分類, 分类',
  subcategory: 'subcategory, subcategory name, 소분류',
  note: 'title, merchant, payee, item, note, notes, description, memo, 내용, 내역, 가맹점, 가맹점명, 사용처, 적요, 메모, 비고, notiz, beschreibung, nota',
  detail: 'note, notes, description, memo, 메모, 비고',
  type: 'income/expense, income, type, 수입/지출, 구분, 타입',
  convertedAmount: 'converted amount',
  convertedCurrency: 'converted currency, currency',
  rate: 'rate',
  isFixed: 'fixed',
  place: 'place, 장소',
  latitude: 'latitude',
  longitude: 'longitude',
  payer: 'paid by',
};

export type ColumnField = keyof typeof HEADER_NAMES;

/** The index of each field's column. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

const UNIT_SUFFIX = /[([]([^()[\]]*)[)\]]\s*$/;

export function normalizeLabel(cell: Cell): string {
  return foldText(String(cell)).replace(/[^\p{L}\p{N}]/gu, '');
}

export function normalizeHeader(cells: readonly Cell[]): string[] {
  return cells.map((cell) => normalizeLabel(String(cell).replace(UNIT_SUFFIX, '')));
}

/** `USD` from the headers `Amount (USD)` and `USD`. */
export function getHeaderUnit(cell: Cell | undefined = ''): string {
  return (UNIT_SUFFIX.exec(String(cell))?.[1] ?? String(cell)).trim();
}

/** A column serves one field, so Monefy's second `currency` becomes `convertedCurrency`. */
export function mapColumns(headerCells: readonly Cell[]): ColumnMapping {
  const unusedNames = normalizeHeader(headerCells);
  const mapping: Record<string, number> = {};
  for (const [field, names] of Object.entries(HEADER_NAMES)) {
    const index = names
      .split(',')
      .map((name) => unusedNames.indexOf(normalizeLabel(name)))
      .find((candidate) => candidate >= 0);
    if (index === undefined) continue;
    mapping[field] = index;
    unusedNames[index] = '';
  }
  const codeIndex = unusedNames.findIndex((name) => isCurrencyCode(name.toUpperCase()));
  return codeIndex >= 0 ? { convertedAmount: codeIndex, ...mapping } : mapping;
}
