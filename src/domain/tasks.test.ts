import {
  buildIntervalTask,
  buildSchedule,
  buildTask,
  FRIDAY,
  MONDAY,
  TODAY,
  WEDNESDAY,
} from '../../test/builders';
import type { Task } from './schemas';
import {
  createTask,
  getIntervalConfig,
  listActiveTasks,
  listArchivedTasks,
  revisePlans,
} from './tasks';

const LAST_MONDAY = '2027-01-04';
const FIRST_REVISION = { fromDate: LAST_MONDAY, weekdays: [MONDAY, WEDNESDAY] };
const DELETED = { archived: true, deletedAt: '2027-01-10T08:00:00.000Z' };

function listNames(tasks: Task[]): string[] {
  return tasks.map(task => task.name);
}

describe('listActiveTasks', () => {
  test('orders by start time, then untimed tasks by name', () => {
    const tasks = [
      buildTask({ name: 'Yoga' }),
      buildTask({ name: 'Guitar', startTime: '18:00' }),
      buildTask({ name: 'Chess' }),
      buildTask({ name: 'Stretch', startTime: '07:00' }),
    ];
    expect(listNames(listActiveTasks(tasks))).toEqual(['Stretch', 'Guitar', 'Chess', 'Yoga']);
  });

  test('orders tasks with the same start time by name', () => {
    const tasks = ['Yoga', 'Chess'].map(name => buildTask({ name, startTime: '07:00' }));
    expect(listNames(listActiveTasks(tasks))).toEqual(['Chess', 'Yoga']);
  });

  test('omits archived and deleted tasks', () => {
    expect(listActiveTasks([buildTask({ archived: true }), buildTask(DELETED)])).toEqual([]);
  });
});

describe('listArchivedTasks', () => {
  test('omits active and deleted tasks', () => {
    const tasks = [buildTask(), buildTask({ name: 'Piano', archived: true }), buildTask(DELETED)];
    expect(listNames(listArchivedTasks(tasks))).toEqual(['Piano']);
  });
});

describe('getIntervalConfig', () => {
  test('returns the interval settings of an interval task', () => {
    const task = buildIntervalTask({ prepareSec: 5, roundNames: ['Left'] });
    expect(getIntervalConfig(task)).toEqual({
      workSec: 20,
      restSec: 10,
      rounds: 3,
      prepareSec: 5,
      roundNames: ['Left'],
    });
  });

  test('returns null in plain mode, even if interval settings are stored', () => {
    expect(getIntervalConfig(buildIntervalTask({ mode: 'plain' }))).toBeNull();
  });
});

describe('createTask', () => {
  test('takes neither the identity nor the history of a task passed as fields', () => {
    expect(createTask('copy', 'other', buildTask(DELETED), 0)).toMatchObject({
      id: 'copy',
      scheduleId: 'other',
      archived: false,
      deletedAt: null,
      planRevisions: [],
    });
  });
});

describe('revisePlans', () => {
  function getRevisions(changes: Partial<Task>, schedule = buildSchedule()) {
    const task = { ...buildTask({ fromDate: LAST_MONDAY }), ...changes };
    return revisePlans([task], [schedule], TODAY)[0]?.planRevisions;
  }

  test('plans a new task from today', () => {
    expect(getRevisions({ planRevisions: [] })).toEqual([{ ...FIRST_REVISION, fromDate: TODAY }]);
  });

  test('appends a revision from today when the weekdays change', () => {
    expect(getRevisions({ weekdays: [FRIDAY] })).toEqual([
      FIRST_REVISION,
      { fromDate: TODAY, weekdays: [FRIDAY] },
    ]);
  });

  test('replaces a revision that was written earlier today', () => {
    const planRevisions = [FIRST_REVISION, { fromDate: TODAY, weekdays: [MONDAY] }];
    expect(getRevisions({ weekdays: [FRIDAY], planRevisions })).toEqual([
      FIRST_REVISION,
      { fromDate: TODAY, weekdays: [FRIDAY] },
    ]);
  });

  test('plans nothing from today for an archived task', () => {
    expect(getRevisions({ archived: true })).toEqual([
      FIRST_REVISION,
      { fromDate: TODAY, weekdays: [] },
    ]);
  });

  test('plans nothing from today for a task of a paused schedule', () => {
    expect(getRevisions({}, buildSchedule({ active: false }))).toEqual([
      FIRST_REVISION,
      { fromDate: TODAY, weekdays: [] },
    ]);
  });

  test('returns the same task object when only the order of the weekdays differs', () => {
    const task = { ...buildTask(), weekdays: [WEDNESDAY, MONDAY] };
    expect(revisePlans([task], [buildSchedule()], TODAY)[0]).toBe(task);
  });
});
