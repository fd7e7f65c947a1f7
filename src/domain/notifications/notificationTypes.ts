import type { AlertSound } from '../alertSounds';

export type NotificationPermission = 'notAsked' | 'granted' | 'denied';

export interface NotificationAccess {
  permission: NotificationPermission;
  /** Android's "Alarms & reminders" access. Always true on iOS. */
  canScheduleExact: boolean;
}

/** `title` and `body` are plain text. */
interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

interface TriggerBase extends NotificationContent {
  fireAtMs: number;
  /** An inexact trigger needs no exact-alarm access, and Android may deliver it late. */
  isExact: boolean;
}

export interface ReminderTrigger extends TriggerBase {
  kind: 'reminder';
  taskId: string;
  /** When true, `fireAtMs` is the first occurrence. */
  repeatsWeekly: boolean;
}

export interface TimerTrigger extends TriggerBase {
  kind: 'timerAlert';
  sessionId: string;
  sound: AlertSound | null;
  vibrate: boolean;
  /** True while the timer runs on after this alert. */
  offersActions: boolean;
  /** Android removes the notification this long after delivery. Null keeps it. */
  timeoutMs: number | null;
}

export type Trigger = ReminderTrigger | TimerTrigger;

export interface OngoingNotification extends NotificationContent {
  kind: 'ongoing';
  sessionId: string;
  state: 'running' | 'paused';
  /** Android's live clock, which counts up from or down to `baseMs`. */
  chronometer: { direction: 'up' | 'down'; baseMs: number } | null;
  /** The end of the last round, at which Android removes it. Null if paused or a plain timer. */
  endsAtMs: number | null;
}

export type AppNotification = Trigger | OngoingNotification;

export type TimerAction = 'pause' | 'resume' | 'stop';

/** The buttons that a notification offers in each timer state. */
export const TIMER_ACTIONS: Record<OngoingNotification['state'], TimerAction[]> = {
  running: ['pause', 'stop'],
  paused: ['resume', 'stop'],
};

export const TIMER_ACTION_LABELS: Record<TimerAction, string> = {
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
};
