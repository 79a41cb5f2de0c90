import type { ReactElement } from 'react';

import { AnalyticsScreen } from '@/components/analytics/AnalyticsScreen';

export default function AnalyticsRoute(): ReactElement {
  return <AnalyticsScreen />;
}
