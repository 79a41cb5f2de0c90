import { getEffectivePlan, type Plan } from '@daytile/domain/access';
import { router } from 'expo-router';
import { useCallback } from 'react';

import type { Profile } from '@/api/types';

import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useToday } from './useToday';

interface Access {
  plan: Plan;
  hasAccess: boolean;
  /** Call it before creating something; false means that it has opened the Plan prompt. */
  requireAccess(): boolean;
}

/** The server's `expired` stands even when the device clock is behind. */
function getPlan(profile: Profile, now: Date): Plan {
  return profile.plan === 'expired' ? 'expired' : getEffectivePlan(profile, now);
}

export function useAccess(): Access {
  const profile = useProfile();
  const { clock } = useServices();
  // Renders again when the date changes, since access can have ended.
  useToday();
  const plan = getPlan(profile, clock.getNow());

  const requireAccess = useCallback(() => {
    const isAllowed = getPlan(profile, clock.getNow()) !== 'expired';
    if (!isAllowed) router.push('/plan-prompt');
    return isAllowed;
  }, [profile, clock]);

  return { plan, hasAccess: plan !== 'expired', requireAccess };
}
