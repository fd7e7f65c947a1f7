import { buildEvent } from '../../test/builders';
import { toDayMask } from './dayMasks';
import { insertEvents } from './events';
import {
  getAllTimeTotalsByTask,
  getMeanSec,
  getMonthSummary,
  sumEventsByDate,
  summarizeEvents,
} from './summaries';

test('a month is summed per task', () => {
  const summary = summarizeEvents([
    buildEvent({ durationSec: 600, repetitions: 5 }),
    buildEvent({ durationSec: 60, taskName: 'Run' }),
    buildEvent({ durationSec: 1200, repetitions: null }),
  ]);

  expect(summary.get('guitar')).toMatchObject({
    totalSec: 1800,
    occasionCount: 2,
    repetitionCount: 5,
  });
});

test('an event that is not completed adds time but no occasion', () => {
  const summary = summarizeEvents([buildEvent({ completed: false })]);

  expect(summary.get('guitar')).toMatchObject({ totalSec: 1800, occasionCount: 0 });
});

test('practisedDays holds each date with an event', () => {
  const dates = ['2027-01-01', '2027-01-01', '2027-01-31'];

  const summary = summarizeEvents(dates.map(date => buildEvent({ date })));

  expect(summary.get('guitar')?.practisedDays).toBe(toDayMask(1) | toDayMask(31));
});

test('a new event leaves the cached summaries of other months in place', () => {
  const eventsByMonth = insertEvents({}, [buildEvent({ date: '2026-12-31' })]);
  const expectedSummary = getMonthSummary(eventsByMonth, '2026-12');

  const nextEventsByMonth = insertEvents(eventsByMonth, [buildEvent()]);

  expect(getMonthSummary(nextEventsByMonth, '2026-12')).toBe(expectedSummary);
});

test('all-time totals span the months and carry the latest stored name', () => {
  const eventsByMonth = insertEvents({}, [
    buildEvent({ taskId: 'guitar', taskName: 'Jazz guitar' }),
    buildEvent({ date: '2026-12-31' }),
  ]);

  expect(getAllTimeTotalsByTask(eventsByMonth).get('guitar')).toEqual({
    taskName: 'Jazz guitar',
    totalSec: 3600,
    occasionCount: 2,
    repetitionCount: 0,
  });
});

test('sumEventsByDate adds the events of all tasks on a date', () => {
  const totalsByDate = sumEventsByDate([buildEvent(), buildEvent({ taskName: 'Run' })]);

  expect(Array.from(totalsByDate)).toEqual([['2027-01-11', { eventCount: 2, totalSec: 3600 }]]);
});

test('the mean is null without occasions', () => {
  expect(getMeanSec({ totalSec: 1800, occasionCount: 0, repetitionCount: 0 })).toBeNull();
});
