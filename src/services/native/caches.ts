import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export async function clearCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  // iOS keeps entries here that the app may not delete.
  await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
}
