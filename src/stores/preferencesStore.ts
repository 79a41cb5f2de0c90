import type { CurrencyCode } from '@daytile/domain/currencies';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage';
import type { Notify } from '@/sync/notices';

const PREFERENCES_KEY = 'v1/preferences';
const MAX_RECENT_CURRENCY_COUNT = 4;

interface Preferences {
  language: 'system' | 'en' | 'ko';
  theme: 'system' | 'light' | 'dark';
  isDailyReminderEnabled: boolean;
  /** Local `HH:mm`. */
  dailyReminderTime: string;
  isTrialReminderEnabled: boolean;
  /** Most recent first. */
  recentCurrencies: CurrencyCode[];
  /** From an invite link, kept until onboarding. */
  pendingReferralCode: string | null;
}

/** Belongs to the device, not to an account. */
export interface PreferencesState extends Preferences {
  isLoaded: boolean;
  setPreferences(changes: Partial<Preferences>): void;
  addRecentCurrency(currency: CurrencyCode): void;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  isDailyReminderEnabled: false,
  dailyReminderTime: '21:00',
  isTrialReminderEnabled: true,
  recentCurrencies: [],
  pendingReferralCode: null,
};

/** Starts loading at once. Unreadable preferences fall back to the defaults. */
export function createPreferencesStore(
  storage: KeyValueStorage,
  notify: Notify,
): StoreApi<PreferencesState> {
  async function readPreferences(): Promise<Partial<Preferences>> {
    return JSON.parse((await storage.getItem(PREFERENCES_KEY)) ?? '{}') as Partial<Preferences>;
  }

  const store = createStore<PreferencesState>((set, get) => ({
    ...DEFAULT_PREFERENCES,
    isLoaded: false,

    setPreferences(changes) {
      set(changes);
      const text = JSON.stringify(get(), Object.keys(DEFAULT_PREFERENCES));
      storage.setItem(PREFERENCES_KEY, text).catch(() => notify({ type: 'storage-failed' }));
    },

    addRecentCurrency(currency) {
      const currencies = [...new Set([currency, ...get().recentCurrencies])];
      get().setPreferences({ recentCurrencies: currencies.slice(0, MAX_RECENT_CURRENCY_COUNT) });
    },
  }));

  void readPreferences()
    .catch(() => ({}))
    .then((preferences) => store.setState({ ...preferences, isLoaded: true }));
  return store;
}
