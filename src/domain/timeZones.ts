/**
 * The only conversions between instants and local time. They take the zone as a parameter because
 * `Date` on Hermes keeps its old UTC offset after a time-zone change.
 */
import moment from 'moment-timezone';

import type { LocalDate, TimeOfDay } from './dates';
import { MS_PER_DAY, MS_PER_MINUTE, toDayNumber, toMinuteOfDay, toTimestamp } from './dates';

/** The current time, as the store passes it to domain functions. */
export interface Now {
  nowMs: number;
  timeZone: string;
  today: LocalDate;
}

type ZoneRules = Pick<moment.MomentZone, 'utcOffset' | 'parse'>;

/** For a zone that the OS knows and the bundled data does not, such as Android's "GMT+05:30". */
const ENGINE_ZONE_RULES: ZoneRules = {
  utcOffset: epochMs => new Date(epochMs).getTimezoneOffset(),
  parse: wallClockMs => new Date(wallClockMs).getTimezoneOffset(),
};

function getZoneRules(timeZone: string): ZoneRules {
  return moment.tz.zone(timeZone) ?? ENGINE_ZONE_RULES;
}

/** Minutes east of UTC: 60 for Berlin in winter. */
export function getUtcOffsetMin(epochMs: number, timeZone: string): number {
  return 0 - getZoneRules(timeZone).utcOffset(epochMs);
}

function toWallClockText(epochMs: number, timeZone: string): string {
  return toTimestamp(epochMs + getUtcOffsetMin(epochMs, timeZone) * MS_PER_MINUTE);
}

export function toLocalDate(epochMs: number, timeZone: string): LocalDate {
  return toWallClockText(epochMs, timeZone).slice(0, 10);
}

export function toLocalTime(epochMs: number, timeZone: string): TimeOfDay {
  return toWallClockText(epochMs, timeZone).slice(11, 16);
}

/** A time that DST skips moves forward by the gap; a time that DST repeats is its first instant. */
export function toEpochMs(date: LocalDate, time: TimeOfDay, timeZone: string): number {
  return toEpochMsFromDay(toDayNumber(date), toMinuteOfDay(time), timeZone);
}

/** `toEpochMs` for a day number. A negative `minuteOfDay` is a time on the day before. */
export function toEpochMsFromDay(dayNumber: number, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = dayNumber * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
  return wallClockMs + getZoneRules(timeZone).parse(wallClockMs) * MS_PER_MINUTE;
}

export function createNow(nowMs: number, timeZone: string): Now {
  return { nowMs, timeZone, today: toLocalDate(nowMs, timeZone) };
}
