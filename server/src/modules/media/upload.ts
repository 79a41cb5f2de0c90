import { getMediaKeys } from '@daytile/domain/media-keys';
import { and, eq, isNull, sum } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { expenses } from '../../db/schema/expenses';
import { media } from '../../db/schema/media';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { lockUser } from '../auth/accounts';
import { lockLedgers } from '../ledgers/lock';
import { reserveMedia } from './reservation';
import type { MediaKeys } from './schemas';
import { stageMedia, type UploadedFiles } from './staging';
import { getMediaPath, moveFileDurably } from './storage';

interface Upload extends UploadedFiles {
  id: string;
  stagingDirectory: string;
}

function createForbiddenError(id: string): ApiError {
  return new ApiError(403, 'media_forbidden', `media ${id} has another uploader or another type`);
}

async function assertWithinQuota(
  tx: Transaction,
  userId: string,
  addedByteCount: number,
  quotaBytes: number,
): Promise<void> {
  const [usage] = await tx
    .select({ byteCount: sum(media.byteCount) })
    .from(media)
    .where(eq(media.uploaderId, userId));
  if (Number(usage?.byteCount ?? 0) + addedByteCount > quotaBytes) {
    throw new ApiError(
      413,
      'media_quota_exceeded',
      `media of user ${userId} would exceed ${quotaBytes} bytes`,
    );
  }
}

/** The row exists before the files, so the clean-up job finds whatever a crash leaves behind. */
async function storeFiles(
  { db, config, clock }: Dependencies,
  userId: string,
  upload: Upload,
): Promise<MediaKeys> {
  const staged = await stageMedia(upload, upload.stagingDirectory);
  const { type, width, height, durationSec, byteCount } = staged;
  const keys = getMediaKeys(upload.id, type);
  const refusedKeys = await reserveMedia(db, userId, [{ key: keys.key, type, width, height }]);
  if (refusedKeys.size > 0) throw createForbiddenError(upload.id);

  const getPath = (key: string): string => getMediaPath(config.mediaDirectory, userId, key);
  await db.transaction(async (tx) => {
    // Serialises the quota check with the user's other uploads and with account deletion.
    await lockUser(tx, userId);
    const isPending = and(eq(media.id, upload.id), isNull(media.uploadedAt));
    if ((await tx.$count(media, isPending)) === 0) return;
    await assertWithinQuota(tx, userId, byteCount, config.mediaQuotaBytes);
    await moveFileDurably(staged.contentPath, getPath(keys.key));
    await moveFileDurably(staged.thumbnailPath, getPath(keys.thumbKey));
    await tx
      .update(media)
      .set({ width, height, durationSec, byteCount, uploadedAt: clock.getNow() })
      .where(isPending);
  });
  return keys;
}

/** Makes the members' devices pull the expenses again, now with `uploadState` uploaded. */
async function updateExpenseVersions(tx: Transaction, mediaId: string): Promise<void> {
  const usesMedia = eq(expenses.mediaId, mediaId);
  const rows = await tx.select({ ledgerId: expenses.ledgerId }).from(expenses).where(usesMedia);
  const ledgerIds = rows.map(({ ledgerId }) => ledgerId);
  for (const { id, version } of await lockLedgers(tx, ledgerIds)) {
    await tx
      .update(expenses)
      .set({ version })
      .where(and(usesMedia, eq(expenses.ledgerId, id)));
  }
}

/** A repeated upload keeps the first content and returns the same keys. */
export async function uploadMedia(
  dependencies: Dependencies,
  userId: string,
  upload: Upload,
): Promise<MediaKeys> {
  const { db } = dependencies;
  const [row] = await db.select().from(media).where(eq(media.id, upload.id));
  if (row && row.uploaderId !== userId) throw createForbiddenError(upload.id);
  const keys = row?.uploadedAt
    ? getMediaKeys(row.id, row.type)
    : await storeFiles(dependencies, userId, upload);
  // A separate transaction keeps the lock order of expense writes: the ledger, then the media row.
  await db.transaction((tx) => updateExpenseVersions(tx, upload.id));
  return keys;
}
