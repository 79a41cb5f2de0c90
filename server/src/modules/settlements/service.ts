import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { formatTimestamp, getApiColumns } from '../../db/columns';
import { settlements } from '../../db/schema/settlements';
import { createIdConflictError, createNotFoundError } from '../ledgers/errors';
import { lockMemberLedger } from '../ledgers/lock';
import { assertNotDeleted, createTombstone, saveTombstones } from '../ledgers/tombstones';
import {
  assertCanModifyRow,
  assertParticipant,
  parseAmount,
  resolveCreatedAt,
} from '../ledgers/validation';
import type { Settlement, SettlementInput } from './schemas';

export const settlementColumns = {
  ...getApiColumns(settlements),
  createdAt: formatTimestamp(settlements.createdAt),
};

async function findSettlement(
  tx: Transaction,
  id: string,
  condition: SQL | undefined,
): Promise<Settlement | undefined> {
  const [settlement] = await tx
    .select(settlementColumns)
    .from(settlements)
    .where(and(eq(settlements.id, id), condition));
  return settlement;
}

export async function createSettlement(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  input: SettlementInput,
  now: Date,
): Promise<Settlement> {
  const ledger = await lockMemberLedger(tx, userId, ledgerId);
  assertParticipant(input.fromUserId, ledger);
  assertParticipant(input.toUserId, ledger);
  await assertNotDeleted(tx, ledgerId, input.id);
  await tx
    .insert(settlements)
    .values({
      ...input,
      ledgerId,
      authorId: userId,
      amount: parseAmount(input.amount, ledger.currency),
      createdAt: resolveCreatedAt(input.createdAt, now),
      version: ledger.version,
    })
    .onConflictDoNothing();
  const settlement = await findSettlement(
    tx,
    input.id,
    and(eq(settlements.ledgerId, ledgerId), eq(settlements.authorId, userId)),
  );
  if (!settlement) throw createIdConflictError(input.id);
  return settlement;
}

export async function deleteSettlement(
  tx: Transaction,
  userId: string,
  ledgerId: string,
  id: string,
): Promise<void> {
  const ledger = await lockMemberLedger(tx, userId, ledgerId);
  const settlement = await findSettlement(tx, id, eq(settlements.ledgerId, ledgerId));
  if (!settlement) throw createNotFoundError('settlement', id);
  assertCanModifyRow(userId, settlement, ledger);
  await tx.delete(settlements).where(eq(settlements.id, id));
  await saveTombstones(tx, [createTombstone(ledger, 'settlement', id)]);
}
