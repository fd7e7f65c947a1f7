import { ALERT_SOUNDS, SILENT_SOUND } from '../../src/domain/alertSounds';
import { FONT_FAMILIES } from '../../src/ui/theme/typography';

export const SOUND_NAMES = [...ALERT_SOUNDS, SILENT_SOUND];
export const FONT_NAMES = Object.values(FONT_FAMILIES);
export const NOTIFICATION_ICON = 'ic_notification';
