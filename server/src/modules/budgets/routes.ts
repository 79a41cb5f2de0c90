import { defineRoute } from '../../http/route';
import { idempotencyHeadersSchema } from '../idempotency/schemas';
import { runIdempotentWrite } from '../idempotency/service';
import { budgetInputSchema, budgetParamsSchema, budgetSchema } from './schemas';
import { saveBudget } from './service';

export const budgetRoutes = [
  defineRoute({
    method: 'put',
    path: '/ledgers/{id}/budgets/{month}',
    operationId: 'setBudget',
    summary: 'Set the budget that applies from a month on',
    params: budgetParamsSchema,
    headers: idempotencyHeadersSchema,
    body: budgetInputSchema,
    response: budgetSchema,
    errors: {
      403: ['forbidden'],
      404: ['ledger_not_found'],
      422: ['amount_range', 'amount_precision', 'category_foreign', 'idempotency_key_reused'],
    },
    handle(context) {
      const { user, params, body } = context;
      const budget = { ledgerId: params.id, month: params.month, ...body };
      return runIdempotentWrite(context, (tx) => saveBudget(tx, user.id, budget));
    },
  }),
];
