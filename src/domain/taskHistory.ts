import type { PracticeData } from './appData';
import type { LocalDate, WeekStart } from './dates';
import { addDays, DAYS_PER_WEEK, getWeekStartDate } from './dates';
import type { EventsByMonth } from './events';
import { listEventMonths } from './events';
import { clamp } from './limits';
import type { Milestone } from './milestones';
import { getMasterySec, getNextMilestone } from './milestones';
import type { DateRange } from './rangeTotals';
import {
  countRangeDays,
  findFirstEventDate,
  getRangeTotalsByTask,
  getTaskMonthEvents,
  listDailySec,
  sumValues,
} from './rangeTotals';
import type { PracticeEvent } from './schemas';
import { calculateTaskStreaks } from './streaks';
import type { Totals } from './summaries';
import { getMeanSec, getMonthSummary, sumTaskTotals } from './summaries';
import { findById } from './tasks';

export const HEAT_MAP_WEEK_COUNT = 20;
export const DIARY_PAGE_SIZE = 20;

/** The pace covers the last four weeks; for a newer task, the days since its first event. */
const PACE_DAY_COUNT = { min: DAYS_PER_WEEK, max: 4 * DAYS_PER_WEEK };

export interface HeatMap {
  /** From the first day of a week through today. */
  range: DateRange;
  /** One value for each date of `range`. */
  dailySecs: number[];
  occasionCount: number;
}

export interface TaskHistory extends Totals {
  /** Null when there are no occasions. */
  meanSec: number | null;
  currentStreak: number;
  longestStreak: number;
  /** The share of planned days with an event, 0..1. Null until a planned day is kept or missed. */
  keptShare: number | null;
  heatMap: HeatMap;
  /** Null once the last milestone is reached. */
  nextMilestone: Milestone | null;
}

export interface TaskHistoryQuery {
  taskId: string;
  today: LocalDate;
  weekStart: WeekStart;
}

function buildHeatMap(eventsByMonth: EventsByMonth, query: TaskHistoryQuery): HeatMap {
  const { taskId, today, weekStart } = query;
  const earlierDayCount = (HEAT_MAP_WEEK_COUNT - 1) * DAYS_PER_WEEK;
  const fromDate = addDays(getWeekStartDate(today, weekStart), -earlierDayCount);
  const range = { fromDate, toDate: today };
  return {
    range,
    dailySecs: listDailySec(eventsByMonth, range, taskId),
    occasionCount: getRangeTotalsByTask(eventsByMonth, range).get(taskId)?.occasionCount ?? 0,
  };
}

function getPaceSecPerDay(heatMap: HeatMap, firstEventDate: LocalDate | null): number {
  const { toDate } = heatMap.range;
  const historyDayCount = countRangeDays({ fromDate: firstEventDate ?? toDate, toDate });
  const dayCount = clamp(historyDayCount, PACE_DAY_COUNT);
  return sumValues(heatMap.dailySecs.slice(-dayCount)) / dayCount;
}

/** `query.taskId` need not have a `Task` record. */
export function calculateTaskHistory(data: PracticeData, query: TaskHistoryQuery): TaskHistory {
  const { taskId, today } = query;
  const { eventsByMonth } = data;
  const task = findById(data.tasks, taskId);
  const totals = sumTaskTotals(eventsByMonth, taskId);
  const streaks = calculateTaskStreaks(data, task, today);
  const plannedDayCount = streaks.completeDayCount + streaks.missedDayCount;
  const heatMap = buildHeatMap(eventsByMonth, query);
  return {
    ...totals,
    meanSec: getMeanSec(totals),
    currentStreak: streaks.currentStreak,
    longestStreak: streaks.longestStreak,
    keptShare: plannedDayCount > 0 ? streaks.completeDayCount / plannedDayCount : null,
    heatMap,
    nextMilestone: getNextMilestone(
      getMasterySec(totals.totalSec, task?.priorHours ?? 0),
      getPaceSecPerDay(heatMap, findFirstEventDate(eventsByMonth, taskId)),
      today,
    ),
  };
}

/** The task's latest `maxCount` events, newest first. Earlier months are not read. */
export function listDiaryEvents(
  eventsByMonth: EventsByMonth,
  taskId: string,
  maxCount: number,
): PracticeEvent[] {
  const events: PracticeEvent[] = [];
  for (const month of listEventMonths(eventsByMonth).slice().reverse()) {
    if (events.length >= maxCount) {
      break;
    }
    if (getMonthSummary(eventsByMonth, month).has(taskId)) {
      events.push(...getTaskMonthEvents(eventsByMonth, month, taskId).slice().reverse());
    }
  }
  return events.slice(0, maxCount);
}
