import { v5 as createNameBasedUuid } from 'uuid';
import type { CurrencyCode } from './currencies';
import { addDaysToDate, addMonthsToDate } from './dates';
import { MAX_EXPENSE_DATE } from './limits';

export const RECURRENCE_INTERVALS = ['weekly', 'monthly', 'yearly'] as const;

export type RecurrenceInterval = (typeof RECURRENCE_INTERVALS)[number];

export interface Schedule {
  interval: RecurrenceInterval;
  startDate: string;
  endDate: string | null;
  paused: boolean;
  lastGeneratedDate: string | null;
}

/** Counts from `startDate`, so a rule that starts on the 31st returns to it after February. */
function getOccurrenceDate({ interval, startDate }: Schedule, index: number): string {
  switch (interval) {
    case 'weekly':
      return addDaysToDate(startDate, index * 7);
    case 'monthly':
      return addMonthsToDate(startDate, index);
    case 'yearly':
      return addMonthsToDate(startDate, index * 12);
  }
}

function* iterateUngeneratedDates(schedule: Schedule): Generator<string> {
  if (schedule.paused) return;
  const lastDate = schedule.endDate ?? MAX_EXPENSE_DATE;
  for (let index = 0; ; index += 1) {
    const date = getOccurrenceDate(schedule, index);
    if (date > lastDate) return;
    if (schedule.lastGeneratedDate === null || date > schedule.lastGeneratedDate) yield date;
  }
}

/** The due dates after `lastGeneratedDate`, up to and including `throughDate`. */
export function listDueDates(schedule: Schedule, throughDate: string): string[] {
  const dueDates: string[] = [];
  for (const date of iterateUngeneratedDates(schedule)) {
    if (date > throughDate) break;
    dueDates.push(date);
  }
  return dueDates;
}

/** The first due date after `today`, or null for a paused or ended rule. */
export function getNextDueDate(schedule: Schedule, today: string): string | null {
  for (const date of iterateUngeneratedDates(schedule)) {
    if (date > today) return date;
  }
  return null;
}

/**
 * The `lastGeneratedDate` of a rule that changes on `effectiveDate`. A resumed rule skips its paused
 * period, and a rescheduled rule that has generated before skips the new schedule's past dates.
 */
export function getLastGeneratedDateAfterChange(
  previous: Schedule,
  next: Schedule,
  effectiveDate: string,
): string | null {
  const isResumed = previous.paused && !next.paused;
  const isRescheduled =
    previous.interval !== next.interval ||
    previous.startDate !== next.startDate ||
    previous.endDate !== next.endDate;
  const shouldSkipPastDates = isResumed || (isRescheduled && previous.lastGeneratedDate !== null);
  return shouldSkipPastDates
    ? getLastGeneratedDateOnResume(previous, effectiveDate)
    : previous.lastGeneratedDate;
}

/** The `lastGeneratedDate` that makes a rule resumed on `resumeDate` skip its paused period. */
export function getLastGeneratedDateOnResume(
  { lastGeneratedDate }: Schedule,
  resumeDate: string,
): string {
  const previousDate = addDaysToDate(resumeDate, -1);
  return lastGeneratedDate !== null && lastGeneratedDate > previousDate
    ? lastGeneratedDate
    : previousDate;
}

/** Every device and the server derive the same id, so an occurrence is stored once. */
export function getOccurrenceId(ruleId: string, dueDate: string): string {
  return createNameBasedUuid(dueDate, ruleId);
}

/** The fields that an occurrence takes unchanged from its rule. */
interface InheritedFields {
  ledgerId: string;
  authorId: string;
  payerId: string;
  categoryId: string;
  amount: string;
  currency: CurrencyCode;
  isFixed: boolean;
}

export function getOccurrenceFields(
  rule: InheritedFields & { id: string; name: string },
  date: string,
): InheritedFields & { id: string; recurringId: string; date: string; note: string } {
  const { ledgerId, authorId, payerId, categoryId, amount, currency, isFixed } = rule;
  return {
    id: getOccurrenceId(rule.id, date),
    recurringId: rule.id,
    date,
    note: rule.name,
    ledgerId,
    authorId,
    payerId,
    categoryId,
    amount,
    currency,
    isFixed,
  };
}
