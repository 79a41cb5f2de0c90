import type { Clock } from '@daytile/domain/clock';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

export const TEST_START_TIME = '2026-05-15T03:00:00.000Z';

/** Stands still until a test moves it. */
export interface TestClock extends Clock {
  setNow(instant: Date | string): void;
  advanceBy(duration: Duration): void;
}

export function createTestClock(): TestClock {
  let nowMs = Date.parse(TEST_START_TIME);
  return {
    getNow: () => new Date(nowMs),
    setNow(instant) {
      nowMs = new Date(instant).getTime();
    },
    advanceBy(duration) {
      nowMs += milliseconds(duration);
    },
  };
}
