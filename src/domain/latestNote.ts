import type { EventsByMonth } from './events';
import { getMonthEvents, listEventMonths } from './events';
import type { PracticeEvent } from './schemas';
import { getMonthSummary } from './summaries';

/** The task's latest event that has a note. The summaries select the one month to read. */
export function findLatestNoteEvent(
  eventsByMonth: EventsByMonth,
  taskId: string,
): PracticeEvent | undefined {
  const month = [...listEventMonths(eventsByMonth)]
    .reverse()
    .find(candidate => getMonthSummary(eventsByMonth, candidate).get(taskId)?.hasNote);
  const events = month ? getMonthEvents(eventsByMonth, month) : [];
  return events.filter(event => event.taskId === taskId && event.note).pop();
}
