import { applyCategoryOrder, renameCategory } from '@daytile/domain/categories';

import type { Budget, Category, DayCover, Expense, Settlement } from '@/api/types';

import { getId, mergeRows } from './ledger-record';
import { type CategoryFields, isExpenseMutation, type Mutation } from './mutations';

export function applyCategoryChanges(
  category: Category,
  changes: Partial<CategoryFields>,
): Category {
  return { ...category, ...changes, ...renameCategory(category, changes.name) };
}

function sortCategories(categories: Category[]): Category[] {
  return [...categories].sort((left, right) => left.sortOrder - right.sortOrder);
}

function applyCategoryMutation(categories: Category[], mutation: Mutation): Category[] {
  switch (mutation.type) {
    case 'category.create':
      return mergeRows(categories, [mutation.row], getId);
    case 'category.update':
      return categories.map((category) =>
        category.id === mutation.row.id
          ? applyCategoryChanges(category, mutation.changes)
          : category,
      );
    case 'category.delete':
      return mergeRows(categories, [], getId, [mutation.row.id]);
    case 'category.reorder':
      return applyCategoryOrder(categories, mutation.categoryIds);
    default:
      return categories;
  }
}

export function overlayCategories(categories: Category[], mutations: Mutation[]): Category[] {
  return sortCategories(mutations.reduce(applyCategoryMutation, categories));
}

export function overlayDayCovers(dayCovers: DayCover[], mutations: Mutation[]): DayCover[] {
  const rows = mutations
    .filter((mutation) => mutation.type === 'day-cover.set')
    .map(({ row }) => row);
  return mergeRows(dayCovers, rows, ({ date }) => date);
}

export function overlayBudgets(budgets: Budget[], mutations: Mutation[]): Budget[] {
  const rows = mutations.filter((mutation) => mutation.type === 'budget.set').map(({ row }) => row);
  return [...mergeRows(budgets, rows, ({ month }) => month)].sort((left, right) =>
    left.month < right.month ? -1 : 1,
  );
}

export function overlaySettlements(settlements: Settlement[], mutations: Mutation[]): Settlement[] {
  const creations = mutations.filter((mutation) => mutation.type === 'settlement.create');
  const deletions = mutations.filter((mutation) => mutation.type === 'settlement.delete');
  return mergeRows(
    settlements,
    creations.map(({ row }) => row),
    getId,
    deletions.map(({ row }) => row.id),
  );
}

/** The last queued state of each expense, by id; null for a deleted one. */
export function collectQueuedExpenses(mutations: Mutation[]): Map<string, Expense | null> {
  return new Map(
    mutations
      .filter(isExpenseMutation)
      .map(({ type, row }) => [row.id, type === 'expense.delete' ? null : row]),
  );
}

/** Puts the rows of a deleted category in Other, as the server does. */
export function reassignDeletedCategories<T extends { categoryId: string }>(
  rows: T[],
  categories: Category[],
): T[] {
  const other = categories.find(({ isOther }) => isOther);
  if (!other) return rows;
  const categoryIds = new Set(categories.map(getId));
  return rows.map((row) =>
    categoryIds.has(row.categoryId) ? row : { ...row, categoryId: other.id },
  );
}
