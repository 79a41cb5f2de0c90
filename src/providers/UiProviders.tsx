import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SheetHost } from '@/components/ui/SheetHost';
import { AppThemeProvider } from './AppThemeProvider';
import { LocaleProvider } from './LocaleProvider';

export function UiProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LocaleProvider>
          <AppThemeProvider>
            <SheetHost>{children}</SheetHost>
          </AppThemeProvider>
        </LocaleProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
