import type { TimerAction } from '../domain/notifications/notificationTypes';
import { findById } from '../domain/tasks';
import type { NotifierEvent } from '../services/Notifier';
import type { SliceContext } from './storeTypes';

export type NavigationRequest = { screen: 'TaskDetail'; taskId: string } | { screen: 'Timer' };

export interface NotificationEventSlice {
  /** The screen that a notification asked for. The navigator opens it and clears the request. */
  navigationRequest: NavigationRequest | null;
  clearNavigationRequest: () => void;
  /** Requires loaded data. Resolves when the write and the reconciliation have finished. */
  handleNotifierEvent: (event: NotifierEvent) => Promise<void>;
}

export function createNotificationEventSlice({ get, set }: SliceContext): NotificationEventSlice {
  function isCurrentSession(sessionId: string): boolean {
    return get().data.session?.id === sessionId;
  }

  function requestTimerScreen(sessionId: string): void {
    if (isCurrentSession(sessionId)) {
      set({ navigationRequest: { screen: 'Timer' } });
    }
  }

  function applyTimerAction(action: TimerAction, sessionId: string): void {
    const { pauseTimer, resumeTimer, stopTimer } = get();
    const transitions = { pause: pauseTimer, resume: resumeTimer, stop: stopTimer };
    if (isCurrentSession(sessionId)) {
      transitions[action]();
    }
    if (get().data.session?.state === 'finished') {
      requestTimerScreen(sessionId);
    }
  }

  function applyEvent(event: NotifierEvent): void {
    switch (event.type) {
      case 'timerAction':
        return applyTimerAction(event.action, event.sessionId);
      case 'timerPress':
        return requestTimerScreen(event.sessionId);
      case 'reminderPress':
        if (findById(get().data.tasks, event.taskId)?.deletedAt === null) {
          set({ navigationRequest: { screen: 'TaskDetail', taskId: event.taskId } });
        }
        return;
      case 'delivery':
        return get().finishTimerIfEnded();
    }
  }

  return {
    navigationRequest: null,
    clearNavigationRequest: () => set({ navigationRequest: null }),

    async handleNotifierEvent(event) {
      applyEvent(event);
      await get().reconcileNotifications();
      // Retries a failed write: a process without UI has no return to the foreground to do so.
      get().persist();
      await get().waitForWrites();
    },
  };
}
