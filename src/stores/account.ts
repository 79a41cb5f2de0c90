import type { CurrencyCode } from '@daytile/domain/currencies';
import type { DateRange } from '@daytile/domain/dates';

import type { Budget, Expense, Ledger, Media, Settlement } from '@/api/types';
import type { PreparedMedia } from '@/services/captured-media';
import type { CategoryFields, RuleFields } from '@/sync/mutations';

export interface ExpenseFields extends Pick<
  Expense,
  | 'ledgerId'
  | 'categoryId'
  | 'payerId'
  | 'amount'
  | 'currency'
  | 'date'
  | 'note'
  | 'isFixed'
  | 'lat'
  | 'lng'
  | 'placeLabel'
> {
  /** New files, the expense's present media to keep it, or null for none. */
  media: PreparedMedia | Media | null;
  /** A rate that the user typed or implied; null uses the stored or cached rate. */
  typedRate: string | null;
}

/** A deletion that stays on the device for `UNDO_WINDOW_MS`. */
export interface PendingDeletion {
  /** Resolves to false when the window has ended. */
  undo(): Promise<boolean>;
  /** Ends the window early. */
  confirm(): void;
}

/** Works offline. A write resolves once it is durable and otherwise rejects with an `AppError`. */
export interface ExpenseActions {
  /** The form creates `id` once, so a second tap on Save stores nothing. */
  createExpense(id: string, fields: ExpenseFields): Promise<Expense>;
  /** Sends the fields that differ from `original`, the row that the form opened. Another `ledgerId` moves it. */
  updateExpense(original: Expense, fields: Partial<ExpenseFields>): Promise<Expense>;
  deleteExpense(expense: Expense): Promise<PendingDeletion>;
  setDayCover(expense: Expense): Promise<void>;
  /** Reads a period, or all history for null, outside React. */
  loadExpenses(ledgerId: string, range: DateRange | null): Promise<Expense[]>;
}

/** Works offline. */
export interface CategoryActions {
  /** Resolves to the new category's id. */
  createCategory(ledgerId: string, fields: CategoryFields): Promise<string>;
  updateCategory(ledgerId: string, id: string, changes: Partial<CategoryFields>): Promise<void>;
  deleteCategory(ledgerId: string, id: string): Promise<void>;
  reorderCategories(ledgerId: string, categoryIds: string[]): Promise<void>;
}

/** Works offline. */
export interface RuleActions {
  /** Resolves to the new rule's id. */
  createRule(ledgerId: string, fields: RuleFields): Promise<string>;
  updateRule(ledgerId: string, id: string, changes: Partial<RuleFields>): Promise<void>;
  setRulePaused(ledgerId: string, id: string, paused: boolean): Promise<void>;
  deleteRule(ledgerId: string, id: string): Promise<void>;
}

/** Works offline. */
interface BudgetActions {
  setBudget(budget: Budget): Promise<void>;
}

/** Works offline. */
export interface SettlementActions {
  createSettlement(fields: Omit<Settlement, 'id' | 'authorId' | 'createdAt'>): Promise<void>;
  deleteSettlement(settlement: Settlement): Promise<void>;
}

/** All but `setActiveLedger` need a connection; each resolves after the local state has changed. */
export interface LedgerActions {
  setActiveLedger(ledgerId: string): void;
  createGroup(name: string, currency: CurrencyCode): Promise<Ledger>;
  /** During a lockout it rejects with an `ApiError` that has `retryAfterSec`. */
  joinGroup(code: string): Promise<Ledger>;
  renameGroup(ledgerId: string, name: string): Promise<void>;
  regenerateInviteCode(ledgerId: string): Promise<void>;
  transferOwnership(ledgerId: string, userId: string): Promise<void>;
  removeMember(ledgerId: string, userId: string): Promise<void>;
  leaveGroup(ledgerId: string): Promise<void>;
  deleteGroup(ledgerId: string): Promise<void>;
}

export interface FailedCreationActions {
  retry(sequence: number): Promise<void>;
  /** For an expense only. */
  saveToPersonal(sequence: number): Promise<void>;
  discard(sequence: number): Promise<void>;
}

export interface UploadActions {
  /** Gives a `failed` upload three more retries. */
  retry(media: Media): Promise<void>;
}

interface SyncActions {
  /** Pushes, then pulls; rejects when the server is unreachable. Call it after an import. */
  syncNow(): Promise<void>;
}

/** Small JSON values of this account, such as a draft; a chosen sign-out erases them. */
export interface StoredValues {
  read<T>(name: string): Promise<T | null>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The actions of the signed-in account. Their functions are stable and need no `this`. */
export interface AccountActions {
  expenses: ExpenseActions;
  categories: CategoryActions;
  rules: RuleActions;
  budgets: BudgetActions;
  settlements: SettlementActions;
  ledgers: LedgerActions;
  failedCreations: FailedCreationActions;
  uploads: UploadActions;
  sync: SyncActions;
  values: StoredValues;
}
