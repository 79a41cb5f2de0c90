import { Directory, File, Paths } from 'expo-file-system';

import type { MediaFiles } from '../files';

export function createMediaFiles(): MediaFiles {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });

  return {
    async saveFile(sourceUri, name) {
      await new File(sourceUri).copy(new File(directory, name), { overwrite: true });
    },
    getUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    listNames: async () => directory.list().map((entry) => entry.name),
  };
}
