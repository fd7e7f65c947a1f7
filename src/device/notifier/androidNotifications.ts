import type { Notification, NotificationAndroid } from '@notifee/react-native';
import { AndroidCategory, AndroidDefaults, AndroidVisibility } from '@notifee/react-native';

import type { AppNotification, TimerAction } from '../../domain/notifications/notificationTypes';
import { TIMER_ACTION_LABELS, TIMER_ACTIONS } from '../../domain/notifications/notificationTypes';
import { getAndroidChannel } from './androidChannels';
import { DEFAULT_PRESS_ID, getNotificationData } from './notifeeEvents';

const SMALL_ICON = 'ic_notification';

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

function getOptionsByKind(notification: AppNotification): NotificationAndroid {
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
        actions: toButtons(TIMER_ACTIONS[notification.state]),
        ...(notification.chronometer && {
          showChronometer: true,
          chronometerDirection: notification.chronometer.direction,
          timestamp: notification.chronometer.baseMs,
        }),
      };
  }
}

export function toAndroidNotification(notification: AppNotification): Notification {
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
      ...getOptionsByKind(notification),
    },
  };
}
