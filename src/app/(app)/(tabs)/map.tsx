import type { ReactElement } from 'react';

import { MapScreen } from '@/components/map/MapScreen';

export default function MapRoute(): ReactElement {
  return <MapScreen />;
}
