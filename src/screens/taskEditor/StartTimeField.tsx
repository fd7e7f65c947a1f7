import { useController } from 'react-hook-form';

import { DateTimeInput } from '../../ui/DateTimeInput';
import type { TaskForm } from './useTaskForm';

export function StartTimeField({ form }: { form: TaskForm }) {
  const { field, fieldState } = useController({ control: form.control, name: 'startTime' });
  const changeTime = (time: string | null) => {
    field.onChange(time);
    // A picker has no blur event, which is what starts a field's validation.
    field.onBlur();
  };
  return (
    <DateTimeInput
      mode="time"
      label="Start time"
      placeholder="Any time"
      value={field.value}
      error={fieldState.error?.message}
      onChange={changeTime}
      onClear={() => changeTime(null)}
    />
  );
}
