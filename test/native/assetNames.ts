import { readFileSync } from 'node:fs';

import { ALERT_SOUNDS, SILENT_SOUND } from '../../src/domain/alertSounds';
import { FONT_FAMILIES } from '../../src/ui/theme/typography';

const ANDROID_NOTIFICATIONS_PATH = 'src/device/notifier/androidNotifications.ts';

/** Read from the source text, because importing the module loads Notifee's native module. */
function readNotificationIconName(): string {
  const source = readFileSync(ANDROID_NOTIFICATIONS_PATH, 'utf8');
  const iconName = /SMALL_ICON = '(\w+)'/.exec(source)?.[1];
  if (!iconName) {
    throw new Error(`SMALL_ICON is not declared in ${ANDROID_NOTIFICATIONS_PATH}`);
  }
  return iconName;
}

export const SOUND_NAMES = [...ALERT_SOUNDS, SILENT_SOUND];
export const FONT_NAMES = Object.values(FONT_FAMILIES);
export const NOTIFICATION_ICON = readNotificationIconName();
