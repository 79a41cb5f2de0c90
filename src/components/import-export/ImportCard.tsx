import { YStack } from '@tamagui/stacks';
import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { useAccess } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface ImportCardProps {
  isPending: boolean;
  onChooseFile: () => void;
}

export function ImportCard({ isPending, onChooseFile }: ImportCardProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { hasAccess, requireAccess } = useAccess();
  const isOnline = useIsOnline();

  return (
    <Card gap="$4">
      <YStack alignItems="center" gap="$1.5" paddingHorizontal="$2">
        <Illustration subject="file" width={132} />
        <AppText role="heading" variant="subtitle" align="center">
          {t('import.title')}
        </AppText>
        <AppText variant="callout" color="textMuted" align="center">
          {t(hasAccess ? 'import.message' : 'import.expired')}
        </AppText>
      </YStack>
      <Button
        label={t('import.chooseFile')}
        variant="secondary"
        icon={hasAccess ? FileUp : Lock}
        isLoading={isPending}
        disabled={!isOnline}
        onPress={() => requireAccess() && onChooseFile()}
      />
    </Card>
  );
}
