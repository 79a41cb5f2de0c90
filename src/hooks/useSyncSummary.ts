import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { useSyncStatus } from './useSyncStatus';

interface SyncSummary {
  text: string;
  tone: Tone;
  icon: LucideIcon;
}

/** The most urgent fact about the sync state. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync', { keyPrefix: 'status' });
  const { failedCount, unsyncedCount, isOnline, hasError } = useSyncStatus();

  if (failedCount > 0)
    return { text: t('failed', { count: failedCount }), tone: 'danger', icon: CloudAlert };
  if (unsyncedCount > 0)
    return { text: t('waiting', { count: unsyncedCount }), tone: 'accent', icon: CloudUpload };
  if (!isOnline) return { text: t('offline'), tone: 'neutral', icon: CloudOff };
  if (hasError) return { text: t('unreachable'), tone: 'warning', icon: CloudAlert };
  return { text: t('synced'), tone: 'success', icon: CloudCheck };
}
