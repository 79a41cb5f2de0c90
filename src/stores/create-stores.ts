import type { StoreApi } from 'zustand/vanilla';

import type { DataServices } from '@/sync/context';
import { startLiveSync } from '@/sync/live-sync';

import { createNoticeStore, type NoticeState } from './noticeStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSessionStore, type SessionState } from './sessionStore';

/** The data layer of one device. Create it once per storage: two would overwrite each other. */
export interface Stores {
  session: StoreApi<SessionState>;
  preferences: StoreApi<PreferencesState>;
  notices: StoreApi<NoticeState>;
  /** Opens the stored session; later calls share the first one's result. */
  restoreSession(): Promise<void>;
  /** Keeps whichever account is signed in synced. Returns the function that stops it. */
  startLiveSync(): () => void;
  /** Restores the session, then syncs and uploads once. Rejects when the server is unreachable. */
  syncOnce(): Promise<void>;
}

function followSession(session: StoreApi<SessionState>): () => void {
  let stopAccountSync: (() => void) | null = null;

  function restartSync({ status, account, refreshProfile }: SessionState): void {
    stopAccountSync?.();
    stopAccountSync = null;
    if (status !== 'signed-in' || !account) return;
    const { context, engine } = account;
    stopAccountSync = startLiveSync(context, engine, () =>
      Promise.all([refreshProfile(), context.rateCache.refresh()]),
    );
  }

  restartSync(session.getState());
  const unsubscribe = session.subscribe((state, previous) => {
    if (state.status !== previous.status || state.account !== previous.account) restartSync(state);
  });
  return () => {
    unsubscribe();
    stopAccountSync?.();
  };
}

export function createStores(services: DataServices): Stores {
  const notices = createNoticeStore();
  const notify = notices.getState().addNotice;
  const session = createSessionStore(services, notify);
  let restoration: Promise<void> | null = null;

  function restoreSession(): Promise<void> {
    restoration ??= session.getState().restore();
    return restoration;
  }

  return {
    session,
    preferences: createPreferencesStore(services.storage, notify),
    notices,
    restoreSession,
    startLiveSync: () => followSession(session),

    async syncOnce() {
      await restoreSession();
      const { status, account } = session.getState();
      if (status !== 'signed-in' || !account) return;
      await account.engine.sync();
      await account.engine.uploadPending();
    },
  };
}
