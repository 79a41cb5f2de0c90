import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStartPath } from '@/hooks/useStartPath';

/**
 * Android delivers a provider's redirect as an ordinary deep link. The pending sign-in reads that
 * URL itself, so this route only returns to the screen that started it.
 */
export function AuthCallbackScreen(): null {
  const startPath = useStartPath();
  useFocusEffect(useCallback(() => router.dismissTo(startPath), [startPath]));
  return null;
}
