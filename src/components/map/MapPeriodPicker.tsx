import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodArrows } from '@/components/analytics/PeriodArrows';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRangeFormatter } from '@/hooks/useRangeFormatter';
import { useToday } from '@/hooks/useToday';
import { isSameYear } from '@/utils/format-date';
import { PERIOD_UNITS, type Period, type PeriodUnit } from '@/utils/periods';

export interface MapPeriodPickerProps {
  /** Null for all time. */
  period: Period | null;
  onChange: (period: Period | null) => void;
  onChangeUnit: (unit: PeriodUnit) => void;
}

export function MapPeriodPicker({
  period,
  onChange,
  onChangeUnit,
}: MapPeriodPickerProps): ReactElement {
  const { t } = useTranslation(['map', 'analytics', 'common']);
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const formatRange = useRangeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const periodName = period ? formatRange(period) : t('period.allTime');
  const isMonthOfThisYear = period?.unit === 'month' && isSameYear(period.from, today);

  return (
    <>
      <Pill
        hasChevron
        text={isMonthOfThisYear ? formatDate(period.from, 'month') : periodName}
        label={t('period.button', { period: periodName })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('period.title')}>
        <SegmentedControl
          isOnCard
          label={t('period.title')}
          options={[
            ...PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`analytics:units.${unit}`) })),
            { value: 'all' as const, label: t('period.all') },
          ]}
          value={period?.unit ?? 'all'}
          onChange={(unit) => (unit === 'all' ? onChange(null) : onChangeUnit(unit))}
        />
        {period ? (
          <PeriodArrows period={period} onChange={onChange}>
            <AppText aria-live="polite" variant="header" align="center" flex={1}>
              {periodName}
            </AppText>
          </PeriodArrows>
        ) : (
          <AppText variant="header" align="center" style={{ lineHeight: MIN_TARGET_SIZE }}>
            {periodName}
          </AppText>
        )}
        <Button label={t('common:actions.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
