import { useFocusEffect } from 'expo-router';
import { navigateBack } from '@/utils/navigation';

/**
 * Android delivers a provider's redirect as an ordinary deep link. The pending sign-in reads that
 * URL itself, so this route only returns to the screen that started it.
 */
export function AuthCallbackScreen(): null {
  useFocusEffect(navigateBack);
  return null;
}
