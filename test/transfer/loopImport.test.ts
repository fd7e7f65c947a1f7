import { ALL_WEEKDAYS } from '../../src/domain/dates';
import { listAllEvents } from '../../src/domain/events';
import { calculateStreaks } from '../../src/domain/streaks';
import { describeNotices } from '../../src/domain/transfer/importNotices';
import { buildEvent, FRIDAY, MONDAY, TODAY } from '../builders';
import { createTestPhone } from '../createTestPhone';
import type { LoopHabitOptions } from './sampleFiles';
import { buildLoopZip, buildSampleLoopZip, buildZip, LOOP_HABITS_HEADER } from './sampleFiles';
import {
  commitImport,
  getRefusalReason,
  importFile,
  importOnNewPhone,
  readPreview,
} from './transferPhone';

const THREE_TICKS = ['2027-01-10,YES_MANUAL,', '2027-01-09,YES_MANUAL,', '2027-01-08,YES_MANUAL,'];

function importHabit(options: Omit<LoopHabitOptions, 'name'>) {
  return importOnNewPhone(buildLoopZip([{ name: 'Read', ...options }]));
}

describe('rows', () => {
  test('turns a tick into a 10-minute event with its note', async () => {
    const { events } = await importHabit({ rows: ['2027-01-10,YES_MANUAL,"Calm, at last"'] });
    expect(events).toMatchObject([
      { taskName: 'Read', date: '2027-01-10', durationSec: 600, note: 'Calm, at last' },
    ]);
  });

  test('makes no event of a day that was not done, and reports its note', async () => {
    const { events, preview } = await importHabit({
      rows: ['2027-01-10,YES_AUTO,', '2027-01-09,NO,Ill', '2027-01-08,UNKNOWN,'],
    });
    expect(events).toEqual([]);
    expect(describeNotices(preview.notices)).toEqual([
      '1 note left out: the day was not marked done',
      '2 days not marked done, so not counted as practice',
    ]);
  });

  test('turns consecutive skips into one skip period', async () => {
    const { data } = await importHabit({ rows: ['2027-01-10,SKIP,', '2027-01-09,3,'] });
    expect(data.skipPeriods).toMatchObject([
      { taskId: data.tasks[0]?.id, fromDate: '2027-01-09', toDate: '2027-01-10' },
    ]);
  });

  test.each([
    ['minutes', 45_000, { durationSec: 2700, repetitions: null }],
    ['Hours', 1500, { durationSec: 5400, repetitions: null }],
    ['pages', 12_000, { repetitions: 12, note: null }],
    ['pages', 3500, { repetitions: 4, note: '3.5 pages' }],
    ['steps', 150_000_000, { repetitions: null, note: '150000 steps' }],
  ])('reads an amount in %s of %d thousandths', async (unit, value, expectedFields) => {
    const { events } = await importHabit({ unit, rows: [`2027-01-10,${value},`] });
    expect(events).toMatchObject([expectedFields]);
  });

  test('gives the chosen minutes to ticks, but not to recorded times', async () => {
    const phone = await createTestPhone();
    await readPreview(phone, buildSampleLoopZip());
    await commitImport(phone, 'merge', 25);
    const { tasks, eventsByMonth } = phone.getState().data;
    expect(tasks.map(task => task.plannedMinutes)).toEqual([25, 25, 45]);
    expect(listAllEvents(eventsByMonth).map(event => event.durationSec / 60)).toEqual([
      25, 25, 25, 25, 45,
    ]);
  });
});

describe('plans', () => {
  test('brings the streak of a daily habit', async () => {
    const { data } = await importHabit({ rows: THREE_TICKS });
    expect(calculateStreaks(data, TODAY).currentStreak).toBe(3);
  });

  test('ends the plan of an archived habit after its last entry', async () => {
    const { data } = await importHabit({
      isArchived: true,
      rows: ['2027-01-05,2,', '2027-01-04,2,'],
    });
    expect(data.tasks[0]?.planRevisions).toEqual([
      { fromDate: '2027-01-04', weekdays: ALL_WEEKDAYS },
      { fromDate: '2027-01-06', weekdays: [] },
    ]);
  });

  test('plans another frequency on its usual weekdays, from today', async () => {
    const mondays = ['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04'];
    const rows = [...mondays, '2027-01-01', '2027-01-08', '2027-01-05'].map(date => `${date},2,`);
    const { data } = await importHabit({ frequency: '2,7', rows });
    expect(data.tasks[0]?.planRevisions).toEqual([{ fromDate: TODAY, weekdays: [MONDAY, FRIDAY] }]);
  });

  test('plans from today when it is merged into an app that has events', async () => {
    const phone = await createTestPhone({ data: { events: [buildEvent()] } });
    await importFile(phone, buildLoopZip([{ name: 'Read', rows: THREE_TICKS }]), 'merge');
    expect(phone.getState().data.tasks[0]?.planRevisions).toEqual([
      { fromDate: TODAY, weekdays: ALL_WEEKDAYS },
    ]);
  });
});

describe('files', () => {
  test.each([
    ['1.8', 'Position,Name,Description,NumRepetitions,Interval,Color\n001,Read,,1,1,#FF8F00\n', ''],
    [
      '2.0',
      'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Read,,,1,1,#FF8F00\n',
      '',
    ],
    [
      '2.0, packed again',
      'Position,Name,Question,Description,NumRepetitions,Interval,Color\r\n1,Read,,,1,1,#FF8F00',
      'Loop/',
    ],
  ])('reads version %s', async (_version, habitsCsv, directory) => {
    const zip = buildZip({
      [`${directory}Habits.csv`]: habitsCsv,
      [`${directory}001 Read/Checkmarks.csv`]: '2027-01-10,2\n2027-01-09,1\n2027-01-08,0\n',
    });
    expect((await importOnNewPhone(zip)).events).toMatchObject([
      { taskName: 'Read', date: '2027-01-10' },
    ]);
  });

  test('joins a habit with a non-Latin name by its number', async () => {
    const { events } = await importOnNewPhone(buildSampleLoopZip());
    expect(events).toContainEqual(expect.objectContaining({ taskName: 'Чтение', note: 'Глава 3' }));
  });

  test('keeps two habits of one name apart', async () => {
    const habit = { name: 'Read', rows: THREE_TICKS };
    const { preview } = await importOnNewPhone(buildLoopZip([habit, habit]));
    expect(preview.fileCounts).toMatchObject({ taskCount: 2, eventCount: 6 });
  });

  test('adds nothing on a second import', async () => {
    const phone = await createTestPhone();
    await importFile(phone, buildSampleLoopZip(), 'merge');
    const { addedCounts } = await readPreview(phone, buildSampleLoopZip());
    expect(Object.values(addedCounts)).toEqual([0, 0, 0, 0, 0]);
  });

  test.each([
    [
      'an unknown value',
      buildLoopZip([{ name: 'Read', rows: ['2027-01-10,MAYBE,'] }]),
      'Row 2 of “001 Read/Checkmarks.csv” has the value “MAYBE”',
    ],
    [
      'an ambiguous date',
      buildLoopZip([{ name: 'Read', rows: ['1/2/2027,2,'] }]),
      'the date “1/2/2027”',
    ],
    ['another zip', buildZip({ 'notes.txt': 'Hello' }), 'no Habits.csv'],
    ['Habits.csv alone', `${LOOP_HABITS_HEADER}\n`, 'Choose the whole zip'],
  ])('refuses %s with the cause', async (_title, content, expectedCause) => {
    expect(await getRefusalReason(content)).toContain(expectedCause);
  });
});
