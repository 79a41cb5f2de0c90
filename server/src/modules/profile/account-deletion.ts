import { eq } from 'drizzle-orm';
import { purchases } from '../../db/schema/purchases';
import { users } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { lockUser } from '../auth/accounts';
import { enqueueGrantRevocation } from '../auth/oidc/revocation';
import { revokeUserTokens } from '../auth/sessions';
import { removeUserFromLedgers } from '../ledgers/account-deletion';
import { deleteUserMedia, removeUserMediaFiles } from '../media/account-deletion';

const ERASED_USER_FIELDS = {
  subject: null,
  email: null,
  passwordHash: null,
  encryptedProviderToken: null,
  displayName: null,
  timeZone: 'UTC',
  referredBy: null,
};

export async function deleteAccount(
  { db, clock, config, logger }: Dependencies,
  userId: string,
): Promise<void> {
  const now = clock.getNow();
  await db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    await removeUserFromLedgers(tx, userId, now);
    await deleteUserMedia(tx, userId);
    await revokeUserTokens(tx, userId);
    // Releases the user's receipts, which a new account can then restore.
    await tx.delete(purchases).where(eq(purchases.userId, userId));
    await tx
      .update(users)
      .set({ ...ERASED_USER_FIELDS, deletedAt: now })
      .where(eq(users.id, userId));
    await enqueueGrantRevocation(tx, user);
  });
  // The account is gone at this point; the media clean-up job retries a failed removal.
  await removeUserMediaFiles(config.mediaDirectory, userId).catch((error: unknown) =>
    logger.error({ err: error, userId }, 'removal of media files failed'),
  );
}
