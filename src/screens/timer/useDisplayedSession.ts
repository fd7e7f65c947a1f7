import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { findEvent } from '../../domain/events';
import type { Task, TimerSession } from '../../domain/schemas';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../navigation/useStackNavigation';

interface DisplayedSession {
  /** A cleared session is kept, so the screen does not show its idle state while it closes. */
  session: TimerSession | null;
  /** True once `session` has been saved or discarded. */
  isCleared: boolean;
  /** `requestedTask`, while it waits for the session of another task to end. */
  nextTask: Task | undefined;
}

/** When the session is cleared, this starts `nextTask` or, without one, closes the screen. */
export function useDisplayedSession(requestedTask: Task | undefined): DisplayedSession {
  const store = useStoreApi();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const storedSession = useAppStore(state => state.data.session);
  const [previousSession, setPreviousSession] = useState(storedSession);
  if (storedSession && storedSession !== previousSession) {
    setPreviousSession(storedSession);
  }

  const session = storedSession ?? previousSession;
  const nextTask = session && session.taskId !== requestedTask?.id ? requestedTask : undefined;
  const isIdle = !session && requestedTask !== undefined;
  const hasNothingToShow = !storedSession && !isIdle;

  useEffect(() => {
    if (!hasNothingToShow || !isFocused) {
      return;
    }
    const { data, startTimer } = store.getState();
    const savedEvent = session && findEvent(data.eventsByMonth, session.date, session.id);
    if (nextTask) {
      startTimer(nextTask.id);
    } else if (savedEvent) {
      navigation.popTo('Tabs', { screen: 'Today' });
    } else {
      navigation.goBack();
    }
  }, [hasNothingToShow, isFocused, navigation, nextTask, session, store]);

  return { session, isCleared: session !== storedSession, nextTask };
}
