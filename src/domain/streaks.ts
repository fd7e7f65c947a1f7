import type { PracticeData } from './appData';
import type { LocalDate, MonthKey } from './dates';
import { getMonthKey, listMonths } from './dates';
import type { DayMask } from './dayMasks';
import { getDaysBefore, getDaysThrough } from './dayMasks';
import { memoizeByIdentity, memoizeByValue } from './memoize';
import { getPlannedDays } from './plannedDays';
import type { SkipPeriod, Task } from './schemas';
import type { MonthSummary } from './summaries';
import { getMonthSummary } from './summaries';

export interface Streaks {
  currentStreak: number;
  longestStreak: number;
  /** Days through today on which every planned task has an event. */
  completeDayCount: number;
  /** Days before today on which a planned task has no event. */
  missedDayCount: number;
}

interface MonthCompletion {
  plannedDays: DayMask;
  incompleteDays: DayMask;
}

/** Called as `getCompletion(skipPeriods)(tasks)(month)(summary)`, so a new event redoes one month. */
const getCompletion = memoizeByIdentity((skipPeriods: SkipPeriod[]) =>
  memoizeByIdentity((tasks: Task[]) => {
    const plans = tasks.map(task => ({
      taskId: task.id,
      getDays: getPlannedDays(skipPeriods)(task),
    }));
    return memoizeByValue((month: MonthKey) =>
      memoizeByIdentity((summary: MonthSummary): MonthCompletion => {
        let plannedDays = 0;
        let incompleteDays = 0;
        for (const { taskId, getDays } of plans) {
          const taskDays = getDays(month);
          plannedDays |= taskDays;
          incompleteDays |= taskDays & ~(summary.get(taskId)?.practisedDays ?? 0);
        }
        return { plannedDays, incompleteDays };
      }),
    );
  }),
);

/**
 * A streak counts complete days. A day with nothing planned neither extends nor breaks it, and
 * today breaks nothing until it ends: Mon/Wed/Fri kept from a Monday to a Friday is a streak of 3.
 */
export function calculateStreaks(data: PracticeData, today: LocalDate): Streaks {
  let currentStreak = 0;
  let longestStreak = 0;
  let completeDayCount = 0;
  let missedDayCount = 0;
  const [firstDate = today] = data.tasks
    .flatMap(task => task.planRevisions[0]?.fromDate ?? [])
    .sort();
  const getMonthCompletion = getCompletion(data.skipPeriods)(data.tasks);

  for (const month of listMonths(getMonthKey(firstDate), getMonthKey(today))) {
    const { plannedDays, incompleteDays } = getMonthCompletion(month)(
      getMonthSummary(data.eventsByMonth, month),
    );
    let completeDays = plannedDays & ~incompleteDays & getDaysThrough(month, today);
    let missedDays = incompleteDays & getDaysBefore(month, today);
    // Each shift moves the next day of the month into bit 0.
    for (; completeDays | missedDays; completeDays >>>= 1, missedDays >>>= 1) {
      if (completeDays & 1) {
        completeDayCount += 1;
        currentStreak += 1;
      } else if (missedDays & 1) {
        missedDayCount += 1;
        longestStreak = Math.max(longestStreak, currentStreak);
        currentStreak = 0;
      }
    }
  }
  longestStreak = Math.max(longestStreak, currentStreak);
  return { currentStreak, longestStreak, completeDayCount, missedDayCount };
}

/** Keeps the identity of the array, on which `getCompletion` is cached. */
const toTaskList = memoizeByIdentity((task: Task) => [task]);

/** The same rule over one task alone. Without a task record, nothing was planned. */
export function calculateTaskStreaks(
  data: PracticeData,
  task: Task | undefined,
  today: LocalDate,
): Streaks {
  return calculateStreaks({ ...data, tasks: task ? toTaskList(task) : [] }, today);
}
