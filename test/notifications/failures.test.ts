import { buildIntervalTask } from '../builders';
import { createTestPhone } from '../createTestPhone';
import {
  buildReminderTask,
  listPendingIds,
  returnToApp,
  startTestTimer,
  TABATA_SOUNDS,
} from './observations';

type NotifierMethod =
  'getPermission' | 'getPendingIds' | 'getDisplayedIds' | 'showOngoing' | 'schedule';

const REMINDER_DATA = { tasks: [buildReminderTask()] };

function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}

afterEach(() => jest.restoreAllMocks());

describe('a throwing Notifier', () => {
  async function startWithFailingMethod(method: NotifierMethod) {
    const warn = silenceWarnings();
    const phone = await createTestPhone({ data: { tasks: [buildIntervalTask()] } });
    const error = new Error(`${method} failed`);
    jest.spyOn(phone.services.notifier, method).mockRejectedValue(error);
    phone.getState().startTimer('tabata');
    await phone.advanceClock(0);
    return { phone, warn, error };
  }

  test('is logged', async () => {
    const { warn, error } = await startWithFailingMethod('schedule');
    expect(warn).toHaveBeenCalledWith(expect.any(String), error);
  });

  test.each<NotifierMethod>([
    'getPermission',
    'getPendingIds',
    'getDisplayedIds',
    'showOngoing',
    'schedule',
  ])('is reported when %s rejects', async method => {
    const { phone } = await startWithFailingMethod(method);
    expect(phone.getState().notificationProblem).toBe('failing');
  });

  test('does not silence the timer in the foreground', async () => {
    const { phone } = await startWithFailingMethod('schedule');
    await phone.advanceClock(100);
    expect(phone.services.alertPlayer.playedSounds).toHaveLength(5);
  });

  test.each<NotifierMethod>(['getPendingIds', 'getDisplayedIds', 'showOngoing'])(
    'still schedules every alert when %s rejects',
    async method => {
      const { phone } = await startWithFailingMethod(method);
      expect(listPendingIds(phone)).toHaveLength(5);
    },
  );

  test('still schedules the later alerts when one is rejected', async () => {
    silenceWarnings();
    const phone = await createTestPhone({ data: { tasks: [buildIntervalTask()] } });
    const { notifier } = phone.services;
    const { schedule } = notifier;
    notifier.schedule = trigger =>
      trigger.id.endsWith('work-1')
        ? Promise.reject(new Error('schedule failed'))
        : schedule(trigger);
    phone.getState().startTimer('tabata');
    await phone.advanceClock(0);
    expect(listPendingIds(phone)).toHaveLength(4);
  });

  test('still shows a pause in the ongoing notification when cancel rejects', async () => {
    silenceWarnings();
    const { phone, notifier, getOngoing } = await startTestTimer();
    jest.spyOn(notifier, 'cancel').mockRejectedValue(new Error('cancel failed'));
    phone.getState().pauseTimer();
    await phone.advanceClock(0);
    expect(getOngoing()?.actions).toEqual(['resume', 'stop']);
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
    jest.spyOn(phone.services.storage, 'setMany').mockReturnValue(new Promise(() => {}));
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

  test('the next notification event retries the failed write of a Pause', async () => {
    silenceWarnings();
    const { phone, notifier, pressOngoingAction, getSession } = await startTestTimer();
    await phone.setForeground(false);
    phone.services.storage.shouldFailWrites = true;
    await pressOngoingAction('pause');
    phone.services.storage.shouldFailWrites = false;
    await notifier.emit({ type: 'delivery' });
    await phone.restart();
    expect(getSession()?.state).toBe('paused');
  });

  test('a load that failed in the background is retried when the app opens', async () => {
    silenceWarnings();
    const phone = await createTestPhone({ data: REMINDER_DATA });
    await phone.setForeground(false);
    phone.services.storage.shouldFailReads = true;
    await phone.restart();
    phone.services.storage.shouldFailReads = false;
    await phone.setForeground(true);
    expect(phone.getState().loadStatus).toBe('ready');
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
