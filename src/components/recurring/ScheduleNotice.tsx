import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Recurring } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useSchedulePreview } from '@/hooks/useSchedulePreview';
import { useToday } from '@/hooks/useToday';
import type { RuleFormValues } from '@/utils/rule-form';

export interface ScheduleNoticeProps {
  control: Control<RuleFormValues>;
  /** Null for a new rule. */
  rule: Recurring | null;
}

/** Says how many missed occurrences Save records, else when the next one is due. */
export function ScheduleNotice({ control, rule }: ScheduleNoticeProps): ReactElement | null {
  const { t } = useTranslation('recurring');
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const [interval, startDate, endDate] = useWatch({
    control,
    name: ['interval', 'startDate', 'endDate'],
  });
  const { dueDates, nextDueDate } = useSchedulePreview(rule, { interval, startDate, endDate });
  const [firstDate] = dueDates;

  if (firstDate !== undefined && firstDate < today) {
    const message = t('form.dueNow', {
      count: dueDates.length,
      firstDate: formatDate(firstDate, 'fullShort'),
      lastDate: formatDate(dueDates.at(-1) ?? firstDate, 'fullShort'),
    });
    return <InlineMessage icon={CalendarClock} message={message} />;
  }
  const upcomingDate = firstDate ?? nextDueDate;
  if (upcomingDate === null) return null;
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {upcomingDate === today
        ? t('form.dueToday')
        : t('form.nextDue', { date: formatDate(upcomingDate, 'fullShort') })}
    </AppText>
  );
}
