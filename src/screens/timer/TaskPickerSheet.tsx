import { View } from 'react-native';

import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { getDayPlan } from '../../domain/dayPlan';
import { formatCount, formatDuration } from '../../domain/format';
import type { Task } from '../../domain/schemas';
import { getIntervalConfig, listActiveTasks } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { Placeholder } from '../../ui/Placeholder';
import { Sheet } from '../../ui/Sheet';

interface TaskListProps {
  onSelectTask: (taskId: string) => void;
  onAddTask: () => void;
}

interface TaskPickerSheetProps extends TaskListProps {
  isVisible: boolean;
  onDismiss: () => void;
}

/** Offers every active task for timing, with today's unfinished ones first. */
export function TaskPickerSheet({ isVisible, onDismiss, ...listProps }: TaskPickerSheetProps) {
  return (
    <Sheet isVisible={isVisible} onDismiss={onDismiss} title="Start a timer">
      <TaskList {...listProps} />
    </Sheet>
  );
}

function formatTaskLength(task: Task): string {
  const durationText = formatDuration(task.plannedMinutes * SECONDS_PER_MINUTE);
  const config = getIntervalConfig(task);
  return config ? `${durationText} · ${formatCount(config.rounds, 'round')}` : durationText;
}

function TaskList({ onSelectTask, onAddTask }: TaskListProps) {
  const data = usePracticeData();
  const today = useAppStore(state => state.today);
  const activeTasks = listActiveTasks(data.tasks);
  if (activeTasks.length === 0) {
    return (
      <Placeholder
        isCompact
        icon="timer"
        title="Nothing to time yet"
        text="Add something you want to practise, and start its timer from here."
        action={{ label: 'Add task', onPress: onAddTask }}
      />
    );
  }

  const unfinishedTasks = getDayPlan(data, today)
    .plannedTasks.filter(({ events }) => events.length === 0)
    .map(({ task }) => task);
  const sections = [
    { title: 'Still to do today', tasks: unfinishedTasks },
    {
      title: unfinishedTasks.length > 0 ? 'Other tasks' : 'Your tasks',
      tasks: activeTasks.filter(task => !unfinishedTasks.includes(task)),
    },
  ];

  return sections
    .filter(({ tasks }) => tasks.length > 0)
    .map(({ title, tasks }) => (
      <View key={title}>
        <AppText variant="label" isHeader>
          {title}
        </AppText>
        {tasks.map(task => (
          <ListRow
            key={task.id}
            isGrouped
            badge={task}
            title={task.name}
            subtitle={formatTaskLength(task)}
            onPress={() => onSelectTask(task.id)}
          />
        ))}
      </View>
    ));
}
