import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { ToastHost } from '@/components/navigation/ToastHost';
import { useIsAppReady } from '@/hooks/useIsAppReady';
import { UiProviders } from '@/providers/UiProviders';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const isReady = useIsAppReady();

  return (
    <UiProviders>
      {isReady && <RootNavigator />}
      <ToastHost />
    </UiProviders>
  );
}
