import { defineRoute } from '../../http/route';
import { idempotencyHeadersSchema } from '../idempotency/schemas';
import { idParamsSchema } from '../ledgers/fields';
import { SUCCESS_STATUSES } from './outcomes';
import { getExpense, listExpenses, readPackedExpensesJson } from './queries';
import {
  batchEnvelopeSchema,
  batchInputSchema,
  batchResultSchema,
  expenseChangesSchema,
  expenseInputSchema,
  expenseListSchema,
  expenseQuerySchema,
  expenseSchema,
  packedExpenseListSchema,
} from './schemas';
import { applyBatch, applySingleMutation } from './service';

/** Fits 1,000 items whose texts have the maximum length and are fully escaped. */
const MAX_BATCH_BYTES = 4 * 1024 * 1024;

const FIELD_ERROR_CODES = [
  'amount_range',
  'amount_precision',
  'category_foreign',
  'user_not_member',
  'idempotency_key_reused',
];

export const expenseRoutes = [
  defineRoute({
    method: 'get',
    path: '/expenses',
    operationId: 'listExpenses',
    summary: "List a ledger's expenses between two inclusive dates, oldest first",
    query: expenseQuerySchema,
    response: expenseListSchema,
    errors: { 404: ['ledger_not_found'] },
    handle: async ({ dependencies, user, query }) => ({
      expenses: await listExpenses(dependencies.db, user.id, query),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/expenses/packed',
    operationId: 'listPackedExpenses',
    summary: "The rows of listExpenses at half the size, for a device's first download",
    query: expenseQuerySchema,
    rawResponseTypes: ['application/json'],
    documentedResponse: packedExpenseListSchema,
    errors: { 404: ['ledger_not_found'] },
    async handle({ dependencies, user, query, response }) {
      const json = await readPackedExpensesJson(dependencies.db, user.id, query);
      response.set('Cache-Control', 'no-store').type('json').send(`{"expenses":${json}}`);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/expenses',
    operationId: 'createExpense',
    summary: 'Create an expense; repeating its id changes nothing',
    headers: idempotencyHeadersSchema,
    body: expenseInputSchema,
    status: SUCCESS_STATUSES.create,
    response: expenseSchema,
    errors: {
      402: ['access_expired'],
      403: ['media_forbidden'],
      404: ['ledger_not_found', 'expense_not_found'],
      409: ['id_conflict'],
      410: ['row_deleted'],
      422: FIELD_ERROR_CODES,
    },
    async handle({ dependencies, user, headers, body }) {
      const idempotencyKey = headers['idempotency-key'];
      await applySingleMutation(dependencies, user, {
        type: 'create',
        idempotencyKey,
        expense: body,
      });
      return getExpense(dependencies.db, user.id, body.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/expenses/batch',
    operationId: 'applyExpenseBatch',
    summary: 'Apply creations, edits and deletions in order, with one outcome each',
    body: batchEnvelopeSchema,
    documentedBody: batchInputSchema,
    maxBodyBytes: MAX_BATCH_BYTES,
    response: batchResultSchema,
    handle: async ({ dependencies, user, body }) => ({
      outcomes: await applyBatch(dependencies, user, body.mutations),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/expenses/{id}',
    operationId: 'updateExpense',
    summary: 'Change fields of an expense; another ledgerId moves it',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: expenseChangesSchema,
    response: expenseSchema,
    errors: {
      403: ['forbidden', 'media_forbidden'],
      404: ['expense_not_found', 'ledger_not_found'],
      422: FIELD_ERROR_CODES,
    },
    async handle({ dependencies, user, params: { id }, headers, body }) {
      const idempotencyKey = headers['idempotency-key'];
      await applySingleMutation(dependencies, user, {
        type: 'update',
        idempotencyKey,
        id,
        changes: body,
      });
      return getExpense(dependencies.db, user.id, id);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/expenses/{id}',
    operationId: 'deleteExpense',
    summary: 'Delete an expense',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    errors: { 403: ['forbidden'], 404: ['expense_not_found'], 422: ['idempotency_key_reused'] },
    handle: ({ dependencies, user, params: { id }, headers }) =>
      applySingleMutation(dependencies, user, {
        type: 'delete',
        idempotencyKey: headers['idempotency-key'],
        id,
      }),
  }),
];
