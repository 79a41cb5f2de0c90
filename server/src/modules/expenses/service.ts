import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import { getFirstRow, type Database, type Transaction } from '../../db/client';
import { defineQuery } from '../../db/query';
import { expenses } from '../../db/schema/expenses';
import type { User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { parseInput } from '../../http/input';
import { listMemberLedgers, lockCandidateLedgers } from '../ledgers/lock';
import { generateDerivedOccurrences } from '../recurring/generation';
import { applyMutation } from './apply-mutation';
import { readBatchRows } from './batch-rows';
import { loadBatchState, saveBatchState } from './batch-state';
import { getFields } from './mutations';
import { convertToOutcome, createOutcomeLog } from './outcomes';
import { expenseMutationSchema, type ExpenseMutation, type MutationOutcome } from './schemas';

function listModifiedIds(mutations: readonly ExpenseMutation[]): string[] {
  return mutations.flatMap((mutation) => (mutation.type === 'create' ? [] : [mutation.id]));
}

const selectLedgerIds = defineQuery((executor) =>
  executor
    .select({ id: expenses.id, ledgerId: expenses.ledgerId })
    .from(expenses)
    .where(isAnyOf(expenses.id, sql.placeholder('ids'))),
);

/** The ledgers of the modified rows. An unknown id can be an occurrence that is not stored yet. */
async function findSourceLedgerIds(
  db: Database,
  userId: string,
  ids: readonly string[],
  now: Date,
): Promise<string[]> {
  if (ids.length === 0) return [];
  let rows = await selectLedgerIds(db, { ids });
  const unknownIds = new Set(ids);
  for (const { id } of rows) unknownIds.delete(id);
  if (unknownIds.size > 0) {
    await generateDerivedOccurrences(db, userId, unknownIds, now);
    rows = await selectLedgerIds(db, { ids });
  }
  return rows.map(({ ledgerId }) => ledgerId);
}

/** Returns undefined, without applying anything, when a row has moved out of `ledgerIds`. */
async function applyUnderLock(
  tx: Transaction,
  user: User,
  ledgerIds: ReadonlySet<string>,
  mutations: readonly ExpenseMutation[],
  now: Date,
): Promise<MutationOutcome[] | undefined> {
  const lockedLedgers = await lockCandidateLedgers(tx, user.id, ledgerIds);
  const batchRows = await readBatchRows(tx, user.id, lockedLedgers, mutations);
  const ledgers = listMemberLedgers(user.id, lockedLedgers, batchRows.periods);
  const outcomeLog = createOutcomeLog(user.id, batchRows.outcomes, now);
  const state = await loadBatchState(tx, user, ledgers, batchRows, mutations, now);
  const modifiedRows = listModifiedIds(mutations).flatMap((id) => state.storedRows.get(id) ?? []);
  if (modifiedRows.some(({ ledgerId }) => !ledgerIds.has(ledgerId))) return undefined;

  const outcomes = mutations.map((mutation) =>
    outcomeLog.applyOnce(mutation, () => applyMutation(state, mutation)),
  );
  await Promise.all([saveBatchState(tx, state), outcomeLog.save(tx)]);
  return outcomes;
}

/** Applies the mutations in order, in one transaction; a refusal does not affect the others. */
async function applyMutations(
  dependencies: Dependencies,
  user: User,
  mutations: readonly ExpenseMutation[],
): Promise<MutationOutcome[]> {
  const { db, clock } = dependencies;
  const now = clock.getNow();
  const ledgerIds = new Set([
    ...(await findSourceLedgerIds(db, user.id, listModifiedIds(mutations), now)),
    ...mutations.flatMap((mutation) => getFields(mutation).ledgerId ?? []),
  ]);
  const outcomes = await db.transaction((tx) =>
    applyUnderLock(tx, user, ledgerIds, mutations, now),
  );
  return outcomes ?? applyMutations(dependencies, user, mutations);
}

/** Throws the refusal as an `ApiError`. */
export async function applySingleMutation(
  dependencies: Dependencies,
  user: User,
  mutation: ExpenseMutation,
): Promise<void> {
  const { status, code, detail } = getFirstRow(
    await applyMutations(dependencies, user, [mutation]),
  );
  if (code !== null) throw new ApiError(status, code, detail ?? code);
}

/** Returns one outcome per item, in order. */
export async function applyBatch(
  dependencies: Dependencies,
  user: User,
  items: readonly unknown[],
): Promise<MutationOutcome[]> {
  const mutations: ExpenseMutation[] = [];
  const invalidOutcomes = new Map<number, MutationOutcome>();
  for (const [index, item] of items.entries()) {
    try {
      mutations.push(parseInput(expenseMutationSchema, item, `body.mutations.${index}`));
    } catch (error) {
      invalidOutcomes.set(index, convertToOutcome(error));
    }
  }
  const outcomes = await applyMutations(dependencies, user, mutations);
  for (const [index, outcome] of invalidOutcomes) outcomes.splice(index, 0, outcome);
  return outcomes;
}
