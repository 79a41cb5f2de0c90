import { getMediaId } from '@daytile/domain/media-keys';

import type { AccountContext } from '@/sync/context';
import { readOptional } from '@/sync/json-storage';
import { createSyncEngine, type SyncEngine } from '@/sync/sync-engine';

import type { AccountActions, SettlementActions, StoredValues, UploadActions } from './account';
import { createCategoryActions } from './category-actions';
import { createExpenseActions } from './expense-actions';
import { createFailedCreationActions } from './failed-creation-actions';
import { createLedgerActions } from './ledger-actions';
import { createRuleActions } from './rule-actions';

/** Screens use its actions; `context` and `engine` are for the data hooks and the session. */
export interface Account extends AccountActions {
  context: AccountContext;
  engine: SyncEngine;
}

function createSettlementActions({ queue, services, userId }: AccountContext): SettlementActions {
  return {
    async createSettlement(fields) {
      const id = services.cryptography.createUuid();
      const createdAt = services.clock.getNow().toISOString();
      await queue.enqueue({
        type: 'settlement.create',
        row: { ...fields, id, authorId: userId, createdAt },
      });
    },
    async deleteSettlement(row) {
      await queue.enqueue({ type: 'settlement.delete', row });
    },
  };
}

function createUploadActions(
  { store, uploadStore }: AccountContext,
  engine: SyncEngine,
): UploadActions {
  return {
    async retry({ key }) {
      const upload = store.getState().uploads[getMediaId(key)];
      if (upload?.state !== 'failed') return;
      await uploadStore.save({ ...upload, state: 'local', failureCount: 0 });
      engine.uploadPending().catch(engine.handleBackgroundError);
    },
  };
}

function createStoredValues({ storage }: AccountContext): StoredValues {
  const getKey = (name: string): string => `value/${name}`;
  return {
    read: (name) => readOptional(storage, getKey(name)),
    write: (name, value) => storage.write(getKey(name), value),
    remove: (name) => storage.remove([getKey(name)]),
  };
}

export function createAccount(context: AccountContext): Account {
  const engine = createSyncEngine(context);
  return {
    context,
    engine,
    expenses: createExpenseActions(context),
    categories: createCategoryActions(context),
    rules: createRuleActions(context),
    budgets: {
      async setBudget(row) {
        await context.queue.enqueue({ type: 'budget.set', row });
      },
    },
    settlements: createSettlementActions(context),
    ledgers: createLedgerActions(context, engine),
    failedCreations: createFailedCreationActions(context),
    uploads: createUploadActions(context, engine),
    sync: { syncNow: engine.sync },
    values: createStoredValues(context),
  };
}
