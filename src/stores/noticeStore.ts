import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notice, Notify } from '@/sync/notices';

/** Notices wait here until a screen shows them, because sync also runs with no view mounted. */
export interface NoticeState {
  notices: Notice[];
  addNotice: Notify;
  takeNotices(): Notice[];
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore<NoticeState>((set, get) => ({
    notices: [],

    addNotice: (notice) => set(({ notices }) => ({ notices: [...notices, notice] })),

    takeNotices() {
      const { notices } = get();
      if (notices.length > 0) set({ notices: [] });
      return notices;
    },
  }));
}
