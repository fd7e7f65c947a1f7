import type { AppDataOverrides } from '../../test/builders';
import { buildAppData, buildEvent, buildTask, TODAY } from '../../test/builders';
import type { WeekStart } from './dates';
import { SECONDS_PER_HOUR } from './dates';
import { insertEvents } from './events';
import { calculateTaskHistory, listDiaryEvents } from './taskHistory';

function getHistory(data: AppDataOverrides, weekStart: WeekStart = 1) {
  return calculateTaskHistory(buildAppData(data), { taskId: 'guitar', today: TODAY, weekStart });
}

test("a task's streak ignores the other tasks", () => {
  const tasks = ['Guitar', 'Run'].map(name => buildTask({ name, fromDate: '2027-01-04' }));
  const events = ['2027-01-04', '2027-01-06'].map(date => buildEvent({ date }));

  expect(getHistory({ tasks, events }).currentStreak).toBe(2);
});

test('the kept share leaves out today while it is open', () => {
  const tasks = [buildTask({ fromDate: '2027-01-04' })];

  expect(getHistory({ tasks, events: [buildEvent({ date: '2027-01-04' })] }).keptShare).toBe(0.5);
});

test('the kept share is null for a new task', () => {
  expect(getHistory({ tasks: [buildTask()] }).keptShare).toBeNull();
});

test.each([
  [1, '2026-08-31'],
  [0, '2026-08-30'],
] as const)('with week start %i the heat map starts on %s', (weekStart, fromDate) => {
  expect(getHistory({}, weekStart).heatMap.range).toEqual({ fromDate, toDate: TODAY });
});

test("the heat map holds only the task's own time", () => {
  const events = [buildEvent({ date: '2026-09-01' }), buildEvent({ taskName: 'Run' })];

  expect(getHistory({ events }).heatMap.dailySecs).toEqual([
    0,
    1800,
    ...new Array<number>(132).fill(0),
  ]);
});

test('earlier hours count toward the milestone but not toward the total', () => {
  const history = getHistory({ tasks: [buildTask({ priorHours: 1250 })] });

  expect(history).toMatchObject({
    totalSec: 0,
    nextMilestone: { targetHours: 2500, progress: 0.5 },
  });
});

test('the pace covers the last four weeks', () => {
  const events = [
    buildEvent({ date: '2026-12-14', durationSec: 2 * SECONDS_PER_HOUR }),
    buildEvent({ date: '2026-12-15', durationSec: 7 * SECONDS_PER_HOUR }),
  ];

  // 7 h in 28 days is 15 minutes a day, and 1 h remains.
  expect(getHistory({ events }).nextMilestone?.projectedDate).toBe('2027-01-15');
});

test('the pace of a task that started today is spread over a week', () => {
  const events = [buildEvent({ durationSec: 7 * SECONDS_PER_HOUR })];

  expect(getHistory({ events }).nextMilestone?.projectedDate).toBe('2027-01-14');
});

test("the diary lists the task's latest events across months, newest first", () => {
  const eventsByMonth = insertEvents({}, [
    ...['2026-10-01', '2026-10-02', '2027-01-04', '2027-01-06'].map(date => buildEvent({ date })),
    buildEvent({ date: '2026-12-01', taskName: 'Run' }),
  ]);

  expect(listDiaryEvents(eventsByMonth, 'guitar', 3).map(event => event.date)).toEqual([
    '2027-01-06',
    '2027-01-04',
    '2026-10-02',
  ]);
});
