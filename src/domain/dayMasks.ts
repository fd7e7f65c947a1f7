import type { LocalDate, MonthKey } from './dates';
import {
  countDaysInMonth,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthKey,
  getWeekday,
  toDateInMonth,
} from './dates';
import { memoizeByValue } from './memoize';

/**
 * A set of days within one month: bit 0 is day 1 and bit 30 is day 31. Union is `a | b`,
 * intersection is `a & b` and difference is `a & ~b`.
 */
export type DayMask = number;

export function toDayMask(dayOfMonth: number): DayMask {
  return 1 << (dayOfMonth - 1);
}

export function hasDay(mask: DayMask, dayOfMonth: number): boolean {
  return (mask & toDayMask(dayOfMonth)) !== 0;
}

const ALL_DAYS: DayMask = 0x7fffffff;

function getFirstDaysMask(dayCount: number): DayMask {
  return ALL_DAYS >>> (31 - dayCount);
}

/** The days of `month` that are before `date`. */
export function getDaysBefore(month: MonthKey, date: LocalDate): DayMask {
  const dateMonth = getMonthKey(date);
  if (dateMonth === month) {
    return getFirstDaysMask(getDayOfMonth(date) - 1);
  }
  return dateMonth > month ? ALL_DAYS : 0;
}

/** The days of `month` that are on or before `date`. */
export function getDaysThrough(month: MonthKey, date: LocalDate): DayMask {
  const dateMask = getMonthKey(date) === month ? toDayMask(getDayOfMonth(date)) : 0;
  return getDaysBefore(month, date) | dateMask;
}

/** Indexed by weekday. */
const getMasksByWeekday = memoizeByValue((month: MonthKey): DayMask[] => {
  const masks = new Array<DayMask>(DAYS_PER_WEEK).fill(0);
  const firstWeekday = getWeekday(toDateInMonth(month, 1));
  const dayCount = countDaysInMonth(month);
  for (let day = 1; day <= dayCount; day += 1) {
    const weekday = (firstWeekday + day - 1) % DAYS_PER_WEEK;
    masks[weekday] = (masks[weekday] ?? 0) | toDayMask(day);
  }
  return masks;
});

/** The days of `month` that fall on one of `weekdays`. */
export function getDaysOnWeekdays(month: MonthKey, weekdays: number[]): DayMask {
  const masks = getMasksByWeekday(month);
  return weekdays.reduce((days, weekday) => days | (masks[weekday] ?? 0), 0);
}
