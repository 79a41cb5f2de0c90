import { getMonthOfDate } from '@daytile/domain/dates';

import { readData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { ChangesPage, LedgerUpdate } from '@/api/types';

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
  firstPage?: ChangesPage,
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

  const fetchNextPage = (): Promise<ChangesPage> =>
    fetchPage(context, ledgerId, (pages.at(-1) ?? record).cursor).catch(async (error: unknown) => {
      await flushPages();
      throw error;
    });

  for (let page = firstPage ?? (await fetchNextPage()); ; page = await fetchNextPage()) {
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
  firstPage: ChangesPage | undefined,
): Promise<void> {
  try {
    await pullPages(context, ledgerId, record, firstPage);
  } catch (error) {
    if (!(error instanceof CorruptValueError)) throw error;
    await pullPages(context, ledgerId, await startDownload(context, ledgerId));
  }
}

export function hasCorruptMonth({ months }: AccountState, ledgerId: string): boolean {
  return Object.entries(months).some(([key, rows]) => rows === null && key.startsWith(ledgerId));
}

async function applyUpdate(context: AccountContext, update: LedgerUpdate): Promise<void> {
  const { store, ledgerCache } = context;
  await ledgerCache.applyList(update);
  for (const { id } of update.ledgers) {
    const state = store.getState();
    if (!state.records[id] || hasCorruptMonth(state, id)) await startDownload(context, id);
  }
  for (const { id, version } of update.ledgers) {
    const record = store.getState().records[id];
    if (!record || record.version === version) continue;
    // A download reads rows that are newer than the update's page.
    const isDownloading = record.version === null;
    await pullLedger(context, id, record, isDownloading ? undefined : update.pages[id]);
  }
}

async function fetchUpdate({ api }: AccountContext): Promise<LedgerUpdate> {
  return { ...(await readData(api.client.GET('/ledgers'))), pages: {} };
}

/** Sends the long poll with the stored version and cursor of each ledger. */
export function waitForUpdate(
  { api, store }: AccountContext,
  signal: AbortSignal,
): Promise<LedgerUpdate> {
  const { ledgers, records } = store.getState();
  const body = {
    versions: Object.fromEntries(ledgers.map(({ id }) => [id, records[id]?.version ?? 0])),
    cursors: Object.fromEntries(Object.entries(records).map(([id, { cursor }]) => [id, cursor])),
  };
  return readData(api.client.POST('/ledgers/wait', { body, signal }));
}

/** `update` saves requests. It must be current, and its pages must follow the stored cursors. */
export async function pullChanges(
  context: AccountContext,
  update: LedgerUpdate | null,
): Promise<void> {
  try {
    await applyUpdate(context, update ?? (await fetchUpdate(context)));
  } catch (error) {
    if (!hasErrorCode(error, 'ledger_not_found')) throw error;
    // The membership ended after the list was read.
    await applyUpdate(context, await fetchUpdate(context));
  }
}
