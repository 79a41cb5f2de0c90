import { defineRoute } from '../../http/route';
import { idempotencyHeadersSchema } from '../idempotency/schemas';
import { runIdempotentWrite } from '../idempotency/service';
import { idParamsSchema, ledgerQuerySchema } from '../ledgers/fields';
import { getMemberLedgerRow } from '../ledgers/queries';
import {
  effectiveDateSchema,
  generateInputSchema,
  ruleChangesSchema,
  ruleInputSchema,
  ruleListSchema,
  ruleSchema,
} from './schemas';
import { createRule, deleteRule, generateRuleOccurrences, listRules, updateRule } from './service';

const FIELD_ERROR_CODES = [
  'amount_range',
  'amount_precision',
  'category_foreign',
  'user_not_member',
  'end_before_start',
  'idempotency_key_reused',
];
const MODIFICATION_ERRORS = {
  403: ['forbidden'],
  404: ['recurring_not_found'],
  422: ['idempotency_key_reused'],
};

export const recurringRoutes = [
  defineRoute({
    method: 'get',
    path: '/recurring',
    operationId: 'listRules',
    summary: "List a ledger's recurring rules",
    query: ledgerQuerySchema,
    response: ruleListSchema,
    errors: { 404: ['ledger_not_found'] },
    async handle({ dependencies: { db }, user, query }) {
      await getMemberLedgerRow(db, user.id, query.ledgerId);
      return { recurring: await listRules(db, query.ledgerId) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/recurring',
    operationId: 'createRule',
    summary: 'Create a recurring rule, without generating its occurrences',
    headers: idempotencyHeadersSchema,
    body: ruleInputSchema,
    status: 201,
    response: ruleSchema,
    errors: {
      402: ['access_expired'],
      404: ['ledger_not_found'],
      409: ['id_conflict', 'rule_limit'],
      410: ['row_deleted'],
      422: FIELD_ERROR_CODES,
    },
    handle: (context) =>
      runIdempotentWrite(context, (tx, now) => createRule(tx, context.user, context.body, now)),
  }),
  defineRoute({
    method: 'patch',
    path: '/recurring/{id}',
    operationId: 'updateRule',
    summary: 'Change, pause or resume a rule for its future occurrences',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: ruleChangesSchema,
    response: ruleSchema,
    errors: { ...MODIFICATION_ERRORS, 409: ['author_departed'], 422: FIELD_ERROR_CODES },
    handle: (context) =>
      runIdempotentWrite(context, (tx, now) =>
        updateRule(tx, context.user.id, context.params.id, context.body, now),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/recurring/{id}',
    operationId: 'deleteRule',
    summary: 'Delete a rule and keep its past occurrences',
    params: idParamsSchema,
    query: effectiveDateSchema,
    headers: idempotencyHeadersSchema,
    errors: MODIFICATION_ERRORS,
    handle: (context) =>
      runIdempotentWrite(context, (tx, now) =>
        deleteRule(tx, context.user.id, context.params.id, context.query.effectiveDate, now),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/recurring/{id}/generate',
    operationId: 'generateOccurrences',
    summary: "Store the occurrences due through a date, at most the server's tomorrow",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: generateInputSchema,
    response: ruleSchema,
    errors: MODIFICATION_ERRORS,
    handle: (context) =>
      runIdempotentWrite(context, (tx, now) =>
        generateRuleOccurrences(
          tx,
          context.user.id,
          context.params.id,
          context.body.throughDate,
          now,
        ),
      ),
  }),
];
