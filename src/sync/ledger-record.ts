import type {
  Budget,
  Category,
  ChangesPage,
  DayCover,
  MonthCount,
  Recurring,
  Settlement,
} from '@/api/types';

/** A ledger's pull position and all its server rows but the expenses, stored under one key. */
export interface LedgerRecord {
  cursor: string;
  /** The ledger's version at the last complete pull; null during the first download. */
  version: number | null;
  /** The months that the first download has not stored yet, newest first. */
  missingMonths: MonthCount[];
  categories: Category[];
  recurring: Recurring[];
  dayCovers: DayCover[];
  budgets: Budget[];
  settlements: Settlement[];
}

export function createEmptyRecord(): LedgerRecord {
  return {
    cursor: '',
    version: null,
    missingMonths: [],
    categories: [],
    recurring: [],
    dayCovers: [],
    budgets: [],
    settlements: [],
  };
}

/** Replaces rows of the same key and appends the others. Returns `rows` itself when nothing changes. */
export function mergeRows<T>(
  rows: T[],
  changedRows: readonly T[],
  getKey: (row: T) => string,
  deletedKeys: readonly string[] = [],
): T[] {
  if (changedRows.length === 0 && deletedKeys.length === 0) return rows;
  const rowsByKey = new Map([...rows, ...changedRows].map((row) => [getKey(row), row]));
  deletedKeys.forEach((key) => rowsByKey.delete(key));
  return [...rowsByKey.values()];
}

export function getId({ id }: { id: string }): string {
  return id;
}

export function listDeletedIds(
  page: ChangesPage,
  entity: ChangesPage['tombstones'][number]['entity'],
): string[] {
  return page.tombstones.filter((tombstone) => tombstone.entity === entity).map(getId);
}

export function applyPage(record: LedgerRecord, page: ChangesPage): LedgerRecord {
  return {
    ...record,
    cursor: page.cursor,
    version: page.hasMore ? record.version : page.version,
    categories: mergeRows(
      record.categories,
      page.categories,
      getId,
      listDeletedIds(page, 'category'),
    ),
    recurring: mergeRows(
      record.recurring,
      page.recurring,
      getId,
      listDeletedIds(page, 'recurring'),
    ),
    dayCovers: mergeRows(record.dayCovers, page.dayCovers, ({ date }) => date),
    budgets: mergeRows(record.budgets, page.budgets, ({ month }) => month),
    settlements: mergeRows(
      record.settlements,
      page.settlements,
      getId,
      listDeletedIds(page, 'settlement'),
    ),
  };
}
