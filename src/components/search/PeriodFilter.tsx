import type { DateRange } from '@daytile/domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerDialog } from '@/components/ui/DatePickerDialog';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRangeFormatter } from '@/hooks/useRangeFormatter';
import { useToday } from '@/hooks/useToday';
import { isSameRange } from '@/utils/periods';
import { getPresetRange, PERIOD_PRESETS, RANGE_BOUNDS, setRangeBound } from '@/utils/range-presets';

import { FilterPill } from './FilterPill';

export interface PeriodFilterProps {
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

export function PeriodFilter({ range, onChange }: PeriodFilterProps): ReactElement {
  const { t } = useTranslation('search');
  const today = useToday();
  const formatRange = useRangeFormatter();
  const { formatDate } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const selectedPreset = PERIOD_PRESETS.find(
    (preset) => range && isSameRange(range, getPresetRange(preset, today)),
  );

  return (
    <>
      <FilterPill
        name={t('filters.period')}
        valueNames={range ? [formatRange(range)] : []}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('filters.period')}
        options={[
          { value: null, label: t('periods.all') },
          ...PERIOD_PRESETS.map((value) => ({ value, label: t(`periods.${value}`) })),
        ]}
        value={range && selectedPreset}
        onSelect={(preset) => onChange(preset && getPresetRange(preset, today))}
      >
        <Divider marginHorizontal="$3.5" />
        {RANGE_BOUNDS.map((bound) => (
          <ListRow
            key={bound}
            title={t(`periods.${bound}`)}
            value={range ? formatDate(range[bound], 'fullShort') : undefined}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </OptionSheet>
      {editedBound && (
        <DatePickerDialog
          isOpen
          onClose={() => setEditedBound(null)}
          title={t(`periods.${editedBound}`)}
          value={range?.[editedBound] ?? today}
          onSelect={(date) => onChange(setRangeBound(range, editedBound, date, today))}
        />
      )}
    </>
  );
}
