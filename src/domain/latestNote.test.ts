import { buildEvent } from '../../test/builders';
import { insertEvents } from './events';
import { findLatestNoteEvent } from './latestNote';
import type { PracticeEvent } from './schemas';

function findGuitarNote(events: Partial<PracticeEvent>[]) {
  const eventsByMonth = insertEvents(
    {},
    events.map(overrides => buildEvent(overrides)),
  );
  return findLatestNoteEvent(eventsByMonth, 'guitar')?.note;
}

test('finds the latest of several notes', () => {
  const events = ['2026-12-30', '2027-01-04', '2027-01-06'].map(date => ({ date, note: date }));
  expect(findGuitarNote(events)).toBe('2027-01-06');
});

test('passes over later events without a note', () => {
  expect(findGuitarNote([{ date: '2026-03-02', note: 'Scales' }, { date: '2027-01-06' }])).toBe(
    'Scales',
  );
});

test('ignores the notes of other tasks', () => {
  expect(findGuitarNote([{ note: null }, { taskName: 'Run', note: 'Windy' }])).toBeUndefined();
});
