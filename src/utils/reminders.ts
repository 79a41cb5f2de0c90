import { addDaysToDate, formatLocalDate, parseLocalDate } from '@daytile/domain/dates';
import { subDays } from 'date-fns/subDays';

/** A repeating notification cannot skip a day, so each day is scheduled separately. */
const SCHEDULED_DAY_COUNT = 30;

export interface Reminder {
  type: 'daily' | 'trial';
  date: Date;
}

export interface ReminderOptions {
  /** Local `HH:mm`, or null when the daily reminder is off. */
  dailyTime: string | null;
  hasEntryToday: boolean;
  /** Null when no trial reminder is due. */
  trialEndsAt: string | null;
}

export function listReminders(
  { dailyTime, hasEntryToday, trialEndsAt }: ReminderOptions,
  now: Date,
): Reminder[] {
  const reminders: Reminder[] = [];
  const today = formatLocalDate(now);

  if (dailyTime !== null) {
    for (let dayOffset = hasEntryToday ? 1 : 0; dayOffset < SCHEDULED_DAY_COUNT; dayOffset += 1) {
      reminders.push({
        type: 'daily',
        date: parseLocalDate(`${addDaysToDate(today, dayOffset)}T${dailyTime}`),
      });
    }
  }
  if (trialEndsAt !== null) reminders.push({ type: 'trial', date: subDays(trialEndsAt, 1) });

  return reminders.filter(({ date }) => date > now);
}
