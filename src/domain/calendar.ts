import type { PracticeData } from './appData';
import type { LocalDate, MonthKey, WeekStart } from './dates';
import {
  countDaysInMonth,
  DAYS_PER_WEEK,
  getMonthKey,
  getWeekday,
  listWeekdays,
  SECONDS_PER_HOUR,
  toDateInMonth,
} from './dates';
import type { DayMask } from './dayMasks';
import { hasDay } from './dayMasks';
import type { EventsByMonth } from './events';
import { getMonthEvents, listEventMonths } from './events';
import { formatCount, formatDate, formatDuration, formatEntryCount, formatInteger } from './format';
import { DATE_LIMITS } from './limits';
import { getScheduledDays, indexSkippedDays } from './plannedDays';
import { sumEventsByDate } from './summaries';
import { findById } from './tasks';

const SHADE_COUNT = 4;

export interface CalendarDay {
  date: LocalDate;
  eventCount: number;
  totalSec: number;
  /** 0..3, relative to the other days of the month. Null without events. */
  shadeIndex: number | null;
  /** `break` excuses every task; `skip` excuses at least one task that is scheduled that day. */
  dayOff: 'break' | 'skip' | null;
}

export interface CalendarMonth {
  month: MonthKey;
  days: CalendarDay[];
  totalSec: number;
  practisedDayCount: number;
}

function getDaysOff({ tasks, skipPeriods }: PracticeData, month: MonthKey) {
  let breakDays: DayMask = 0;
  let skipDays: DayMask = 0;
  indexSkippedDays(skipPeriods).forEach((daysByMonth, taskId) => {
    const coveredDays = daysByMonth.get(month) ?? 0;
    if (taskId === null) {
      breakDays = coveredDays;
    } else if (coveredDays !== 0) {
      const revisions = findById(tasks, taskId)?.planRevisions ?? [];
      skipDays |= coveredDays & getScheduledDays(revisions, month);
    }
  });
  return { breakDays, skipDays };
}

/**
 * Divides the range of `dailySec` evenly among the shades. The range starts no higher than half
 * the longest day, so that days of nearly equal length share a shade.
 */
function createShadeScale(dailySec: number[]) {
  const maxSec = Math.max(...dailySec);
  const minSec = Math.min(...dailySec, maxSec / 2);
  return (totalSec: number) =>
    Math.min(Math.floor(((totalSec - minSec) / (maxSec - minSec)) * SHADE_COUNT), SHADE_COUNT - 1);
}

export function getCalendarMonth(data: PracticeData, month: MonthKey): CalendarMonth {
  const totalsByDate = sumEventsByDate(getMonthEvents(data.eventsByMonth, month));
  const dailySec = Array.from(totalsByDate.values(), totals => totals.totalSec);
  const getShadeIndex = createShadeScale(dailySec);
  const { breakDays, skipDays } = getDaysOff(data, month);

  const days = Array.from({ length: countDaysInMonth(month) }, (_, index): CalendarDay => {
    const dayOfMonth = index + 1;
    const date = toDateInMonth(month, dayOfMonth);
    const totals = totalsByDate.get(date);
    const skip = hasDay(skipDays, dayOfMonth) ? 'skip' : null;
    return {
      date,
      eventCount: totals?.eventCount ?? 0,
      totalSec: totals?.totalSec ?? 0,
      shadeIndex: totals ? getShadeIndex(totals.totalSec) : null,
      dayOff: hasDay(breakDays, dayOfMonth) ? 'break' : skip,
    };
  });
  return {
    month,
    days,
    totalSec: dailySec.reduce((sum, daySec) => sum + daySec, 0),
    practisedDayCount: totalsByDate.size,
  };
}

/** Rows of seven cells. A cell outside the month is null. */
export function splitIntoWeeks({ month, days }: CalendarMonth, weekStart: WeekStart) {
  const leadingCount = listWeekdays(weekStart).indexOf(getWeekday(toDateInMonth(month, 1)));
  const weekCount = Math.ceil((leadingCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, columnIndex) => days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCount] ?? null,
    ),
  );
}

/** The date to select on opening `month`: today, else its last date with events, else its first. */
export function getInitialDate(
  eventsByMonth: EventsByMonth,
  month: MonthKey,
  today: LocalDate,
): LocalDate {
  if (month === getMonthKey(today)) {
    return today;
  }
  const events = getMonthEvents(eventsByMonth, month);
  return events[events.length - 1]?.date ?? toDateInMonth(month, 1);
}

export function isMonthWithinLimits(month: MonthKey): boolean {
  return month >= getMonthKey(DATE_LIMITS.min) && month <= getMonthKey(DATE_LIMITS.max);
}

/** Descending, without gaps. Covers the events, `shownMonth`, this year and the year before. */
export function listCalendarYears(
  eventsByMonth: EventsByMonth,
  shownMonth: MonthKey,
  today: LocalDate,
): number[] {
  const parseYear = (text: string) => Number(text.slice(0, 4));
  const years = [...listEventMonths(eventsByMonth), shownMonth, today].map(parseYear);
  const lastYear = Math.max(...years);
  const firstYear = Math.min(...years, parseYear(today) - 1);
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index);
}

/** "9 h 30 min on 11 days". From 100 hours, to the nearest hour, so that it fits one line. */
export function describeCalendarMonth({ totalSec, practisedDayCount }: CalendarMonth): string {
  if (practisedDayCount === 0) {
    return 'No entries this month';
  }
  const totalHours = totalSec / SECONDS_PER_HOUR;
  const total = totalHours >= 100 ? `${formatInteger(totalHours)} h` : formatDuration(totalSec);
  return `${total} on ${formatCount(practisedDayCount, 'day')}`;
}

const DAY_OFF_DESCRIPTIONS = { break: 'day off', skip: 'task skipped' };

/** The text equivalent of a cell: "Thursday 14 January, today, 2 entries, 1 h 4 min". */
export function describeCalendarDay(day: CalendarDay, today: LocalDate): string {
  const hasEvents = day.eventCount > 0;
  return [
    formatDate(day.date, 'weekdayDayMonth'),
    day.date === today && 'today',
    hasEvents && `${formatEntryCount(day.eventCount)}, ${formatDuration(day.totalSec)}`,
    !hasEvents && day.date <= today && 'nothing practised',
    day.dayOff && DAY_OFF_DESCRIPTIONS[day.dayOff],
  ]
    .filter(Boolean)
    .join(', ');
}
