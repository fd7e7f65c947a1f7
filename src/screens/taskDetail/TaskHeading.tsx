import { StyleSheet, View } from 'react-native';

import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatCount, formatDuration, formatWeekdays } from '../../domain/format';
import type { HistoryTask } from '../../domain/historyTasks';
import type { Task } from '../../domain/schemas';
import { getIntervalConfig } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AppText } from '../../ui/AppText';
import { TaskBadge } from '../../ui/TaskBadge';
import { SPACING } from '../../ui/theme/tokens';

/** A longer name is set in a smaller size. */
const MAX_TITLE_LENGTH = 24;

function PlanSummary({ task }: { task: Task }) {
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const { formatTime } = useTimeFormat();
  const interval = getIntervalConfig(task);
  const planParts = [
    formatWeekdays(task.weekdays, weekStart),
    task.startTime && formatTime(task.startTime),
    formatDuration(task.plannedMinutes * SECONDS_PER_MINUTE),
    interval && formatCount(interval.rounds, 'round'),
  ];
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {planParts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

interface TaskHeadingProps {
  historyTask: HistoryTask;
  /** Undefined for a deleted task, which has no plan. */
  task: Task | undefined;
}

export function TaskHeading({ historyTask: { name, color, icon }, task }: TaskHeadingProps) {
  return (
    <View style={styles.row}>
      <TaskBadge color={color} icon={icon} size={56} />
      <View style={styles.text}>
        <AppText
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          isHeader
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </AppText>
        {task ? (
          <PlanSummary task={task} />
        ) : (
          <AppText variant="caption" color="onSurfaceVariant">
            Deleted task. Its entries stay in your history.
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
