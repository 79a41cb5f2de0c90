import { TamaguiProvider } from '@tamagui/core';
import { render, type RenderResult } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { tamaguiConfig } from '@/constants/tamagui-config';
import { i18n } from '@/i18n/i18n';

function TestProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
        {children}
      </TamaguiProvider>
    </I18nextProvider>
  );
}

/** Renders a component that needs only the theme and the English texts. */
export function renderUi(element: ReactElement): RenderResult {
  return render(element, { wrapper: TestProviders });
}
