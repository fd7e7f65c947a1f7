import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import type { DayPlan } from '../../domain/dayPlan';
import { getDayPlan } from '../../domain/dayPlan';
import { formatDate, formatDateRange, formatDuration } from '../../domain/format';
import { coversDate } from '../../domain/plannedDays';
import type { PracticeEvent, SkipPeriod, Task } from '../../domain/schemas';
import { sumDurationSec } from '../../domain/summaries';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';

const ADD_ENTRY_HINT = 'Forgot to log it? Add it.';

interface DayOverviewProps {
  date: LocalDate;
  events: PracticeEvent[];
}

/** What precedes a day's events: its title, why it is a day off, and what is missing. */
export function DayOverview({ date, events }: DayOverviewProps) {
  const navigation = useStackNavigation();
  const data = usePracticeData();
  const today = useAppStore(state => state.today);
  const isFuture = date > today;
  const dayPlan = useMemo(() => getDayPlan(data, date), [data, date]);
  const dayOff = describeDayOff(dayPlan, data.skipPeriods, today);
  const hasEvents = events.length > 0;
  const missedTasks = date < today ? listMissedTasks(dayPlan) : [];
  const addAction = {
    label: 'Add entry',
    onPress: () => navigation.navigate('EventEditor', { date }),
  };
  const addMissedEntry = () =>
    navigation.navigate('EventEditor', { date, taskId: missedTasks[0]?.id });

  return (
    <View style={styles.overview}>
      <SectionTitle
        title={formatDate(date, 'weekdayDay')}
        detail={hasEvents ? formatDuration(sumDurationSec(events)) : undefined}
        action={isFuture ? undefined : addAction}
        style={styles.title}
      />
      {dayOff && (
        <ListRow
          {...dayOff}
          badge={{ icon: 'palm', color: 'sky' }}
          onPress={() => navigation.navigate('DaysOff')}
          style={styles.row}
        />
      )}
      {!hasEvents && (
        <ListRow
          badge={{ icon: isFuture ? 'calendar' : 'notebook-pen', color: 'slate' }}
          title={isFuture ? 'Still to come' : 'Nothing practised'}
          subtitle={describeEmptyDay(dayPlan, isFuture)}
          onPress={isFuture ? undefined : addMissedEntry}
          style={styles.row}
        />
      )}
      {hasEvents && missedTasks.length > 0 && (
        <ListRow
          badge={{ icon: 'notebook-pen', color: 'slate' }}
          title={`Missed: ${joinTaskNames(missedTasks)}`}
          subtitle={ADD_ENTRY_HINT}
          onPress={addMissedEntry}
          style={styles.row}
        />
      )}
    </View>
  );
}

function joinTaskNames(tasks: Task[]): string {
  return tasks.map(task => task.name).join(', ');
}

/** Omits deleted tasks, which take no new events. */
function listMissedTasks({ plannedTasks }: DayPlan): Task[] {
  return plannedTasks
    .filter(({ task, events }) => events.length === 0 && task.deletedAt === null)
    .map(({ task }) => task);
}

function describeDayOff(
  { date, skippedTasks }: DayPlan,
  skipPeriods: SkipPeriod[],
  today: LocalDate,
) {
  const breakPeriod = skipPeriods.find(
    skipPeriod => skipPeriod.taskId === null && coversDate(skipPeriod, date),
  );
  if (breakPeriod) {
    const { fromDate, toDate } = breakPeriod;
    return {
      title: fromDate === toDate ? 'Day off' : 'On a break',
      subtitle: `${formatDateRange(fromDate, toDate, today)} · Keeps your streak`,
    };
  }
  if (skippedTasks.length > 0) {
    return {
      title: `Skipped: ${joinTaskNames(skippedTasks)}`,
      subtitle: 'Keeps your streak',
    };
  }
  return null;
}

function describeEmptyDay({ plannedTasks }: DayPlan, isFuture: boolean): string {
  if (plannedTasks.length > 0) {
    return `Planned: ${joinTaskNames(plannedTasks.map(({ task }) => task))}`;
  }
  return isFuture ? 'Nothing is planned for this day.' : ADD_ENTRY_HINT;
}

const styles = StyleSheet.create({
  overview: { marginTop: SPACING.xs },
  title: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
  row: { marginBottom: SPACING.sm },
});
