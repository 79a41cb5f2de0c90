import { Directory, type File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Keeps the directories: on iOS the image cache stores nothing once its directory is gone. */
async function deleteFiles(entry: Directory | File): Promise<void> {
  // iOS keeps entries here that the app may not read or delete.
  if (entry instanceof Directory) await Promise.allSettled(entry.list().map(deleteFiles));
  else entry.delete();
}

export async function clearCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  await deleteFiles(Paths.cache);
}
