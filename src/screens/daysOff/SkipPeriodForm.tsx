import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { skipPeriodFormSchema } from '../../domain/forms/skipPeriodForm';
import { DATE_LIMITS } from '../../domain/limits';
import { findById, listActiveTasks } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateTimeInput } from '../../ui/DateTimeInput';
import { FieldButton } from '../../ui/FieldButton';
import { OptionSheet } from '../../ui/OptionSheet';
import { SPACING } from '../../ui/theme/tokens';
import { useZodForm } from '../../ui/useZodForm';

const ALL_TASKS_LABEL = 'Everything';
const DATE_FIELD_PROPS = {
  mode: 'date',
  minimumDate: DATE_LIMITS.min,
  maximumDate: DATE_LIMITS.max,
} as const;

interface SkipPeriodFormProps {
  /** Defaults to today. */
  initialDate?: LocalDate;
  onSaved: () => void;
}

export function SkipPeriodForm({ initialDate, onSaved }: SkipPeriodFormProps) {
  const date = useAppStore(state => initialDate ?? state.today);
  const tasks = listActiveTasks(useAppStore(state => state.data.tasks));
  const addSkipPeriod = useAppStore(state => state.addSkipPeriod);
  const [isChoosingTask, setIsChoosingTask] = useState(false);
  const form = useZodForm(skipPeriodFormSchema, { taskId: null, fromDate: date, toDate: date });
  const [taskId, fromDate] = useWatch({ control: form.control, name: ['taskId', 'fromDate'] });

  const changeFromDate = (newDate: LocalDate) => {
    form.setValue('fromDate', newDate);
    const toDate = form.getValues('toDate');
    form.setValue('toDate', toDate < newDate ? newDate : toDate, { shouldValidate: true });
  };
  const save = form.createSubmitHandler(fields => {
    addSkipPeriod(fields);
    onSaved();
  });
  const taskOptions = [null, ...tasks].map(task => ({
    key: task?.id,
    label: task?.name ?? ALL_TASKS_LABEL,
    badge: task ?? ({ color: 'sky', icon: 'palm' } as const),
    isSelected: taskId === (task?.id ?? null),
    onPress: () => form.setValue('taskId', task?.id ?? null),
  }));

  return (
    <Card style={styles.card}>
      <AppText color="onSurfaceVariant">
        Days off keep your streak and silence your reminders.
      </AppText>
      <FieldButton
        label="What to skip"
        value={findById(tasks, taskId ?? undefined)?.name ?? ALL_TASKS_LABEL}
        onPress={() => setIsChoosingTask(true)}
      />
      <DateTimeInput
        {...DATE_FIELD_PROPS}
        label="First day"
        value={fromDate}
        onChange={changeFromDate}
      />
      <Controller
        control={form.control}
        name="toDate"
        render={({ field, fieldState }) => (
          <DateTimeInput
            {...DATE_FIELD_PROPS}
            label="Last day"
            value={field.value}
            error={fieldState.error?.message}
            onChange={toDate => form.setValue('toDate', toDate, { shouldValidate: true })}
          />
        )}
      />
      <Button label="Save" onPress={save} style={styles.save} />
      <OptionSheet
        title="What to skip"
        isVisible={isChoosingTask}
        onDismiss={() => setIsChoosingTask(false)}
        options={taskOptions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  save: { marginTop: SPACING.xs },
});
