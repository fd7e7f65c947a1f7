import type { AndroidChannel } from '@notifee/react-native';
import { AndroidImportance, AndroidVisibility } from '@notifee/react-native';

import type { AlertSound } from '../../domain/alertSounds';
import type { AppNotification, TimerTrigger } from '../../domain/notifications/notificationTypes';

/** Android fixes a channel's sound and vibration at creation. Increment this to change either. */
const CHANNEL_VERSION = 1;

/** Pairs of pause and pulse, in milliseconds. Notifee refuses a 0. */
const VIBRATION_PATTERN = [1, 300, 150, 300];
const GENTLE_VIBRATION_PATTERN = [1, 200];

const CHANNEL_NAMES: Record<AlertSound, string> = {
  work_end: 'Timer: work ends',
  rest_end: 'Timer: work begins',
  finish: 'Timer: finished',
  planned_time: 'Timer: planned time reached',
  countdown: 'Timer: countdown',
};

const REMINDER_CHANNEL: AndroidChannel = {
  id: `reminders-v${CHANNEL_VERSION}`,
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
  vibration: true,
  vibrationPattern: VIBRATION_PATTERN,
};

/** Silent, but of default importance: many lock screens hide a low-importance notification. */
const ONGOING_CHANNEL: AndroidChannel = {
  id: `running-timer-v${CHANNEL_VERSION}`,
  name: 'Running timer',
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
  badge: false,
};

/** One channel for each combination of sound and vibration. */
function getAlertChannel({ sound, vibrate }: TimerTrigger): AndroidChannel {
  const name = sound ? CHANNEL_NAMES[sound] : 'Timer: no sound';
  const pattern = sound === 'planned_time' ? GENTLE_VIBRATION_PATTERN : VIBRATION_PATTERN;
  return {
    id: `timer-${sound ?? 'silent'}-${vibrate ? 'vibration' : 'no-vibration'}-v${CHANNEL_VERSION}`,
    name: vibrate ? `${name}, with vibration` : name,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: sound ?? undefined,
    vibration: vibrate,
    // Setting a pattern turns a channel's vibration on, whatever `vibration` says.
    vibrationPattern: vibrate ? pattern : undefined,
    badge: false,
  };
}

export function getAndroidChannel(notification: AppNotification): AndroidChannel {
  switch (notification.kind) {
    case 'reminder':
      return REMINDER_CHANNEL;
    case 'ongoing':
      return ONGOING_CHANNEL;
    case 'timerAlert':
      return getAlertChannel(notification);
  }
}
