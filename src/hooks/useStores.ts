import { createContext, use } from 'react';

import type { Stores } from '@/stores/create-stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) throw new Error('useStores requires a StoresProvider ancestor');
  return stores;
}
