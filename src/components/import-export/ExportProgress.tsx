import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface ExportProgressProps {
  byteCount: number;
  onCancel: () => void;
}

const BYTES_PER_MEGABYTE = 1_000_000;

export function ExportProgress({ byteCount, onCancel }: ExportProgressProps): ReactElement {
  const { t } = useTranslation(['importExport', 'common']);
  const { formatDecimal } = useMoneyFormatter();
  const colors = useThemeColors();
  const megabytes = formatDecimal((byteCount / BYTES_PER_MEGABYTE).toFixed(1));

  return (
    <Card
      flexDirection="row"
      alignItems="center"
      gap="$3"
      paddingVertical="$1"
      paddingRight={0}
      borderRadius="$button"
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText role="status" weight="medium" flex={1} isTabular>
        {byteCount === 0 ? t('export.preparing') : t('export.downloaded', { megabytes })}
      </AppText>
      <Button label={t('common:actions.cancel')} variant="plain" size="small" onPress={onCancel} />
    </Card>
  );
}
