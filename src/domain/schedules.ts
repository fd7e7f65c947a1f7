import { LIMITS } from './limits';
import type { Schedule, Task } from './schemas';
import type { TaskFields } from './tasks';
import { findById, listActiveTasks } from './tasks';

/** Includes archived tasks, which are deleted with their schedule too. */
export function countScheduleTasks(tasks: Task[], scheduleId: string): number {
  return tasks.filter(task => task.scheduleId === scheduleId && task.deletedAt === null).length;
}

/** The schedule for a new task: `preferredId`, else the first active one, else the first. */
export function findDefaultSchedule(schedules: Schedule[], preferredId?: string) {
  return (
    findById(schedules, preferredId) ?? schedules.find(schedule => schedule.active) ?? schedules[0]
  );
}

export function hasScheduleNamed(schedules: Schedule[], name: string): boolean {
  return schedules.some(schedule => schedule.name === name);
}

/** "Fitness copy", then "Fitness copy 2". `name` is truncated to leave room for the suffix. */
export function createCopyName(schedules: Schedule[], name: string, copyNumber = 1): string {
  const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
  const prefix = Array.from(name).slice(0, LIMITS.scheduleNameLength.max - suffix.length);
  const copyName = prefix.join('').trimEnd() + suffix;
  return hasScheduleNamed(schedules, copyName)
    ? createCopyName(schedules, name, copyNumber + 1)
    : copyName;
}

/** Copies the active tasks. `priorHours` is history, so it stays with the original. */
export function copyScheduleTasks(tasks: Task[], scheduleId: string): TaskFields[] {
  return listActiveTasks(tasks)
    .filter(task => task.scheduleId === scheduleId)
    .map(task => ({ ...task, priorHours: 0 }));
}
