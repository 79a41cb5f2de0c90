import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
