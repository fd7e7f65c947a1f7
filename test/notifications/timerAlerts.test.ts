import { getPracticeSec } from '../../src/domain/timer';
import { buildIntervalTask } from '../builders';
import { createTestPhone } from '../createTestPhone';
import { HOUR_SEC, listPendingIds, startTestTimer, TABATA_SOUNDS } from './observations';

describe('20 s work, 10 s rest and 3 rounds', () => {
  test('sounds at 20, 30, 50, 60 and 80 s in the foreground', async () => {
    const { phone, listSounds } = await startTestTimer();
    await phone.advanceClock(200);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('shows no alert notification in the foreground', async () => {
    const { phone, notifier } = await startTestTimer();
    await phone.advanceClock(200);
    expect(notifier.deliveries).toEqual([]);
  });

  test('finishes at exactly 80 s in the foreground', async () => {
    const { phone, getSession } = await startTestTimer();
    await phone.advanceClock(79.999);
    expect(getSession()?.state).toBe('running');
    await phone.advanceClock(0.001);
    expect(getSession()).toMatchObject({ state: 'finished', accumulatedSec: 80 });
  });

  test('sounds at the same times in the background, and not again on return', async () => {
    const { phone, listSounds } = await startTestTimer();
    await phone.setForeground(false);
    await phone.jumpClock(81);
    await phone.setForeground(true);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('sounds at the same times after the process is killed', async () => {
    const { phone, listSounds } = await startTestTimer();
    phone.kill();
    await phone.jumpClock(200);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test.each([
    [19, 25],
    [19.999, 20],
    [20, 29],
    [20.001, 29.999],
    [5, 30],
    [5, 30.001],
    [79, 80],
  ])('sounds once each when in the background from %d s to %d s', async (leaveSec, returnSec) => {
    const { phone, listSounds } = await startTestTimer();
    await phone.advanceClock(leaveSec);
    await phone.setForeground(false);
    await phone.jumpClock(returnSec - leaveSec);
    await phone.setForeground(true);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test.each([
    [20.2, 25],
    [5, 20.2],
  ])(
    'sounds once each when started between seconds and in the background from %d s to %d s',
    async (leaveSec, returnSec) => {
      const { phone, listSounds } = await startTestTimer(undefined, { startDelaySec: 0.3 });
      await phone.advanceClock(leaveSec);
      await phone.setForeground(false);
      await phone.jumpClock(returnSec - leaveSec);
      await phone.setForeground(true);
      await phone.advanceClock(100);
      const flooredSounds = listSounds().map(text => text.replace(/\.\d+/, ''));
      expect(flooredSounds).toEqual(TABATA_SOUNDS);
    },
  );

  test('vibrates once at each phase end, in the foreground and the background', async () => {
    const { phone, listVibrationTimes } = await startTestTimer();
    await phone.advanceClock(40);
    await phone.setForeground(false);
    await phone.jumpClock(60);
    expect(listVibrationTimes()).toEqual([20, 30, 50, 60, 80]);
  });

  test.each([
    { sound: true, vibrate: false, soundCount: 5, vibrationCount: 0 },
    { sound: false, vibrate: true, soundCount: 0, vibrationCount: 5 },
    { sound: false, vibrate: false, soundCount: 0, vibrationCount: 0 },
  ])('follows sound $sound and vibrate $vibrate', async ({ sound, vibrate, ...expected }) => {
    const timer = await startTestTimer(buildIntervalTask({ sound, vibrate }));
    await timer.phone.advanceClock(40);
    await timer.phone.setForeground(false);
    await timer.phone.jumpClock(60);
    expect(timer.listSounds()).toHaveLength(expected.soundCount);
    expect(timer.listVibrationTimes()).toHaveLength(expected.vibrationCount);
  });

  test('a pause of 100 s moves the remaining sounds by 100 s', async () => {
    const { phone, listSounds } = await startTestTimer();
    await phone.advanceClock(55);
    phone.getState().pauseTimer();
    await phone.advanceClock(100);
    phone.getState().resumeTimer();
    await phone.setForeground(false);
    await phone.jumpClock(100);
    expect(listSounds().slice(2)).toEqual(['50 work_end', '160 rest_end', '180 finish']);
  });

  test('killed at 25 s and relaunched at 55 s, it has no duplicate trigger or sound', async () => {
    const { phone, listSounds } = await startTestTimer();
    await phone.advanceClock(25);
    phone.kill();
    await phone.jumpClock(30);
    await phone.launch();
    expect(listPendingIds(phone)).toHaveLength(2);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('reopened after an hour, it has finished at 1:20 and the app plays nothing', async () => {
    const { phone, getSession } = await startTestTimer();
    phone.kill();
    await phone.jumpClock(HOUR_SEC);
    await phone.launch();
    await phone.advanceClock(10);
    expect(getSession()).toMatchObject({ state: 'finished', accumulatedSec: 80 });
    expect(phone.services.alertPlayer.playedSounds).toEqual([]);
  });

  test('the finish sounds even if another action ends the session first', async () => {
    const { phone, listSounds } = await startTestTimer();
    await phone.advanceClock(79);
    jest.setSystemTime(Date.now() + 1000);
    phone.getState().addTimerRepetitions(1);
    await phone.advanceClock(10);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('editing the task during the run does not move its sounds', async () => {
    const task = buildIntervalTask();
    const { phone, listSounds } = await startTestTimer(task);
    phone.getState().saveTask(task.id, task.scheduleId, { ...task, workSec: 30 });
    await phone.setForeground(false);
    await phone.jumpClock(200);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('deleting the task during the run does not silence it', async () => {
    const { phone, listSounds } = await startTestTimer();
    phone.getState().deleteTask('tabata');
    await phone.setForeground(false);
    await phone.jumpClock(200);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('a zone change during the run does not move its sounds', async () => {
    const { phone, listSounds } = await startTestTimer();
    phone.services.clock.timeZone = 'America/New_York';
    await phone.setForeground(false);
    await phone.jumpClock(200);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });
});

test('300 s work, 5 s rest and 99 rounds end at 30,190 s with late JS timers', async () => {
  const task = buildIntervalTask({ workSec: 300, restSec: 5, rounds: 99 });
  const { phone, getSession, listSounds } = await startTestTimer(task);
  for (let stepIndex = 0; getSession()?.state === 'running'; stepIndex += 1) {
    await phone.advanceClock(301);
    // Moving the clock alone delays the pending timeout by the same amount.
    jest.setSystemTime(Date.now() + ((stepIndex * 337) % 900));
  }
  const session = getSession();
  expect(session && getPracticeSec(session, Date.now())).toBe(30_190);
  expect(listSounds()).toHaveLength(197);
});

describe('nothing remains', () => {
  test.each([
    { name: 'Stop', elapsedSec: 25, action: 'stopTimer' as const },
    { name: 'Discard', elapsedSec: 25, action: 'discardSession' as const },
    { name: 'Stop at 4 s', elapsedSec: 4, action: 'stopTimer' as const },
  ])('after $name', async ({ elapsedSec, action }) => {
    const { phone, notifier, listSounds } = await startTestTimer();
    await phone.setForeground(false);
    await phone.jumpClock(elapsedSec);
    await phone.setForeground(true);
    const earlierSounds = listSounds();
    phone.getState()[action]();
    await phone.advanceClock(0);
    expect(listPendingIds(phone)).toEqual([]);
    expect(notifier.listDisplayed()).toEqual([]);
    expect(phone.services.keepAwake.isEnabled).toBe(false);
    await phone.advanceClock(200);
    expect(listSounds()).toEqual(earlierSounds);
  });
});

describe('scheduledNotificationIds', () => {
  test('holds the pending triggers after Start', async () => {
    const { phone, getSession } = await startTestTimer();
    expect(listPendingIds(phone)).toHaveLength(5);
    expect(getSession()?.scheduledNotificationIds).toEqual(listPendingIds(phone));
  });

  test('is empty after Pause', async () => {
    const { phone, getSession } = await startTestTimer();
    phone.getState().pauseTimer();
    await phone.advanceClock(0);
    expect(getSession()?.scheduledNotificationIds).toEqual([]);
  });
});

describe('JS timeouts', () => {
  test('a running timer adds one, and a paused timer none', async () => {
    const phone = await createTestPhone({ data: { tasks: [buildIntervalTask()] } });
    const idleCount = jest.getTimerCount();
    phone.getState().startTimer('tabata');
    await phone.advanceClock(25);
    expect(jest.getTimerCount()).toBe(idleCount + 1);
    phone.getState().pauseTimer();
    await phone.advanceClock(0);
    expect(jest.getTimerCount()).toBe(idleCount);
  });

  test('none is held in the background', async () => {
    const { phone } = await startTestTimer();
    await phone.setForeground(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('keep-awake', () => {
  test('is on while the timer runs and off while it is paused', async () => {
    const { phone } = await startTestTimer();
    expect(phone.services.keepAwake.isEnabled).toBe(true);
    phone.getState().pauseTimer();
    expect(phone.services.keepAwake.isEnabled).toBe(false);
  });

  test('ends with the last round', async () => {
    const { phone } = await startTestTimer();
    await phone.advanceClock(80);
    expect(phone.services.keepAwake.isEnabled).toBe(false);
  });

  test('follows the setting during a run', async () => {
    const { phone } = await startTestTimer();
    phone.getState().updateSettings({ keepAwake: false });
    expect(phone.services.keepAwake.isEnabled).toBe(false);
  });

  test('returns after a restart', async () => {
    const { phone } = await startTestTimer();
    await phone.restart();
    expect(phone.services.keepAwake.isEnabled).toBe(true);
  });
});
