import { memo } from 'react';

import type { Task, TimerSession } from '../../domain/schemas';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { TickBox } from '../../ui/TickBox';
import { SessionClock } from '../shared/SessionClock';

interface PlannedTaskRowProps {
  task: Task;
  description: string;
  isDone: boolean;
  canStart: boolean;
  /** Absent for a future date. */
  onTick?: (taskId: string) => void;
  onOpenOptions: (taskId: string) => void;
}

const SESSION_LABELS = { running: 'Running', paused: 'Paused', finished: 'Finished' };

/** Memoised, so a tick renders only its own row. */
export const PlannedTaskRow = memo(function PlannedTaskRowContent({
  task,
  description,
  isDone,
  canStart,
  onTick,
  onOpenOptions,
}: PlannedTaskRowProps) {
  const navigation = useStackNavigation();
  const sessionState = useAppStore(({ data: { session } }) =>
    canStart && session?.taskId === task.id ? session.state : null,
  );
  const isNarrowScreen = useIsNarrowScreen();
  const sessionLabel = sessionState && SESSION_LABELS[sessionState];

  return (
    <ListRow
      badge={isNarrowScreen ? undefined : task}
      title={task.name}
      subtitle={
        sessionLabel ? (
          <AppText variant="captionStrong" color="primary">
            {`${sessionLabel} · `}
            <SessionClock variant="clockCaption" color="primary" />
          </AppText>
        ) : (
          description
        )
      }
      accessibleName={`${task.name}, ${sessionLabel ?? description}`}
      isHighlighted={sessionState !== null}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      longPress={{ label: 'More options', onPress: () => onOpenOptions(task.id) }}
      trailing={
        <>
          {canStart && <PlayPauseButton task={task} sessionState={sessionState} />}
          {onTick ? (
            <TickBox
              label={`${task.name} done`}
              color={task.color}
              isChecked={isDone}
              onPress={() => onTick(task.id)}
            />
          ) : (
            <IconButton
              variant="plain"
              icon="ellipsis"
              label={`Options for ${task.name}`}
              onPress={() => onOpenOptions(task.id)}
            />
          )}
        </>
      }
    />
  );
});

interface PlayPauseButtonProps {
  task: Task;
  /** Null unless the current session belongs to `task`. */
  sessionState: TimerSession['state'] | null;
}

function PlayPauseButton({ task, sessionState }: PlayPauseButtonProps) {
  const navigation = useStackNavigation();
  const { startTimer, pauseTimer, resumeTimer } = useStoreApi().getState();
  const appearance = { variant: 'tonal', iconSize: 16, isFilled: true } as const;
  const handleStart = () => {
    startTimer(task.id);
    navigation.navigate('Timer', { taskId: task.id });
  };

  if (sessionState === 'running') {
    return (
      <IconButton {...appearance} icon="pause" label={`Pause ${task.name}`} onPress={pauseTimer} />
    );
  }
  if (sessionState === 'paused') {
    return (
      <IconButton {...appearance} icon="play" label={`Resume ${task.name}`} onPress={resumeTimer} />
    );
  }
  return (
    <IconButton {...appearance} icon="play" label={`Start ${task.name}`} onPress={handleStart} />
  );
}
