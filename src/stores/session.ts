import type { CurrencyCode } from '@daytile/domain/currencies';

import type { AuthProvider, Profile } from '@/api/types';
import type { Language } from '@/i18n/language';

/** `signed-in` guarantees a profile that has finished onboarding and a personal ledger. */
type SessionStatus = 'restoring' | 'signed-out' | 'onboarding' | 'signed-in';

interface OnboardingFields {
  displayName: string;
  defaultCurrency: CurrencyCode;
  referralCode?: string;
}

/** A call that needs the server rejects with an `AppError` and leaves the session unchanged. */
export interface SessionActions {
  signInWithEmail(intent: 'sign-in' | 'sign-up', email: string, password: string): Promise<void>;
  /** Resolves to false when the user closes the browser or declines. */
  signInWithProvider(provider: AuthProvider): Promise<boolean>;
  requestPasswordReset(email: string, language?: Language): Promise<void>;
  completeOnboarding(fields: OnboardingFields): Promise<void>;
  updateProfile(changes: { displayName?: string; defaultCurrency?: CurrencyCode }): Promise<void>;
  /** Call it after a purchase. */
  refreshProfile(): Promise<void>;
  /** Erases the account's local data, offline too; warn first when `unsyncedCount` is above 0. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface Session extends SessionActions {
  status: SessionStatus;
  profile: Profile | null;
}
