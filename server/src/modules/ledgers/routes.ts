import { defineRoute } from '../../http/route';
import { waitForLedgerChange } from '../changes/long-poll';
import { listLedgers } from './queries';
import { ledgerListSchema, waitInputSchema } from './schemas';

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
];
