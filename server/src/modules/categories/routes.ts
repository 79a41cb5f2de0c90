import { defineRoute } from '../../http/route';
import { idempotencyHeadersSchema } from '../idempotency/schemas';
import { runIdempotentWrite } from '../idempotency/service';
import { idParamsSchema, ledgerQuerySchema } from '../ledgers/fields';
import { getMemberLedgerRow } from '../ledgers/queries';
import {
  categoryChangesSchema,
  categoryInputSchema,
  categoryListSchema,
  categoryOrderSchema,
  categorySchema,
} from './schemas';
import {
  createCategory,
  deleteCategory,
  listCategories,
  reorderCategories,
  updateCategory,
} from './service';

export const categoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/categories',
    operationId: 'listCategories',
    summary: "List a ledger's categories in their order",
    query: ledgerQuerySchema,
    response: categoryListSchema,
    errors: { 404: ['ledger_not_found'] },
    async handle({ dependencies: { db }, user, query }) {
      await getMemberLedgerRow(db, user.id, query.ledgerId);
      return { categories: await listCategories(db, query.ledgerId) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/categories',
    operationId: 'createCategory',
    summary: 'Add a category at the end of the order',
    headers: idempotencyHeadersSchema,
    body: categoryInputSchema,
    status: 201,
    response: categorySchema,
    errors: {
      404: ['ledger_not_found'],
      409: ['id_conflict', 'category_limit'],
      410: ['row_deleted'],
      422: ['idempotency_key_reused'],
    },
    handle: (context) =>
      runIdempotentWrite(context, (tx) => createCategory(tx, context.user.id, context.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/categories/{id}',
    operationId: 'updateCategory',
    summary: 'Change fields of a category',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: categoryChangesSchema,
    response: categorySchema,
    errors: { 404: ['category_not_found'], 422: ['idempotency_key_reused'] },
    handle: (context) =>
      runIdempotentWrite(context, (tx) =>
        updateCategory(tx, context.user.id, context.params.id, context.body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/categories/{id}',
    operationId: 'deleteCategory',
    summary: 'Delete a category and move its expenses and rules to Other',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    errors: {
      403: ['forbidden'],
      404: ['category_not_found'],
      409: ['category_protected'],
      422: ['idempotency_key_reused'],
    },
    handle: (context) =>
      runIdempotentWrite(context, (tx, now) =>
        deleteCategory(tx, context.user.id, context.params.id, now),
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/ledgers/{id}/category-order',
    operationId: 'reorderCategories',
    summary: "Set the order of a ledger's categories",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: categoryOrderSchema,
    response: categoryListSchema,
    errors: { 404: ['ledger_not_found'], 422: ['idempotency_key_reused'] },
    handle: (context) =>
      runIdempotentWrite(context, async (tx) => ({
        categories: await reorderCategories(
          tx,
          context.user.id,
          context.params.id,
          context.body.categoryIds,
        ),
      })),
  }),
];
