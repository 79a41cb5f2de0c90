import type { MediaSource } from '@/services/captured-media';
import type { MediaFiles } from '@/services/files';

import { createFakeServices } from '../../test/fakes/services';
import type { StoredValues } from './account';
import {
  createEntryBatchStorage,
  type EntryBatch,
  type EntryBatchStorage,
} from './entry-batch-storage';

const PHOTO: MediaSource = {
  type: 'photo',
  uri: 'file:///cache/a.heic',
  previewUri: 'file:///cache/a.heic',
  durationSec: null,
  capturedAt: '2026-03-01T09:00:00',
  coordinates: { lat: 35, lng: 129 },
  fingerprint: 'photo',
};
const VIDEO: MediaSource = {
  ...PHOTO,
  type: 'video',
  uri: 'file:///cache/b.mov',
  capturedAt: '2026-03-02T09:00:00',
  fingerprint: 'video',
};

let mediaFiles: MediaFiles;
let storage: EntryBatchStorage;

function createMemoryValues(): StoredValues {
  const texts = new Map<string, string>();
  return {
    read: async (name) => JSON.parse(texts.get(name) ?? 'null'),
    write: async (name, value) => void texts.set(name, JSON.stringify(value)),
    remove: async (name) => void texts.delete(name),
  };
}

async function loadBatch(): Promise<EntryBatch> {
  const batch = await storage.load();
  if (!batch) throw new Error('no batch is stored');
  return batch;
}

beforeEach(() => {
  const services = createFakeServices();
  mediaFiles = services.mediaFiles;
  storage = createEntryBatchStorage({ ...services, userId: 'mina', values: createMemoryValues() });
});

test('the first source is a durable copy of the earliest capture', async () => {
  await storage.create([VIDEO, PHOTO], null);

  const source = storage.getCurrentSource(await loadBatch());

  const uri = expect.stringMatching(/^file:\/\/\/documents\/.+\.heic$/);
  expect(source).toEqual({ ...PHOTO, uri, previewUri: uri });
});

test('a completed item is not loaded again', async () => {
  await storage.create([PHOTO, VIDEO], null);

  await storage.completeCurrentItem(await loadBatch());

  expect(storage.getCurrentSource(await loadBatch())?.fingerprint).toBe('video');
});

test('completing the last item removes the batch and its files', async () => {
  await storage.create([PHOTO, VIDEO], null);

  await storage.completeCurrentItem(await loadBatch());
  await storage.completeCurrentItem(await loadBatch());

  expect([await storage.load(), await mediaFiles.listNames()]).toEqual([null, []]);
});

test('discarding a batch keeps unrelated files', async () => {
  await mediaFiles.saveFile(PHOTO.uri, 'mina-upload.jpg');
  await storage.create([PHOTO, VIDEO], null);

  await storage.discard();

  expect(await mediaFiles.listNames()).toEqual(['mina-upload.jpg']);
});

test('a batch holds at most 30 items', async () => {
  await storage.create(Array<MediaSource>(31).fill(PHOTO), null);

  expect((await loadBatch()).items).toHaveLength(30);
});

test('a full disk rejects the batch and leaves no copy', async () => {
  const { saveFile } = mediaFiles;
  jest
    .spyOn(mediaFiles, 'saveFile')
    .mockImplementationOnce(saveFile)
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(storage.create([PHOTO, VIDEO], null)).rejects.toMatchObject({
    code: 'storage_write_failed',
  });

  expect(await mediaFiles.listNames()).toEqual([]);
});
