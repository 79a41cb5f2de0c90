import { type PackedExpense, packExpense, unpackExpense } from '@daytile/domain/packed-expenses';

import type { Expense } from '@/api/types';

import { type JsonStorage, readList } from './json-storage';

/** The largest row is about 2.4 KB of JSON, which keeps a value under 1 MB. */
const MAX_CHUNK_ROW_COUNT = 400;

/** By expense id; null removes the row. */
export type RowChanges = Map<string, Expense | null>;

/** The stored rows of one month. */
export interface MonthShard {
  listRows(): Expense[];
  /**
   * A row never moves between chunks, so an interruption between two chunk writes loses nothing
   * and repeating the changes completes them.
   */
  applyChanges(changes: RowChanges): Promise<void>;
}

function getShardPrefix(ledgerId: string): string {
  return `ledger/${ledgerId}/month/`;
}

function getChunkPrefix(ledgerId: string, month: string): string {
  return `${getShardPrefix(ledgerId)}${month}/`;
}

export function listStoredMonths(storage: JsonStorage, ledgerId: string): string[] {
  const prefix = getShardPrefix(ledgerId);
  const months = storage
    .listKeys(prefix)
    .map((key) => key.slice(prefix.length, key.lastIndexOf('/')));
  return [...new Set(months)];
}

async function readChunk(storage: JsonStorage, ledgerId: string, key: string): Promise<Expense[]> {
  // Format version 1 stored unpacked rows.
  const rows = await readList<PackedExpense | Expense>(storage, key);
  return rows.map((row) => (Array.isArray(row) ? unpackExpense(ledgerId, row) : row));
}

function writeChunks(storage: JsonStorage, chunks: [string, Expense[]][]): Promise<void> {
  return storage.writeAll(chunks.map(([key, rows]) => [key, rows.map(packExpense)]));
}

function createShard(
  storage: JsonStorage,
  chunkPrefix: string,
  chunks: Map<string, Expense[]>,
): MonthShard {
  const listRows = (): Expense[] => ([] as Expense[]).concat(...chunks.values());

  async function applyChanges(changes: RowChanges): Promise<void> {
    const storedIds = new Set(listRows().map(({ id }) => id));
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
      const key = chunkPrefix + chunkIndex;
      const rows = changedChunks.get(key) ?? chunks.get(key) ?? [];
      const addedRows = newRows.splice(0, MAX_CHUNK_ROW_COUNT - rows.length);
      if (addedRows.length > 0) changedChunks.set(key, [...rows, ...addedRows]);
    }

    await writeChunks(storage, [...changedChunks]);
    changedChunks.forEach((rows, key) => chunks.set(key, rows));
  }

  return { listRows, applyChanges };
}

export async function readShard(
  storage: JsonStorage,
  ledgerId: string,
  month: string,
): Promise<MonthShard> {
  const chunkPrefix = getChunkPrefix(ledgerId, month);
  const chunks = await Promise.all(
    storage
      .listKeys(chunkPrefix)
      .map(async (key) => [key, await readChunk(storage, ledgerId, key)] as const),
  );
  return createShard(storage, chunkPrefix, new Map(chunks));
}

/** Not atomic: repeat it after an interruption. */
export async function replaceShards(
  storage: JsonStorage,
  ledgerId: string,
  rowsByMonth: Map<string, Expense[]>,
): Promise<void> {
  const oldKeys: string[] = [];
  const chunks: [string, Expense[]][] = [];
  for (const [month, rows] of rowsByMonth) {
    const chunkPrefix = getChunkPrefix(ledgerId, month);
    oldKeys.push(...storage.listKeys(chunkPrefix));
    for (let start = 0; start < rows.length; start += MAX_CHUNK_ROW_COUNT) {
      const key = chunkPrefix + start / MAX_CHUNK_ROW_COUNT;
      chunks.push([key, rows.slice(start, start + MAX_CHUNK_ROW_COUNT)]);
    }
  }
  await storage.remove(oldKeys);
  await writeChunks(storage, chunks);
}
