/** Streaks under the store's own plan edits and clock. */
import { ALL_WEEKDAYS } from '../../src/domain/dates';
import { getDayEvents } from '../../src/domain/events';
import { calculateStatistics } from '../../src/domain/statistics';
import { calculateStreaks } from '../../src/domain/streaks';
import { buildEvent, buildTask, FRIDAY, MONDAY, WEDNESDAY } from '../builders';
import type { TestPhone } from '../createTestPhone';
import { createTestPhone } from '../createTestPhone';

const SECONDS_PER_DAY = 86_400;
const GUITAR = buildTask({ fromDate: '2027-01-04' });

function getStreaks(phone: TestPhone) {
  const { data, today } = phone.getState();
  return calculateStreaks(data, today);
}

function createGuitarPhone(localTime: string, eventDates: string[]) {
  const events = eventDates.map(date => buildEvent({ date }));
  return createTestPhone({ localTime, data: { tasks: [GUITAR], events } });
}

async function recordTimedMinute(phone: TestPhone): Promise<void> {
  phone.getState().startTimer('guitar');
  await phone.jumpClock(60);
  phone.getState().stopTimer();
  phone.getState().saveSession({ durationSec: 60, repetitions: null, note: null });
}

test('adding Friday after two kept weeks leaves a streak of 4 and no missed Friday', async () => {
  const keptDates = ['2027-01-04', '2027-01-06', '2027-01-11', '2027-01-13'];
  const phone = await createGuitarPhone('2027-01-16 10:00', keptDates);

  phone.getState().saveTask('guitar', null, { ...GUITAR, weekdays: [MONDAY, WEDNESDAY, FRIDAY] });

  expect(getStreaks(phone)).toMatchObject({ currentStreak: 4, missedDayCount: 0 });
});

describe('after a missed Wednesday', () => {
  const createPhone = () => createGuitarPhone('2027-01-07 10:00', ['2027-01-04']);

  test('removing Wednesday leaves that day incomplete', async () => {
    const phone = await createPhone();

    phone.getState().removeTaskWeekday('guitar', WEDNESDAY);

    expect(getStreaks(phone)).toMatchObject({ currentStreak: 0, missedDayCount: 1 });
  });

  test('deleting the task leaves that day incomplete', async () => {
    const phone = await createPhone();

    phone.getState().deleteTask('guitar');

    expect(getStreaks(phone)).toMatchObject({ currentStreak: 0, missedDayCount: 1 });
  });

  test('an entry added for it joins the streak again', async () => {
    const phone = await createPhone();

    phone.getState().toggleTick('guitar', '2027-01-06');

    expect(getStreaks(phone)).toMatchObject({ currentStreak: 2, missedDayCount: 0 });
  });
});

test('a daily task kept across the start of summer time in Berlin has a streak of 3', async () => {
  const tasks = [buildTask({ weekdays: ALL_WEEKDAYS, fromDate: '2027-03-27' })];
  const phone = await createTestPhone({ localTime: '2027-03-27 00:10', data: { tasks } });

  for (const downtimeSec of [0, SECONDS_PER_DAY, SECONDS_PER_DAY]) {
    await phone.jumpClock(downtimeSec);
    await phone.restart();
    await recordTimedMinute(phone);
  }

  expect(getStreaks(phone).currentStreak).toBe(3);
});

describe('an event at 23:30 on the day that summer time ends in Berlin', () => {
  async function recordLateEvent() {
    const phone = await createGuitarPhone('2027-10-31 23:30', []);
    await recordTimedMinute(phone);
    return phone.getState();
  }

  test('is listed on the 31st', async () => {
    const { data } = await recordLateEvent();

    expect(getDayEvents(data.eventsByMonth, '2027-10-31')).toHaveLength(1);
  });

  test('is the last of 7 different dates in the 7-day chart', async () => {
    const { data, today } = await recordLateEvent();

    const { chart } = calculateStatistics(data.eventsByMonth, {
      period: 'week',
      taskFilter: null,
      today,
      weekStart: 1,
    });

    expect(chart.points.map(({ fromDate, dailySec }) => [fromDate, dailySec])).toEqual([
      ['2027-10-25', 0],
      ['2027-10-26', 0],
      ['2027-10-27', 0],
      ['2027-10-28', 0],
      ['2027-10-29', 0],
      ['2027-10-30', 0],
      ['2027-10-31', 60],
    ]);
  });
});
