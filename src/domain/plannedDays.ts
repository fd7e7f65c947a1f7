/** A task is planned on a date if the revision then in force has that weekday and no skip covers it. */
import type { LocalDate, MonthKey } from './dates';
import { getDayOfMonth, getMonthKey, listMonths } from './dates';
import type { DayMask } from './dayMasks';
import { getDaysBefore, getDaysOnWeekdays, getDaysThrough, hasDay } from './dayMasks';
import { memoizeByIdentity, memoizeByValue } from './memoize';
import type { PlanRevision, SkipPeriod, Task } from './schemas';

export function appliesToTask(skipPeriod: SkipPeriod, taskId: string): boolean {
  return skipPeriod.taskId === null || skipPeriod.taskId === taskId;
}

export function coversDate(skipPeriod: SkipPeriod, date: LocalDate): boolean {
  return skipPeriod.fromDate <= date && date <= skipPeriod.toDate;
}

export function getScheduledDays(revisions: PlanRevision[], month: MonthKey): DayMask {
  let weekdaysAtMonthStart: number[] = [];
  const revisionsInMonth = [];
  for (const revision of revisions) {
    // As a string, every date in a month sorts after that month's key.
    if (revision.fromDate < month) {
      weekdaysAtMonthStart = revision.weekdays;
    } else if (revision.fromDate.startsWith(month)) {
      revisionsInMonth.push(revision);
    } else {
      break;
    }
  }

  let days = getDaysOnWeekdays(month, weekdaysAtMonthStart);
  // Each revision overrides the earlier ones from its `fromDate` on.
  for (const { fromDate, weekdays } of revisionsInMonth) {
    const earlierDays = getDaysBefore(month, fromDate);
    days = (days & earlierDays) | (getDaysOnWeekdays(month, weekdays) & ~earlierDays);
  }
  return days;
}

/** Keyed by task id, where null means every task, then by month. Visits each skip once. */
export const indexSkippedDays = memoizeByIdentity((skipPeriods: SkipPeriod[]) => {
  const daysByTask = new Map<string | null, Map<MonthKey, DayMask>>();
  for (const { taskId, fromDate, toDate } of skipPeriods) {
    const daysByMonth = daysByTask.get(taskId) ?? new Map<MonthKey, DayMask>();
    daysByTask.set(taskId, daysByMonth);
    for (const month of listMonths(getMonthKey(fromDate), getMonthKey(toDate))) {
      const days = getDaysThrough(month, toDate) & ~getDaysBefore(month, fromDate);
      daysByMonth.set(month, (daysByMonth.get(month) ?? 0) | days);
    }
  }
  return daysByTask;
});

/** Called as `getPlannedDays(skipPeriods)(task)(month)`; each level is cached. */
export const getPlannedDays = memoizeByIdentity((skipPeriods: SkipPeriod[]) => {
  const skippedDays = indexSkippedDays(skipPeriods);
  const getSkippedDays = (taskId: string | null, month: MonthKey): DayMask =>
    skippedDays.get(taskId)?.get(month) ?? 0;

  return memoizeByIdentity((task: Task) =>
    memoizeByValue(
      (month: MonthKey): DayMask =>
        getScheduledDays(task.planRevisions, month) &
        ~(getSkippedDays(null, month) | getSkippedDays(task.id, month)),
    ),
  );
});

/** True if the task's plan has `date`, whether or not a skip excuses it. */
export function isScheduledOn(task: Task, date: LocalDate): boolean {
  return hasDay(getScheduledDays(task.planRevisions, getMonthKey(date)), getDayOfMonth(date));
}

export function isPlannedOn(task: Task, skipPeriods: SkipPeriod[], date: LocalDate): boolean {
  return hasDay(getPlannedDays(skipPeriods)(task)(getMonthKey(date)), getDayOfMonth(date));
}
