import { StyleSheet, View } from 'react-native';

import { formatCount, formatWeekdays } from '../../domain/format';
import type { Task } from '../../domain/schemas';
import { listArchivedTasks } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/theme/tokens';

/** Without `scheduleId`, lists the archived tasks of all schedules. */
export function ArchivedTaskList({ scheduleId }: { scheduleId: string | undefined }) {
  const navigation = useStackNavigation();
  const tasks = useAppStore(state => state.data.tasks);
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const restoreTask = useAppStore(state => state.restoreTask);
  const showToast = useAppStore(state => state.showToast);
  const archivedTasks = listArchivedTasks(tasks).filter(
    task => scheduleId === undefined || task.scheduleId === scheduleId,
  );
  if (archivedTasks.length === 0) {
    return null;
  }

  const handleRestore = (task: Task) => {
    restoreTask(task.id);
    showToast({ message: `${task.name} restored` });
  };

  return (
    <View style={styles.list}>
      <SectionTitle title="Archived" detail={formatCount(archivedTasks.length, 'task')} />
      {archivedTasks.map(task => (
        <ListRow
          key={task.id}
          badge={{ icon: task.icon, color: 'slate' }}
          title={task.name}
          subtitle={formatWeekdays(task.weekdays, weekStart)}
          accessibleName={`${task.name}, archived`}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          trailing={
            <Button
              variant="link"
              label="Restore"
              accessibleName={`Restore ${task.name}`}
              onPress={() => handleRestore(task)}
            />
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.sm },
});
