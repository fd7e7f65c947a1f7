import { buildEvent } from '../../test/builders';
import {
  countEvents,
  findEvent,
  getDayEvents,
  insertEvents,
  listAllEvents,
  listEventMonths,
  removeEvent,
} from './events';

const DECEMBER_EVENT = buildEvent({ date: '2026-12-31' });
const MORNING_EVENT = buildEvent({ date: '2027-01-11', startedAt: '2027-01-11T06:00:00.000Z' });
const EVENING_EVENT = buildEvent({ date: '2027-01-11', startedAt: '2027-01-11T18:00:00.000Z' });
const EVENTS_BY_MONTH = insertEvents({}, [EVENING_EVENT, DECEMBER_EVENT, MORNING_EVENT]);

describe('insertEvents', () => {
  test('orders events by date, then by start', () => {
    expect(listAllEvents(EVENTS_BY_MONTH)).toEqual([DECEMBER_EVENT, MORNING_EVENT, EVENING_EVENT]);
  });

  test('files an event under its local date, not its UTC timestamp', () => {
    const event = buildEvent({ date: '2027-02-01', startedAt: '2027-01-31T23:30:00.000Z' });

    expect(insertEvents({}, [event])).toEqual({ '2027-02': [event] });
  });

  test('keeps the array of an untouched month', () => {
    const eventsByMonth = insertEvents(EVENTS_BY_MONTH, [buildEvent()]);

    expect(eventsByMonth['2026-12']).toBe(EVENTS_BY_MONTH['2026-12']);
  });

  test('does not mutate its input', () => {
    insertEvents(EVENTS_BY_MONTH, [buildEvent()]);

    expect(countEvents(EVENTS_BY_MONTH)).toBe(3);
  });
});

describe('removeEvent', () => {
  test('keeps the other events of the month', () => {
    expect(removeEvent(EVENTS_BY_MONTH, MORNING_EVENT)['2027-01']).toEqual([EVENING_EVENT]);
  });

  test('drops a month that becomes empty', () => {
    expect(listEventMonths(removeEvent(EVENTS_BY_MONTH, DECEMBER_EVENT))).toEqual(['2027-01']);
  });

  test('ignores an event that is not present', () => {
    const absentEvent = buildEvent({ date: '2020-01-01' });

    expect(removeEvent(EVENTS_BY_MONTH, absentEvent)).toEqual(EVENTS_BY_MONTH);
  });
});

test('listEventMonths is ascending whatever the order of insertion', () => {
  expect(listEventMonths(EVENTS_BY_MONTH)).toEqual(['2026-12', '2027-01']);
});

test('getDayEvents leaves out the other days of the month', () => {
  expect(getDayEvents(EVENTS_BY_MONTH, '2027-01-12')).toEqual([]);
});

test('findEvent selects by id within a day', () => {
  expect(findEvent(EVENTS_BY_MONTH, '2027-01-11', EVENING_EVENT.id)).toBe(EVENING_EVENT);
});
