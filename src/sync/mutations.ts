import type { CurrencyCode } from '@daytile/domain/currencies';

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

/** An expense as it was saved, with what is needed to save it elsewhere once its ledger is gone. */
export interface ExpenseSnapshot {
  row: Expense;
  ledgerCurrency: CurrencyCode;
  category: Category | null;
}

export type ExpenseMutation =
  | ({ type: 'expense.create' } & ExpenseSnapshot)
  | ({ type: 'expense.update'; changes: ExpenseChanges } & ExpenseSnapshot)
  | { type: 'expense.delete'; row: Expense };

type CategoryMutation =
  | { type: 'category.create'; row: Category }
  | { type: 'category.update'; row: Category; changes: Partial<CategoryFields> }
  | { type: 'category.delete'; row: Category }
  | { type: 'category.reorder'; ledgerId: string; categoryIds: string[] };

export type RuleChanges = Partial<RuleFields & Pick<Recurring, 'paused'>>;

/** The occurrences that are due by `effectiveDate` are generated before the rule changes. */
export type RuleMutation =
  | { type: 'rule.create'; row: Recurring; createdAt: string }
  | { type: 'rule.update'; row: Recurring; effectiveDate: string; changes: RuleChanges }
  | { type: 'rule.generate'; row: Recurring; effectiveDate: string }
  | { type: 'rule.delete'; row: Recurring; effectiveDate: string };

/** A change that waits for the server. Unless it deletes, `row` is the row as the user sees it. */
export type Mutation =
  | ExpenseMutation
  | CategoryMutation
  | RuleMutation
  | { type: 'day-cover.set'; row: DayCover }
  | { type: 'budget.set'; row: Budget }
  | { type: 'settlement.create'; row: Settlement }
  | { type: 'settlement.delete'; row: Settlement };

export type Creation = Extract<Mutation, { type: `${string}.create` }>;

export interface QueueEntry<M extends Mutation = Mutation> {
  sequence: number;
  idempotencyKey: string;
  mutation: M;
  /**
   * `held`: inside its undo window. `accepted`: applied by the server and waiting for the pull that
   * stores its result. Neither survives a restart, after which the entry is `pending` again.
   */
  status: 'held' | 'pending' | 'accepted' | 'failed';
  failureCode: ErrorCode | null;
}

export interface FailedCreation {
  sequence: number;
  /** Its row includes the edits that were queued behind it. */
  mutation: Creation;
  failureCode: ErrorCode;
}

export function isExpenseMutation(mutation: Mutation): mutation is ExpenseMutation {
  return mutation.type.startsWith('expense.');
}

export function isRuleMutation(mutation: Mutation): mutation is RuleMutation {
  return mutation.type.startsWith('rule.');
}

export function isCreation(mutation: Mutation): mutation is Creation {
  return mutation.type.endsWith('.create');
}

export function isDeletion(mutation: Mutation): boolean {
  return mutation.type.endsWith('.delete');
}

export function getLedgerId(mutation: Mutation): string {
  return 'row' in mutation ? mutation.row.ledgerId : mutation.ledgerId;
}

export function getRowId(mutation: Mutation): string | null {
  return 'row' in mutation && 'id' in mutation.row ? mutation.row.id : null;
}

/** `creation` with the result of `edit`, a later mutation of the same row. */
export function mergeIntoCreation(creation: Creation, edit: Mutation): Creation {
  if (creation.type === 'expense.create' && edit.type === 'expense.update') {
    return {
      ...creation,
      row: edit.row,
      ledgerCurrency: edit.ledgerCurrency,
      category: edit.category,
    };
  }
  if (creation.type === 'category.create' && edit.type === 'category.update') {
    return { ...creation, row: edit.row };
  }
  if (creation.type === 'rule.create' && edit.type === 'rule.update') {
    return { ...creation, row: { ...creation.row, ...edit.changes } };
  }
  return creation;
}

export function listFailedCreations(queue: readonly QueueEntry[]): FailedCreation[] {
  return queue.flatMap(({ sequence, mutation, failureCode }) =>
    failureCode !== null && isCreation(mutation) ? [{ sequence, mutation, failureCode }] : [],
  );
}
