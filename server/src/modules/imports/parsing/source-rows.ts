import { CURRENCIES, type CurrencyCode } from '@daytile/domain/currencies';
import { unescapeFormula } from '../../exports/formula-escape';
import { mapInChunks } from '../chunks';
import { memoize } from '../memoize';
import { cleanText } from '../text';
import { type AmountReadings, dropFractionalReading, parseAmountReadings } from './amounts';
import { type ColumnField, normalizeLabel } from './columns';
import { parseCurrency, parseHeaderCurrency } from './currencies';
import { type DateReadings, parseDateReadings } from './dates';
import type { Layout } from './layout';
import type { SkipReason } from './skip-reasons';
import type { Cell, TableRow } from './table';

/** A row with every possible reading of its date and amounts, before the file's conventions apply. */
export interface SourceRow extends TableRow {
  getText: (field: ColumnField) => string;
  skipReason: SkipReason | null;
  date: DateReadings;
  amount: AmountReadings | null;
  convertedAmount: AmountReadings | null;
  currency: CurrencyCode | null;
}

const GROUPED_AMOUNT = /^\D*\d{1,3},\d{3}(\.\d+)?$/;
const TOTAL_LABEL = /^((grand|sub)?total|sum$|합계|총계|총합|소계)/;

function getCell({ cells }: TableRow, index: number | undefined): Cell {
  return index === undefined ? '' : (cells[index] ?? '');
}

function getCellText(row: TableRow, index: number | undefined): string {
  const cell = getCell(row, index);
  return cell === '' ? '' : cleanText(unescapeFormula(String(cell)));
}

/** An unquoted `4,500` shifts the cells after it, and would read as 4. */
function hasShiftedCells({ cells }: TableRow, { headerCells, mapping }: Layout): boolean {
  if (headerCells.length <= 1 || cells.length <= headerCells.length) return false;
  const amountIndex = mapping.amount ?? 0;
  return (
    cells.slice(headerCells.length).some(Boolean) ||
    GROUPED_AMOUNT.test(cells.slice(amountIndex, amountIndex + 2).join(','))
  );
}

function findStructuralSkipReason(
  row: TableRow,
  date: DateReadings,
  layout: Layout,
): SkipReason | null {
  if (Object.values(date).some((reading) => reading !== null))
    return hasShiftedCells(row, layout) ? 'extra_cells' : null;
  const { cells } = row;
  if (cells.every((cell, index) => cell === layout.headerCells[index])) return 'header';
  return cells.some((cell) => TOTAL_LABEL.test(normalizeLabel(cell))) ? 'total' : null;
}

/** Null also when the amount's text contradicts the currency cell, or is a multiplier as in `3만원`. */
function readCurrency(
  columnText: string,
  amountText: string,
  headerCurrency: CurrencyCode | null,
  ledgerCurrency: CurrencyCode,
): CurrencyCode | null {
  const text = columnText || amountText;
  if (text === '') return headerCurrency;
  const currency = parseCurrency(text, headerCurrency ?? ledgerCurrency);
  if (currency === null || amountText === '') return currency;
  return parseCurrency(amountText, currency) === currency ? currency : null;
}

export function readSourceRows(layout: Layout, ledgerCurrency: CurrencyCode): Promise<SourceRow[]> {
  const { format, headerCells, mapping, dataRows } = layout;
  const amountHeader = headerCells[mapping.amount ?? -1] ?? '';
  const headerCurrency = parseHeaderCurrency(amountHeader, ledgerCurrency);
  const readDate = memoize(parseDateReadings);
  const readAmount = memoize(parseAmountReadings);
  return mapInChunks(dataRows, (row) => {
    const getText = (field: ColumnField): string => getCellText(row, mapping[field]);
    const date = readDate(getCell(row, mapping.date));
    const amount = readAmount(getCell(row, mapping.amount));
    const currency = readCurrency(
      getText('currency'),
      amount?.currencyText ?? '',
      headerCurrency,
      ledgerCurrency,
    );
    const isWholeCurrency = currency !== null && CURRENCIES[currency].decimalCount === 0;
    return {
      rowNumber: row.rowNumber,
      cells: row.cells,
      getText,
      skipReason: findStructuralSkipReason(row, date, layout) ?? format.findSkipReason(getText),
      date,
      amount: isWholeCurrency ? dropFractionalReading(amount) : amount,
      convertedAmount: readAmount(getCell(row, mapping.convertedAmount)),
      currency,
    };
  });
}
