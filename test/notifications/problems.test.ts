import { INEXACT_DELAY_MS } from '../../dev/fakes/createFakeTriggerQueue';
import { buildIntervalTask, buildTask } from '../builders';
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
import { testOnAndroid } from './platformTests';

const REMINDER_DATA = { tasks: [buildReminderTask()] };

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}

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

  test('a refusal is remembered across a restart, and is not asked again', async () => {
    const phone = await createTestPhone({ permission: 'notAsked' });
    phone.services.notifier.promptAnswer = 'denied';
    const requestPermission = jest.spyOn(phone.services.notifier, 'requestPermission');
    await phone.getState().requestNotificationPermission();
    await phone.restart();
    await phone.getState().requestNotificationPermission();
    expect(phone.getState().notificationProblem).toBe('denied');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('an open prompt reports no problem and does not block a reconciliation', async () => {
    const phone = await createTestPhone({ permission: 'notAsked', data: REMINDER_DATA });
    jest
      .spyOn(phone.services.notifier, 'requestPermission')
      .mockReturnValue(createPendingPromise());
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

describe('a throwing Notifier', () => {
  test('is logged and reported, and the timer sounds in the foreground', async () => {
    const warn = silenceWarnings();
    const phone = await createTestPhone({ data: { tasks: [buildIntervalTask()] } });
    phone.services.notifier.shouldFail = true;
    phone.getState().startTimer('tabata');
    await phone.advanceClock(100);
    expect(warn).toHaveBeenCalled();
    expect(phone.getState().notificationProblem).toBe('failing');
    expect(phone.services.alertPlayer.playedSounds).toHaveLength(5);
  });

  test('does not double an alert whose trigger could not be cancelled', async () => {
    silenceWarnings();
    const { phone, notifier, listSounds } = await startTestTimer();
    notifier.shouldFail = true;
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('is retried on return to the app', async () => {
    silenceWarnings();
    const phone = await createTestPhone();
    phone.services.notifier.shouldFail = true;
    phone.getState().saveTask('guitar', null, buildReminderTask());
    await phone.advanceClock(0);
    phone.services.notifier.shouldFail = false;
    await returnToApp(phone);
    expect(phone.getState().notificationProblem).toBeNull();
    expect(listPendingIds(phone)).toHaveLength(2);
  });
});

describe('storage problems', () => {
  test('Pause cancels the alerts while its write has not finished', async () => {
    const { phone } = await startTestTimer();
    jest.spyOn(phone.services.storage, 'setMany').mockReturnValue(createPendingPromise());
    phone.getState().pauseTimer();
    await phone.advanceClock(0);
    expect(listPendingIds(phone)).toEqual([]);
  });

  test('Pause from the notification cancels the alerts when its write fails', async () => {
    silenceWarnings();
    const { phone, pressOngoingAction } = await startTestTimer();
    phone.services.storage.shouldFailWrites = true;
    await pressOngoingAction('pause');
    expect(listPendingIds(phone)).toEqual([]);
  });

  test('a failed load leaves the notifications as they were', async () => {
    silenceWarnings();
    const timer = await startTestTimer(undefined, { data: REMINDER_DATA });
    const expectedIds = listPendingIds(timer.phone);
    timer.phone.services.storage.shouldFailReads = true;
    await timer.phone.restart();
    await returnToApp(timer.phone);
    await timer.pressOngoingAction('stop');
    expect(timer.phone.getState().loadStatus).toBe('unreadable');
    expect(listPendingIds(timer.phone)).toEqual(expectedIds);
  });

  test('a failed Replace import keeps the reminders', async () => {
    const phone = await createTestPhone({ data: REMINDER_DATA });
    phone.services.storage.shouldFailWrites = true;
    await expect(phone.getState().commitAfterWrite({ tasks: [] })).rejects.toThrow('write failed');
    await phone.advanceClock(0);
    expect(listPendingIds(phone)).toHaveLength(2);
  });
});
