/**
 * Calendar arithmetic on dates that have no time zone. It uses UTC day numbers, so DST cannot
 * affect it, and avoids moment because these functions run in loops over the whole history.
 */
import { memoizeByValue } from './memoize';

/** `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type MonthKey = string;
/** `HH:mm`, 24-hour. */
export type TimeOfDay = string;
/** The first weekday of a displayed week: 0 is Sunday, 1 is Monday. */
export type WeekStart = 0 | 1;

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
/** Weekday 0 is Sunday. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const EPOCH_WEEKDAY = 4;

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

/** 1..31. */
export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function toDateInMonth(month: MonthKey, dayOfMonth: number): LocalDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** Days since 1970-01-01. */
export function toDayNumber(date: LocalDate): number {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return Date.UTC(Number(date.slice(0, 4)), monthIndex, getDayOfMonth(date)) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  const monthNumber = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + monthCount;
  return `${Math.floor(monthNumber / 12)}-${String((monthNumber % 12) + 1).padStart(2, '0')}`;
}

export function getWeekday(date: LocalDate): number {
  const remainder = (toDayNumber(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function countDaysInMonth(month: MonthKey): number {
  // Day 0 of the following month is the last day of `month`.
  return new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0)).getUTCDate();
}

/** Both bounds are inclusive. */
export function listDates(fromDate: LocalDate, toDate: LocalDate): LocalDate[] {
  const firstDayNumber = toDayNumber(fromDate);
  const length = toDayNumber(toDate) - firstDayNumber + 1;
  return Array.from({ length }, (_, index) => fromDayNumber(firstDayNumber + index));
}

const getNextMonth = memoizeByValue((month: MonthKey) => addMonths(month, 1));

/** Both bounds are inclusive. */
export function listMonths(fromMonth: MonthKey, toMonth: MonthKey): MonthKey[] {
  const months = [];
  for (let month = fromMonth; month <= toMonth; month = getNextMonth(month)) {
    months.push(month);
  }
  return months;
}

/** The seven weekdays in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return ALL_WEEKDAYS.map(offset => (weekStart + offset) % DAYS_PER_WEEK);
}

export function getWeekStartDate(date: LocalDate, weekStart: WeekStart): LocalDate {
  return addDays(date, -listWeekdays(weekStart).indexOf(getWeekday(date)));
}

/** The seven dates of the week that contains `date`. */
export function listWeekDates(date: LocalDate, weekStart: WeekStart): LocalDate[] {
  const firstDate = getWeekStartDate(date, weekStart);
  return listDates(firstDate, addDays(firstDate, DAYS_PER_WEEK - 1));
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
