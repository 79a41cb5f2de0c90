import { defineRoute } from '../../http/route';
import { listRates } from './rates';
import { fxRateListSchema } from './schemas';

export const fxRoutes = [
  defineRoute({
    method: 'get',
    path: '/fx',
    operationId: 'listFxRates',
    summary: 'List the stored exchange rates; inverse and cross rates are derived from them',
    response: fxRateListSchema,
    handle: async ({ dependencies }) => ({ rates: await listRates(dependencies.db) }),
  }),
];
