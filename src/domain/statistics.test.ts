import { buildAppData, buildEvent, buildTask, TODAY } from '../../test/builders';
import { insertEvents } from './events';
import type { PracticeEvent } from './schemas';
import type { StatisticsQuery } from './statistics';
import { calculateStatistics, findHistoryTask, listHistoryTasks } from './statistics';

const DELETION = { archived: true, deletedAt: '2027-01-11T09:00:00.000Z' };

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

describe('listHistoryTasks', () => {
  test('a deleted task is listed under the name stored on its events', () => {
    const tasks = [buildTask({ id: 'guitar', name: 'Renamed', ...DELETION })];

    expect(listHistoryTasks(buildAppData({ tasks, events: [buildEvent()] }))).toMatchObject([
      { id: 'guitar', name: 'Guitar', isDeleted: true },
    ]);
  });

  test('a renamed task is listed under its current name', () => {
    const tasks = [buildTask({ id: 'guitar', name: 'Renamed' })];

    expect(listHistoryTasks(buildAppData({ tasks, events: [buildEvent()] }))).toMatchObject([
      { name: 'Renamed', isDeleted: false },
    ]);
  });

  test('a deleted task without events is not listed', () => {
    expect(listHistoryTasks(buildAppData({ tasks: [buildTask(DELETION)] }))).toEqual([]);
  });
});

test.each([
  ['has no record', 'run'],
  ['is deleted', 'guitar'],
])('findHistoryTask returns null for a task without events that %s', (_, taskId) => {
  expect(findHistoryTask(buildAppData({ tasks: [buildTask(DELETION)] }), taskId)).toBeNull();
});
