import { eq, getTableColumns, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { aggregateRows, defineCombinedQuery } from '../../src/db/combined-query';
import { expenses } from '../../src/db/schema/expenses';
import { createExpense, createPersonalFixture } from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const { db } = server.dependencies;

const selectLedgerRows = defineCombinedQuery({
  rows: aggregateRows(
    getTableColumns(expenses),
    expenses,
    eq(expenses.ledgerId, sql.placeholder('ledgerId')),
  ),
});

test('returns the values of a plain select, with every digit of a numeric', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { id } = await createExpense(user, ledger, {
    amount: '12.50',
    currency: 'USD',
    note: '"커피" \\ ☕',
    lat: 37.566535123456,
    lng: 126.977969,
  });
  await db.update(expenses).set({ fxRate: '1234.567890123456789010' }).where(eq(expenses.id, id));

  const { rows } = await selectLedgerRows(db, { ledgerId: ledger.id });

  expect(rows).toEqual(await db.select().from(expenses).where(eq(expenses.id, id)));
});

test('returns an empty list when no row matches', async () => {
  const { ledger } = await createPersonalFixture(server);

  expect(await selectLedgerRows(db, { ledgerId: ledger.id })).toEqual({ rows: [] });
});
