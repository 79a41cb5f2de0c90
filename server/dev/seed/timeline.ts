import { addDaysToDate, type DateRange } from '@daytile/domain/dates';
import { type Purchase, PURCHASES_WITHOUT_IMAGE } from './purchases';

export interface TimelineEntry {
  date: string;
  purchase: Purchase;
}

/**
 * One string a day, counting back from the last: `p` is a purchase with an image, `n` one with no
 * image. The length is no multiple of 7, so the calendar shows no columns.
 */
export const HOUSEHOLD_DAY_PATTERN = [
  'ppn',
  'p',
  'pn',
  'n',
  'p',
  'pp',
  '',
  'p',
  'p',
  'nn',
  'pn',
  'p',
  'p',
  '',
  'pp',
  'p',
  'n',
  'p',
  'pn',
];
export const PERSONAL_DAY_PATTERN = ['p', '', 'n', '', '', 'p', '', 'p', '', '', 'n'];

function* iterateCyclically(purchases: readonly Purchase[]): Generator<Purchase, never> {
  for (;;) yield* purchases;
}

export function createTimeline(
  { from, to }: DateRange,
  dayPattern: readonly string[],
  purchasesWithImage: readonly Purchase[],
): TimelineEntry[] {
  const withImageIterator = iterateCyclically(purchasesWithImage);
  const withoutImageIterator = iterateCyclically(PURCHASES_WITHOUT_IMAGE);
  const entries: TimelineEntry[] = [];
  for (let index = 0, date = to; date >= from; index += 1, date = addDaysToDate(date, -1)) {
    for (const kind of dayPattern[index % dayPattern.length] ?? '') {
      entries.push({
        date,
        purchase: (kind === 'p' ? withImageIterator : withoutImageIterator).next().value,
      });
    }
  }
  return entries;
}
