import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTask } from '../../hooks/useTask';
import type { StackScreenProps } from '../../navigation/routes';
import { createUuid } from '../../store/createUuid';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FormInput } from '../../ui/FormInput';
import { IconButton } from '../../ui/IconButton';
import { StackScreen } from '../../ui/StackScreen';
import { SPACING } from '../../ui/theme/tokens';
import { AppearanceField } from './AppearanceField';
import { FieldRow } from './FieldRow';
import { MoreOptions } from './MoreOptions';
import { PlannedMinutesSuggestion } from './PlannedMinutesSuggestion';
import { ReminderField, ReminderNotice } from './ReminderField';
import { ScheduleField } from './ScheduleField';
import { ScrollTarget } from './ScrollTarget';
import { StartTimeField } from './StartTimeField';
import { TimerFields } from './TimerFields';
import { useTaskForm } from './useTaskForm';
import { WeekdaysField } from './WeekdaysField';

export function TaskEditorScreen({ navigation, route }: StackScreenProps<'TaskEditor'>) {
  const editedTask = useTask(route.params.taskId);
  const saveTask = useAppStore(state => state.saveTask);
  const deleteTask = useAppStore(state => state.deleteTask);
  const [taskId] = useState(() => editedTask?.id ?? createUuid());
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useTaskForm(editedTask, route.params.scheduleId);
  const { discardDialog, leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);

  const scrollToOffset = (y: number) => scrollRef.current?.scrollTo({ y });
  const handleSave = form.createSubmitHandler(({ scheduleId, fields }) => {
    saveTask(taskId, scheduleId, fields);
    leaveWithoutPrompt();
  });
  const handleDelete = () => {
    setIsDeleteVisible(false);
    deleteTask(taskId);
    // The screen below is the deleted task's detail.
    leaveWithoutPrompt(() => navigation.popToTop());
  };

  return (
    <StackScreen
      title={editedTask ? 'Edit task' : 'New task'}
      backKind="close"
      onBack={() => navigation.goBack()}
      actions={
        editedTask && (
          <IconButton
            variant="plain"
            icon="trash"
            color="error"
            label="Delete task"
            onPress={() => setIsDeleteVisible(true)}
          />
        )
      }
      scrollRef={scrollRef}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <View style={styles.nameRow}>
        <AppearanceField form={form} />
        <FormInput
          form={form}
          name="name"
          label="Name"
          placeholder="e.g. Guitar"
          style={styles.name}
        />
      </View>
      <ScrollTarget form={form} name="weekdays" onScrollRequest={scrollToOffset}>
        <WeekdaysField form={form} />
      </ScrollTarget>
      <ScrollTarget form={form} name="startTime" onScrollRequest={scrollToOffset}>
        <FieldRow minWidths={[130, 130]}>
          <ScheduleField form={form} />
          <StartTimeField form={form} />
        </FieldRow>
      </ScrollTarget>
      <TimerFields form={form} />
      <FieldRow minWidths={[92, 186]}>
        <FormInput
          form={form}
          name="plannedMinutes"
          label="Planned"
          accessibleName="Planned minutes"
          suffix="min"
          isNumeric
        />
        <ReminderField form={form} />
      </FieldRow>
      <PlannedMinutesSuggestion form={form} />
      <ReminderNotice form={form} />
      <MoreOptions form={form} />
      {editedTask && (
        <ConfirmDialog
          isVisible={isDeleteVisible}
          onDismiss={() => setIsDeleteVisible(false)}
          title={`Delete “${editedTask.name}”?`}
          message="It leaves your week. Its past entries stay in your history."
          confirmLabel="Delete"
          isDestructive
          onConfirm={handleDelete}
        />
      )}
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  name: { flex: 1 },
});
