import { mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ApiError } from '../../http/api-error';
import { isSystemError } from '../../system-error';

export function getUserDirectory(mediaDirectory: string, userId: string): string {
  return join(mediaDirectory, userId);
}

export function getMediaPath(mediaDirectory: string, uploaderId: string, key: string): string {
  return join(getUserDirectory(mediaDirectory, uploaderId), key);
}

/** Inside `mediaDirectory`, because a rename is atomic only within one file system. */
export function getStagingRoot(mediaDirectory: string): string {
  return join(mediaDirectory, 'staging');
}

export async function removePath(path: string): Promise<void> {
  await rm(path, { recursive: true, force: true });
}

/** Runs `task` with an empty directory that is removed afterwards, and maps a full disk to 507. */
export async function runInStagingDirectory<T>(
  mediaDirectory: string,
  task: (stagingDirectory: string) => Promise<T>,
): Promise<T> {
  try {
    const stagingRoot = getStagingRoot(mediaDirectory);
    await mkdir(stagingRoot, { recursive: true });
    const stagingDirectory = await mkdtemp(join(stagingRoot, 'upload-'));
    return await task(stagingDirectory).finally(() => removePath(stagingDirectory));
  } catch (error) {
    if (isSystemError(error) && (error.code === 'ENOSPC' || error.code === 'EDQUOT')) {
      throw new ApiError(507, 'server_storage_full', `MEDIA_DIRECTORY write failed: ${error.code}`);
    }
    throw error;
  }
}

async function flushPath(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** After a crash, `targetPath` is either absent or complete. */
export async function moveFileDurably(sourcePath: string, targetPath: string): Promise<void> {
  const targetDirectory = dirname(targetPath);
  const createdDirectory = await mkdir(targetDirectory, { recursive: true });
  if (createdDirectory !== undefined) await flushPath(dirname(targetDirectory));
  await flushPath(sourcePath);
  await rename(sourcePath, targetPath);
  await flushPath(targetDirectory);
}
