import type { RateQuote } from '@daytile/domain/fx';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Expense, FxRate, Ledger } from '@/api/types';

import type { LedgerRecord } from './ledger-record';
import type { QueueEntry } from './mutations';
import type { Upload } from './upload-store';

/** What one account holds in memory. `account-view.ts` derives what the screens show from it. */
export interface AccountState {
  /** The device's date, which decides the due occurrences. */
  today: string;
  ledgers: Ledger[];
  activeLedgerId: string | null;
  /** By ledger id. */
  records: Record<string, LedgerRecord>;
  /** The server's rows of the loaded months, by `getMonthKey`; null for a corrupt month. */
  months: Record<string, Expense[] | null>;
  queue: QueueEntry[];
  /** By media id. */
  uploads: Record<string, Upload>;
  rates: FxRate[];
  /** By ledger id and currency pair. */
  typedRates: Record<string, RateQuote>;
  isSyncing: boolean;
  hasSyncError: boolean;
  lastSyncedAt: string | null;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(today: string): AccountStore {
  return createStore<AccountState>(() => ({
    today,
    ledgers: [],
    activeLedgerId: null,
    records: {},
    months: {},
    queue: [],
    uploads: {},
    rates: [],
    typedRates: {},
    isSyncing: false,
    hasSyncError: false,
    lastSyncedAt: null,
  }));
}

export function getMonthKey(ledgerId: string, month: string): string {
  return `${ledgerId}/${month}`;
}
