import { getCategoryName } from '@daytile/domain/categories';
import { CURRENCIES } from '@daytile/domain/currencies';
import type { DateRange } from '@daytile/domain/dates';
import type { MediaType } from '@daytile/domain/media-keys';
import { foldText } from '@daytile/domain/text';

import type { Category, Expense } from '@/api/types';

import type { NumberSeparators } from './format-money';
import { isDateInRange } from './periods';

/** Null or an empty list matches every expense. */
export interface SearchFilters {
  range: DateRange | null;
  categoryIds: string[];
  authorId: string | null;
  costType: 'fixed' | 'variable' | null;
  mediaType: MediaType | 'none' | null;
}

export const EMPTY_SEARCH_FILTERS: SearchFilters = {
  range: null,
  categoryIds: [],
  authorId: null,
  costType: null,
  mediaType: null,
};

export interface SearchIndexEntry {
  expense: Expense;
  /** The folded note, place label and category names. */
  text: string;
}

interface SearchTerm {
  text: string;
  /** `text` as a decimal string, when it is a number. */
  decimal: string | null;
}

const CURRENCY_SYMBOLS = Object.values(CURRENCIES).map(({ symbol }) => foldText(symbol));

/** `expenses` ascend by date; the index is newest first. */
export function buildSearchIndex(
  expenses: readonly Expense[],
  categories: readonly Category[],
): SearchIndexEntry[] {
  const foldCachedText = memoizeFoldText();
  const namesByCategoryId = new Map(
    categories.map((category) => [
      category.id,
      foldText(`${getCategoryName(category, 'en')} ${getCategoryName(category, 'ko')}`),
    ]),
  );
  return expenses
    .map((expense) => {
      const { note, placeLabel, categoryId } = expense;
      const categoryNames = namesByCategoryId.get(categoryId) ?? '';
      return {
        expense,
        text: `${foldCachedText(note)} ${foldCachedText(placeLabel)} ${categoryNames}`,
      };
    })
    .reverse();
}

/** Every word of `query` must match the text or an amount. */
export function searchExpenses(
  index: readonly SearchIndexEntry[],
  query: string,
  filters: SearchFilters,
  separators: NumberSeparators,
): Expense[] {
  const terms = parseQuery(query, separators);
  return index
    .filter(
      (entry) =>
        matchesFilters(entry.expense, filters) && terms.every((term) => matchesTerm(entry, term)),
    )
    .map(({ expense }) => expense);
}

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) =>
    Array.isArray(value) ? value.length > 0 : value !== null,
  );
}

/** Notes and labels repeat, and Unicode normalisation is the slowest part of indexing. */
function memoizeFoldText(): (text: string | null) => string {
  const foldedTexts = new Map<string, string>();
  return (text) => {
    if (text === null) return '';
    const foldedText = foldedTexts.get(text) ?? foldText(text);
    foldedTexts.set(text, foldedText);
    return foldedText;
  };
}

function parseQuery(query: string, separators: NumberSeparators): SearchTerm[] {
  return foldText(query)
    .split(/\s+/)
    .filter((text) => text !== '')
    .map((text) => ({ text, decimal: parseDecimal(text, separators) }));
}

function parseDecimal(text: string, separators: NumberSeparators): string | null {
  const symbol = CURRENCY_SYMBOLS.find((candidate) => text.startsWith(candidate)) ?? '';
  const decimal = text
    .slice(symbol.length)
    .replaceAll(separators.group, '')
    .replace(separators.decimal, '.');
  return /^\d+(\.\d*)?$/.test(decimal) ? decimal : null;
}

function matchesTerm({ expense, text }: SearchIndexEntry, term: SearchTerm): boolean {
  if (text.includes(term.text)) return true;
  if (term.decimal === null) return false;
  return (
    matchesAmount(expense.amount, term.decimal) ||
    matchesAmount(expense.amountInLedgerCurrency ?? '', term.decimal)
  );
}

/** The integer part must be equal: 10 matches 10.00 and 10.50, but not 100. */
function matchesAmount(amount: string, decimal: string): boolean {
  return amount === decimal || amount.startsWith(decimal.includes('.') ? decimal : `${decimal}.`);
}

function matchesFilters(expense: Expense, filters: SearchFilters): boolean {
  const { range, categoryIds, authorId, costType, mediaType } = filters;
  return (
    (range === null || isDateInRange(expense.date, range)) &&
    (categoryIds.length === 0 || categoryIds.includes(expense.categoryId)) &&
    (authorId === null || authorId === expense.authorId) &&
    (costType === null || expense.isFixed === (costType === 'fixed')) &&
    (mediaType === null || mediaType === (expense.media?.type ?? 'none'))
  );
}
