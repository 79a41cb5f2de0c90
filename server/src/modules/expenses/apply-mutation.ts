import { getMediaId } from '@daytile/domain/media-keys';
import { ApiError } from '../../http/api-error';
import { assertCanCreate } from '../billing/access';
import { createConversion } from '../fx/rates';
import {
  createIdConflictError,
  createNotFoundError,
  createRowDeletedError,
} from '../ledgers/errors';
import type { MemberLedger } from '../ledgers/lock';
import { createTombstone } from '../ledgers/tombstones';
import {
  assertCanModifyRow,
  assertParticipant,
  parseAmount,
  resolveCreatedAt,
} from '../ledgers/validation';
import { getTombstoneKey, type BatchState } from './batch-state';
import type { ExpenseRow } from './rows';
import type { ExpenseChanges, ExpenseInput, ExpenseMutation } from './schemas';

function getLedger({ ledgers }: BatchState, ledgerId: string): MemberLedger {
  const ledger = ledgers.get(ledgerId);
  if (!ledger) throw createNotFoundError('ledger', ledgerId);
  return ledger;
}

function getModifiableRow(state: BatchState, id: string): ExpenseRow {
  const row = state.rows.get(id);
  const ledger = row && state.ledgers.get(row.ledgerId);
  if (!row || !ledger) throw createNotFoundError('expense', id);
  assertCanModifyRow(state.user.id, row, ledger);
  return row;
}

/** `undefined` keeps the stored value; `null` and empty text clear it. */
function resolveText(text: string | null | undefined, storedText: string | null): string | null {
  if (text === undefined) return storedText;
  return text === '' ? null : text;
}

function resolveLocation(
  row: ExpenseRow,
  changes: ExpenseChanges,
): Pick<ExpenseRow, 'lat' | 'lng'> {
  const { lat = row.lat, lng = row.lng } = changes;
  if ((lat === null) !== (lng === null))
    throw new ApiError(400, 'invalid_request', 'lat and lng must both be set or both be null');
  return lat === 0 && lng === 0 ? { lat: null, lng: null } : { lat, lng };
}

function resolveMediaId(
  state: BatchState,
  row: ExpenseRow,
  { media }: ExpenseChanges,
): string | null {
  if (media === undefined) return row.mediaId;
  if (media === null) return null;
  const mediaId = getMediaId(media.key);
  if (mediaId !== row.mediaId && state.refusedMediaKeys.has(media.key))
    throw new ApiError(403, 'media_forbidden', `media key ${media.key} belongs to another upload`);
  return mediaId;
}

/** In order: the device's rate, the stored rate while the currency is unchanged, the rate table. */
function chooseRate(
  state: BatchState,
  ledger: MemberLedger,
  row: ExpenseRow,
  changes: ExpenseChanges,
): string | null {
  const { currency = row.currency, ledgerCurrency = ledger.currency, fxRate } = changes;
  if (currency === ledger.currency) return '1';
  if (fxRate && ledgerCurrency === ledger.currency) return fxRate;
  return (
    (currency === row.currency ? row.fxRate : null) ?? state.findRate(currency, ledger.currency)
  );
}

function applyChanges(state: BatchState, row: ExpenseRow, changes: ExpenseChanges): ExpenseRow {
  const ledger = getLedger(state, row.ledgerId);
  const {
    currency = row.currency,
    payerId = row.payerId,
    date = row.date,
    isFixed = row.isFixed,
  } = changes;
  const amount = parseAmount(changes.amount ?? row.amount, currency);
  assertParticipant(payerId, ledger);
  return {
    ...row,
    payerId,
    categoryId: state.categories.resolveCategoryId(ledger.id, changes.categoryId ?? row.categoryId),
    amount,
    currency,
    ...createConversion(amount, chooseRate(state, ledger, row, changes), ledger.currency),
    date,
    note: resolveText(changes.note, row.note),
    isFixed,
    mediaId: resolveMediaId(state, row, changes),
    ...resolveLocation(row, changes),
    placeLabel: resolveText(changes.placeLabel, row.placeLabel),
    updatedAt: state.now,
    version: ledger.version,
  };
}

function addTombstone(state: BatchState, { ledgerId, id }: ExpenseRow): void {
  state.tombstones.set(
    getTombstoneKey(ledgerId, id),
    createTombstone(getLedger(state, ledgerId), 'expense', id),
  );
}

function createExpense(state: BatchState, input: ExpenseInput): void {
  const { user, now } = state;
  const { id, ledgerId, categoryId, amount, currency, date, isFixed } = input;
  const { version } = getLedger(state, ledgerId);
  const existingRow = state.rows.get(id);
  if (existingRow?.authorId === user.id) return;
  if (existingRow) throw createIdConflictError(id);
  if (state.tombstones.has(getTombstoneKey(ledgerId, id))) throw createRowDeletedError(id);
  const createdAt = resolveCreatedAt(input.createdAt, now);
  assertCanCreate(user, now, createdAt);

  const initialRow: ExpenseRow = {
    id,
    ledgerId,
    authorId: user.id,
    payerId: user.id,
    categoryId,
    amount,
    currency,
    fxRate: null,
    amountInLedgerCurrency: null,
    date,
    note: null,
    isFixed,
    mediaId: null,
    lat: null,
    lng: null,
    placeLabel: null,
    recurringId: null,
    importId: null,
    createdAt,
    updatedAt: now,
    version,
  };
  state.rows.set(id, applyChanges(state, initialRow, input));
}

function moveExpense(
  state: BatchState,
  row: ExpenseRow,
  ledgerId: string,
  changes: ExpenseChanges,
): void {
  if (row.authorId !== state.user.id)
    throw new ApiError(403, 'forbidden', `only the author can move expense ${row.id}`);
  const target = getLedger(state, ledgerId);
  const movedRow: ExpenseRow = {
    ...row,
    ledgerId,
    categoryId: state.categories.getCounterpartId(ledgerId, row.categoryId),
    payerId: target.memberIds.includes(row.payerId) ? row.payerId : row.authorId,
    fxRate: null,
    importId: null,
  };
  state.rows.set(row.id, applyChanges(state, movedRow, changes));
  addTombstone(state, row);
  state.tombstones.delete(getTombstoneKey(ledgerId, row.id));
  state.movedIds.add(row.id);
}

function updateExpense(state: BatchState, id: string, changes: ExpenseChanges): void {
  const row = getModifiableRow(state, id);
  const { ledgerId = row.ledgerId } = changes;
  if (ledgerId === row.ledgerId) state.rows.set(id, applyChanges(state, row, changes));
  else moveExpense(state, row, ledgerId, changes);
}

function deleteExpense(state: BatchState, id: string): void {
  addTombstone(state, getModifiableRow(state, id));
  state.rows.delete(id);
}

/** Changes `state` in memory, or throws an `ApiError` and leaves it unchanged. */
export function applyMutation(state: BatchState, mutation: ExpenseMutation): void {
  switch (mutation.type) {
    case 'create':
      return createExpense(state, mutation.expense);
    case 'update':
      return updateExpense(state, mutation.id, mutation.changes);
    case 'delete':
      return deleteExpense(state, mutation.id);
  }
}
