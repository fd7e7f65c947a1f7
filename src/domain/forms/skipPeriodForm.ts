import { skipPeriodSchema } from '../schemas';

export const skipPeriodFormSchema = skipPeriodSchema
  .omit({ id: true })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    message: 'The last day cannot be before the first',
  });
