import type { Expense } from '@/api/types';

import { CorruptValueError, type JsonStorage } from './json-storage';
import { waitForAll } from './tasks';

/** The largest row is about 2.4 KB of JSON, which keeps a value under 1 MB. */
const MAX_CHUNK_ROW_COUNT = 400;

/** By expense id; null removes the row. */
export type RowChanges = Map<string, Expense | null>;

function getShardPrefix(ledgerId: string): string {
  return `ledger/${ledgerId}/month/`;
}

export function listStoredMonths(storage: JsonStorage, ledgerId: string): string[] {
  const prefix = getShardPrefix(ledgerId);
  const months = storage
    .listKeys(prefix)
    .map((key) => key.slice(prefix.length, key.lastIndexOf('/')));
  return [...new Set(months)];
}

async function readChunks(
  storage: JsonStorage,
  monthPrefix: string,
): Promise<Map<string, Expense[]>> {
  const chunks = await Promise.all(
    storage.listKeys(monthPrefix).map(async (key): Promise<[string, Expense[]]> => {
      const rows = await storage.read<Expense[]>(key);
      if (!Array.isArray(rows)) throw new CorruptValueError(`key ${key} holds no array`);
      return [key, rows];
    }),
  );
  return new Map(chunks);
}

export async function readMonth(
  storage: JsonStorage,
  ledgerId: string,
  month: string,
): Promise<Expense[]> {
  const chunks = await readChunks(storage, `${getShardPrefix(ledgerId)}${month}/`);
  return [...chunks.values()].flat();
}

/**
 * Returns the month's rows after `changes`. A row never moves between chunks, so an interruption
 * between two chunk writes loses nothing and repeating the call completes it.
 */
export async function updateMonth(
  storage: JsonStorage,
  ledgerId: string,
  month: string,
  changes: RowChanges,
): Promise<Expense[]> {
  const monthPrefix = `${getShardPrefix(ledgerId)}${month}/`;
  const chunks = await readChunks(storage, monthPrefix);
  const storedIds = new Set([...chunks.values()].flat().map(({ id }) => id));
  const newRows = [...changes.values()]
    .filter((row) => row !== null)
    .filter(({ id }) => !storedIds.has(id));
  const changedChunks = new Map<string, Expense[]>();

  for (const [key, rows] of chunks) {
    if (!rows.some(({ id }) => changes.has(id))) continue;
    changedChunks.set(
      key,
      rows.filter(({ id }) => changes.get(id) !== null).map((row) => changes.get(row.id) ?? row),
    );
  }
  for (let chunkIndex = 0; newRows.length > 0; chunkIndex += 1) {
    const key = monthPrefix + chunkIndex;
    const rows = changedChunks.get(key) ?? chunks.get(key) ?? [];
    const addedRows = newRows.splice(0, MAX_CHUNK_ROW_COUNT - rows.length);
    if (addedRows.length > 0) changedChunks.set(key, [...rows, ...addedRows]);
  }

  await waitForAll([...changedChunks].map(([key, rows]) => storage.write(key, rows)));
  return [...new Map([...chunks, ...changedChunks]).values()].flat();
}
