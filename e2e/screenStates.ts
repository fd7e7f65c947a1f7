import { TODAY_STATES } from './states/today';
import { TIMER_STATES } from './states/timer';
import { SCHEDULE_STATES } from './states/schedule';
import { TASK_EDITOR_STATES } from './states/taskEditor';
import { CALENDAR_STATES } from './states/calendar';
import { TASK_DETAIL_STATES } from './states/taskDetail';
import { STATISTICS_STATES } from './states/statistics';
import { SETTINGS_STATES } from './states/settings';
import { NOTIFICATION_BANNER_STATES } from './states/notificationBanner';

export const SCREEN_STATES = [
  ...TODAY_STATES,
  ...TIMER_STATES,
  ...SCHEDULE_STATES,
  ...TASK_EDITOR_STATES,
  ...CALENDAR_STATES,
  ...TASK_DETAIL_STATES,
  ...STATISTICS_STATES,
  ...SETTINGS_STATES,
  ...NOTIFICATION_BANNER_STATES,
];
