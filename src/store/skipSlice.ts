import { addDays } from '../domain/dates';
import type { SkipPeriod } from '../domain/schemas';
import { createUuid } from './createUuid';
import type { SliceContext } from './storeTypes';

export interface SkipSlice {
  /** Does nothing if an equal period exists, so a repeated call adds one. */
  addSkipPeriod: (fields: Omit<SkipPeriod, 'id'>) => void;
  removeSkipPeriod: (skipPeriod: SkipPeriod) => void;
  /** Ends a period that is under way, so that its past days stay excused and today is planned. */
  endSkipPeriod: (skipPeriod: SkipPeriod) => void;
}

export function createSkipSlice({ get }: SliceContext): SkipSlice {
  /** A null `replacement` removes the period. */
  function replaceSkipPeriod(skipPeriodId: string, replacement: SkipPeriod | null): void {
    const otherPeriods = get().data.skipPeriods.filter(({ id }) => id !== skipPeriodId);
    get().commit({ skipPeriods: replacement ? [...otherPeriods, replacement] : otherPeriods });
  }

  return {
    addSkipPeriod(fields) {
      const isDuplicate = get().data.skipPeriods.some(
        ({ taskId, fromDate, toDate }) =>
          taskId === fields.taskId && fromDate === fields.fromDate && toDate === fields.toDate,
      );
      if (isDuplicate) {
        return;
      }
      const id = createUuid();
      replaceSkipPeriod(id, { id, ...fields });
      get().showUndoToast(
        fields.taskId ? 'Skipped. Your streak is safe.' : 'Break saved. Your streak is safe.',
        () => replaceSkipPeriod(id, null),
      );
    },

    removeSkipPeriod(skipPeriod) {
      replaceSkipPeriod(skipPeriod.id, null);
      get().showUndoToast(skipPeriod.taskId ? 'Back on your plan' : 'Break removed', () =>
        replaceSkipPeriod(skipPeriod.id, skipPeriod),
      );
    },

    endSkipPeriod(skipPeriod) {
      const toDate = addDays(get().readNow().today, -1);
      replaceSkipPeriod(
        skipPeriod.id,
        skipPeriod.fromDate <= toDate ? { ...skipPeriod, toDate } : null,
      );
      get().showUndoToast('Welcome back', () => replaceSkipPeriod(skipPeriod.id, skipPeriod));
    },
  };
}
