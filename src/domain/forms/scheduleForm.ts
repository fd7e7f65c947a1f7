import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextField } from './fieldSchemas';

export const scheduleFormSchema = z.object({ name: createTextField(LIMITS.scheduleNameLength) });
