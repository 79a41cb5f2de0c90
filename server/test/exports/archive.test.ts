import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { createArchive } from '../../src/modules/exports/archive';

const DISK_PATH = fileURLToPath(import.meta.url);

test.each([1, 1000])('predicts the size of an archive of %i files', async (fileCount) => {
  const archivePaths = Array.from({ length: fileCount }, (_, index) => `media/photo-${index}.jpg`);
  const files = new Map(archivePaths.map((archivePath) => [archivePath, DISK_PATH]));

  const { stream, byteCount } = await createArchive(files, createLogger('silent'));

  expect((await buffer(stream)).length).toBe(byteCount);
});
