import { MAX as MAX_UUID } from 'uuid';
import { z } from 'zod';

export interface Position {
  version: number;
  id: string;
}

/** `version` and `id` are the position in the stream of expenses and tombstones. */
export interface Cursor extends Position {
  epoch: string;
  /** The ledger's version at the previous page, up to which the other tables were sent. */
  snapshotVersion: number;
}

const versionSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const cursorPartsSchema = z.tuple([z.uuid(), versionSchema, versionSchema, z.uuid()]);

/** The position after every row of `version`. */
export function getEndPosition(version: number): Position {
  return { version, id: MAX_UUID };
}

/** Before every row of the other tables, and after the expenses and tombstones of `version`. */
export function createStartCursor(epoch: string, version: number): Cursor {
  return { epoch, snapshotVersion: 0, ...getEndPosition(version) };
}

export function formatCursor({ epoch, snapshotVersion, version, id }: Cursor): string {
  return [epoch, snapshotVersion, version, id].join('.');
}

/** Undefined for a cursor that is malformed, of another epoch, or ahead of a restored ledger. */
export function parseCursor(
  text: string,
  ledger: { epoch: string; version: number },
): Cursor | undefined {
  const { data } = cursorPartsSchema.safeParse(text.split('.'));
  if (!data) return undefined;
  const [epoch, snapshotVersion, version, id] = data;
  if (epoch !== ledger.epoch || snapshotVersion > ledger.version) return undefined;
  return { epoch, snapshotVersion, version, id };
}
