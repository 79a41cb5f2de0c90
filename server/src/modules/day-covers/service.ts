import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { dayCovers } from '../../db/schema/day-covers';
import { expenses } from '../../db/schema/expenses';
import { createNotFoundError } from '../ledgers/errors';
import { lockMemberLedger } from '../ledgers/lock';
import type { DayCover } from './schemas';

export async function saveDayCover(
  tx: Transaction,
  userId: string,
  cover: DayCover,
): Promise<DayCover> {
  const { ledgerId, date, expenseId } = cover;
  const { version } = await lockMemberLedger(tx, userId, ledgerId);
  const expenseCount = await tx.$count(
    expenses,
    and(eq(expenses.id, expenseId), eq(expenses.ledgerId, ledgerId), eq(expenses.date, date)),
  );
  if (expenseCount === 0) throw createNotFoundError('expense', expenseId);
  await tx
    .insert(dayCovers)
    .values({ ...cover, version })
    .onConflictDoUpdate({
      target: [dayCovers.ledgerId, dayCovers.date],
      set: { expenseId, version },
    });
  return cover;
}
