import { TODAY } from '../../test/builders';
import { SECONDS_PER_HOUR } from './dates';
import { getNextMilestone } from './milestones';

function getMilestone(masteryHours: number, paceSecPerDay = 0) {
  return getNextMilestone(masteryHours * SECONDS_PER_HOUR, paceSecPerDay, TODAY);
}

test.each([
  [0, 10],
  [9.99, 10],
  [10, 25],
  [25, 50],
  [50, 100],
  [100, 250],
  [250, 500],
  [500, 1000],
  [1000, 2500],
  [2500, 5000],
  [5000, 10_000],
])('after %d hours the next milestone is %d', (masteryHours, expectedHours) => {
  expect(getMilestone(masteryHours)?.targetHours).toBe(expectedHours);
});

test('there is no milestone after 10,000 hours', () => {
  expect(getMilestone(10_000)).toBeNull();
});

test('the projected date is the first day on which the pace reaches the milestone', () => {
  expect(getMilestone(7.5, SECONDS_PER_HOUR)?.projectedDate).toBe('2027-01-14');
});

test.each([
  ['without recent practice', 0],
  ['beyond the supported dates', 1],
])('no date is projected %s', (_, paceSecPerDay) => {
  expect(getMilestone(1, paceSecPerDay)?.projectedDate).toBeNull();
});
