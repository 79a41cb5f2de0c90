import { getMediaId } from '@daytile/domain/media-keys';
import { and, eq, or, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { defineQuery } from '../../db/query';
import { expenses } from '../../db/schema/expenses';
import { tombstones } from '../../db/schema/ledgers';
import type { User } from '../../db/schema/users';
import { ApiError } from '../../http/api-error';
import { loadCategoryLookup, type CategoryLookup } from '../categories/lookup';
import { createRateLookup, loadRateLookup, type RateLookup } from '../fx/rates';
import type { MemberLedger } from '../ledgers/lock';
import { saveTombstones, type Tombstone } from '../ledgers/tombstones';
import { reserveMedia } from '../media/reservation';
import { deleteExpenses, insertExpenses, updateExpenses, type ExpenseRow } from './rows';
import type { ExpenseChanges, ExpenseMutation } from './schemas';

/** Everything that a batch needs, read once; its mutations change the last three fields. */
export interface BatchState {
  user: User;
  now: Date;
  ledgers: ReadonlyMap<string, MemberLedger>;
  categories: CategoryLookup;
  findRate: RateLookup;
  refusedMediaKeys: ReadonlySet<string>;
  storedRows: ReadonlyMap<string, ExpenseRow>;
  rows: Map<string, ExpenseRow>;
  /** By `getTombstoneKey`. */
  tombstones: Map<string, Tombstone>;
  movedIds: Set<string>;
}

const selectRows = defineQuery((executor) =>
  executor
    .select()
    .from(expenses)
    .where(isAnyOf(expenses.id, sql.placeholder('ids'))),
);

const selectTombstones = defineQuery((executor) =>
  executor
    .select()
    .from(tombstones)
    .where(
      and(
        isAnyOf(tombstones.ledgerId, sql.placeholder('ledgerIds')),
        isAnyOf(tombstones.id, sql.placeholder('ids')),
        eq(tombstones.entity, 'expense'),
      ),
    ),
);

export function getTombstoneKey(ledgerId: string, id: string): string {
  return `${ledgerId}/${id}`;
}

export function getExpenseId(mutation: ExpenseMutation): string {
  return mutation.type === 'create' ? mutation.expense.id : mutation.id;
}

export function getFields(mutation: ExpenseMutation): ExpenseChanges {
  if (mutation.type === 'delete') return {};
  return mutation.type === 'create' ? mutation.expense : mutation.changes;
}

function mayNeedStoredRate(mutation: ExpenseMutation, ledgers: BatchState['ledgers']): boolean {
  if (mutation.type === 'create')
    return mutation.expense.currency !== ledgers.get(mutation.expense.ledgerId)?.currency;
  const { currency, ledgerId } = getFields(mutation);
  return currency !== undefined || ledgerId !== undefined;
}

/** Media that the row already has needs no reservation; it can be another member's. */
function reserveNewMedia(
  tx: Transaction,
  userId: string,
  storedRows: BatchState['storedRows'],
  mutations: readonly ExpenseMutation[],
): Promise<ReadonlySet<string>> {
  const inputs = mutations.flatMap((mutation) => {
    const { media } = getFields(mutation);
    const storedRow = mutation.type === 'update' ? storedRows.get(mutation.id) : undefined;
    return media && getMediaId(media.key) !== storedRow?.mediaId ? [media] : [];
  });
  return reserveMedia(tx, userId, inputs);
}

/** Only a creation depends on the stored tombstones. */
async function loadTombstones(
  tx: Transaction,
  mutations: readonly ExpenseMutation[],
): Promise<BatchState['tombstones']> {
  const inputs = mutations.flatMap((mutation) =>
    mutation.type === 'create' ? [mutation.expense] : [],
  );
  if (inputs.length === 0) return new Map();
  const ledgerIds = [...new Set(inputs.map(({ ledgerId }) => ledgerId))];
  const rows = await selectTombstones(tx, { ledgerIds, ids: inputs.map(({ id }) => id) });
  return new Map(rows.map((row) => [getTombstoneKey(row.ledgerId, row.id), row]));
}

export async function loadBatchState(
  tx: Transaction,
  user: User,
  lockedLedgers: readonly MemberLedger[],
  mutations: readonly ExpenseMutation[],
  now: Date,
): Promise<BatchState> {
  const ledgers = new Map(lockedLedgers.map((ledger) => [ledger.id, ledger]));
  const categoryIds = new Set(
    mutations.flatMap((mutation) => getFields(mutation).categoryId ?? []),
  );
  const needsRates = mutations.some((mutation) => mayNeedStoredRate(mutation, ledgers));
  const [rows, storedTombstones, categories, findRate] = await Promise.all([
    selectRows(tx, { ids: mutations.map(getExpenseId) }),
    loadTombstones(tx, mutations),
    loadCategoryLookup(tx, ledgers.keys(), categoryIds),
    needsRates ? loadRateLookup(tx) : createRateLookup([]),
  ]);
  const storedRows = new Map(rows.map((row) => [row.id, row]));
  return {
    user,
    now,
    ledgers,
    storedRows,
    rows: new Map(storedRows),
    movedIds: new Set(),
    tombstones: storedTombstones,
    categories,
    findRate,
    refusedMediaKeys: await reserveNewMedia(tx, user.id, storedRows, mutations),
  };
}

/** An expense that returns to a ledger clears the tombstone that its move left there. */
async function clearTombstones(tx: Transaction, movedRows: readonly ExpenseRow[]): Promise<void> {
  if (movedRows.length === 0) return;
  const conditions = movedRows.map(({ ledgerId, id }) =>
    and(eq(tombstones.ledgerId, ledgerId), eq(tombstones.id, id)),
  );
  await tx.delete(tombstones).where(and(eq(tombstones.entity, 'expense'), or(...conditions)));
}

export async function saveBatchState(tx: Transaction, state: BatchState): Promise<void> {
  const { storedRows, rows, ledgers } = state;
  const changedRows = [...rows.values()].filter((row) => row !== storedRows.get(row.id));
  const newRows = changedRows.filter(({ id }) => !storedRows.has(id));
  const editedRows = changedRows.filter(({ id }) => storedRows.has(id));
  const movedRows = changedRows.filter(({ id }) => state.movedIds.has(id));
  const newTombstones = [...state.tombstones.values()].filter(
    ({ ledgerId, version }) => version === ledgers.get(ledgerId)?.version,
  );
  const deletedIds = [...storedRows.keys()].filter((id) => !rows.has(id));

  // The statements change distinct rows. All start at once, so none can follow a rollback.
  const [insertedRowCount] = await Promise.all([
    insertExpenses(tx, newRows),
    updateExpenses(tx, editedRows),
    deleteExpenses(tx, deletedIds),
    clearTombstones(tx, movedRows),
    saveTombstones(tx, newTombstones),
  ]);
  // Another ledger's transaction can take one of the ids after they were read.
  if (insertedRowCount < newRows.length)
    throw new ApiError(503, 'unavailable', 'a concurrent request used the same expense id', 1);
}
