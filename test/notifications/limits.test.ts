import { buildIntervalTask } from '../builders';
import { createTestPhone } from '../createTestPhone';
import {
  buildDailyReminderTasks,
  leaveAppClosed,
  listPendingIds,
  listReminderDeliveries,
  startTestTimer,
} from './observations';
import { testOnAndroid, testOnIos } from '../platformTests';

const RUN_LENGTH_SEC = 99 * 30 - 10;
const ALERT_COUNT = 197;

function startLongTimer(reminderTaskCount = 10) {
  const tasks = buildDailyReminderTasks(reminderTaskCount);
  return startTestTimer(buildIntervalTask({ rounds: 99 }), { data: { tasks } });
}

describe('99 rounds and 10 daily tasks with reminders', () => {
  test('every alert sounds once in the foreground', async () => {
    const { phone, listSounds } = await startLongTimer();
    await phone.advanceClock(RUN_LENGTH_SEC);
    expect(listSounds()).toHaveLength(ALERT_COUNT);
  });

  test('the final alert and that day’s reminders fire in the background', async () => {
    const { phone, listSounds } = await startLongTimer();
    await phone.setForeground(false);
    await phone.jumpClock(2 * 3600);
    expect(listSounds().pop()).toBe(`${RUN_LENGTH_SEC} finish`);
    expect(listReminderDeliveries(phone)).toHaveLength(10);
  });

  testOnAndroid('every alert sounds once in the background', async () => {
    const { phone, listSounds } = await startLongTimer();
    await phone.setForeground(false);
    await phone.jumpClock(RUN_LENGTH_SEC);
    expect(listSounds()).toHaveLength(ALERT_COUNT);
  });

  testOnIos('the soonest 52 alerts fire, and the last of them asks to open the app', async () => {
    const { phone, listSounds, listAlertBodies } = await startLongTimer();
    expect(listPendingIds(phone)).toHaveLength(63);
    await phone.setForeground(false);
    await phone.jumpClock(RUN_LENGTH_SEC);
    expect(listSounds().slice(51)).toEqual(['780 rest_end', `${RUN_LENGTH_SEC} finish`]);
    expect(listAlertBodies().findIndex(body => body.includes('Open Rondo'))).toBe(51);
  });

  testOnIos('opening the app every 10 minutes refills the alerts', async () => {
    const { phone, listSounds } = await startLongTimer();
    for (let visitCount = 0; visitCount < 5; visitCount += 1) {
      await phone.setForeground(false);
      await phone.jumpClock(605);
      await phone.setForeground(true);
    }
    expect(listSounds()).toHaveLength(ALERT_COUNT);
  });

  testOnIos('the reminders get their slots back after Stop', async () => {
    const { phone } = await startLongTimer();
    phone.getState().stopTimer();
    await leaveAppClosed(phone, 7);
    expect(listReminderDeliveries(phone)).toHaveLength(63);
  });
});

testOnAndroid('99 rounds and 60 daily tasks stay below 500 alarms', async () => {
  const { phone } = await startLongTimer(60);
  expect(listPendingIds(phone)).toHaveLength(490);
  expect(phone.getState().notificationProblem).toBeNull();
});

testOnIos('the last reminder that fits asks to open the app', async () => {
  const phone = await createTestPhone({ data: { tasks: buildDailyReminderTasks(10) } });
  await leaveAppClosed(phone, 7);
  const { deliveries } = phone.services.notifier;
  expect(deliveries.findIndex(({ trigger }) => trigger.body.includes('Open Rondo'))).toBe(62);
});

test('a tick schedules triggers for that task only', async () => {
  const phone = await createTestPhone({ data: { tasks: buildDailyReminderTasks(5) } });
  const schedule = jest.spyOn(phone.services.notifier, 'schedule');
  const scheduleWeekly = jest.spyOn(phone.services.notifier, 'scheduleWeekly');
  phone.getState().toggleTick('task 0');
  await phone.advanceClock(0);
  expect(schedule.mock.calls.map(([{ title }]) => title)).toEqual(new Array(4).fill('Task 0'));
  expect(scheduleWeekly).not.toHaveBeenCalled();
});

describe('with a Notifier that takes 200 ms to schedule a trigger', () => {
  async function startTimerWithSlowNotifier() {
    const task = buildIntervalTask({ workSec: 5, restSec: 5, rounds: 25 });
    const phone = await createTestPhone({ data: { tasks: [task] } });
    const { notifier } = phone.services;
    const { schedule } = notifier;
    notifier.schedule = async trigger => {
      await new Promise<void>(resolve => setTimeout(resolve, 200));
      await schedule(trigger);
    };
    phone.getState().startTimer(task.id);
    await phone.advanceClock(1);
    return phone;
  }

  test('no alert fires after a Pause during the scheduling', async () => {
    const phone = await startTimerWithSlowNotifier();
    phone.getState().pauseTimer();
    await phone.setForeground(false);
    await phone.advanceClock(60);
    expect(phone.services.notifier.deliveries).toEqual([]);
  });

  test('every alert fires after leaving the app during the scheduling', async () => {
    const phone = await startTimerWithSlowNotifier();
    await phone.setForeground(false);
    await phone.advanceClock(250);
    expect(phone.services.notifier.deliveries).toHaveLength(49);
  });
});
