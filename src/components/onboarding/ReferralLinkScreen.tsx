import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { usePreferences } from '@/hooks/usePreferences';
import { useStartPath } from '@/hooks/useStartPath';

/** Keeps the code of a referral link until Onboarding offers it. */
export function ReferralLinkScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const startPath = useStartPath();
  const setPreferences = usePreferences((preferences) => preferences.setPreferences);

  useEffect(() => {
    if (code) setPreferences({ pendingReferralCode: code });
  }, [code, setPreferences]);

  return <Redirect href={startPath} />;
}
