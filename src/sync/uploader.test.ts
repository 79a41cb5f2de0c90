import { getMediaId } from '@daytile/domain/media-keys';

import type { UploadState } from '@/api/types';

import { createSyncFixture, enableSkippableTimers, waitUntil } from '../../test/fakes/sync-fixture';
import { PREPARED_PHOTO, type TestDevice } from '../../test/fakes/test-device';
import { UPLOAD_RETRY_DELAYS_MS } from './uploader';

const SERVER_ERROR = { status: 500, code: 'internal_error' } as const;

function getUploadState(device: TestDevice): UploadState | undefined {
  return Object.values(device.state.uploads)[0]?.state;
}

async function createPhotoFixture() {
  const fixture = await createSyncFixture();
  const expense = await fixture.device.saveExpense({ media: PREPARED_PHOTO });
  if (!expense.media) throw new Error('the saved expense has no media');
  return { ...fixture, expense, media: expense.media };
}

async function exhaustRetries(device: TestDevice): Promise<void> {
  await device.sync();
  for (const delayMs of UPLOAD_RETRY_DELAYS_MS) {
    jest.advanceTimersByTime(delayMs);
    await device.sync();
  }
}

test('a photo uploads after its expense has reached the server', async () => {
  const { device, server, media } = await createPhotoFixture();

  await device.account.engine.uploadPending();
  expect(getUploadState(device)).toBe('local');
  await device.sync();

  expect(getUploadState(device)).toBe('uploaded');
  expect(server.database.uploadedMediaIds).toEqual([getMediaId(media.key)]);
});

test('a video uploads with its poster', async () => {
  const { device } = await createSyncFixture();
  const uploadFiles = jest.spyOn(device.services.fileTransfer, 'uploadFiles');
  await device.saveExpense({ media: { ...PREPARED_PHOTO, type: 'video', durationSec: 3 } });

  await device.sync();

  expect(uploadFiles.mock.calls[0]?.[0].fileUris).toEqual({
    file: expect.stringMatching(/\.mp4$/),
    poster: expect.stringMatching(/\.thumb\.jpg$/),
  });
});

test('a photo uploads from the document directory after its path has changed', async () => {
  const { device } = await createPhotoFixture();
  jest
    .spyOn(device.services.mediaFiles, 'getUri')
    .mockImplementation((name) => `file:///moved/${name}`);
  const uploadFiles = jest.spyOn(device.services.fileTransfer, 'uploadFiles');

  await device.restart();
  await device.sync();

  expect(uploadFiles.mock.calls[0]?.[0].fileUris.file).toMatch('file:///moved/');
  expect(getUploadState(device)).toBe('uploaded');
});

test('an upload is not repeated before its backoff has passed', async () => {
  const { device, server } = await createPhotoFixture();
  server.injectFailure('POST /media', SERVER_ERROR);

  await device.sync();
  await device.sync();

  expect(server.listRequests('POST /media')).toHaveLength(1);
});

test('an upload is failed after three retries', async () => {
  enableSkippableTimers();
  const { device, server } = await createPhotoFixture();
  server.injectFailure('POST /media', SERVER_ERROR, Infinity);

  await exhaustRetries(device);

  expect(server.listRequests('POST /media')).toHaveLength(4);
  expect(getUploadState(device)).toBe('failed');
});

test('the user can retry a failed upload', async () => {
  enableSkippableTimers();
  const { device, server, media } = await createPhotoFixture();
  server.injectFailure('POST /media', SERVER_ERROR, 4);
  await exhaustRetries(device);

  await device.account.uploads.retry(media);
  await waitUntil(() => getUploadState(device) === 'uploaded');

  expect(server.database.uploadedMediaIds).toHaveLength(1);
});

test('losing the connection during an upload does not use a retry', async () => {
  const { device } = await createPhotoFixture();
  jest.spyOn(device.services.fileTransfer, 'uploadFiles').mockImplementationOnce(async () => {
    device.network.setOnline(false);
    throw new TypeError('connection lost');
  });

  await device.sync();

  expect(Object.values(device.state.uploads)).toMatchObject([{ state: 'local', failureCount: 0 }]);
});

test('an upload with an expired token is repeated after a refresh', async () => {
  const { device, server } = await createPhotoFixture();
  await device.account.sync.syncNow();
  server.database.accessTokens.clear();

  await device.account.engine.uploadPending();

  expect(getUploadState(device)).toBe('uploaded');
});

test('the photo of an expense that was deleted offline is not uploaded', async () => {
  const { device, server, expense } = await createPhotoFixture();
  await device.account.expenses.deleteExpense(expense);

  await device.restart();
  await device.sync();

  expect(server.database.uploadedMediaIds).toEqual([]);
  expect(await device.services.mediaFiles.listNames()).toEqual([]);
});

test('uploaded files are deleted by the first sync of the next launch', async () => {
  const { device } = await createPhotoFixture();
  await device.sync();
  await device.restart();
  expect(await device.services.mediaFiles.listNames()).toHaveLength(2);

  await device.sync();

  expect(await device.services.mediaFiles.listNames()).toEqual([]);
});

test('a save whose file cannot be copied rejects and queues nothing', async () => {
  const { device } = await createSyncFixture();
  jest.spyOn(device.services.mediaFiles, 'saveFile').mockRejectedValue(new Error('disk full'));

  await expect(device.saveExpense({ media: PREPARED_PHOTO })).rejects.toMatchObject({
    code: 'storage_write_failed',
  });

  expect(device.state.queue).toEqual([]);
});
