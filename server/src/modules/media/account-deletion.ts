import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { media } from '../../db/schema/media';
import { getUserDirectory, removePath } from './storage';

/** Call it after `removeUserFromLedgers`, which detaches the media from its expenses. */
export async function deleteUserMedia(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(media).where(eq(media.uploaderId, userId));
}

/** Call it after the commit. If it is never reached, the clean-up job removes the files. */
export async function removeUserMediaFiles(mediaDirectory: string, userId: string): Promise<void> {
  await removePath(getUserDirectory(mediaDirectory, userId));
}
