import type { Event, Notification, TimestampTrigger } from '@notifee/react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type {
  AppNotification,
  NotificationPermission,
  Trigger,
} from '../../domain/notifications/notificationTypes';
import { getDeliveryMs, NOTIFIER_PROFILES } from '../../domain/notifications/notifierProfiles';
import type { Clock } from '../../services/Clock';
import type { Notifier, NotifierEvent, NotifierListener } from '../../services/Notifier';
import { getAndroidChannel } from './androidChannels';
import { toAndroidNotification } from './androidNotifications';
import { IOS_CATEGORIES, toIosNotification } from './iosNotifications';
import { DEFAULT_PRESS_ID, toNotifierEvent, toPressEvent } from './notifeeEvents';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'notAsked',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/**
 * Only an alarm-clock alarm is on time in Doze. A reminder does not use one, because the system
 * would show it as the user's next alarm all week.
 */
function getAlarmType({ kind, isExact }: Trigger): AlarmType {
  if (!isExact) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  return kind === 'timerAlert'
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Call it once, as the entry point loads: a headless task needs its handler before it runs. */
export function createNotifier(clock: Clock): Notifier {
  const isAndroid = Platform.OS === 'android';
  const profile = NOTIFIER_PROFILES[isAndroid ? 'android' : 'ios'];
  const createdChannelIds = new Set<string>();
  let hasCategories = false;
  let listener: NotifierListener | null = null;

  /** Creates the channel or the categories that `notification` refers to, on their first use. */
  async function prepareNotification(notification: AppNotification): Promise<Notification> {
    if (isAndroid) {
      const channel = getAndroidChannel(notification);
      if (!createdChannelIds.has(channel.id)) {
        createdChannelIds.add(await notifee.createChannel(channel));
      }
      return toAndroidNotification(notification, clock.getNowMs());
    }
    if (!hasCategories) {
      await notifee.setNotificationCategories(IOS_CATEGORIES);
      hasCategories = true;
    }
    return toIosNotification(notification);
  }

  async function createTrigger(trigger: Trigger, repeatFrequency: RepeatFrequency): Promise<void> {
    const options: TimestampTrigger = {
      type: TriggerType.TIMESTAMP,
      timestamp: getDeliveryMs(trigger.fireAtMs, profile),
      repeatFrequency,
      ...(isAndroid && { alarmManager: { type: getAlarmType(trigger) } }),
    };
    await notifee.createTriggerNotification(await prepareNotification(trigger), options);
  }

  async function emit(event: NotifierEvent | null): Promise<void> {
    if (event) {
      await listener?.(event);
    }
  }

  /**
   * Android drops the event of a tap that starts the process; iOS queues it. The initial
   * notification can be a replay, so it is used to navigate and never to repeat a button's action.
   */
  async function emitLaunchPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial && (initial.pressAction?.id ?? DEFAULT_PRESS_ID) === DEFAULT_PRESS_ID) {
      await emit(toPressEvent(initial.notification));
    }
  }

  const handleEvent = (event: Event) => emit(toNotifierEvent(event));
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));

  // Notifee validates its arguments synchronously; `async` turns those errors into rejections.
  return {
    profile,

    async getPermission() {
      const { authorizationStatus, android } = await notifee.getNotificationSettings();
      return {
        permission: PERMISSIONS[authorizationStatus],
        canScheduleExact: android.alarm !== AndroidNotificationSetting.DISABLED,
      };
    },
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    async openSettings(page) {
      if (!isAndroid) {
        await Linking.openSettings();
      } else if (page === 'exactAlarms') {
        await notifee.openAlarmPermissionSettings();
      } else {
        await notifee.openNotificationSettings();
      }
    },

    schedule: trigger => createTrigger(trigger, RepeatFrequency.NONE),
    scheduleWeekly: trigger => createTrigger(trigger, RepeatFrequency.WEEKLY),
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    getPendingIds: () => notifee.getTriggerNotificationIds(),

    async showOngoing(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    dismiss: ids => notifee.cancelDisplayedNotifications(ids),
    async getDisplayedIds() {
      const displayedNotifications = await notifee.getDisplayedNotifications();
      return displayedNotifications.flatMap(({ notification }) => notification.id ?? []);
    },

    onAction(newListener) {
      listener = newListener;
      if (isAndroid) {
        emitLaunchPress().catch((error: unknown) => {
          console.warn('Reading the initial notification failed', error);
        });
      }
      return () => {
        listener = null;
      };
    },
  };
}
