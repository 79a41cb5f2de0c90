import type { FileHandle } from 'node:fs/promises';
import { StreamTarget, type StreamTargetChunk } from 'mediabunny';

/** A nearly full disk accepts part of a write without an error; only the next write fails. */
async function writeChunk(file: FileHandle, { data, position }: StreamTargetChunk): Promise<void> {
  let offset = 0;
  while (offset < data.length) {
    const { bytesWritten } = await file.write(
      data,
      offset,
      data.length - offset,
      position + offset,
    );
    offset += bytesWritten;
  }
}

/** Replaces mediabunny's `FilePathTarget`, which ignores a partial write. The caller closes `file`. */
export function createFileTarget(file: FileHandle): StreamTarget {
  const stream = new WritableStream<StreamTargetChunk>({
    write: (chunk) => writeChunk(file, chunk),
  });
  return new StreamTarget(stream, { chunked: true });
}
