import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccess } from '@/hooks/useAccess';
import { useLedgers } from '@/hooks/useLedgers';
import { listActiveMembers } from '@/utils/members';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { requireAccess } = useAccess();
  const groups = useLedgers().filter(({ kind }) => kind === 'group');

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <>
          <Button
            label={t('common:ledger.createGroup')}
            icon={Plus}
            onPress={() => requireAccess() && router.push('/groups/new')}
          />
          <Button
            label={t('common:ledger.joinGroup')}
            icon={KeyRound}
            variant="secondary"
            onPress={() => router.push('/groups/join')}
          />
        </>
      }
    >
      {groups.length === 0 ? (
        <EmptyState illustration="group" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <ListSection footnote={t('footnote')}>
          {groups.map((group) => {
            const members = listActiveMembers(group);
            return (
              <ListRow
                key={group.id}
                title={group.name}
                subtitle={`${t('common:ledger.memberCount', { count: members.length })} · ${group.currency}`}
                leading={<AvatarStack ledger={group} size={36} />}
                onPress={() => router.push(`/groups/${group.id}`)}
              />
            );
          })}
        </ListSection>
      )}
    </Screen>
  );
}
