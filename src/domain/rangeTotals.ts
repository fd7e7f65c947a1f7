/** Figures over a range of dates, assembled from values that are cached per month. */
import type { LocalDate, MonthKey } from './dates';
import { getMonthKey, listMonths, toDayNumber } from './dates';
import type { EventsByMonth } from './events';
import { getMonthEvents, listEventMonths } from './events';
import { memoizeByIdentity, memoizeByValue } from './memoize';
import type { PracticeEvent } from './schemas';
import type { MonthSummary, TaskTotals } from './summaries';
import {
  getAllTimeTotalsByTask,
  getMonthSummary,
  sumEventsByDate,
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

/** The seconds practised on each date of `range`, in order. */
export function listDailySec(
  eventsByMonth: EventsByMonth,
  range: DateRange,
  taskFilter: TaskFilter,
): number[] {
  const dailySecs = new Array<number>(countRangeDays(range)).fill(0);
  const firstDayNumber = toDayNumber(range.fromDate);
  for (const month of listMonths(getMonthKey(range.fromDate), getMonthKey(range.toDate))) {
    sumEventsByDate(getTaskMonthEvents(eventsByMonth, month, taskFilter)).forEach(
      ({ totalSec }, date) => {
        if (isInRange(date, range)) {
          dailySecs[toDayNumber(date) - firstDayNumber] = totalSec;
        }
      },
    );
  }
  return dailySecs;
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
