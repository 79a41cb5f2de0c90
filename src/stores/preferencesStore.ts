import type { CurrencyCode } from '@daytile/domain/currencies';

export interface Preferences {
  language: 'system' | 'en' | 'ko';
  theme: 'system' | 'light' | 'dark';
  isDailyReminderEnabled: boolean;
  /** Local `HH:mm`. */
  dailyReminderTime: string;
  isTrialReminderEnabled: boolean;
  /** Most recent first. */
  recentCurrencies: CurrencyCode[];
}

/** Belongs to the device, not to an account. */
export interface PreferencesState extends Preferences {
  isLoaded: boolean;
  setPreferences(changes: Partial<Preferences>): void;
  addRecentCurrency(currency: CurrencyCode): void;
}
