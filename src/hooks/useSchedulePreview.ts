import { getNextDueDate, listDueDates, type Schedule } from '@daytile/domain/recurrence';
import { useMemo } from 'react';

import type { Recurring } from '@/api/types';
import { overlayRules } from '@/sync/rule-overlay';

import { useToday } from './useToday';

type ScheduleFields = Pick<Schedule, 'interval' | 'startDate' | 'endDate'>;

export interface SchedulePreview {
  /** The dates that saving records at once. */
  dueDates: string[];
  nextDueDate: string | null;
}

function getScheduleAfterSave(
  rule: Recurring | null,
  changes: ScheduleFields,
  today: string,
): Schedule {
  const editedRule =
    rule &&
    overlayRules([rule], [{ type: 'rule.update', row: rule, changes, effectiveDate: today }])
      .rules[0];
  return editedRule ?? { ...changes, paused: false, lastGeneratedDate: null };
}

/** What saving the schedule does to `rule`, or to a new rule for null. */
export function useSchedulePreview(
  rule: Recurring | null,
  { interval, startDate, endDate }: ScheduleFields,
): SchedulePreview {
  const today = useToday();
  return useMemo(() => {
    const schedule = getScheduleAfterSave(rule, { interval, startDate, endDate }, today);
    return {
      dueDates: listDueDates(schedule, today),
      nextDueDate: getNextDueDate(schedule, today),
    };
  }, [rule, interval, startDate, endDate, today]);
}
