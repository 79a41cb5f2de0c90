import { getMediaId } from '@daytile/domain/media-keys';
import { and, eq, or } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { tombstones } from '../../db/schema/ledgers';
import type { User } from '../../db/schema/users';
import { ApiError } from '../../http/api-error';
import { createCategoryLookup, type CategoryLookup } from '../categories/lookup';
import { createRateLookup, loadRateLookup, type RateLookup } from '../fx/rates';
import type { MemberLedger } from '../ledgers/lock';
import { saveTombstones, type Tombstone } from '../ledgers/tombstones';
import { reserveMedia } from '../media/reservation';
import type { BatchRows } from './batch-rows';
import { getExpenseId, getFields } from './mutations';
import { deleteExpenses, insertExpenses, updateExpenses, type ExpenseRow } from './rows';
import type { ExpenseMutation } from './schemas';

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

export function getTombstoneKey(ledgerId: string, id: string): string {
  return `${ledgerId}/${id}`;
}

function mayNeedStoredRate(
  mutation: ExpenseMutation,
  ledgers: BatchState['ledgers'],
  storedRows: BatchState['storedRows'],
): boolean {
  const { currency, ledgerId } = getFields(mutation);
  const isMove = mutation.type === 'update' && ledgerId !== undefined;
  const rowLedgerId = ledgerId ?? storedRows.get(getExpenseId(mutation))?.ledgerId;
  const ledger = rowLedgerId === undefined ? undefined : ledgers.get(rowLedgerId);
  return isMove || (currency !== undefined && currency !== ledger?.currency);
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

export async function loadBatchState(
  tx: Transaction,
  user: User,
  memberLedgers: readonly MemberLedger[],
  batchRows: BatchRows,
  mutations: readonly ExpenseMutation[],
  now: Date,
): Promise<BatchState> {
  const ledgers = new Map(memberLedgers.map((ledger) => [ledger.id, ledger]));
  const storedRows = new Map(batchRows.expenses.map((row) => [row.id, row]));
  const needsRates = mutations.some((mutation) => mayNeedStoredRate(mutation, ledgers, storedRows));
  return {
    user,
    now,
    ledgers,
    storedRows,
    rows: new Map(storedRows),
    movedIds: new Set(),
    tombstones: new Map(
      batchRows.tombstones.map((row) => [getTombstoneKey(row.ledgerId, row.id), row]),
    ),
    categories: createCategoryLookup(batchRows.categories),
    findRate: needsRates ? await loadRateLookup(tx) : createRateLookup([]),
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
