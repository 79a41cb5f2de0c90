import { getInviteCodeExpiry } from '@daytile/domain/invites';
import { XStack } from '@tamagui/stacks';
import { millisecondsInDay } from 'date-fns/constants';
import { createURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ledger } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { CodeBoxes } from './CodeBoxes';
import { useCopyCode } from './useCopyCode';

export interface InviteCardProps {
  group: Ledger;
}

function countDaysLeft(inviteCodeCreatedAt: string, now: Date): number {
  const createdAt = new Date(inviteCodeCreatedAt);
  // The device's clock can be behind the server's.
  const startMs = Math.max(now.getTime(), createdAt.getTime());
  return Math.ceil((getInviteCodeExpiry(createdAt).getTime() - startMs) / millisecondsInDay);
}

export function InviteCard({ group }: InviteCardProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { sharing, clock } = useServices();
  const copyCode = useCopyCode();
  const { ledgers } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const regeneration = useAsyncAction(() => ledgers.regenerateInviteCode(group.id));
  const { inviteCode: code, inviteCodeCreatedAt } = group;
  const dayCount = inviteCodeCreatedAt ? countDaysLeft(inviteCodeCreatedAt, clock.getNow()) : 0;

  if (code === null || dayCount <= 0) {
    return (
      <Card gap="$3">
        <AppText color="textMuted" align="center">
          {t('invite.expired')}
        </AppText>
        {regeneration.error && <InlineMessage tone="danger" message={regeneration.error} />}
        <Button
          label={t('invite.renew')}
          icon={RefreshCw}
          isLoading={regeneration.isPending}
          onPress={regeneration.run}
        />
      </Card>
    );
  }

  const link = createURL('groups/join', { queryParams: { code } });

  return (
    <Card>
      <AppText variant="captionStrong" color="textMuted" align="center">
        {t('invite.code')}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`${t('invite.code')}: ${[...code].join(' ')}`}
        testID="invite-code"
        style={{ paddingTop: 12 }}
      >
        <CodeBoxes code={code} backgroundColor="$fill" />
      </View>
      <Touchable
        label={t('invite.renew')}
        feedback="fade"
        onPress={() => setIsConfirming(true)}
        style={{ minHeight: MIN_TARGET_SIZE, justifyContent: 'center' }}
      >
        <AppText variant="caption" color="textMuted" align="center">
          {t('invite.expiresIn', { count: dayCount })} ·{' '}
          <AppText variant="captionStrong" color="accent">
            {t('invite.renew')}
          </AppText>
        </AppText>
      </Touchable>
      <XStack gap="$2">
        <Button
          label={t('common:actions.copy')}
          icon={Copy}
          variant="secondary"
          style={{ flex: 1 }}
          onPress={() => copyCode(code)}
        />
        <Button
          label={t('common:actions.share')}
          icon={Share}
          style={{ flex: 1 }}
          onPress={() => sharing.shareText(t('invite.shareText', { name: group.name, code, link }))}
        />
      </XStack>
      <ConfirmActionSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('invite.renewTitle')}
        message={t('invite.renewMessage', { code })}
        confirmLabel={t('invite.renew')}
        isDestructive={false}
        action={() => ledgers.regenerateInviteCode(group.id)}
      />
    </Card>
  );
}
