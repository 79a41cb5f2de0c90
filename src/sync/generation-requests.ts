import { listDueDates } from '@daytile/domain/recurrence';

import type { AccountContext } from './context';

/**
 * Returns a function that queues a request for each of the user's rules with due occurrences. It
 * asks once per rule and date, because the server stores nothing for a device clock that is ahead.
 */
export function createGenerationRequester({
  userId,
  store,
  view,
  queue,
}: AccountContext): () => Promise<void> {
  const checkedKeys = new Set<string>();

  return async () => {
    const { ledgers, today } = store.getState();
    const ownRules = ledgers
      .flatMap(({ id }) => view.getRules(id))
      .filter(({ authorId }) => authorId === userId);
    for (const rule of ownRules) {
      const key = JSON.stringify([
        today,
        rule.id,
        rule.interval,
        rule.startDate,
        rule.endDate,
        rule.paused,
      ]);
      if (checkedKeys.has(key)) continue;
      if (listDueDates(rule, today).length > 0) {
        await queue.enqueue({ type: 'rule.generate', row: rule, effectiveDate: today });
      }
      checkedKeys.add(key);
    }
  };
}
