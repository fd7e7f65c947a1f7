import type { Notification, NotificationAndroid } from '@notifee/react-native';
import { AndroidCategory, AndroidDefaults, AndroidVisibility } from '@notifee/react-native';

import { MS_PER_DAY } from '../../domain/dates';
import type { AppNotification, TimerAction } from '../../domain/notifications/notificationTypes';
import { TIMER_ACTION_LABELS, TIMER_ACTIONS } from '../../domain/notifications/notificationTypes';
import { getAndroidChannel } from './androidChannels';
import { DEFAULT_PRESS_ID, getNotificationData } from './notifeeEvents';

const SMALL_ICON = 'ic_notification';
/** For a timer with no end. An update that has no timeout might keep the previous one. */
const MAX_ONGOING_TIMEOUT_MS = 14 * MS_PER_DAY;

/** Notifee parses a title and a body as HTML on Android. */
function toHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

/** A button without `launchActivity` runs its handler without opening the app. */
function toButtons(actions: TimerAction[]): NotificationAndroid['actions'] {
  return actions.map(id => ({ title: TIMER_ACTION_LABELS[id], pressAction: { id } }));
}

/** The system removes the notification even if no JS runs at `endsAtMs`. Notifee refuses a 0. */
function getOngoingTimeoutMs(endsAtMs: number | null, nowMs: number): number {
  return endsAtMs === null ? MAX_ONGOING_TIMEOUT_MS : Math.max(endsAtMs - nowMs, 1);
}

function getOptionsByKind(notification: AppNotification, nowMs: number): NotificationAndroid {
  switch (notification.kind) {
    case 'reminder':
      return { category: AndroidCategory.REMINDER };
    case 'timerAlert':
      return {
        category: AndroidCategory.ALARM,
        visibility: AndroidVisibility.PUBLIC,
        timeoutAfter: notification.timeoutMs ?? undefined,
        actions: toButtons(notification.offersActions ? TIMER_ACTIONS.running : []),
      };
    case 'ongoing':
      return {
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        timeoutAfter: getOngoingTimeoutMs(notification.endsAtMs, nowMs),
        actions: toButtons(TIMER_ACTIONS[notification.state]),
        ...(notification.chronometer && {
          showChronometer: true,
          chronometerDirection: notification.chronometer.direction,
          timestamp: notification.chronometer.baseMs,
        }),
      };
  }
}

export function toAndroidNotification(notification: AppNotification, nowMs: number): Notification {
  const { id: channelId, importance, sound, vibrationPattern } = getAndroidChannel(notification);
  return {
    id: notification.id,
    title: toHtml(notification.title),
    body: toHtml(notification.body),
    data: getNotificationData(notification),
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      pressAction: { id: DEFAULT_PRESS_ID },
      // Android 7 has no channels and reads these four. Notifee's own `defaults` adds a sound.
      importance,
      sound,
      vibrationPattern,
      defaults: [AndroidDefaults.LIGHTS],
      ...getOptionsByKind(notification, nowMs),
    },
  };
}
