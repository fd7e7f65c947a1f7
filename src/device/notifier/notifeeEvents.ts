/** A notification's `data`, and its translation back into a `NotifierEvent`. */
import type { Event, Notification } from '@notifee/react-native';
import { EventType } from '@notifee/react-native';

import { ONGOING_NOTIFICATION_ID } from '../../domain/notifications/notificationIds';
import type { AppNotification, TimerAction } from '../../domain/notifications/notificationTypes';
import { TIMER_ACTION_LABELS } from '../../domain/notifications/notificationTypes';
import type { NotifierEvent } from '../../services/Notifier';

/** Notifee's id for a tap on the notification itself. On Android it launches the main activity. */
export const DEFAULT_PRESS_ID = 'default';

export function getNotificationData(notification: AppNotification): Record<string, string> {
  return notification.kind === 'reminder'
    ? { taskId: notification.taskId }
    : { sessionId: notification.sessionId };
}

function isTimerAction(id: string | undefined): id is TimerAction {
  return id !== undefined && Object.keys(TIMER_ACTION_LABELS).includes(id);
}

export function toPressEvent(notification: Notification | undefined): NotifierEvent | null {
  const { taskId, sessionId } = notification?.data ?? {};
  if (typeof taskId === 'string') {
    return { type: 'reminderPress', taskId };
  }
  return typeof sessionId === 'string' ? { type: 'timerPress', sessionId } : null;
}

/** Null for an event that the app does not act on. */
export function toNotifierEvent({ type, detail }: Event): NotifierEvent | null {
  const { notification, pressAction } = detail;
  const sessionId = notification?.data?.sessionId;
  const action = pressAction?.id;
  switch (type) {
    case EventType.PRESS:
      return toPressEvent(notification);
    case EventType.ACTION_PRESS:
      return isTimerAction(action) && typeof sessionId === 'string'
        ? { type: 'timerAction', action, sessionId }
        : null;
    case EventType.DELIVERED:
      // Showing the ongoing notification is reported as a delivery too.
      return notification?.id === ONGOING_NOTIFICATION_ID ? null : { type: 'delivery' };
    default:
      return null;
  }
}
