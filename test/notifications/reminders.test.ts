import { ALL_WEEKDAYS, toTimestamp } from '../../src/domain/dates';
import type { Task } from '../../src/domain/schemas';
import { buildAppData, MONDAY, SUNDAY } from '../builders';
import type { TestPhone, TestPhoneOptions } from '../createTestPhone';
import { createTestPhone } from '../createTestPhone';
import {
  buildReminderTask,
  DAY_SEC,
  HOUR_SEC,
  leaveAppClosed,
  listPendingIds,
  listReminderDeliveries,
  returnToApp,
} from './observations';
import { testOnAndroid } from '../platformTests';

/** The phone starts on Monday 2027-01-11 at 10:00 in Berlin, unless `options` says otherwise. */
function createPhone(overrides: Partial<Task> = {}, options: TestPhoneOptions = {}) {
  const tasks = [buildReminderTask({ weekdays: [MONDAY], ...overrides })];
  return createTestPhone({ ...options, data: { tasks, ...options.data } });
}

function listDeliveryDates(phone: TestPhone): string[] {
  return listReminderDeliveries(phone).map(text => text.slice(0, 10));
}

function listDeliveryTimestamps({ services }: TestPhone): string[] {
  return services.notifier.deliveries.map(({ atMs }) => toTimestamp(atMs));
}

describe('times', () => {
  test('a reminder fires on each weekday, at the start time less the offset', async () => {
    const phone = await createPhone({ weekdays: [1, 3], reminderOffsetMin: 10 });
    await leaveAppClosed(phone, 8);
    expect(listReminderDeliveries(phone)).toEqual([
      '2027-01-11 17:50 Guitar',
      '2027-01-13 17:50 Guitar',
      '2027-01-18 17:50 Guitar',
    ]);
  });

  test('it keeps firing for weeks without the app being opened', async () => {
    const phone = await createPhone();
    await leaveAppClosed(phone, 42);
    expect(listReminderDeliveries(phone)).toHaveLength(6);
  });

  test.each([0, 1] as const)(
    'Monday 00:10 with offset 30 fires on Sunday 23:40 with weekStart %d',
    async weekStart => {
      const phone = await createPhone(
        { startTime: '00:10', reminderOffsetMin: 30 },
        { data: { settings: { weekStart } } },
      );
      await leaveAppClosed(phone, 7);
      expect(listReminderDeliveries(phone)).toEqual(['2027-01-17 23:40 Guitar']);
    },
  );

  test('Monday 09:00 in Berlin stays 09:00 across the spring DST change', async () => {
    const phone = await createPhone({ startTime: '09:00' }, { localTime: '2027-03-20 10:00' });
    await leaveAppClosed(phone, 10);
    expect(listDeliveryTimestamps(phone)).toEqual([
      '2027-03-22T08:00:00.000Z',
      '2027-03-29T07:00:00.000Z',
    ]);
  });

  test('it stays 18:00 for half a year without the app being opened', async () => {
    const phone = await createPhone();
    await leaveAppClosed(phone, 26 * 7);
    const times = listReminderDeliveries(phone).map(text => text.slice(11, 16));
    expect(times).toEqual(new Array(26).fill('18:00'));
  });

  test('Sunday 02:30 fires once, at 03:30, on the day that has no 02:30', async () => {
    const phone = await createPhone(
      { weekdays: [SUNDAY], startTime: '02:30' },
      { localTime: '2027-03-27 10:00' },
    );
    await leaveAppClosed(phone, 9);
    expect(listReminderDeliveries(phone)).toEqual([
      '2027-03-28 03:30 Guitar',
      '2027-04-04 02:30 Guitar',
    ]);
  });

  test('Sunday 02:30 fires once on the day that has two, though the app opens between', async () => {
    const phone = await createPhone(
      { weekdays: [SUNDAY], startTime: '02:30' },
      { localTime: '2027-10-31 02:00' },
    );
    await phone.advanceClock(45 * 60);
    await returnToApp(phone);
    await leaveAppClosed(phone, 1);
    expect(listDeliveryTimestamps(phone)).toEqual(['2027-10-31T00:30:00.000Z']);
  });

  test('18:00 stays 18:00 when the app resumes in New York', async () => {
    const phone = await createPhone();
    await phone.setForeground(false);
    phone.services.clock.timeZone = 'America/New_York';
    await phone.setForeground(true);
    await leaveAppClosed(phone, 8);
    expect(listReminderDeliveries(phone)).toEqual([
      '2027-01-11 18:00 Guitar',
      '2027-01-18 18:00 Guitar',
    ]);
  });

  test('an edited time replaces the old one', async () => {
    const phone = await createPhone();
    const fields = buildReminderTask({ weekdays: [MONDAY], startTime: '19:15' });
    phone.getState().saveTask('guitar', null, fields);
    await leaveAppClosed(phone, 1);
    expect(listReminderDeliveries(phone)).toEqual(['2027-01-11 19:15 Guitar']);
  });

  testOnAndroid('a launch after a force-stop sets the alarms again', async () => {
    const phone = await createPhone();
    phone.kill();
    phone.services.notifier.forceStop();
    await phone.launch();
    await leaveAppClosed(phone, 1);
    expect(listReminderDeliveries(phone)).toEqual(['2027-01-11 18:00 Guitar']);
  });
});

describe('excused days', () => {
  test('a tick cancels today’s reminder and keeps next week’s', async () => {
    const phone = await createPhone();
    phone.getState().toggleTick('guitar');
    await leaveAppClosed(phone, 8);
    expect(listDeliveryDates(phone)).toEqual(['2027-01-18']);
  });

  test('unticking brings today’s reminder back', async () => {
    const phone = await createPhone();
    phone.getState().toggleTick('guitar');
    await phone.advanceClock(60);
    phone.getState().toggleTick('guitar');
    await leaveAppClosed(phone, 8);
    expect(listDeliveryDates(phone)).toEqual(['2027-01-11', '2027-01-18']);
  });

  test('the weekly trigger returns at midnight after a tick', async () => {
    const phone = await createPhone();
    phone.getState().toggleTick('guitar');
    await phone.advanceClock(15 * HOUR_SEC);
    expect(phone.services.notifier.listPending()).toMatchObject([{ isWeekly: true }]);
  });

  test('a task whose timer is running gets no reminder', async () => {
    const phone = await createPhone({}, { localTime: '2027-01-11 17:55' });
    phone.getState().startTimer('guitar');
    await phone.advanceClock(600);
    expect(listReminderDeliveries(phone)).toEqual([]);
  });

  test('a skipped day silences only that task and date', async () => {
    const tasks = ['Guitar', 'Piano'].map(name => buildReminderTask({ name, weekdays: [MONDAY] }));
    const phone = await createTestPhone({ localTime: '2027-01-12 10:00', data: { tasks } });
    const date = '2027-01-18';
    phone.getState().addSkipPeriod({ taskId: 'guitar', fromDate: date, toDate: date });
    await leaveAppClosed(phone, 14);
    expect(listReminderDeliveries(phone).sort()).toEqual([
      '2027-01-18 18:00 Piano',
      '2027-01-25 18:00 Guitar',
      '2027-01-25 18:00 Piano',
    ]);
  });

  test('reminders resume after a six-month break without the app being opened', async () => {
    const phone = await createPhone({ weekdays: ALL_WEEKDAYS });
    phone.getState().addSkipPeriod({ taskId: null, fromDate: '2027-01-12', toDate: '2027-07-11' });
    await leaveAppClosed(phone, 184);
    expect(listReminderDeliveries(phone)).toEqual([
      '2027-01-11 18:00 Guitar',
      '2027-07-12 18:00 Guitar',
      '2027-07-13 18:00 Guitar',
    ]);
  });

  test('removing a break restores its reminders', async () => {
    const skipPeriod = { id: 'break', taskId: null, fromDate: '2027-01-11', toDate: '2027-02-11' };
    const phone = await createPhone({}, { data: { skipPeriods: [skipPeriod] } });
    phone.getState().removeSkipPeriod(skipPeriod);
    await leaveAppClosed(phone, 1);
    expect(listDeliveryDates(phone)).toEqual(['2027-01-11']);
  });
});

describe('no trigger remains', () => {
  const changes: Record<string, (state: ReturnType<TestPhone['getState']>) => unknown> = {
    'the task is deleted': state => state.deleteTask('guitar'),
    'the task is archived': state => state.archiveTask('guitar'),
    'the schedule is deleted': state => state.deleteSchedule('my-week'),
    'the schedule is paused': state => state.updateSchedule('my-week', { active: false }),
    'the reminder is turned off': state =>
      state.saveTask('guitar', null, buildReminderTask({ reminderOn: false })),
    'an import replaces the data': state => state.commitAfterWrite(buildAppData()),
  };

  test.each(Object.entries(changes))('after %s', async (_, applyChange) => {
    const phone = await createPhone();
    expect(listPendingIds(phone)).toHaveLength(1);
    await applyChange(phone.getState());
    await phone.advanceClock(0);
    expect(listPendingIds(phone)).toEqual([]);
  });
});

test('resuming a schedule restores its reminders', async () => {
  const phone = await createPhone();
  phone.getState().updateSchedule('my-week', { active: false });
  await phone.advanceClock(60);
  phone.getState().updateSchedule('my-week', { active: true });
  await leaveAppClosed(phone, 1);
  expect(listDeliveryDates(phone)).toEqual(['2027-01-11']);
});

describe('a tap', () => {
  async function tapReminder({ services: { notifier } }: TestPhone): Promise<void> {
    await notifier.tap(notifier.listDisplayed()[0]?.notification.id ?? '');
  }

  test('requests the task’s screen, also when it launches the app', async () => {
    const phone = await createPhone();
    await leaveAppClosed(phone, 1);
    await tapReminder(phone);
    await phone.launch();
    expect(phone.getState().navigationRequest).toEqual({ screen: 'TaskDetail', taskId: 'guitar' });
  });

  test('requests no screen when the task has been deleted since', async () => {
    const phone = await createPhone();
    await phone.advanceClock(DAY_SEC);
    phone.getState().deleteTask('guitar');
    await tapReminder(phone);
    expect(phone.getState().navigationRequest).toBeNull();
  });
});
