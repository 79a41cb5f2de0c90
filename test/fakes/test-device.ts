import { randomUUID } from 'node:crypto';

import type { DefaultCategoryKey } from '@daytile/domain/categories';

import type { Expense, Ledger } from '@/api/types';
import type { PreparedMedia } from '@/services/captured-media';
import type { Services } from '@/services/services';
import type { ExpenseFields } from '@/stores/account';
import type { Account } from '@/stores/create-account';
import { createStores, type Stores } from '@/stores/create-stores';
import type { SessionState } from '@/stores/sessionStore';
import type { AccountState } from '@/sync/account-state';
import type { AccountView } from '@/sync/account-view';
import type { Notice } from '@/sync/notices';

import { START_TIME } from './api/rows';
import { createMemoryStorage } from './memory-storage';
import { createFakeNetwork, createFakeServices } from './services';

export const PREPARED_PHOTO: PreparedMedia = {
  type: 'photo',
  uri: 'file:///cache/photo.jpg',
  thumbnailUri: 'file:///cache/thumbnail.jpg',
  width: 1200,
  height: 1600,
  durationSec: null,
  fingerprint: null,
};

/** The app's real data layer over fake services. It syncs only when a test tells it to. */
export class TestDevice {
  readonly storedValues = new Map<string, string>();
  readonly network = createFakeNetwork();
  readonly services: Services;
  now = new Date(START_TIME);
  stores: Stores;

  constructor(apiUrl: string, overrides: Partial<Services> = {}) {
    this.services = createFakeServices({
      apiUrl,
      network: this.network,
      storage: createMemoryStorage(this.storedValues),
      clock: { getNow: () => this.now },
      fetch: (input, init) =>
        this.network.isOnline()
          ? fetch(input, init)
          : Promise.reject(new TypeError('the device is offline')),
      ...overrides,
    });
    this.stores = createStores(this.services);
  }

  get session(): SessionState {
    return this.stores.session.getState();
  }

  get account(): Account {
    if (!this.session.account) throw new Error('the device has never signed in');
    return this.session.account;
  }

  get state(): AccountState {
    return this.account.context.store.getState();
  }

  get view(): AccountView {
    return this.account.context.view;
  }

  get notices(): Notice[] {
    return this.stores.notices.getState().notices;
  }

  get personalLedger(): Ledger {
    const [ledger] = this.state.ledgers;
    if (!ledger) throw new Error('the account has no ledger');
    return ledger;
  }

  async signIn(email: string): Promise<void> {
    await this.stores.restoreSession();
    await this.session.signInWithEmail('sign-in', email, 'long enough');
  }

  sync(): Promise<void> {
    return this.stores.syncOnce();
  }

  /** Discards everything in memory and opens the stored data. */
  async restart(): Promise<void> {
    await this.session.close();
    this.stores = createStores(this.services);
    await this.stores.restoreSession();
  }

  getCategoryId(defaultKey: DefaultCategoryKey, ledgerId = this.personalLedger.id): string {
    const category = this.view.getCategories(ledgerId).find((row) => row.defaultKey === defaultKey);
    if (!category) throw new Error(`ledgerId ${ledgerId} has no category ${defaultKey}`);
    return category.id;
  }

  /** By default a 4,500 KRW coffee today in the personal ledger. */
  saveExpense(fields: Partial<ExpenseFields> = {}, id: string = randomUUID()): Promise<Expense> {
    const ledgerId = fields.ledgerId ?? this.personalLedger.id;
    return this.account.expenses.createExpense(id, {
      ledgerId,
      categoryId: fields.categoryId ?? this.getCategoryId('cafe', ledgerId),
      payerId: this.account.context.userId,
      amount: '4500',
      currency: 'KRW',
      date: this.state.today,
      note: null,
      isFixed: false,
      lat: null,
      lng: null,
      placeLabel: null,
      media: null,
      typedRate: null,
      ...fields,
    });
  }

  listExpenses(ledgerId = this.personalLedger.id): Promise<Expense[]> {
    return this.account.expenses.loadExpenses(ledgerId, null);
  }
}
