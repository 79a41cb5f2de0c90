import { getMediaId, getMediaKeys } from '@daytile/domain/media-keys';
import { and, eq, exists, isNotNull, isNull, or } from 'drizzle-orm';
import type { Response } from 'express';
import { expenses } from '../../db/schema/expenses';
import { memberships } from '../../db/schema/ledgers';
import { media } from '../../db/schema/media';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { getUserDirectory } from './storage';

/** The content of a key never changes; `private` keeps it out of shared caches. */
const CACHE_HEADERS = {
  'Cache-Control': 'private, max-age=31536000, immutable',
  Vary: 'Authorization',
};

function createNotFoundError(key: string): ApiError {
  return new ApiError(404, 'media_not_found', `media ${key} does not exist or is not readable`);
}

/** Media is readable by its uploader and by the members of a ledger whose expense uses it. */
async function findReadableDirectory(
  { db, config }: Dependencies,
  userId: string,
  key: string,
): Promise<string> {
  const sharedExpenses = db
    .select({ id: expenses.id })
    .from(expenses)
    .innerJoin(memberships, eq(memberships.ledgerId, expenses.ledgerId))
    .where(
      and(
        eq(expenses.mediaId, media.id),
        eq(memberships.userId, userId),
        isNull(memberships.leftAt),
      ),
    );
  const [row] = await db
    .select()
    .from(media)
    .where(
      and(
        eq(media.id, getMediaId(key)),
        isNotNull(media.uploadedAt),
        or(eq(media.uploaderId, userId), exists(sharedExpenses)),
      ),
    );
  if (!row || !Object.values(getMediaKeys(row.id, row.type)).includes(key)) {
    throw createNotFoundError(key);
  }
  return getUserDirectory(config.mediaDirectory, row.uploaderId);
}

function convertSendError(error: Error, key: string): Error {
  const status = 'status' in error ? error.status : undefined;
  if (status === 404) return createNotFoundError(key);
  if (status === 416) return new ApiError(416, 'invalid_request', `Range is outside media ${key}`);
  return error;
}

export async function sendMedia(
  dependencies: Dependencies,
  userId: string,
  key: string,
  response: Response,
): Promise<void> {
  const root = await findReadableDirectory(dependencies, userId, key);
  const error = await new Promise<Error | undefined>((resolve) => {
    response.sendFile(key, { root, cacheControl: false, headers: CACHE_HEADERS }, resolve);
  });
  // A video player closes its connection on every seek, which is no failure.
  if (error && !response.destroyed) throw convertSendError(error, key);
}
