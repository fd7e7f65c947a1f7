import type { WeekStart } from './dates';
import {
  addDays,
  countDaysInMonth,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthKey,
  getWeekday,
  listMonths,
  listWeekdays,
  toDateInMonth,
} from './dates';
import type { EventsByMonth } from './events';
import { memoizeByIdentity } from './memoize';
import type { DateRange, TaskFilter } from './rangeTotals';
import { countRangeDays, listDailySec, summarizeMonthInRange, sumValues } from './rangeTotals';
import type { MonthSummary } from './summaries';
import { getMonthSummary, sumTotals } from './summaries';

export type ChartUnit = 'day' | 'week' | 'month';

/** A day, or the part of a week or month that lies within the range. */
export interface ChartPoint extends DateRange {
  /** The mean over every day of the point, including days without practice. */
  dailySec: number;
}

export interface ChartSeries {
  unit: ChartUnit;
  points: ChartPoint[];
}

/** A year of daily points does not fit the width of a phone, so it is averaged by week or month. */
const MAX_DAY_COUNT_BY_DAY = 364;
const MAX_DAY_COUNT_BY_WEEK = 731;

function listDayPoints(range: DateRange, dailySecs: number[]): ChartPoint[] {
  return dailySecs.map((dailySec, dayIndex) => {
    const date = addDays(range.fromDate, dayIndex);
    return { fromDate: date, toDate: date, dailySec };
  });
}

function listWeekPoints(range: DateRange, dailySecs: number[], weekStart: WeekStart): ChartPoint[] {
  const points: ChartPoint[] = [];
  const leadingDayCount = listWeekdays(weekStart).indexOf(getWeekday(range.fromDate));
  for (let index = -leadingDayCount; index < dailySecs.length; index += DAYS_PER_WEEK) {
    const startIndex = Math.max(index, 0);
    const weekSecs = dailySecs.slice(startIndex, index + DAYS_PER_WEEK);
    points.push({
      fromDate: addDays(range.fromDate, startIndex),
      toDate: addDays(range.fromDate, startIndex + weekSecs.length - 1),
      dailySec: sumValues(weekSecs) / weekSecs.length,
    });
  }
  return points;
}

const sumMonthSec = memoizeByIdentity(
  (summary: MonthSummary) => sumTotals(summary.values()).totalSec,
);

function listMonthPoints(
  eventsByMonth: EventsByMonth,
  range: DateRange,
  taskFilter: TaskFilter,
): ChartPoint[] {
  const fromMonth = getMonthKey(range.fromDate);
  const toMonth = getMonthKey(range.toDate);
  return listMonths(fromMonth, toMonth).map(month => {
    const firstDay = month === fromMonth ? getDayOfMonth(range.fromDate) : 1;
    const lastDay = month === toMonth ? getDayOfMonth(range.toDate) : countDaysInMonth(month);
    const summary =
      month === fromMonth || month === toMonth
        ? summarizeMonthInRange(eventsByMonth, month, range)
        : getMonthSummary(eventsByMonth, month);
    const totalSec =
      taskFilter === null ? sumMonthSec(summary) : (summary.get(taskFilter)?.totalSec ?? 0);
    return {
      fromDate: toDateInMonth(month, firstDay),
      toDate: toDateInMonth(month, lastDay),
      dailySec: totalSec / (lastDay - firstDay + 1),
    };
  });
}

/** The points cover every date of `range` exactly once. */
export function buildChartSeries(
  eventsByMonth: EventsByMonth,
  range: DateRange,
  taskFilter: TaskFilter,
  weekStart: WeekStart,
): ChartSeries {
  const dayCount = countRangeDays(range);
  if (dayCount > MAX_DAY_COUNT_BY_WEEK) {
    return { unit: 'month', points: listMonthPoints(eventsByMonth, range, taskFilter) };
  }
  const dailySecs = listDailySec(eventsByMonth, range, taskFilter);
  return dayCount > MAX_DAY_COUNT_BY_DAY
    ? { unit: 'week', points: listWeekPoints(range, dailySecs, weekStart) }
    : { unit: 'day', points: listDayPoints(range, dailySecs) };
}

/** The index of the highest point; of equal points, the latest. */
export function findPeakIndex(points: ChartPoint[]): number {
  const dailySecs = points.map(point => point.dailySec);
  return dailySecs.lastIndexOf(Math.max(...dailySecs));
}

const AXIS_STEPS = [
  { belowMinutes: 10, stepMinutes: 2 },
  { belowMinutes: 60, stepMinutes: 10 },
  { belowMinutes: 180, stepMinutes: 30 },
  { belowMinutes: 600, stepMinutes: 60 },
];
const LARGEST_AXIS_STEP_MINUTES = 120;

/** The top of the value axis: a round, even number of minutes that is at least `peakMinutes`. */
export function getAxisMaxMinutes(peakMinutes: number): number {
  const stepMinutes =
    AXIS_STEPS.find(step => peakMinutes < step.belowMinutes)?.stepMinutes ??
    LARGEST_AXIS_STEP_MINUTES;
  return Math.max(Math.ceil(peakMinutes / stepMinutes), 1) * stepMinutes;
}
