import { getMonthOfDate, getMonthRange } from '@daytile/domain/dates';
import { type PackedExpense, unpackExpense } from '@daytile/domain/packed-expenses';

import { readData } from '@/api/client';
import type { Expense, MonthCount } from '@/api/types';

import type { AccountContext } from './context';
import type { LedgerRecord } from './ledger-record';
import { type MonthIndex, readMonthIndex } from './month-index';
import { waitForAll } from './tasks';

/** A larger month has a request of its own. */
const MAX_REQUEST_ROW_COUNT = 2000;

/** Lets the server read the next months while the device stores earlier ones. */
const CONCURRENT_REQUEST_COUNT = 3;

/** Consecutive months, newest first, that one request fetches. */
type MonthGroup = [string, ...string[]];

function groupMonths(months: MonthCount[]): MonthGroup[] {
  const groups: MonthGroup[] = [];
  let rowCount = 0;
  for (const { month, expenseCount } of months) {
    const lastGroup = groups.at(-1);
    rowCount += expenseCount;
    if (lastGroup && rowCount <= MAX_REQUEST_ROW_COUNT) {
      lastGroup.push(month);
    } else {
      groups.push([month]);
      rowCount = expenseCount;
    }
  }
  return groups;
}

async function fetchExpenses(
  { api }: AccountContext,
  ledgerId: string,
  group: MonthGroup,
): Promise<Expense[]> {
  const { to } = getMonthRange(group[0]);
  const { from } = getMonthRange(group.at(-1) ?? group[0]);
  const query = { ledgerId, from, to };
  const { expenses } = await readData(api.client.GET('/expenses/packed', { params: { query } }));
  // openapi-fetch widens the tuples of the generated type to arrays.
  return (expenses as PackedExpense[]).map((row) => unpackExpense(ledgerId, row));
}

/**
 * Indexes the rows of `group` and returns them by month. A row that is indexed in another month
 * was re-dated during the download; it is left out, and the next pull moves it.
 */
function indexRows(index: MonthIndex, group: MonthGroup, rows: Expense[]): Map<string, Expense[]> {
  const rowsByMonth = new Map(group.map((month): [string, Expense[]] => [month, []]));
  for (const row of rows) {
    const month = getMonthOfDate(row.date);
    const monthRows = rowsByMonth.get(month);
    if (!monthRows || (index.getMonth(row.id) ?? month) !== month) continue;
    index.setMonth(row.id, month);
    monthRows.push(row);
  }
  return rowsByMonth;
}

/**
 * Stores `months`, which are among the record's missing ones. The index and then the record are
 * written once, also after a failure, so a month stays missing until both cover it.
 */
export async function downloadMonths(
  context: AccountContext,
  ledgerId: string,
  record: LedgerRecord,
  months: MonthCount[],
): Promise<LedgerRecord> {
  const { storage, expenseCache, ledgerCache } = context;
  const index = await readMonthIndex(storage, ledgerId, null);
  const groups = groupMonths(months);
  let nextRecord = record;

  async function downloadRemainingGroups(): Promise<void> {
    for (let group = groups.shift(); group; group = groups.shift()) {
      const rowsByMonth = indexRows(index, group, await fetchExpenses(context, ledgerId, group));
      await expenseCache.replaceMonths(ledgerId, rowsByMonth);
      const missingMonths = nextRecord.missingMonths.filter(({ month }) => !rowsByMonth.has(month));
      nextRecord = { ...record, missingMonths };
    }
  }

  try {
    await waitForAll(Array.from({ length: CONCURRENT_REQUEST_COUNT }, downloadRemainingGroups));
  } finally {
    await index.save();
    await ledgerCache.saveRecord(ledgerId, nextRecord);
  }
  return nextRecord;
}
