import type { PracticeData } from './appData';
import type { TaskAppearance } from './appearance';
import { UNKNOWN_TASK_APPEARANCE } from './appearance';
import { getMasterySec } from './milestones';
import type { Task } from './schemas';
import type { TaskTotals } from './summaries';
import { getAllTimeTotalsByTask } from './summaries';
import { findById } from './tasks';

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
