import { inviteCodeSchema } from '@daytile/domain/fields';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { OfflineMessage } from '@/components/ui/OfflineMessage';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCountdown } from '@/hooks/useCountdown';
import { extractInviteCode } from '@/utils/invite-code';
import { CodeInput } from './CodeInput';

export function JoinGroupScreen(): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const params = useLocalSearchParams<{ code?: string }>();
  const { ledgers } = useAccount();
  const [code, setCode] = useState(extractInviteCode(String(params.code ?? '')));
  const lockout = useCountdown();
  const isLocked = lockout.remainingSec > 0;

  const joining = useAsyncAction(async () => {
    try {
      const group = await ledgers.joinGroup(code);
      ledgers.setActiveLedger(group.id);
      router.replace(`/groups/${group.id}`);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 429 && error.retryAfterSec)) throw error;
      lockout.start(error.retryAfterSec);
    }
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('join.submit')}
          disabled={isLocked || !inviteCodeSchema.safeParse(code).success}
          isLoading={joining.isPending}
          onPress={joining.run}
        />
      }
    >
      <PageIntro title={t('common:ledger.joinGroup')} message={t('join.message')} />
      <CodeInput
        code={code}
        isInvalid={joining.error !== null}
        onChange={(changedCode) => {
          setCode(changedCode);
          joining.clearError();
        }}
      />
      {isLocked && (
        <InlineMessage
          tone="warning"
          icon={Lock}
          message={t('join.locked', { count: Math.ceil(lockout.remainingSec / 60) })}
        />
      )}
      {joining.error ? (
        <InlineMessage tone="danger" message={joining.error} />
      ) : (
        <OfflineMessage message={t('join.offline')} />
      )}
    </Screen>
  );
}
