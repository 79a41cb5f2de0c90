import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/create-stores';

/** The stores exist outside React so that the background task and the screens share one queue. */
export function registerApp(services: Services): void {
  const stores = createStores(services);
  services.backgroundTask.register(stores.syncOnce).catch(services.crashReporter.reportError);
  registerRootComponent(() => <AppRoot services={services} stores={stores} />);
}
