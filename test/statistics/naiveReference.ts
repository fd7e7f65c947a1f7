/** The rules of streaks and statistics, day by day and without the app's date or cache code. */
import moment from 'moment';

import type { PracticeEvent, SkipPeriod, Task } from '../../src/domain/schemas';

export interface History {
  tasks: Task[];
  skipPeriods: SkipPeriod[];
  events: PracticeEvent[];
}

export function shiftDate(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD');
}

export function countInclusiveDays(fromDate: string, toDate: string): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days') + 1;
}

function isPlanned(task: Task, skipPeriods: SkipPeriod[], date: string): boolean {
  const revision = task.planRevisions.filter(({ fromDate }) => fromDate <= date).pop();
  const isSkipped = skipPeriods.some(
    ({ taskId, fromDate, toDate }) =>
      (taskId === null || taskId === task.id) && fromDate <= date && date <= toDate,
  );
  return !isSkipped && revision !== undefined && revision.weekdays.includes(moment.utc(date).day());
}

export function calculateNaiveStreaks(history: History, firstDate: string, today: string) {
  const streaks = { currentStreak: 0, longestStreak: 0, completeDayCount: 0, missedDayCount: 0 };
  for (let date = firstDate; date <= today; date = shiftDate(date, 1)) {
    const plannedTasks = history.tasks.filter(task => isPlanned(task, history.skipPeriods, date));
    if (plannedTasks.length === 0) {
      continue;
    }
    const dayEvents = history.events.filter(event => event.date === date);
    if (plannedTasks.every(task => dayEvents.some(event => event.taskId === task.id))) {
      streaks.completeDayCount += 1;
      streaks.currentStreak += 1;
      streaks.longestStreak = Math.max(streaks.longestStreak, streaks.currentStreak);
    } else if (date !== today) {
      streaks.missedDayCount += 1;
      streaks.currentStreak = 0;
    }
  }
  return streaks;
}

export function calculateNaiveTotals(events: PracticeEvent[], fromDate: string, toDate: string) {
  const rangeEvents = events.filter(({ date }) => fromDate <= date && date <= toDate);
  const totalSec = rangeEvents.reduce((sum, event) => sum + event.durationSec, 0);
  const occasionCount = rangeEvents.filter(event => event.completed).length;
  return {
    totalSec,
    occasionCount,
    repetitionCount: rangeEvents.reduce((sum, event) => sum + (event.repetitions ?? 0), 0),
    meanSec: occasionCount === 0 ? null : totalSec / occasionCount,
  };
}
