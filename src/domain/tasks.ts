import type { TaskAppearance } from './appearance';
import type { LocalDate } from './dates';
import { toTimestamp } from './dates';
import type { IntervalConfig, Schedule, Task } from './schemas';

export const DEFAULT_SCHEDULE_NAME = 'My week';

/** The fields of a task that the user edits. */
export type TaskFields = Omit<
  Task,
  'id' | 'scheduleId' | 'archived' | 'createdAt' | 'planRevisions' | 'deletedAt'
>;

export const DEFAULT_TASK_FIELDS: Omit<TaskFields, 'name' | 'weekdays' | keyof TaskAppearance> = {
  plannedMinutes: 20,
  startTime: null,
  mode: 'plain',
  workSec: null,
  restSec: null,
  rounds: null,
  sound: true,
  vibrate: true,
  reminderOn: false,
  reminderOffsetMin: 10,
  prepareSec: 0,
  roundNames: [],
  priorHours: 0,
};

export function createSchedule(id: string, name: string, nowMs: number): Schedule {
  return { id, name, createdAt: toTimestamp(nowMs), active: true };
}

/** The task plans nothing until it passes through `revisePlans`. */
export function createTask(
  id: string,
  scheduleId: string,
  fields: TaskFields,
  nowMs: number,
): Task {
  const createdAt = toTimestamp(nowMs);
  return {
    ...fields,
    id,
    scheduleId,
    createdAt,
    archived: false,
    deletedAt: null,
    planRevisions: [],
  };
}

/** Null for a plain task. */
export function getIntervalConfig(task: TaskFields): IntervalConfig | null {
  const { mode, workSec, restSec, rounds, prepareSec, roundNames } = task;
  if (mode === 'plain' || workSec === null || restSec === null || rounds === null) {
    return null;
  }
  return { workSec, restSec, rounds, prepareSec, roundNames };
}

/** By start time, then the untimed tasks by name. */
export function compareTasks(first: Task, second: Task): number {
  if (first.startTime === second.startTime) {
    return first.name.localeCompare(second.name);
  }
  return (first.startTime ?? '24:00') < (second.startTime ?? '24:00') ? -1 : 1;
}

/** The tasks that are neither archived nor deleted, in display order. */
export function listActiveTasks(tasks: Task[]): Task[] {
  return tasks.filter(task => !task.archived).sort(compareTasks);
}

export function listArchivedTasks(tasks: Task[]): Task[] {
  return tasks.filter(task => task.archived && task.deletedAt === null).sort(compareTasks);
}

export function findById<Item extends { id: string }>(items: Item[], id: string | undefined) {
  return items.find(item => item.id === id);
}

function hasSameWeekdays(first: number[], second: number[]): boolean {
  return first.length === second.length && first.every(weekday => second.includes(weekday));
}

function revisePlan(task: Task, weekdays: number[], today: LocalDate): Task {
  const latestRevision = task.planRevisions[task.planRevisions.length - 1];
  if (hasSameWeekdays(latestRevision?.weekdays ?? [], weekdays)) {
    return task;
  }
  const pastRevisions = task.planRevisions.filter(({ fromDate }) => fromDate < today);
  return { ...task, planRevisions: [...pastRevisions, { fromDate: today, weekdays }] };
}

/**
 * Writes a plan revision from `today` for each task whose weekdays, archive state or schedule
 * state differ from its latest revision. Dates before `today` are not affected.
 */
export function revisePlans(tasks: Task[], schedules: Schedule[], today: LocalDate): Task[] {
  const activeScheduleIds = new Set(schedules.filter(({ active }) => active).map(({ id }) => id));
  return tasks.map(task => {
    const isActive = !task.archived && activeScheduleIds.has(task.scheduleId);
    return revisePlan(task, isActive ? task.weekdays : [], today);
  });
}
