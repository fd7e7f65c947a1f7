import { buildIntervalTask, buildTask } from '../../../test/builders';
import type { TaskFormValues } from './taskForm';
import { suggestPlannedMinutes, taskFormSchema, toggleWeekday, toTaskFormValues } from './taskForm';

const INTERVAL_TASK = buildIntervalTask({
  startTime: '19:30',
  reminderOn: true,
  prepareSec: 10,
  roundNames: ['Left, slowly', 'Right'],
  priorHours: 250,
});

function buildValues(overrides: Partial<TaskFormValues>) {
  return { ...toTaskFormValues(INTERVAL_TASK), ...overrides };
}

function parseFields(overrides: Partial<TaskFormValues>) {
  return taskFormSchema.parse(buildValues(overrides)).fields;
}

function listInvalidFields(overrides: Partial<TaskFormValues>) {
  const { error } = taskFormSchema.safeParse(buildValues(overrides));
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

describe('taskFormSchema', () => {
  test.each([buildTask(), INTERVAL_TASK])('returns an unedited $mode task unchanged', task => {
    const { scheduleId, fields } = taskFormSchema.parse(toTaskFormValues(task));
    expect({ ...task, ...fields, scheduleId }).toEqual(task);
  });

  describe.each([
    ['plannedMinutes', 1, 600],
    ['workSec', 5, 3600],
    ['restSec', 5, 3600],
    ['rounds', 1, 99],
    ['prepareSec', 0, 60],
    ['reminderOffsetMin', 0, 120],
    ['priorHours', 0, 100_000],
  ] as const)('%s', (name, min, max) => {
    test.each([min, max])('accepts %i', value => {
      expect(parseFields({ [name]: String(value) })[name]).toBe(value);
    });

    test.each([min - 1, max + 1])('rejects %i', value => {
      expect(listInvalidFields({ [name]: String(value) })).toEqual([name]);
    });
  });

  test('accepts a name of 60 characters', () => {
    expect(listInvalidFields({ name: 'x'.repeat(60) })).toEqual([]);
  });

  test('rejects a name of 61 characters', () => {
    expect(listInvalidFields({ name: 'x'.repeat(61) })).toEqual(['name']);
  });

  test('reports every invalid field at once', () => {
    expect(listInvalidFields({ name: '', weekdays: [], rounds: '0', startTime: null })).toEqual([
      'name',
      'weekdays',
      'rounds',
      'startTime',
    ]);
  });

  test('ignores the interval fields in plain mode', () => {
    expect(parseFields({ mode: 'plain', workSec: 'x', prepareSec: '99' })).toMatchObject({
      workSec: null,
      restSec: null,
      rounds: null,
      prepareSec: 0,
      roundNames: [],
    });
  });

  test('replaces an invalid offset with the default while the reminder is off', () => {
    expect(parseFields({ reminderOn: false, reminderOffsetMin: '500' }).reminderOffsetMin).toBe(10);
  });

  test('reads one round name from each line that is not blank', () => {
    expect(parseFields({ roundNames: ' Left \r\n\nRight\n' }).roundNames).toEqual([
      'Left',
      'Right',
    ]);
  });

  test.each([
    ['a round name of 41 characters', 'x'.repeat(41)],
    ['100 round names', 'x\n'.repeat(100)],
  ])('rejects %s', (_description, roundNames) => {
    expect(listInvalidFields({ roundNames })).toEqual(['roundNames']);
  });

  test('derives the icon from the name when none is picked', () => {
    expect(parseFields({ name: 'Evening piano', icon: null }).icon).toBe('piano');
  });
});

describe('suggestPlannedMinutes', () => {
  test('rounds the length of the intervals up to whole minutes', () => {
    expect(suggestPlannedMinutes(buildValues({ rounds: '8' }))).toBe(4);
  });

  test('suggests at most 600 minutes', () => {
    expect(suggestPlannedMinutes(buildValues({ workSec: '3600', rounds: '99' }))).toBe(600);
  });

  test.each<[string, Partial<TaskFormValues>]>([
    ['that length is already planned', { rounds: '8', plannedMinutes: '4' }],
    ['an interval field is invalid', { rounds: '' }],
    ['the task is plain', { mode: 'plain', rounds: '8' }],
  ])('returns null when %s', (_condition, overrides) => {
    expect(suggestPlannedMinutes(buildValues(overrides))).toBeNull();
  });
});

describe('toggleWeekday', () => {
  test('inserts a weekday in ascending order', () => {
    expect(toggleWeekday([1, 5], 3)).toEqual([1, 3, 5]);
  });

  test('removes a weekday that is present', () => {
    expect(toggleWeekday([1, 5], 5)).toEqual([1]);
  });
});
