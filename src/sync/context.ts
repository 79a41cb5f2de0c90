import type { AccountApi } from '@/api/account-api';
import type { Services } from '@/services/services';

import type { AccountStore } from './account-state';
import type { AccountView } from './account-view';
import type { ExpenseCache } from './expense-cache';
import type { JsonStorage } from './json-storage';
import type { LedgerCache } from './ledger-cache';
import type { MutationQueue } from './mutation-queue';
import type { Notify } from './notices';
import type { RateCache } from './rate-cache';
import type { UploadStore } from './upload-store';

/** The services that the data layer needs; none of them renders, so it also runs on Node. */
export type DataServices = Pick<
  Services,
  | 'apiUrl'
  | 'fetch'
  | 'clock'
  | 'cryptography'
  | 'installation'
  | 'storage'
  | 'secureStorage'
  | 'network'
  | 'appState'
  | 'mediaFiles'
  | 'fileTransfer'
  | 'authBrowser'
  | 'crashReporter'
  | 'clearCaches'
>;

/** The parts of one open account. Nothing in it is shared with another account. */
export interface AccountContext {
  userId: string;
  services: DataServices;
  api: AccountApi;
  notify: Notify;
  /** Aborted when the account closes. */
  signal: AbortSignal;
  storage: JsonStorage;
  store: AccountStore;
  view: AccountView;
  queue: MutationQueue;
  ledgerCache: LedgerCache;
  expenseCache: ExpenseCache;
  rateCache: RateCache;
  uploadStore: UploadStore;
}
