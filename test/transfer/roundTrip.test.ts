import fc from 'fast-check';

import { TASK_COLORS, TASK_ICONS } from '../../src/domain/appearance';
import { evaluateAwards } from '../../src/domain/awards';
import { addDays, ALL_WEEKDAYS, toTimestamp } from '../../src/domain/dates';
import type { Bounds } from '../../src/domain/limits';
import { LIMITS } from '../../src/domain/limits';
import { revisePlans } from '../../src/domain/tasks';
import { buildAppData, buildTask, TODAY } from '../builders';
import { createTestPhone } from '../createTestPhone';
import { NOW } from './sampleFiles';
import { exportText, importOnNewPhone } from './transferPhone';

const SEED = 20270111;
const RUN_COUNT = 60;

const createTextArbitrary = ({ min, max }: Bounds) =>
  fc.string({ unit: 'binary', minLength: min, maxLength: max });
const createRecordsArbitrary = <Item extends { id: string }>(
  record: fc.Arbitrary<Item>,
  maxLength: number,
) => fc.uniqueArray(record, { selector: item => item.id, maxLength, size: 'max' });

const dateArbitrary = fc.integer({ min: -800, max: 0 }).map(offset => addDays(TODAY, offset));
const timestampArbitrary = fc.integer({ min: 0, max: NOW.nowMs }).map(toTimestamp);
const taskIdArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const scheduleIdArbitrary = fc.constantFrom('x', 'y', 'z');

const scheduleArbitrary = fc.record({
  id: scheduleIdArbitrary,
  name: createTextArbitrary(LIMITS.scheduleNameLength),
  createdAt: timestampArbitrary,
  active: fc.boolean(),
});

const taskArbitrary = fc
  .record({
    id: taskIdArbitrary,
    scheduleId: scheduleIdArbitrary,
    name: createTextArbitrary(LIMITS.taskNameLength),
    weekdays: fc.shuffledSubarray(ALL_WEEKDAYS, { minLength: 1 }),
    plannedMinutes: fc.integer(LIMITS.plannedMinutes),
    startTime: fc.constantFrom(null, '00:00', '23:59'),
    mode: fc.constantFrom('plain' as const, 'interval' as const),
    workSec: fc.integer(LIMITS.phaseSec),
    restSec: fc.integer(LIMITS.phaseSec),
    rounds: fc.integer(LIMITS.rounds),
    sound: fc.boolean(),
    vibrate: fc.boolean(),
    reminderOn: fc.boolean(),
    reminderOffsetMin: fc.integer(LIMITS.reminderOffsetMin),
    archived: fc.boolean(),
    deletedAt: fc.option(timestampArbitrary, { freq: 2 }),
    color: fc.constantFrom(...TASK_COLORS),
    icon: fc.constantFrom(...TASK_ICONS),
    prepareSec: fc.integer(LIMITS.prepareSec),
    roundNames: fc.array(createTextArbitrary(LIMITS.roundNameLength)),
    priorHours: fc.nat(400).map(quarterHours => quarterHours / 4),
    planRevisions: fc
      .uniqueArray(fc.record({ fromDate: dateArbitrary, weekdays: fc.subarray(ALL_WEEKDAYS) }), {
        selector: revision => revision.fromDate,
      })
      .map(revisions =>
        revisions.sort((first, second) => first.fromDate.localeCompare(second.fromDate)),
      ),
  })
  .map(buildTask);

const eventArbitrary = fc.record({
  id: fc.uuid(),
  taskId: taskIdArbitrary,
  taskName: createTextArbitrary(LIMITS.taskNameLength),
  date: dateArbitrary,
  startedAt: timestampArbitrary,
  durationSec: fc.integer(LIMITS.durationSec),
  repetitions: fc.option(fc.integer(LIMITS.repetitions)),
  note: fc.option(createTextArbitrary(LIMITS.noteLength)),
  source: fc.constantFrom('timer' as const, 'manual' as const),
  completed: fc.boolean(),
});

const skipPeriodArbitrary = fc
  .record({
    id: fc.uuid(),
    taskId: fc.option(taskIdArbitrary),
    fromDate: dateArbitrary,
    dayCount: fc.nat(40),
  })
  .map(({ dayCount, ...fields }) => ({ ...fields, toDate: addDays(fields.fromDate, dayCount) }));

/** Data with the invariants that the store maintains. A task without a schedule is deleted. */
const appDataArbitrary = fc
  .record({
    schedules: createRecordsArbitrary(scheduleArbitrary, 3),
    tasks: createRecordsArbitrary(taskArbitrary, 6),
    events: createRecordsArbitrary(eventArbitrary, 40),
    skipPeriods: createRecordsArbitrary(skipPeriodArbitrary, 5),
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

test('export then Replace restores every exported collection exactly', async () => {
  await fc.assert(
    fc.asyncProperty(appDataArbitrary, async data => {
      const phone = await createTestPhone({ data });
      const expectedData = phone.getState().data;
      const imported = await importOnNewPhone(await exportText(phone, 'json'));
      expect(imported.data).toEqual(expectedData);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
