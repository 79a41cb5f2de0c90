import { batchResultSchema } from '../../src/modules/expenses/schemas';
import {
  addTestMember,
  createCategory,
  createCategoryInput,
  createExpense,
  createExpenseInput,
  createGroup,
  createRule,
  createRuleInput,
  createSettlementInput,
  postJoin,
} from '../support/ledger-fixtures';
import { createTestUser } from '../support/test-user';
import {
  allowAuthorAndOwner,
  allowMembers,
  allowOwner,
  allowUsers,
  requireAccess,
  type OperationRow,
} from './policies';

export const GROUP_OPERATIONS: Record<string, OperationRow> = {
  createGroup: {
    policy: requireAccess(allowUsers(201)),
    prepare: () => (actor) => actor.post('/ledgers', { name: 'Trip', currency: 'JPY' }),
  },
  joinGroup: {
    policy: allowUsers(200),
    async prepare({ server }) {
      const { inviteCode } = await createGroup(await createTestUser(server));
      return (actor) => postJoin(actor, inviteCode);
    },
  },
  listChanges: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.get(`/ledgers/${ledger.id}/changes`),
  },
  renameGroup: {
    policy: allowOwner(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.patch(`/ledgers/${ledger.id}`, { name: 'Renamed' }),
  },
  deleteGroup: {
    policy: allowOwner(204),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.delete(`/ledgers/${ledger.id}`),
  },
  regenerateInviteCode: {
    policy: allowOwner(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.post(`/ledgers/${ledger.id}/invite-code`),
  },
  transferOwnership: {
    policy: allowOwner(200),
    prepare:
      ({ ledger, author }) =>
      (actor) =>
        actor.put(`/ledgers/${ledger.id}/owner`, { userId: author.id }),
  },
  removeMember: {
    policy: allowOwner(204),
    async prepare({ server, ledger }) {
      const { id } = await addTestMember(server, ledger);
      return (actor) => actor.delete(`/ledgers/${ledger.id}/members/${id}`);
    },
  },
  setBudget: {
    policy: allowOwner(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.put(`/ledgers/${ledger.id}/budgets/2026-05`, {
          amount: '900000',
          categoryAmounts: [],
        }),
  },
  createSettlement: {
    policy: allowMembers(201),
    prepare:
      ({ ledger, author, owner }) =>
      (actor) =>
        actor.post(`/ledgers/${ledger.id}/settlements`, createSettlementInput(author, owner)),
  },
  deleteSettlement: {
    policy: allowAuthorAndOwner(204),
    async prepare({ ledger, author, owner }) {
      const input = createSettlementInput(author, owner);
      await author.post(`/ledgers/${ledger.id}/settlements`, input).expect(201);
      return (actor) => actor.delete(`/ledgers/${ledger.id}/settlements/${input.id}`);
    },
  },
};

export const EXPENSE_OPERATIONS: Record<string, OperationRow> = {
  listExpenses: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.get(`/expenses?ledgerId=${ledger.id}`),
  },
  listPackedExpenses: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.get(`/expenses/packed?ledgerId=${ledger.id}`),
  },
  createExpense: {
    policy: requireAccess(allowMembers(201)),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.post('/expenses', createExpenseInput(ledger)),
  },
  updateExpense: {
    policy: allowAuthorAndOwner(200),
    async prepare({ ledger, author }) {
      const { id } = await createExpense(author, ledger);
      return (actor) => actor.patch(`/expenses/${id}`, { note: 'Edited' });
    },
  },
  deleteExpense: {
    policy: allowAuthorAndOwner(204),
    async prepare({ ledger, author }) {
      const { id } = await createExpense(author, ledger);
      return (actor) => actor.delete(`/expenses/${id}`);
    },
  },
  applyExpenseBatch: {
    policy: allowAuthorAndOwner(204),
    async prepare({ ledger, author }) {
      const { id } = await createExpense(author, ledger);
      return (actor) => actor.post('/expenses/batch', { mutations: [{ type: 'delete', id }] });
    },
    readStatus: (body) => batchResultSchema.safeParse(body).data?.outcomes[0]?.status,
  },
  setDayCover: {
    policy: allowMembers(200),
    async prepare({ ledger, author }) {
      const { id, date } = await createExpense(author, ledger);
      return (actor) => actor.put(`/ledgers/${ledger.id}/day-covers/${date}`, { expenseId: id });
    },
  },
};

export const CATEGORY_OPERATIONS: Record<string, OperationRow> = {
  listCategories: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.get(`/categories?ledgerId=${ledger.id}`),
  },
  createCategory: {
    policy: allowMembers(201),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.post('/categories', createCategoryInput(ledger)),
  },
  updateCategory: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.patch(`/categories/${ledger.categoryIds.cafe}`, { name: 'Coffee' }),
  },
  reorderCategories: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.put(`/ledgers/${ledger.id}/category-order`, {
          categoryIds: [ledger.categoryIds.fun],
        }),
  },
  deleteCategory: {
    policy: allowOwner(204),
    async prepare({ ledger, author }) {
      const { id } = await createCategory(author, ledger);
      return (actor) => actor.delete(`/categories/${id}`);
    },
  },
};

export const RULE_OPERATIONS: Record<string, OperationRow> = {
  listRules: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.get(`/recurring?ledgerId=${ledger.id}`),
  },
  createRule: {
    policy: requireAccess(allowMembers(201)),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.post('/recurring', createRuleInput(ledger)),
  },
  updateRule: {
    policy: allowAuthorAndOwner(200),
    async prepare({ ledger, author }) {
      const { id } = await createRule(author, ledger);
      return (actor) => actor.patch(`/recurring/${id}`, { name: 'Renamed' });
    },
  },
  deleteRule: {
    policy: allowAuthorAndOwner(204),
    async prepare({ ledger, author }) {
      const { id } = await createRule(author, ledger);
      return (actor) => actor.delete(`/recurring/${id}`);
    },
  },
  generateOccurrences: {
    policy: allowAuthorAndOwner(200),
    async prepare({ ledger, author }) {
      const { id } = await createRule(author, ledger);
      return (actor) => actor.post(`/recurring/${id}/generate`, { throughDate: '2026-05-15' });
    },
  },
};
