import { ONGOING_NOTIFICATION_ID } from '../../src/domain/notifications/notificationIds';
import { listAllEvents } from '../../src/domain/events';
import { buildTask } from '../builders';
import { testOnAndroid } from '../platformTests';
import { HOUR_SEC, listPendingIds, startTestTimer } from './observations';

describe('content', () => {
  test('shows the task and the phase, with Pause and Stop', async () => {
    const { getOngoing } = await startTestTimer();
    expect(getOngoing()).toMatchObject({
      notification: { title: 'Tabata', body: 'Work · Round 1 of 3' },
      actions: ['pause', 'stop'],
    });
  });

  test('follows the phase in the foreground', async () => {
    const { phone, getOngoing } = await startTestTimer();
    await phone.advanceClock(30);
    expect(getOngoing()?.notification.body).toBe('Work · Round 2 of 3');
  });

  test('offers Resume and Stop, and no live clock, while paused', async () => {
    const { phone, getOngoing } = await startTestTimer(buildTask());
    await phone.advanceClock(75);
    phone.getState().pauseTimer();
    await phone.advanceClock(0);
    expect(getOngoing()).toMatchObject({
      notification: { body: 'Paused · 1:15', chronometer: null },
      actions: ['resume', 'stop'],
    });
  });

  testOnAndroid('follows the phase after the process is killed', async () => {
    const { phone, getOngoing } = await startTestTimer();
    phone.kill();
    await phone.jumpClock(55);
    expect(getOngoing()?.notification).toMatchObject({
      body: 'Rest · Round 2 of 3',
      chronometer: { direction: 'down', baseMs: Date.now() + 5000 },
    });
  });

  test('is not shown again by a reconciliation after the last round’s end', async () => {
    const { phone, getOngoing } = await startTestTimer();
    await phone.setForeground(false);
    jest.setSystemTime(Date.now() + 80_000);
    await phone.getState().reconcileNotifications();
    expect(getOngoing()).toBeUndefined();
  });

  testOnAndroid('is replaced by the finish notification in the background', async () => {
    const { phone, notifier } = await startTestTimer();
    await phone.setForeground(false);
    await phone.jumpClock(100);
    expect(notifier.listDisplayed().map(({ notification }) => notification.body)).toEqual([
      'Finished. Tap to save your practice.',
    ]);
  });
});

describe.each([
  { processState: 'in the background', isKilled: false },
  { processState: 'killed', isKilled: true },
])('with the app $processState', ({ isKilled }) => {
  async function startAndLeave(...parameters: Parameters<typeof startTestTimer>) {
    const timer = await startTestTimer(...parameters);
    const { phone, notifier } = timer;
    await phone.setForeground(false);
    if (isKilled) {
      phone.kill();
    }
    async function openApp() {
      await phone.setForeground(true);
      await phone.restart();
    }
    const pressOngoingAction: typeof timer.pressOngoingAction = async action => {
      await timer.pressOngoingAction(action);
      // On iOS a button opens the app.
      if (notifier.platform === 'ios' && !phone.getState().isStarted) {
        await phone.launch();
      }
    };
    return { ...timer, openApp, pressOngoingAction };
  }

  test('Pause leaves the timer paused on return, and no alert fires', async () => {
    const { phone, pressOngoingAction, openApp, getSession, listSounds } = await startAndLeave();
    await phone.jumpClock(10);
    await pressOngoingAction('pause');
    await phone.jumpClock(HOUR_SEC);
    await openApp();
    expect(getSession()).toMatchObject({ state: 'paused', accumulatedSec: 10 });
    expect(listSounds()).toEqual([]);
  });

  test('Resume schedules the remaining alerts', async () => {
    const { phone, pressOngoingAction, listSounds } = await startAndLeave();
    await phone.jumpClock(65);
    await pressOngoingAction('pause');
    await phone.jumpClock(100);
    await pressOngoingAction('resume');
    await phone.advanceClock(100);
    expect(listSounds().slice(4)).toEqual(['180 finish']);
  });

  test('Stop leaves no trigger and no notification', async () => {
    const { phone, notifier, pressOngoingAction } = await startAndLeave();
    await phone.jumpClock(25);
    await pressOngoingAction('stop');
    expect(listPendingIds(phone)).toEqual([]);
    expect(notifier.listDisplayed()).toEqual([]);
  });

  test('Stop on Monday at 23:58 and Save on Tuesday give a Monday event', async () => {
    const { phone, pressOngoingAction, openApp, getSession } = await startAndLeave(buildTask(), {
      localTime: '2027-01-11 23:40',
    });
    await phone.jumpClock(18 * 60);
    await pressOngoingAction('stop');
    await phone.jumpClock(8 * HOUR_SEC);
    await openApp();
    expect(getSession()).toMatchObject({ state: 'finished', accumulatedSec: 1080 });
    phone.getState().saveSession({ durationSec: 1080, repetitions: null, note: null });
    expect(listAllEvents(phone.getState().data.eventsByMonth)).toMatchObject([
      { date: '2027-01-11' },
    ]);
  });
});

describe('actions', () => {
  test('a repeated Pause changes nothing', async () => {
    const { phone, notifier, getSession } = await startTestTimer();
    const sessionId = getSession()?.id ?? '';
    await phone.advanceClock(10);
    await notifier.emit({ type: 'timerAction', action: 'pause', sessionId });
    const pausedSession = getSession();
    await phone.advanceClock(10);
    await notifier.emit({ type: 'timerAction', action: 'pause', sessionId });
    expect(pausedSession?.state).toBe('paused');
    expect(getSession()).toBe(pausedSession);
  });

  test('Stop for an earlier session is ignored', async () => {
    const { phone, notifier, getSession } = await startTestTimer();
    await phone.advanceClock(10);
    await notifier.emit({ type: 'timerAction', action: 'stop', sessionId: 'earlier-session' });
    expect(getSession()?.state).toBe('running');
    expect(phone.getState().navigationRequest).toBeNull();
  });

  test('Stop requests the Timer screen, where the entry is saved', async () => {
    const { phone, pressOngoingAction } = await startTestTimer();
    await phone.advanceClock(10);
    await pressOngoingAction('stop');
    expect(phone.getState().navigationRequest).toEqual({ screen: 'Timer' });
  });

  test('a tap requests the Timer screen', async () => {
    const { phone, notifier } = await startTestTimer();
    await phone.setForeground(false);
    await notifier.tap(ONGOING_NOTIFICATION_ID);
    expect(phone.getState().navigationRequest).toEqual({ screen: 'Timer' });
  });

  test('the notification is still there after a tap', async () => {
    const { phone, notifier, getOngoing } = await startTestTimer();
    await phone.setForeground(false);
    await notifier.tap(ONGOING_NOTIFICATION_ID);
    expect(getOngoing()?.actions).toEqual(['pause', 'stop']);
  });
});
