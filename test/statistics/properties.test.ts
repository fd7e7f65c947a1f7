import fc from 'fast-check';

import { ALL_WEEKDAYS } from '../../src/domain/dates';
import { insertEvents } from '../../src/domain/events';
import { calculateStatistics } from '../../src/domain/statistics';
import { calculateStreaks } from '../../src/domain/streaks';
import { calculateTaskHistory } from '../../src/domain/taskHistory';
import { buildAppData, buildEvent, buildTask } from '../builders';
import {
  calculateNaiveStreaks,
  calculateNaiveTotals,
  countInclusiveDays,
  shiftDate,
} from './naiveReference';

const RUN_OPTIONS = { seed: 20270111, numRuns: 150 };
/** The dates that follow include a year end and a leap day. */
const FIRST_DATE = '2027-12-10';
const PLAN_DAY_COUNT = 100;
/** Long enough for a chart by month. */
const STATISTICS_DAY_COUNT = 1200;
const TASK_NAMES = ['Guitar', 'Run', 'Spanish'];
const TASK_IDS = TASK_NAMES.map(name => name.toLowerCase());
const DATES = Array.from({ length: STATISTICS_DAY_COUNT }, (_, index) =>
  shiftDate(FIRST_DATE, index),
);
const PLAN_DATES = DATES.slice(0, PLAN_DAY_COUNT);

const planDateArbitrary = fc.constantFrom(...PLAN_DATES);
const taskFilterArbitrary = fc.constantFrom(null, ...TASK_IDS);

const revisionsArbitrary = fc
  .uniqueArray(fc.record({ fromDate: planDateArbitrary, weekdays: fc.subarray(ALL_WEEKDAYS) }), {
    selector: revision => revision.fromDate,
    maxLength: 4,
  })
  .map(revisions =>
    revisions.sort((first, second) => first.fromDate.localeCompare(second.fromDate)),
  );

/** A task with an event on every date except the drawn ones, so that long streaks occur. */
function createPractisedTaskArbitrary(name: string) {
  return fc
    .tuple(revisionsArbitrary, fc.array(planDateArbitrary, { maxLength: 25 }))
    .map(([planRevisions, missedDates]) => ({
      task: buildTask({ name, planRevisions }),
      events: PLAN_DATES.filter(date => !missedDates.includes(date)).map(date =>
        buildEvent({ taskName: name, date }),
      ),
    }));
}

const skipPeriodArbitrary = fc
  .tuple(fc.uuid(), taskFilterArbitrary, planDateArbitrary, fc.nat(35))
  .map(([id, taskId, fromDate, dayCount]) => ({
    id,
    taskId,
    fromDate,
    toDate: shiftDate(fromDate, dayCount),
  }));

const historyArbitrary = fc
  .tuple(
    fc.tuple(...TASK_NAMES.map(createPractisedTaskArbitrary)),
    fc.array(skipPeriodArbitrary, { maxLength: 4 }),
  )
  .map(([practisedTasks, skipPeriods]) => ({
    tasks: practisedTasks.map(({ task }) => task),
    events: practisedTasks.flatMap(({ events }) => events),
    skipPeriods,
  }));

const eventArbitrary = fc
  .record({
    taskName: fc.constantFrom(...TASK_NAMES),
    date: fc.oneof(fc.constantFrom(...DATES), fc.constantFrom(...DATES.slice(-60))),
    durationSec: fc.integer({ min: 1, max: 86_400 }),
    repetitions: fc.option(fc.nat(100_000)),
    completed: fc.boolean(),
  })
  .map(fields => buildEvent(fields));

const statisticsArbitrary = fc
  .tuple(
    fc.array(eventArbitrary, { maxLength: 120, size: 'max' }),
    fc.record({
      period: fc.constantFrom('week', 'month', 'year', 'all'),
      taskFilter: taskFilterArbitrary,
      today: fc.constantFrom(...DATES.slice(-40)),
      weekStart: fc.constantFrom(0, 1),
    }),
  )
  .map(([events, query]) => ({
    query,
    events: events.filter(({ taskId }) => query.taskFilter === null || taskId === query.taskFilter),
    statistics: calculateStatistics(insertEvents({}, events), query),
  }));

test('streaks equal the day-by-day reference', () => {
  const property = fc.property(historyArbitrary, planDateArbitrary, (history, today) => {
    expect(calculateStreaks(buildAppData(history), today)).toEqual(
      calculateNaiveStreaks(history, FIRST_DATE, today),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test("a task's streaks equal the reference over that task alone", () => {
  const property = fc.property(historyArbitrary, planDateArbitrary, (history, today) => {
    const taskHistory = { ...history, tasks: history.tasks.filter(({ id }) => id === 'run') };
    const { currentStreak, longestStreak } = calculateNaiveStreaks(taskHistory, FIRST_DATE, today);

    expect(
      calculateTaskHistory(buildAppData(history), { taskId: 'run', today, weekStart: 1 }),
    ).toMatchObject({ currentStreak, longestStreak });
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the four figures equal a plain scan of the events', () => {
  const property = fc.property(statisticsArbitrary, ({ query, events, statistics }) => {
    const dayCount = { week: 7, month: 30, year: 365, all: STATISTICS_DAY_COUNT }[query.period];

    expect(statistics).toMatchObject(
      calculateNaiveTotals(events, shiftDate(query.today, 1 - dayCount), query.today),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test('each chart point is the daily mean of its dates', () => {
  const property = fc.property(statisticsArbitrary, ({ events, statistics: { chart } }) => {
    const expectedDailySecs = chart.points.map(
      ({ fromDate, toDate }) =>
        calculateNaiveTotals(events, fromDate, toDate).totalSec /
        countInclusiveDays(fromDate, toDate),
    );

    expect(chart.points.map(point => point.dailySec)).toEqual(expectedDailySecs);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the chart points cover the range without a gap or an overlap', () => {
  const property = fc.property(statisticsArbitrary, ({ statistics: { chart, range } }) => {
    const fromDates = chart.points.map(point => point.fromDate);
    const followingDates = chart.points.map(point => shiftDate(point.toDate, 1));

    expect([...fromDates, shiftDate(range.toDate, 1)]).toEqual([range.fromDate, ...followingDates]);
  });
  fc.assert(property, RUN_OPTIONS);
});
