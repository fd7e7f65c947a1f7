import { StyleSheet, View } from 'react-native';

import type { DayPlan } from '../../domain/dayPlan';
import { appliesToTask, coversDate } from '../../domain/plannedDays';
import { useAppStore } from '../../hooks/useAppStore';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/theme/tokens';
import { SkipPeriodRow } from '../shared/SkipPeriodRow';

/** The skip periods that excuse a task on this day. */
export function SkippedTaskList({ dayPlan: { date, skippedTasks } }: { dayPlan: DayPlan }) {
  const skipPeriods = useAppStore(state => state.data.skipPeriods).filter(
    period => coversDate(period, date) && skippedTasks.some(task => appliesToTask(period, task.id)),
  );
  if (skipPeriods.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <SectionTitle title="Time off" />
      {skipPeriods.map(skipPeriod => (
        <SkipPeriodRow key={skipPeriod.id} skipPeriod={skipPeriod} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.xs },
});
