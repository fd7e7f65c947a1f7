import { toTimestamp } from '../domain/dates';
import type { Schedule } from '../domain/schemas';
import type { TaskFields } from '../domain/tasks';
import { createSchedule, createTask } from '../domain/tasks';
import { createUuid } from './createUuid';
import type { SliceContext } from './storeTypes';

export interface ScheduleSlice {
  /** Adds a schedule with one new task for each of `taskFields`. Returns the schedule's id. */
  addSchedule: (name: string, taskFields?: TaskFields[], isActive?: boolean) => string;
  updateSchedule: (scheduleId: string, changes: Partial<Pick<Schedule, 'name' | 'active'>>) => void;
  /** Deletes the schedule's tasks too. Their events remain. */
  deleteSchedule: (scheduleId: string) => void;
}

export function createScheduleSlice({ get }: SliceContext): ScheduleSlice {
  return {
    addSchedule(name, taskFields = [], isActive = true) {
      const { nowMs } = get().readNow();
      const { schedules, tasks } = get().data;
      const schedule = { ...createSchedule(createUuid(), name, nowMs), active: isActive };
      const newTasks = taskFields.map(fields =>
        createTask(createUuid(), schedule.id, fields, nowMs),
      );
      get().commitPlan({ schedules: [...schedules, schedule], tasks: [...tasks, ...newTasks] });
      return schedule.id;
    },

    updateSchedule(scheduleId, changes) {
      const schedules = get().data.schedules.map(schedule =>
        schedule.id === scheduleId ? { ...schedule, ...changes } : schedule,
      );
      get().commitPlan({ schedules });
    },

    deleteSchedule(scheduleId) {
      const deletedAt = toTimestamp(get().readNow().nowMs);
      const { schedules, tasks } = get().data;
      get().commitPlan({
        schedules: schedules.filter(schedule => schedule.id !== scheduleId),
        tasks: tasks.map(task =>
          task.scheduleId === scheduleId && task.deletedAt === null
            ? { ...task, archived: true, deletedAt }
            : task,
        ),
      });
    },
  };
}
