import type { CurrencyCode } from '@daytile/domain/currencies';
import { sumAmounts } from '@daytile/domain/money';
import type { Layout } from './parsing/layout';
import type { ParsedFile } from './parsing/parse-file';
import { type Cell, HEADER_SEARCH_ROW_COUNT } from './parsing/table';
import type { ImportPlan, PlannedExpense } from './plan';
import { type ImportPreview, NOTICE_CODES, type PreviewFields } from './schemas';
import { truncateText } from './text';

const MAX_EXCERPT_LENGTH = 80;
const MAX_LISTED_COLUMN_COUNT = 100;

function formatExcerpt(cells: readonly (Cell | undefined)[]): string {
  const text = cells.filter((cell) => cell !== undefined && cell !== '').join(' · ');
  return truncateText(
    text.slice(0, MAX_EXCERPT_LENGTH * 2).replace(/\s+/g, ' '),
    MAX_EXCERPT_LENGTH,
  );
}

function listColumns({ headerCells, dataRows }: Layout): ImportPreview['columns'] {
  const sampleRows = dataRows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells);
  const columnCount = Math.max(headerCells.length, ...sampleRows.map((cells) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_LISTED_COLUMN_COUNT) }, (_, index) => ({
    name: formatExcerpt([headerCells[index]]),
    sample: formatExcerpt([sampleRows.find((cells) => cells[index])?.[index]]),
  }));
}

function getOptionsInEffect({
  layout,
  sheetIndex,
  expenseSign,
}: ParsedFile): ImportPreview['options'] {
  const {
    date = null,
    amount = null,
    currency = null,
    category = null,
    note = null,
  } = layout.mapping;
  return { sheetIndex, expenseSign, columns: { date, amount, currency, category, note } };
}

function getDateRange(expenses: readonly PlannedExpense[]): ImportPreview['dateRange'] {
  const dates = expenses.map(({ fields }) => fields.date).sort();
  const [from, to] = [dates.at(0), dates.at(-1)];
  return from && to ? { from, to } : null;
}

export function createPreview(
  file: ParsedFile,
  { expenses, newCategories, skippedRows }: ImportPlan,
  ledgerCurrency: CurrencyCode,
  { options, maxExpenseCount }: PreviewFields,
): ImportPreview {
  return {
    format: file.layout.format.name,
    encoding: file.encoding,
    sheetNames: file.sheetNames,
    columns: listColumns(file.layout),
    options: { ...options, ...getOptionsInEffect(file) },
    question: file.question,
    expenses: expenses.slice(0, maxExpenseCount).map(({ rowNumber, fields, category }) => ({
      rowNumber,
      date: fields.date,
      amount: fields.amount,
      currency: fields.currency,
      fxRate: fields.fxRate,
      amountInLedgerCurrency: fields.amountInLedgerCurrency,
      categoryId: newCategories.includes(category) ? null : category.id,
      categoryName: category.name,
      note: fields.note,
    })),
    expenseCount: expenses.length,
    total: sumAmounts(
      expenses.flatMap(({ fields }) => fields.amountInLedgerCurrency ?? []),
      ledgerCurrency,
    ),
    dateRange: getDateRange(expenses),
    newCategories: newCategories.map(({ name, color, icon }) => ({ name, color, icon })),
    notices: NOTICE_CODES.map((code) => ({
      code,
      rowCount: expenses.filter(({ notices }) => notices.includes(code)).length,
    })).filter(({ rowCount }) => rowCount > 0),
    skippedRowCount: skippedRows.length,
    skippedRows: skippedRows.map(({ rowNumber, reason, cells }) => ({
      rowNumber,
      reason,
      text: formatExcerpt(cells),
    })),
  };
}
