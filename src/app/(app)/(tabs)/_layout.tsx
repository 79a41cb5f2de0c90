import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { usePendingGalleryPick } from '@/hooks/usePendingGalleryPick';

export default function TabsLayout(): ReactElement {
  usePendingGalleryPick();

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
