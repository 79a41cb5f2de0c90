import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeResponse } from '../support/ledger-fixtures';
import { createJpeg, createVideo, postMedia } from '../support/media-files';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const PADDING_BYTES = 200_000;

const server = await setUpTestServer();

/** Appends a `free` box, into which the enlarged samples extend. */
async function createPaddedVideo(durationSec: number): Promise<Buffer> {
  const padding = Buffer.alloc(PADDING_BYTES);
  padding.writeUInt32BE(PADDING_BYTES);
  padding.write('free', 4);
  return Buffer.concat([await createVideo(durationSec), padding]);
}

/** Sets the 32-bit field at `fieldIndex` after the version and flags of a box. */
function setBoxField(video: Buffer, boxType: string, fieldIndex: number, value: number): void {
  video.writeUInt32BE(value, video.indexOf(boxType) + 8 + 4 * fieldIndex);
}

async function uploadVideo(video: Buffer): Promise<string> {
  const request = postMedia(await createTestUser(server), video, randomUUID());
  return describeResponse(await request.attach('poster', await createJpeg(), 'poster.jpg'));
}

test('refuses a video whose overlapping samples would outgrow the file', async () => {
  const video = await createPaddedVideo(50);
  setBoxField(video, 'stsz', 0, PADDING_BYTES);

  expect(await uploadVideo(video)).toBe('422 media_unreadable');
});

test('refuses a video with more samples than any camera records', async () => {
  const video = await createPaddedVideo(1);
  const sampleCount = PADDING_BYTES / 2;
  setBoxField(video, 'stsz', 0, 1);
  setBoxField(video, 'stsz', 1, sampleCount);
  setBoxField(video, 'stsc', 2, sampleCount);
  setBoxField(video, 'stts', 1, sampleCount);
  setBoxField(video, 'stts', 2, 0);

  expect(await uploadVideo(video)).toBe('422 media_unreadable');
});
