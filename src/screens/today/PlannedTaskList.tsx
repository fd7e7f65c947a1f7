import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayPlan } from '../../domain/dayPlan';
import { formatDate, formatDuration } from '../../domain/format';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { SectionTitle } from '../../ui/SectionTitle';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { useHaptics } from '../../ui/useHaptics';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { describePlannedTask } from './dayTexts';
import { PlannedTaskRow } from './PlannedTaskRow';
import { TaskDaySheet } from './TaskDaySheet';

export function PlannedTaskList({ dayPlan: { date, plannedTasks } }: { dayPlan: DayPlan }) {
  const navigation = useStackNavigation();
  const store = useStoreApi();
  const haptics = useHaptics();
  const today = useAppStore(state => state.today);
  const { formatTime } = useTimeFormat();
  const [sheetTaskId, setSheetTaskId] = useState<string | null>(null);
  const isLargeText = useIsLargeText();
  const isToday = date === today;
  const isFuture = date > today;

  const toggleTick = useCallback(
    (taskId: string) => {
      // For today the store reads the date itself, in case midnight has passed since this render.
      const result = store.getState().toggleTick(taskId, isToday ? undefined : date);
      haptics.trigger(result.outcome === 'ticked' ? 'success' : 'selection');
      if (result.outcome === 'hasEntries') {
        setSheetTaskId(taskId);
      } else if (result.outcome === 'ticked') {
        const { event } = result;
        store.getState().showToast({
          message: `${formatDuration(event.durationSec)} logged`,
          action: {
            label: 'Add note',
            onPress: () =>
              navigation.navigate('EventEditor', { date: event.date, eventId: event.id }),
          },
        });
      }
    },
    [date, haptics, isToday, navigation, store],
  );

  return (
    <View style={[styles.list, !isLargeText && styles.raised]}>
      <SectionTitle
        title={`${isToday ? 'Today' : formatDate(date, 'weekday')}’s practice`}
        action={
          isFuture
            ? undefined
            : { label: 'Add entry', onPress: () => navigation.navigate('EventEditor', { date }) }
        }
        style={styles.title}
      />
      {plannedTasks.map(plannedTask => (
        <PlannedTaskRow
          key={`${date} ${plannedTask.task.id}`}
          task={plannedTask.task}
          description={describePlannedTask(plannedTask, formatTime)}
          isDone={plannedTask.events.length > 0}
          canStart={isToday}
          onTick={isFuture ? undefined : toggleTick}
          onOpenOptions={setSheetTaskId}
        />
      ))}
      <TaskDaySheet
        date={date}
        plannedTask={plannedTasks.find(({ task }) => task.id === sheetTaskId)}
        onDismiss={() => setSheetTaskId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  // Offsets the free height that the title has around regular text.
  raised: { marginTop: -SPACING.sm },
  title: { alignContent: 'center', minHeight: MIN_TARGET_SIZE, marginBottom: -SPACING.sm },
});
