import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ReminderScheduler } from '@/components/settings/ReminderScheduler';
import { SheetHost } from '@/components/ui/SheetHost';
import { useSession } from '@/hooks/useSession';

/** No screen uses a native modal presentation: on iOS it would cover the sheets. */
export function AppNavigator(): ReactElement | null {
  const isSignedIn = useSession((session) => session.status === 'signed-in');
  const isMotionReduced = useReducedMotion();
  const modalOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    animationDuration: 280,
    gestureEnabled: false,
  } as const;

  // Screens and sheets read the account, so they unmount before the guard has navigated away.
  if (!isSignedIn) return null;
  return (
    <SheetHost>
      <ReminderScheduler />
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="capture" options={modalOptions} />
        <Stack.Screen name="entry" options={{ ...modalOptions, animation: 'fade' }} />
        <Stack.Screen name="entry-batch" options={{ ...modalOptions, animation: 'fade' }} />
        <Stack.Screen name="media/[expenseId]" options={{ ...modalOptions, animation: 'fade' }} />
        <Stack.Screen name="share-month" options={modalOptions} />
        <Stack.Screen name="plan-prompt" options={modalOptions} />
      </Stack>
    </SheetHost>
  );
}
