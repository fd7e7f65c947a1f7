import type { PracticeData } from './appData';
import type { LocalDate } from './dates';
import { addDays, listDates } from './dates';
import { getDayEvents } from './events';
import { isPlannedOn, isScheduledOn } from './plannedDays';
import type { PracticeEvent, Task } from './schemas';
import { compareTasks } from './tasks';

export interface PlannedTask {
  task: Task;
  /** The task's events on that date. It is done when there is at least one. */
  events: PracticeEvent[];
}

export interface DayPlan {
  date: LocalDate;
  plannedTasks: PlannedTask[];
  doneCount: number;
  /** Scheduled on that date, but excused by a skip period. */
  skippedTasks: Task[];
  /** Events of tasks that are not planned on that date. */
  unplannedEvents: PracticeEvent[];
}

export function getDayPlan(data: PracticeData, date: LocalDate): DayPlan {
  const events = getDayEvents(data.eventsByMonth, date);
  const scheduledTasks = data.tasks.filter(task => isScheduledOn(task, date)).sort(compareTasks);
  const tasks = scheduledTasks.filter(task => isPlannedOn(task, data.skipPeriods, date));
  const plannedTasks = tasks.map(task => ({
    task,
    events: events.filter(event => event.taskId === task.id),
  }));
  return {
    date,
    plannedTasks,
    doneCount: plannedTasks.filter(plannedTask => plannedTask.events.length > 0).length,
    skippedTasks: scheduledTasks.filter(task => !tasks.includes(task)),
    unplannedEvents: events.filter(event => !tasks.some(task => task.id === event.taskId)),
  };
}

export function isDayComplete({ plannedTasks, doneCount }: DayPlan): boolean {
  return doneCount > 0 && doneCount === plannedTasks.length;
}

/** The done share of the planned tasks, 0..1. */
export function getDayProgress({ plannedTasks, doneCount }: DayPlan): number {
  return doneCount > 0 ? doneCount / plannedTasks.length : 0;
}

const LOOKAHEAD_DAY_COUNT = 90;

/** The first day after `date` with a planned task, within `LOOKAHEAD_DAY_COUNT` days. */
export function findNextDayPlan(data: PracticeData, date: LocalDate): DayPlan | null {
  const nextDate = listDates(addDays(date, 1), addDays(date, LOOKAHEAD_DAY_COUNT)).find(candidate =>
    data.tasks.some(task => isPlannedOn(task, data.skipPeriods, candidate)),
  );
  return nextDate ? getDayPlan(data, nextDate) : null;
}
