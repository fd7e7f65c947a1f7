import { StyleSheet, View } from 'react-native';

import { formatDuration, formatPercent } from '../../domain/format';
import type { HistoryTask } from '../../domain/historyTasks';
import type { Statistics } from '../../domain/statistics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { CORNERS, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useCollapsedList } from './useCollapsedList';

const TITLE = 'Time by task';

interface TimeSplitCardProps {
  tasks: HistoryTask[];
  /** Of every task together. */
  statistics: Statistics;
}

/** Each task's share of the time in the range, largest first. */
export function TimeSplitCard({ tasks, statistics }: TimeSplitCardProps) {
  const { taskColors } = useTheme();
  const isLargeText = useIsLargeText();
  const shares = tasks
    .map(task => {
      const totalSec = statistics.totalsByTask.get(task.id)?.totalSec ?? 0;
      const fillStyle = { backgroundColor: taskColors[task.color].fill };
      return { task, totalSec, fillStyle, share: totalSec / statistics.totalSec };
    })
    .filter(({ totalSec }) => totalSec > 0)
    .sort((first, second) => second.totalSec - first.totalSec);
  const { visibleItems, toggleProps } = useCollapsedList(shares, TITLE);

  return (
    <Card style={styles.card}>
      <SectionTitle title={TITLE} />
      <View aria-hidden style={styles.bar}>
        {shares.map(({ task, totalSec, fillStyle }) => (
          <View key={task.id} style={[fillStyle, { flexGrow: totalSec }]} />
        ))}
      </View>
      {visibleItems.map(({ task, totalSec, fillStyle, share }) => (
        <View
          key={task.id}
          accessible
          role="group"
          aria-label={`${task.name}: ${formatDuration(totalSec)}, ${formatPercent(share)}`}
          style={!isLargeText && styles.row}
        >
          <View style={styles.nameGroup}>
            <View style={[styles.swatch, fillStyle]} />
            <AppText variant="captionStrong" style={styles.name}>
              {task.name}
            </AppText>
          </View>
          <AppText variant="caption" color="onSurfaceVariant">
            {`${formatDuration(totalSec)} · ${formatPercent(share)}`}
          </AppText>
        </View>
      ))}
      {toggleProps && <Button variant="link" {...toggleProps} style={styles.toggle} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: 6, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  nameGroup: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: CORNERS.pill },
  name: { flexShrink: 1 },
  toggle: { marginVertical: -SPACING.sm },
});
