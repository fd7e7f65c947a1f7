import Papa from 'papaparse';

import { toTimestamp } from '../../src/domain/dates';
import { describeNotices } from '../../src/domain/transfer/importNotices';
import { MONDAY, WEDNESDAY } from '../builders';
import { createTestPhone } from '../createTestPhone';
import { readFixture } from './readFixture';
import { TIME_TRACKER_HEADER } from './sampleFiles';
import { getRefusalReason, importFile, importOnNewPhone, readPreview } from './transferPhone';

const SAMPLE = readFixture('simple-time-tracker.csv');
const SAMPLE_ROWS = Papa.parse<string[]>(SAMPLE, { skipEmptyLines: true }).data;
const ISO_DATE_PATTERN = /(\d{4})-(\d\d)-(\d\d)/g;

const buildCsv = (...rows: string[]) => [TIME_TRACKER_HEADER, ...rows].join('\n');

describe('records', () => {
  test('become events at their local start time', async () => {
    const { events } = await importOnNewPhone(SAMPLE);
    expect(events).toMatchObject([
      {
        taskName: '读书',
        date: '2026-12-27',
        startedAt: '2026-12-27T22:50:00.000Z',
        note: '第三章',
      },
      { taskName: 'Guitar', durationSec: 2810, note: 'Scales, then "Blackbird"' },
      { taskName: 'Español', durationSec: 1200, note: 'Subjuntivo\nLección 4' },
      { taskName: 'Guitar', durationSec: 1800, note: null },
    ]);
  });

  test('become tasks in a paused schedule, with their usual days and median minutes', async () => {
    const { data } = await importOnNewPhone(SAMPLE);
    expect(data.schedules).toMatchObject([{ active: false }]);
    expect(data.tasks[0]).toMatchObject({
      weekdays: [MONDAY, WEDNESDAY],
      plannedMinutes: 38,
      planRevisions: [],
    });
  });

  test.each([
    [
      'the duration across a DST change',
      '2026-10-25 02:30:00,2026-10-25 02:40:00,,,,1:10:0,70',
      4200,
    ],
    [
      'the two times when the duration is whole minutes',
      '2027-01-04 18:00:00,2027-01-04 18:46:50,,,,46',
      2810,
    ],
    ['times with offsets', '2027-01-04T18:00:00+01:00,2027-01-04T17:30:00Z', 1800],
    ['12-hour times', '1/14/26 11:50 AM,1/14/26 12:20 PM', 1800],
  ])('use %s', async (_title, cells, durationSec) => {
    expect((await importOnNewPhone(buildCsv(`Run,${cells}`))).events).toMatchObject([
      { durationSec },
    ]);
  });

  test('are counted and explained when they are left out or shortened', async () => {
    const times = '2027-01-04 18:00:00,2027-01-04 18:30:00';
    const { preview } = await importOnNewPhone(
      buildCsv(
        'Run,2027-01-01 08:00:00,2027-01-02 08:00:01',
        'Run,2027-01-03 08:00:00,2027-01-03 08:00:00',
        'Total,,',
        `Run,${times}`,
        `Run,${times}`,
        `${'🎸'.repeat(61)},${times},${'x'.repeat(2001)}`,
      ),
    );
    expect(describeNotices(preview.notices)).toEqual([
      '1 row left out: longer than 24 hours',
      '1 row left out: shorter than 1 second',
      '1 row left out: no activity, start or end',
      '1 row left out: same task and start as another',
      '1 name shortened to 60 characters',
      '1 note shortened to 2,000 characters',
    ]);
  });

  test('all arrive from a file that is parsed in several chunks', async () => {
    const note = 'First line, "quoted"\nsecond line é';
    const rows = Array.from({ length: 6000 }, (_, index) => {
      const times = [index, index + 0.5].map(hour =>
        toTimestamp(Date.UTC(2026, 0) + hour * 3_600_000),
      );
      return ['Guitar', ...times, note];
    });
    const { events } = await importOnNewPhone(buildCsv(Papa.unparse(rows, { quotes: true })));
    expect(events.map(event => event.note)).toEqual(rows.map(() => note));
  });

  test('are not added again by a second import', async () => {
    const phone = await createTestPhone();
    await importFile(phone, SAMPLE, 'merge');
    expect(Object.values((await readPreview(phone, SAMPLE)).addedCounts)).toEqual([0, 0, 0, 0, 0]);
  });

  test('are not added again by a second import in another time zone', async () => {
    const phone = await createTestPhone();
    await importFile(phone, SAMPLE, 'merge');
    phone.services.clock.timeZone = 'America/New_York';
    expect((await readPreview(phone, SAMPLE)).addedCounts.eventCount).toBe(0);
  });
});

test.each([
  ['semicolons', Papa.unparse(SAMPLE_ROWS, { delimiter: ';' })],
  ['tabs and LF', Papa.unparse(SAMPLE_ROWS, { delimiter: '\t', newline: '\n' })],
  ['every cell quoted', Papa.unparse(SAMPLE_ROWS, { quotes: true })],
  ['an upper-case header', SAMPLE.replace(TIME_TRACKER_HEADER, TIME_TRACKER_HEADER.toUpperCase())],
  ['a title row', Papa.unparse([['My "practice"'], [], ...SAMPLE_ROWS])],
  ['blank rows', SAMPLE.replaceAll('\r\n', '\r\n,,,\r\n\r\n')],
  ['a name in another letter case', SAMPLE.replace('"Guitar",2027-01-06', '"GUITAR",2027-01-06')],
  ['decomposed accents in a name', SAMPLE.replace('Español', 'Español'.normalize('NFD'))],
  ['day-first dates', SAMPLE.replace(ISO_DATE_PATTERN, '$3/$2/$1')],
  ['month-first dates', SAMPLE.replace(ISO_DATE_PATTERN, '$2/$3/$1')],
  ['dotted dates', SAMPLE.replace(ISO_DATE_PATTERN, '$3.$2.$1')],
  ['month names', SAMPLE.replace(/2027-01-(\d\d)/g, '$1 Jan 2027')],
])('gives the same result when saved with %s', async (_title, text) => {
  const { data: expectedData } = await importOnNewPhone(SAMPLE);
  expect((await importOnNewPhone(text)).data).toEqual(expectedData);
});

test.each([
  [
    'an ambiguous date',
    'Run,02/03/2021 08:00,02/03/2021 09:00',
    'Row 2 has “02/03/2021 08:00” in “time started”, where the day and the month are ambiguous',
  ],
  ['an impossible date', 'Run,2027-02-30 08:00:00,2027-02-30 09:00:00', 'not a real date'],
  [
    'an open quotation mark',
    'Run,2027-01-04 08:00:00,2027-01-04 09:00:00,"Oops\nRun',
    'quotation mark',
  ],
  ['surplus cells', 'Run,2027-01-04 08:00:00,2027-01-04 09:00:00,a,b,c,d,e,f', 'more cells'],
  ['a header alone', '', 'no records'],
])('refuses %s with the cause', async (_title, row, expectedCause) => {
  expect(await getRefusalReason(buildCsv(row))).toContain(expectedCause);
});
