import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface ProgressCardProps {
  label: string;
  detail?: string;
  /** From 0 to 1; null for work that cannot be measured, which shows no bar. */
  fraction: number | null;
  onCancel?: () => void;
}

export function ProgressCard({
  label,
  detail,
  fraction,
  onCancel,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation('common');
  const colors = useThemeColors();

  return (
    <Card gap="$2.5" paddingVertical="$3" borderRadius="$button">
      <XStack alignItems="center" gap="$3">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <YStack flexGrow={1} flexShrink={1}>
          <AppText role="status" weight="medium">
            {label}
          </AppText>
          {detail !== undefined && (
            <AppText variant="label" color="textMuted" isTabular>
              {detail}
            </AppText>
          )}
        </YStack>
        {onCancel && (
          <Button label={t('actions.cancel')} variant="plain" size="small" onPress={onCancel} />
        )}
      </XStack>
      {fraction !== null && <ProgressBar progress={fraction} label={label} />}
    </Card>
  );
}
