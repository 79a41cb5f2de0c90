import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { expenses } from '../../db/schema/expenses';
import { groupDeletionNotices, joinLockouts } from '../../db/schema/groups';
import { ledgers } from '../../db/schema/ledgers';
import { media } from '../../db/schema/media';
import { mutationOutcomes } from '../../db/schema/mutation-outcomes';
import { endMembership } from '../groups/members';
import { loadMembers, lockLedgersOfParticipant, type MemberLedger } from './lock';
import { deleteLedgerRows } from './service';

/** An owner can attach media to another author's expense, so the uploader counts as well. */
async function eraseMediaAndCoordinates(
  tx: Transaction,
  ledger: MemberLedger,
  userId: string,
  now: Date,
): Promise<void> {
  const uploadedMediaIds = tx
    .select({ id: media.id })
    .from(media)
    .where(eq(media.uploaderId, userId));
  const hasPrivateData = or(isNotNull(expenses.mediaId), isNotNull(expenses.lat));
  await tx
    .update(expenses)
    .set({ mediaId: null, lat: null, lng: null, updatedAt: now, version: ledger.version })
    .where(
      and(
        eq(expenses.ledgerId, ledger.id),
        or(
          and(eq(expenses.authorId, userId), hasPrivateData),
          inArray(expenses.mediaId, uploadedMediaIds),
        ),
      ),
    );
}

async function removeUserFromLedger(
  tx: Transaction,
  ledger: MemberLedger,
  userId: string,
  now: Date,
): Promise<void> {
  if (ledger.ownerId === userId) {
    const successorId = ledger.memberIds.find((memberId) => memberId !== userId);
    if (successorId === undefined) return deleteLedgerRows(tx, ledger.id);
    await tx.update(ledgers).set({ ownerId: successorId }).where(eq(ledgers.id, ledger.id));
  }
  await endMembership(tx, ledger, userId, now);
  await eraseMediaAndCoordinates(tx, ledger, userId, now);
}

/** The ledger side of account deletion. The caller has locked the user's row. */
export async function removeUserFromLedgers(
  tx: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  for (const ledger of await loadMembers(tx, await lockLedgersOfParticipant(tx, userId)))
    await removeUserFromLedger(tx, ledger, userId, now);
  await tx.delete(mutationOutcomes).where(eq(mutationOutcomes.userId, userId));
  await tx.delete(groupDeletionNotices).where(eq(groupDeletionNotices.userId, userId));
  await tx.delete(joinLockouts).where(eq(joinLockouts.userId, userId));
}
