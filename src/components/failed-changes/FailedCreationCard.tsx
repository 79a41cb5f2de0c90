import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLedger } from '@/hooks/useLedger';
import type { FailedCreation } from '@/sync/mutations';
import { CreationRow } from './CreationRow';

export interface FailedCreationCardProps {
  failedCreation: FailedCreation;
}

export function FailedCreationCard({
  failedCreation: { sequence, mutation, failureCode },
}: FailedCreationCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common', 'errors']);
  const { failedCreations } = useAccount();
  const ledger = useLedger(mutation.row.ledgerId);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const resolution = useAsyncAction((resolve: (sequence: number) => Promise<void>) =>
    resolve(sequence),
  );
  const canSaveToPersonal = mutation.type === 'expense.create' && ledger?.kind !== 'personal';

  return (
    <Card padding={0} paddingTop="$1">
      <CreationRow creation={mutation} />
      <YStack gap="$2" padding="$3.5" paddingTop="$1">
        <InlineMessage tone="danger" message={resolution.error ?? t(`errors:${failureCode}`)} />
        {canSaveToPersonal && (
          <Button
            label={t('failed.saveToPersonal')}
            size="small"
            onPress={() => resolution.run(failedCreations.saveToPersonal)}
          />
        )}
        <XStack gap="$2">
          <Button
            label={t('common:actions.discard')}
            variant="neutral"
            size="small"
            style={{ flex: 1 }}
            onPress={() => setIsDiscarding(true)}
          />
          {ledger && (
            <Button
              label={t('common:actions.retry')}
              variant="secondary"
              size="small"
              style={{ flex: 1 }}
              onPress={() => resolution.run(failedCreations.retry)}
            />
          )}
        </XStack>
      </YStack>
      <ConfirmActionSheet
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        title={t('failed.discardTitle')}
        message={t('failed.discardMessage')}
        confirmLabel={t('common:actions.discard')}
        action={() => failedCreations.discard(sequence)}
      />
    </Card>
  );
}
