import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { parseIntervalLength } from '../../domain/forms/taskForm';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { FormInput } from '../../ui/FormInput';
import { SegmentedButtons } from '../../ui/SegmentedButtons';
import { SPACING } from '../../ui/theme/tokens';
import { AlertToggles } from './AlertToggles';
import { FieldRow } from './FieldRow';
import { IntervalTimeline } from './IntervalTimeline';
import type { TaskForm } from './useTaskForm';

const MODE_OPTIONS = [
  { value: 'plain', label: 'Plain timer' },
  { value: 'interval', label: 'Intervals' },
] as const;

const INTERVAL_INPUTS = [
  {
    name: 'workSec',
    label: 'Work',
    accessibleName: 'Work seconds',
    suffix: 's',
    nextField: 'restSec',
  },
  {
    name: 'restSec',
    label: 'Rest',
    accessibleName: 'Rest seconds',
    suffix: 's',
    nextField: 'rounds',
  },
  { name: 'rounds', label: 'Rounds', nextField: 'plannedMinutes' },
] as const;

function IntervalCard({ form }: { form: TaskForm }) {
  const { control } = form;
  const { errors } = useFormState({ control });
  const intervals = parseIntervalLength(useWatch({ control }));

  return (
    <Card style={styles.card}>
      <FieldRow minWidths={[78, 78, 60]}>
        {INTERVAL_INPUTS.map(input => (
          <FormInput key={input.name} form={form} isNumeric isErrorHidden {...input} />
        ))}
      </FieldRow>
      {INTERVAL_INPUTS.map(({ name, label }) => (
        <FieldError key={name} message={errors[name] && `${label}: ${errors[name].message}`} />
      ))}
      {intervals && <IntervalTimeline {...intervals} />}
      <AlertToggles form={form} />
    </Card>
  );
}

/** The timer mode, followed by the interval settings in interval mode. */
export function TimerFields({ form }: { form: TaskForm }) {
  const { field } = useController({ control: form.control, name: 'mode' });
  return (
    <>
      <SegmentedButtons
        label="Timer"
        options={MODE_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'interval' && <IntervalCard form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: SPACING.sm },
});
