import type { ReactElement } from 'react';

import { AnalyticsExpensesScreen } from '@/components/analytics/AnalyticsExpensesScreen';

export default function AnalyticsExpensesRoute(): ReactElement {
  return <AnalyticsExpensesScreen />;
}
