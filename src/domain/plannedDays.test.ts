import { buildTask, FRIDAY, MONDAY } from '../../test/builders';
import { ALL_WEEKDAYS, listDates } from './dates';
import { isPlannedOn, isScheduledOn } from './plannedDays';
import type { SkipPeriod, Task } from './schemas';

const DAILY_TASK = buildTask({ weekdays: ALL_WEEKDAYS, fromDate: '2027-01-29' });

function buildSkipPeriod(overrides: Partial<SkipPeriod> = {}): SkipPeriod {
  return { id: 'skip', taskId: null, fromDate: '2027-01-31', toDate: '2027-02-01', ...overrides };
}

function listPlannedDates(task: Task, skipPeriods: SkipPeriod[], toDate: string): string[] {
  return listDates('2026-12-01', toDate).filter(date => isPlannedOn(task, skipPeriods, date));
}

describe('isPlannedOn', () => {
  test('plans the weekdays of a revision from its first date on', () => {
    const task = buildTask({ fromDate: '2027-01-06' });
    expect(listPlannedDates(task, [], '2027-01-14')).toEqual([
      '2027-01-06',
      '2027-01-11',
      '2027-01-13',
    ]);
  });

  test('uses the revision in force on each date, across a month boundary', () => {
    const planRevisions = [
      { fromDate: '2027-01-18', weekdays: [MONDAY] },
      { fromDate: '2027-01-26', weekdays: [FRIDAY] },
    ];
    expect(listPlannedDates(buildTask({ planRevisions }), [], '2027-02-08')).toEqual([
      '2027-01-18',
      '2027-01-25',
      '2027-01-29',
      '2027-02-05',
    ]);
  });

  test('plans nothing while a revision without weekdays is in force', () => {
    const planRevisions = [
      { fromDate: '2027-01-04', weekdays: [MONDAY] },
      { fromDate: '2027-01-11', weekdays: [] },
      { fromDate: '2027-01-25', weekdays: [MONDAY] },
    ];
    expect(listPlannedDates(buildTask({ planRevisions }), [], '2027-01-31')).toEqual([
      '2027-01-04',
      '2027-01-25',
    ]);
  });

  test('plans 29 February in a leap year', () => {
    expect(isPlannedOn(DAILY_TASK, [], '2028-02-29')).toBe(true);
  });

  test.each([
    ['every task', null],
    ['this task', 'guitar'],
  ])('excludes both bounds of a skip period for %s', (_scope, taskId) => {
    expect(listPlannedDates(DAILY_TASK, [buildSkipPeriod({ taskId })], '2027-02-02')).toEqual([
      '2027-01-29',
      '2027-01-30',
      '2027-02-02',
    ]);
  });

  test('ignores the skip period of another task', () => {
    const skipPeriods = [buildSkipPeriod({ taskId: 'piano' })];
    expect(isPlannedOn(DAILY_TASK, skipPeriods, '2027-01-31')).toBe(true);
  });
});

describe('isScheduledOn', () => {
  test.each([
    ['2027-01-04', false],
    ['2027-01-11', true],
    ['2027-01-12', false],
  ])('returns for %s of a Monday and Wednesday task from 2027-01-11: %s', (date, expected) => {
    expect(isScheduledOn(buildTask(), date)).toBe(expected);
  });
});
