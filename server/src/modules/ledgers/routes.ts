import { eq } from 'drizzle-orm';
import { expenses } from '../../db/schema/expenses';
import { defineRoute } from '../../http/route';
import { waitForLedgerChange } from '../changes/long-poll';
import { idParamsSchema } from './fields';
import { getMemberLedgerRow, listLedgers } from './queries';
import { ledgerListSchema, ledgerSummarySchema, waitInputSchema } from './schemas';

export const ledgerRoutes = [
  defineRoute({
    method: 'get',
    path: '/ledgers',
    operationId: 'listLedgers',
    summary: "List the caller's ledgers, personal first, and recently deleted groups",
    response: ledgerListSchema,
    handle: ({ dependencies, user }) => listLedgers(dependencies.db, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/ledgers/wait',
    operationId: 'waitForLedgers',
    summary: 'List the ledgers as soon as their set or a version differs, else after 25 s',
    body: waitInputSchema,
    response: ledgerListSchema,
    async handle({ dependencies, user, body, createAbortSignal }) {
      await waitForLedgerChange(dependencies, user.id, body.versions, createAbortSignal());
      return listLedgers(dependencies.db, user.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/ledgers/{id}/summary',
    operationId: 'getLedgerSummary',
    summary: "Count a ledger's expenses",
    params: idParamsSchema,
    response: ledgerSummarySchema,
    errors: { 404: ['ledger_not_found'] },
    async handle({ dependencies: { db }, user, params }) {
      await getMemberLedgerRow(db, user.id, params.id);
      return { expenseCount: await db.$count(expenses, eq(expenses.ledgerId, params.id)) };
    },
  }),
];
