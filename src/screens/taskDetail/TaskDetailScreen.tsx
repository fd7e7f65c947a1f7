import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { findHistoryTask } from '../../domain/historyTasks';
import type { Task } from '../../domain/schemas';
import { findById } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import type { StackScreenProps } from '../../navigation/routes';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Placeholder } from '../../ui/Placeholder';
import { StackScreen } from '../../ui/StackScreen';
import { TaskDiaryList } from './TaskDiaryList';
import { TaskOverview } from './TaskOverview';

function HeaderActions({ task }: { task: Task }) {
  const navigation = useStackNavigation();
  const archiveTask = useAppStore(state => state.archiveTask);
  return (
    <>
      {!task.archived && (
        <IconButton
          variant="plain"
          icon="archive"
          label="Archive"
          onPress={() => archiveTask(task.id)}
        />
      )}
      <IconButton
        variant="plain"
        icon="pencil"
        label="Edit"
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
      />
    </>
  );
}

function MainAction({ task }: { task: Task }) {
  const navigation = useStackNavigation();
  const hasSession = useAppStore(state => state.data.session?.taskId === task.id);
  const startTimer = useAppStore(state => state.startTimer);
  const restoreTask = useAppStore(state => state.restoreTask);
  const openTimer = () => navigation.navigate('Timer', { taskId: task.id });

  if (hasSession) {
    return <Button icon="timer" label="Open timer" onPress={openTimer} />;
  }
  if (task.archived) {
    return <Button icon="archive-restore" label="Restore" onPress={() => restoreTask(task.id)} />;
  }
  const handleStart = () => {
    // While another task's timer runs this does nothing, and the Timer screen asks what to do.
    startTimer(task.id);
    openTimer();
  };
  return <Button icon="play" label="Start" onPress={handleStart} />;
}

export function TaskDetailScreen({ navigation, route }: StackScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const data = usePracticeData();
  const historyTask = useMemo(() => findHistoryTask(data, taskId), [data, taskId]);
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);
  const goBack = () => navigation.goBack();

  if (!historyTask) {
    return (
      <StackScreen onBack={goBack} contentStyle={styles.missingContent}>
        <Placeholder
          icon="calendar-off"
          title="This task is no longer here"
          text="It was deleted, or an import replaced it."
          action={{
            label: 'Go to Today',
            onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
          }}
        />
      </StackScreen>
    );
  }

  const task = historyTask.isDeleted ? undefined : findById(data.tasks, taskId);
  return (
    <StackScreen
      title={isHeadingVisible ? undefined : historyTask.name}
      isTitleCompact
      onBack={goBack}
      isScrollable={false}
      actions={task && <HeaderActions task={task} />}
      footer={task && <MainAction task={task} />}
    >
      <TaskDiaryList
        key={taskId}
        taskId={taskId}
        header={<TaskOverview historyTask={historyTask} task={task} />}
        onHeadingVisibilityChange={setIsHeadingVisible}
        hasFooter={task !== undefined}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  missingContent: { justifyContent: 'center' },
});
