import { TamaguiProvider } from '@tamagui/core';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { tamaguiConfig } from '@/constants/tamagui-config';
import { THEMES } from '@/constants/theme';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEMES.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEMES.dark.background } },
};

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useServices();
  const preferredTheme = usePreferences((preferences) => preferences.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preferredTheme === 'system' ? systemTheme : preferredTheme;

  useEffect(() => {
    appearance.setTheme(preferredTheme);
  }, [appearance, preferredTheme]);

  useEffect(() => {
    void setBackgroundColorAsync(THEMES[themeName].background);
  }, [themeName]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <ThemeProvider value={NAVIGATION_THEMES[themeName]}>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </TamaguiProvider>
  );
}
