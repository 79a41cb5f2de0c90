import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppThemeProvider } from './AppThemeProvider';
import { LocaleProvider } from './LocaleProvider';

export function UiProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LocaleProvider>
          <AppThemeProvider>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </AppThemeProvider>
        </LocaleProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
