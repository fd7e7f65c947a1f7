import { useEffect } from 'react';

import { suggestPlannedMinutes } from '../../domain/forms/taskForm';
import type { TaskForm } from './useTaskForm';

/**
 * While `isEnabled`, keeps the planned minutes equal to the length of the intervals, or at their
 * initial value in plain mode. It stops once the user enters another value.
 */
export function usePlannedMinutesDefault(form: TaskForm, isEnabled: boolean): void {
  const { getValues, setValue, subscribe } = form;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const initialText = getValues('plannedMinutes');
    let defaultText = initialText;
    return subscribe({
      name: ['mode', 'workSec', 'restSec', 'rounds'],
      formState: { values: true },
      callback({ values }) {
        if (values.plannedMinutes === defaultText) {
          const plainText = values.mode === 'plain' ? initialText : undefined;
          defaultText = plainText ?? suggestPlannedMinutes(values)?.toString() ?? defaultText;
          setValue('plannedMinutes', defaultText);
        }
      },
    });
  }, [getValues, isEnabled, setValue, subscribe]);
}
