import type { LocalDate, MonthKey } from './dates';
import { getDayOfMonth } from './dates';
import type { DayMask } from './dayMasks';
import { toDayMask } from './dayMasks';
import type { EventsByMonth } from './events';
import { getMonthEvents, listEventMonths } from './events';
import { memoizeByIdentity } from './memoize';
import type { PracticeEvent } from './schemas';

export interface Totals {
  totalSec: number;
  /** Counts completed events only. */
  occasionCount: number;
  repetitionCount: number;
}

export interface TaskTotals extends Totals {
  /** The name stored on the task's latest event. */
  taskName: string;
}

export interface TaskMonthSummary extends TaskTotals {
  /** The days with at least one event. */
  practisedDays: DayMask;
  hasNote: boolean;
}

/** Keyed by task id. */
export type MonthSummary = ReadonlyMap<string, TaskMonthSummary>;

/** `events` must be within one month. The result is cached by the identity of the array. */
export const summarizeEvents = memoizeByIdentity((events: PracticeEvent[]): MonthSummary => {
  const summaries = new Map<string, TaskMonthSummary>();
  let date = '';
  let dateMask = 0;
  for (const event of events) {
    if (event.date !== date) {
      date = event.date;
      dateMask = toDayMask(getDayOfMonth(date));
    }
    let summary = summaries.get(event.taskId);
    if (!summary) {
      summary = {
        taskName: '',
        totalSec: 0,
        occasionCount: 0,
        repetitionCount: 0,
        practisedDays: 0,
        hasNote: false,
      };
      summaries.set(event.taskId, summary);
    }
    summary.taskName = event.taskName;
    summary.totalSec += event.durationSec;
    summary.occasionCount += event.completed ? 1 : 0;
    summary.repetitionCount += event.repetitions ?? 0;
    summary.practisedDays |= dateMask;
    summary.hasNote ||= Boolean(event.note);
  }
  return summaries;
});

export function getMonthSummary(eventsByMonth: EventsByMonth, month: MonthKey): MonthSummary {
  return summarizeEvents(getMonthEvents(eventsByMonth, month));
}

/** Keyed by date; holds only the dates with events. */
export const sumEventsByDate = memoizeByIdentity((events: PracticeEvent[]) => {
  const totalsByDate = new Map<LocalDate, { eventCount: number; totalSec: number }>();
  for (const { date, durationSec } of events) {
    const totals = totalsByDate.get(date);
    if (totals) {
      totals.eventCount += 1;
      totals.totalSec += durationSec;
    } else {
      totalsByDate.set(date, { eventCount: 1, totalSec: durationSec });
    }
  }
  return totalsByDate;
});

function addTotals(target: Totals, addend: Totals): void {
  target.totalSec += addend.totalSec;
  target.occasionCount += addend.occasionCount;
  target.repetitionCount += addend.repetitionCount;
}

export function sumTotals(addends: Iterable<Totals>): Totals {
  const sum = { totalSec: 0, occasionCount: 0, repetitionCount: 0 };
  for (const addend of addends) {
    addTotals(sum, addend);
  }
  return sum;
}

/** `monthSummaries` must be in ascending order. The result is keyed by task id. */
export function sumTotalsByTask(monthSummaries: MonthSummary[]): ReadonlyMap<string, TaskTotals> {
  const totalsByTask = new Map<string, TaskTotals>();
  for (const monthSummary of monthSummaries) {
    monthSummary.forEach((summary, taskId) => {
      let totals = totalsByTask.get(taskId);
      if (!totals) {
        totals = { taskName: '', totalSec: 0, occasionCount: 0, repetitionCount: 0 };
        totalsByTask.set(taskId, totals);
      }
      totals.taskName = summary.taskName;
      addTotals(totals, summary);
    });
  }
  return totalsByTask;
}

export const getAllTimeTotalsByTask = memoizeByIdentity((eventsByMonth: EventsByMonth) =>
  sumTotalsByTask(
    listEventMonths(eventsByMonth).map(month => getMonthSummary(eventsByMonth, month)),
  ),
);

/** One task's all-time totals, without summing those of the other tasks. */
export function sumTaskTotals(eventsByMonth: EventsByMonth, taskId: string): Totals {
  return sumTotals(
    listEventMonths(eventsByMonth).flatMap(
      month => getMonthSummary(eventsByMonth, month).get(taskId) ?? [],
    ),
  );
}

/** Null when there are no occasions. */
export function getMeanSec({ totalSec, occasionCount }: Totals): number | null {
  return occasionCount > 0 ? totalSec / occasionCount : null;
}

export function sumDurationSec(events: PracticeEvent[]): number {
  return events.reduce((totalSec, event) => totalSec + event.durationSec, 0);
}
