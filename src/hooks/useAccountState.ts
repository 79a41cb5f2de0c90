import { useStore } from 'zustand';

import type { AccountState } from '@/sync/account-state';
import type { AccountView } from '@/sync/account-view';

import { useAccount } from './useAccount';

/** `selector` must return the same value for an unchanged state, as the lists of `view` do. */
export function useAccountState<T>(selector: (state: AccountState, view: AccountView) => T): T {
  const { store, view } = useAccount().context;
  return useStore(store, (state) => selector(state, view));
}
