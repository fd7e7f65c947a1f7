import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayEvents } from '../../domain/events';
import { appliesToTask, coversDate, isScheduledOn } from '../../domain/plannedDays';
import type { Task, TimerSession } from '../../domain/schemas';
import { findById } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { CORNERS, MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { SessionClock } from '../shared/SessionClock';

const SESSION_TEXTS: Record<TimerSession['state'], string> = {
  running: 'Timer running',
  paused: 'Timer paused',
  finished: 'Timer finished, not saved yet',
};

interface StripProps {
  icon: IconName;
  text: string;
  isHighlighted?: boolean;
  /** A link or a value at the end of the row. */
  children?: ReactNode;
}

function Strip({ icon, text, isHighlighted = false, children }: StripProps) {
  const { colors } = useTheme();
  const backgroundColor = isHighlighted ? colors.primaryContainer : colors.surfaceVariant;
  return (
    <View style={[styles.strip, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} size={18} color={isHighlighted ? 'primary' : 'onSurfaceVariant'} />
        <AppText variant="captionMedium" style={styles.text}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

function TodayStrip({ task }: { task: Task }) {
  const navigation = useStackNavigation();
  const { skipPeriods, eventsByMonth } = usePracticeData();
  const today = useAppStore(state => state.today);
  const addSkipPeriod = useAppStore(state => state.addSkipPeriod);
  const endSkipPeriod = useAppStore(state => state.endSkipPeriod);

  if (getDayEvents(eventsByMonth, today).some(event => event.taskId === task.id)) {
    return <Strip icon="circle-check" text="Done today" isHighlighted />;
  }
  if (!isScheduledOn(task, today)) {
    return null;
  }
  const skipsToday = skipPeriods.filter(
    period => appliesToTask(period, task.id) && coversDate(period, today),
  );
  if (skipsToday.some(period => period.taskId === null)) {
    return (
      <Strip icon="palm" text="On a break today">
        <Button variant="link" label="Days off" onPress={() => navigation.navigate('DaysOff')} />
      </Strip>
    );
  }
  const [taskSkip] = skipsToday;
  if (taskSkip) {
    return (
      <Strip icon="calendar-off" text="Skipped today">
        <Button variant="link" label="Undo skip" onPress={() => endSkipPeriod(taskSkip)} />
      </Strip>
    );
  }
  return (
    <Strip icon="sun" text="Planned for today">
      <Button
        variant="link"
        label="Skip today"
        onPress={() => addSkipPeriod({ taskId: task.id, fromDate: today, toDate: today })}
      />
    </Strip>
  );
}

/** One line on where the task stands now. It renders nothing on a day without plan or practice. */
export function TaskStatusStrip({ task }: { task: Task }) {
  const session = useAppStore(state => state.data.session);
  const schedule = useAppStore(state => findById(state.data.schedules, task.scheduleId));

  if (session?.taskId === task.id) {
    return (
      <Strip icon="timer" text={SESSION_TEXTS[session.state]} isHighlighted>
        <SessionClock variant="clockBody" color="primary" style={styles.clock} />
      </Strip>
    );
  }
  if (task.archived) {
    return <Strip icon="archive" text="Archived. It is off your plan until you restore it." />;
  }
  if (schedule && !schedule.active) {
    return <Strip icon="pause" text={`Not planned while “${schedule.name}” is paused.`} />;
  }
  return <TodayStrip task={task} />;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: CORNERS.control,
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
  clock: { paddingVertical: SPACING.sm },
});
