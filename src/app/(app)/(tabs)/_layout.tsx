import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { useBatchResume } from '@/hooks/useBatchResume';
import { usePendingGalleryPick } from '@/hooks/usePendingGalleryPick';

export default function TabsLayout(): ReactElement {
  usePendingGalleryPick();
  useBatchResume();

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
