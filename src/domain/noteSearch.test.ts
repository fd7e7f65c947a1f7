import { buildEvent } from '../../test/builders';
import { getMonthEvents, insertEvents } from './events';
import {
  findBatchEndIndex,
  INDEX_BATCH_EVENT_COUNT,
  indexNotes,
  listMonthsNewestFirst,
  parseSearchTerms,
  searchNotes,
} from './noteSearch';
import type { PracticeEvent } from './schemas';

function findNotes(events: PracticeEvent[], query: string) {
  const months = listMonthsNewestFirst(insertEvents({}, events));
  return searchNotes(months, parseSearchTerms(query)).map(event => event.note);
}

describe('searchNotes', () => {
  test.each([
    ['CHORUS', 'Chorus clean'],
    ['etude', 'Played the Étude'],
    ['étude', 'Played the etude'],
    ['étude', 'Played the e\u0301tude'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İSTANBUL'],
    ['didn’t', "Didn't rush"],
    ['οδοσ', 'ΟΔΌΣ'],
    ['гаммы', 'ГАММЫ'],
    ['音階', '今日は音階の練習'],
    ['연습', '기타 연습'],
    ['كتب', 'كَتَبَ'],
    ['अभ्यास', 'आज का अभ्यास'],
    ['🎸', 'New strings 🎸'],
    ['(96', 'Bridge (96 bpm)'],
    ['  bpm   bridge ', 'Bridge at 96 bpm'],
  ])('"%s" finds "%s"', (query, note) => {
    const events = [buildEvent({ note }), buildEvent({ note: 'Unrelated' }), buildEvent()];

    expect(findNotes(events, query)).toEqual([note]);
  });

  test('requires every term', () => {
    expect(findNotes([buildEvent({ note: 'Chorus clean' })], 'chorus bridge')).toEqual([]);
  });

  test.each(['', '   ', '\u0301'])('finds nothing for the blank query %j', query => {
    expect(findNotes([buildEvent({ note: 'Chorus clean' })], query)).toEqual([]);
  });

  test('lists the newest event first', () => {
    const dates = ['2026-12-31', '2027-01-02', '2027-01-09'];
    const events = dates.map(date => buildEvent({ date, note: `Scales ${date}` }));

    expect(findNotes(events, 'scales')).toEqual([
      'Scales 2027-01-09',
      'Scales 2027-01-02',
      'Scales 2026-12-31',
    ]);
  });
});

test('indexNotes keeps the index of a month when another month changes', () => {
  const eventsByMonth = insertEvents({}, [buildEvent({ date: '2026-12-01', note: 'Scales' })]);
  const index = indexNotes(getMonthEvents(eventsByMonth, '2026-12'));

  const changedEvents = insertEvents(eventsByMonth, [buildEvent({ date: '2027-01-01' })]);

  expect(indexNotes(getMonthEvents(changedEvents, '2026-12'))).toBe(index);
});

describe('findBatchEndIndex', () => {
  const halfBatch = new Array<PracticeEvent>(INDEX_BATCH_EVENT_COUNT / 2).fill(buildEvent());
  const months = [halfBatch, halfBatch, halfBatch];

  test('ends with the month that fills the batch', () => {
    expect(findBatchEndIndex(months, 0)).toBe(2);
  });

  test('ends with the last month', () => {
    expect(findBatchEndIndex(months, 2)).toBe(3);
  });
});
