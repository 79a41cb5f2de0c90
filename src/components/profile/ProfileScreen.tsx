import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Settings from 'lucide-react-native/icons/settings';
import Stamp from 'lucide-react-native/icons/stamp';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LedgerSwitcher } from '@/components/ledgers/LedgerSwitcher';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { ICON_COLORS } from '@/constants/theme';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useFailedCreations } from '@/hooks/useFailedCreations';
import { useLedgerName } from '@/hooks/useLedgerName';
import { useLedgers } from '@/hooks/useLedgers';
import { LedgerToolsSection } from './LedgerToolsSection';
import { ProfileCard } from './ProfileCard';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'groups', 'plan', 'settings', 'sync']);
  const ledger = useActiveLedger();
  const getLedgerName = useLedgerName();
  const groupCount = useLedgers().filter(({ kind }) => kind === 'group').length;
  const failedCount = useFailedCreations().length;

  return (
    <Screen
      isTab
      header={<TabHeader title={t('common:tabs.profile')} trailing={<LedgerSwitcher />} />}
    >
      <ProfileCard />
      {failedCount > 0 && (
        <ListSection>
          <ListRow
            title={t('sync:failed.title')}
            value={String(failedCount)}
            leading={<IconCircle icon={CloudAlert} color={ICON_COLORS.red} />}
            onPress={() => router.push('/failed-changes')}
          />
        </ListSection>
      )}
      <LedgerToolsSection ledger={ledger} title={getLedgerName(ledger)} />
      <ListSection title={t('account')}>
        <ListRow
          title={t('groups:title')}
          value={groupCount > 0 ? String(groupCount) : undefined}
          leading={<IconCircle icon={Users} color={ICON_COLORS.blue} />}
          onPress={() => router.push('/groups')}
        />
        <ListRow
          title={t('plan:title')}
          leading={<IconCircle icon={Stamp} color={ICON_COLORS.amber} />}
          onPress={() => router.push('/plan')}
        />
        <ListRow
          title={t('settings:title')}
          leading={<IconCircle icon={Settings} color={ICON_COLORS.gray} />}
          onPress={() => router.push('/settings')}
        />
      </ListSection>
    </Screen>
  );
}
