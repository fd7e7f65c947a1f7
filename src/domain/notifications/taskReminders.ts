/** The reminder triggers of one task. A "day" is a day number: see `toDayNumber`. */
import {
  DAYS_PER_WEEK,
  fromDayNumber,
  getWeekday,
  MS_PER_DAY,
  toDayNumber,
  toMinuteOfDay,
} from '../dates';
import type { TimeOfDay } from '../dates';
import { formatTimeOfDay } from '../format';
import { appliesToTask } from '../plannedDays';
import type { SkipPeriod, Task } from '../schemas';
import { getUtcOffsetMin, toEpochMsFromDay } from '../timeZones';
import { getOneShotReminderId, getWeeklyReminderId } from './notificationIds';
import type { ReminderTrigger } from './notificationTypes';

export type ReminderTask = Task & { startTime: TimeOfDay };

/** Everything besides the task and the skip periods that the triggers depend on. */
export interface ReminderContext {
  timeZone: string;
  is24Hour: boolean;
  isExact: boolean;
  /** The first day whose reminder time is still ahead. */
  firstDay: number;
  /** Days on which the task is already done or under way. */
  doneDays: number[];
  /** The UTC offset 24 hours ago, so that the day of a DST change still counts as changing. */
  previousOffsetMin: number;
}

/** Both bounds are inclusive. */
interface DayRange {
  fromDay: number;
  toDay: number;
}

const LOOKAHEAD_WEEK_COUNT = 4;
const LOOKAHEAD_DAY_COUNT = (LOOKAHEAD_WEEK_COUNT - 1) * DAYS_PER_WEEK;

/** Monday 00:10 with an offset of 30 minutes gives Sunday 23:40. */
export function getReminderMs(task: ReminderTask, day: number, timeZone: string): number {
  return toEpochMsFromDay(day, toMinuteOfDay(task.startTime) - task.reminderOffsetMin, timeZone);
}

/** For the last reminder before a gap, which only opening the app can fill. */
export function addRefillRequest(trigger: ReminderTrigger): ReminderTrigger {
  const request = '\nOpen Rondo to keep your reminders coming.';
  return trigger.body.endsWith(request) ? trigger : { ...trigger, body: trigger.body + request };
}

function listExcusedRanges(task: Task, skipPeriods: SkipPeriod[], context: ReminderContext) {
  const skippedRanges = skipPeriods
    .filter(skipPeriod => appliesToTask(skipPeriod, task.id))
    .map(({ fromDate, toDate }) => ({ fromDay: toDayNumber(fromDate), toDay: toDayNumber(toDate) }))
    .filter(({ toDay }) => toDay >= context.firstDay);
  return [...skippedRanges, ...context.doneDays.map(day => ({ fromDay: day, toDay: day }))];
}

/** The next days, whole weeks from `firstDay`, that no range excuses, however long the break. */
function listDueDays(firstDay: number, excusedRanges: DayRange[]): number[] {
  const dueDays: number[] = [];
  let day = firstDay;
  const coversDay = ({ fromDay, toDay }: DayRange) => fromDay <= day && day <= toDay;
  while (dueDays.length < LOOKAHEAD_WEEK_COUNT) {
    const range = excusedRanges.find(coversDay);
    if (range) {
      day += Math.ceil((range.toDay + 1 - day) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
    } else {
      dueDays.push(day);
      day += DAYS_PER_WEEK;
    }
  }
  return dueDays;
}

/**
 * Each weekday is one weekly trigger. A weekly trigger cannot leave out a date, and on Android it
 * repeats after 168 hours whatever the local time. So while one of its next four dates is excused
 * or lies across a DST change, the weekday is one-shots for its next four due dates instead.
 */
export function listTaskReminders(
  task: ReminderTask,
  skipPeriods: SkipPeriod[],
  context: ReminderContext,
): ReminderTrigger[] {
  const { timeZone, firstDay } = context;
  const excusedRanges = listExcusedRanges(task, skipPeriods, context);
  const firstWeekday = getWeekday(fromDayNumber(firstDay));
  const startText = formatTimeOfDay(task.startTime, context.is24Hour);
  const body = `Practice at ${startText} · ${task.plannedMinutes} min`;

  function createTrigger(id: string, fireAtMs: number, repeatsWeekly: boolean): ReminderTrigger {
    const { id: taskId, name: title } = task;
    const { isExact } = context;
    return { kind: 'reminder', id, title, body, fireAtMs, isExact, taskId, repeatsWeekly };
  }

  return task.weekdays.flatMap(weekday => {
    const nextDay = firstDay + ((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
    const nextMs = getReminderMs(task, nextDay, timeZone);
    const dueDays = listDueDays(nextDay, excusedRanges);
    const hasExcusedDay = dueDays[dueDays.length - 1] !== nextDay + LOOKAHEAD_DAY_COUNT;
    const lastOffsetMin = getUtcOffsetMin(nextMs + LOOKAHEAD_DAY_COUNT * MS_PER_DAY, timeZone);
    if (!hasExcusedDay && lastOffsetMin === context.previousOffsetMin) {
      return [createTrigger(getWeeklyReminderId(task.id, weekday), nextMs, true)];
    }
    return dueDays.map((day, index) => {
      const id = getOneShotReminderId(task.id, fromDayNumber(day));
      const trigger = createTrigger(id, getReminderMs(task, day, timeZone), false);
      return index === dueDays.length - 1 ? addRefillRequest(trigger) : trigger;
    });
  });
}
