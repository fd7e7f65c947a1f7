import { formatCount } from '../../domain/format';
import { copyScheduleTasks, countScheduleTasks, createCopyName } from '../../domain/schedules';
import type { Schedule } from '../../domain/schemas';
import { useAppStore } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { SheetOption } from '../../ui/OptionSheet';
import { OptionSheet } from '../../ui/OptionSheet';
import { ScheduleNameDialog } from '../shared/ScheduleNameDialog';

export type ScheduleOverlay = 'menu' | 'create' | 'rename' | 'delete';

interface ScheduleMenuProps {
  overlay: ScheduleOverlay | null;
  onOverlayChange: (overlay: ScheduleOverlay | null) => void;
  /** The schedule that the actions apply to. Without it, the menu asks for one. */
  schedule: Schedule | undefined;
  onSelectSchedule: (scheduleId: string | undefined) => void;
}

function formatDeletionMessage(taskCount: number): string {
  return taskCount === 0
    ? 'This schedule has no tasks.'
    : `Its ${formatCount(taskCount, 'task')} will be deleted too. Past entries stay in your history.`;
}

/** The menu of the Schedule tab, and the dialogs that it opens. */
export function ScheduleMenu({
  overlay,
  onOverlayChange,
  schedule,
  onSelectSchedule,
}: ScheduleMenuProps) {
  const navigation = useStackNavigation();
  const schedules = useAppStore(state => state.data.schedules);
  const tasks = useAppStore(state => state.data.tasks);
  const addSchedule = useAppStore(state => state.addSchedule);
  const updateSchedule = useAppStore(state => state.updateSchedule);
  const deleteSchedule = useAppStore(state => state.deleteSchedule);
  const showToast = useAppStore(state => state.showToast);
  const closeOverlay = () => onOverlayChange(null);

  const formatSummary = ({ id, active }: Schedule) =>
    formatCount(countScheduleTasks(tasks, id), 'task') + (active ? '' : ' · paused');

  // An active copy would double the day's plan and its reminders.
  const addPausedCopy = ({ id, name }: Schedule) => {
    const copyName = createCopyName(schedules, name);
    onSelectSchedule(addSchedule(copyName, copyScheduleTasks(tasks, id), false));
    showToast({ message: 'Copy created. It is paused until you resume it.' });
  };

  const listActionOptions = (target: Schedule): SheetOption[] => [
    { label: 'Rename', icon: 'pencil', onPress: () => onOverlayChange('rename') },
    {
      label: target.active ? 'Pause' : 'Resume',
      description: target.active ? 'Keep it, but plan nothing from it' : 'Plan its tasks again',
      icon: target.active ? 'pause' : 'play',
      onPress: () => updateSchedule(target.id, { active: !target.active }),
    },
    { label: 'Duplicate', icon: 'copy', onPress: () => addPausedCopy(target) },
    {
      label: 'Delete',
      icon: 'trash',
      isDestructive: true,
      onPress: () => onOverlayChange('delete'),
    },
  ];

  const toScheduleOption = (target: Schedule): SheetOption => ({
    key: target.id,
    label: target.name,
    description: formatSummary(target),
    icon: target.active ? 'layers' : 'pause',
    onPress: () => {
      onSelectSchedule(target.id);
      onOverlayChange('menu');
    },
  });

  const generalOptions: SheetOption[] = [
    {
      label: 'New schedule',
      badge: { icon: 'plus', color: 'teal' },
      onPress: () => onOverlayChange('create'),
    },
    {
      label: 'Browse starter plans',
      badge: { icon: 'sparkles', color: 'teal' },
      onPress: () => navigation.navigate('StarterPlans', {}),
    },
    {
      label: 'Take a break',
      description: 'Days off keep your streak',
      badge: { icon: 'palm', color: 'teal' },
      onPress: () => navigation.navigate('DaysOff'),
    },
  ];
  const scheduleOptions = schedule ? listActionOptions(schedule) : schedules.map(toScheduleOption);
  const chooserHint =
    schedules.length > 0 ? 'Choose one to rename, pause, duplicate or delete' : undefined;

  return (
    <>
      <OptionSheet
        isVisible={overlay === 'menu'}
        onDismiss={closeOverlay}
        title={schedule?.name ?? 'Schedules'}
        subtitle={schedule ? formatSummary(schedule) : chooserHint}
        options={[...scheduleOptions, ...generalOptions]}
      />
      <ScheduleNameDialog
        isVisible={overlay === 'create'}
        onDismiss={closeOverlay}
        onSubmit={name => onSelectSchedule(addSchedule(name))}
      />
      {schedule && (
        <>
          <ScheduleNameDialog
            isVisible={overlay === 'rename'}
            currentName={schedule.name}
            onDismiss={closeOverlay}
            onSubmit={name => updateSchedule(schedule.id, { name })}
          />
          <ConfirmDialog
            isVisible={overlay === 'delete'}
            onDismiss={closeOverlay}
            title={`Delete “${schedule.name}”?`}
            message={formatDeletionMessage(countScheduleTasks(tasks, schedule.id))}
            confirmLabel="Delete"
            isDestructive
            onConfirm={() => {
              closeOverlay();
              deleteSchedule(schedule.id);
              onSelectSchedule(undefined);
            }}
          />
        </>
      )}
    </>
  );
}
