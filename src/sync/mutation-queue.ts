import { Mutex } from 'async-mutex';

import type { ErrorCode } from '@/api/errors';
import type { Cryptography } from '@/services/cryptography';

import type { AccountStore } from './account-state';
import type { JsonStorage } from './json-storage';
import {
  type Creation,
  getRowId,
  isDeletion,
  mergeIntoCreation,
  type Mutation,
  type QueueEntry,
} from './mutations';

/** How long the undo toast of a deletion shows. */
export const UNDO_WINDOW_MS = 5000;

const KEY_PREFIX = 'queue/';

type StoredEntry = Omit<QueueEntry, 'sequence' | 'status'>;

/** One storage key per entry, so a save writes the same amount however long the queue is. */
export interface MutationQueue {
  /** Resolves to the entry's sequence once it is durable. */
  enqueue(mutation: Mutation, status?: 'pending' | 'held'): Promise<number>;
  /** Lets a held entry be sent. */
  release(sequence: number): void;
  /** Removes a held entry; resolves to false when it was already released. */
  cancel(sequence: number): Promise<boolean>;
  markAccepted(sequences: number[]): void;
  /** Moves a refused creation to the failed list; resolves to false when it was also deleted. */
  markFailed(entry: QueueEntry<Creation>, failureCode: ErrorCode): Promise<boolean>;
  /** Queues `creation` in place of a failed entry, in one write. */
  replaceFailed(sequence: number, creation: Creation): Promise<void>;
  remove(sequences: number[]): Promise<void>;
}

function getEntryKey(sequence: number): string {
  return KEY_PREFIX + sequence;
}

function parseSequence(key: string): number {
  return Number(key.slice(KEY_PREFIX.length));
}

/** An unreadable entry stays in storage, and its sequence is never reused. */
async function readEntries(storage: JsonStorage): Promise<QueueEntry[]> {
  const storedEntries = await storage.readValid<StoredEntry>(storage.listKeys(KEY_PREFIX));
  return [...storedEntries]
    .map(([key, entry]): QueueEntry => ({
      ...entry,
      sequence: parseSequence(key),
      status: entry.failureCode === null ? 'pending' : 'failed',
    }))
    .sort((left, right) => left.sequence - right.sequence);
}

export async function openMutationQueue(
  storage: JsonStorage,
  store: AccountStore,
  cryptography: Cryptography,
): Promise<MutationQueue> {
  const mutex = new Mutex();
  let lastSequence = storage
    .listKeys(KEY_PREFIX)
    .reduce((highest, key) => Math.max(highest, parseSequence(key)), 0);
  store.setState({ queue: await readEntries(storage) });

  function hasStatus(sequence: number, status: QueueEntry['status']): boolean {
    return store
      .getState()
      .queue.some((entry) => entry.sequence === sequence && entry.status === status);
  }

  function updateEntries(sequences: number[], changes: Partial<QueueEntry>): void {
    const targets = new Set(sequences);
    store.setState(({ queue }) => ({
      queue: queue.map((entry) => (targets.has(entry.sequence) ? { ...entry, ...changes } : entry)),
    }));
  }

  async function removeEntries(sequences: number[]): Promise<void> {
    if (sequences.length === 0) return;
    await storage.remove(sequences.map(getEntryKey));
    const targets = new Set(sequences);
    store.setState(({ queue }) => ({
      queue: queue.filter(({ sequence }) => !targets.has(sequence)),
    }));
  }

  async function writeEntry(
    sequence: number,
    mutation: Mutation,
    failureCode: ErrorCode | null,
  ): Promise<StoredEntry> {
    const entry = { idempotencyKey: cryptography.createUuid(), mutation, failureCode };
    await storage.write(getEntryKey(sequence), entry);
    return entry;
  }

  async function markFailed(entry: QueueEntry<Creation>, failureCode: ErrorCode): Promise<boolean> {
    const edits = store
      .getState()
      .queue.filter(
        ({ sequence, status, mutation }) =>
          sequence > entry.sequence &&
          status !== 'held' &&
          getRowId(mutation) === entry.mutation.row.id,
      );
    const isDeleted = edits.some(({ mutation }) => isDeletion(mutation));
    if (isDeleted) {
      await removeEntries([entry.sequence]);
    } else {
      const creation = edits
        .map(({ mutation }) => mutation)
        .reduce(mergeIntoCreation, entry.mutation);
      const storedEntry = await writeEntry(entry.sequence, creation, failureCode);
      updateEntries([entry.sequence], { ...storedEntry, status: 'failed' });
    }
    await removeEntries(edits.map(({ sequence }) => sequence));
    return !isDeleted;
  }

  return {
    enqueue: (mutation, status = 'pending') =>
      mutex.runExclusive(async () => {
        lastSequence += 1;
        const entry = {
          ...(await writeEntry(lastSequence, mutation, null)),
          sequence: lastSequence,
          status,
        };
        store.setState(({ queue }) => ({ queue: [...queue, entry] }));
        return entry.sequence;
      }),

    release(sequence) {
      // Under the mutex, so that an entry whose cancellation is being written is never sent.
      void mutex.runExclusive(() => {
        if (hasStatus(sequence, 'held')) updateEntries([sequence], { status: 'pending' });
      });
    },

    cancel: (sequence) =>
      mutex.runExclusive(async () => {
        if (!hasStatus(sequence, 'held')) return false;
        await removeEntries([sequence]);
        return true;
      }),

    markAccepted: (sequences) => updateEntries(sequences, { status: 'accepted' }),

    markFailed: (entry, failureCode) => mutex.runExclusive(() => markFailed(entry, failureCode)),

    replaceFailed: (sequence, creation) =>
      mutex.runExclusive(async () => {
        if (!hasStatus(sequence, 'failed')) return;
        updateEntries([sequence], {
          ...(await writeEntry(sequence, creation, null)),
          status: 'pending',
        });
      }),

    remove: (sequences) => mutex.runExclusive(() => removeEntries(sequences)),
  };
}
