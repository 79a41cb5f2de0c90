import { formatLocalDate } from '@daytile/domain/dates';

import { createAccountStore } from './account-state';
import { createAccountView } from './account-view';
import type { AccountContext, DataServices } from './context';
import { createExpenseCache } from './expense-cache';
import { openJsonStorage } from './json-storage';
import { isRecordKey, openLedgerCache } from './ledger-cache';
import { openMutationQueue } from './mutation-queue';
import { openRateCache } from './rate-cache';
import { openUploadStore } from './upload-store';

function getAccountScope(userId: string): string {
  return `account/${userId}`;
}

/** Reads what the account has stored, except its expenses, which load by month on demand. */
export async function openAccountContext(
  base: Pick<AccountContext, 'userId' | 'services' | 'api' | 'notify' | 'signal'>,
): Promise<AccountContext> {
  const { userId, services, api, notify } = base;
  const storage = await openJsonStorage(services.storage, getAccountScope(userId));
  const store = createAccountStore(formatLocalDate(services.clock.getNow()));
  const expenseCache = createExpenseCache(storage, store);
  const [queue, ledgerCache, rateCache, uploadStore] = await Promise.all([
    openMutationQueue(storage, store, services.cryptography),
    openLedgerCache(storage, store, expenseCache, notify),
    openRateCache(storage, store, api.client, services.clock),
    openUploadStore(storage, store, services, userId),
  ]);
  const view = createAccountView(store, userId);
  return {
    ...base,
    storage,
    store,
    view,
    queue,
    ledgerCache,
    expenseCache,
    rateCache,
    uploadStore,
  };
}

/** Cursors go first, so that an interrupted erasure leaves none that covers missing rows. */
export async function eraseAccountData(services: DataServices, userId: string): Promise<void> {
  const storage = await openJsonStorage(services.storage, getAccountScope(userId));
  await storage.remove(storage.listKeys('').filter(isRecordKey));
  await storage.remove(storage.listKeys(''));
  const fileNames = (await services.mediaFiles.listNames()).filter((name) => name.includes(userId));
  for (const name of fileNames) await services.mediaFiles.deleteFile(name);
}
