import { buildEvent, TODAY } from '../../test/builders';
import { insertEvents } from './events';
import type { PracticeEvent } from './schemas';
import type { StatisticsQuery } from './statistics';
import { calculateStatistics } from './statistics';

function getStatistics(events: PracticeEvent[], query: Partial<StatisticsQuery>) {
  return calculateStatistics(insertEvents({}, events), {
    period: 'all',
    taskFilter: null,
    today: TODAY,
    weekStart: 1,
    ...query,
  });
}

describe('calculateStatistics', () => {
  test.each([
    ['week', '2027-01-05'],
    ['month', '2026-12-13'],
    ['year', '2026-01-12'],
    ['all', '2020-02-29'],
  ] as const)('the %s period runs from %s through today', (period, fromDate) => {
    const { range } = getStatistics([buildEvent({ date: '2020-02-29' })], { period });

    expect(range).toEqual({ fromDate, toDate: TODAY });
  });

  test('both ends of a range count, and the dates beside them do not', () => {
    const dates = ['2027-01-04', '2027-01-05', '2027-01-11', '2027-01-12'];
    const events = dates.map(date => buildEvent({ date }));

    expect(getStatistics(events, { period: 'week' }).occasionCount).toBe(2);
  });

  test('all time for one task starts at its own first event', () => {
    const events = [
      buildEvent({ date: '2026-12-01', taskName: 'Run' }),
      buildEvent({ date: '2026-12-20' }),
    ];

    expect(getStatistics(events, { taskFilter: 'guitar' }).range.fromDate).toBe('2026-12-20');
  });

  test('all time spans a week when the first event is today', () => {
    expect(getStatistics([buildEvent()], {}).chart.points).toHaveLength(7);
  });
});
