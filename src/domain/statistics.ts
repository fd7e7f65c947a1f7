import type { PracticeData } from './appData';
import type { TaskAppearance } from './appearance';
import { UNKNOWN_TASK_APPEARANCE } from './appearance';
import type { ChartSeries } from './chartSeries';
import { buildChartSeries } from './chartSeries';
import type { LocalDate, WeekStart } from './dates';
import { addDays } from './dates';
import type { EventsByMonth } from './events';
import { getMasterySec } from './milestones';
import type { DateRange, TaskFilter } from './rangeTotals';
import { findFirstEventDate, getRangeTotalsByTask } from './rangeTotals';
import type { Task } from './schemas';
import type { TaskTotals, Totals } from './summaries';
import { getAllTimeTotalsByTask, getMeanSec, sumTotals } from './summaries';
import { findById } from './tasks';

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

/** A task as the history shows it. It need not have a `Task` record. */
export interface HistoryTask extends TaskAppearance {
  id: string;
  name: string;
  /** Also true for an imported event's task that has no record. */
  isDeleted: boolean;
  /** All-time practice plus the task's earlier hours. */
  masterySec: number;
}

function toHistoryTask(id: string, task?: Task, totals?: TaskTotals): HistoryTask {
  const { color, icon } = task ?? UNKNOWN_TASK_APPEARANCE;
  const isDeleted = task?.deletedAt !== null;
  return {
    id,
    name: (isDeleted ? totals?.taskName : undefined) ?? task?.name ?? '',
    color,
    icon,
    isDeleted,
    masterySec: getMasterySec(totals?.totalSec ?? 0, task?.priorHours ?? 0),
  };
}

/** Null when `taskId` has no event and its record is deleted or absent. */
export function findHistoryTask(data: PracticeData, taskId: string): HistoryTask | null {
  const task = findById(data.tasks, taskId);
  const totals = getAllTimeTotalsByTask(data.eventsByMonth).get(taskId);
  return totals || task?.deletedAt === null ? toHistoryTask(taskId, task, totals) : null;
}

/** Every task that is not archived or has an event, by name. */
export function listHistoryTasks({ tasks, eventsByMonth }: PracticeData): HistoryTask[] {
  const totalsByTask = getAllTimeTotalsByTask(eventsByMonth);
  const activeTaskIds = tasks.filter(task => !task.archived).map(task => task.id);
  return Array.from(new Set([...activeTaskIds, ...totalsByTask.keys()]))
    .map(taskId => toHistoryTask(taskId, findById(tasks, taskId), totalsByTask.get(taskId)))
    .sort((first, second) => first.name.localeCompare(second.name));
}
