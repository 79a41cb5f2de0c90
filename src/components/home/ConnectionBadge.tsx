import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function ConnectionBadge(): ReactElement | null {
  const { t } = useTranslation('home');
  const { isOnline, hasError } = useSyncStatus();

  if (!isOnline) return <Badge isPlain tone="neutral" icon={CloudOff} text={t('offline')} />;
  if (hasError) return <Badge isPlain tone="warning" icon={CloudAlert} text={t('syncFailed')} />;
  return null;
}
