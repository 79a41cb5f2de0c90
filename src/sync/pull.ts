import { getMonthOfDate } from '@daytile/domain/dates';

import { readData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { ChangesPage, Ledger, LedgerList } from '@/api/types';

import type { AccountState } from './account-state';
import type { AccountContext } from './context';
import { downloadMonths } from './download';
import { CorruptValueError } from './json-storage';
import { applyPage, createEmptyRecord, type LedgerRecord, listDeletedIds } from './ledger-record';
import type { RowChanges } from './month-shards';

/** Pages are collected up to this many rows, so that a large import writes each shard about once. */
const MAX_BUFFERED_ROW_COUNT = 50_000;

function fetchPage(
  { api }: AccountContext,
  ledgerId: string,
  cursor?: string,
): Promise<ChangesPage> {
  const query = { cursor, skipHistory: 'true' } as const;
  return readData(
    api.client.GET('/ledgers/{id}/changes', { params: { path: { id: ledgerId }, query } }),
  );
}

/** The cursor is stored after the rows that it covers, so an interruption only repeats them. */
async function storePages(
  { expenseCache, ledgerCache }: AccountContext,
  ledgerId: string,
  record: LedgerRecord,
  pages: ChangesPage[],
): Promise<LedgerRecord> {
  const changes: RowChanges = new Map();
  for (const page of pages) {
    page.expenses.forEach((expense) => changes.set(expense.id, expense));
    listDeletedIds(page, 'expense').forEach((id) => changes.set(id, null));
  }
  const nextRecord = pages.reduce(applyPage, record);
  await expenseCache.applyChanges(ledgerId, changes);
  await ledgerCache.saveRecord(ledgerId, nextRecord);
  return nextRecord;
}

/** Replaces the cached rows with a first page, which has all but the expenses, and the current month. */
async function startDownload(context: AccountContext, ledgerId: string): Promise<LedgerRecord> {
  const page = await fetchPage(context, ledgerId);
  const missingMonths = page.skippedMonths ?? [];
  const record = { ...applyPage(createEmptyRecord(), page), version: null, missingMonths };
  const currentMonth = getMonthOfDate(context.store.getState().today);
  await context.ledgerCache.clearRows(ledgerId);
  const firstMonths = missingMonths.filter(({ month }) => month === currentMonth);
  return downloadMonths(context, ledgerId, record, firstMonths);
}

async function pullPages(
  context: AccountContext,
  ledgerId: string,
  startRecord: LedgerRecord,
): Promise<void> {
  const { missingMonths } = startRecord;
  let record =
    missingMonths.length > 0
      ? await downloadMonths(context, ledgerId, startRecord, missingMonths)
      : startRecord;
  let pages: ChangesPage[] = [];
  const flushPages = async (): Promise<void> => {
    if (pages.length > 0) record = await storePages(context, ledgerId, record, pages);
    pages = [];
  };

  for (;;) {
    const cursor = pages.at(-1)?.cursor ?? record.cursor;
    const page = await fetchPage(context, ledgerId, cursor).catch(async (error: unknown) => {
      await flushPages();
      throw error;
    });
    if (page.isReset) return pullPages(context, ledgerId, await startDownload(context, ledgerId));
    pages.push(page);
    if (!page.hasMore) return flushPages();
    const bufferedRowCount = pages.reduce((count, { expenses }) => count + expenses.length, 0);
    if (bufferedRowCount >= MAX_BUFFERED_ROW_COUNT) await flushPages();
  }
}

async function pullLedger(
  context: AccountContext,
  ledgerId: string,
  record: LedgerRecord,
): Promise<void> {
  try {
    await pullPages(context, ledgerId, record);
  } catch (error) {
    if (!(error instanceof CorruptValueError)) throw error;
    await pullPages(context, ledgerId, await startDownload(context, ledgerId));
  }
}

export function hasCorruptMonth({ months }: AccountState, ledgerId: string): boolean {
  return Object.entries(months).some(([key, rows]) => rows === null && key.startsWith(ledgerId));
}

async function pullListedLedgers(context: AccountContext, ledgers: Ledger[]): Promise<void> {
  const { store } = context;
  for (const { id } of ledgers) {
    const state = store.getState();
    if (!state.records[id] || hasCorruptMonth(state, id)) await startDownload(context, id);
  }
  for (const { id, version } of ledgers) {
    const record = store.getState().records[id];
    if (record && record.version !== version) await pullLedger(context, id, record);
  }
}

/** `list` saves a request when it is known to be current. */
export async function pullChanges(context: AccountContext, list: LedgerList | null): Promise<void> {
  const currentList = list ?? (await readData(context.api.client.GET('/ledgers')));
  await context.ledgerCache.applyList(currentList);
  try {
    await pullListedLedgers(context, currentList.ledgers);
  } catch (error) {
    if (!hasErrorCode(error, 'ledger_not_found')) throw error;
    // The membership ended after the list was read.
    const nextList = await readData(context.api.client.GET('/ledgers'));
    await context.ledgerCache.applyList(nextList);
    await pullListedLedgers(context, nextList.ledgers);
  }
}
