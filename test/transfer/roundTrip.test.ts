import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { TASK_COLORS, TASK_ICONS } from '../../src/domain/appearance';
import { evaluateAwards } from '../../src/domain/awards';
import { addDays, ALL_WEEKDAYS, toTimestamp } from '../../src/domain/dates';
import { listAllEvents } from '../../src/domain/events';
import type { Bounds } from '../../src/domain/limits';
import { LIMITS } from '../../src/domain/limits';
import { revisePlans } from '../../src/domain/tasks';
import type { ExportFile } from '../../src/domain/transfer/exportFile';
import { buildAppData, buildTask, TODAY } from '../builders';
import { createTestPhone } from '../createTestPhone';
import { NOW } from './sampleFiles';
import { exportText, importOnNewPhone } from './transferPhone';

const SEED = 20270111;
const RUN_COUNT = 60;

const createText = ({ min, max }: Bounds) =>
  fc.string({ unit: 'binary', minLength: min, maxLength: max });
const createRecords = <Item extends { id: string }>(
  record: fc.Arbitrary<Item>,
  maxLength: number,
) => fc.uniqueArray(record, { selector: item => item.id, maxLength, size: 'max' });

const date = fc.integer({ min: -800, max: 0 }).map(offset => addDays(TODAY, offset));
const timestamp = fc.integer({ min: 0, max: NOW.nowMs }).map(toTimestamp);
const taskId = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const scheduleId = fc.constantFrom('x', 'y', 'z');

const schedule = fc.record({
  id: scheduleId,
  name: createText(LIMITS.scheduleNameLength),
  createdAt: timestamp,
  active: fc.boolean(),
});

const task = fc
  .record({
    id: taskId,
    scheduleId,
    name: createText(LIMITS.taskNameLength),
    weekdays: fc.shuffledSubarray(ALL_WEEKDAYS, { minLength: 1 }),
    plannedMinutes: fc.integer(LIMITS.plannedMinutes),
    startTime: fc.constantFrom(null, '00:00', '23:59'),
    mode: fc.constantFrom('plain' as const, 'interval' as const),
    workSec: fc.integer(LIMITS.phaseSec),
    restSec: fc.integer(LIMITS.phaseSec),
    rounds: fc.integer(LIMITS.rounds),
    sound: fc.boolean(),
    archived: fc.boolean(),
    deletedAt: fc.option(timestamp, { freq: 2 }),
    color: fc.constantFrom(...TASK_COLORS),
    icon: fc.constantFrom(...TASK_ICONS),
    prepareSec: fc.integer(LIMITS.prepareSec),
    roundNames: fc.array(createText(LIMITS.roundNameLength)),
    priorHours: fc.nat(400).map(quarterHours => quarterHours / 4),
    planRevisions: fc
      .uniqueArray(fc.record({ fromDate: date, weekdays: fc.subarray(ALL_WEEKDAYS) }), {
        selector: revision => revision.fromDate,
      })
      .map(revisions =>
        revisions.sort((first, second) => first.fromDate.localeCompare(second.fromDate)),
      ),
  })
  .map(buildTask);

const event = fc.record({
  id: fc.uuid(),
  taskId,
  taskName: createText(LIMITS.taskNameLength),
  date,
  startedAt: timestamp,
  durationSec: fc.integer(LIMITS.durationSec),
  repetitions: fc.option(fc.integer(LIMITS.repetitions)),
  note: fc.option(createText(LIMITS.noteLength)),
  source: fc.constantFrom('timer' as const, 'manual' as const),
  completed: fc.boolean(),
});

const skipPeriod = fc
  .record({ id: fc.uuid(), taskId: fc.option(taskId), fromDate: date, dayCount: fc.nat(40) })
  .map(({ dayCount, ...fields }) => ({ ...fields, toDate: addDays(fields.fromDate, dayCount) }));

/** Data with the invariants that the store maintains. A task without a schedule is deleted. */
const appData = fc
  .record({
    schedules: createRecords(schedule, 3),
    tasks: createRecords(task, 6),
    events: createRecords(event, 40),
    skipPeriods: createRecords(skipPeriod, 5),
  })
  .map(records => {
    const tasks = records.tasks.map(item => {
      const hasSchedule = records.schedules.some(({ id }) => id === item.scheduleId);
      const deletedAt = item.deletedAt ?? (hasSchedule ? null : item.createdAt);
      return { ...item, deletedAt, archived: item.archived || deletedAt !== null };
    });
    const data = { ...records, tasks: revisePlans(tasks, records.schedules, TODAY) };
    return { ...data, awards: evaluateAwards(buildAppData(data), NOW) };
  })
  .chain(data =>
    fc
      .shuffledSubarray(data.awards, { minLength: data.awards.length })
      .map(awards => ({ ...data, awards })),
  );

it('export then Replace restores every exported collection exactly', async () => {
  await fc.assert(
    fc.asyncProperty(appData, async data => {
      const phone = await createTestPhone({ data });
      const expectedData = phone.getState().data;
      const imported = await importOnNewPhone(await exportText(phone, 'json'));
      expect(imported.data).toEqual(expectedData);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});

/** These files were written by version 1.0.0. Never regenerate them: later releases must open them. */
describe('format 1', () => {
  const readFixture = (name: string) =>
    readFileSync(join(__dirname, '../fixtures/format-1', name), 'utf8');
  const exportJson = readFixture('export.json');
  const { schedules, tasks, skipPeriods, events } = JSON.parse(exportJson) as ExportFile;
  const awards = [{ code: 'first_practice', earnedAt: '2026-12-28T08:30:00.000Z' }];

  it('still imports', async () => {
    const imported = await importOnNewPhone(exportJson);
    expect(imported.data).toMatchObject({ schedules, tasks, skipPeriods, awards });
    expect(imported.events).toMatchObject(events);
  });

  it('still loads from storage', async () => {
    const phone = await createTestPhone();
    await phone.services.storage.setMany(
      JSON.parse(readFixture('stored.json')) as Record<string, string>,
    );
    await phone.restart();

    const { data } = phone.getState();
    expect(data).toMatchObject({ schedules, tasks, skipPeriods, awards });
    expect(data).toMatchObject({ settings: { theme: 'dark' }, session: { accumulatedSec: 25 } });
    expect(listAllEvents(data.eventsByMonth)).toMatchObject(events);
  });
});
