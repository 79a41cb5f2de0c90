import type { ReactElement } from 'react';

import { RecurringScreen } from '@/components/recurring/RecurringScreen';

export default function RecurringRoute(): ReactElement {
  return <RecurringScreen />;
}
