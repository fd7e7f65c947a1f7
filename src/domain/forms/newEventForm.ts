/** The form that logs an event after the fact. */
import { z } from 'zod';

import type { LocalDate, TimeOfDay } from '../dates';
import { MS_PER_MINUTE, SECONDS_PER_MINUTE, toTimestamp } from '../dates';
import { DEFAULT_START_TIME } from '../manualEvents';
import type { Task } from '../schemas';
import { DEFAULT_TASK_FIELDS } from '../tasks';
import type { Now } from '../timeZones';
import { toEpochMs, toLocalTime } from '../timeZones';
import { eventDetailsFormSchema, toEventDetailsFormValues } from './eventDetailsForm';

/** The output is a `taskId` with `ManualEventFields`. `readNow` is called at each validation. */
export function createNewEventFormSchema(readNow: () => Now) {
  function isStartInPast({ date, startTime }: { date: LocalDate; startTime: TimeOfDay }): boolean {
    const { nowMs, timeZone, today } = readNow();
    // A later date has its own error, on `date`.
    return date !== today || toEpochMs(date, startTime, timeZone) <= nowMs;
  }

  return eventDetailsFormSchema
    .extend({
      taskId: z.string().min(1, 'Choose a task'),
      date: z.string().refine(date => date <= readNow().today, 'Choose today or an earlier day'),
      startTime: z.string(),
    })
    .refine(isStartInPast, {
      path: ['startTime'],
      message: 'Choose a time that has passed',
      // By default, zod skips this check while another field is invalid.
      when: () => true,
    })
    .transform(({ startTime, ...fields }) => ({
      ...fields,
      startedAt: toTimestamp(toEpochMs(fields.date, startTime, readNow().timeZone)),
    }));
}

export type NewEventFormValues = z.input<ReturnType<typeof createNewEventFormSchema>>;

function getPlannedMinutes(task: Task | undefined): number {
  return task?.plannedMinutes ?? DEFAULT_TASK_FIELDS.plannedMinutes;
}

/** The planned time. Today, unless that has passed, the start of a session that ends now. */
function suggestStartTime(task: Task | undefined, date: LocalDate, now: Now): TimeOfDay {
  const plannedTime = task?.startTime;
  if (date !== now.today) {
    return plannedTime ?? DEFAULT_START_TIME;
  }
  if (plannedTime && toEpochMs(date, plannedTime, now.timeZone) <= now.nowMs) {
    return plannedTime;
  }
  const startMs = now.nowMs - getPlannedMinutes(task) * MS_PER_MINUTE;
  return toLocalTime(Math.max(startMs, toEpochMs(date, '00:00', now.timeZone)), now.timeZone);
}

export function getNewEventDefaults(
  task: Task | undefined,
  date: LocalDate,
  now: Now,
): NewEventFormValues {
  const durationSec = getPlannedMinutes(task) * SECONDS_PER_MINUTE;
  return {
    ...toEventDetailsFormValues({ durationSec, repetitions: null, note: null }),
    taskId: task?.id ?? '',
    date,
    startTime: suggestStartTime(task, date, now),
  };
}
