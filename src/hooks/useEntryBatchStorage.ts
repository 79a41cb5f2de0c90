import { useMemo } from 'react';

import { createEntryBatchStorage, type EntryBatchStorage } from '@/stores/entry-batch-storage';

import { useAccount } from './useAccount';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

export function useEntryBatchStorage(): EntryBatchStorage {
  const { id: userId } = useProfile();
  const { values } = useAccount();
  const { mediaFiles, cryptography } = useServices();
  return useMemo(
    () => createEntryBatchStorage({ userId, values, mediaFiles, cryptography }),
    [userId, values, mediaFiles, cryptography],
  );
}
