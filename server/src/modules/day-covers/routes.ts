import { defineRoute } from '../../http/route';
import { idempotencyHeadersSchema } from '../idempotency/schemas';
import { runIdempotentWrite } from '../idempotency/service';
import { dayCoverInputSchema, dayCoverParamsSchema, dayCoverSchema } from './schemas';
import { saveDayCover } from './service';

export const dayCoverRoutes = [
  defineRoute({
    method: 'put',
    path: '/ledgers/{id}/day-covers/{date}',
    operationId: 'setDayCover',
    summary: "Make one of a day's expenses its cover",
    params: dayCoverParamsSchema,
    headers: idempotencyHeadersSchema,
    body: dayCoverInputSchema,
    response: dayCoverSchema,
    errors: { 404: ['ledger_not_found', 'expense_not_found'], 422: ['idempotency_key_reused'] },
    handle(context) {
      const { user, params, body } = context;
      const cover = { ledgerId: params.id, date: params.date, ...body };
      return runIdempotentWrite(context, (tx) => saveDayCover(tx, user.id, cover));
    },
  }),
];
