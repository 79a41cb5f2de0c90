import { type ReactElement, type ReactNode, useEffect } from 'react';

import { StoresContext } from '@/hooks/useStores';
import type { Stores } from '@/stores/create-stores';

interface StoresProviderProps {
  stores: Stores;
  children: ReactNode;
}

export function StoresProvider({ stores, children }: StoresProviderProps): ReactElement {
  useEffect(() => {
    void stores.restoreSession();
    return stores.startLiveSync();
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}
