import type { AppDataOverrides } from '../../test/builders';
import {
  buildAppData,
  buildEvent,
  buildTask,
  FRIDAY,
  MONDAY,
  WEDNESDAY,
} from '../../test/builders';
import { ALL_WEEKDAYS, listDates } from './dates';
import { calculateStreaks } from './streaks';

const DAILY_GUITAR = buildTask({ weekdays: ALL_WEEKDAYS, fromDate: '2027-01-04' });

function buildEvents(...dates: string[]) {
  return dates.map(date => buildEvent({ date }));
}

function getStreaks(data: AppDataOverrides, today: string) {
  return calculateStreaks(buildAppData(data), today);
}

test('there is no streak without a plan', () => {
  expect(getStreaks({ events: buildEvents('2027-01-04') }, '2027-01-04').longestStreak).toBe(0);
});

test('Mon/Wed/Fri kept from 2027-01-04 to 01-08 is a streak of 3', () => {
  const tasks = [buildTask({ weekdays: [MONDAY, WEDNESDAY, FRIDAY], fromDate: '2027-01-04' })];
  const events = buildEvents('2027-01-04', '2027-01-06', '2027-01-08');

  expect(getStreaks({ tasks, events }, '2027-01-08').currentStreak).toBe(3);
});

test('today breaks nothing until it ends', () => {
  const data = { tasks: [DAILY_GUITAR], events: buildEvents('2027-01-04') };

  expect(getStreaks(data, '2027-01-05')).toMatchObject({ currentStreak: 1, missedDayCount: 0 });
});

test('a missed day ends the current streak and keeps the longest', () => {
  const events = buildEvents('2027-01-04', '2027-01-05', '2027-01-07');

  expect(getStreaks({ tasks: [DAILY_GUITAR], events }, '2027-01-07')).toEqual({
    currentStreak: 1,
    longestStreak: 2,
    completeDayCount: 3,
    missedDayCount: 1,
  });
});

test('a day is incomplete while one planned task has no event', () => {
  const tasks = [DAILY_GUITAR, buildTask({ name: 'Run', fromDate: '2027-01-04' })];

  const streaks = getStreaks({ tasks, events: buildEvents('2027-01-04') }, '2027-01-05');

  expect(streaks).toMatchObject({ currentStreak: 0, missedDayCount: 1 });
});

test('practice on a rest day does not extend the streak', () => {
  const tasks = [buildTask({ fromDate: '2027-01-04' })];
  const events = buildEvents('2027-01-04', '2027-01-05');

  expect(getStreaks({ tasks, events }, '2027-01-05').currentStreak).toBe(1);
});

test.each([
  ['the task', 'guitar', 2],
  ['every task', null, 2],
  ['another task', 'run', 1],
])('a skip of %s over the gap gives its streak', (_, taskId, expectedStreak) => {
  const data = {
    tasks: [DAILY_GUITAR],
    events: buildEvents('2027-01-04', '2027-01-07'),
    skipPeriods: [{ id: 'skip', taskId, fromDate: '2027-01-05', toDate: '2027-01-06' }],
  };

  expect(getStreaks(data, '2027-01-07').currentStreak).toBe(expectedStreak);
});

test('a streak runs across month ends and a leap day', () => {
  const tasks = [buildTask({ weekdays: ALL_WEEKDAYS, fromDate: '2027-12-30' })];
  const events = buildEvents(...listDates('2027-12-30', '2028-03-01'));

  expect(getStreaks({ tasks, events }, '2028-03-01').currentStreak).toBe(63);
});

test('an event dated after today does not count yet', () => {
  const events = buildEvents('2027-01-04', '2027-01-05');

  expect(getStreaks({ tasks: [DAILY_GUITAR], events }, '2027-01-04').currentStreak).toBe(1);
});
