/** The duration, repetitions and note fields of the Finish sheet and the entry editor. */
import { z } from 'zod';

import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../dates';
import type { EventDetails } from '../events';
import { splitDuration } from '../format';
import { LIMITS } from '../limits';
import { createIntegerField, createTextField } from './fieldSchemas';

const MAX_DURATION_SEC = LIMITS.durationSec.max;

/** Concerns the sum of the three duration inputs, though it is reported on `minutes`. */
export const DURATION_RANGE_MESSAGE = 'Enter a duration from 1 second to 24 hours';

/** Minutes and seconds may exceed 59, so 90 minutes can be typed as it is. */
const durationSchema = z
  .object({
    hours: createIntegerField({ min: 0, max: MAX_DURATION_SEC / SECONDS_PER_HOUR }, 0),
    minutes: createIntegerField({ min: 0, max: MAX_DURATION_SEC / SECONDS_PER_MINUTE }, 0),
    seconds: createIntegerField({ min: 0, max: MAX_DURATION_SEC }, 0),
  })
  .transform(
    ({ hours, minutes, seconds }) =>
      hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE + seconds,
  )
  .refine(durationSec => durationSec >= LIMITS.durationSec.min && durationSec <= MAX_DURATION_SEC, {
    path: ['minutes'],
    message: DURATION_RANGE_MESSAGE,
  });

/** The output is an `EventDetails`. Use `.extend` to add fields. */
export const eventDetailsFormSchema = z.object({
  durationSec: durationSchema,
  repetitions: createIntegerField(LIMITS.repetitions, null),
  note: createTextField(LIMITS.noteLength).transform(note => note || null),
});

export type EventDetailsFormValues = z.input<typeof eventDetailsFormSchema>;

export function toEventDetailsFormValues(details: EventDetails): EventDetailsFormValues {
  const { hours, minutes, seconds } = splitDuration(details.durationSec);
  return {
    durationSec: { hours: String(hours), minutes: String(minutes), seconds: String(seconds) },
    repetitions: details.repetitions === null ? '' : String(details.repetitions),
    note: details.note ?? '',
  };
}
