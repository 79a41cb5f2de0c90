import { createReadStream, type ReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { PassThrough, type Readable } from 'node:stream';
import type { Logger } from 'pino';
import yazl from 'yazl';

/** Maps a path inside the archive to a path on disk. */
export type ArchiveFiles = Map<string, string>;

interface Archive {
  stream: Readable;
  byteCount: number;
}

/** Opens one file at a time, and only as fast as the result is read. */
export async function createArchive(files: ArchiveFiles, logger: Logger): Promise<Archive> {
  const archive = new yazl.ZipFile();
  const output = new PassThrough();
  const destroyOutput = (error: Error): void => void output.destroy(error);
  let currentFile: ReadStream | undefined;
  archive.on('error', destroyOutput).outputStream.pipe(output);
  output.on('close', () => currentFile?.destroy());

  for (const [archivePath, diskPath] of files) {
    // One lost file must not keep a user from the rest of the data.
    const stats = await stat(diskPath).catch((error: unknown) => {
      logger.warn({ err: error }, 'media file left out of an export');
    });
    if (!stats) continue;
    // Photos and videos are compressed already.
    const options = { mtime: stats.mtime, size: stats.size, compress: false };
    archive.addReadStreamLazy(archivePath, options, (provideStream) => {
      currentFile = createReadStream(diskPath).on('error', destroyOutput);
      provideStream(null, currentFile);
    });
  }
  // Uncompressed entries of known size give the total before any file is read.
  const byteCount = await new Promise<number>((resolve) => {
    // Unless ZIP64 is forced, yazl predicts 76 bytes too many once the directory passes 64 KB.
    archive.end({ forceZip64Format: true, comment: '' }, resolve as () => void);
  });
  return { stream: output, byteCount };
}
