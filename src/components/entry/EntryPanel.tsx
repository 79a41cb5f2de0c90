import { CURRENCIES } from '@daytile/domain/currencies';
import { XStack, YStack } from '@tamagui/stacks';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Keypad } from '@/components/keypad/Keypad';
import { DatePickerDialog } from '@/components/ui/DatePickerDialog';
import { Pill } from '@/components/ui/Pill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADII } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEntryLayout } from '@/hooks/useEntryLayout';
import type { EntryModel } from '@/hooks/useEntryModel';
import { useToday } from '@/hooks/useToday';

export interface EntryPanelProps {
  model: EntryModel;
  submitLabel: string;
  isSaving: boolean;
  onSave: () => void;
}

export function EntryPanel({
  model: { store, draft, date, isFixed },
  submitLabel,
  isSaving,
  onSave,
}: EntryPanelProps): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const insets = useSafeAreaInsets();
  const { keyHeight, isCompact } = useEntryLayout();
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const { updateDraft, pressKey } = store.getState();
  const padding = isCompact ? 6 : 12;
  const relativeDate = formatRelativeDate(date, today);
  const dateText =
    date === today && !isCompact
      ? `${relativeDate}, ${formatDate(date, 'dayMonthShort')}`
      : relativeDate;

  return (
    <YStack
      gap={isCompact ? '$1.5' : '$2.5'}
      padding={padding}
      paddingBottom={Math.max(insets.bottom + 4, padding)}
      backgroundColor="$card"
      borderTopLeftRadius={RADII.sheet}
      borderTopRightRadius={RADII.sheet}
    >
      <XStack justifyContent="space-between" gap="$2">
        <Pill
          variant="fill"
          icon={Calendar}
          text={dateText}
          label={t('date.label', { date: dateText })}
          onPress={() => setIsDatePickerOpen(true)}
        />
        <YStack width="49%">
          <SegmentedControl
            isOnCard
            label={t('costType')}
            value={isFixed ? 'fixed' : 'variable'}
            options={[
              { value: 'variable', label: t('common:variable') },
              { value: 'fixed', label: t('common:fixed') },
            ]}
            onChange={(costType) => updateDraft({ isFixed: costType === 'fixed' })}
          />
        </YStack>
      </XStack>
      <Keypad
        hasDecimals={CURRENCIES[draft.currency].decimalCount > 0}
        keyHeight={keyHeight}
        onKeyPress={pressKey}
        submitLabel={submitLabel}
        isSubmitting={isSaving}
        onSubmit={onSave}
      />
      <DatePickerDialog
        isOpen={isDatePickerOpen}
        onClose={() => setIsDatePickerOpen(false)}
        title={t('date.title')}
        value={date}
        onSelect={(selectedDate) => updateDraft({ date: selectedDate })}
      />
    </YStack>
  );
}
