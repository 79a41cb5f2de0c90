import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export interface PendingRateBadgeProps {
  count: number;
}

/** How many amounts a total omits for lack of a rate; nothing when there are none. */
export function PendingRateBadge({ count }: PendingRateBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Badge isPlain tone="warning" icon={Clock} text={t('pendingRateCount', { count })} />;
}
