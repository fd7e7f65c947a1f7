import { LIMITS } from '../limits';
import type { TimerSession } from '../schemas';
import { getFinishedDurationSec } from '../timerReading';
import type { EventDetailsFormValues } from './eventDetailsForm';
import { toEventDetailsFormValues } from './eventDetailsForm';

/** True for a finished session that is longer than an event may be. */
export function exceedsMaxDuration(session: TimerSession): boolean {
  return getFinishedDurationSec(session) > LIMITS.durationSec.max;
}

/** The duration is left empty when it exceeds the maximum, so the user has to enter one. */
export function toFinishFormValues(session: TimerSession): EventDetailsFormValues {
  const values = toEventDetailsFormValues({
    durationSec: getFinishedDurationSec(session),
    repetitions: session.repetitions > 0 ? session.repetitions : null,
    note: null,
  });
  return exceedsMaxDuration(session)
    ? { ...values, durationSec: { hours: '', minutes: '', seconds: '' } }
    : values;
}
