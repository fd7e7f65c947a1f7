import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryTask } from '../../domain/historyTasks';
import type { Task } from '../../domain/schemas';
import { calculateTaskHistory } from '../../domain/taskHistory';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { SectionTitle } from '../../ui/SectionTitle';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { HeatMapCard } from './HeatMapCard';
import { MilestoneCard } from './MilestoneCard';
import { TaskFigures } from './TaskFigures';
import { TaskHeading } from './TaskHeading';
import { TaskStatusStrip } from './TaskStatusStrip';

interface TaskOverviewProps {
  historyTask: HistoryTask;
  /** Undefined for a deleted task, which is read-only. */
  task: Task | undefined;
}

/** Everything above the diary's entries. Loading another page does not re-render it. */
export const TaskOverview = memo(function TaskOverviewContent({
  historyTask,
  task,
}: TaskOverviewProps) {
  const navigation = useStackNavigation();
  const color = useTheme().taskColors[historyTask.color].fill;
  const data = usePracticeData();
  const today = useAppStore(state => state.today);
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const taskId = historyTask.id;
  const history = useMemo(
    () => calculateTaskHistory(data, { taskId, today, weekStart }),
    [data, taskId, today, weekStart],
  );
  const addEntryAction = {
    label: 'Add entry',
    onPress: () => navigation.navigate('EventEditor', { date: today, taskId }),
  };

  return (
    <View style={styles.overview}>
      <TaskHeading historyTask={historyTask} task={task} />
      {task && <TaskStatusStrip task={task} />}
      <TaskFigures history={history} />
      <HeatMapCard heatMap={history.heatMap} color={color} />
      {task && (
        <MilestoneCard
          milestone={history.nextMilestone}
          masterySec={historyTask.masterySec}
          hasPriorHours={task.priorHours > 0}
          color={color}
        />
      )}
      <SectionTitle
        title="Diary"
        action={task && !task.archived ? addEntryAction : undefined}
        style={styles.diaryTitle}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  diaryTitle: { alignContent: 'center', minHeight: MIN_TARGET_SIZE, marginTop: -SPACING.sm },
});
