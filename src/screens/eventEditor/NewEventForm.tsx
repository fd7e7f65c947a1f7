import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { LocalDate, TimeOfDay } from '../../domain/dates';
import { formatDiaryDate } from '../../domain/format';
import { createNewEventFormSchema, getNewEventDefaults } from '../../domain/forms/newEventForm';
import { DATE_LIMITS } from '../../domain/limits';
import type { Task } from '../../domain/schemas';
import { findById } from '../../domain/tasks';
import { createNow } from '../../domain/timeZones';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createUuid } from '../../store/createUuid';
import { Button } from '../../ui/Button';
import { DateTimeInput } from '../../ui/DateTimeInput';
import { StackScreen } from '../../ui/StackScreen';
import { SPACING } from '../../ui/theme/tokens';
import { useZodForm } from '../../ui/useZodForm';
import { EventDetailsFields } from '../shared/EventDetailsFields';
import { TaskSelectField } from './TaskSelectField';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };
/** The widths below which the date and the time no longer share a row, at the default text size. */
const DATE_FIELD_WIDTH = 176;
const TIME_FIELD_WIDTH = 128;

interface NewEventFormProps {
  /** The tasks to choose from; at least one. */
  tasks: Task[];
  initialDate: LocalDate;
  initialTaskId?: string;
}

export function NewEventForm({ tasks, initialDate, initialTaskId }: NewEventFormProps) {
  const navigation = useStackNavigation();
  const { fontScale } = useWindowDimensions();
  const { readNow, getNowMs, timeZone, addManualEvent, showToast } = useStoreApi().getState();
  const today = useAppStore(state => state.today);
  const [eventId] = useState(createUuid);
  const [openedAt] = useState(() => createNow(getNowMs(), timeZone));
  const [schema] = useState(() => createNewEventFormSchema(readNow));

  const initialTask = tasks.length === 1 ? tasks[0] : findById(tasks, initialTaskId);
  const form = useZodForm(schema, getNewEventDefaults(initialTask, initialDate, openedAt));
  const { errors, isDirty, submitCount } = form.formState;
  const { discardDialog, leaveWithoutPrompt } = useDiscardGuard(isDirty);
  const [taskId, date, startTime] = useWatch({
    control: form.control,
    name: ['taskId', 'date', 'startTime'],
  });
  const task = findById(tasks, taskId);

  // The form can focus only text inputs, so a failed Save scrolls to the picker fields itself.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasPickerError = Boolean(errors.taskId ?? errors.date ?? errors.startTime);
  useEffect(() => {
    if (hasPickerError) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [hasPickerError, submitCount]);

  /** The start time and the duration follow the task and the date until the user changes them. */
  const selectTaskAndDate = (nextTask: Task | undefined, nextDate: LocalDate) => {
    const previousDefaults = getNewEventDefaults(task, date, openedAt);
    const nextDefaults = getNewEventDefaults(nextTask, nextDate, openedAt);
    for (const name of ['startTime', 'durationSec'] as const) {
      if (JSON.stringify(form.getValues(name)) === JSON.stringify(previousDefaults[name])) {
        form.setValue(name, nextDefaults[name]);
      }
    }
    form.setValue('date', nextDate, USER_EDIT);
    if (nextTask) {
      form.setValue('taskId', nextTask.id, USER_EDIT);
    }
    void form.trigger('startTime');
  };
  const selectStartTime = (time: TimeOfDay) => form.setValue('startTime', time, USER_EDIT);

  const handleSave = form.createSubmitHandler(({ taskId: selectedTaskId, ...fields }) => {
    addManualEvent(eventId, selectedTaskId, fields);
    showToast({ message: `Entry added to ${formatDiaryDate(fields.date, today)}` });
    leaveWithoutPrompt();
  });

  return (
    <StackScreen
      title="Add entry"
      backKind="close"
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <TaskSelectField
        tasks={tasks}
        selectedTask={task}
        error={errors.taskId?.message}
        onSelect={nextTask => selectTaskAndDate(nextTask, date)}
      />
      <View style={styles.row}>
        <DateTimeInput
          label="Date"
          mode="date"
          value={date}
          minimumDate={DATE_LIMITS.min}
          maximumDate={today}
          error={errors.date?.message}
          onChange={nextDate => selectTaskAndDate(task, nextDate)}
          style={[styles.field, { flexBasis: DATE_FIELD_WIDTH * fontScale }]}
        />
        <DateTimeInput
          label="Start time"
          mode="time"
          value={startTime}
          error={errors.startTime?.message}
          onChange={selectStartTime}
          style={[styles.field, { flexBasis: TIME_FIELD_WIDTH * fontScale }]}
        />
      </View>
      <EventDetailsFields form={form} />
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
