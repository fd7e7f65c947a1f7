import { Pressable, StyleSheet, View } from 'react-native';

import { formatCount, formatWeekday } from '../../domain/format';
import type { Task } from '../../domain/schemas';
import type { WeekdayPlan } from '../../domain/weekPlan';
import { AppText } from '../../ui/AppText';
import { PressableScale } from '../../ui/PressableScale';
import { CORNERS, MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { COLUMN_TEXT_PROPS, TaskTile } from './TaskTile';

/** Keeps the selected weekday's full list within reach of the columns. */
const MAX_TILE_COUNT = 5;

interface WeekdayColumnProps {
  plan: WeekdayPlan;
  isToday: boolean;
  isSelected: boolean;
  onSelect: () => void;
  onOpenTask: (task: Task) => void;
  onRemoveTask: (task: Task) => void;
}

function formatColumnLabel({ weekday, tasks, plannedMinutes }: WeekdayPlan): string {
  const summary =
    tasks.length === 0
      ? 'rest day'
      : `${formatCount(tasks.length, 'task')}, ${formatCount(plannedMinutes, 'minute')}`;
  return `${formatWeekday(weekday, 'long')}, ${summary}`;
}

/** A press anywhere selects the weekday. Once it is selected, a press on a tile opens the task. */
export function WeekdayColumn({
  plan,
  isToday,
  isSelected,
  onSelect,
  onOpenTask,
  onRemoveTask,
}: WeekdayColumnProps) {
  const { colors } = useTheme();
  const { weekday, tasks, plannedMinutes } = plan;
  const overflowCount = tasks.length - MAX_TILE_COUNT;

  return (
    <View style={[styles.column, isSelected && { backgroundColor: colors.surfaceVariant }]}>
      <PressableScale
        role="radio"
        label={formatColumnLabel(plan)}
        aria-checked={isSelected}
        haptic="selection"
        onPress={onSelect}
        style={styles.header}
      >
        <AppText
          variant="label"
          color={isToday ? 'primary' : 'onSurfaceVariant'}
          {...COLUMN_TEXT_PROPS}
        >
          {formatWeekday(weekday, 'short')}
        </AppText>
        <AppText variant="micro" color="onSurfaceVariant" {...COLUMN_TEXT_PROPS}>
          {tasks.length === 0 ? 'Rest' : `${plannedMinutes}m`}
        </AppText>
      </PressableScale>
      {tasks.slice(0, MAX_TILE_COUNT).map(task => (
        <TaskTile
          key={task.id}
          task={task}
          weekday={weekday}
          onPress={isSelected ? () => onOpenTask(task) : onSelect}
          onRemove={() => onRemoveTask(task)}
        />
      ))}
      <Pressable accessible={false} tabIndex={-1} onPress={onSelect} style={styles.remainder}>
        {overflowCount > 0 && (
          <AppText
            variant="microStrong"
            color="onSurfaceVariant"
            style={styles.overflow}
            {...COLUMN_TEXT_PROPS}
          >
            {`+${overflowCount}`}
          </AppText>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, paddingHorizontal: 1.5, borderRadius: CORNERS.badge },
  header: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  remainder: { flexGrow: 1 },
  overflow: { paddingVertical: SPACING.xs },
});
