import type { ReactElement } from 'react';

import { RuleScreen } from '@/components/recurring/RuleScreen';

export default function RuleRoute(): ReactElement {
  return <RuleScreen />;
}
