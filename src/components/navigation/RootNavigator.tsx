import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useDeferredJoinLink } from '@/hooks/useDeferredJoinLink';
import { useSession } from '@/hooks/useSession';

export function RootNavigator(): ReactElement {
  const status = useSession((session) => session.status);

  useDeferredJoinLink(status === 'signed-in');
  useEffect(() => hideSplashScreen(), []);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signed-in'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed-out'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
