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

/** Takes expenses ascending by date and returns the matches newest first. */
export type ExpenseSearcher = (
  expenses: readonly Expense[],
  query: string,
  filters: SearchFilters,
) => Expense[];

interface SearchTerm {
  text: string;
  /** `text` as a decimal string, when it is a number. */
  decimal: string | null;
}

const CURRENCY_SYMBOLS = Object.values(CURRENCIES).map(({ symbol }) => foldText(symbol));

/** Every word of the query must match a text or an amount. Keep the searcher between queries. */
export function createExpenseSearcher(
  categories: readonly Category[],
  separators: NumberSeparators,
): ExpenseSearcher {
  const namesByCategoryId = new Map(
    categories.map((category) => [
      category.id,
      foldText(`${getCategoryName(category, 'en')} ${getCategoryName(category, 'ko')}`),
    ]),
  );

  // Folding is the slowest step, so it runs at the first query of a list of expenses.
  const textsByExpenses = new WeakMap<readonly Expense[], string[]>();

  function getFoldedTexts(expenses: readonly Expense[]): string[] {
    const texts = textsByExpenses.get(expenses) ?? expenses.map(foldExpenseText);
    textsByExpenses.set(expenses, texts);
    return texts;
  }

  function matchesTerm(expense: Expense, foldedText: string, term: SearchTerm): boolean {
    const { text, decimal } = term;
    if (foldedText.includes(text)) return true;
    if (namesByCategoryId.get(expense.categoryId)?.includes(text)) return true;
    if (decimal === null) return false;
    return (
      matchesAmount(expense.amount, decimal) ||
      matchesAmount(expense.amountInLedgerCurrency ?? '', decimal)
    );
  }

  return (expenses, query, filters) => {
    const terms = parseQuery(query, separators);
    const texts = terms.length > 0 ? getFoldedTexts(expenses) : [];
    return expenses
      .filter(
        (expense, index) =>
          matchesFilters(expense, filters) &&
          terms.every((term) => matchesTerm(expense, texts[index] ?? '', term)),
      )
      .reverse();
  };
}

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) =>
    Array.isArray(value) ? value.length > 0 : value !== null,
  );
}

/** A term has no space, so none matches across the two fields. */
function foldExpenseText({ note, placeLabel }: Expense): string {
  return foldText(placeLabel === null ? (note ?? '') : `${note ?? ''} ${placeLabel}`);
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
