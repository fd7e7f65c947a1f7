/** Collects another app's activities and rows into an `ExportFile`. */
import { suggestTaskColor, suggestTaskIcon } from '../appearance';
import type { LocalDate } from '../dates';
import { addDays, ALL_WEEKDAYS, getWeekday, SECONDS_PER_MINUTE, toTimestamp } from '../dates';
import { clamp, LIMITS } from '../limits';
import type { PlanRevision, PracticeEvent, Schedule, SkipPeriod, Task } from '../schemas';
import { createTask, DEFAULT_TASK_FIELDS } from '../tasks';
import type { Now } from '../timeZones';
import type { ExportFile } from './exportFile';
import { EXPORT_FORMAT_VERSION } from './exportFile';
import { checkRecordCount } from './importLimits';
import type { NoticeCounts } from './importNotices';
import { addNotice, truncateText } from './importNotices';

export interface Activity {
  taskId: string;
  name: string;
  /** A daily activity is planned on all seven days, from its first entry. */
  isDaily: boolean;
  isArchived: boolean;
  events: PracticeEvent[];
  skippedDates: Set<LocalDate>;
}

export interface ActivityEntry extends Pick<
  PracticeEvent,
  'date' | 'startedAt' | 'durationSec' | 'repetitions' | 'source'
> {
  /** Identifies the row within its activity, so that a second import derives the same id. */
  key: string;
  note: string;
}

export interface ConvertedFile {
  file: ExportFile;
  notices: NoticeCounts;
  /** The tasks whose events have no duration in the source app. */
  untimedTaskIds: string[];
}

/** The weekdays with at least half as many events as the busiest one. All seven without events. */
function inferWeekdays(events: PracticeEvent[]): number[] {
  const eventCounts = ALL_WEEKDAYS.map(() => 0);
  for (const event of events) {
    const weekday = getWeekday(event.date);
    eventCounts[weekday] = (eventCounts[weekday] ?? 0) + 1;
  }
  const highestCount = Math.max(...eventCounts);
  return ALL_WEEKDAYS.filter(weekday => (eventCounts[weekday] ?? 0) * 2 >= highestCount);
}

function getMedianMinutes(events: PracticeEvent[]): number {
  const durations = events.map(event => event.durationSec).sort((first, second) => first - second);
  const lowerSec = durations[Math.floor((durations.length - 1) / 2)];
  const upperSec = durations[Math.floor(durations.length / 2)];
  if (lowerSec === undefined || upperSec === undefined) {
    return DEFAULT_TASK_FIELDS.plannedMinutes;
  }
  return clamp(Math.round((lowerSec + upperSec) / 2 / SECONDS_PER_MINUTE), LIMITS.plannedMinutes);
}

/** Empty for an activity whose plan starts on the import day, which `revisePlans` then writes. */
function listPastRevisions(activity: Activity, today: LocalDate): PlanRevision[] {
  const pastDates = activity.events.map(event => event.date).filter(date => date <= today);
  if (!activity.isDaily || pastDates.length === 0) {
    return [];
  }
  const firstDate = pastDates.reduce((min, date) => (date < min ? date : min));
  const lastDate = pastDates.reduce((max, date) => (date > max ? date : max));
  const start = { fromDate: firstDate, weekdays: ALL_WEEKDAYS };
  return activity.isArchived ? [start, { fromDate: addDays(lastDate, 1), weekdays: [] }] : [start];
}

function toTask(activity: Activity, taskIndex: number, scheduleId: string, now: Now): Task {
  const fields = {
    ...DEFAULT_TASK_FIELDS,
    name: activity.name,
    weekdays: activity.isDaily ? ALL_WEEKDAYS : inferWeekdays(activity.events),
    plannedMinutes: getMedianMinutes(activity.events),
    color: suggestTaskColor(taskIndex),
    icon: suggestTaskIcon(activity.name),
  };
  return {
    ...createTask(activity.taskId, scheduleId, fields, now.nowMs),
    archived: activity.isArchived,
    planRevisions: listPastRevisions(activity, now.today),
  };
}

/** Consecutive dates become one period. */
function toSkipPeriods({ taskId, skippedDates }: Activity): SkipPeriod[] {
  const periods: SkipPeriod[] = [];
  for (const date of Array.from(skippedDates).sort()) {
    const lastPeriod = periods[periods.length - 1];
    if (lastPeriod && addDays(lastPeriod.toDate, 1) === date) {
      lastPeriod.toDate = date;
    } else {
      periods.push({ id: `${taskId}:skip:${date}`, taskId, fromDate: date, toDate: date });
    }
  }
  // The end is part of the id, so a period that has grown since the last import is merged again.
  return periods.map(period => ({ ...period, id: `${period.id}:${period.toDate}` }));
}

/** Every task goes into `schedule`, and every id starts with the schedule's id. */
export function createHistoryBuilder(schedule: Omit<Schedule, 'createdAt'>, now: Now) {
  const notices: NoticeCounts = {};
  const activities: Activity[] = [];
  const activityCountsByName = new Map<string, number>();
  const eventIds = new Set<string>();

  function addActivity(
    fullName: string,
    flags: Pick<Activity, 'isDaily' | 'isArchived'>,
  ): Activity {
    checkRecordCount('tasks', activities.length + 1);
    const name = truncateText(fullName.normalize('NFC'), 'longName', notices);
    // Two activities can have one name, in the source app or after shortening.
    const ordinal = (activityCountsByName.get(name) ?? 0) + 1;
    activityCountsByName.set(name, ordinal);
    const taskId = `${schedule.id}:${ordinal}:${name}`;
    const activity: Activity = { ...flags, taskId, name, events: [], skippedDates: new Set() };
    activities.push(activity);
    return activity;
  }

  function addEntry(activity: Activity, entry: ActivityEntry): void {
    const { key, note, ...fields } = entry;
    const id = `${activity.taskId}:${key}`;
    if (entry.durationSec > LIMITS.durationSec.max) {
      addNotice(notices, 'tooLong');
    } else if (entry.durationSec < LIMITS.durationSec.min) {
      addNotice(notices, 'tooShort');
    } else if (eventIds.has(id)) {
      addNotice(notices, 'duplicate');
    } else {
      checkRecordCount('events', eventIds.add(id).size);
      activity.events.push({
        ...fields,
        id,
        taskId: activity.taskId,
        taskName: activity.name,
        note: truncateText(note, 'longNote', notices) || null,
        completed: true,
      });
    }
  }

  function buildFile(): ExportFile {
    const createdAt = toTimestamp(now.nowMs);
    return {
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: createdAt,
      schedules: [{ ...schedule, createdAt }],
      tasks: activities.map((activity, index) => toTask(activity, index, schedule.id, now)),
      skipPeriods: activities.flatMap(toSkipPeriods),
      awards: [],
      events: activities.flatMap(activity => activity.events),
    };
  }

  return { notices, addActivity, addEntry, buildFile };
}

export type HistoryBuilder = ReturnType<typeof createHistoryBuilder>;
