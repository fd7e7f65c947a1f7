/** Brings valid records into the form that the app stores. Rondo's own export passes unchanged. */
import { suggestTaskColor, suggestTaskIcon } from '../appearance';
import { AWARD_DEFINITIONS } from '../awards';
import type { LocalDate } from '../dates';
import { toTimestamp } from '../dates';
import { insertEvents } from '../events';
import { clamp, DATE_LIMITS } from '../limits';
import type { EarnedAward, PracticeEvent, Task } from '../schemas';
import type { Now } from '../timeZones';
import { toLocalDate } from '../timeZones';
import type { PracticeHistory } from './exportFile';
import type { FileRecords } from './recordSchemas';

const UTC_TIMESTAMP_LENGTH = '2027-01-11T08:00:00.000Z'.length;
/** Outside these, `toISOString` writes a six-digit year, which the stored schemas reject. */
const EPOCH_MS_BOUNDS = {
  min: Date.parse('0000-01-01T00:00:00Z'),
  max: Date.parse('9999-12-31T23:59:59Z'),
};

/** Stored timestamps are compared as strings, so they all have the form of `toISOString`. */
function normalizeTimestamp(timestamp: string): string {
  return timestamp.length === UTC_TIMESTAMP_LENGTH && timestamp.endsWith('Z')
    ? timestamp
    : toTimestamp(clamp(Date.parse(timestamp), EPOCH_MS_BOUNDS));
}

function removeDuplicates(weekdays: number[]): number[] {
  return Array.from(new Set(weekdays));
}

function getCreationDate(createdAt: string, now: Now): LocalDate {
  const date = toLocalDate(Date.parse(createdAt), now.timeZone);
  return date >= DATE_LIMITS.min && date <= now.today ? date : now.today;
}

function normalizeTask(task: FileRecords['tasks'][number], taskIndex: number, now: Now): Task {
  const archived = task.archived || task.deletedAt !== null;
  const planRevisions =
    task.planRevisions ??
    (archived ? [] : [{ fromDate: getCreationDate(task.createdAt, now), weekdays: task.weekdays }]);
  return {
    ...task,
    archived,
    weekdays: removeDuplicates(task.weekdays),
    createdAt: normalizeTimestamp(task.createdAt),
    deletedAt: task.deletedAt && normalizeTimestamp(task.deletedAt),
    color: task.color ?? suggestTaskColor(taskIndex),
    icon: task.icon ?? suggestTaskIcon(task.name),
    planRevisions: planRevisions.map(({ fromDate, weekdays }) => ({
      fromDate,
      weekdays: removeDuplicates(weekdays),
    })),
  };
}

function normalizeEvent(event: PracticeEvent): PracticeEvent {
  const startedAt = normalizeTimestamp(event.startedAt);
  return startedAt === event.startedAt ? event : { ...event, startedAt };
}

/** Locked awards, and codes that this version does not have, are not stored. */
function listEarnedAwards(awards: FileRecords['awards']): EarnedAward[] {
  return awards.flatMap(({ code, earnedAt }) =>
    earnedAt !== null && AWARD_DEFINITIONS.some(definition => definition.code === code)
      ? { code, earnedAt: normalizeTimestamp(earnedAt) }
      : [],
  );
}

export function normalizeRecords(records: FileRecords, now: Now): PracticeHistory {
  return {
    schedules: records.schedules.map(schedule => ({
      ...schedule,
      createdAt: normalizeTimestamp(schedule.createdAt),
    })),
    tasks: records.tasks.map((task, taskIndex) => normalizeTask(task, taskIndex, now)),
    skipPeriods: records.skipPeriods,
    awards: listEarnedAwards(records.awards),
    eventsByMonth: insertEvents({}, records.events.map(normalizeEvent)),
  };
}
