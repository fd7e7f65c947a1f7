import type { EventsByMonth } from './events';
import type { EarnedAward, Schedule, Settings, SkipPeriod, Task, TimerSession } from './schemas';

/**
 * Everything that is persisted. It is never mutated: the storage layer and the caches detect a
 * change by object identity.
 */
export interface AppData {
  schedules: Schedule[];
  tasks: Task[];
  skipPeriods: SkipPeriod[];
  eventsByMonth: EventsByMonth;
  awards: EarnedAward[];
  session: TimerSession | null;
  settings: Settings;
}

/** The collections that decide what was planned and practised on each date. */
export type PracticeData = Pick<AppData, 'tasks' | 'skipPeriods' | 'eventsByMonth'>;

export const EMPTY_APP_DATA: AppData = {
  schedules: [],
  tasks: [],
  skipPeriods: [],
  eventsByMonth: {},
  awards: [],
  session: null,
  settings: {
    sound: true,
    vibrate: true,
    keepAwake: true,
    weekStart: 1,
    notificationsAsked: false,
    theme: 'system',
    countdownSound: false,
    plannedTimeAlert: true,
    lastExportedAt: null,
  },
};
