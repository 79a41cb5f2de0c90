import type { ReactElement } from 'react';

import { BudgetScreen } from '@/components/budget/BudgetScreen';

export default function BudgetRoute(): ReactElement {
  return <BudgetScreen />;
}
