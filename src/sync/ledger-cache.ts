import type { Ledger, LedgerList } from '@/api/types';

import type { AccountStore } from './account-state';
import type { ExpenseCache } from './expense-cache';
import { type JsonStorage, readOptional } from './json-storage';
import { getId, type LedgerRecord, mergeRows } from './ledger-record';
import type { Notify } from './notices';

const LIST_KEY = 'ledgers';
const ACTIVE_LEDGER_KEY = 'active-ledger';

/** The list of ledgers and the record of each. Only the holder of the sync lock changes them. */
export interface LedgerCache {
  /** Erases the ledgers that the server no longer lists, and tells the user why they left. */
  applyList(list: LedgerList): Promise<void>;
  /** True when `ledgers` differ from the stored list in nothing but their versions. */
  hasSameDetails(ledgers: Ledger[]): boolean;
  saveLedger(ledger: Ledger): Promise<void>;
  removeLedger(ledgerId: string): Promise<void>;
  saveRecord(ledgerId: string, record: LedgerRecord): Promise<void>;
  /** Erases the record and the expenses, so that the next pull starts from the beginning. */
  clearRows(ledgerId: string): Promise<void>;
  setActiveLedger(ledgerId: string): Promise<void>;
}

export function isRecordKey(key: string): boolean {
  return key.endsWith('/record');
}

function getRecordKey(ledgerId: string): string {
  return `ledger/${ledgerId}/record`;
}

function sortLedgers(ledgers: Ledger[]): Ledger[] {
  const getSortKey = ({ kind, createdAt, id }: Ledger): string =>
    `${kind === 'personal' ? 0 : 1}${createdAt}${id}`;
  return [...ledgers].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Ignores `version`, which changes with every write; `LedgerRecord.version` tracks it. */
function serializeDetails(ledgers: Ledger[]): string {
  return JSON.stringify(sortLedgers(ledgers).map((ledger) => ({ ...ledger, version: 0 })));
}

async function loadLedgers(storage: JsonStorage, store: AccountStore): Promise<void> {
  const ledgers = (await readOptional<Ledger[]>(storage, LIST_KEY)) ?? [];
  const records: Record<string, LedgerRecord> = {};
  for (const { id } of ledgers) {
    const record = await storage.read<LedgerRecord>(getRecordKey(id)).catch(() => null);
    if (record) records[id] = record;
  }
  store.setState({
    ledgers,
    records,
    activeLedgerId: await readOptional<string>(storage, ACTIVE_LEDGER_KEY),
  });
}

export async function openLedgerCache(
  storage: JsonStorage,
  store: AccountStore,
  expenseCache: ExpenseCache,
  notify: Notify,
): Promise<LedgerCache> {
  await loadLedgers(storage, store);

  async function clearRows(ledgerId: string): Promise<void> {
    await storage.remove(storage.listKeys(getRecordKey(ledgerId)));
    store.setState(({ records }) => ({
      records: Object.fromEntries(Object.entries(records).filter(([id]) => id !== ledgerId)),
    }));
    await expenseCache.clearLedger(ledgerId);
  }

  function hasSameDetails(ledgers: Ledger[]): boolean {
    return serializeDetails(ledgers) === serializeDetails(store.getState().ledgers);
  }

  async function saveLedgers(unsortedLedgers: Ledger[]): Promise<void> {
    if (hasSameDetails(unsortedLedgers)) return;
    const ledgers = sortLedgers(unsortedLedgers);
    await storage.write(LIST_KEY, ledgers);
    store.setState({ ledgers });
  }

  /** Works from the stored keys, so it also completes a removal that was interrupted. */
  async function clearUnlistedLedgers(): Promise<void> {
    const listedIds = store.getState().ledgers.map(getId);
    const storedIds = new Set(storage.listKeys('ledger/').map((key) => key.split('/')[1] ?? ''));
    for (const id of storedIds) {
      if (!listedIds.includes(id)) await clearRows(id);
    }
  }

  return {
    async applyList({ ledgers, deletedGroups }) {
      const listedIds = ledgers.map(getId);
      const removedLedgers = store.getState().ledgers.filter(({ id }) => !listedIds.includes(id));
      await saveLedgers(ledgers);
      for (const { id, name } of removedLedgers) {
        const isDeleted = deletedGroups.some((group) => group.id === id);
        notify({ type: isDeleted ? 'group-deleted' : 'removed-from-group', ledgerName: name });
      }
      await clearUnlistedLedgers();
    },

    hasSameDetails,

    saveLedger: (ledger) => saveLedgers(mergeRows(store.getState().ledgers, [ledger], getId)),

    async removeLedger(ledgerId) {
      await saveLedgers(mergeRows(store.getState().ledgers, [], getId, [ledgerId]));
      await clearUnlistedLedgers();
    },

    async saveRecord(ledgerId, record) {
      await storage.write(getRecordKey(ledgerId), record);
      store.setState(({ records }) => ({ records: { ...records, [ledgerId]: record } }));
    },

    clearRows,

    setActiveLedger(activeLedgerId) {
      store.setState({ activeLedgerId });
      return storage.write(ACTIVE_LEDGER_KEY, activeLedgerId);
    },
  };
}
