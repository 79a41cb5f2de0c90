import { randomUUID } from 'node:crypto';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_THUMBNAIL_BYTES } from '../../src/modules/media/photo';
import {
  createExpense,
  createExpenseInput,
  createGroupFixture,
  describeResponse,
  fetchChanges,
} from '../support/ledger-fixtures';
import {
  createImage,
  createJpeg,
  createPhotoInput,
  createVideo,
  downloadBytes,
  listMediaFiles,
  postMedia,
  postVideo,
  uploadPhoto,
  VIDEO_LOCATION,
} from '../support/media-files';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const server = await setUpTestServer();
const user = await createTestUser(server);

async function storePhoto(file: Buffer): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  const id = randomUUID();
  await postMedia(user, file, id).expect(201);
  return {
    photo: await downloadBytes(user, `/media/${id}.jpg`),
    thumbnail: await downloadBytes(user, `/media/${id}.thumb.jpg`),
  };
}

describe('photo', () => {
  test('stores a 4032×3024 photo with orientation 6 as 1200×1600', async () => {
    const file = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { photo } = await storePhoto(file);

    expect(await sharp(photo).metadata()).toMatchObject({ width: 1200, height: 1600 });
  });

  test('turns the thumbnail upright', async () => {
    const leftHalfBlack = createImage(50, 100).extend({ left: 50, background: 'black' });
    const file = await leftHalfBlack.withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { thumbnail } = await storePhoto(file);

    const topRightPixel = await sharp(thumbnail)
      .extract({ left: 300, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(Math.max(...topRightPixel)).toBeLessThan(20);
  });

  test('removes the EXIF data', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' } };

    const { photo, thumbnail } = await storePhoto(
      await createImage().withExif(exif).jpeg().toBuffer(),
    );

    expect((await sharp(photo).metadata()).exif).toBeUndefined();
    expect((await sharp(thumbnail).metadata()).exif).toBeUndefined();
  });

  test('keeps the thumbnail of a noisy photo within its size limit', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 120 } as const;
    const image = sharp({
      create: { width: 320, height: 320, channels: 3, background: 'black', noise },
    });

    const { thumbnail } = await storePhoto(await image.png().toBuffer());

    expect(thumbnail.length).toBeLessThanOrEqual(MAX_THUMBNAIL_BYTES);
  });

  test('stores a PNG named .jpg as a JPEG', async () => {
    const { photo } = await storePhoto(await createImage().png().toBuffer());

    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg' });
  });
});

describe('video', () => {
  async function storeVideo(): Promise<Buffer> {
    const id = randomUUID();
    await postVideo(user, id);
    return downloadBytes(user, `/media/${id}.mp4`);
  }

  test('removes the location tag', async () => {
    expect((await createVideo()).includes(VIDEO_LOCATION)).toBe(true);

    expect((await storeVideo()).includes(VIDEO_LOCATION)).toBe(false);
  });

  test('keeps the rotation', async () => {
    const input = new Input({ source: new BufferSource(await storeVideo()), formats: [MP4] });

    expect(await (await input.getPrimaryVideoTrack())?.getRotation()).toBe(90);
  });

  test('accepts an MP4 with a 3GPP brand', async () => {
    const file = await createVideo();
    file.write('3gp4', file.indexOf('ftyp') + 4);

    const response = await postMedia(user, file).attach('poster', await createJpeg(), 'poster.jpg');

    expect(response.status).toBe(201);
  });

  test('refuses a video that is longer than the limit', async () => {
    expect(describeResponse(await postVideo(user, randomUUID(), 62))).toBe(
      '422 media_duration_limit',
    );
  });

  test('refuses a video without its tracks', async () => {
    const request = postMedia(user, (await createVideo()).subarray(0, 40));

    const response = await request.attach('poster', await createJpeg(), 'poster.jpg');

    expect(describeResponse(response)).toBe('422 media_unreadable');
  });
});

test.each<[string, string, () => Buffer | Promise<Buffer>]>([
  [
    'a HEIC photo',
    '415 media_type_unsupported',
    () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  ],
  [
    'an SVG image',
    '415 media_type_unsupported',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['an empty file', '415 media_type_unsupported', () => Buffer.alloc(0)],
  [
    'a truncated JPEG',
    '422 media_unreadable',
    async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 900),
  ],
  [
    'an image with too many pixels',
    '413 media_pixel_limit',
    () => createImage(8001, 8000).jpeg().toBuffer(),
  ],
  ['a video without a poster', '422 media_poster_missing', createVideo],
])('answers %s with %s', async (_description, expectedResponse, createFile) => {
  expect(describeResponse(await postMedia(user, await createFile()))).toBe(expectedResponse);
});

test.each([
  ['no file part', () => user.post('/media').field('id', randomUUID())],
  ['an id that is no UUID', () => postMedia(user, Buffer.from('x'), 'photo')],
  ['a JSON body', () => user.post('/media', { id: randomUUID() })],
  [
    'a multipart type without a boundary',
    () => user.post('/media').type('multipart/form-data').send('x'),
  ],
])('answers a request with %s with 400', async (_description, sendRequest) => {
  expect(describeResponse(await sendRequest())).toBe('400 invalid_request');
});

describe('ids', () => {
  test('a repeated upload returns the same keys and keeps the first content', async () => {
    const id = randomUUID();
    await uploadPhoto(user, id);

    const response = await postMedia(user, await createImage(10, 10).jpeg().toBuffer(), id);

    expect(response.body).toEqual({ key: `${id}.jpg`, thumbKey: `${id}.thumb.jpg` });
    expect(await sharp(await downloadBytes(user, `/media/${id}.jpg`)).metadata()).toMatchObject({
      width: 64,
    });
  });

  test('two simultaneous uploads of one id store one photo', async () => {
    const uploader = await createTestUser(server);
    const id = randomUUID();

    await Promise.all([uploadPhoto(uploader, id), uploadPhoto(uploader, id)]);

    expect(listMediaFiles(server, uploader.id)).toEqual([`${id}.jpg`, `${id}.thumb.jpg`]);
  });

  test("refuses an upload to the id that another user's expense reserved", async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const id = randomUUID();
    await createExpense(owner, ledger, { media: createPhotoInput(id) });

    const response = await postMedia(member, await createJpeg(), id);

    expect(describeResponse(response)).toBe('403 media_forbidden');
  });

  test("refuses an expense that names another user's upload", async () => {
    const { member, ledger } = await createGroupFixture(server);
    const media = await uploadPhoto(user);

    const response = await member.post('/expenses', createExpenseInput(ledger, { media }));

    expect(describeResponse(response)).toBe('403 media_forbidden');
  });

  test('an upload makes the other members pull its expense again', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    const id = randomUUID();
    await createExpense(owner, ledger, { media: createPhotoInput(id) });
    const { cursor, expenses } = await fetchChanges(member, ledger);

    await uploadPhoto(owner, id);

    expect(expenses).toMatchObject([{ media: { uploadState: 'uploading' } }]);
    expect((await fetchChanges(member, ledger, { cursor })).expenses).toMatchObject([
      { media: { uploadState: 'uploaded' } },
    ]);
  });
});
