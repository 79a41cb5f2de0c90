import { isDeepStrictEqual } from 'node:util';

import { Router } from 'express';

import type { Ledger, LedgerUpdate } from '@/api/types';

import type { FakeDatabase } from './fake-database';
import { type ApiRequest, getUserId } from './http';
import { START_TIME } from './rows';

export function createLedgerRoutes(database: FakeDatabase): Router {
  const router = Router();

  router.get('/ledgers', (_request, response) => {
    response.json(database.listLedgers(getUserId(response)));
  });
  router.post('/ledgers/wait', ({ body }: ApiRequest<'/ledgers/wait', 'post'>, response) => {
    function getPages(ledgers: Ledger[]): LedgerUpdate['pages'] {
      return Object.fromEntries(
        ledgers
          .filter(({ id, version }) => body.cursors?.[id] && body.versions[id] !== version)
          .map(({ id }) => [
            id,
            database.getLedger(id).getChanges(body.cursors?.[id], database.pageRowCount),
          ]),
      );
    }
    function respondWhenChanged(): void {
      const list = database.listLedgers(getUserId(response));
      const versions = Object.fromEntries(list.ledgers.map(({ id, version }) => [id, version]));
      const isUnchanged = isDeepStrictEqual(versions, { ...body.versions });
      if (isUnchanged) database.events.once('change', respondWhenChanged);
      else response.json({ ...list, pages: getPages(list.ledgers) });
    }
    response.on('close', () => database.events.off('change', respondWhenChanged));
    respondWhenChanged();
  });
  router.post('/ledgers', ({ body }: ApiRequest<'/ledgers', 'post'>, response) => {
    response
      .status(201)
      .json(database.addLedger(getUserId(response), { ...body, kind: 'group' }).details);
  });
  router.patch(
    '/ledgers/:id',
    ({ params, body }: ApiRequest<'/ledgers/{id}', 'patch'>, response) => {
      const ledger = database.getLedger(params.id);
      ledger.updateDetails(body);
      response.json(ledger.details);
    },
  );
  router.delete('/ledgers/:id', ({ params }, response) => {
    database.removeLedger(params.id);
    response.sendStatus(204);
  });
  router.delete('/ledgers/:id/members/:userId', ({ params }, response) => {
    const ledger = database.getLedger(params.id);
    ledger.updateDetails({
      members: ledger.details.members.filter(({ userId }) => userId !== params.userId),
    });
    response.sendStatus(204);
  });
  router.get('/ledgers/:id/changes', ({ params, query }, response) => {
    const limit = Number(query.limit ?? database.pageRowCount);
    response.json(database.getLedger(params.id).getChanges(query.cursor?.toString(), limit));
  });

  router.put(
    '/ledgers/:id/day-covers/:date',
    (
      { params: { id, date }, body }: ApiRequest<'/ledgers/{id}/day-covers/{date}', 'put'>,
      response,
    ) => {
      database.getLedger(id).putRow('dayCovers', date, { ...body, ledgerId: id, date });
      response.sendStatus(204);
    },
  );
  router.put(
    '/ledgers/:id/budgets/:month',
    (
      { params: { id, month }, body }: ApiRequest<'/ledgers/{id}/budgets/{month}', 'put'>,
      response,
    ) => {
      database.getLedger(id).putRow('budgets', month, { ...body, ledgerId: id, month });
      response.sendStatus(204);
    },
  );
  router.post(
    '/ledgers/:id/settlements',
    ({ params: { id }, body }: ApiRequest<'/ledgers/{id}/settlements', 'post'>, response) => {
      const row = { createdAt: START_TIME, ...body, ledgerId: id, authorId: getUserId(response) };
      database.getLedger(id).putRow('settlements', row.id, row);
      response.sendStatus(204);
    },
  );
  router.delete('/ledgers/:id/settlements/:settlementId', ({ params }, response) => {
    database.getLedger(params.id).deleteRow('settlement', params.settlementId);
    response.sendStatus(204);
  });
  return router;
}
