import type { Profile } from '@/api/types';

import { useSession } from './useSession';

export function useProfile(): Profile {
  const profile = useSession((session) => session.accountProfile);
  if (profile === null) throw new Error('useProfile requires a signed-in session');
  return profile;
}
