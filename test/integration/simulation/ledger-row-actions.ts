import { addDaysToDate, getMonthOfDate } from '@daytile/domain/dates';
import { roundAmount } from '@daytile/domain/money';

import type { Category, Recurring } from '@/api/types';

import { type ActionHandler, choose, createMarker, type StepContext } from './step-context';

function chooseCategory({ app, ledger, rowChoice }: StepContext): Category {
  return choose(
    app.view.getCategories(ledger.id).filter(({ isOther }) => !isOther),
    rowChoice,
  );
}

function chooseRule({ app, ledger, rowChoice }: StepContext): Recurring {
  const rules = [...app.view.getRules(ledger.id)].sort((left, right) =>
    left.name.localeCompare(right.name),
  );
  return choose(rules, rowChoice);
}

export const LEDGER_ROW_ACTIONS = {
  async createCategory({ world, app, ledger }) {
    const name = createMarker(world);
    const fields = { name, color: '#0D9488', icon: 'gift', defaultFixed: false } as const;
    const rowId = await app.account.categories.createCategory(ledger.id, fields);
    world.confirmedWrites.push({ rowId, marker: name });
  },

  async renameCategory(context) {
    const { world, app, ledger } = context;
    const { id } = chooseCategory(context);
    const name = createMarker(world);
    await app.account.categories.updateCategory(ledger.id, id, { name });
    world.confirmedWrites.push({ rowId: id, marker: name });
  },

  async deleteCategory(context) {
    const { world, app, ledger } = context;
    const { id } = chooseCategory(context);
    await app.account.categories.deleteCategory(ledger.id, id);
    world.confirmedWrites.push({ rowId: id, marker: `delete:${id}` });
  },

  async reorderCategories({ app, ledger }) {
    const categoryIds = app.view.getCategories(ledger.id).map(({ id }) => id);
    await app.account.categories.reorderCategories(ledger.id, categoryIds.reverse());
  },

  async createRule(context) {
    const { world, app, device, ledger, variant } = context;
    const name = createMarker(world);
    const rowId = await app.account.rules.createRule(ledger.id, {
      name,
      amount: name,
      currency: 'KRW',
      categoryId: chooseCategory(context).id,
      payerId: device.user.id,
      interval: variant % 2 === 0 ? 'weekly' : 'monthly',
      startDate: addDaysToDate(app.state.today, choose([-12, 0, 2], variant)),
      endDate: null,
      isFixed: true,
    });
    world.confirmedWrites.push({ rowId, marker: name });
  },

  async editRule(context) {
    const { world, app, ledger, variant } = context;
    const { id } = chooseRule(context);
    const name = createMarker(world);
    const changes = choose(
      [{ amount: name }, { interval: 'weekly' }, { startDate: app.state.today }] as const,
      variant,
    );
    await app.account.rules.updateRule(ledger.id, id, { ...changes, name });
    world.confirmedWrites.push({ rowId: id, marker: name });
  },

  async toggleRule(context) {
    const { id, paused } = chooseRule(context);
    await context.app.account.rules.setRulePaused(context.ledger.id, id, !paused);
  },

  async deleteRule(context) {
    const { world, app, ledger } = context;
    const { id } = chooseRule(context);
    await app.account.rules.deleteRule(ledger.id, id);
    world.confirmedWrites.push({ rowId: id, marker: `delete:${id}` });
  },

  async setBudget(context) {
    const { world, app, ledger } = context;
    const amount = roundAmount(createMarker(world), ledger.currency);
    const categoryAmounts = [{ categoryId: chooseCategory(context).id, amount }];
    const month = getMonthOfDate(app.state.today);
    await app.account.budgets.setBudget({ ledgerId: ledger.id, month, amount, categoryAmounts });
    world.confirmedWrites.push({ rowId: month, marker: amount });
  },

  async createSettlement({ world, app }) {
    const amount = createMarker(world);
    await app.account.settlements.createSettlement({
      ledgerId: choose(
        app.state.ledgers.filter(({ kind }) => kind === 'group'),
        0,
      ).id,
      month: getMonthOfDate(app.state.today),
      fromUserId: world.member.id,
      toUserId: world.owner.id,
      amount,
    });
    world.confirmedWrites.push({ rowId: amount, marker: amount });
  },

  async deleteSettlement({ world, app, rowChoice }) {
    const settlement = choose(app.view.getSettlements(world.groupId), rowChoice);
    await app.account.settlements.deleteSettlement(settlement);
    world.confirmedWrites.push({ rowId: settlement.id, marker: `delete:${settlement.id}` });
  },
} satisfies Record<string, ActionHandler>;
