import type { AppData } from '../domain/appData';
import { toTimestamp } from '../domain/dates';
import { formatWeekday } from '../domain/format';
import type { Task } from '../domain/schemas';
import type { TaskFields } from '../domain/tasks';
import {
  createSchedule,
  createTask,
  DEFAULT_SCHEDULE_NAME,
  findById,
  revisePlans,
} from '../domain/tasks';
import { createUuid } from './createUuid';
import type { SliceContext } from './storeTypes';

export interface TaskSlice {
  /** The only way to change tasks or schedules: it writes the plan revisions that follow. */
  commitPlan: (changes: Partial<Pick<AppData, 'schedules' | 'tasks'>>) => void;
  /**
   * Creates or updates the task, so a repeated call with one `taskId` saves one task. A null
   * `scheduleId` creates the default schedule.
   */
  saveTask: (taskId: string, scheduleId: string | null, fields: TaskFields) => void;
  /** `weekday` must not be the task's only one. */
  removeTaskWeekday: (taskId: string, weekday: number) => void;
  archiveTask: (taskId: string) => void;
  restoreTask: (taskId: string) => void;
  deleteTask: (taskId: string) => void;
}

export function createTaskSlice({ get }: SliceContext): TaskSlice {
  function updateTask(taskId: string, changes: Partial<Task>): void {
    const tasks = get().data.tasks.map(task =>
      task.id === taskId && task.deletedAt === null ? { ...task, ...changes } : task,
    );
    get().commitPlan({ tasks });
  }

  function findTask(taskId: string): Task | undefined {
    return findById(get().data.tasks, taskId);
  }

  function addTask(taskId: string, scheduleId: string | null, fields: TaskFields): void {
    const { nowMs } = get().readNow();
    const { schedules, tasks } = get().data;
    const existingSchedule = findById(schedules, scheduleId ?? undefined);
    const schedule = existingSchedule ?? createSchedule(createUuid(), DEFAULT_SCHEDULE_NAME, nowMs);
    get().commitPlan({
      schedules: existingSchedule ? schedules : [...schedules, schedule],
      tasks: [...tasks, createTask(taskId, schedule.id, fields, nowMs)],
    });
  }

  return {
    commitPlan(changes) {
      const { schedules, tasks } = { ...get().data, ...changes };
      get().commit({ schedules, tasks: revisePlans(tasks, schedules, get().readNow().today) });
    },

    saveTask(taskId, scheduleId, fields) {
      const task = findTask(taskId);
      if (task) {
        updateTask(taskId, { ...fields, scheduleId: scheduleId ?? task.scheduleId });
      } else {
        addTask(taskId, scheduleId, fields);
      }
      if (fields.reminderOn) {
        void get().requestNotificationPermission();
      }
    },

    removeTaskWeekday(taskId, weekday) {
      const task = findTask(taskId);
      if (!task) {
        return;
      }
      const weekdays = task.weekdays.filter(taskWeekday => taskWeekday !== weekday);
      if (weekdays.length === 0) {
        throw new RangeError(`weekday ${weekday} is the only weekday of task ${taskId}`);
      }
      updateTask(taskId, { weekdays });
      get().showUndoToast(`${task.name} removed from ${formatWeekday(weekday, 'long')}`, () =>
        updateTask(taskId, { weekdays: task.weekdays }),
      );
    },

    archiveTask(taskId) {
      updateTask(taskId, { archived: true });
      get().showUndoToast('Task archived', () => get().restoreTask(taskId));
    },

    restoreTask(taskId) {
      updateTask(taskId, { archived: false });
    },

    deleteTask(taskId) {
      updateTask(taskId, { archived: true, deletedAt: toTimestamp(get().readNow().nowMs) });
      get().showToast({ message: 'Task deleted. Its entries are still in your history.' });
    },
  };
}
