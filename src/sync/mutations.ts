import type { ErrorCode } from '@/api/errors';
import type { Budget, Category, DayCover, Expense, Recurring, Settlement } from '@/api/types';

export type ExpenseChanges = Partial<
  Omit<
    Expense,
    'id' | 'authorId' | 'amountInLedgerCurrency' | 'recurringId' | 'createdAt' | 'updatedAt'
  >
>;

export type CategoryFields = Pick<Category, 'name' | 'color' | 'icon' | 'defaultFixed'>;

export type RuleFields = Omit<
  Recurring,
  'id' | 'ledgerId' | 'authorId' | 'paused' | 'lastGeneratedDate'
>;

export type Creation =
  | { type: 'expense.create'; row: Expense }
  | { type: 'category.create'; row: Category }
  | { type: 'rule.create'; row: Recurring }
  | { type: 'settlement.create'; row: Settlement };

export interface FailedCreation {
  sequence: number;
  /** Its row includes the edits that were queued behind it. */
  mutation: Creation;
  failureCode: ErrorCode;
}
