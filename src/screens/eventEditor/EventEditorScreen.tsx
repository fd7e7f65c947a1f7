import { useState } from 'react';

import { findEvent } from '../../domain/events';
import { listActiveTasks, listArchivedTasks } from '../../domain/tasks';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { Placeholder } from '../../ui/Placeholder';
import { StackScreen } from '../../ui/StackScreen';
import { EditEventForm } from './EditEventForm';
import { NewEventForm } from './NewEventForm';

export function EventEditorScreen({ navigation, route }: StackScreenProps<'EventEditor'>) {
  const { date, eventId, taskId } = route.params;
  const store = useStoreApi();
  const tasks = useAppStore(state => state.data.tasks);
  // Read once, so that the form stays on screen while it slides away after a delete.
  const [event] = useState(() =>
    eventId === undefined
      ? undefined
      : findEvent(store.getState().data.eventsByMonth, date, eventId),
  );

  if (event) {
    return <EditEventForm event={event} />;
  }
  if (eventId !== undefined) {
    return (
      <StackScreen title="Edit entry" backKind="close" onBack={navigation.goBack}>
        <Placeholder icon="notebook-pen" title="This entry was deleted" />
      </StackScreen>
    );
  }

  const selectableTasks = [...listActiveTasks(tasks), ...listArchivedTasks(tasks)];
  if (selectableTasks.length === 0) {
    return (
      <StackScreen title="Add entry" backKind="close" onBack={navigation.goBack}>
        <Placeholder
          icon="calendar-plus"
          title="Add a task first"
          text="Every entry belongs to a task. Add what you practise, then log it here."
          action={{
            label: 'Add task',
            icon: 'plus',
            onPress: () => navigation.navigate('TaskEditor', {}),
          }}
        />
      </StackScreen>
    );
  }
  return <NewEventForm tasks={selectableTasks} initialDate={date} initialTaskId={taskId} />;
}
