import type { ReactElement, ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
