import { StyleSheet } from 'react-native';

import { formatDate } from '../../domain/format';
import {
  eventDetailsFormSchema,
  toEventDetailsFormValues,
} from '../../domain/forms/eventDetailsForm';
import type { PracticeEvent } from '../../domain/schemas';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTaskAppearance } from '../../hooks/useTask';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { StackScreen } from '../../ui/StackScreen';
import { SPACING } from '../../ui/theme/tokens';
import { useZodForm } from '../../ui/useZodForm';
import { EventDetailsFields } from '../shared/EventDetailsFields';

export function EditEventForm({ event }: { event: PracticeEvent }) {
  const navigation = useStackNavigation();
  const updateEvent = useAppStore(state => state.updateEvent);
  const deleteEvent = useAppStore(state => state.deleteEvent);
  const { color, icon } = useTaskAppearance(event.taskId);
  const { formatTimestamp } = useTimeFormat();
  const form = useZodForm(eventDetailsFormSchema, toEventDetailsFormValues(event));
  const { discardDialog, leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);

  // The change is part of leaving, which happens once: a late Save cannot undo a delete.
  const handleSave = form.createSubmitHandler(details =>
    leaveWithoutPrompt(() => {
      updateEvent(event, details);
      navigation.goBack();
    }),
  );
  const handleDelete = () =>
    leaveWithoutPrompt(() => {
      deleteEvent(event);
      navigation.goBack();
    });

  return (
    <StackScreen
      title="Edit entry"
      backKind="close"
      onBack={navigation.goBack}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <ListRow
        badge={{ color, icon }}
        title={event.taskName}
        subtitle={`${formatDate(event.date, 'long')} · ${formatTimestamp(event.startedAt)}`}
        style={styles.summary}
      />
      <EventDetailsFields form={form} />
      <Button variant="dangerText" icon="trash" label="Delete entry" onPress={handleDelete} />
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.xs },
});
