/** The records of an export file: the stored schemas, with Rondo's additional fields optional. */
import { z } from 'zod';

import {
  earnedAwardSchema,
  practiceEventSchema,
  scheduleSchema,
  skipPeriodSchema,
  taskSchema,
} from '../schemas';
import { DEFAULT_TASK_FIELDS } from '../tasks';
import { MAX_ID_LENGTH, MAX_PLAN_REVISION_COUNT } from './importLimits';

const idSchema = taskSchema.shape.id.max(MAX_ID_LENGTH);
const { shape: taskShape } = taskSchema;

const planRevisionsSchema = taskShape.planRevisions
  .max(MAX_PLAN_REVISION_COUNT)
  .refine(
    revisions =>
      revisions.every(({ fromDate }, index) => fromDate > (revisions[index - 1]?.fromDate ?? '')),
    'must be in date order, with one revision per date',
  );

const taskRecordSchema = taskSchema
  .extend({
    id: idSchema,
    scheduleId: idSchema,
    // A later release may add colours and icons, so an unknown key counts as absent.
    color: taskShape.color.optional().catch(undefined),
    icon: taskShape.icon.optional().catch(undefined),
    planRevisions: planRevisionsSchema.optional(),
    deletedAt: taskShape.deletedAt.default(null),
    prepareSec: taskShape.prepareSec.default(DEFAULT_TASK_FIELDS.prepareSec),
    roundNames: taskShape.roundNames.default(DEFAULT_TASK_FIELDS.roundNames),
    priorHours: taskShape.priorHours.default(DEFAULT_TASK_FIELDS.priorHours),
  })
  .superRefine((task, context) => {
    for (const field of ['workSec', 'restSec', 'rounds'] as const) {
      if (task.mode === 'interval' && task[field] === null) {
        context.addIssue({ code: 'custom', path: [field], message: 'must be set for intervals' });
      }
    }
  });

export const RECORD_SCHEMAS = {
  schedules: scheduleSchema.extend({ id: idSchema, active: z.boolean().default(true) }),
  tasks: taskRecordSchema,
  events: practiceEventSchema.extend({ id: idSchema, taskId: idSchema }),
  skipPeriods: skipPeriodSchema
    .extend({ id: idSchema, taskId: idSchema.nullable() })
    .refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['toDate'],
      message: 'must not be before “fromDate”',
    }),
  /** `progress` is derived, so it is not read. */
  awards: earnedAwardSchema.extend({ earnedAt: earnedAwardSchema.shape.earnedAt.nullable() }),
};

/** The collections of a file, with each record valid on its own. */
export type FileRecords = {
  [Name in keyof typeof RECORD_SCHEMAS]: z.infer<(typeof RECORD_SCHEMAS)[Name]>[];
};
