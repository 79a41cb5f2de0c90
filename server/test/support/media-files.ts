import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp, { type Sharp } from 'sharp';
import type { Response, Test } from 'supertest';
import type { MediaInput } from '../../src/modules/media/schemas';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

export const VIDEO_LOCATION = '+37.5665+126.9780/';

/** An `avcC` record with one SPS and one PPS. The server copies packets and never decodes them. */
const AVC_DESCRIPTION = Buffer.from('0142000affe100076742000af841a201000468ce3880', 'hex');
const KEY_FRAME = Buffer.from('0000000565888400ff', 'hex');

export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#D97706' } });
}

export function createJpeg(): Promise<Buffer> {
  return createImage().jpeg().toBuffer();
}

/** A 1280×720 MP4, rotated to portrait, with a location tag. */
export async function createVideo(durationSec = 2): Promise<Buffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation: 90 });
  output.setMetadataTags({ raw: { '©xyz': VIDEO_LOCATION } });
  await output.start();
  for (let second = 0; second < durationSec; second += 1) {
    await source.add(new EncodedPacket(KEY_FRAME, 'key', second, 1), {
      decoderConfig: {
        codec: 'avc1.42000a',
        codedWidth: 1280,
        codedHeight: 720,
        description: AVC_DESCRIPTION,
      },
    });
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}

export function postMedia(client: ApiClient, file: Buffer, id: string = randomUUID()): Test {
  return client.post('/media').field('id', id).attach('file', file, 'upload.jpg');
}

export function createPhotoInput(id: string = randomUUID()): MediaInput {
  return { key: `${id}.jpg`, type: 'photo', width: 64, height: 48 };
}

/** Returns the `media` field of an expense that uses the upload. */
export async function uploadPhoto(
  client: ApiClient,
  id: string = randomUUID(),
): Promise<MediaInput> {
  await postMedia(client, await createJpeg(), id).expect(201);
  return createPhotoInput(id);
}

export async function postVideo(
  client: ApiClient,
  id: string,
  durationSec?: number,
): Promise<Response> {
  return postMedia(client, await createVideo(durationSec), id).attach(
    'poster',
    await createJpeg(),
    'poster.jpg',
  );
}

export async function downloadBytes(client: ApiClient, path: string): Promise<Buffer> {
  return (await client.get(path).responseType('blob').expect(200)).body as Buffer;
}

/** File names under `MEDIA_DIRECTORY/<directoryName>`; empty when that directory does not exist. */
export function listMediaFiles({ dependencies }: TestServer, directoryName: string): string[] {
  const directory = join(dependencies.config.mediaDirectory, directoryName);
  return existsSync(directory) ? readdirSync(directory).sort() : [];
}
