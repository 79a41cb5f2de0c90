import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearCaches } from './caches';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

test('deletes a download and keeps a saved file', async () => {
  const files = [new File(Paths.cache, 'export.csv'), new File(Paths.document, 'photo.jpg')];
  files.forEach((file) => file.write('content'));

  await clearCaches();

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});

test('empties a subdirectory without deleting it', async () => {
  const directory = new Directory(Paths.cache, 'images');
  directory.create();
  new File(directory, 'thumbnail.jpg').write('content');

  await clearCaches();

  expect([directory.exists, directory.list()]).toEqual([true, []]);
});

test('clears the cached thumbnails', async () => {
  await clearCaches();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
