import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePreferences } from './usePreferences';
import { useSession } from './useSession';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

/** A font that fails to load falls back to the system's instead of blocking the launch. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const arePreferencesLoaded = usePreferences((preferences) => preferences.isLoaded);
  const isSessionRestored = useSession((session) => session.status !== 'restoring');
  return (areFontsLoaded || fontError !== null) && arePreferencesLoaded && isSessionRestored;
}
