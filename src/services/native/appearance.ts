import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../appearance';

export const appearance: Appearance = {
  setTheme: (theme) => NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
