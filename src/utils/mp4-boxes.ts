import type { FileReader } from '@/services/files';

/** A box of ISO/IEC 14496-12, which QuickTime calls an atom. The offsets delimit its payload. */
export interface Mp4Box {
  type: string;
  start: number;
  end: number;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** Values of the 32-bit size field that are not a size. */
const SIZE_UNTIL_END = 0;
const SIZE_IN_64_BITS = 1;

export async function readView(file: FileReader, start: number, end: number): Promise<DataView> {
  const bytes = await file.readBytes(start, end);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Decodes as Latin-1, in which byte 0xA9 is the `©` of a box type. */
export async function readText(file: FileReader, start: number, end: number): Promise<string> {
  return String.fromCharCode(...(await file.readBytes(start, end)));
}

async function readBox(file: FileReader, offset: number, parentEnd: number): Promise<Mp4Box> {
  const header = await readView(file, offset, Math.min(offset + LARGE_HEADER_BYTES, parentEnd));
  const type = await readText(file, offset + 4, offset + HEADER_BYTES);
  const size = header.getUint32(0);
  if (size === SIZE_IN_64_BITS) {
    return { type, start: offset + LARGE_HEADER_BYTES, end: offset + readUint64(header, 8) };
  }
  const end = size === SIZE_UNTIL_END ? parentEnd : offset + size;
  return { type, start: offset + HEADER_BYTES, end };
}

/** The boxes from `start`, until `end` or the first bytes that are not a box. */
export async function listBoxes(file: FileReader, start: number, end: number): Promise<Mp4Box[]> {
  const boxes: Mp4Box[] = [];
  let offset = start;
  while (offset + HEADER_BYTES <= end) {
    const box = await readBox(file, offset, end);
    if (box.end < box.start || box.end > end) break;
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

export async function findBox(
  file: FileReader,
  parent: Pick<Mp4Box, 'start' | 'end'> | undefined,
  type: string,
): Promise<Mp4Box | undefined> {
  const children = parent ? await listBoxes(file, parent.start, parent.end) : [];
  return children.find((box) => box.type === type);
}
