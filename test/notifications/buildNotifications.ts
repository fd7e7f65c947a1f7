import { ONGOING_NOTIFICATION_ID } from '../../src/domain/notifications/notificationIds';
import type {
  OngoingNotification,
  ReminderTrigger,
  TimerTrigger,
} from '../../src/domain/notifications/notificationTypes';

/** Due one minute from now. */
export function buildReminderTrigger(overrides: Partial<ReminderTrigger> = {}): ReminderTrigger {
  return {
    kind: 'reminder',
    id: 'reminder-1',
    title: 'Guitar',
    body: 'Practice at 18:00 · 30 min',
    fireAtMs: Date.now() + 60_000,
    isExact: true,
    taskId: 'guitar',
    repeatsWeekly: false,
    ...overrides,
  };
}

/** Due one minute from now. */
export function buildTimerTrigger(overrides: Partial<TimerTrigger> = {}): TimerTrigger {
  return {
    kind: 'timerAlert',
    id: 'alert-1',
    title: 'Tabata',
    body: 'Rest · Round 1 of 3',
    fireAtMs: Date.now() + 60_000,
    isExact: true,
    sessionId: 'session-1',
    sound: 'work_end',
    vibrate: true,
    offersActions: true,
    timeoutMs: 10_000,
    ...overrides,
  };
}

export function buildOngoing(overrides: Partial<OngoingNotification> = {}): OngoingNotification {
  return {
    kind: 'ongoing',
    id: ONGOING_NOTIFICATION_ID,
    title: 'Tabata',
    body: 'Work · Round 1 of 3',
    sessionId: 'session-1',
    state: 'running',
    chronometer: { direction: 'down', baseMs: Date.now() + 20_000 },
    endsAtMs: Date.now() + 80_000,
    ...overrides,
  };
}
