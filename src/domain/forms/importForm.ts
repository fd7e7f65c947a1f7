import { z } from 'zod';

import { LIMITS } from '../limits';
import { createIntegerField } from './fieldSchemas';

/** The choice in the preview of a file whose ticks have no duration. */
export const importFormSchema = z.object({
  minutesPerTick: createIntegerField(LIMITS.plannedMinutes),
});
