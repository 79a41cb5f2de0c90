import { defineBulkInsert } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { mutationOutcomes } from '../../db/schema/mutation-outcomes';
import { ApiError } from '../../http/api-error';
import { createKeyReusedError } from '../idempotency/service';
import type { BatchRows } from './batch-rows';
import { getExpenseId } from './mutations';
import type { ExpenseMutation, MutationOutcome } from './schemas';

export const SUCCESS_STATUSES = { create: 201, update: 200, delete: 204 } as const;

type OutcomeRow = typeof mutationOutcomes.$inferSelect;

export interface OutcomeLog {
  /** Returns the stored outcome of the mutation's key; without one, runs `apply` and records it. */
  applyOnce(mutation: ExpenseMutation, apply: () => void): MutationOutcome;
  save(tx: Transaction): Promise<void>;
}

const insertOutcomes = defineBulkInsert(mutationOutcomes);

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

export function createOutcomeLog(
  userId: string,
  storedRows: BatchRows['outcomes'],
  now: Date,
): OutcomeLog {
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
    async save(tx) {
      await insertOutcomes(tx, newRows);
    },
  };
}
