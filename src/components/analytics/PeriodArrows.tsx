import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { shiftPeriod, type Period } from '@/utils/periods';

export interface PeriodArrowsProps {
  period: Period;
  onChange: (period: Period) => void;
  /** Shown between the arrows. */
  children?: ReactNode;
}

export function PeriodArrows({ period, onChange, children }: PeriodArrowsProps): ReactElement {
  const { t } = useTranslation('analytics');

  return (
    <XStack alignItems="center">
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={t(`previous.${period.unit}`)}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={t(`next.${period.unit}`)}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </XStack>
  );
}
