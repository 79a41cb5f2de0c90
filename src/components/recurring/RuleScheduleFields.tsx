import { RECURRENCE_INTERVALS } from '@daytile/domain/recurrence';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DatePickerDialog } from '@/components/ui/DatePickerDialog';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { canFallOnMonthEnd, isEndDateValid, type RuleFormValues } from '@/utils/rule-form';

import { FieldError } from './FieldError';

export interface RuleScheduleFieldsProps {
  control: Control<RuleFormValues>;
}

export function RuleScheduleFields({ control }: RuleScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('recurring');
  const { formatDate } = useDateFormatter();
  const [openPicker, setOpenPicker] = useState<'startDate' | 'endDate' | null>(null);
  const { field: interval } = useController({ control, name: 'interval' });
  const { field: startDate } = useController({
    control,
    name: 'startDate',
    rules: { deps: 'endDate' },
  });
  const { field: endDate, fieldState: endDateState } = useController({
    control,
    name: 'endDate',
    rules: { validate: (_, values) => isEndDateValid(values) || t('form.errors.endBeforeStart') },
  });
  const hasMonthEndNote = canFallOnMonthEnd({
    interval: interval.value,
    startDate: startDate.value,
  });

  return (
    <YStack gap="$2">
      <SegmentedControl
        label={t('form.interval')}
        options={RECURRENCE_INTERVALS.map((value) => ({ value, label: t(`intervals.${value}`) }))}
        value={interval.value}
        onChange={interval.onChange}
      />
      <ListSection footnote={hasMonthEndNote ? t('form.monthEnd') : undefined}>
        <ListRow
          title={t('form.startDate')}
          value={formatDate(startDate.value, 'fullShort')}
          onPress={() => setOpenPicker('startDate')}
        />
        <ListRow
          title={t('form.endDate')}
          value={
            endDate.value === null ? t('form.noEndDate') : formatDate(endDate.value, 'fullShort')
          }
          onPress={() => setOpenPicker('endDate')}
        />
        {endDate.value !== null && (
          <ListRow
            isDestructive
            title={t('form.clearEndDate')}
            onPress={() => endDate.onChange(null)}
          />
        )}
      </ListSection>
      <FieldError message={endDateState.error?.message} />
      <DatePickerDialog
        isOpen={openPicker === 'startDate'}
        onClose={() => setOpenPicker(null)}
        title={t('form.startDate')}
        value={startDate.value}
        onSelect={startDate.onChange}
      />
      <DatePickerDialog
        isOpen={openPicker === 'endDate'}
        onClose={() => setOpenPicker(null)}
        title={t('form.endDate')}
        value={
          endDate.value !== null && endDate.value > startDate.value
            ? endDate.value
            : startDate.value
        }
        minDate={startDate.value}
        onSelect={endDate.onChange}
      />
    </YStack>
  );
}
