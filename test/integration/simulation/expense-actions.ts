import { addDaysToDate } from '@daytile/domain/dates';

import type { Expense } from '@/api/types';
import { listFailedCreations } from '@/sync/mutations';

import { PREPARED_PHOTO } from '../../fakes/test-device';
import { type ActionHandler, choose, createMarker, type StepContext } from './step-context';

const DAY_OFFSETS = [0, -1, -20, -50];

async function chooseExpense({ app, ledger, rowChoice }: StepContext): Promise<Expense> {
  // Ids are random, so the order must not depend on them for a seed to repeat its history.
  const expenses = [...(await app.listExpenses(ledger.id))].sort((left, right) =>
    `${left.note}${left.date}`.localeCompare(`${right.note}${right.date}`),
  );
  return choose(expenses, rowChoice);
}

function chooseDate({ app }: StepContext, choice: number): string {
  return addDaysToDate(app.state.today, choose(DAY_OFFSETS, choice));
}

export async function createExpense(context: StepContext): Promise<void> {
  const { world, app, ledger, rowChoice, variant } = context;
  const marker = createMarker(world);
  const { id } = await app.saveExpense({
    ledgerId: ledger.id,
    categoryId: choose(app.view.getCategories(ledger.id), rowChoice).id,
    amount: marker,
    currency: choose(['KRW', 'USD', 'JPY'] as const, variant),
    date: chooseDate(context, variant),
    note: marker,
    placeLabel: marker,
    media: variant % 5 === 0 ? PREPARED_PHOTO : null,
  });
  world.confirmedExpenseIds.push(id);
}

export const EXPENSE_ACTIONS = {
  createExpense,

  async editExpense(context) {
    const { world, app, variant } = context;
    const expense = await chooseExpense(context);
    const note = createMarker(world);
    const changes = choose(
      [
        {},
        { amount: note },
        { date: chooseDate(context, variant) },
        { amount: note, currency: 'USD' },
        { media: PREPARED_PHOTO },
      ] as const,
      variant,
    );
    await app.account.expenses.updateExpense(expense, { ...changes, note });
    world.confirmedWrites.push({ rowId: expense.id, marker: note });
  },

  async moveExpense(context) {
    const { world, app, ledger, variant } = context;
    const expense = await chooseExpense(context);
    const target = choose(
      app.state.ledgers.filter(({ id }) => id !== ledger.id),
      variant,
    );
    const note = createMarker(world);
    await app.account.expenses.updateExpense(expense, { ledgerId: target.id, note });
    world.confirmedWrites.push({ rowId: expense.id, marker: note });
  },

  async deleteExpense(context) {
    const { world, app, device, variant } = context;
    const expense = await chooseExpense(context);
    world.removedIds.add(expense.id);
    const deletion = await app.account.expenses.deleteExpense(expense);
    world.confirmedWrites.push({ rowId: expense.id, marker: `delete:${expense.id}` });
    if (variant % 2 === 0) deletion.confirm();
    else device.pendingDeletions.push(deletion);
  },

  async deleteAndUndo(context) {
    const { world, app } = context;
    const expense = await chooseExpense(context);
    const wasRemoved = world.removedIds.has(expense.id);
    world.removedIds.add(expense.id);
    const deletion = await app.account.expenses.deleteExpense(expense);
    await Promise.allSettled([app.account.sync.syncNow()]);
    await deletion.undo();
    if (!wasRemoved) world.removedIds.delete(expense.id);
  },

  confirmDeletions({ device }) {
    device.pendingDeletions.splice(0).forEach((deletion) => deletion.confirm());
  },

  async setDayCover(context) {
    const expense = await chooseExpense(context);
    await context.app.account.expenses.setDayCover(expense);
  },

  async resolveFailedCreation({ world, app, rowChoice, variant }) {
    const { sequence, mutation } = choose(listFailedCreations(app.state.queue), rowChoice);
    const resolution = choose(['saveToPersonal', 'retry', 'discard'] as const, variant);
    if (resolution === 'discard') world.removedIds.add(mutation.row.id);
    await app.account.failedCreations[resolution](sequence);
  },
} satisfies Record<string, ActionHandler>;
