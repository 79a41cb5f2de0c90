import { defineRoute } from '../../http/route';
import { listLedgers } from './queries';
import { ledgerListSchema } from './schemas';

export const ledgerRoutes = [
  defineRoute({
    method: 'get',
    path: '/ledgers',
    operationId: 'listLedgers',
    summary: "List the caller's ledgers, personal first, and recently deleted groups",
    response: ledgerListSchema,
    handle: ({ dependencies, user }) => listLedgers(dependencies.db, user.id),
  }),
];
