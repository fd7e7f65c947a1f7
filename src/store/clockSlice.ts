import type { LocalDate } from '../domain/dates';
import type { Now } from '../domain/timeZones';
import { createNow } from '../domain/timeZones';
import type { SliceContext } from './storeTypes';

export interface ClockSlice {
  today: LocalDate;
  timeZone: string;
  is24Hour: boolean;
  /** Reads the clock and brings the fields above up to date. Do not call it while rendering. */
  readNow: () => Now;
  /** Reads the clock without changing the state. */
  getNowMs: () => number;
}

export function createClockSlice({ services: { clock }, get, set }: SliceContext): ClockSlice {
  const initialNow = createNow(clock.getNowMs(), clock.getTimeZone());

  return {
    today: initialNow.today,
    timeZone: initialNow.timeZone,
    is24Hour: clock.uses24HourClock(),

    getNowMs: () => clock.getNowMs(),

    readNow() {
      const now = createNow(clock.getNowMs(), clock.getTimeZone());
      const { today, timeZone } = now;
      const is24Hour = clock.uses24HourClock();
      if (today !== get().today || timeZone !== get().timeZone || is24Hour !== get().is24Hour) {
        set({ today, timeZone, is24Hour });
      }
      return now;
    },
  };
}
