import { getMediaId, getMediaKeys } from '@daytile/domain/media-keys';
import { convertAmount } from '@daytile/domain/money';
import { packExpense } from '@daytile/domain/packed-expenses';
import { Router } from 'express';
import multer from 'multer';

import type { Expense, ExpenseBatchItem } from '@/api/types';

import type { FakeDatabase } from './fake-database';
import { type ApiRequest, getUserId } from './http';
import { createExpenseRow } from './rows';

type ExpenseChanges = Extract<ExpenseBatchItem, { type: 'update' }>['changes'];

function mergeExpense(
  expense: Expense,
  { media, ledgerCurrency = 'KRW', ...changes }: ExpenseChanges,
): Expense {
  const row = { ...expense, ...changes };
  const storedMedia = media && {
    durationSec: null,
    fingerprint: null,
    ...media,
    ...getMediaKeys(getMediaId(media.key), media.type),
    uploadState: 'uploading' as const,
  };
  return {
    ...row,
    media: storedMedia === undefined ? expense.media : storedMedia,
    amountInLedgerCurrency: row.fxRate && convertAmount(row.amount, row.fxRate, ledgerCurrency),
  };
}

function applyBatchItem(database: FakeDatabase, authorId: string, item: ExpenseBatchItem): void {
  if (item.type === 'create') {
    const { id, ledgerId, categoryId } = item.expense;
    const row = createExpenseRow({ id, ledgerId, categoryId, authorId });
    database.getLedger(ledgerId).putExpense(mergeExpense(row, item.expense));
    return;
  }
  const stored = database.findRow('expenses', item.id);
  if (!stored) return;
  const row = item.type === 'update' ? mergeExpense(stored, item.changes) : null;
  if (row?.ledgerId !== stored.ledgerId)
    database.getLedger(stored.ledgerId).deleteRow('expense', stored.id);
  if (row) database.getLedger(row.ledgerId).putExpense(row);
}

/** Expenses, categories, rules, rates and media. Rules generate no occurrences here. */
export function createRowRoutes(database: FakeDatabase): Router {
  const router = Router();

  router.get('/expenses/packed', ({ query }, response) => {
    const expenses = database.getLedger(String(query.ledgerId)).listRows('expenses');
    response.json({
      expenses: expenses
        .filter(({ date }) => date >= String(query.from) && date <= String(query.to))
        .map(packExpense),
    });
  });
  router.post('/expenses/batch', ({ body }: ApiRequest<'/expenses/batch', 'post'>, response) => {
    const outcomes = body.mutations.map((item) => {
      const refusal = database.expenseRefusals.get(
        item.type === 'create' ? item.expense.id : item.id,
      );
      if (!refusal) applyBatchItem(database, getUserId(response), item);
      return { status: 200, code: null, detail: null, ...refusal };
    });
    response.json({ outcomes });
  });

  router.post('/categories', ({ body }: ApiRequest<'/categories', 'post'>, response) => {
    const ledger = database.getLedger(body.ledgerId);
    const sortOrder = ledger.listRows('categories').length;
    ledger.putRow('categories', body.id, { ...body, sortOrder, isOther: false, defaultKey: null });
    response.sendStatus(204);
  });
  router.patch(
    '/categories/:id',
    ({ params, body }: ApiRequest<'/categories/{id}', 'patch'>, response) => {
      const row = database.findRow('categories', params.id);
      if (row) database.getLedger(row.ledgerId).putRow('categories', row.id, { ...row, ...body });
      response.sendStatus(204);
    },
  );
  router.delete('/categories/:id', ({ params }, response) => {
    const row = database.findRow('categories', params.id);
    if (row) database.getLedger(row.ledgerId).deleteRow('category', row.id);
    response.sendStatus(204);
  });

  router.post('/recurring', ({ body }: ApiRequest<'/recurring', 'post'>, response) => {
    const authorId = getUserId(response);
    const defaults = {
      authorId,
      payerId: authorId,
      endDate: null,
      paused: false,
      lastGeneratedDate: null,
    };
    database.getLedger(body.ledgerId).putRow('recurring', body.id, { ...defaults, ...body });
    response.sendStatus(204);
  });
  router.post('/recurring/:id/generate', (_request, response) => {
    response.sendStatus(204);
  });

  router.get('/fx', (_request, response) => {
    response.json({ rates: database.rates });
  });
  router.post('/media', multer().any(), ({ body }, response) => {
    database.uploadedMediaIds.push(body.id);
    response.status(201).json(getMediaKeys(body.id, 'photo'));
  });
  return router;
}
