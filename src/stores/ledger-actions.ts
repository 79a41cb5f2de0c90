import { readData } from '@/api/client';
import type { Ledger } from '@/api/types';
import type { AccountContext } from '@/sync/context';
import type { SyncEngine } from '@/sync/sync-engine';

import type { LedgerActions } from './account';

export function createLedgerActions(context: AccountContext, engine: SyncEngine): LedgerActions {
  const { api, ledgerCache, userId } = context;
  const { client } = api;
  const getOptions = (id: string): { params: { path: { id: string } } } => ({
    params: { path: { id } },
  });

  function saveLedger(request: () => Promise<{ data?: Ledger }>): Promise<Ledger> {
    return engine.runExclusive(async () => {
      const ledger = await readData(request());
      await ledgerCache.saveLedger(ledger);
      return ledger;
    });
  }

  /** The group exists once the request succeeds, so its download continues in the background. */
  async function addGroup(request: () => Promise<{ data?: Ledger }>): Promise<Ledger> {
    const ledger = await saveLedger(request);
    engine.sync().catch(engine.handleBackgroundError);
    return ledger;
  }

  /** Syncs first, so that the user's queued entries reach the group while it still accepts them. */
  async function removeGroup(ledgerId: string, request: () => Promise<unknown>): Promise<void> {
    await engine.sync();
    await engine.runExclusive(async () => {
      await request();
      await ledgerCache.removeLedger(ledgerId);
    });
  }

  function deleteMember(id: string, memberId: string): Promise<unknown> {
    return client.DELETE('/ledgers/{id}/members/{userId}', {
      params: { path: { id, userId: memberId } },
    });
  }

  return {
    setActiveLedger(ledgerId) {
      ledgerCache.setActiveLedger(ledgerId).catch(engine.handleBackgroundError);
    },

    createGroup: (name, currency) =>
      addGroup(() => client.POST('/ledgers', { body: { name, currency } })),

    joinGroup: (code) => addGroup(() => client.POST('/groups/join', { body: { code } })),

    async renameGroup(id, name) {
      await saveLedger(() => client.PATCH('/ledgers/{id}', { ...getOptions(id), body: { name } }));
    },

    async regenerateInviteCode(id) {
      await saveLedger(() => client.POST('/ledgers/{id}/invite-code', getOptions(id)));
    },

    async transferOwnership(id, ownerId) {
      await saveLedger(() =>
        client.PUT('/ledgers/{id}/owner', { ...getOptions(id), body: { userId: ownerId } }),
      );
    },

    async removeMember(id, memberId) {
      await deleteMember(id, memberId);
      await engine.sync().catch(engine.handleBackgroundError);
    },

    leaveGroup: (id) => removeGroup(id, () => deleteMember(id, userId)),

    deleteGroup: (id) => removeGroup(id, () => client.DELETE('/ledgers/{id}', getOptions(id))),
  };
}
