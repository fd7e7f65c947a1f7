import type { LocalDate, MonthKey } from './dates';
import { getMonthKey } from './dates';
import { memoizeByIdentity } from './memoize';
import type { PracticeEvent } from './schemas';

/**
 * Each month holds at least one event, ascending by `date`, then `startedAt`. An update replaces
 * only the arrays of the months it touches.
 */
export type EventsByMonth = Readonly<Record<MonthKey, PracticeEvent[]>>;

/** The values that the user enters for an event. */
export type EventDetails = Pick<PracticeEvent, 'durationSec' | 'repetitions' | 'note'>;

const NO_EVENTS: PracticeEvent[] = [];

/** Requires `startedAt` in UTC, as `toTimestamp` writes it. */
function compareEvents(first: PracticeEvent, second: PracticeEvent): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  if (first.startedAt !== second.startedAt) {
    return first.startedAt < second.startedAt ? -1 : 1;
  }
  return 0;
}

/** Ascending. */
export const listEventMonths = memoizeByIdentity((eventsByMonth: EventsByMonth): MonthKey[] =>
  Object.keys(eventsByMonth).sort(),
);

export function getMonthEvents(eventsByMonth: EventsByMonth, month: MonthKey): PracticeEvent[] {
  return eventsByMonth[month] ?? NO_EVENTS;
}

export function getDayEvents(eventsByMonth: EventsByMonth, date: LocalDate): PracticeEvent[] {
  return getMonthEvents(eventsByMonth, getMonthKey(date)).filter(event => event.date === date);
}

export function findEvent(eventsByMonth: EventsByMonth, date: LocalDate, eventId: string) {
  return getDayEvents(eventsByMonth, date).find(event => event.id === eventId);
}

/** Ascending. */
export function listAllEvents(eventsByMonth: EventsByMonth): PracticeEvent[] {
  const months = listEventMonths(eventsByMonth).map(month => getMonthEvents(eventsByMonth, month));
  return NO_EVENTS.concat(...months);
}

export function countEvents(eventsByMonth: EventsByMonth): number {
  return Object.values(eventsByMonth).reduce((count, events) => count + events.length, 0);
}

/** Null without events. */
export function getEventDateRange(eventsByMonth: EventsByMonth) {
  const months = listEventMonths(eventsByMonth);
  const [firstEvent] = getMonthEvents(eventsByMonth, months[0] ?? '');
  const [lastEvent] = getMonthEvents(eventsByMonth, months[months.length - 1] ?? '').slice(-1);
  return firstEvent && lastEvent ? { fromDate: firstEvent.date, toDate: lastEvent.date } : null;
}

/** The caller guarantees that no id in `newEvents` is already present. */
export function insertEvents(
  eventsByMonth: EventsByMonth,
  newEvents: PracticeEvent[],
): EventsByMonth {
  const changedMonths: Record<MonthKey, PracticeEvent[]> = {};
  for (const event of newEvents) {
    const month = getMonthKey(event.date);
    (changedMonths[month] ??= getMonthEvents(eventsByMonth, month).slice()).push(event);
  }
  for (const events of Object.values(changedMonths)) {
    sortEvents(events);
  }
  return { ...eventsByMonth, ...changedMonths };
}

/** New events usually arrive in order, and Hermes' sort is not faster on sorted input. */
function sortEvents(events: PracticeEvent[]): void {
  const isSorted = events.every(
    (event, index) => compareEvents(events[index - 1] ?? event, event) <= 0,
  );
  if (!isSorted) {
    events.sort(compareEvents);
  }
}

export function removeEvent(eventsByMonth: EventsByMonth, event: PracticeEvent): EventsByMonth {
  const month = getMonthKey(event.date);
  const { [month]: events = NO_EVENTS, ...otherMonths } = eventsByMonth;
  const remainingEvents = events.filter(({ id }) => id !== event.id);
  return remainingEvents.length > 0 ? { ...otherMonths, [month]: remainingEvents } : otherMonths;
}
