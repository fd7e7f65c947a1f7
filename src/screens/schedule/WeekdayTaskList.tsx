import { StyleSheet, View } from 'react-native';

import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatDuration, formatWeekday, formatWeekdays } from '../../domain/format';
import type { Task } from '../../domain/schemas';
import type { WeekdayPlan } from '../../domain/weekPlan';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/theme/tokens';

interface WeekdayTaskListProps {
  plan: WeekdayPlan;
  onOpenTask: (task: Task) => void;
  onRemoveTask: (task: Task) => void;
}

export function WeekdayTaskList({ plan, onOpenTask, onRemoveTask }: WeekdayTaskListProps) {
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const { formatTime } = useTimeFormat();
  const isDurationInline = !useIsNarrowScreen();
  const weekdayName = formatWeekday(plan.weekday, 'long');
  const isRestDay = plan.tasks.length === 0;

  const formatDetails = ({ startTime, weekdays, plannedMinutes }: Task) => {
    const days = formatWeekdays(weekdays, weekStart);
    const timing = startTime === null ? days : `${formatTime(startTime)} · ${days}`;
    const duration = formatDuration(plannedMinutes * SECONDS_PER_MINUTE);
    return isDurationInline
      ? { subtitle: timing, value: duration }
      : { subtitle: `${timing} · ${duration}` };
  };

  return (
    <View style={styles.list}>
      <SectionTitle
        title={weekdayName}
        hint={isRestDay ? undefined : 'Hold a task to remove it from a day'}
        style={styles.title}
      />
      {isRestDay && (
        <ListRow
          badge={{ icon: 'coffee', color: 'slate' }}
          title="Rest day"
          subtitle="It never breaks your streak"
        />
      )}
      {plan.tasks.map(task => (
        <ListRow
          key={task.id}
          badge={task}
          title={task.name}
          {...formatDetails(task)}
          onPress={() => onOpenTask(task)}
          longPress={{ label: `Remove from ${weekdayName}`, onPress: () => onRemoveTask(task) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  title: { marginBottom: SPACING.xs },
});
