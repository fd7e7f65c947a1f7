/** Figures over a range of dates, assembled from values that are cached per month. */
import type { LocalDate, MonthKey } from './dates';
import { countDaysInMonth, getDayOfMonth, getMonthKey, listMonths, toDayNumber } from './dates';
import type { EventsByMonth } from './events';
import { getMonthEvents, listEventMonths } from './events';
import { memoizeByIdentity, memoizeByValue } from './memoize';
import type { PracticeEvent } from './schemas';
import type { MonthSummary, TaskTotals } from './summaries';
import {
  getAllTimeTotalsByTask,
  getMonthSummary,
  summarizeEvents,
  sumTotalsByTask,
} from './summaries';

/** Both dates are inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

/** A task id, or null for every task. */
export type TaskFilter = string | null;

const MAX_DAYS_PER_MONTH = 31;

export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return toDayNumber(toDate) - toDayNumber(fromDate) + 1;
}

const filterEventsByTask = memoizeByIdentity((events: PracticeEvent[]) =>
  memoizeByValue((taskId: string) => events.filter(event => event.taskId === taskId)),
);

/** Ascending. The result keeps its identity until the month changes. */
export function getTaskMonthEvents(
  eventsByMonth: EventsByMonth,
  month: MonthKey,
  taskFilter: TaskFilter,
): PracticeEvent[] {
  const events = getMonthEvents(eventsByMonth, month);
  return taskFilter === null ? events : filterEventsByTask(events)(taskFilter);
}

/** `events` must be within one month. Index 0 of the result is day 1; the length is always 31. */
export const sumSecByDay = memoizeByIdentity((events: PracticeEvent[]): readonly number[] => {
  const secByDay = new Array<number>(MAX_DAYS_PER_MONTH).fill(0);
  for (const { date, durationSec } of events) {
    const dayIndex = getDayOfMonth(date) - 1;
    secByDay[dayIndex] = (secByDay[dayIndex] ?? 0) + durationSec;
  }
  return secByDay;
});

/** The seconds practised on each date of `range`, in order. */
export function listDailySec(
  eventsByMonth: EventsByMonth,
  { fromDate, toDate }: DateRange,
  taskFilter: TaskFilter,
): number[] {
  const fromMonth = getMonthKey(fromDate);
  const toMonth = getMonthKey(toDate);
  return listMonths(fromMonth, toMonth).flatMap(month =>
    sumSecByDay(getTaskMonthEvents(eventsByMonth, month, taskFilter)).slice(
      month === fromMonth ? getDayOfMonth(fromDate) - 1 : 0,
      month === toMonth ? getDayOfMonth(toDate) : countDaysInMonth(month),
    ),
  );
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function isInRange(date: LocalDate, { fromDate, toDate }: DateRange): boolean {
  return fromDate <= date && date <= toDate;
}

/** `events` must be ascending, so that the first and the last decide. */
function areAllInRange(events: PracticeEvent[], range: DateRange): boolean {
  return [events[0], events[events.length - 1]].every(
    event => !event || isInRange(event.date, range),
  );
}

/** Only a month that has events outside `range` is scanned. */
export function summarizeMonthInRange(
  eventsByMonth: EventsByMonth,
  month: MonthKey,
  range: DateRange,
): MonthSummary {
  const events = getMonthEvents(eventsByMonth, month);
  return summarizeEvents(
    areAllInRange(events, range) ? events : events.filter(({ date }) => isInRange(date, range)),
  );
}

function coversAllEvents(eventsByMonth: EventsByMonth, range: DateRange): boolean {
  const months = listEventMonths(eventsByMonth);
  return [months[0], months[months.length - 1]].every(
    month => !month || areAllInRange(getMonthEvents(eventsByMonth, month), range),
  );
}

/** Keyed by task id. Tasks without an event in `range` are absent. */
export function getRangeTotalsByTask(
  eventsByMonth: EventsByMonth,
  range: DateRange,
): ReadonlyMap<string, TaskTotals> {
  if (coversAllEvents(eventsByMonth, range)) {
    return getAllTimeTotalsByTask(eventsByMonth);
  }
  return sumTotalsByTask(
    listMonths(getMonthKey(range.fromDate), getMonthKey(range.toDate)).map(month =>
      summarizeMonthInRange(eventsByMonth, month, range),
    ),
  );
}

/** Null when no event matches `taskFilter`. */
export function findFirstEventDate(
  eventsByMonth: EventsByMonth,
  taskFilter: TaskFilter,
): LocalDate | null {
  const firstMonth = listEventMonths(eventsByMonth).find(
    month => taskFilter === null || getMonthSummary(eventsByMonth, month).has(taskFilter),
  );
  return firstMonth
    ? (getTaskMonthEvents(eventsByMonth, firstMonth, taskFilter)[0]?.date ?? null)
    : null;
}
