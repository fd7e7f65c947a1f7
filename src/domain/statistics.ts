import type { ChartSeries } from './chartSeries';
import { buildChartSeries } from './chartSeries';
import type { LocalDate, WeekStart } from './dates';
import { addDays } from './dates';
import type { EventsByMonth } from './events';
import type { DateRange, TaskFilter } from './rangeTotals';
import { findFirstEventDate, getRangeTotalsByTask } from './rangeTotals';
import type { TaskTotals, Totals } from './summaries';
import { getMeanSec, sumTotals } from './summaries';

export type StatisticsPeriod = 'week' | 'month' | 'year' | 'all';

export interface StatisticsQuery {
  period: StatisticsPeriod;
  taskFilter: TaskFilter;
  today: LocalDate;
  weekStart: WeekStart;
}

export interface Statistics extends Totals {
  range: DateRange;
  /** Null when there are no occasions. */
  meanSec: number | null;
  chart: ChartSeries;
  /** Every task with an event in `range`, whatever the task filter is. Keyed by task id. */
  totalsByTask: ReadonlyMap<string, TaskTotals>;
}

const PERIOD_DAY_COUNTS = { week: 7, month: 30, year: 365 };

/** Ends today. `all` starts at the first event, but spans at least a week so that it draws a line. */
function getPeriodRange(eventsByMonth: EventsByMonth, query: StatisticsQuery): DateRange {
  const { period, taskFilter, today } = query;
  if (period !== 'all') {
    return { fromDate: addDays(today, 1 - PERIOD_DAY_COUNTS[period]), toDate: today };
  }
  const weekFromDate = addDays(today, 1 - PERIOD_DAY_COUNTS.week);
  const firstDate = findFirstEventDate(eventsByMonth, taskFilter) ?? today;
  return { fromDate: firstDate < weekFromDate ? firstDate : weekFromDate, toDate: today };
}

export function calculateStatistics(
  eventsByMonth: EventsByMonth,
  query: StatisticsQuery,
): Statistics {
  const { taskFilter, weekStart } = query;
  const range = getPeriodRange(eventsByMonth, query);
  const totalsByTask = getRangeTotalsByTask(eventsByMonth, range);
  const totals = sumTotals(
    Array.from(totalsByTask)
      .filter(([taskId]) => taskFilter === null || taskId === taskFilter)
      .map(([, taskTotals]) => taskTotals),
  );
  return {
    ...totals,
    range,
    meanSec: getMeanSec(totals),
    chart: buildChartSeries(eventsByMonth, range, taskFilter, weekStart),
    totalsByTask,
  };
}
