import type { AppDataOverrides } from '../../test/builders';
import { buildAppData, buildEvent, buildTask, TODAY } from '../../test/builders';
import {
  describeCalendarDay,
  describeCalendarMonth,
  getCalendarMonth,
  getInitialDate,
  isMonthWithinLimits,
  listCalendarYears,
  splitIntoWeeks,
} from './calendar';
import { insertEvents } from './events';

function buildMonth(data: AppDataOverrides = {}, month = '2027-01') {
  return getCalendarMonth(buildAppData(data), month);
}

/** One event a day from 1 January. */
function buildDailyEvents(dailyMinutes: number[]) {
  return dailyMinutes.map((minutes, index) =>
    buildEvent({ date: `2027-01-0${index + 1}`, durationSec: minutes * 60 }),
  );
}

function listShades(dailyMinutes: number[]) {
  const { days } = buildMonth({ events: buildDailyEvents(dailyMinutes) });
  return days.slice(0, dailyMinutes.length).map(day => day.shadeIndex);
}

function listDatesOff(data: AppDataOverrides) {
  return buildMonth(data).days.flatMap(({ date, dayOff }) => (dayOff ? [[date, dayOff]] : []));
}

describe('getCalendarMonth', () => {
  test('sums the events of a day', () => {
    const { days } = buildMonth({ events: [buildEvent(), buildEvent({ durationSec: 60 })] });

    expect(days[10]).toMatchObject({ date: TODAY, eventCount: 2, totalSec: 1860 });
  });

  test('leaves out the events of other months', () => {
    const events = ['2026-12-31', TODAY, '2027-02-01'].map(date => buildEvent({ date }));

    expect(buildMonth({ events })).toMatchObject({ totalSec: 1800, practisedDayCount: 1 });
  });

  test('has 29 days in a leap February', () => {
    expect(buildMonth({}, '2028-02').days).toHaveLength(29);
  });

  test('spreads the shades from the shortest day to the longest', () => {
    expect(listShades([10, 40, 60, 90])).toEqual([0, 1, 2, 3]);
  });

  test('gives days of nearly equal length one shade', () => {
    expect(listShades([29, 30, 31])).toEqual([3, 3, 3]);
  });

  test('gives a day without events no shade', () => {
    expect(buildMonth({ events: [buildEvent()] }).days[0]?.shadeIndex).toBeNull();
  });

  test('marks the part of a break that lies in the month', () => {
    const skipPeriods = [{ id: 'a', taskId: null, fromDate: '2026-12-20', toDate: '2027-01-02' }];

    expect(listDatesOff({ skipPeriods })).toEqual([
      ['2027-01-01', 'break'],
      ['2027-01-02', 'break'],
    ]);
  });

  test('marks a skip only on the days for which its task is scheduled', () => {
    const skipPeriods = [{ id: 'a', taskId: 'guitar', fromDate: TODAY, toDate: '2027-01-12' }];

    expect(listDatesOff({ tasks: [buildTask()], skipPeriods })).toEqual([[TODAY, 'skip']]);
  });
});

describe('splitIntoWeeks', () => {
  test.each([
    { weekStart: 1, expectedIndex: 4 },
    { weekStart: 0, expectedIndex: 5 },
  ] as const)(
    'puts Friday the 1st in column $expectedIndex for weekStart $weekStart',
    ({ weekStart, expectedIndex }) => {
      const [firstWeek] = splitIntoWeeks(buildMonth(), weekStart);

      expect(firstWeek?.findIndex(day => day !== null)).toBe(expectedIndex);
    },
  );

  test.each([
    ['2027-02', 4],
    ['2027-01', 5],
    ['2027-05', 6],
  ])('lays out %s in %i weeks', (month, weekCount) => {
    expect(splitIntoWeeks(buildMonth({}, month), 1)).toHaveLength(weekCount);
  });
});

describe('getInitialDate', () => {
  const eventsByMonth = insertEvents(
    {},
    ['2026-12-03', '2026-12-18', '2027-01-02'].map(date => buildEvent({ date })),
  );

  test.each([
    ['today in the current month', '2027-01', TODAY],
    ['the last date with events in another month', '2026-12', '2026-12-18'],
    ['the 1st in a month without events', '2026-11', '2026-11-01'],
  ])('returns %s', (_title, month, expectedDate) => {
    expect(getInitialDate(eventsByMonth, month, TODAY)).toBe(expectedDate);
  });
});

test.each([
  ['1969-12', false],
  ['1970-01', true],
  ['2099-12', true],
  ['2100-01', false],
])('isMonthWithinLimits(%s) is %s', (month, isExpected) => {
  expect(isMonthWithinLimits(month)).toBe(isExpected);
});

describe('listCalendarYears', () => {
  test('offers this year and the last without any events', () => {
    expect(listCalendarYears({}, '2027-01', TODAY)).toEqual([2027, 2026]);
  });

  test('spans from the shown month back to the first event', () => {
    const eventsByMonth = insertEvents({}, [buildEvent({ date: '2025-03-01' })]);

    expect(listCalendarYears(eventsByMonth, '2028-01', TODAY)).toEqual([2028, 2027, 2026, 2025]);
  });
});

test('describeCalendarMonth states the total and the number of days', () => {
  const calendarMonth = buildMonth({ events: buildDailyEvents([60, 30]) });

  expect(describeCalendarMonth(calendarMonth)).toBe('1 h 30 min on 2 days');
});

test('describeCalendarMonth rounds a total above 100 hours to the hour', () => {
  const calendarMonth = buildMonth({ events: buildDailyEvents([1440, 1440, 1440, 1440, 340]) });

  expect(describeCalendarMonth(calendarMonth)).toBe('102 h on 5 days');
});

test.each([
  [9, 'Saturday 9 January, nothing practised, day off'],
  [10, 'Sunday 10 January, nothing practised'],
  [11, 'Monday 11 January, today, 1 entry, 30 min'],
  [12, 'Tuesday 12 January'],
])('describeCalendarDay reads day %i as "%s"', (dayOfMonth, expectedText) => {
  const { days } = buildMonth({
    events: [buildEvent()],
    skipPeriods: [{ id: 'a', taskId: null, fromDate: '2027-01-09', toDate: '2027-01-09' }],
  });

  expect(days.map(day => describeCalendarDay(day, TODAY))[dayOfMonth - 1]).toBe(expectedText);
});
