/** A task is planned on a date if the revision then in force has that weekday and no skip covers it. */
import type { LocalDate, MonthKey } from './dates';
import { getDayOfMonth, getMonthKey } from './dates';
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

function getScheduledDays(revisions: PlanRevision[], month: MonthKey): DayMask {
  let days = 0;
  // Each revision overrides the earlier ones from its `fromDate` on.
  for (const { fromDate, weekdays } of revisions) {
    const earlierDays = getDaysBefore(month, fromDate);
    days = (days & earlierDays) | (getDaysOnWeekdays(month, weekdays) & ~earlierDays);
  }
  return days;
}

function getSkippedDays(skipPeriods: SkipPeriod[], month: MonthKey): DayMask {
  let days = 0;
  for (const { fromDate, toDate } of skipPeriods) {
    days |= getDaysThrough(month, toDate) & ~getDaysBefore(month, fromDate);
  }
  return days;
}

/** Called as `getPlannedDays(skipPeriods)(task)(month)`; each level is cached. */
export const getPlannedDays = memoizeByIdentity((skipPeriods: SkipPeriod[]) =>
  memoizeByIdentity((task: Task) => {
    const taskSkipPeriods = skipPeriods.filter(skipPeriod => appliesToTask(skipPeriod, task.id));
    return memoizeByValue(
      (month: MonthKey): DayMask =>
        getScheduledDays(task.planRevisions, month) & ~getSkippedDays(taskSkipPeriods, month),
    );
  }),
);

/** True if the task's plan has `date`, whether or not a skip excuses it. */
export function isScheduledOn(task: Task, date: LocalDate): boolean {
  return hasDay(getScheduledDays(task.planRevisions, getMonthKey(date)), getDayOfMonth(date));
}

export function isPlannedOn(task: Task, skipPeriods: SkipPeriod[], date: LocalDate): boolean {
  return hasDay(getPlannedDays(skipPeriods)(task)(getMonthKey(date)), getDayOfMonth(date));
}
