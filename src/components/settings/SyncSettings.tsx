import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { TONE_COLORS } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { useThemeColors } from '@/hooks/useThemeColors';

export function SyncSettings(): ReactElement {
  const { t } = useTranslation('sync');
  const colors = useThemeColors();
  const { formatDate } = useDateFormatter();
  const { lastSyncedAt, failedCount } = useSyncStatus();
  const { text, icon, tone } = useSyncSummary();
  const syncing = useAsyncAction(useAccount().sync.syncNow);

  return (
    <>
      <ListSection title={t('title')}>
        <ListRow
          title={text}
          subtitle={
            lastSyncedAt === null
              ? undefined
              : t('lastSynced', {
                  date: formatDate(lastSyncedAt, 'dayMonthShort'),
                  time: formatDate(lastSyncedAt, 'time'),
                })
          }
          leading={<IconCircle icon={icon} color={colors[TONE_COLORS[tone].foreground]} />}
          onPress={failedCount > 0 ? () => router.push('/failed-changes') : undefined}
        />
        <Button
          label={t('syncNow')}
          variant="plain"
          isLoading={syncing.isPending}
          onPress={syncing.run}
        />
      </ListSection>
      {syncing.error && <InlineMessage tone="danger" message={syncing.error} />}
    </>
  );
}
