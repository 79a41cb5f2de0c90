import type { DateRange } from '@daytile/domain/dates';
import { YStack } from '@tamagui/stacks';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DatePickerDialog } from '@/components/ui/DatePickerDialog';
import { IconCircle } from '@/components/ui/IconCircle';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ICON_COLORS } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExpenses } from '@/hooks/useExpenses';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { getPresetRange, RANGE_BOUNDS, setRangeBound } from '@/utils/range-presets';
import { ExportProgress } from './ExportProgress';
import { type ExportFormat, useExport } from './useExport';

export interface ExportSectionProps {
  ledgerId: string;
}

const EXPORT_PERIODS = ['all', 'thisMonth', 'lastMonth', 'thisYear', 'custom'] as const;

const BOUND_ICONS = { from: ArrowRightFromLine, to: ArrowRightToLine };

const FORMAT_OPTIONS = [
  { value: 'csv', icon: FileSpreadsheet, color: ICON_COLORS.green },
  { value: 'zip', icon: Images, color: ICON_COLORS.pink },
] as const;

type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** Null stands for all history. */
function getExportRange(
  period: ExportPeriod,
  today: string,
  customRange: DateRange,
): DateRange | null {
  if (period === 'all') return null;
  return period === 'custom' ? customRange : getPresetRange(period, today);
}

export function ExportSection({ ledgerId }: ExportSectionProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<ExportPeriod>('all');
  const [customRange, setCustomRange] = useState<DateRange>({
    from: getPresetRange('thisMonth', today).from,
    to: today,
  });
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [openPicker, setOpenPicker] = useState<'period' | keyof DateRange | null>(null);
  const range = getExportRange(period, today, customRange);
  const { status, expenses } = useExpenses(ledgerId, range);
  const exportAction = useExport(ledgerId);
  const count = status === 'ready' ? expenses.length : null;

  function getButtonLabel(): string {
    if (count === null) return t('export.action');
    return count === 0 ? t('export.empty') : t('export.actionWithCount', { count });
  }

  return (
    <YStack gap="$3">
      <ListSection title={t('export.title')}>
        <ListRow
          leading={<IconCircle icon={CalendarDays} color={ICON_COLORS.blue} />}
          title={t('export.period')}
          value={t(`export.periods.${period}`)}
          onPress={() => setOpenPicker('period')}
        />
        {period === 'custom' &&
          RANGE_BOUNDS.map((bound) => (
            <ListRow
              key={bound}
              leading={<IconCircle icon={BOUND_ICONS[bound]} color={ICON_COLORS.gray} />}
              title={t(`export.${bound}`)}
              value={formatDate(customRange[bound], 'fullShort')}
              onPress={() => setOpenPicker(bound)}
            />
          ))}
        {FORMAT_OPTIONS.map(({ value, icon, color }) => (
          <ListRow
            key={value}
            leading={<IconCircle icon={icon} color={color} />}
            title={t(`export.${value}`)}
            subtitle={t(`export.${value}Hint`)}
            isSelected={format === value}
            onPress={() => setFormat(value)}
          />
        ))}
      </ListSection>
      {exportAction.error !== null && <InlineMessage tone="danger" message={exportAction.error} />}
      {exportAction.isPending ? (
        <ExportProgress progress={exportAction.progress} onCancel={exportAction.cancel} />
      ) : (
        <Button
          label={getButtonLabel()}
          icon={count === 0 ? undefined : Share}
          disabled={!isOnline || count === 0}
          onPress={() => exportAction.run(range, format)}
        />
      )}
      <OptionSheet
        isOpen={openPicker === 'period'}
        onClose={() => setOpenPicker(null)}
        title={t('export.period')}
        options={EXPORT_PERIODS.map((value) => ({ value, label: t(`export.periods.${value}`) }))}
        value={period}
        onSelect={setPeriod}
      />
      {RANGE_BOUNDS.map((bound) => (
        <DatePickerDialog
          key={bound}
          isOpen={openPicker === bound}
          onClose={() => setOpenPicker(null)}
          title={t(`export.${bound}`)}
          value={customRange[bound]}
          onSelect={(date) => setCustomRange(setRangeBound(customRange, bound, date, today))}
        />
      ))}
    </YStack>
  );
}
