import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getSyncStatus, type SyncStatus } from '@/sync/sync-status';

import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';

export function useSyncStatus(): SyncStatus & { isOnline: boolean } {
  const status = useStore(useAccount().context.store, useShallow(getSyncStatus));
  return { ...status, isOnline: useIsOnline() };
}
