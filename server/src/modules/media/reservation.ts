import { getMediaId, getMediaKeys } from '@daytile/domain/media-keys';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { media } from '../../db/schema/media';
import type { MediaInput } from './schemas';

/**
 * Claims each id for `userId` in one statement, and returns the keys that it refused: those whose
 * id belongs to another user or to the other media type.
 */
export async function reserveMedia(
  executor: Executor,
  userId: string,
  inputs: readonly MediaInput[],
): Promise<Set<string>> {
  const refusedKeys = new Set(inputs.map(({ key }) => key));
  if (inputs.length === 0) return refusedKeys;
  // An upsert accepts each id once, and a fixed order keeps concurrent batches from deadlocking.
  const rows = [...new Map(inputs.map((input) => [getMediaId(input.key), input]))]
    .sort(([leftId], [rightId]) => leftId.localeCompare(rightId))
    .map(([id, { type, width, height, durationSec, fingerprint }]) => ({
      id,
      uploaderId: userId,
      type,
      width,
      height,
      durationSec,
      fingerprint,
    }));
  const reservedRows = await executor
    .insert(media)
    .values(rows)
    .onConflictDoUpdate({
      target: media.id,
      set: {
        unreferencedAt: null,
        fingerprint: sql`coalesce(${media.fingerprint}, excluded.fingerprint)`,
      },
      setWhere: sql`${media.uploaderId} = excluded.uploader_id and ${media.type} = excluded.type`,
    })
    .returning({ id: media.id, type: media.type });
  for (const { id, type } of reservedRows) refusedKeys.delete(getMediaKeys(id, type).key);
  return refusedKeys;
}
