import type { RateLimit } from '../../http/rate-limiter';
import { defineRoute } from '../../http/route';
import { getMemberLedgerRow } from '../ledgers/queries';
import { exportQuerySchema } from './schemas';
import { sendExport } from './service';

const EXPORT_LIMIT: RateLimit = { name: 'export', maxAttemptCount: 60, windowSec: 600 };

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/exports',
    operationId: 'exportLedger',
    summary: "Download a ledger's expenses as CSV, or as a ZIP of that CSV and the media",
    query: exportQuerySchema,
    rawResponseTypes: ['text/csv', 'application/zip'],
    errors: { 404: ['ledger_not_found'], 429: ['rate_limited'] },
    async handle({ dependencies, user, query, response }) {
      await dependencies.rateLimiter.consumeAttempt(EXPORT_LIMIT, user.id);
      await getMemberLedgerRow(dependencies.db, user.id, query.ledgerId);
      await sendExport(dependencies, query, response);
    },
  }),
];
