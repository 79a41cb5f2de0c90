import { File, Paths } from 'expo-file-system';

import { createMediaFiles } from './media-files';

function createCacheFile(content: string): File {
  const file = new File(Paths.cache, 'capture.jpg');
  file.write(content);
  return file;
}

test('keeps a saved file after the cache is purged', async () => {
  const cacheFile = createCacheFile('photo');
  await createMediaFiles().saveFile(cacheFile.uri, 'kept.jpg');

  cacheFile.delete();

  expect(await new File(createMediaFiles().getUri('kept.jpg') ?? '').text()).toBe('photo');
});

test('replaces a file of the same name', async () => {
  const mediaFiles = createMediaFiles();
  await mediaFiles.saveFile(createCacheFile('first').uri, 'replaced.jpg');

  await mediaFiles.saveFile(createCacheFile('second').uri, 'replaced.jpg');

  expect(await new File(mediaFiles.getUri('replaced.jpg') ?? '').text()).toBe('second');
});

test('deletes a file twice without an error', async () => {
  const mediaFiles = createMediaFiles();
  await mediaFiles.saveFile(createCacheFile('photo').uri, 'deleted.jpg');

  await mediaFiles.deleteFile('deleted.jpg');
  await mediaFiles.deleteFile('deleted.jpg');

  expect(mediaFiles.getUri('deleted.jpg')).toBeNull();
});
