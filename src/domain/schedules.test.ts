import { buildSchedule, buildTask } from '../../test/builders';
import {
  copyScheduleTasks,
  countScheduleTasks,
  createCopyName,
  findDefaultSchedule,
} from './schedules';

const TASKS = [
  buildTask({ priorHours: 500 }),
  buildTask({ name: 'Archived', archived: true }),
  buildTask({ name: 'Deleted', archived: true, deletedAt: '2027-01-10T08:00:00.000Z' }),
  buildTask({ name: 'Elsewhere', scheduleId: 'fitness' }),
];

describe('countScheduleTasks', () => {
  test('counts the active and archived tasks of one schedule', () => {
    expect(countScheduleTasks(TASKS, 'my-week')).toBe(2);
  });
});

describe('copyScheduleTasks', () => {
  test('copies the active tasks of one schedule', () => {
    expect(copyScheduleTasks(TASKS, 'my-week').map(task => task.name)).toEqual(['Guitar']);
  });

  test('resets priorHours', () => {
    expect(copyScheduleTasks(TASKS, 'my-week')[0]?.priorHours).toBe(0);
  });
});

describe('createCopyName', () => {
  test('numbers the copy when its name is taken', () => {
    const schedules = [buildSchedule({ name: 'Fitness copy' })];
    expect(createCopyName(schedules, 'Fitness')).toBe('Fitness copy 2');
  });

  test('truncates by code points to stay within 40 characters', () => {
    expect(createCopyName([], '🎸'.repeat(40))).toBe(`${'🎸'.repeat(35)} copy`);
  });
});

describe('findDefaultSchedule', () => {
  const pausedSchedule = buildSchedule({ id: 'paused', active: false });
  const activeSchedule = buildSchedule();

  test('returns the preferred schedule, even if it is paused', () => {
    expect(findDefaultSchedule([activeSchedule, pausedSchedule], 'paused')).toBe(pausedSchedule);
  });

  test('otherwise returns the first active schedule', () => {
    expect(findDefaultSchedule([pausedSchedule, activeSchedule])).toBe(activeSchedule);
  });

  test('returns a paused schedule when none is active', () => {
    expect(findDefaultSchedule([pausedSchedule])).toBe(pausedSchedule);
  });
});
