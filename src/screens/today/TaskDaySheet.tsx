import type { LocalDate } from '../../domain/dates';
import type { PlannedTask } from '../../domain/dayPlan';
import { formatDuration, formatDate } from '../../domain/format';
import { useAppStore } from '../../hooks/useAppStore';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { SheetOption } from '../../ui/OptionSheet';
import { OptionSheet } from '../../ui/OptionSheet';

interface TaskDaySheetProps {
  date: LocalDate;
  /** Undefined closes the sheet. */
  plannedTask: PlannedTask | undefined;
  onDismiss: () => void;
}

/** One task on one date: its entries, and what can be done with it. */
export function TaskDaySheet({ date, plannedTask, onDismiss }: TaskDaySheetProps) {
  const navigation = useStackNavigation();
  const today = useAppStore(state => state.today);
  const addSkipPeriod = useAppStore(state => state.addSkipPeriod);
  const { formatTimestamp } = useTimeFormat();

  function listOptions({ task, events }: PlannedTask): SheetOption[] {
    const options = events.map((event): SheetOption => ({
      key: event.id,
      icon: event.source === 'timer' ? 'timer' : 'check',
      label: `${formatDuration(event.durationSec)} at ${formatTimestamp(event.startedAt)}`,
      description: 'Edit or delete this entry',
      onPress: () => navigation.navigate('EventEditor', { date, eventId: event.id }),
    }));
    if (date <= today) {
      options.push({
        icon: 'plus',
        label: events.length > 0 ? 'Add another entry' : 'Add entry',
        onPress: () => navigation.navigate('EventEditor', { date, taskId: task.id }),
      });
    }
    if (events.length === 0) {
      options.push({
        icon: 'palm',
        label: date === today ? 'Skip today' : 'Skip this day',
        description: 'Keeps your streak and silences the reminder',
        onPress: () => addSkipPeriod({ taskId: task.id, fromDate: date, toDate: date }),
      });
    }
    return options;
  }

  return (
    <OptionSheet
      isVisible={plannedTask !== undefined}
      onDismiss={onDismiss}
      badge={plannedTask?.task}
      title={plannedTask?.task.name}
      subtitle={formatDate(date, 'weekdayDayMonth')}
      options={plannedTask ? listOptions(plannedTask) : []}
    />
  );
}
