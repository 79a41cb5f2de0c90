import { addDaysToDate } from '@daytile/domain/dates';
import {
  getLastGeneratedDateOnResume,
  getNextDueDate,
  getOccurrenceId,
  listDueDates,
  RECURRENCE_INTERVALS,
  type Schedule,
} from '@daytile/domain/recurrence';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const RULE_ID = '7b0c1c0e-5d0a-4c58-9d53-0f6f3f1f2a10';

function createSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    interval: 'monthly',
    startDate: '2026-01-31',
    endDate: null,
    paused: false,
    lastGeneratedDate: null,
    ...overrides,
  };
}

function generateInSteps(schedule: Schedule, throughDates: string[]): string[] {
  const dates: string[] = [];
  for (const throughDate of throughDates) {
    dates.push(
      ...listDueDates({ ...schedule, lastGeneratedDate: dates.at(-1) ?? null }, throughDate),
    );
  }
  return dates;
}

const dateArbitrary = fc.nat(3000).map((dayCount) => addDaysToDate('2020-01-01', dayCount));
const scheduleArbitrary = fc
  .record({ interval: fc.constantFrom(...RECURRENCE_INTERVALS), startDate: dateArbitrary })
  .map(createSchedule);

test('returns to the 31st after a shorter month when generated one month at a time', () => {
  const dates = generateInSteps(createSchedule(), [
    '2026-01-31',
    '2026-02-28',
    '2026-03-31',
    '2026-04-30',
  ]);

  expect(dates).toEqual(['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']);
});

test('falls on 28 February in common years for a yearly rule from a leap day', () => {
  const schedule = createSchedule({ interval: 'yearly', startDate: '2024-02-29' });

  expect(listDueDates(schedule, '2028-12-31')).toEqual([
    '2024-02-29',
    '2025-02-28',
    '2026-02-28',
    '2027-02-28',
    '2028-02-29',
  ]);
});

test('includes the end date and nothing after it', () => {
  const schedule = createSchedule({
    interval: 'weekly',
    startDate: '2026-01-01',
    endDate: '2026-01-15',
  });

  expect(listDueDates(schedule, '2026-12-31')).toEqual(['2026-01-01', '2026-01-08', '2026-01-15']);
});

test('lists no date for a paused rule', () => {
  expect(listDueDates(createSchedule({ paused: true }), '2026-12-31')).toEqual([]);
});

test('skips the paused period after a resume', () => {
  const schedule = createSchedule({ lastGeneratedDate: '2026-01-31' });

  const lastGeneratedDate = getLastGeneratedDateOnResume(schedule, '2026-04-30');

  expect(listDueDates({ ...schedule, lastGeneratedDate }, '2026-04-30')).toEqual(['2026-04-30']);
});

test('has no next due date after the end date', () => {
  expect(getNextDueDate(createSchedule({ endDate: '2026-03-01' }), '2026-02-28')).toBeNull();
});

test('derives the occurrence id that every released client derives', () => {
  expect(getOccurrenceId(RULE_ID, '2026-05-31')).toBe('402152e0-1861-530c-a583-b372c392f1fe');
});

test('generates the same dates in any number of steps as in one', () => {
  fc.assert(
    fc.property(scheduleArbitrary, fc.array(dateArbitrary), (schedule, throughDates) => {
      const dates = generateInSteps(schedule, [...throughDates, '2030-01-01']);

      expect(dates).toEqual(listDueDates(schedule, '2030-01-01'));
    }),
    { seed: 1 },
  );
});

test('names as next due date the first date that generation has not reached', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, (schedule, today) => {
      const generatedCount = listDueDates(schedule, today).length;

      expect(getNextDueDate(schedule, today)).toBe(
        listDueDates(schedule, '2031-01-01')[generatedCount],
      );
    }),
    { seed: 1 },
  );
});
