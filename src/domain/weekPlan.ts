/** The recurring week as the tasks define it, regardless of dates and days off. */
import type { WeekStart } from './dates';
import { listWeekdays } from './dates';
import type { Schedule, Task } from './schemas';
import { findById, listActiveTasks } from './tasks';

export interface WeekdayPlan {
  weekday: number;
  /** In display order. */
  tasks: Task[];
  plannedMinutes: number;
}

/** Without `scheduleId`, the active tasks of every schedule that is not paused. */
export function listScheduleTasks(tasks: Task[], schedules: Schedule[], scheduleId?: string) {
  return listActiveTasks(tasks).filter(task =>
    scheduleId === undefined
      ? findById(schedules, task.scheduleId)?.active
      : task.scheduleId === scheduleId,
  );
}

export function getWeekdayPlan(tasks: Task[], weekday: number): WeekdayPlan {
  const dayTasks = tasks.filter(task => task.weekdays.includes(weekday));
  const plannedMinutes = dayTasks.reduce((sum, task) => sum + task.plannedMinutes, 0);
  return { weekday, tasks: dayTasks, plannedMinutes };
}

export function getWeekPlan(tasks: Task[], weekStart: WeekStart): WeekdayPlan[] {
  return listWeekdays(weekStart).map(weekday => getWeekdayPlan(tasks, weekday));
}

export function sumWeeklyMinutes(tasks: Pick<Task, 'weekdays' | 'plannedMinutes'>[]): number {
  return tasks.reduce((sum, task) => sum + task.plannedMinutes * task.weekdays.length, 0);
}
