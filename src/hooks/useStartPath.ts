import { useSession } from './useSession';

/** Navigating to a route that the session's guard hides does nothing, so "/" is not always a way out. */
export function useStartPath(): '/' | '/onboarding' | '/sign-in' {
  const status = useSession((session) => session.status);
  if (status === 'signed-in') return '/';
  return status === 'onboarding' ? '/onboarding' : '/sign-in';
}
