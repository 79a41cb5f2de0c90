import { File, FileMode } from 'expo-file-system';

import type { FileReader } from '../files';

export async function openFile(uri: string): Promise<FileReader> {
  const file = new File(uri);
  return {
    byteCount: file.size,
    // `File.slice` would load the whole file.
    async readBytes(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}
