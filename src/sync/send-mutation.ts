import type { ApiClient } from '@/api/client';

import type { ExpenseMutation, Mutation } from './mutations';

/** Sends a mutation that has a route of its own; expenses go through `sendExpenses`. */
export function sendMutation(
  client: ApiClient,
  mutation: Exclude<Mutation, ExpenseMutation>,
  idempotencyKey: string,
): Promise<unknown> {
  const header = { 'idempotency-key': idempotencyKey };
  const getParams = (id: string): { header: typeof header; path: { id: string } } => ({
    header,
    path: { id },
  });

  switch (mutation.type) {
    case 'category.create':
      return client.POST('/categories', { params: { header }, body: mutation.row });
    case 'category.update':
      return client.PATCH('/categories/{id}', {
        params: getParams(mutation.row.id),
        body: mutation.changes,
      });
    case 'category.delete':
      return client.DELETE('/categories/{id}', { params: getParams(mutation.row.id) });
    case 'category.reorder':
      return client.PUT('/ledgers/{id}/category-order', {
        params: getParams(mutation.ledgerId),
        body: { categoryIds: mutation.categoryIds },
      });
    case 'rule.create':
      return client.POST('/recurring', {
        params: { header },
        body: { ...mutation.row, createdAt: mutation.createdAt },
      });
    case 'rule.update':
      return client.PATCH('/recurring/{id}', {
        params: getParams(mutation.row.id),
        body: { ...mutation.changes, effectiveDate: mutation.effectiveDate },
      });
    case 'rule.generate':
      return client.POST('/recurring/{id}/generate', {
        params: getParams(mutation.row.id),
        body: { throughDate: mutation.effectiveDate },
      });
    case 'rule.delete':
      return client.DELETE('/recurring/{id}', {
        params: { ...getParams(mutation.row.id), query: { effectiveDate: mutation.effectiveDate } },
      });
    case 'day-cover.set':
      return client.PUT('/ledgers/{id}/day-covers/{date}', {
        params: { header, path: { id: mutation.row.ledgerId, date: mutation.row.date } },
        body: mutation.row,
      });
    case 'budget.set':
      return client.PUT('/ledgers/{id}/budgets/{month}', {
        params: { header, path: { id: mutation.row.ledgerId, month: mutation.row.month } },
        body: mutation.row,
      });
    case 'settlement.create':
      return client.POST('/ledgers/{id}/settlements', {
        params: getParams(mutation.row.ledgerId),
        body: mutation.row,
      });
    case 'settlement.delete':
      return client.DELETE('/ledgers/{id}/settlements/{settlementId}', {
        params: { header, path: { id: mutation.row.ledgerId, settlementId: mutation.row.id } },
      });
  }
}
