import type { AppData } from '../appData';
import { fromDayNumber, getDayOfMonth, getMonthKey, MS_PER_DAY, toDayNumber } from '../dates';
import { hasDay } from '../dayMasks';
import { memoizeByIdentity, memoizeByValue } from '../memoize';
import type { SkipPeriod, Task } from '../schemas';
import { getMonthSummary } from '../summaries';
import { findById } from '../tasks';
import type { Now } from '../timeZones';
import { getUtcOffsetMin } from '../timeZones';
import type { ReminderTrigger } from './notificationTypes';
import type { ReminderContext, ReminderTask } from './taskReminders';
import { getReminderMs, listTaskReminders } from './taskReminders';

/** The tasks that send reminders: not archived, not deleted and not in a paused schedule. */
export function listReminderTasks({ tasks, schedules }: Pick<AppData, 'tasks' | 'schedules'>) {
  return tasks.filter(
    (task): task is ReminderTask =>
      task.reminderOn &&
      task.startTime !== null &&
      !task.archived &&
      findById(schedules, task.scheduleId)?.active === true,
  );
}

/** Keyed last by the context as JSON, so a tick recomputes the triggers of one task only. */
const getCachedReminders = memoizeByIdentity((skipPeriods: SkipPeriod[]) =>
  memoizeByIdentity((task: ReminderTask) =>
    memoizeByValue((contextJson: string) =>
      listTaskReminders(task, skipPeriods, JSON.parse(contextJson) as ReminderContext),
    ),
  ),
);

/** The predicate is true for a task that has an event or an unsaved session on `day`. */
function createDonePredicate({ eventsByMonth, session }: AppData, day: number) {
  const date = fromDayNumber(day);
  const monthSummary = getMonthSummary(eventsByMonth, getMonthKey(date));
  const dayOfMonth = getDayOfMonth(date);
  return (task: Task) =>
    hasDay(monthSummary.get(task.id)?.practisedDays ?? 0, dayOfMonth) ||
    (session?.taskId === task.id && session.date === date);
}

/** The triggers of every reminder after `now`, in no particular order. */
export function listReminders(
  data: AppData,
  { nowMs, timeZone, today }: Now,
  options: Pick<ReminderContext, 'is24Hour' | 'isExact'>,
): ReminderTrigger[] {
  const currentDay = toDayNumber(today);
  const previousOffsetMin = getUtcOffsetMin(nowMs - MS_PER_DAY, timeZone);
  // After westward travel, an event can be dated tomorrow.
  const donePredicates = [currentDay, currentDay + 1].map(day => ({
    day,
    isDone: createDonePredicate(data, day),
  }));

  return listReminderTasks(data).flatMap(task => {
    let firstDay = currentDay;
    while (getReminderMs(task, firstDay, timeZone) <= nowMs) {
      firstDay += 1;
    }
    const context: ReminderContext = {
      timeZone,
      is24Hour: options.is24Hour,
      isExact: options.isExact,
      firstDay,
      doneDays: donePredicates.filter(({ isDone }) => isDone(task)).map(({ day }) => day),
      previousOffsetMin,
    };
    return getCachedReminders(data.skipPeriods)(task)(JSON.stringify(context));
  });
}
