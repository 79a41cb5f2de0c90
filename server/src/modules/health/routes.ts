import { z } from 'zod';
import { defineRoute } from '../../http/route';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
    async handle({ dependencies }) {
      await dependencies.pool.query('SELECT 1');
      return { status: 'ok' as const };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/health/ping',
    operationId: 'pingServer',
    summary: 'Check that the server is reachable, without a database query',
    isPublic: true,
    handle() {},
  }),
];
