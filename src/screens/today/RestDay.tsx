import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { addDays } from '../../domain/dates';
import { findNextDayPlan } from '../../domain/dayPlan';
import { formatDate } from '../../domain/format';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/theme/tokens';
import { describePlannedTask } from './dayTexts';

/** A day with nothing planned: the way to the Schedule, and the next planned day. */
export function RestDay({ date }: { date: LocalDate }) {
  const navigation = useStackNavigation();
  const today = useAppStore(state => state.today);
  const data = usePracticeData();
  const { formatTime } = useTimeFormat();
  const isToday = date === today;
  const nextPlan = useMemo(
    () => (isToday ? findNextDayPlan(data, today) : null),
    [data, isToday, today],
  );

  return (
    <>
      <View style={styles.message}>
        <AppText variant="heading" align="center" isHeader>
          {isToday ? 'No tasks for today' : 'No tasks on this day'}
        </AppText>
        <View style={styles.actions}>
          <Button
            label="Go to Schedule"
            onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' })}
          />
          {date <= today && (
            <Button
              variant="outlined"
              label="Add entry"
              onPress={() => navigation.navigate('EventEditor', { date })}
            />
          )}
        </View>
      </View>
      {nextPlan && (
        <View style={styles.list}>
          <SectionTitle
            title="Up next"
            detail={
              nextPlan.date === addDays(today, 1)
                ? 'Tomorrow'
                : formatDate(nextPlan.date, 'weekdayDayMonth')
            }
          />
          {nextPlan.plannedTasks.map(plannedTask => (
            <ListRow
              key={plannedTask.task.id}
              badge={plannedTask.task}
              title={plannedTask.task.name}
              subtitle={describePlannedTask(plannedTask, formatTime)}
              onPress={() => navigation.navigate('TaskDetail', { taskId: plannedTask.task.id })}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  list: { gap: SPACING.sm },
});
