import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_UPLOAD_BYTES } from '@daytile/domain/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createExpense, createPersonalFixture, describeResponse } from '../support/ledger-fixtures';
import {
  createImage,
  createJpeg,
  listMediaFiles,
  postMedia,
  postVideo,
} from '../support/media-files';
import { setUpTestServer } from '../support/test-server';
import { createTestUser, type TestUser } from '../support/test-user';

vi.mock('node:fs/promises', { spy: true });

const server = await setUpTestServer({
  environment: { MEDIA_QUOTA_BYTES: '10000' },
  logger: createLogger('silent'),
});

/** Sends the start of a file part and leaves the request open. */
function startUpload(user: TestUser, contentLength: number): ClientRequest {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=b',
      'Content-Length': contentLength,
    },
  });
  upload.on('error', () => undefined);
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc');
  return upload;
}

function createDiskFullError(): Error {
  return Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
}

function failNextFileWrite(): void {
  vi.mocked(writeFile).mockRejectedValueOnce(createDiskFullError());
}

/** Fails the streams into which the request's file parts are received. */
function failStreamWrites(): void {
  const { createWriteStream } = fs;
  const failWrite = (...parameters: unknown[]): void =>
    (parameters.at(-1) as (error: Error) => void)(createDiskFullError());
  const spy = vi
    .spyOn(fs, 'createWriteStream')
    .mockImplementation((path) =>
      createWriteStream(path, { fs: { ...fs, write: failWrite, writev: failWrite } }),
    );
  onTestFinished(() => spy.mockRestore());
}

/** As a disk does when it runs out: one write is partial, and the next one fails. */
async function fillDiskDuringNextWrite(): Promise<void> {
  const handle = await open(import.meta.filename);
  await handle.close();
  const spy = vi
    .spyOn(Object.getPrototypeOf(handle) as FileHandle, 'write')
    .mockResolvedValueOnce({ bytesWritten: 1, buffer: '' })
    .mockRejectedValueOnce(createDiskFullError());
  onTestFinished(() => spy.mockRestore());
}

test('refuses an oversized upload before its body arrives', async () => {
  const upload = startUpload(await createTestUser(server), 2 * MAX_UPLOAD_BYTES);

  const [response] = (await once(upload, 'response')) as [IncomingMessage];

  expect(await json(response)).toMatchObject({ status: 413, code: 'media_size_limit' });
  upload.destroy();
});

test('leaves no file behind when an upload is cut off', async () => {
  const upload = startUpload(await createTestUser(server), 10_000);
  await expect.poll(() => listMediaFiles(server, 'staging')).toHaveLength(1);

  upload.destroy();

  await expect.poll(() => listMediaFiles(server, 'staging')).toEqual([]);
});

test('answers 507 while the disk is full, and accepts the retry', async () => {
  const user = await createTestUser(server);
  const [file, id] = [await createJpeg(), randomUUID()];
  failNextFileWrite();

  const responses = [await postMedia(user, file, id), await postMedia(user, file, id)];

  expect(responses.map(describeResponse)).toEqual(['507 server_storage_full', '201']);
});

test('answers 507 when the disk fills while a file arrives, and still saves expenses', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  failStreamWrites();

  const response = await postMedia(user, await createJpeg());

  expect(describeResponse(response)).toBe('507 server_storage_full');
  await expect(createExpense(user, ledger)).resolves.toMatchObject({ amount: '4500' });
});

test('answers 507 and stores nothing when the disk fills during the last write of a video', async () => {
  const user = await createTestUser(server);
  await fillDiskDuringNextWrite();

  const response = await postVideo(user, randomUUID());

  expect(describeResponse(response)).toBe('507 server_storage_full');
  expect(listMediaFiles(server, user.id)).toEqual([]);
});

test("refuses the upload that would take a user's media past the quota", async () => {
  const user = await createTestUser(server);
  const sixKilobytePhoto = await createImage(1000, 1000).jpeg().toBuffer();

  const responses = [
    await postMedia(user, sixKilobytePhoto),
    await postMedia(user, sixKilobytePhoto),
  ];

  expect(responses.map(describeResponse)).toEqual(['201', '413 media_quota_exceeded']);
});

test('stores only one of several concurrent uploads when the quota has room for one', async () => {
  const user = await createTestUser(server);
  const sixKilobytePhoto = await createImage(1000, 1000).jpeg().toBuffer();

  const responses = await Promise.all([1, 2, 3, 4].map(() => postMedia(user, sixKilobytePhoto)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 413, 413, 413]);
});
