import { useMemo } from 'react';

import { type FailedCreation, listFailedCreations } from '@/sync/mutations';

import { useAccountState } from './useAccountState';

export function useFailedCreations(): FailedCreation[] {
  const queue = useAccountState((state) => state.queue);
  return useMemo(() => listFailedCreations(queue), [queue]);
}
