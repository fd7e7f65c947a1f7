import { buildEvent, TODAY } from '../../test/builders';
import { buildChartSeries, getAxisMaxMinutes } from './chartSeries';
import type { WeekStart } from './dates';
import { addDays } from './dates';
import { insertEvents } from './events';

const EVENTS_BY_MONTH = insertEvents({}, [buildEvent({ date: '2027-01-05', durationSec: 7700 })]);

function buildSeries(dayCount: number, weekStart: WeekStart = 1) {
  const range = { fromDate: addDays(TODAY, 1 - dayCount), toDate: TODAY };
  return buildChartSeries(EVENTS_BY_MONTH, range, null, weekStart);
}

test.each([
  [364, 'day'],
  [365, 'week'],
  [731, 'week'],
  [732, 'month'],
])('%i days are plotted by %s', (dayCount, expectedUnit) => {
  expect(buildSeries(dayCount).unit).toBe(expectedUnit);
});

test.each([
  [1, '2027-01-04', '2027-01-10'],
  [0, '2027-01-03', '2027-01-09'],
] as const)('with week start %i a week is averaged from %s', (weekStart, fromDate, toDate) => {
  expect(buildSeries(365, weekStart).points).toContainEqual({ fromDate, toDate, dailySec: 1100 });
});

test('the current month is averaged over its days so far', () => {
  expect(buildSeries(1000).points.pop()).toEqual({
    fromDate: '2027-01-01',
    toDate: TODAY,
    dailySec: 700,
  });
});

test.each([
  [0.2, 2],
  [7, 8],
  [30, 30],
  [83, 90],
  [107, 120],
  [333, 360],
  [1300, 1320],
])('a peak of %d minutes gives an axis to %d', (peakMinutes, expectedMinutes) => {
  expect(getAxisMaxMinutes(peakMinutes)).toBe(expectedMinutes);
});
