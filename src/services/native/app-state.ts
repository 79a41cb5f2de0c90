import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../device-state';

export const appState: AppState = {
  isActive: () => NativeAppState.currentState === 'active',
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(status === 'active'),
    );
    return () => subscription.remove();
  },
};
