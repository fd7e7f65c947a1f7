import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { suggestPlannedMinutes } from '../../domain/forms/taskForm';
import { Button } from '../../ui/Button';
import { FormInput } from '../../ui/FormInput';
import type { TaskForm } from './useTaskForm';

export function PlannedMinutesField({ form }: { form: TaskForm }) {
  const suggestedMinutes = suggestPlannedMinutes(useWatch({ control: form.control }));
  const applySuggestion = () =>
    form.setValue('plannedMinutes', String(suggestedMinutes), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <>
      <FormInput
        form={form}
        name="plannedMinutes"
        label="Planned"
        accessibleName="Planned minutes"
        suffix="min"
        isNumeric
      />
      {suggestedMinutes !== null && (
        <Button
          variant="link"
          icon="timer"
          label={`Use ${suggestedMinutes} min`}
          accessibleName={`Use ${suggestedMinutes} min, the length of the intervals`}
          onPress={applySuggestion}
          style={styles.suggestion}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'flex-start' },
});
