import type { CurrencyCode } from '@daytile/domain/currencies';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
} from '@daytile/domain/limits';
import type { Category } from '../categories/schemas';
import type { Expense } from '../expenses/schemas';
import { createConversion, type RateLookup } from '../fx/rates';
import { createCategoryResolver } from './category-resolver';
import { mapInChunks } from './chunks';
import { createDuplicateCheck, type ExpenseContent, hashRecord } from './duplicates';
import type { ParsedRow } from './parsing/parse-file';
import type { ExpenseRecord } from './parsing/records';
import type { SkipReason } from './parsing/skip-reasons';
import type { TableRow } from './parsing/table';
import type { NoticeCode } from './schemas';
import { truncateText } from './text';

/** What the rows of a file are matched against. */
export interface LedgerState {
  currency: CurrencyCode;
  categories: Category[];
  expenses: ExpenseContent[];
  importedRowHashes: string[];
  findRate: RateLookup;
}

type ExpenseFields = ExpenseContent &
  Pick<Expense, 'fxRate' | 'amountInLedgerCurrency' | 'isFixed' | 'placeLabel' | 'lat' | 'lng'>;

export interface PlannedExpense {
  rowNumber: number;
  rowHash: string;
  fields: ExpenseFields;
  category: Category;
  payerName: string;
  notices: NoticeCode[];
}

interface SkippedRow extends TableRow {
  reason: SkipReason;
}

export interface ImportPlan {
  expenses: PlannedExpense[];
  newCategories: Category[];
  skippedRows: SkippedRow[];
}

function createFields(
  record: ExpenseRecord,
  category: Category,
  fxRate: string | null,
  ledgerCurrency: CurrencyCode,
): ExpenseFields {
  return {
    date: record.date,
    amount: record.amount,
    currency: record.currency,
    categoryId: category.id,
    note: truncateText(record.note, MAX_NOTE_LENGTH) || null,
    isFixed: record.isFixed ?? category.defaultFixed,
    placeLabel: truncateText(record.placeLabel, MAX_PLACE_LABEL_LENGTH) || null,
    lat: record.coordinates?.lat ?? null,
    lng: record.coordinates?.lng ?? null,
    ...createConversion(record.amount, fxRate, ledgerCurrency),
  };
}

function listNotices(
  record: ExpenseRecord,
  fxRate: string | null,
  isOverLimit: boolean,
): NoticeCode[] {
  const notices: NoticeCode[] = [];
  if (record.fxRate === null) notices.push(fxRate === null ? 'rate_pending' : 'current_rate');
  if (
    record.note.length > MAX_NOTE_LENGTH ||
    record.placeLabel.length > MAX_PLACE_LABEL_LENGTH ||
    record.categoryName.length > MAX_CATEGORY_NAME_LENGTH
  ) {
    notices.push('text_truncated');
  }
  if (isOverLimit) notices.push('category_limit');
  return notices;
}

/** The preview shows this plan and the confirmation writes it, so the two cannot differ. */
export async function planImport(
  rows: readonly ParsedRow[],
  ledger: LedgerState,
): Promise<ImportPlan> {
  const resolver = createCategoryResolver(ledger.categories);
  const isDuplicate = createDuplicateCheck(ledger.importedRowHashes, ledger.expenses);

  function planRow({ rowNumber, cells, result: record }: ParsedRow): PlannedExpense | SkippedRow {
    if (typeof record === 'string') return { rowNumber, cells, reason: record };
    const { category, isOverLimit } = resolver.resolveCategory(record);
    const fxRate = record.fxRate ?? ledger.findRate(record.currency, ledger.currency);
    const fields = createFields(record, category, fxRate, ledger.currency);
    const rowHash = hashRecord(record);
    if (isDuplicate(rowHash, fields)) return { rowNumber, cells, reason: 'duplicate' };
    const notices = listNotices(record, fxRate, isOverLimit);
    return { rowNumber, rowHash, fields, category, payerName: record.payerName, notices };
  }

  const plannedRows = await mapInChunks(rows, planRow);
  const expenses = plannedRows.filter((row) => 'fields' in row);
  const skippedRows = plannedRows.filter((row) => 'reason' in row);
  const usedCategories = new Set(expenses.map(({ category }) => category));
  const newCategories = resolver.newCategories.filter((category) => usedCategories.has(category));
  return { expenses, newCategories, skippedRows };
}
