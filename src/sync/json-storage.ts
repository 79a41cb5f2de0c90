import { AppError } from '@/api/errors';
import type { KeyValueStorage } from '@/services/storage';

/** Part of every key. A new format uses a new prefix and migrates the keys of the previous one. */
const FORMAT_PREFIX = 'v1/';

export class CorruptValueError extends Error {}

/** JSON values under one key prefix. Keys are relative to that prefix. */
export interface JsonStorage {
  listKeys(prefix: string): string[];
  /** Null for an absent key. Rejects with `CorruptValueError` for an unreadable value. */
  read<T>(key: string): Promise<T | null>;
  /** Leaves out absent keys and unreadable values. */
  readValid<T>(keys: string[]): Promise<Map<string, T>>;
  write(key: string, value: unknown): Promise<void>;
  /** One storage call, which is much faster than one per key but not atomic. */
  writeAll(entries: [string, unknown][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Waits for the writes in progress and rejects later ones. */
  close(): Promise<void>;
}

function parseJson<T>(text: string | null): T | null {
  try {
    return text === null ? null : (JSON.parse(text) as T);
  } catch {
    return null;
  }
}

/** Reports any failure of `write`, such as a full disk, as `storage_write_failed`. */
export async function runStorageWrite(target: string, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (cause) {
    throw new AppError('storage_write_failed', `writing ${target} failed`, { cause });
  }
}

export async function openJsonStorage(
  storage: KeyValueStorage,
  scope: string,
): Promise<JsonStorage> {
  const scopePrefix = `${FORMAT_PREFIX}${scope}/`;
  async function readKeys(): Promise<string[]> {
    return (await storage.getAllKeys())
      .filter((key) => key.startsWith(scopePrefix))
      .map((key) => key.slice(scopePrefix.length));
  }
  const storedKeys = new Set(await readKeys());
  const runningWrites = new Set<Promise<void>>();
  let isClosed = false;

  async function trackWrite(target: string, write: () => Promise<void>): Promise<void> {
    if (isClosed) throw new AppError('signed_out', `scope ${scope} is closed`);
    const runningWrite = runStorageWrite(target, write);
    runningWrites.add(runningWrite);
    await runningWrite.finally(() => runningWrites.delete(runningWrite));
  }

  return {
    listKeys: (prefix) => [...storedKeys].filter((key) => key.startsWith(prefix)),

    async read<T>(key: string): Promise<T | null> {
      if (!storedKeys.has(key)) return null;
      const value = parseJson<T>(await storage.getItem(scopePrefix + key).catch(() => null));
      if (value === null) throw new CorruptValueError(`key ${key} holds no readable JSON`);
      return value;
    },

    async readValid<T>(keys: string[]): Promise<Map<string, T>> {
      const values = new Map<string, T>();
      const fullKeys = keys.filter((key) => storedKeys.has(key)).map((key) => scopePrefix + key);
      if (fullKeys.length === 0) return values;
      for (const [fullKey, text] of await storage.multiGet(fullKeys)) {
        const value = parseJson<T>(text);
        if (value !== null) values.set(fullKey.slice(scopePrefix.length), value);
      }
      return values;
    },

    async write(key, value) {
      await trackWrite(`key ${key}`, () =>
        storage.setItem(scopePrefix + key, JSON.stringify(value)),
      );
      storedKeys.add(key);
    },

    async writeAll(entries) {
      if (entries.length === 0) return;
      const keys = entries.map(([key]) => key);
      try {
        await trackWrite(`${keys.length} keys`, () =>
          storage.multiSet(
            entries.map(([key, value]) => [scopePrefix + key, JSON.stringify(value)]),
          ),
        );
      } catch (error) {
        const writtenKeys = (await readKeys()).filter((key) => keys.includes(key));
        writtenKeys.forEach((key) => storedKeys.add(key));
        throw error;
      }
      keys.forEach((key) => storedKeys.add(key));
    },

    async remove(keys) {
      if (keys.length === 0) return;
      await trackWrite(`${keys.length} keys`, () =>
        storage.multiRemove(keys.map((key) => scopePrefix + key)),
      );
      keys.forEach((key) => storedKeys.delete(key));
    },

    async close() {
      isClosed = true;
      await Promise.allSettled(runningWrites);
    },
  };
}

/** For a value that can be fetched or entered again, so an unreadable one counts as absent. */
export async function readOptional<T>(storage: JsonStorage, key: string): Promise<T | null> {
  return (await storage.readValid<T>([key])).get(key) ?? null;
}

/** Empty for an absent key. Rejects with `CorruptValueError` for a value that is no array. */
export async function readList<T>(storage: JsonStorage, key: string): Promise<T[]> {
  const items = (await storage.read<T[]>(key)) ?? [];
  if (!Array.isArray(items)) throw new CorruptValueError(`key ${key} holds no array`);
  return items;
}
