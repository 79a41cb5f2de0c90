import { randomUUID } from 'node:crypto';
import { getMediaKeys } from '@daytile/domain/media-keys';
import type { Expense } from '@/api/types';
import { createPhotoFile } from './gallery';
import { createExpense, readBody, type TestUser } from './test-user';

type ExpenseOptions = Parameters<typeof createExpense>[1];

const PHOTO_SIZE = { width: 800, height: 600 };

/** An expense whose photo has not been uploaded, as another device leaves it while offline. */
export function createExpenseAwaitingPhoto(
  user: TestUser,
  options?: ExpenseOptions,
  mediaId = randomUUID(),
): Promise<Expense> {
  const { key } = getMediaKeys(mediaId, 'photo');
  return createExpense(user, { ...options, media: { key, type: 'photo', ...PHOTO_SIZE } });
}

/** An expense with an uploaded photo of one colour. */
export async function createPhotoExpense(
  user: TestUser,
  { color, ...options }: ExpenseOptions & { color?: string } = {},
): Promise<Expense> {
  const mediaId = randomUUID();
  const expense = await createExpenseAwaitingPhoto(user, options, mediaId);
  const { buffer, name, mimeType } = await createPhotoFile({ color, ...PHOTO_SIZE });
  const form = new FormData();
  form.append('id', mediaId);
  form.append('file', new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
  await readBody(
    user.api.POST('/media', { body: { id: mediaId, file: name }, bodySerializer: () => form }),
  );
  return expense;
}
