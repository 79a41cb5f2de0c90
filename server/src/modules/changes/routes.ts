import { defineRoute } from '../../http/route';
import { idParamsSchema } from '../ledgers/fields';
import { changesPageSchema, changesQuerySchema } from './schemas';
import { readChanges } from './service';

export const changeRoutes = [
  defineRoute({
    method: 'get',
    path: '/ledgers/{id}/changes',
    operationId: 'listChanges',
    summary: 'Read one page of the rows and tombstones after a cursor',
    params: idParamsSchema,
    query: changesQuerySchema,
    response: changesPageSchema,
    errors: { 404: ['ledger_not_found'] },
    handle: ({ dependencies, user, params, query }) =>
      readChanges(dependencies.db, user.id, params.id, query),
  }),
];
