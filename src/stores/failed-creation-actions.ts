import { getMediaId } from '@daytile/domain/media-keys';

import type { AccountContext } from '@/sync/context';
import { type Creation, listFailedCreations } from '@/sync/mutations';

import type { FailedCreationActions } from './account';
import { adaptToLedger, createSnapshot } from './expense-drafts';

/** Each action does nothing when the entry has left the failed list, as after a second tap. */
export function createFailedCreationActions(context: AccountContext): FailedCreationActions {
  const { queue, store, uploadStore } = context;

  function findCreation(sequence: number): Creation | undefined {
    return listFailedCreations(store.getState().queue).find(
      (failed) => failed.sequence === sequence,
    )?.mutation;
  }

  return {
    async retry(sequence) {
      const creation = findCreation(sequence);
      if (creation) await queue.replaceFailed(sequence, creation);
    },

    async saveToPersonal(sequence) {
      const creation = findCreation(sequence);
      const personal = store.getState().ledgers.find(({ kind }) => kind === 'personal');
      if (creation?.type !== 'expense.create' || !personal) return;
      const fxRate = creation.ledgerCurrency === personal.currency ? creation.row.fxRate : null;
      const row = { ...creation.row, ledgerId: personal.id, fxRate };
      const snapshot = createSnapshot(context, {
        ...row,
        ...adaptToLedger(context, row, creation.category),
      });
      await queue.replaceFailed(sequence, { type: 'expense.create', ...snapshot });
    },

    async discard(sequence) {
      const creation = findCreation(sequence);
      if (!creation) return;
      await queue.remove([sequence]);
      if (creation.type === 'expense.create' && creation.row.media) {
        await uploadStore.remove(getMediaId(creation.row.media.key));
      }
    },
  };
}
