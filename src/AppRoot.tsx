import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ServicesProvider } from '@/providers/ServicesProvider';
import { StoresProvider } from '@/providers/StoresProvider';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

interface AppRootProps {
  services: Services;
  stores: ComponentProps<typeof StoresProvider>['stores'];
}

export function AppRoot({ services, stores }: AppRootProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <StoresProvider stores={stores}>
        <ExpoRoot context={routeContext} />
      </StoresProvider>
    </ServicesProvider>
  );
}
