/** Text for display. The output does not depend on the device's locale. */
import moment from 'moment';

import type { LocalDate, TimeOfDay, WeekStart } from './dates';
import {
  DAYS_PER_WEEK,
  listWeekdays,
  MS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  toDayNumber,
} from './dates';

const DATE_PATTERNS = {
  /** Thursday */
  weekday: 'dddd',
  /** Thursday 14 */
  weekdayDay: 'dddd D',
  /** Thursday 14 January */
  weekdayDayMonth: 'dddd D MMMM',
  /** Thu 14 Jan */
  shortWeekdayDayMonth: 'ddd D MMM',
  /** 14 January */
  dayMonth: 'D MMMM',
  /** 14 Jan */
  shortDayMonth: 'D MMM',
  /** 14 Jan 2027 */
  short: 'D MMM YYYY',
  /** Thu 14 Jan 2027 */
  long: 'ddd D MMM YYYY',
  /** January 2027 */
  monthYear: 'MMMM YYYY',
  /** Jan 2027 */
  shortMonthYear: 'MMM YYYY',
  /** Jan */
  shortMonth: 'MMM',
};

export type DatePattern = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, pattern: DatePattern): string {
  return moment.utc(toDayNumber(date) * MS_PER_DAY).format(DATE_PATTERNS[pattern]);
}

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** "Thu 14 Jan", or "Thu 14 Jan 2021" for a date outside the year of `today`. */
export function formatDiaryDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isSameYear(date, today) ? 'shortWeekdayDayMonth' : 'long');
}

/** "Thu 14 Jan", "14 Jan – 20 Jan", with years unless both dates are in the year of `today`. */
export function formatDateRange(fromDate: LocalDate, toDate: LocalDate, today: LocalDate): string {
  if (fromDate === toDate) {
    return formatDiaryDate(fromDate, today);
  }
  const isCurrentYear = isSameYear(fromDate, today) && isSameYear(toDate, today);
  const pattern = isCurrentYear ? 'shortDayMonth' : 'short';
  return `${formatDate(fromDate, pattern)} – ${formatDate(toDate, pattern)}`;
}

/** "18:05", or "6:05 PM". */
export function formatTimeOfDay(time: TimeOfDay, is24Hour: boolean): string {
  return is24Hour ? time : moment.utc(time, 'HH:mm').format('h:mm A');
}

export function formatWeekday(weekday: number, length: 'long' | 'short'): string {
  return length === 'long' ? moment.weekdays(weekday) : moment.weekdaysShort(weekday);
}

/** "Every day", "Mon–Fri" for three or more consecutive days, otherwise "Mon, Wed". */
export function formatWeekdays(weekdays: number[], weekStart: WeekStart): string {
  if (weekdays.length === DAYS_PER_WEEK) {
    return 'Every day';
  }
  const week = listWeekdays(weekStart);
  const orderedWeekdays = week.filter(weekday => weekdays.includes(weekday));
  const names = orderedWeekdays.map(weekday => formatWeekday(weekday, 'short'));
  const isConsecutive = week.join('').includes(orderedWeekdays.join(''));
  return names.length >= 3 && isConsecutive
    ? `${names[0]}–${names[names.length - 1]}`
    : names.join(', ');
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Rounds `totalSec` down to whole seconds. */
export function splitDuration(totalSec: number) {
  return {
    hours: Math.floor(totalSec / SECONDS_PER_HOUR),
    minutes: Math.floor(totalSec / SECONDS_PER_MINUTE) % 60,
    seconds: Math.floor(totalSec) % SECONDS_PER_MINUTE,
  };
}

function splitNearestMinute(totalSec: number) {
  return splitDuration(Math.round(totalSec / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE);
}

function formatSubMinute(totalSec: number): string | null {
  const roundedSec = Math.round(totalSec);
  return roundedSec > 0 && roundedSec < SECONDS_PER_MINUTE ? `${roundedSec} s` : null;
}

/** A stopwatch reading: "0:14", "12:48", "1:02:03". */
export function formatClock(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

/** h:mm to the nearest minute: "0:20", "1,240:05". From 1 to 59 seconds: "45 s". */
export function formatHoursMinutes(totalSec: number): string {
  const { hours, minutes } = splitNearestMinute(totalSec);
  return formatSubMinute(totalSec) ?? `${formatInteger(hours)}:${padTwoDigits(minutes)}`;
}

/** To the nearest minute: "30 min", "2 h", "1 h 4 min". From 1 to 59 seconds: "45 s". */
export function formatDuration(totalSec: number): string {
  const { hours, minutes } = splitNearestMinute(totalSec);
  if (hours === 0) {
    return formatSubMinute(totalSec) ?? `${minutes} min`;
  }
  return minutes === 0 ? `${formatInteger(hours)} h` : `${formatInteger(hours)} h ${minutes} min`;
}

/** "1,240". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 task", "1,240 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(eventCount: number): string {
  return formatCount(eventCount, 'entry', 'entries');
}

const WHOLE_HOURS_MIN_SEC = 10 * SECONDS_PER_HOUR;

/**
 * From 10 hours on, whole hours, rounded down so that a milestone shows only once reached:
 * "1,240 h". Below that, as `formatDuration`.
 */
export function formatPractisedHours(totalSec: number): string {
  return totalSec < WHOLE_HOURS_MIN_SEC
    ? formatDuration(totalSec)
    : `${formatInteger(splitDuration(totalSec).hours)} h`;
}

/** `share` is 0..1. Only an exact 0 shows as "0%", and only an exact 1 as "100%". */
export function formatPercent(share: number): string {
  const percent = Math.round(share * 100);
  if (percent === 0 && share > 0) {
    return '<1%';
  }
  return `${percent === 100 && share < 1 ? 99 : percent}%`;
}
