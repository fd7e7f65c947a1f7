import { strToU8 } from 'fflate';

import { buildEvent, buildIntervalTask, buildSchedule, buildTask, TODAY } from '../builders';
import { createTestPhone } from '../createTestPhone';
import { buildExportFile } from './sampleFiles';
import { exportText, getRefusalReason, importOnNewPhone, readFile } from './transferPhone';

const TASK = buildTask({ fromDate: '2027-01-04' });
const EVENT = buildEvent({ id: 'first', date: '2027-01-04', note: 'Lección 第三章 🎸' });
const FILE = buildExportFile({ tasks: [TASK], events: [EVENT] });

const buildFileWithEvent = (fields: object) => ({ ...FILE, events: [{ ...EVENT, ...fields }] });
const buildFileWithTask = (fields: object) => ({ ...FILE, tasks: [{ ...TASK, ...fields }] });

describe('a refused file', () => {
  const revision = { fromDate: TODAY, weekdays: [1] };
  const reversedSkip = { id: 'skip', taskId: null, fromDate: TODAY, toDate: '2027-01-01' };

  test.each<[string, object | string, string]>([
    ['only a version', { formatVersion: 1 }, '“schedules” is missing'],
    ['no version', { ...FILE, formatVersion: undefined }, '“formatVersion” is missing'],
    ['a newer version', { ...FILE, formatVersion: 2 }, 'newer version of Rondo (format 2)'],
    [
      'text as a duration',
      buildFileWithEvent({ durationSec: 'x' }),
      'Entry 1 (“Guitar”): “durationSec” must be a number, but is “x”.',
    ],
    [
      '0 rounds',
      { ...FILE, tasks: [buildIntervalTask({ rounds: 0 })] },
      'Task 1 (“Tabata”): “rounds” must be at least 1, but is 0.',
    ],
    ['30 February', buildFileWithEvent({ date: '2027-02-30' }), '“date” must be a real date'],
    ['an ambiguous date', buildFileWithEvent({ date: '2/3/2021' }), 'but is “2/3/2021”'],
    [
      'a duplicate id',
      { ...FILE, events: [EVENT, EVENT] },
      'Entry 2 (“Guitar”): “id” “first” is used twice.',
    ],
    ['a null record', { ...FILE, tasks: [null] }, 'Task 1: it must be a record with fields'],
    [
      'a huge id',
      buildFileWithEvent({ id: 'x'.repeat(201) }),
      '“id” must be at most 200 characters long',
    ],
    [
      'a long note',
      buildFileWithEvent({ note: 'x'.repeat(2001) }),
      '“note” must be at most 2,000 characters long',
    ],
    [
      'intervals without times',
      buildFileWithTask({ mode: 'interval' }),
      '“workSec” must be set for intervals',
    ],
    [
      'two revisions on a date',
      buildFileWithTask({ planRevisions: [revision, revision] }),
      '“planRevisions” must be in date order',
    ],
    ['a reversed skip', { ...FILE, skipPeriods: [reversedSkip] }, '“toDate” must not be before'],
    [
      'too many events',
      { ...FILE, events: new Array(200_001).fill(0) },
      'limit of 200,000 entries',
    ],
    ['half of the JSON', JSON.stringify(FILE).slice(0, 300), 'damaged or incomplete'],
    ['nothing', '', 'It is empty.'],
    ['bytes that are not UTF-8', Uint8Array.of(0x7b, 0xe9, 0x7d), 'not UTF-8'],
    ['a Loop database', strToU8('SQLite format 3\0'), '“Export as CSV”'],
  ])('with %s names the cause and changes nothing', async (_title, content, expectedCause) => {
    const phone = await createTestPhone({ data: { tasks: [buildTask({ name: 'Piano' })] } });
    const { data } = phone.getState();
    const storedValues = new Map(phone.services.storage.values);

    const importState = await readFile(phone, content);
    expect(importState).toEqual({
      status: 'refused',
      reason: expect.stringContaining(expectedCause),
    });
    await phone.restart();
    expect(phone.services.storage.values).toEqual(storedValues);
    expect(phone.getState().data).toEqual(data);
  });

  test('that is Rondo’s own CSV points to the JSON backup', async () => {
    const csv = await exportText(await createTestPhone({ data: { events: [EVENT] } }), 'csv');
    expect(await getRefusalReason(csv)).toContain('Use the JSON backup');
  });
});

describe('an accepted file', () => {
  const indentedJson = JSON.stringify(FILE, null, 2);
  const reverseKeys = (record: object) => Object.fromEntries(Object.entries(record).reverse());

  test.each<[string, object | string]>([
    ['a byte order mark', `\uFEFF${JSON.stringify(FILE)}`],
    ['indentation', indentedJson],
    ['CRLF', indentedJson.replaceAll('\n', '\r\n')],
    ['another key order', reverseKeys({ ...FILE, events: [reverseKeys(EVENT)] })],
    ['unknown fields', { ...buildFileWithEvent({ mood: 'good' }), device: 'Pixel' }],
  ])('gives the same result with %s', async (_title, content) => {
    const { data: expectedData } = await importOnNewPhone(FILE);
    expect((await importOnNewPhone(content)).data).toEqual(expectedData);
  });

  test('needs only the fields of format 1 that are not optional', async () => {
    const { color, icon, planRevisions, deletedAt, prepareSec, roundNames, priorHours, ...task } =
      TASK;
    const { active, ...schedule } = buildSchedule();
    const file = { ...FILE, schedules: [schedule], tasks: [task], skipPeriods: undefined };
    const { data } = await importOnNewPhone(file);
    expect(data).toMatchObject({
      schedules: [{ active: true }],
      tasks: [{ ...TASK, color: 'teal' }],
    });
  });

  test('plans nothing for an archived task without revisions', async () => {
    const { data } = await importOnNewPhone(
      buildFileWithTask({ archived: true, planRevisions: undefined }),
    );
    expect(data.tasks[0]?.planRevisions).toEqual([]);
  });

  test('revises a plan that disagrees with the weekdays, from today', async () => {
    const { data } = await importOnNewPhone(buildFileWithTask({ weekdays: [5] }));
    expect(data.tasks[0]?.planRevisions).toEqual([
      ...TASK.planRevisions,
      { fromDate: TODAY, weekdays: [5] },
    ]);
  });

  test('keeps an event whose task is not in the file', async () => {
    const { events } = await importOnNewPhone({ ...FILE, tasks: [] });
    expect(events).toEqual([EVENT]);
  });

  test('puts a task whose schedule is not in the file into "My week"', async () => {
    const { data } = await importOnNewPhone({ ...FILE, schedules: [] });
    expect(data.schedules).toMatchObject([{ id: data.tasks[0]?.scheduleId, name: 'My week' }]);
  });

  test('creates no schedule for a deleted task', async () => {
    const file = {
      ...buildFileWithTask({ archived: true, deletedAt: TASK.createdAt }),
      schedules: [],
    };
    expect((await importOnNewPhone(file)).data.schedules).toEqual([]);
  });

  test('stores events in UTC and in the order in which they started', async () => {
    const startTimes = ['2027-01-04T08:00:00Z', '2027-01-04T09:30:00+02:00'];
    const fileEvents = startTimes.map(startedAt => ({ ...EVENT, id: startedAt, startedAt }));
    const { events } = await importOnNewPhone({ ...FILE, events: fileEvents });
    expect(events.map(event => event.startedAt)).toEqual([
      '2027-01-04T07:30:00.000Z',
      '2027-01-04T08:00:00.000Z',
    ]);
  });

  test('loads again when a timestamp is at the edge of the calendar', async () => {
    const file = buildFileWithTask({
      createdAt: '0000-01-01T00:00:00+14:00',
      planRevisions: undefined,
    });
    expect((await importOnNewPhone(file)).data.tasks).toHaveLength(1);
  });

  test('loads again with a month of 1,000 full-length CJK notes', async () => {
    const events = Array.from({ length: 1000 }, () => buildEvent({ note: '練'.repeat(2000) }));
    expect((await importOnNewPhone({ ...FILE, events })).events).toEqual(events);
  });
});
