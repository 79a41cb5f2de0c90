import { and, eq, isNull } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client';
import { expenses } from '../../db/schema/expenses';
import { ledgers } from '../../db/schema/ledgers';
import { updateExpenses } from '../expenses/rows';
import { lockLedgers } from '../ledgers/lock';
import { createConversion, loadRateLookup, type RateLookup } from './rates';

async function convertLedgerExpenses(
  tx: Transaction,
  ledgerId: string,
  findRate: RateLookup,
  now: Date,
): Promise<number> {
  const [ledger] = await lockLedgers(tx, [ledgerId]);
  if (!ledger) return 0;
  const pendingRows = await tx
    .select()
    .from(expenses)
    .where(and(eq(expenses.ledgerId, ledgerId), isNull(expenses.fxRate)));
  const convertedRows = pendingRows
    .map((row) => ({
      ...row,
      ...createConversion(row.amount, findRate(row.currency, ledger.currency), ledger.currency),
      updatedAt: now,
      version: ledger.version,
    }))
    .filter(({ fxRate }) => fxRate !== null);
  await updateExpenses(tx, convertedRows);
  return convertedRows.length;
}

/** Converts every pending expense for which a rate can be derived, and returns their count. */
export async function convertPendingExpenses(db: Database, now: Date): Promise<number> {
  const findRate = await loadRateLookup(db);
  const pendingPairs = await db
    .selectDistinct({ ledgerId: ledgers.id, from: expenses.currency, to: ledgers.currency })
    .from(expenses)
    .innerJoin(ledgers, eq(ledgers.id, expenses.ledgerId))
    .where(isNull(expenses.fxRate));
  const ledgerIds = pendingPairs
    .filter(({ from, to }) => findRate(from, to) !== null)
    .map(({ ledgerId }) => ledgerId);

  let convertedCount = 0;
  for (const ledgerId of new Set(ledgerIds))
    convertedCount += await db.transaction((tx) =>
      convertLedgerExpenses(tx, ledgerId, findRate, now),
    );
  return convertedCount;
}
