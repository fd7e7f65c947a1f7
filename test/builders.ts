/** Builds test data. Dates default to Monday 2027-01-11, the date on which test phones start. */
import type { AppData } from '../src/domain/appData';
import { EMPTY_APP_DATA } from '../src/domain/appData';
import { insertEvents } from '../src/domain/events';
import type { PracticeEvent, Schedule, Settings, Task } from '../src/domain/schemas';
import { DEFAULT_TASK_FIELDS } from '../src/domain/tasks';

export const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [
  0, 1, 2, 3, 4, 5, 6,
];
export const TODAY = '2027-01-11';

export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: 'my-week',
    name: 'My week',
    createdAt: '2027-01-01T08:00:00.000Z',
    active: true,
    ...overrides,
  };
}

/** Guitar, 30 minutes on Monday and Wednesday from `fromDate`. The id is the lower-case name. */
export function buildTask({
  fromDate = TODAY,
  ...overrides
}: Partial<Task> & { fromDate?: string } = {}): Task {
  const { name = 'Guitar', weekdays = [MONDAY, WEDNESDAY] } = overrides;
  return {
    ...DEFAULT_TASK_FIELDS,
    id: name.toLowerCase(),
    scheduleId: 'my-week',
    name,
    weekdays,
    plannedMinutes: 30,
    color: 'amber',
    icon: 'guitar',
    archived: false,
    deletedAt: null,
    createdAt: `${fromDate}T08:00:00.000Z`,
    planRevisions: [{ fromDate, weekdays }],
    ...overrides,
  };
}

/** Tabata: 20 s work, 10 s rest and 3 rounds, which ends at 80 s. */
export function buildIntervalTask(overrides: Parameters<typeof buildTask>[0] = {}): Task {
  return buildTask({
    name: 'Tabata',
    mode: 'interval',
    workSec: 20,
    restSec: 10,
    rounds: 3,
    plannedMinutes: 2,
    ...overrides,
  });
}

let builtEventCount = 0;

/** A manual 30-minute event of the task that `buildTask` builds for the same `taskName`. */
export function buildEvent(overrides: Partial<PracticeEvent> = {}): PracticeEvent {
  const { date = TODAY, taskName = 'Guitar' } = overrides;
  builtEventCount += 1;
  return {
    id: `event-${builtEventCount}`,
    taskId: taskName.toLowerCase(),
    taskName,
    date,
    startedAt: `${date}T08:00:00.000Z`,
    durationSec: 1800,
    repetitions: null,
    note: null,
    source: 'manual',
    completed: true,
    ...overrides,
  };
}

export type AppDataOverrides = Partial<Omit<AppData, 'eventsByMonth' | 'settings'>> & {
  events?: PracticeEvent[];
  settings?: Partial<Settings>;
};

export function buildAppData({
  events = [],
  settings,
  ...overrides
}: AppDataOverrides = {}): AppData {
  return {
    ...EMPTY_APP_DATA,
    schedules: overrides.tasks ? [buildSchedule()] : [],
    eventsByMonth: insertEvents({}, events),
    settings: { ...EMPTY_APP_DATA.settings, ...settings },
    ...overrides,
  };
}
