import type { IOSNotificationCategory, Notification, NotificationIOS } from '@notifee/react-native';

import { SILENT_SOUND } from '../../domain/alertSounds';
import type {
  AppNotification,
  OngoingNotification,
  TimerTrigger,
} from '../../domain/notifications/notificationTypes';
import { TIMER_ACTION_LABELS, TIMER_ACTIONS } from '../../domain/notifications/notificationTypes';
import { getNotificationData } from './notifeeEvents';

type OngoingState = OngoingNotification['state'];

const TIMER_THREAD_ID = 'timer';

/** Notifee's default for each option is true. */
const NO_PRESENTATION = { alert: false, badge: false, sound: false, banner: false, list: false };

function getCategoryId(state: OngoingState): string {
  return `timer-${state}`;
}

/** Each action opens the app: a background launch connects no scene, so no JS would start. */
function createCategory(state: OngoingState): IOSNotificationCategory {
  return {
    id: getCategoryId(state),
    actions: TIMER_ACTIONS[state].map(id => ({
      id,
      title: TIMER_ACTION_LABELS[id],
      foreground: true,
    })),
  };
}

export const IOS_CATEGORIES = [createCategory('running'), createCategory('paused')];

/** Notifee refuses an iOS option that is present but undefined, so absent ones are left out. */
function getAlertOptions({ sound, vibrate, offersActions }: TimerTrigger): NotificationIOS {
  const soundName = sound ?? (vibrate ? SILENT_SOUND : null);
  return {
    threadId: TIMER_THREAD_ID,
    foregroundPresentationOptions: NO_PRESENTATION,
    ...(soundName && { sound: `${soundName}.wav` }),
    ...(offersActions && { categoryId: getCategoryId('running') }),
  };
}

function getOptionsByKind(notification: AppNotification): NotificationIOS {
  switch (notification.kind) {
    case 'reminder':
      return { sound: 'default' };
    case 'timerAlert':
      return getAlertOptions(notification);
    case 'ongoing':
      return {
        threadId: TIMER_THREAD_ID,
        categoryId: getCategoryId(notification.state),
        interruptionLevel: 'passive',
        foregroundPresentationOptions: { ...NO_PRESENTATION, list: true },
      };
  }
}

export function toIosNotification(notification: AppNotification): Notification {
  const { id, title, body } = notification;
  const data = getNotificationData(notification);
  return { id, title, body, data, ios: getOptionsByKind(notification) };
}
