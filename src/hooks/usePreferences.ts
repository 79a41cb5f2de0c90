import { useStore } from 'zustand';

import type { PreferencesState } from '@/stores/preferencesStore';

import { useStores } from './useStores';

export function usePreferences<T>(selector: (preferences: PreferencesState) => T): T {
  return useStore(useStores().preferences, selector);
}
