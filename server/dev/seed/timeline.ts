import { addDaysToDate, type DateRange } from '@daytile/domain/dates';
import { type Purchase, PURCHASES_WITHOUT_PICTURE } from './purchases';

export interface TimelineEntry {
  date: string;
  purchase: Purchase;
}

/**
 * One string a day, counting back from the last: `p` is a purchase with a picture, `n` one with no
 * picture. The length is no multiple of 7, so the calendar shows no columns.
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
  picturedPurchases: readonly Purchase[],
): TimelineEntry[] {
  const pictured = iterateCyclically(picturedPurchases);
  const unpictured = iterateCyclically(PURCHASES_WITHOUT_PICTURE);
  const entries: TimelineEntry[] = [];
  for (let index = 0, date = to; date >= from; index += 1, date = addDaysToDate(date, -1)) {
    for (const kind of dayPattern[index % dayPattern.length] ?? '') {
      entries.push({ date, purchase: (kind === 'p' ? pictured : unpictured).next().value });
    }
  }
  return entries;
}
