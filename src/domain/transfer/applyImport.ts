/** Merge and Replace: each returns the collections that the store then commits. */
import type { LocalDate } from '../dates';
import { addDays } from '../dates';
import type { EventsByMonth } from '../events';
import {
  countEvents,
  getDayEvents,
  getEventDateRange,
  insertEvents,
  listAllEvents,
} from '../events';
import type { EarnedAward, Schedule, Task } from '../schemas';
import { createSchedule, DEFAULT_SCHEDULE_NAME, revisePlans } from '../tasks';
import type { Now } from '../timeZones';
import type { PracticeHistory } from './exportFile';
import { checkRecordCount } from './importLimits';
import type { ParsedImport } from './parseImport';

function excludeExistingIds<Item extends { id: string }>(items: Item[], existing: Item[]): Item[] {
  const existingIds = new Set(existing.map(item => item.id));
  return items.filter(item => !existingIds.has(item.id));
}

/** The records of `imported` whose ids, or award codes, are not in `current`. */
export function listAdditions(current: PracticeHistory, imported: PracticeHistory) {
  return {
    schedules: excludeExistingIds(imported.schedules, current.schedules),
    tasks: excludeExistingIds(imported.tasks, current.tasks),
    skipPeriods: excludeExistingIds(imported.skipPeriods, current.skipPeriods),
    events: excludeExistingIds(
      listAllEvents(imported.eventsByMonth),
      listAllEvents(current.eventsByMonth),
    ),
    awards: imported.awards.filter(({ code }) => !current.awards.some(own => own.code === code)),
  };
}

/**
 * Moves each task whose schedule is absent into "My week", and brings every plan up to date from
 * today. A deleted task keeps the id of its deleted schedule.
 */
function reconcileTasks(tasks: Task[], schedules: Schedule[], now: Now, newScheduleId: string) {
  const scheduleIds = new Set(schedules.map(schedule => schedule.id));
  const lacksSchedule = (task: Task) =>
    task.deletedAt === null && !scheduleIds.has(task.scheduleId);
  const defaultSchedule =
    schedules.find(schedule => schedule.name === DEFAULT_SCHEDULE_NAME) ??
    createSchedule(newScheduleId, DEFAULT_SCHEDULE_NAME, now.nowMs);
  const needsNewSchedule = !scheduleIds.has(defaultSchedule.id) && tasks.some(lacksSchedule);

  const allSchedules = needsNewSchedule ? [...schedules, defaultSchedule] : schedules;
  const assignedTasks = tasks.map(task =>
    lacksSchedule(task) ? { ...task, scheduleId: defaultSchedule.id } : task,
  );
  return { schedules: allSchedules, tasks: revisePlans(assignedTasks, allSchedules, now.today) };
}

/**
 * The first date on which the file says nothing about `task`: the date of the file's last event,
 * or the next date if the task was practised then. Null for a file without events.
 */
function findFirstUnrecordedDate(task: Task, fileEvents: EventsByMonth): LocalDate | null {
  const lastDate = getEventDateRange(fileEvents)?.toDate;
  if (!lastDate) {
    return null;
  }
  const isPractised = getDayEvents(fileEvents, lastDate).some(event => event.taskId === task.id);
  return isPractised ? addDays(lastDate, 1) : lastDate;
}

/** Leaves `task` unplanned from `endDate` on. `reconcileTasks` then resumes its plan from today. */
function endPlan(task: Task, endDate: LocalDate): Task {
  const earlierRevisions = task.planRevisions.filter(({ fromDate }) => fromDate < endDate);
  const isPlanned = Boolean(earlierRevisions[earlierRevisions.length - 1]?.weekdays.length);
  const endRevisions = isPlanned ? [{ fromDate: endDate, weekdays: [] }] : [];
  return { ...task, planRevisions: [...earlierRevisions, ...endRevisions] };
}

function keepEarlierAward(award: EarnedAward, importedAwards: EarnedAward[]): EarnedAward {
  const imported = importedAwards.find(({ code }) => code === award.code);
  return imported && imported.earnedAt < award.earnedAt ? imported : award;
}

/**
 * Adds the records whose ids are new, and keeps the earlier date of each award. On a phone with
 * events, a task from another app is planned from today only. A Rondo task keeps the plan that its
 * file recorded, and is not planned on the phone's own later days, which it could only have missed.
 */
export function mergeImport(
  current: PracticeHistory,
  { source, history }: ParsedImport,
  now: Now,
  newScheduleId: string,
): PracticeHistory {
  const additions = listAdditions(current, history);
  const skipPeriods = [...current.skipPeriods, ...additions.skipPeriods];
  const eventsByMonth = insertEvents(current.eventsByMonth, additions.events);
  const ownDates = getEventDateRange(current.eventsByMonth);

  const addedTasks = additions.tasks.map(task => {
    if (!ownDates) {
      return task;
    }
    if (source !== 'rondo') {
      return { ...task, planRevisions: [] };
    }
    const unrecordedDate = findFirstUnrecordedDate(task, history.eventsByMonth);
    const endDate =
      unrecordedDate && unrecordedDate > ownDates.fromDate ? unrecordedDate : ownDates.fromDate;
    return endDate < now.today ? endPlan(task, endDate) : task;
  });
  const { schedules, tasks } = reconcileTasks(
    [...current.tasks, ...addedTasks],
    [...current.schedules, ...additions.schedules],
    now,
    newScheduleId,
  );

  // A history above the limits could be exported, but never imported again.
  const subject = 'Together with what is on this phone, it has';
  checkRecordCount('schedules', schedules.length, subject);
  checkRecordCount('tasks', tasks.length, subject);
  checkRecordCount('skipPeriods', skipPeriods.length, subject);
  checkRecordCount('events', countEvents(eventsByMonth), subject);

  const ownAwards = current.awards.map(award => keepEarlierAward(award, history.awards));
  return {
    schedules,
    tasks,
    skipPeriods,
    eventsByMonth,
    awards: [...ownAwards, ...additions.awards],
  };
}

/** `newScheduleId` is used only if "My week" has to be created. */
export function replaceWithImport(
  { history }: ParsedImport,
  now: Now,
  newScheduleId: string,
): PracticeHistory {
  return { ...history, ...reconcileTasks(history.tasks, history.schedules, now, newScheduleId) };
}
