import type {
  NotificationAccess,
  OngoingNotification,
  ReminderTrigger,
  TimerAction,
  Trigger,
} from '../domain/notifications/notificationTypes';
import type { NotifierProfile } from '../domain/notifications/notifierProfiles';

export type NotifierEvent =
  | { type: 'timerAction'; action: TimerAction; sessionId: string }
  | { type: 'timerPress'; sessionId: string }
  | { type: 'reminderPress'; taskId: string }
  /** A trigger fired. iOS reports this only in the foreground. */
  | { type: 'delivery' };

export type NotifierListener = (event: NotifierEvent) => Promise<void>;

export type SystemSettingsPage = 'notifications' | 'exactAlarms';

/** Local notifications. Any asynchronous method may reject. Reusing an id replaces its holder. */
export interface Notifier {
  profile: NotifierProfile;
  getPermission(): Promise<NotificationAccess>;
  /** Shows the system's prompt, and resolves when the user has answered. */
  requestPermission(): Promise<void>;
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** Fires once. Rejects unless `fireAtMs` is in the future. */
  schedule(trigger: Trigger): Promise<void>;
  /** `fireAtMs` must be the next occurrence: iOS takes only its weekday and time. */
  scheduleWeekly(trigger: ReminderTrigger): Promise<void>;
  /** Cancels pending triggers. Notifications that are showing remain. */
  cancel(ids: string[]): Promise<void>;
  getPendingIds(): Promise<string[]>;
  showOngoing(notification: OngoingNotification): Promise<void>;
  /** Removes notifications that are showing. Pending triggers remain. */
  dismiss(ids: string[]): Promise<void>;
  getDisplayedIds(): Promise<string[]>;
  /**
   * Sets the one listener, and returns the function that removes it. A process that the system
   * started for an event stays alive until the listener's promise settles.
   */
  onAction(listener: NotifierListener): () => void;
}
