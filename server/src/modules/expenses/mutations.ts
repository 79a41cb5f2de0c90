import type { ExpenseChanges, ExpenseMutation } from './schemas';

export function getExpenseId(mutation: ExpenseMutation): string {
  return mutation.type === 'create' ? mutation.expense.id : mutation.id;
}

export function getFields(mutation: ExpenseMutation): ExpenseChanges {
  if (mutation.type === 'delete') return {};
  return mutation.type === 'create' ? mutation.expense : mutation.changes;
}
