import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { getMediaKeys } from '@daytile/domain/media-keys';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNotNull, isNull, lte, notExists } from 'drizzle-orm';
import { expenses } from '../../db/schema/expenses';
import { media } from '../../db/schema/media';
import { users } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { defineJob } from '../../jobs/job';
import { removeUserMediaFiles } from './account-deletion';
import { getMediaPath, getStagingRoot, removePath } from './storage';

/** An offline device can still hold the expense that uses an upload. */
const RETENTION_DAY_COUNT = 30;
const STAGING_RETENTION_DAY_COUNT = 1;
const BATCH_ROW_COUNT = 500;

/** `reserveMedia` clears `unreferencedAt`, so a row that is used again starts a new period. */
async function removeUnreferencedMedia({ db, clock, config }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const isUnreferenced = notExists(
    db.select({ id: expenses.id }).from(expenses).where(eq(expenses.mediaId, media.id)),
  );
  await db
    .update(media)
    .set({ unreferencedAt: now })
    .where(and(isNull(media.unreferencedAt), isUnreferenced));

  const expiredIds = db
    .select({ id: media.id })
    .from(media)
    .where(and(lte(media.unreferencedAt, subDays(now, RETENTION_DAY_COUNT)), isUnreferenced))
    .limit(BATCH_ROW_COUNT)
    .for('update', { skipLocked: true });
  let removedCount: number;
  do {
    // The rows are deleted for good only after their files, so a crash leaves no orphaned file.
    removedCount = await db.transaction(async (tx) => {
      const rows = await tx.delete(media).where(inArray(media.id, expiredIds)).returning();
      for (const { id, type, uploaderId } of rows) {
        for (const key of Object.values(getMediaKeys(id, type))) {
          await removePath(getMediaPath(config.mediaDirectory, uploaderId, key));
        }
      }
      return rows.length;
    });
  } while (removedCount >= BATCH_ROW_COUNT);
}

/** A process that is killed during an upload leaves its staging directory. */
async function removeStaleStagingDirectories({ config, clock }: Dependencies): Promise<void> {
  const stagingRoot = getStagingRoot(config.mediaDirectory);
  const cutoff = subDays(clock.getNow(), STAGING_RETENTION_DAY_COUNT);
  await mkdir(stagingRoot, { recursive: true });
  for (const name of await readdir(stagingRoot)) {
    const path = join(stagingRoot, name);
    // A running upload can remove its directory at any moment.
    const stats = await stat(path).catch(() => null);
    if (stats && stats.mtime < cutoff) await removePath(path);
  }
}

async function removeDeletedUserDirectories({ db, config }: Dependencies): Promise<void> {
  const deletedUsers = await db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedAt));
  for (const { id } of deletedUsers) await removeUserMediaFiles(config.mediaDirectory, id);
}

export const cleanUpMediaJob = defineJob({
  name: 'clean_up_media',
  schedule: '40 3 * * *',
  async run(dependencies) {
    await removeUnreferencedMedia(dependencies);
    await removeStaleStagingDirectories(dependencies);
    await removeDeletedUserDirectories(dependencies);
  },
});
