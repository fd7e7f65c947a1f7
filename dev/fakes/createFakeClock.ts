import type { Clock } from '../../src/services/Clock';

export interface FakeClock extends Clock {
  timeZone: string;
  is24Hour: boolean;
}

/** Follows `Date.now()`, which Jest's fake timers and Playwright's clock both control. */
export function createFakeClock(timeZone: string): FakeClock {
  const clock: FakeClock = {
    timeZone,
    is24Hour: true,
    getNowMs: () => Date.now(),
    getTimeZone: () => clock.timeZone,
    uses24HourClock: () => clock.is24Hour,
  };
  return clock;
}
