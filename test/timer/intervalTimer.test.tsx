import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StatusBar } from 'react-native';

import { buildIntervalTask } from '../builders';
import { pressButton } from '../interactions';
import { listSavedEvents } from '../listSavedEvents';
import {
  getDial,
  getDurationInputValues,
  listPlayedSounds,
  pressNotificationAction,
  renderRunningTimer,
} from './timerInteractions';

const TABATA = buildIntervalTask();

test('acceptance check 5: 20/10 × 3 sounds at each phase end and opens the Finish sheet at 80 s', async () => {
  const app = await renderRunningTimer(TABATA);
  const startMs = Date.now();
  await app.advanceClock(80);
  expect(listPlayedSounds(app, startMs)).toEqual([
    ['work_end', 20],
    ['rest_end', 30],
    ['work_end', 50],
    ['rest_end', 60],
    ['finish', 80],
  ]);
  expect(getDurationInputValues()).toEqual(['0', '1', '20']);
});

test('acceptance check 6: after Pause in the notification, the timer is paused and no alert fires', async () => {
  const app = await renderRunningTimer(TABATA);
  await app.run(() => app.phone.setForeground(false));
  await act(() => app.phone.jumpClock(10));
  await pressNotificationAction(app, 'pause');
  await app.spendInBackground(120);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(getDial()).toHaveTextContent(/^0:10/);
  expect(app.services.notifier.deliveries).toEqual([]);
  expect(app.services.alertPlayer.playedSounds).toEqual([]);
});

test.each([
  [6, 'Next: Rest 0:10', '1:14 left'],
  [23, 'Next: Work 0:20', '0:57 left'],
  [65, 'Next: Finish', '0:15 left'],
])('at %d s the screen shows "%s" and "%s"', async (elapsedSec, nextText, leftText) => {
  const app = await renderRunningTimer(TABATA);
  await app.spendInBackground(elapsedSec);
  expect(screen.getByText(nextText)).toBeOnTheScreen();
  expect(screen.getByText(leftText)).toBeOnTheScreen();
});

test.each([
  [16, '0:04'],
  [17, '3'],
  [19, '1'],
])('the 3-2-1 countdown: at %d s the dial reads %s', async (elapsedSec, expectedText) => {
  const app = await renderRunningTimer(TABATA);
  await app.spendInBackground(elapsedSec);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the 3-2-1 countdown sounds when that is turned on', async () => {
  const app = await renderRunningTimer(TABATA, { data: { settings: { countdownSound: true } } });
  const startMs = Date.now();
  await app.advanceClock(19);
  expect(listPlayedSounds(app, startMs)).toEqual([17, 18, 19].map(second => ['countdown', second]));
});

test('round names repeat', async () => {
  const app = await renderRunningTimer(buildIntervalTask({ roundNames: ['Left', 'Right'] }));
  await app.spendInBackground(60);
  expect(screen.getByText('Left')).toBeOnTheScreen();
});

test('a paused timer says so', async () => {
  await renderRunningTimer(TABATA);
  await pressButton('Pause');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('the status bar is light on the dark background of a rest', async () => {
  const app = await renderRunningTimer(TABATA);
  await app.spendInBackground(20);
  expect(screen.UNSAFE_getAllByType(StatusBar).pop()?.props).toMatchObject({
    barStyle: 'light-content',
  });
});

test('a screen reader hears each phase change and no other second', async () => {
  const app = await renderRunningTimer(TABATA);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  for (let second = 0; second < 32; second += 1) {
    await app.advanceClock(1);
  }
  expect(announce.mock.calls).toEqual([['Rest, round 1 of 3'], ['Work, round 2 of 3']]);
});

describe('get-ready', () => {
  const WITH_GET_READY = buildIntervalTask({ prepareSec: 10 });

  test('counts down before the first round, also after a restart', async () => {
    const app = await renderRunningTimer(WITH_GET_READY);
    await app.restart(4);
    expect(getDial()).toHaveAccessibleName('Get ready, 0:06 left');
  });

  test('is not part of the duration', async () => {
    const app = await renderRunningTimer(WITH_GET_READY);
    await app.spendInBackground(90);
    expect(getDurationInputValues()).toEqual(['0', '1', '20']);
  });
});

describe('Skip', () => {
  async function renderSkippedTimer() {
    const app = await renderRunningTimer(TABATA);
    await app.spendInBackground(7);
    await pressButton('Skip');
    return app;
  }

  test('starts the next phase', async () => {
    await renderSkippedTimer();
    expect(getDial()).toHaveAccessibleName('Rest, round 1 of 3, 0:10 left');
  });

  test('survives a restart', async () => {
    const app = await renderSkippedTimer();
    await app.restart(12);
    expect(getDial()).toHaveAccessibleName('Work, round 2 of 3, 0:18 left');
  });

  test('leaves the skipped time out of the duration', async () => {
    const app = await renderSkippedTimer();
    await app.spendInBackground(60);
    expect(getDurationInputValues()).toEqual(['0', '1', '7']);
  });
});

describe('Mute', () => {
  test('silences the timer, also after a restart', async () => {
    const app = await renderRunningTimer(TABATA);
    await pressButton('Mute');
    await app.restart(18);
    await app.advanceClock(4);
    expect(app.services.alertPlayer.playedSounds).toEqual([]);
  });

  test('is undone by Unmute', async () => {
    const app = await renderRunningTimer(TABATA);
    const startMs = Date.now();
    await pressButton('Mute');
    await app.advanceClock(25);
    await pressButton('Unmute');
    await app.advanceClock(10);
    expect(listPlayedSounds(app, startMs)).toEqual([['rest_end', 30]]);
  });
});

describe('an interrupted run', () => {
  test('of 300 s / 5 s × 99 ends at exactly 30,190 s despite irregular callbacks', async () => {
    const app = await renderRunningTimer(
      buildIntervalTask({ workSec: 300, restSec: 5, rounds: 99 }),
    );
    for (const stallSec of [0.37, 911.5, 12_000.13, 17_273]) {
      await act(() => app.phone.jumpClock(stallSec));
      await app.advanceClock(1);
    }
    expect(getDial()).toHaveAccessibleName('Work, round 99 of 99, 0:01 left');
    await app.spendInBackground(1);
    expect(getDurationInputValues()).toEqual(['8', '23', '10']);
  });

  test('killed at 25 s is in the rest after round 2 at 55 s', async () => {
    const app = await renderRunningTimer(TABATA);
    await app.spendInBackground(25);
    await app.restart(30);
    expect(getDial()).toHaveAccessibleName('Rest, round 2 of 3, 0:05 left');
  });

  test('has one trigger for each remaining phase end after a relaunch', async () => {
    const app = await renderRunningTimer(TABATA);
    const startMs = Date.now();
    await app.spendInBackground(25);
    await app.restart(30);
    const pendingTriggers = app.services.notifier.listPending();
    expect(pendingTriggers.map(({ dueMs }) => (dueMs - startMs) / 1000)).toEqual([60, 80]);
  });

  test('reopened after an hour shows the Finish sheet with 1:20, silently', async () => {
    const app = await renderRunningTimer(TABATA);
    await app.restart(3600);
    expect(getDurationInputValues()).toEqual(['0', '1', '20']);
    expect(app.services.alertPlayer.playedSounds).toEqual([]);
  });

  test('still ends at 80 s when its work time is edited', async () => {
    const app = await renderRunningTimer(TABATA);
    act(() => app.getState().commit({ tasks: [{ ...TABATA, workSec: 30 }] }));
    await app.spendInBackground(80);
    expect(getDurationInputValues()).toEqual(['0', '1', '20']);
  });

  test('can be saved after its task is deleted', async () => {
    const app = await renderRunningTimer(TABATA);
    act(() => app.getState().deleteTask(TABATA.id));
    await app.spendInBackground(80);
    await pressButton('Save');
    expect(listSavedEvents(app)).toMatchObject([{ taskName: 'Tabata', durationSec: 80 }]);
  });
});
