import type { ReactElement } from 'react';

import { NewRuleScreen } from '@/components/recurring/NewRuleScreen';

export default function NewRuleRoute(): ReactElement {
  return <NewRuleScreen />;
}
