/** The task editor's form. A field that the editor hides is not validated. */
import { z } from 'zod';

import { suggestTaskIcon, TASK_COLORS, TASK_ICONS } from '../appearance';
import { ALL_WEEKDAYS } from '../dates';
import { getPlannedMinutesForIntervals } from '../intervals';
import { isWithinLength, LIMITS } from '../limits';
import type { TaskFields } from '../tasks';
import { DEFAULT_TASK_FIELDS } from '../tasks';
import { createIntegerField, createTextField, parseWholeNumber } from './fieldSchemas';

const DEFAULT_INTERVALS = { workSec: 30, restSec: 10, rounds: 8 };

const commonFieldsSchema = z.object({
  name: createTextField(LIMITS.taskNameLength),
  color: z.enum(TASK_COLORS),
  /** Null until the user picks an icon; the name then decides. */
  icon: z.enum(TASK_ICONS).nullable(),
  weekdays: z.array(z.number()).min(1, 'Choose at least one day'),
  /** Null while no schedule exists. */
  scheduleId: z.string().nullable(),
  plannedMinutes: createIntegerField(LIMITS.plannedMinutes),
  sound: z.boolean(),
  vibrate: z.boolean(),
  priorHours: createIntegerField(LIMITS.priorHours, 0),
  /** Has no input. An imported value can be fractional, and is kept unless `priorHours` is edited. */
  storedPriorHours: z.number(),
});

const intervalLengthSchema = z.object({
  workSec: createIntegerField(LIMITS.phaseSec),
  restSec: createIntegerField(LIMITS.phaseSec),
  rounds: createIntegerField(LIMITS.rounds),
});

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
}

const roundNamesField = z
  .string()
  .transform(splitLines)
  .refine(names => names.length <= LIMITS.rounds.max, `Use at most ${LIMITS.rounds.max} names`)
  .refine(
    names => names.every(name => isWithinLength(name, LIMITS.roundNameLength.max)),
    `Use at most ${LIMITS.roundNameLength.max} characters on each line`,
  );

function createIgnoredField<Value>(value: Value) {
  return z.string().transform(() => value);
}

const timerFieldsSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('plain'),
    workSec: createIgnoredField(null),
    restSec: createIgnoredField(null),
    rounds: createIgnoredField(null),
    prepareSec: createIgnoredField(DEFAULT_TASK_FIELDS.prepareSec),
    roundNames: createIgnoredField(DEFAULT_TASK_FIELDS.roundNames),
  }),
  intervalLengthSchema.extend({
    mode: z.literal('interval'),
    prepareSec: createIntegerField(LIMITS.prepareSec, 0),
    roundNames: roundNamesField,
  }),
]);

const reminderOffsetField = createIntegerField(LIMITS.reminderOffsetMin);

const reminderFieldsSchema = z.discriminatedUnion('reminderOn', [
  z.object({
    reminderOn: z.literal(false),
    startTime: z.string().nullable(),
    reminderOffsetMin: reminderOffsetField.catch(DEFAULT_TASK_FIELDS.reminderOffsetMin),
  }),
  z.object({
    reminderOn: z.literal(true),
    startTime: z
      .string()
      .nullable()
      .refine(time => Boolean(time), 'A reminder needs a start time'),
    reminderOffsetMin: reminderOffsetField,
  }),
]);

export interface TaskFormResult {
  scheduleId: string | null;
  fields: TaskFields;
}

export const taskFormSchema = commonFieldsSchema
  .and(timerFieldsSchema)
  .and(reminderFieldsSchema)
  .transform(({ scheduleId, icon, priorHours, storedPriorHours, ...fields }): TaskFormResult => ({
    scheduleId,
    fields: {
      ...fields,
      icon: icon ?? suggestTaskIcon(fields.name),
      priorHours: priorHours === Math.round(storedPriorHours) ? storedPriorHours : priorHours,
    },
  }));

export type TaskFormValues = z.input<typeof taskFormSchema>;

function formatOptionalNumber(value: number): string {
  return value === 0 ? '' : String(Math.round(value));
}

export function toTaskFormValues(
  task: Omit<TaskFields, 'icon'> & Pick<TaskFormValues, 'icon' | 'scheduleId'>,
): TaskFormValues {
  const { name, color, icon, scheduleId, startTime, mode, sound, vibrate, reminderOn } = task;
  return {
    name,
    color,
    icon,
    weekdays: ALL_WEEKDAYS.filter(weekday => task.weekdays.includes(weekday)),
    scheduleId,
    startTime,
    mode,
    workSec: String(task.workSec ?? DEFAULT_INTERVALS.workSec),
    restSec: String(task.restSec ?? DEFAULT_INTERVALS.restSec),
    rounds: String(task.rounds ?? DEFAULT_INTERVALS.rounds),
    sound,
    vibrate,
    plannedMinutes: String(task.plannedMinutes),
    reminderOn,
    reminderOffsetMin: String(task.reminderOffsetMin),
    prepareSec: formatOptionalNumber(task.prepareSec),
    roundNames: task.roundNames.join('\n'),
    priorHours: formatOptionalNumber(task.priorHours),
    storedPriorHours: task.priorHours,
  };
}

/** The result is ascending, so toggling a weekday twice leaves the form unchanged. */
export function toggleWeekday(weekdays: number[], toggledWeekday: number): number[] {
  return ALL_WEEKDAYS.filter(weekday =>
    weekday === toggledWeekday ? !weekdays.includes(weekday) : weekdays.includes(weekday),
  );
}

/** Null while work, rest or rounds is invalid. */
export function parseIntervalLength(values: Partial<TaskFormValues>) {
  return intervalLengthSchema.safeParse(values).data ?? null;
}

/** The intervals' length in minutes. Null for a plain task, and when that length is already planned. */
export function suggestPlannedMinutes(values: Partial<TaskFormValues>): number | null {
  const intervals = values.mode === 'interval' ? parseIntervalLength(values) : null;
  const minutes = intervals && getPlannedMinutesForIntervals(intervals);
  return minutes === parseWholeNumber(values.plannedMinutes ?? '') ? null : minutes;
}
