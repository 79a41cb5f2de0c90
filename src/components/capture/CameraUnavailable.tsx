import { YStack } from '@tamagui/stacks';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';

export interface CameraUnavailableProps {
  reason: 'undetermined' | 'denied' | 'failed';
  onResolve: () => void;
  onPickFromGallery: () => void;
}

export function CameraUnavailable({
  reason,
  onResolve,
  onPickFromGallery,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const resolveLabel = {
    undetermined: t('camera.allow'),
    denied: t('common:actions.openSettings'),
    failed: t('common:actions.retry'),
  }[reason];

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconCircle icon={reason === 'undetermined' ? Camera : CameraOff} size={72} />
      <YStack gap="$1.5" maxWidth={280}>
        <AppText role="heading" variant="subtitle" align="center">
          {t(`camera.${reason}Title`)}
        </AppText>
        <AppText variant="callout" color="textMuted" align="center">
          {t(`camera.${reason}Message`)}
        </AppText>
      </YStack>
      <YStack gap="$2" minWidth={232}>
        <Button label={resolveLabel} onPress={onResolve} />
        <Button label={t('camera.openGallery')} variant="neutral" onPress={onPickFromGallery} />
      </YStack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
});
