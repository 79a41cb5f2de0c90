import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { Notify } from '@/sync/notices';

import { useStores } from './useStores';

/** Calls `listener` once per notice, those from before the mount included. Mount it once. */
export function useNotices(listener: Notify): void {
  const { notices, takeNotices } = useStore(useStores().notices);
  const handleNotice = useEffectEvent(listener);

  useEffect(() => {
    takeNotices().forEach((notice) => handleNotice(notice));
  }, [notices, takeNotices]);
}
