import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getWeekday } from '../../domain/dates';
import { formatWeekday } from '../../domain/format';
import type { Task } from '../../domain/schemas';
import { getWeekdayPlan, getWeekPlan } from '../../domain/weekPlan';
import { useAppStore } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { SPACING } from '../../ui/theme/tokens';
import { WeekdayColumn } from './WeekdayColumn';
import { WeekdayTaskList } from './WeekdayTaskList';

/** Seven columns of `tasks`, with the selected weekday listed in full below them. */
export function WeekView({ tasks }: { tasks: Task[] }) {
  const navigation = useStackNavigation();
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const currentWeekday = useAppStore(state => getWeekday(state.today));
  const removeTaskWeekday = useAppStore(state => state.removeTaskWeekday);
  const archiveTask = useAppStore(state => state.archiveTask);
  // Null follows the current weekday, also across midnight.
  const [pickedWeekday, setPickedWeekday] = useState<number | null>(null);
  const [archiveRequest, setArchiveRequest] = useState<{ task: Task; weekday: number }>();
  const selectedWeekday = pickedWeekday ?? currentWeekday;

  const openTask = (task: Task) => navigation.navigate('TaskDetail', { taskId: task.id });
  const removeFromWeekday = (task: Task, weekday: number) => {
    if (task.weekdays.some(taskWeekday => taskWeekday !== weekday)) {
      removeTaskWeekday(task.id, weekday);
    } else {
      setArchiveRequest({ task, weekday });
    }
  };
  const confirmArchive = () => {
    setArchiveRequest(undefined);
    if (archiveRequest) {
      archiveTask(archiveRequest.task.id);
    }
  };

  return (
    <>
      <Card padding="none" style={styles.columns}>
        {getWeekPlan(tasks, weekStart).map(plan => (
          <WeekdayColumn
            key={plan.weekday}
            plan={plan}
            isToday={plan.weekday === currentWeekday}
            isSelected={plan.weekday === selectedWeekday}
            onSelect={() => setPickedWeekday(plan.weekday)}
            onOpenTask={openTask}
            onRemoveTask={task => removeFromWeekday(task, plan.weekday)}
          />
        ))}
      </Card>
      <WeekdayTaskList
        plan={getWeekdayPlan(tasks, selectedWeekday)}
        onOpenTask={openTask}
        onRemoveTask={task => removeFromWeekday(task, selectedWeekday)}
      />
      <ConfirmDialog
        isVisible={archiveRequest !== undefined}
        onDismiss={() => setArchiveRequest(undefined)}
        title={archiveRequest ? `Archive “${archiveRequest.task.name}”?` : ''}
        message={
          archiveRequest &&
          `${formatWeekday(archiveRequest.weekday, 'long')} is its only day. Its history stays, and you can restore it later.`
        }
        confirmLabel="Archive"
        onConfirm={confirmArchive}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
