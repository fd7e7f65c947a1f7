import type { LocalDate, TimeOfDay } from './dates';
import { SECONDS_PER_MINUTE, toTimestamp } from './dates';
import type { EventDetails } from './events';
import type { PracticeEvent, Task } from './schemas';
import type { Now } from './timeZones';
import { toEpochMs } from './timeZones';

export interface ManualEventFields extends EventDetails {
  date: LocalDate;
  startedAt: string;
}

/** The start time of an event that is logged for a past date on a task without one. */
export const DEFAULT_START_TIME: TimeOfDay = '12:00';

export function createManualEvent(
  id: string,
  task: Task,
  fields: ManualEventFields,
): PracticeEvent {
  return { id, taskId: task.id, taskName: task.name, ...fields, source: 'manual', completed: true };
}

/** A tick logs the planned minutes, starting now, or at the planned time on a past date. */
export function getTickFields(task: Task, date: LocalDate, now: Now): ManualEventFields {
  const startMs =
    date === now.today
      ? now.nowMs
      : toEpochMs(date, task.startTime ?? DEFAULT_START_TIME, now.timeZone);
  return {
    date,
    startedAt: toTimestamp(startMs),
    durationSec: task.plannedMinutes * SECONDS_PER_MINUTE,
    repetitions: null,
    note: null,
  };
}
