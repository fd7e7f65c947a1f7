import { INEXACT_DELAY_MS } from '../../dev/fakes/createFakeTriggerQueue';
import { buildTask } from '../builders';
import { createTestPhone } from '../createTestPhone';
import {
  buildDailyReminderTasks,
  buildReminderTask,
  leaveAppClosed,
  listPendingIds,
  listReminderDeliveries,
  returnToApp,
  startTestTimer,
  TABATA_SOUNDS,
} from './observations';
import { testOnAndroid } from '../platformTests';

const REMINDER_DATA = { tasks: [buildReminderTask()] };

afterEach(() => jest.restoreAllMocks());

describe('permission not asked yet', () => {
  test('a launch does not ask, even with reminders', async () => {
    const phone = await createTestPhone({ permission: 'notAsked', data: REMINDER_DATA });
    expect(phone.services.notifier.promptCount).toBe(0);
    expect(phone.getState().notificationProblem).toBe('notAsked');
  });

  test('the first timer asks, and then sounds in the background', async () => {
    const { phone, listSounds } = await startTestTimer(undefined, { permission: 'notAsked' });
    await phone.setForeground(false);
    await phone.jumpClock(100);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('saving a task with a reminder asks, and the reminder then fires', async () => {
    const phone = await createTestPhone({ permission: 'notAsked' });
    phone.getState().saveTask('guitar', null, buildReminderTask());
    await leaveAppClosed(phone, 1);
    expect(listReminderDeliveries(phone)).toEqual(['2027-01-11 18:00 Guitar']);
  });

  test('saving a task without a reminder does not ask', async () => {
    const phone = await createTestPhone({ permission: 'notAsked' });
    phone.getState().saveTask('guitar', null, buildTask());
    await phone.advanceClock(0);
    expect(phone.services.notifier.promptCount).toBe(0);
  });

  async function denyAndRestart() {
    const phone = await createTestPhone({ permission: 'notAsked' });
    phone.services.notifier.promptAnswer = 'denied';
    await phone.getState().requestNotificationPermission();
    await phone.restart();
    return phone;
  }

  test('a denial is still reported after a restart', async () => {
    const phone = await denyAndRestart();
    expect(phone.getState().notificationProblem).toBe('denied');
  });

  test('the prompt is not requested again after a denial', async () => {
    const phone = await denyAndRestart();
    const requestPermission = jest.spyOn(phone.services.notifier, 'requestPermission');
    await phone.getState().requestNotificationPermission();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('an open prompt reports no problem and does not block a reconciliation', async () => {
    const phone = await createTestPhone({ permission: 'notAsked', data: REMINDER_DATA });
    jest.spyOn(phone.services.notifier, 'requestPermission').mockReturnValue(new Promise(() => {}));
    void phone.getState().requestNotificationPermission();
    await phone.getState().reconcileNotifications();
    expect(phone.getState().notificationProblem).toBeNull();
  });
});

describe('permission denied', () => {
  test('the timer sounds in the foreground and schedules nothing', async () => {
    const { phone, listSounds } = await startTestTimer(undefined, { permission: 'denied' });
    expect(listPendingIds(phone)).toEqual([]);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('alerts missed in the background are not replayed', async () => {
    const { phone, listSounds } = await startTestTimer(undefined, { permission: 'denied' });
    await phone.setForeground(false);
    await phone.jumpClock(61);
    await phone.setForeground(true);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(['80 finish']);
  });

  test('granting it in the system settings clears the problem and sets the reminders', async () => {
    const phone = await createTestPhone({ permission: 'denied', data: REMINDER_DATA });
    phone.services.notifier.permission = 'granted';
    await returnToApp(phone);
    expect(phone.getState().notificationProblem).toBeNull();
    expect(listPendingIds(phone)).toHaveLength(2);
  });

  test('revoking it during a run is reported, and the timer still sounds', async () => {
    const { phone, notifier, listSounds } = await startTestTimer();
    notifier.permission = 'denied';
    await returnToApp(phone);
    await phone.advanceClock(100);
    expect(phone.getState().notificationProblem).toBe('denied');
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });
});

describe('exact alarms off', () => {
  async function startWithoutExactAlarms() {
    const timer = await startTestTimer();
    timer.notifier.setExactAlarmAccess(false);
    await returnToApp(timer.phone);
    return timer;
  }

  testOnAndroid('every alert sounds once in the foreground', async () => {
    const { phone, listSounds } = await startWithoutExactAlarms();
    await phone.advanceClock(1000);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  testOnAndroid('only the final alert fires in the background, late', async () => {
    const { phone, listSounds } = await startWithoutExactAlarms();
    await phone.setForeground(false);
    await phone.jumpClock(1000);
    expect(listSounds()).toEqual([`${80 + INEXACT_DELAY_MS / 1000} finish`]);
  });

  testOnAndroid('the ongoing notification is removed at the last round’s end', async () => {
    const { phone, getOngoing } = await startWithoutExactAlarms();
    await phone.setForeground(false);
    phone.kill();
    await phone.jumpClock(80);
    expect(getOngoing()).toBeUndefined();
  });

  testOnAndroid('granting the access restores every background alert', async () => {
    const { phone, notifier, listSounds } = await startWithoutExactAlarms();
    notifier.setExactAlarmAccess(true);
    await returnToApp(phone);
    await phone.setForeground(false);
    await phone.jumpClock(1000);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  testOnAndroid('one late reminder’s delivery does not cancel another', async () => {
    const phone = await createTestPhone({ data: { tasks: buildDailyReminderTasks(2) } });
    phone.services.notifier.setExactAlarmAccess(false);
    await leaveAppClosed(phone, 1);
    expect(listReminderDeliveries(phone)).toEqual([
      '2027-01-11 11:05 Task 0',
      '2027-01-11 11:06 Task 1',
    ]);
  });
});
