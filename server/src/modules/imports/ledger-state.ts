import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { expenses } from '../../db/schema/expenses';
import { imports } from '../../db/schema/imports';
import { listCategories } from '../categories/service';
import { loadRateLookup } from '../fx/rates';
import type { LockedLedger } from '../ledgers/lock';
import type { LedgerState } from './plan';

export async function loadLedgerState(
  executor: Executor,
  ledger: Pick<LockedLedger, 'id' | 'currency'>,
): Promise<LedgerState> {
  const { date, amount, currency, categoryId, note } = expenses;
  const earlierImports = await executor
    .select({ rowHashes: imports.rowHashes })
    .from(imports)
    .where(eq(imports.ledgerId, ledger.id));
  return {
    currency: ledger.currency,
    categories: await listCategories(executor, ledger.id),
    expenses: await executor
      .select({ date, amount, currency, categoryId, note })
      .from(expenses)
      .where(eq(expenses.ledgerId, ledger.id)),
    importedRowHashes: earlierImports.flatMap(({ rowHashes }) => rowHashes),
    findRate: await loadRateLookup(executor),
  };
}
