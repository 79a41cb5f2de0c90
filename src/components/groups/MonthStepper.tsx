import { addMonthsToMonth } from '@daytile/domain/dates';
import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useDateFormatter } from '@/hooks/useDateFormatter';

export interface MonthStepperProps {
  month: string;
  lastMonth: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, lastMonth, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation('groups');
  const { formatDate } = useDateFormatter();

  return (
    <XStack alignItems="center" gap="$2" paddingLeft="$1.5" marginBottom={-8}>
      <AppText role="heading" variant="subtitle" flex={1}>
        {formatDate(month, 'monthYear')}
      </AppText>
      <IconButton
        icon={ChevronLeft}
        label={t('previousMonth')}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('nextMonth')}
        disabled={month >= lastMonth}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
    </XStack>
  );
}
