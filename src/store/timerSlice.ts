import type { EventDetails } from '../domain/events';
import { insertEvents } from '../domain/events';
import { clamp, LIMITS } from '../domain/limits';
import type { TimerSession } from '../domain/schemas';
import { findById } from '../domain/tasks';
import {
  createSession,
  createSessionEvent,
  finishSession,
  finishSessionIfEnded,
  getPracticeSec,
  MIN_SESSION_SEC,
  pauseSession,
  resumeSession,
  skipPhase,
} from '../domain/timer';
import { createUuid } from './createUuid';
import type { SliceContext } from './storeTypes';

/** Each action does nothing when it does not apply to the current session. */
export interface TimerSlice {
  /** Applies only when there is no session: one timer runs at a time. */
  startTimer: (taskId: string) => void;
  pauseTimer: () => void;
  resumeTimer: () => void;
  stopTimer: () => void;
  finishTimerIfEnded: () => void;
  skipTimerPhase: () => void;
  toggleTimerMute: () => void;
  addTimerRepetitions: (increment: number) => void;
  /** Adds the event and clears the finished session in one batch. */
  saveSession: (details: EventDetails) => void;
  discardSession: () => void;
}

type SessionTransition = (session: TimerSession, nowMs: number) => TimerSession;

export function createTimerSlice({ get }: SliceContext): TimerSlice {
  function applyTransition(transition: SessionTransition): void {
    const { session } = get().data;
    if (!session) {
      return;
    }
    const { nowMs } = get().readNow();
    // The last round can end while no JS runs, so that is settled before any transition.
    const nextSession = transition(finishSessionIfEnded(session, nowMs), nowMs);
    if (nextSession === session) {
      return;
    }
    if (nextSession.state === 'finished' && getPracticeSec(nextSession, nowMs) < MIN_SESSION_SEC) {
      get().discardSession();
      get().showToast({ message: `Under ${MIN_SESSION_SEC} seconds, so nothing was saved` });
    } else {
      get().commit({ session: nextSession });
    }
  }

  return {
    startTimer(taskId) {
      const { session, tasks } = get().data;
      const task = findById(tasks, taskId);
      if (task && !session) {
        get().commit({ session: createSession(createUuid(), task, get().readNow()) });
        void get().requestNotificationPermission();
      }
    },

    pauseTimer: () => applyTransition(pauseSession),
    resumeTimer: () => applyTransition(resumeSession),
    stopTimer: () => applyTransition(finishSession),
    finishTimerIfEnded: () => applyTransition(finishSessionIfEnded),
    skipTimerPhase: () => applyTransition(skipPhase),
    toggleTimerMute: () => applyTransition(session => ({ ...session, muted: !session.muted })),

    addTimerRepetitions(increment) {
      applyTransition(session => ({
        ...session,
        repetitions: clamp(session.repetitions + increment, LIMITS.repetitions),
      }));
    },

    saveSession(details) {
      const { session, eventsByMonth } = get().data;
      if (session?.state === 'finished') {
        const event = createSessionEvent(session, details);
        get().commit({ session: null, eventsByMonth: insertEvents(eventsByMonth, [event]) });
      }
    },

    discardSession() {
      get().commit({ session: null });
    },
  };
}
