import { defineRoute } from '../../http/route';
import { idempotencyHeadersSchema } from '../idempotency/schemas';
import { runIdempotentWrite } from '../idempotency/service';
import { idParamsSchema } from '../ledgers/fields';
import { settlementInputSchema, settlementParamsSchema, settlementSchema } from './schemas';
import { createSettlement, deleteSettlement } from './service';

export const settlementRoutes = [
  defineRoute({
    method: 'post',
    path: '/ledgers/{id}/settlements',
    operationId: 'createSettlement',
    summary: 'Record a transfer between two members as paid',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: settlementInputSchema,
    status: 201,
    response: settlementSchema,
    errors: {
      404: ['ledger_not_found'],
      409: ['id_conflict'],
      410: ['row_deleted'],
      422: ['amount_range', 'amount_precision', 'user_not_member', 'idempotency_key_reused'],
    },
    handle: (context) =>
      runIdempotentWrite(context, (tx, now) =>
        createSettlement(tx, context.user.id, context.params.id, context.body, now),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/ledgers/{id}/settlements/{settlementId}',
    operationId: 'deleteSettlement',
    summary: 'Delete a settlement',
    params: settlementParamsSchema,
    headers: idempotencyHeadersSchema,
    errors: {
      403: ['forbidden'],
      404: ['ledger_not_found', 'settlement_not_found'],
      422: ['idempotency_key_reused'],
    },
    handle: (context) =>
      runIdempotentWrite(context, (tx) =>
        deleteSettlement(tx, context.user.id, context.params.id, context.params.settlementId),
      ),
  }),
];
