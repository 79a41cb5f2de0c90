import { useStore } from 'zustand';

import type { SessionState } from '@/stores/sessionStore';

import { useStores } from './useStores';

export function useSession<T>(selector: (session: SessionState) => T): T {
  return useStore(useStores().session, selector);
}
