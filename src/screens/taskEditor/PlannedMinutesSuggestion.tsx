import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { suggestPlannedMinutes } from '../../domain/forms/taskForm';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme/tokens';
import type { TaskForm } from './useTaskForm';

/** Offers the length of the intervals as the planned minutes, while the two differ. */
export function PlannedMinutesSuggestion({ form }: { form: TaskForm }) {
  const suggestedMinutes = suggestPlannedMinutes(useWatch({ control: form.control }));
  if (suggestedMinutes === null) {
    return null;
  }
  const applySuggestion = () =>
    form.setValue('plannedMinutes', String(suggestedMinutes), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <Button
      variant="link"
      icon="timer"
      label={`Plan ${suggestedMinutes} min to match the intervals`}
      onPress={applySuggestion}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -SPACING.sm },
});
