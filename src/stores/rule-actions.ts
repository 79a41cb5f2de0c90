import { AppError } from '@/api/errors';
import type { Recurring } from '@/api/types';
import type { AccountContext } from '@/sync/context';
import type { RuleChanges } from '@/sync/mutations';

import type { RuleActions } from './account';
import { pickChangedFields } from './changed-fields';
import { normalizeAmount } from './expense-drafts';

export function createRuleActions({
  queue,
  view,
  store,
  services,
  userId,
}: AccountContext): RuleActions {
  function requireRule(ledgerId: string, id: string): Recurring {
    const rule = view.getRules(ledgerId).find((candidate) => candidate.id === id);
    if (!rule) throw new AppError('recurring_not_found', `rule ${id} was deleted`);
    return rule;
  }

  async function updateRule(ledgerId: string, id: string, fields: RuleChanges): Promise<void> {
    const rule = requireRule(ledgerId, id);
    const currency = fields.currency ?? rule.currency;
    const amount = normalizeAmount(fields.amount ?? rule.amount, currency);
    const isSameMoney = amount === rule.amount && currency === rule.currency;
    const changes = {
      ...pickChangedFields<RuleChanges>(rule, { ...fields, amount }),
      ...(isSameMoney ? {} : { amount, currency }),
    };
    if (Object.keys(changes).length === 0) return;
    const effectiveDate = store.getState().today;
    await queue.enqueue({
      type: 'rule.update',
      row: { ...rule, ...changes },
      changes,
      effectiveDate,
    });
  }

  return {
    async createRule(ledgerId, fields) {
      const row = {
        ...fields,
        id: services.cryptography.createUuid(),
        ledgerId,
        authorId: userId,
        amount: normalizeAmount(fields.amount, fields.currency),
        paused: false,
        lastGeneratedDate: null,
      };
      await queue.enqueue({
        type: 'rule.create',
        row,
        createdAt: services.clock.getNow().toISOString(),
      });
      return row.id;
    },

    updateRule,

    setRulePaused: (ledgerId, id, paused) => updateRule(ledgerId, id, { paused }),

    async deleteRule(ledgerId, id) {
      const effectiveDate = store.getState().today;
      await queue.enqueue({ type: 'rule.delete', row: requireRule(ledgerId, id), effectiveDate });
    },
  };
}
