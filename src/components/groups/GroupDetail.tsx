import { getMonthOfDate } from '@daytile/domain/dates';
import Crown from 'lucide-react-native/icons/crown';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';
import { LedgerToolsSection } from '@/components/profile/LedgerToolsSection';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { OfflineMessage } from '@/components/ui/OfflineMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ICON_COLORS } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { useSettleUp } from '@/hooks/useSettleUp';
import { useToday } from '@/hooks/useToday';
import { listActiveMembers } from '@/utils/members';
import { GroupSheets, type GroupSheet } from './GroupSheets';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { MonthStepper } from './MonthStepper';
import { SettleUpSection } from './SettleUpSection';

export interface GroupDetailProps {
  group: Ledger;
}

export function GroupDetail({ group }: GroupDetailProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const isOwner = useProfile().id === group.ownerId;
  const currentMonth = getMonthOfDate(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [sheet, setSheet] = useState<GroupSheet | null>(null);
  const settleUp = useSettleUp(group, month);

  return (
    <Screen
      header={
        <ScreenHeader
          title={group.name}
          trailing={
            isOwner && (
              <IconButton
                icon={Pencil}
                label={t('rename')}
                onPress={() => setSheet({ type: 'rename' })}
              />
            )
          }
        />
      }
    >
      <OfflineMessage message={t('offline')} />
      {isOwner && <InviteCard group={group} />}
      <MonthStepper month={month} lastMonth={currentMonth} onChange={setMonth} />
      <MemberList
        group={group}
        month={month}
        settleUp={settleUp}
        onSelect={isOwner ? (userId) => setSheet({ type: 'member', userId }) : undefined}
      />
      {settleUp.status === 'error' && (
        <InlineMessage
          tone="danger"
          message={t('loadFailed')}
          action={{ label: t('common:actions.retry'), onPress: settleUp.retry }}
        />
      )}
      {settleUp.status === 'ready' && settleUp.participantIds.length > 1 && (
        <SettleUpSection group={group} month={month} settleUp={settleUp} />
      )}
      <LedgerToolsSection ledger={group} title={t('tools')} />
      {isOwner && listActiveMembers(group).length > 1 && (
        <ListSection footnote={t('transfer.footnote')}>
          <ListRow
            title={t('transfer.action')}
            leading={<IconCircle icon={Crown} color={ICON_COLORS.amber} />}
            onPress={() => setSheet({ type: 'choose-owner' })}
          />
        </ListSection>
      )}
      <Button
        label={t(isOwner ? 'delete.action' : 'leave.action')}
        variant="dangerPlain"
        onPress={() => setSheet({ type: isOwner ? 'delete' : 'leave' })}
      />
      {sheet && <GroupSheets key={sheet.type} group={group} sheet={sheet} onChange={setSheet} />}
    </Screen>
  );
}
