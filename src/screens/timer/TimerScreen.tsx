import { useState } from 'react';

import type { TimerSession } from '../../domain/schemas';
import { useAppStore } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import type { StackScreenProps } from '../../navigation/routes';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FinishedTimer } from './FinishedTimer';
import { FinishSheet } from './FinishSheet';
import { IdleTimer } from './IdleTimer';
import { IntervalTimer } from './IntervalTimer';
import { PlainTimer } from './PlainTimer';
import { useDisplayedSession } from './useDisplayedSession';

export function TimerScreen({ route, navigation }: StackScreenProps<'Timer'>) {
  const requestedTask = useTask(route.params.taskId);
  const { session, nextTask, isCleared } = useDisplayedSession(requestedTask);
  const stopTimer = useAppStore(state => state.stopTimer);
  const [hasOpenedIdle] = useState(session === null);

  if (!session) {
    return requestedTask && <IdleTimer task={requestedTask} />;
  }
  const isFinished = session.state === 'finished';
  return (
    <>
      <SessionTimer session={session} />
      {/* Stop and Pause appear where Start was. */}
      {hasOpenedIdle && <DoubleTapGuard />}
      <FinishSheet session={session} isVisible={isFinished && !isCleared} />
      <ConfirmDialog
        isVisible={nextTask !== undefined && !isFinished && !isCleared}
        title={`Stop ${session.taskName} first?`}
        message={`You can save it before ${nextTask?.name} starts.`}
        confirmLabel="Stop and switch"
        cancelLabel="Keep this timer"
        onConfirm={stopTimer}
        onDismiss={() => navigation.setParams({ taskId: undefined })}
      />
    </>
  );
}

function SessionTimer({ session }: { session: TimerSession }) {
  if (session.state === 'finished') {
    return <FinishedTimer session={session} />;
  }
  return session.interval ? (
    <IntervalTimer session={session} config={session.interval} />
  ) : (
    <PlainTimer session={session} />
  );
}
