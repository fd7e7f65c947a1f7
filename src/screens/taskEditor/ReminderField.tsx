import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { FieldGroup } from '../../ui/FieldGroup';
import { FormInput } from '../../ui/FormInput';
import { SPACING } from '../../ui/theme/tokens';
import { Toggle } from '../../ui/Toggle';
import { NotificationBanner } from '../shared/NotificationBanner';
import type { TaskForm } from './useTaskForm';

export function ReminderField({ form }: { form: TaskForm }) {
  const { control } = form;
  const requestPermission = useAppStore(state => state.requestNotificationPermission);
  const { field } = useController({ control, name: 'reminderOn' });
  const { errors } = useFormState({ control, name: 'reminderOffsetMin' });

  const changeReminder = (isOn: boolean) => {
    field.onChange(isOn);
    void form.trigger(['startTime', 'reminderOffsetMin']);
    if (isOn) {
      void requestPermission();
    }
  };

  return (
    <FieldGroup label="Remind me" error={errors.reminderOffsetMin?.message}>
      <View style={styles.row}>
        {field.value ? (
          <FormInput
            form={form}
            name="reminderOffsetMin"
            label="Minutes before the start"
            suffix="min before"
            isNumeric
            isLabelHidden
            isErrorHidden
            style={styles.value}
          />
        ) : (
          <AppText color="onSurfaceVariant" style={styles.value}>
            No reminder
          </AppText>
        )}
        <Toggle label="Reminder" value={field.value} onChange={changeReminder} />
      </View>
    </FieldGroup>
  );
}

/** Explains why the reminder that is switched on cannot fire, or renders nothing. */
export function ReminderNotice({ form }: { form: TaskForm }) {
  const isReminderOn = useWatch({ control: form.control, name: 'reminderOn' });
  return isReminderOn ? <NotificationBanner placement="taskEditor" /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
