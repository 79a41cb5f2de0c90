import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import { getFirstRow, type Transaction } from '../../db/client';
import { mutationOutcomes } from '../../db/schema/mutation-outcomes';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';

interface WriteContext {
  dependencies: Dependencies;
  user: { id: string };
  headers: { 'idempotency-key'?: string };
  body: object | undefined;
  request: Request;
}

export function createKeyReusedError(idempotencyKey: string): ApiError {
  return new ApiError(
    422,
    'idempotency_key_reused',
    `idempotency key ${idempotencyKey} belongs to another mutation`,
  );
}

function describeTarget({ request, body }: WriteContext): string {
  const rowId = body && 'id' in body ? String(body.id) : '';
  return `${request.method} ${request.path} ${rowId}`;
}

/**
 * Runs `write` in a transaction and stores its result under the request's idempotency key. A retry
 * returns that result before any other check. A refusal rolls back and is not stored.
 */
export function runIdempotentWrite<Result>(
  context: WriteContext,
  write: (tx: Transaction, now: Date) => Promise<Result>,
): Promise<Result> {
  const { db, clock } = context.dependencies;
  const idempotencyKey = context.headers['idempotency-key'];
  const now = clock.getNow();
  if (idempotencyKey === undefined) return db.transaction((tx) => write(tx, now));

  const userId = context.user.id;
  const target = describeTarget(context);
  const hasKey = and(
    eq(mutationOutcomes.userId, userId),
    eq(mutationOutcomes.idempotencyKey, idempotencyKey),
  );
  return db.transaction(async (tx) => {
    // A concurrent duplicate waits in this statement until the first request has ended.
    const { rowCount } = await tx
      .insert(mutationOutcomes)
      .values({ userId, idempotencyKey, target, createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) {
      const stored = getFirstRow(await tx.select().from(mutationOutcomes).where(hasKey));
      if (stored.target !== target) throw createKeyReusedError(idempotencyKey);
      return stored.outcome as Result;
    }
    const result = await write(tx, now);
    await tx
      .update(mutationOutcomes)
      .set({ outcome: result ?? null })
      .where(hasKey);
    return result;
  });
}
