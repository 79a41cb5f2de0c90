import type { CurrencyCode } from '@daytile/domain/currencies';
import { and, eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/client';
import { budgets } from '../../db/schema/budgets';
import { expenses } from '../../db/schema/expenses';
import { ledgers, memberships } from '../../db/schema/ledgers';
import { recurringRules } from '../../db/schema/recurring-rules';
import { insertDefaultCategories } from '../categories/defaults';
import { notifyUser } from '../changes/listener';
import { lockLedgers } from './lock';
import { hasExpenses } from './queries';

/** The app shows a translated name for a personal ledger. */
const PERSONAL_LEDGER_NAME = 'Personal';

type LedgerFields = Pick<typeof ledgers.$inferInsert, 'kind' | 'name' | 'currency' | 'ownerId'>;

export async function addMember(
  tx: Transaction,
  ledgerId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await tx.insert(memberships).values({ ledgerId, userId, joinedAt: now });
  await notifyUser(tx, userId);
}

/** Returns the id of the new ledger, which has its owner and the default categories. */
export async function insertLedger(
  tx: Transaction,
  fields: LedgerFields,
  now: Date,
): Promise<string> {
  const ledger = getFirstRow(
    await tx
      .insert(ledgers)
      .values({ ...fields, createdAt: now })
      .returning(),
  );
  await addMember(tx, ledger.id, ledger.ownerId, now);
  await insertDefaultCategories(tx, ledger);
  return ledger.id;
}

export function createPersonalLedger(
  tx: Transaction,
  userId: string,
  currency: CurrencyCode,
  now: Date,
): Promise<string> {
  return insertLedger(
    tx,
    { kind: 'personal', name: PERSONAL_LEDGER_NAME, currency, ownerId: userId },
    now,
  );
}

/** Does nothing once the ledger has an expense. Budgets are in the old currency and are cleared. */
export async function changeEmptyPersonalLedgerCurrency(
  tx: Transaction,
  userId: string,
  currency: CurrencyCode,
): Promise<void> {
  const personalLedgers = await tx
    .select({ id: ledgers.id })
    .from(ledgers)
    .where(and(eq(ledgers.ownerId, userId), eq(ledgers.kind, 'personal')));
  const [ledger] = await lockLedgers(
    tx,
    personalLedgers.map(({ id }) => id),
  );
  if (!ledger || ledger.currency === currency) return;
  if ((await tx.$count(ledgers, and(eq(ledgers.id, ledger.id), hasExpenses))) > 0) return;

  await tx.update(ledgers).set({ currency }).where(eq(ledgers.id, ledger.id));
  await tx
    .update(budgets)
    .set({ amount: null, categoryAmounts: [], version: ledger.version })
    .where(eq(budgets.ledgerId, ledger.id));
}

/** Expenses and rules reference categories, which restrict deletion; the other tables cascade. */
export async function deleteLedgerRows(tx: Transaction, ledgerId: string): Promise<void> {
  await tx.delete(expenses).where(eq(expenses.ledgerId, ledgerId));
  await tx.delete(recurringRules).where(eq(recurringRules.ledgerId, ledgerId));
  await tx.delete(ledgers).where(eq(ledgers.id, ledgerId));
}
