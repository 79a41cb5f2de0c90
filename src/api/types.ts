import type { Plan } from '@daytile/domain/access';
import type { CategoryIconName, DefaultCategoryKey } from '@daytile/domain/categories';
import type { CurrencyCode } from '@daytile/domain/currencies';
import type { MediaType } from '@daytile/domain/media-keys';
import type { RecurrenceInterval } from '@daytile/domain/recurrence';

export type AuthProvider = 'kakao' | 'google' | 'apple';
export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';
export interface Profile {
  id: string;
  authProvider: AuthProvider | 'email';
  email: string | null;
  displayName: string | null;
  defaultCurrency: CurrencyCode;
  timeZone: string;
  referralCode: string;
  referredBy: string | null;
  trialEndsAt: string;
  plan: Plan;
  planExpiresAt: string | null;
  onboardedAt: string | null;
  createdAt: string;
}
export interface Member {
  userId: string;
  displayName: string | null;
  role: 'owner' | 'member';
  joinedAt: string;
  leftAt: string | null;
}
export interface Ledger {
  id: string;
  kind: 'personal' | 'group';
  name: string;
  currency: CurrencyCode;
  ownerId: string;
  inviteCode: string | null;
  inviteCodeCreatedAt: string | null;
  createdAt: string;
  version: number;
  hasExpenses: boolean;
  members: Member[];
}
export interface Category {
  id: string;
  ledgerId: string;
  name: string;
  color: string;
  icon: CategoryIconName;
  defaultFixed: boolean;
  sortOrder: number;
  isOther: boolean;
  defaultKey: DefaultCategoryKey | null;
}
export interface Media {
  key: string;
  thumbKey: string;
  type: MediaType;
  width: number;
  height: number;
  durationSec: number | null;
  uploadState: UploadState;
  fingerprint: string | null;
}
export interface Expense {
  id: string;
  ledgerId: string;
  authorId: string;
  payerId: string;
  categoryId: string;
  amount: string;
  currency: CurrencyCode;
  amountInLedgerCurrency: string | null;
  fxRate: string | null;
  date: string;
  note: string | null;
  isFixed: boolean;
  media: Media | null;
  lat: number | null;
  lng: number | null;
  placeLabel: string | null;
  recurringId: string | null;
  createdAt: string;
  updatedAt: string;
}
export interface Recurring {
  id: string;
  ledgerId: string;
  authorId: string;
  payerId: string;
  name: string;
  amount: string;
  currency: CurrencyCode;
  categoryId: string;
  interval: RecurrenceInterval;
  startDate: string;
  endDate: string | null;
  isFixed: boolean;
  paused: boolean;
  lastGeneratedDate: string | null;
}
export interface DayCover {
  ledgerId: string;
  date: string;
  expenseId: string;
}
export interface Budget {
  ledgerId: string;
  month: string;
  amount: string | null;
  categoryAmounts: { categoryId: string; amount: string }[];
}
export interface Settlement {
  id: string;
  ledgerId: string;
  month: string;
  fromUserId: string;
  toUserId: string;
  amount: string;
  authorId: string;
  createdAt: string;
}
export interface FxRate {
  pair: string;
  rate: string;
  fetchedAt: string;
}
export type ProblemCode = string;
