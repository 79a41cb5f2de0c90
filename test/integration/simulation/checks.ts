import { expect } from 'vitest';

import type { ChangesPage } from '@/api/types';
import { listFailedCreations } from '@/sync/mutations';

import { fetchChanges, fetchLedgers } from '../../../server/test/support/ledger-fixtures';
import type { TestUser } from '../../../server/test/support/test-user';
import type { SimulatedDevice } from './simulated-device';
import type { World } from './world';

/** Every row of the ledgers that a user can read, by ledger id. */
export type ServerSnapshot = Map<string, ChangesPage>;

export async function fetchSnapshot(user: TestUser): Promise<ServerSnapshot> {
  const ledgers = await fetchLedgers(user);
  return new Map(
    await Promise.all(
      ledgers.map(async (ledger) => [ledger.id, await fetchChanges(user, ledger)] as const),
    ),
  );
}

function indexRows(
  pages: Pick<
    ChangesPage,
    'expenses' | 'categories' | 'recurring' | 'settlements' | 'budgets' | 'dayCovers'
  >[],
): Record<string, object> {
  return Object.fromEntries(
    pages.flatMap(({ expenses, categories, recurring, settlements, budgets, dayCovers }) => [
      ...[...expenses, ...categories, ...recurring, ...settlements].map((row) => [row.id, row]),
      ...budgets.map((row) => [`/ledgers/${row.ledgerId}/budgets/${row.month}`, row]),
      ...dayCovers.map((row) => [`/ledgers/${row.ledgerId}/day-covers/${row.date}`, row]),
    ]),
  );
}

export function expectSavesStoredOnce(world: World, snapshot: ServerSnapshot): void {
  const storedRows = [...snapshot.values()].flatMap(({ expenses }) => expenses);
  const failedRows = world.devices
    .flatMap(({ app }) => listFailedCreations(app.state.queue))
    .flatMap(({ mutation }) => (mutation.type === 'expense.create' ? [mutation.row] : []));
  const rows = [...storedRows, ...failedRows];
  const rowIds = rows.map(({ id }) => id);
  // Only a creation sets `placeLabel`, to a unique value, so it reveals a copy under another id.
  const labels = rows.map(({ placeLabel, id }) => placeLabel ?? id);

  const lostIds = world.confirmedExpenseIds.filter(
    (id) => !rowIds.includes(id) && !world.removedIds.has(id),
  );
  expect(lostIds, 'confirmed expenses that are neither stored nor failed').toEqual([]);
  expect(labels, 'expenses that exist twice').toEqual([...new Set(labels)]);
}

/** The edits behind a refused creation are merged into it instead of being sent. */
export function expectWritesDelivered({ confirmedWrites, network: { log } }: World): void {
  const undeliveredWrites = confirmedWrites.filter(
    ({ rowId, marker }) => !log.deliveredMarkers.has(marker) && !log.refusedCreationIds.has(rowId),
  );
  expect(undeliveredWrites, 'confirmed writes that never reached the server').toEqual([]);
  expect(log.unexpectedResponses).toEqual([]);
}

export function expectWritesAppliedOnce(
  { network: { log } }: World,
  snapshot: ServerSnapshot,
): void {
  const storedRows = indexRows([...snapshot.values()]);
  for (const [rowKey, expectedFields] of log.expectedRows) {
    if (expectedFields === null)
      expect(storedRows[rowKey], `deleted row ${rowKey}`).toBeUndefined();
    else expect(storedRows[rowKey], `row ${rowKey}`).toMatchObject(expectedFields);
  }
}

export async function expectConverged(
  { app }: SimulatedDevice,
  snapshot: ServerSnapshot,
): Promise<void> {
  const { view, state } = app;
  const ledgerIds = state.ledgers.map(({ id }) => id);
  expect(new Set(ledgerIds), 'ledgers on the device').toEqual(new Set(snapshot.keys()));
  expect(
    state.queue.filter(({ status }) => status !== 'failed'),
    'unsent mutations',
  ).toEqual([]);

  for (const [ledgerId, page] of snapshot) {
    const shownRows = {
      expenses: await app.listExpenses(ledgerId),
      categories: view.getCategories(ledgerId),
      recurring: view.getRules(ledgerId),
      settlements: view.getSettlements(ledgerId),
      budgets: view.getBudgets(ledgerId),
      dayCovers: view.getDayCovers(ledgerId),
    };
    expect(indexRows([shownRows]), 'rows on the device').toEqual(indexRows([page]));
    expect(shownRows.expenses, 'expenses on the device').toHaveLength(page.expenses.length);
  }

  const foreignKeys = (await app.services.storage.getAllKeys()).filter(
    (key) => key.includes('/ledger/') && !ledgerIds.some((id) => key.includes(id)),
  );
  expect(foreignKeys, 'stored keys of a ledger that the user has left').toEqual([]);
}
