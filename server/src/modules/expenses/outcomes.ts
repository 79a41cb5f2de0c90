import { and, eq, sql } from 'drizzle-orm';
import { defineBulkInsert, isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { defineQuery } from '../../db/query';
import { mutationOutcomes } from '../../db/schema/mutation-outcomes';
import { ApiError } from '../../http/api-error';
import { createKeyReusedError } from '../idempotency/service';
import { getExpenseId } from './batch-state';
import type { ExpenseMutation, MutationOutcome } from './schemas';

export const SUCCESS_STATUSES = { create: 201, update: 200, delete: 204 } as const;

type OutcomeRow = typeof mutationOutcomes.$inferSelect;

export interface OutcomeLog {
  /** Returns the stored outcome of the mutation's key; without one, runs `apply` and records it. */
  applyOnce(mutation: ExpenseMutation, apply: () => void): MutationOutcome;
  save(): Promise<void>;
}

const insertOutcomes = defineBulkInsert(mutationOutcomes);

const selectOutcomes = defineQuery((executor) =>
  executor
    .select()
    .from(mutationOutcomes)
    .where(
      and(
        eq(mutationOutcomes.userId, sql.placeholder('userId')),
        isAnyOf(mutationOutcomes.idempotencyKey, sql.placeholder('keys')),
      ),
    ),
);

/** Rethrows anything but an expected refusal. */
export function convertToOutcome(error: unknown): MutationOutcome {
  if (!(error instanceof ApiError)) throw error;
  return { status: error.status, code: error.code, detail: error.message };
}

function captureOutcome({ type }: ExpenseMutation, apply: () => void): MutationOutcome {
  try {
    apply();
    return { status: SUCCESS_STATUSES[type], code: null, detail: null };
  } catch (error) {
    return convertToOutcome(error);
  }
}

/** Must follow the ledger locks, which make a concurrent duplicate wait for the first request. */
export async function loadOutcomeLog(
  tx: Transaction,
  userId: string,
  mutations: readonly ExpenseMutation[],
  now: Date,
): Promise<OutcomeLog> {
  const keys = mutations.flatMap(({ idempotencyKey }) => idempotencyKey ?? []);
  const storedRows = await selectOutcomes(tx, { userId, keys });
  const rowsByKey = new Map(storedRows.map((row) => [row.idempotencyKey, row]));
  const newRows: OutcomeRow[] = [];

  return {
    applyOnce(mutation, apply) {
      const { idempotencyKey } = mutation;
      if (idempotencyKey === undefined) return captureOutcome(mutation, apply);
      const target = `${mutation.type} ${getExpenseId(mutation)}`;
      const storedRow = rowsByKey.get(idempotencyKey);
      if (storedRow?.target === target) return storedRow.outcome as MutationOutcome;
      if (storedRow) return convertToOutcome(createKeyReusedError(idempotencyKey));

      const row = {
        userId,
        idempotencyKey,
        target,
        outcome: captureOutcome(mutation, apply),
        createdAt: now,
      };
      rowsByKey.set(idempotencyKey, row);
      newRows.push(row);
      return row.outcome;
    },
    async save() {
      await insertOutcomes(tx, newRows);
    },
  };
}
