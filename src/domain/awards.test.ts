import type { AppDataOverrides } from '../../test/builders';
import { buildAppData, buildEvent, buildTask, TODAY } from '../../test/builders';
import { evaluateAwards, findClosestAward, listAwardStatuses } from './awards';
import { addDays, ALL_WEEKDAYS, listDates, SECONDS_PER_HOUR } from './dates';
import { createNow } from './timeZones';

const NOW = createNow(Date.parse('2027-01-11T09:00:00.000Z'), 'Europe/Berlin');

function listNewCodes(data: AppDataOverrides) {
  return evaluateAwards(buildAppData(data), NOW).map(award => award.code);
}

function buildOccasions(count: number, durationSec = 1): AppDataOverrides {
  return { events: Array.from({ length: count }, () => buildEvent({ durationSec })) };
}

function buildHours(hourCount: number): AppDataOverrides {
  return buildOccasions(hourCount, SECONDS_PER_HOUR);
}

function buildRepetitions(repetitions: number): AppDataOverrides {
  return { events: [buildEvent({ repetitions })] };
}

function buildStreak(dayCount: number, toDate = TODAY): AppDataOverrides {
  const fromDate = addDays(toDate, 1 - dayCount);
  return {
    tasks: [buildTask({ weekdays: ALL_WEEKDAYS, fromDate })],
    events: listDates(fromDate, toDate).map(date => buildEvent({ date })),
  };
}

describe.each([
  ['first_practice', 1, buildOccasions],
  ['occasions_10', 10, buildOccasions],
  ['occasions_100', 100, buildOccasions],
  ['occasions_1000', 1000, buildOccasions],
  ['hours_10', 10, buildHours],
  ['hours_100', 100, buildHours],
  ['hours_1000', 1000, buildHours],
  ['repetitions_1000', 1000, buildRepetitions],
  ['streak_7', 7, buildStreak],
  ['streak_30', 30, buildStreak],
  ['streak_100', 100, buildStreak],
  ['streak_365', 365, buildStreak],
])('%s', (code, target, buildData: (count: number) => AppDataOverrides) => {
  test(`is earned at ${target}`, () => {
    expect(listNewCodes(buildData(target))).toContain(code);
  });

  test(`is locked at ${target - 1}`, () => {
    expect(listNewCodes(buildData(target - 1))).not.toContain(code);
  });
});

test('a new award is dated now', () => {
  expect(evaluateAwards(buildAppData(buildOccasions(1)), NOW)).toEqual([
    { code: 'first_practice', earnedAt: '2027-01-11T09:00:00.000Z' },
  ]);
});

test('a streak award uses the longest streak', () => {
  expect(listNewCodes(buildStreak(7, '2026-12-01'))).toContain('streak_7');
});

test('hours and repetitions of different tasks do not add up', () => {
  const events = ['Guitar', 'Run'].map(taskName =>
    buildEvent({ taskName, durationSec: 6 * SECONDS_PER_HOUR, repetitions: 600 }),
  );

  expect(listNewCodes({ events })).toEqual(['first_practice']);
});

test('earlier hours earn no award', () => {
  expect(listNewCodes({ tasks: [buildTask({ priorHours: 2000 })] })).toEqual([]);
});

describe('an earned award', () => {
  const awards = [{ code: 'first_practice', earnedAt: '2026-03-03T10:00:00.000Z' }];

  test('is not earned again', () => {
    expect(listNewCodes({ ...buildOccasions(2), awards })).toEqual([]);
  });

  test('stays earned without its events', () => {
    const [status] = listAwardStatuses(buildAppData({ awards }), TODAY);

    expect(status).toMatchObject({ ...awards[0], progress: 1 });
  });

  test('is never the closest one', () => {
    const statuses = listAwardStatuses(buildAppData({ ...buildOccasions(8), awards }), TODAY);

    expect(findClosestAward(statuses)?.code).toBe('occasions_10');
  });
});
