/** The entities as they are stored. Their TypeScript types are inferred from these schemas. */
import { z } from 'zod';

import { TASK_COLORS, TASK_ICONS } from './appearance';
import type { Bounds } from './limits';
import { DATE_LIMITS, LIMITS } from './limits';

function createIntegerSchema({ min, max }: Bounds) {
  return z.int().min(min).max(max);
}

/** zod counts code points, so a character outside the BMP counts once. */
function createTextSchema({ min, max }: Bounds) {
  return z.string().min(min).max(max);
}

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime({ offset: true });
const weekdaysSchema = z.array(z.int().min(0).max(6));

export const localDateSchema = z.iso
  .date()
  .refine(
    date => date >= DATE_LIMITS.min && date <= DATE_LIMITS.max,
    `must be from ${DATE_LIMITS.min} to ${DATE_LIMITS.max}`,
  );

export const scheduleSchema = z.object({
  id: idSchema,
  name: createTextSchema(LIMITS.scheduleNameLength),
  createdAt: timestampSchema,
  /** A paused schedule plans nothing and sends no reminders. */
  active: z.boolean(),
});

/** The weekdays in force from `fromDate` until the next revision. Empty means not planned. */
const planRevisionSchema = z.object({ fromDate: localDateSchema, weekdays: weekdaysSchema });

export const taskSchema = z.object({
  id: idSchema,
  scheduleId: idSchema,
  name: createTextSchema(LIMITS.taskNameLength),
  weekdays: weekdaysSchema.min(1),
  plannedMinutes: createIntegerSchema(LIMITS.plannedMinutes),
  startTime: z.iso.time({ precision: -1 }).nullable(),
  mode: z.enum(['plain', 'interval']),
  workSec: createIntegerSchema(LIMITS.phaseSec).nullable(),
  restSec: createIntegerSchema(LIMITS.phaseSec).nullable(),
  rounds: createIntegerSchema(LIMITS.rounds).nullable(),
  sound: z.boolean(),
  vibrate: z.boolean(),
  reminderOn: z.boolean(),
  reminderOffsetMin: createIntegerSchema(LIMITS.reminderOffsetMin),
  archived: z.boolean(),
  createdAt: timestampSchema,
  color: z.enum(TASK_COLORS),
  icon: z.enum(TASK_ICONS),
  /** Ascending by `fromDate`. */
  planRevisions: z.array(planRevisionSchema),
  /** Set together with `archived`. The record remains so that past days keep their status. */
  deletedAt: timestampSchema.nullable(),
  prepareSec: createIntegerSchema(LIMITS.prepareSec),
  /** Repeats over the rounds. */
  roundNames: z.array(createTextSchema(LIMITS.roundNameLength)).max(LIMITS.rounds.max),
  /** Counts toward 10,000 hours and the milestones only. */
  priorHours: z.number().min(LIMITS.priorHours.min).max(LIMITS.priorHours.max),
});

export const practiceEventSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  taskName: createTextSchema(LIMITS.taskNameLength),
  date: localDateSchema,
  startedAt: timestampSchema,
  durationSec: createIntegerSchema(LIMITS.durationSec),
  repetitions: createIntegerSchema(LIMITS.repetitions).nullable(),
  note: createTextSchema(LIMITS.noteLength).nullable(),
  source: z.enum(['timer', 'manual']),
  completed: z.boolean(),
});

/** Excuses one task, or every task when `taskId` is null. Both dates are inclusive. */
export const skipPeriodSchema = z.object({
  id: idSchema,
  taskId: idSchema.nullable(),
  fromDate: localDateSchema,
  toDate: localDateSchema,
});

/** Only earned awards are stored; progress is derived. */
export const earnedAwardSchema = z.object({ code: z.string().min(1), earnedAt: timestampSchema });

const intervalConfigSchema = z.object({
  workSec: z.number(),
  restSec: z.number(),
  rounds: z.number(),
  prepareSec: z.number(),
  roundNames: z.array(z.string()),
});

/** Holds a copy of the task's settings, so editing or deleting the task does not affect the run. */
export const timerSessionSchema = z.object({
  /** Also the id of the event that the session is saved as. */
  id: idSchema,
  taskId: idSchema,
  taskName: z.string(),
  plannedMinutes: z.number(),
  /** Null for a plain timer. */
  interval: intervalConfigSchema.nullable(),
  sound: z.boolean(),
  vibrate: z.boolean(),
  state: z.enum(['running', 'paused', 'finished']),
  /** The local date at Start. */
  date: localDateSchema,
  startedAt: timestampSchema,
  /** Elapsed time before `resumedAt`, with fractions of a second. */
  accumulatedSec: z.number(),
  resumedAt: timestampSchema.nullable(),
  /** `phase` and `round` are as of the last transition; `getIntervalPosition` has live values. */
  phase: z.enum(['work', 'rest']).nullable(),
  round: z.number(),
  skippedSec: z.number(),
  muted: z.boolean(),
  repetitions: z.number(),
  scheduledNotificationIds: z.array(z.string()),
});

export const settingsSchema = z.object({
  sound: z.boolean(),
  vibrate: z.boolean(),
  keepAwake: z.boolean(),
  weekStart: z.literal([0, 1]),
  notificationsAsked: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  countdownSound: z.boolean(),
  plannedTimeAlert: z.boolean(),
  lastExportedAt: timestampSchema.nullable(),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type PlanRevision = z.infer<typeof planRevisionSchema>;
export type Task = z.infer<typeof taskSchema>;
export type PracticeEvent = z.infer<typeof practiceEventSchema>;
export type SkipPeriod = z.infer<typeof skipPeriodSchema>;
export type EarnedAward = z.infer<typeof earnedAwardSchema>;
export type IntervalConfig = z.infer<typeof intervalConfigSchema>;
export type TimerSession = z.infer<typeof timerSessionSchema>;
export type Settings = z.infer<typeof settingsSchema>;
