import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getEntryLayout, type EntryLayout } from '@/utils/entry-layout';

export function useEntryLayout(): EntryLayout {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return getEntryLayout(height - top - bottom);
}
