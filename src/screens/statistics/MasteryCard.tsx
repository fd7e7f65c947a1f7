import { StyleSheet, View } from 'react-native';

import { formatInteger, formatPractisedHours } from '../../domain/format';
import type { HistoryTask } from '../../domain/historyTasks';
import { getMasteryProgress, MASTERY_HOURS } from '../../domain/milestones';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PressableScale } from '../../ui/PressableScale';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionTitle } from '../../ui/SectionTitle';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { formatMasteryPercent } from './statisticsText';
import { useCollapsedList } from './useCollapsedList';

const TITLE = `Toward ${formatInteger(MASTERY_HOURS)} h`;

function MasteryRow({ task }: { task: HistoryTask }) {
  const navigation = useStackNavigation();
  const { taskColors } = useTheme();
  const isLargeText = useIsLargeText();
  const progress = getMasteryProgress(task.masterySec);
  const hours = formatPractisedHours(task.masterySec);
  const percent = formatMasteryPercent(progress);
  return (
    <PressableScale
      role="button"
      label={`${task.name}, ${hours}, ${percent} of ${formatInteger(MASTERY_HOURS)} hours`}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      pressedScale={0.98}
      style={styles.row}
    >
      <View style={!isLargeText && styles.textRow}>
        <AppText variant="captionStrong" style={styles.name}>
          {task.name}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">{`${hours} · ${percent}`}</AppText>
      </View>
      <ProgressBar label={null} progress={progress} color={taskColors[task.color].fill} />
    </PressableScale>
  );
}

/** All-time hours per task, whatever the range is. A row opens the task. */
export function MasteryCard({ tasks }: { tasks: HistoryTask[] }) {
  const rankedTasks = [...tasks].sort((first, second) => second.masterySec - first.masterySec);
  const { visibleItems, toggleProps } = useCollapsedList(rankedTasks, TITLE);
  return (
    <Card style={styles.card}>
      <SectionTitle title={TITLE} hint="All time" style={styles.title} />
      {visibleItems.map(task => (
        <MasteryRow key={task.id} task={task} />
      ))}
      {toggleProps && <Button variant="link" {...toggleProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  title: { marginBottom: SPACING.xs },
  row: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: 6, paddingVertical: 6 },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
