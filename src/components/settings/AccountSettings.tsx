import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ICON_COLORS } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { signOut, deleteAccount } = useSession((session) => session);
  const { unsyncedCount, failedCount } = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'sign-out' | 'delete' | null>(null);
  const deviceOnlyCount = unsyncedCount + failedCount;

  return (
    <>
      <ListSection>
        <ListRow
          title={t('signOut.action')}
          leading={<IconCircle icon={LogOut} color={ICON_COLORS.gray} />}
          hasChevron={false}
          onPress={() => setOpenSheet('sign-out')}
        />
        <ListRow
          title={t('delete.action')}
          leading={<IconCircle icon={Trash} color={ICON_COLORS.red} />}
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </ListSection>
      <ConfirmActionSheet
        isOpen={openSheet === 'sign-out'}
        onClose={() => setOpenSheet(null)}
        title={t('signOut.title')}
        message={
          deviceOnlyCount > 0
            ? t('signOut.unsynced', { count: deviceOnlyCount })
            : t('signOut.message')
        }
        confirmLabel={t(deviceOnlyCount > 0 ? 'signOut.confirmLoss' : 'signOut.action')}
        isDestructive={deviceOnlyCount > 0}
        action={signOut}
      />
      <ConfirmActionSheet
        isOpen={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        action={deleteAccount}
      >
        <Button
          label={t('delete.exportFirst')}
          icon={Download}
          variant="secondary"
          onPress={() => {
            setOpenSheet(null);
            router.push('/import-export');
          }}
        />
      </ConfirmActionSheet>
    </>
  );
}
