import { getMonthOfDate } from '@daytile/domain/dates';

import type { ChangesPage, Expense, Ledger, MonthCount } from '@/api/types';

import { createCategoryRows } from './rows';

export type RowLists = Omit<
  ChangesPage,
  'cursor' | 'version' | 'hasMore' | 'isReset' | 'skippedMonths'
>;
type ListName = keyof RowLists;

interface Change {
  version: number;
  listName: ListName;
  row: RowLists[ListName][number];
}

/** The rows of one ledger, each with the version of its last change. */
export class FakeLedger {
  private epoch = 1;
  private readonly changesByKey = new Map<string, Change>();

  constructor(
    public details: Ledger,
    private readonly onChange: () => void,
  ) {
    createCategoryRows(details.id).forEach((row) => this.putRow('categories', row.id, row));
  }

  get id(): string {
    return this.details.id;
  }

  updateDetails(changes: Partial<Ledger>): void {
    this.details = { ...this.details, ...changes, version: this.details.version + 1 };
    this.onChange();
  }

  putRow<Name extends ListName>(listName: Name, key: string, row: RowLists[Name][number]): void {
    this.changesByKey.delete(key);
    this.changesByKey.set(key, { version: this.details.version + 1, listName, row });
    this.updateDetails({});
  }

  putExpense(expense: Expense): Expense {
    this.putRow('expenses', expense.id, expense);
    return expense;
  }

  deleteRow(entity: RowLists['tombstones'][number]['entity'], id: string): void {
    this.putRow('tombstones', id, { entity, id });
  }

  /** Removes a row without a tombstone, as restoring an older backup does. */
  forgetRow(key: string): void {
    this.changesByKey.delete(key);
  }

  /** Makes every earlier cursor unusable. */
  resetEpoch(): void {
    this.epoch += 1;
    this.updateDetails({});
  }

  listRows<Name extends ListName>(
    listName: Name,
    changes = [...this.changesByKey.values()],
  ): RowLists[Name] {
    return changes
      .filter((change) => change.listName === listName)
      .map(({ row }) => row) as RowLists[Name];
  }

  /** Pages the expenses and tombstones, skipping history; every page has all other changed rows. */
  getChanges(cursor: string | undefined, limit: number): ChangesPage {
    const [epoch, cursorVersion = 0] = cursor?.split(':').map(Number) ?? [this.epoch];
    const isReset = epoch !== this.epoch;
    const changes = [...this.changesByKey.values()].filter(
      ({ version }) => isReset || version > cursorVersion,
    );
    const skipsHistory = isReset || cursor === undefined;
    const pagedChanges = changes.filter(
      ({ listName }) => !skipsHistory && (listName === 'expenses' || listName === 'tombstones'),
    );
    const page = pagedChanges.slice(0, limit);
    const hasMore = pagedChanges.length > limit;
    return {
      cursor: `${this.epoch}:${hasMore ? page.at(-1)?.version : this.details.version}`,
      version: this.details.version,
      hasMore,
      isReset,
      expenses: this.listRows('expenses', page),
      tombstones: this.listRows('tombstones', page),
      categories: this.listRows('categories', changes),
      recurring: this.listRows('recurring', changes),
      dayCovers: this.listRows('dayCovers', changes),
      budgets: this.listRows('budgets', changes),
      settlements: this.listRows('settlements', changes),
      skippedMonths: skipsHistory ? this.countExpensesByMonth() : undefined,
    };
  }

  private countExpensesByMonth(): MonthCount[] {
    const months = this.listRows('expenses').map(({ date }) => getMonthOfDate(date));
    return [...new Set(months)]
      .sort()
      .reverse()
      .map((month) => ({ month, expenseCount: months.filter((other) => other === month).length }));
  }
}
