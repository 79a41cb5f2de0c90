import { MAX_GROUP_MEMBER_COUNT } from '@daytile/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger, Member } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMemberName } from '@/hooks/useMemberName';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { useProfile } from '@/hooks/useProfile';
import type { SettleUp } from '@/hooks/useSettleUp';
import { listActiveMembers, listLatestMemberships } from '@/utils/members';

export interface MemberListProps {
  group: Ledger;
  month: string;
  settleUp: SettleUp;
  /** Makes the other active members pressable. */
  onSelect?: (userId: string) => void;
}

export function MemberList({ group, month, settleUp, onSelect }: MemberListProps): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'members' });
  const profile = useProfile();
  const getMemberName = useMemberName();
  const { formatDate } = useDateFormatter();
  const formatMinorUnits = useMinorUnitsFormatter(group.currency);
  const { paidAmounts, participantIds, status } = settleUp;
  const activeMembers = listActiveMembers(group);
  const departedMembers = listLatestMemberships(group).filter(
    ({ userId, leftAt }) =>
      leftAt !== null && (participantIds.includes(userId) || paidAmounts.has(userId)),
  );

  function describeMember({ userId, joinedAt, leftAt }: Member): string {
    if (leftAt !== null) return t('left', { date: formatDate(leftAt, 'fullShort') });
    return userId === group.ownerId
      ? t('owner')
      : t('joined', { date: formatDate(joinedAt, 'fullShort') });
  }

  return (
    <ListSection
      title={t('title', { memberCount: activeMembers.length, maxCount: MAX_GROUP_MEMBER_COUNT })}
      detail={t('paidIn', { month: formatDate(month, 'month') })}
    >
      {[...activeMembers, ...departedMembers].map((member) => {
        const { userId } = member;
        const name = getMemberName(group, userId);
        const title = userId === profile.id ? t('you', { name }) : name;
        const paidText = formatMinorUnits(paidAmounts.get(userId) ?? 0n);
        const isSelectable = onSelect && userId !== profile.id && member.leftAt === null;
        return (
          <ListRow
            key={userId}
            title={title}
            subtitle={describeMember(member)}
            label={[title, describeMember(member), status === 'ready' && paidText]
              .filter(Boolean)
              .join(', ')}
            leading={<Avatar ledger={group} userId={userId} name={member.displayName} />}
            trailing={
              status === 'ready' ? (
                <AppText variant="bodyStrong" isTabular>
                  {paidText}
                </AppText>
              ) : (
                <Skeleton width={72} height={14} />
              )
            }
            onPress={isSelectable ? () => onSelect(userId) : undefined}
          />
        );
      })}
    </ListSection>
  );
}
