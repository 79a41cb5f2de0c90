import { defineRoute } from '../../http/route';
import { idParamsSchema } from '../ledgers/fields';
import { waitForLedgerChange } from './long-poll';
import {
  changesPageSchema,
  changesQuerySchema,
  ledgerUpdateSchema,
  waitInputSchema,
} from './schemas';
import { readChanges, readLedgerUpdate } from './service';

/** Fits the version and cursor of as many ledgers as `waitInputSchema` accepts. */
const MAX_WAIT_BYTES = 256 * 1024;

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
  defineRoute({
    method: 'post',
    path: '/ledgers/wait',
    operationId: 'waitForLedgers',
    summary:
      'List the ledgers and their changes once the set or a version differs, else after 25 s',
    body: waitInputSchema,
    maxBodyBytes: MAX_WAIT_BYTES,
    response: ledgerUpdateSchema,
    async handle({ dependencies, user, body, createAbortSignal }) {
      await waitForLedgerChange(dependencies, user.id, body.versions, createAbortSignal());
      return readLedgerUpdate(dependencies.db, user.id, body);
    },
  }),
];
