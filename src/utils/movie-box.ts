import { IsoBoxReadView } from '@svta/cml-iso-bmff';

import type { FileReader } from '@/services/files';

export const MIN_HEADER_BYTES = 8;
const MAX_HEADER_BYTES = 16;
/** In the 32-bit size field, it means that a 64-bit size follows the type. */
const LARGE_SIZE_MARKER = 1;

/** The bytes of an MP4's `moov` box, without reading the media data, which can precede it. */
export async function readMovieBox(file: FileReader): Promise<Uint8Array | null> {
  let offset = 0;
  while (offset + MAX_HEADER_BYTES <= file.byteCount) {
    const header = new IsoBoxReadView(await file.readBytes(offset, offset + MAX_HEADER_BYTES));
    const shortSize = header.readUint(4);
    const type = header.readString(4);
    const size = shortSize === LARGE_SIZE_MARKER ? header.readUint(8) : shortSize;
    if (size < MIN_HEADER_BYTES || offset + size > file.byteCount) return null;
    if (type === 'moov') return file.readBytes(offset, offset + size);
    offset += size;
  }
  return null;
}
